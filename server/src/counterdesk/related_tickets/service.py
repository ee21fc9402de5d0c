from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import build_ticket_scope
from counterdesk.models.base import get_current_time
from counterdesk.models.message import Message, MessageKind
from counterdesk.models.ticket import UNRESOLVED_STATUSES, Ticket
from counterdesk.related_tickets.queries import find_similar_tickets
from counterdesk.related_tickets.schemas import (
    RelatedTicketsResponse,
    ResolvedRelatedTicket,
    UnresolvedRelatedTicket,
)
from counterdesk.tickets.batch_queries import load_messages_by_id, load_tickets_by_id
from counterdesk.tickets.queries import load_user_ticket

UNRESOLVED_WINDOW = timedelta(days=1)
MAX_UNRESOLVED_COUNT = 50
MAX_RESOLVED_COUNT = 3

NEWEST_REPLY_ID = (
    select(Message.id)
    .where(Message.ticket_id == Ticket.id, Message.kind == MessageKind.REPLY)
    .order_by(Message.sequence_number.desc())
    .limit(1)
    .scalar_subquery()
)
SHOWN_MESSAGE_ID = case(
    (Ticket.status.in_(UNRESOLVED_STATUSES), NEWEST_REPLY_ID), else_=Ticket.last_staff_reply_id
)
HAS_RESOLVING_REPLY = and_(
    Ticket.status.not_in(UNRESOLVED_STATUSES), Ticket.last_staff_reply_id.is_not(None)
)


async def find_related_tickets(
    session: AsyncSession, user: Principal, ticket_id: UUID
) -> RelatedTicketsResponse:
    ticket = await load_user_ticket(session, user, ticket_id)
    is_recent_and_unresolved = and_(
        Ticket.status.in_(UNRESOLVED_STATUSES),
        Ticket.created_at >= get_current_time() - UNRESOLVED_WINDOW,
    )
    scope = build_ticket_scope(user)
    unresolved_ids = await find_similar_tickets(
        session, ticket_id, scope & is_recent_and_unresolved, limit=MAX_UNRESOLVED_COUNT
    )
    resolved_ids = await find_similar_tickets(
        session, ticket_id, scope & HAS_RESOLVING_REPLY, limit=MAX_RESOLVED_COUNT
    )

    rows = await session.execute(
        select(Ticket.id, SHOWN_MESSAGE_ID).where(Ticket.id.in_(unresolved_ids + resolved_ids))
    )
    message_ids = {related_id: message_id for related_id, message_id in rows}
    tickets = await load_tickets_by_id(session, message_ids.keys())
    messages = await load_messages_by_id(session, message_ids.values())
    store_ids = {tickets[related_id].store_id for related_id in unresolved_ids}
    return RelatedTicketsResponse(
        other_store_count=len(store_ids - {ticket.store_id}),
        unresolved=[
            UnresolvedRelatedTicket(
                ticket=tickets[related_id], newest_message=messages[message_ids[related_id]]
            )
            for related_id in unresolved_ids
        ],
        resolved=[
            ResolvedRelatedTicket(
                ticket=tickets[related_id], resolving_reply=messages[message_ids[related_id]]
            )
            for related_id in resolved_ids
        ],
    )
