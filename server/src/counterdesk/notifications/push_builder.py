"""Decides, from the state at the time of sending, whether an outbox entry is still a push."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.push_gateway import Push
from counterdesk.models.base import get_current_time
from counterdesk.models.message import DeliveryState, Message
from counterdesk.models.outbox import PushTrigger
from counterdesk.models.staff import StaffUser, StoreAccess
from counterdesk.models.store import Store
from counterdesk.models.ticket import UNRESOLVED_STATUSES, Ticket, TicketPriority
from counterdesk.notifications.prefs import load_prefs
from counterdesk.notifications.rules import format_push_body, format_push_title, is_push_allowed
from counterdesk.tickets.queries import IS_UNREAD


async def build_push(
    session: AsyncSession, *, user_id: UUID, message_id: UUID, trigger: PushTrigger
) -> Push | None:
    result = await session.execute(
        select(Message, Ticket, Store.name)
        .join_from(Message, Ticket, Ticket.id == Message.ticket_id)
        .join(Store, Store.id == Ticket.store_id)
        .join(StoreAccess, StoreAccess.store_id == Ticket.store_id)
        .join(StaffUser, StaffUser.id == StoreAccess.user_id)
        .where(Message.id == message_id, StaffUser.id == user_id, StaffUser.active)
    )
    row = result.one_or_none()
    if row is None:
        return None
    message, ticket, store_name = row
    if trigger is PushTrigger.ASSIGNMENT and ticket.assignee_id != user_id:
        return None
    if trigger is PushTrigger.DELIVERY_FAILURE and message.delivery_state != DeliveryState.FAILED:
        return None

    is_urgent = ticket.priority is TicketPriority.URGENT
    prefs = await load_prefs(session, user_id)
    if not is_push_allowed(prefs, trigger, is_urgent=is_urgent, now=get_current_time()):
        return None
    return Push(
        user_id=user_id,
        title=format_push_title(
            store_name=store_name, ticket_number=ticket.number, subject=ticket.subject
        ),
        body=format_push_body(trigger, message.body),
        ticket_id=ticket.id,
        is_urgent=is_urgent,
        badge_count=await count_unread_tickets(session, user_id),
    )


async def count_unread_tickets(session: AsyncSession, user_id: UUID) -> int:
    statement = (
        select(func.count())
        .join_from(Ticket, StoreAccess, StoreAccess.store_id == Ticket.store_id)
        .where(StoreAccess.user_id == user_id, Ticket.status.in_(UNRESOLVED_STATUSES), IS_UNREAD)
    )
    return (await session.execute(statement, {"user_id": user_id})).scalar_one()
