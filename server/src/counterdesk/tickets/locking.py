"""Every write to a ticket or its messages starts by locking the ticket's row."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import IS_SCOPED_TICKET, TicketNotFoundError, get_scope_parameters
from counterdesk.models.base import get_current_time
from counterdesk.models.ticket import Ticket


def select_tickets_for_update(*conditions: ColumnElement[bool]) -> Select[Ticket]:
    # key_share gives FOR NO KEY UPDATE, which does not block inserts that reference the ticket.
    return (
        select(Ticket)
        .where(*conditions)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


SCOPED_LOCK_QUERY = select_tickets_for_update(IS_SCOPED_TICKET)


async def lock_ticket_by_id(session: AsyncSession, ticket_id: UUID) -> Ticket:
    """Lock a ticket with no access check, for intake and background work."""
    return (await session.scalars(select_tickets_for_update(Ticket.id == ticket_id))).one()


async def lock_user_ticket(session: AsyncSession, user: Principal, ticket_id: UUID) -> Ticket:
    ticket = await session.scalar(SCOPED_LOCK_QUERY, get_scope_parameters(user, ticket_id))
    if ticket is None:
        raise TicketNotFoundError
    return ticket


def increment_version(ticket: Ticket) -> None:
    ticket.version += 1
    ticket.updated_at = get_current_time()
