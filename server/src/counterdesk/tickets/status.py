"""Changing the status of a locked ticket, with what follows from it."""

from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.errors import ConflictError
from counterdesk.models.base import get_current_time
from counterdesk.models.ticket import UNRESOLVED_STATUSES, Ticket, TicketStatus
from counterdesk.tickets.assignment import unassign_if_access_ended
from counterdesk.tickets.rules import get_allowed_statuses


def format_status(status: TicketStatus) -> str:
    return status.replace("_", " ").capitalize()


def require_allowed_status(ticket: Ticket, status: TicketStatus) -> None:
    if status not in get_allowed_statuses(ticket.status):
        detail = (
            "A ticket can't go back to New."
            if status is TicketStatus.NEW
            else "Only a resolved ticket can be closed."
        )
        raise ConflictError(detail, code="status_not_allowed")


async def set_status(session: AsyncSession, ticket: Ticket, status: TicketStatus) -> None:
    if status is ticket.status:
        return
    is_reopened = ticket.status not in UNRESOLVED_STATUSES and status in UNRESOLVED_STATUSES
    ticket.status = status
    ticket.closed_at = get_current_time() if status is TicketStatus.CLOSED else None
    if status not in UNRESOLVED_STATUSES:
        ticket.waiting_since = None
    if is_reopened:
        await unassign_if_access_ended(session, ticket)
