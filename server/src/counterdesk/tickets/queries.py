"""Reading tickets. These select columns, which is faster than loading ORM objects."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, Result, Select, and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import IS_SCOPED_TICKET, TicketNotFoundError, get_scope_parameters
from counterdesk.models.staff import StaffUser
from counterdesk.models.store import Requester, Store
from counterdesk.models.ticket import Ticket, TicketRead
from counterdesk.tickets.schemas import TicketResponse, UserTicket


def look_up_column(
    name: str, column: InstrumentedAttribute[Any], condition: ColumnElement[bool]
) -> Label[Any]:
    """Use a subquery: PostgreSQL runs it after a LIMIT, and plans it far faster than a join."""
    return select(column).where(condition).correlate(Ticket).label(name)


IS_TICKET_REQUESTER = Requester.id == Ticket.requester_id
TICKET_QUERY: Select[*tuple[Any, ...]] = select(
    *(column for column in Ticket.__table__.c if column.name in TicketResponse.model_fields),
    look_up_column("store_name", Store.name, Store.id == Ticket.store_id),
    look_up_column("requester_name", Requester.name, IS_TICKET_REQUESTER),
    look_up_column("requester_kind", Requester.kind, IS_TICKET_REQUESTER),
    look_up_column("requester_contact", Requester.contact, IS_TICKET_REQUESTER),
    look_up_column("assignee_name", StaffUser.name, StaffUser.id == Ticket.assignee_id),
)

# These take the parameter user_id.
LAST_READ_AT = look_up_column(
    "last_read_at",
    TicketRead.last_read_at,
    and_(TicketRead.ticket_id == Ticket.id, TicketRead.user_id == bindparam("user_id")),
)
IS_UNREAD: ColumnElement[bool] = and_(
    Ticket.last_author_id != bindparam("user_id"),
    func.coalesce(Ticket.last_message_at > LAST_READ_AT, True),
)
USER_TICKET_QUERY = TICKET_QUERY.add_columns(LAST_READ_AT, IS_UNREAD.label("unread"))

SCOPED_TICKET_QUERY = USER_TICKET_QUERY.where(IS_SCOPED_TICKET)


def get_row_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return each row as a dict by column name, for pydantic to validate."""
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result]


async def load_user_ticket(session: AsyncSession, user: Principal, ticket_id: UUID) -> UserTicket:
    parameters = get_scope_parameters(user, ticket_id) | {"user_id": user.id}
    rows = get_row_dicts(await session.execute(SCOPED_TICKET_QUERY, parameters))
    if not rows:
        raise TicketNotFoundError
    return UserTicket.model_validate(rows[0])
