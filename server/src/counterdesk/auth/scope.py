"""The store-access scope, from which every ticket query starts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.core.database import match_any_id
from counterdesk.core.errors import NotFoundError
from counterdesk.models.staff import StaffUser, StoreAccess
from counterdesk.models.ticket import Ticket


class TicketNotFoundError(NotFoundError):
    """Raised alike for a ticket that does not exist and one outside the caller's stores."""

    def __init__(self) -> None:
        super().__init__("This ticket isn't available.")


def build_store_condition(store_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return match_any_id(Ticket.store_id, list(store_ids))


def build_ticket_scope(user: Principal) -> ColumnElement[bool]:
    return build_store_condition(user.store_ids)


# The scope for one ticket, in statements that are built once. It takes get_scope_parameters.
IS_SCOPED_TICKET = and_(
    Ticket.id == bindparam("ticket_id"),
    match_any_id(Ticket.store_id, bindparam("store_ids")),
)
TICKET_ACCESS_QUERY = select(Ticket.id).where(IS_SCOPED_TICKET)


def get_scope_parameters(user: Principal, ticket_id: UUID) -> dict[str, object]:
    return {"ticket_id": ticket_id, "store_ids": user.store_ids}


async def require_ticket_access(session: AsyncSession, user: Principal, ticket_id: UUID) -> None:
    if await session.scalar(TICKET_ACCESS_QUERY, get_scope_parameters(user, ticket_id)) is None:
        raise TicketNotFoundError


def select_store_staff(store_id: UUID) -> Select[StaffUser]:
    """Select the active staff who have access to a store."""
    return (
        select(StaffUser)
        .join(StoreAccess)
        .where(StoreAccess.store_id == store_id, StaffUser.active)
    )
