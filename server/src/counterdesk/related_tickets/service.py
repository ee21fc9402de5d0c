from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import TicketNotFoundError, build_ticket_scope
from counterdesk.models.base import get_current_time
from counterdesk.models.ticket import UNRESOLVED_STATUSES, Ticket
from counterdesk.models.ticket_terms import TicketTerms
from counterdesk.related_tickets.queries import find_similar_tickets
from counterdesk.related_tickets.schemas import (
    RelatedTicketsResponse,
    ResolvedRelatedTicket,
    UnresolvedRelatedTicket,
)
from counterdesk.related_tickets.shown_messages import (
    NEWEST_REPLY_QUERY,
    RESOLVING_REPLY_QUERY,
    load_shown_messages,
)
from counterdesk.tickets.batch_queries import load_tickets_by_id

UNRESOLVED_WINDOW = timedelta(days=1)
MAX_UNRESOLVED_COUNT = 200
MAX_RESOLVED_COUNT = 3


async def find_related_tickets(
    session: AsyncSession, user: Principal, ticket_id: UUID
) -> RelatedTicketsResponse:
    scope = build_ticket_scope(user)
    source = await session.scalar(
        select(TicketTerms).join(Ticket).where(Ticket.id == ticket_id, scope)
    )
    if source is None:
        raise TicketNotFoundError

    is_recent_and_unresolved = and_(
        Ticket.status.in_(UNRESOLVED_STATUSES),
        Ticket.created_at >= get_current_time() - UNRESOLVED_WINDOW,
    )
    is_resolved_with_reply = and_(
        Ticket.status.not_in(UNRESOLVED_STATUSES), Ticket.last_staff_reply_id.is_not(None)
    )
    unresolved_ids = await find_similar_tickets(
        session, source, scope & is_recent_and_unresolved, limit=MAX_UNRESOLVED_COUNT
    )
    resolved_ids = await find_similar_tickets(
        session, source, scope & is_resolved_with_reply, limit=MAX_RESOLVED_COUNT
    )

    tickets = await load_tickets_by_id(session, [ticket_id, *unresolved_ids, *resolved_ids])
    newest_replies = await load_shown_messages(session, unresolved_ids, NEWEST_REPLY_QUERY)
    resolving_replies = await load_shown_messages(session, resolved_ids, RESOLVING_REPLY_QUERY)
    store_ids = {tickets[related_id].store_id for related_id in unresolved_ids}
    return RelatedTicketsResponse(
        other_store_count=len(store_ids - {tickets[ticket_id].store_id}),
        unresolved=[
            UnresolvedRelatedTicket(
                ticket=tickets[related_id], newest_message=newest_replies[related_id]
            )
            for related_id in unresolved_ids
        ],
        resolved=[
            ResolvedRelatedTicket(
                ticket=tickets[related_id], resolving_reply=resolving_replies[related_id]
            )
            for related_id in resolved_ids
        ],
    )
