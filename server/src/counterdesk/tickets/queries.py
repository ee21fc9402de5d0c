"""Reading tickets. These select columns, which is faster than loading ORM objects."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import TicketNotFoundError, build_ticket_scope
from counterdesk.models.staff import StaffUser
from counterdesk.models.store import Requester, Store
from counterdesk.models.ticket import Ticket, TicketRead
from counterdesk.tickets.schemas import TicketResponse, UserTicket

# Select it with a where clause, and validate each row's mapping as a TicketResponse.
TICKET_QUERY: Select[*tuple[Any, ...]] = (
    select(
        *(column for column in Ticket.__table__.c if column.name in TicketResponse.model_fields),
        Store.name.label("store_name"),
        Requester.name.label("requester_name"),
        Requester.kind.label("requester_kind"),
        Requester.contact.label("requester_contact"),
        StaffUser.name.label("assignee_name"),
    )
    .join_from(Ticket, Store, Store.id == Ticket.store_id)
    .join(Requester, Requester.id == Ticket.requester_id)
    .outerjoin(StaffUser, StaffUser.id == Ticket.assignee_id)
)

# These three take the parameter user_id.
READ_MARK_JOIN = and_(TicketRead.ticket_id == Ticket.id, TicketRead.user_id == bindparam("user_id"))
IS_UNREAD: ColumnElement[bool] = and_(
    Ticket.last_author_id != bindparam("user_id"),
    or_(TicketRead.last_read_at.is_(None), Ticket.last_message_at > TicketRead.last_read_at),
)
USER_TICKET_QUERY = TICKET_QUERY.add_columns(
    TicketRead.last_read_at, IS_UNREAD.label("unread")
).outerjoin(TicketRead, READ_MARK_JOIN)


async def load_user_ticket(session: AsyncSession, user: Principal, ticket_id: UUID) -> UserTicket:
    statement = USER_TICKET_QUERY.where(Ticket.id == ticket_id, build_ticket_scope(user))
    row = (await session.execute(statement, {"user_id": user.id})).mappings().one_or_none()
    if row is None:
        raise TicketNotFoundError
    return UserTicket.model_validate(dict(row))
