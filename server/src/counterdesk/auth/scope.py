"""The store-access scope, from which every ticket query starts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.core.errors import NotFoundError
from counterdesk.models.staff import StaffUser, StoreAccess
from counterdesk.models.ticket import Ticket


class TicketNotFoundError(NotFoundError):
    """Raised alike for a ticket that does not exist and one outside the caller's stores."""

    def __init__(self) -> None:
        super().__init__("This ticket isn't available.")


def build_store_condition(store_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return Ticket.store_id == any_(literal(list(store_ids), ARRAY(Uuid)))


def build_ticket_scope(user: Principal) -> ColumnElement[bool]:
    return build_store_condition(user.store_ids)


async def require_ticket_access(session: AsyncSession, user: Principal, ticket_id: UUID) -> None:
    statement = select(Ticket.id).where(Ticket.id == ticket_id, build_ticket_scope(user))
    if await session.scalar(statement) is None:
        raise TicketNotFoundError


def select_store_staff(store_id: UUID) -> Select[StaffUser]:
    """Select the active staff who have access to a store."""
    return (
        select(StaffUser)
        .join(StoreAccess)
        .where(StoreAccess.store_id == store_id, StaffUser.active)
    )
