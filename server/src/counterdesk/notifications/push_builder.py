"""Decides, from the state at the time of sending, whether an outbox entry is still a push."""

from uuid import UUID

from sqlalchemy import any_, bindparam, exists, func, select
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

# An array, unlike a join, lets the planner read only these stores' index entries.
IS_IN_RECIPIENT_STORES = Ticket.store_id == any_(
    func.array(
        select(StoreAccess.store_id)
        .where(StoreAccess.user_id == bindparam("user_id"))
        .scalar_subquery()
    )
)
PUSH_CONTENT_QUERY = (
    select(
        Message.ticket_id,
        Message.body,
        Message.delivery_state,
        Ticket.number,
        Ticket.subject,
        Ticket.priority,
        Ticket.assignee_id,
        Store.name.label("store_name"),
    )
    .join_from(Message, Ticket, Ticket.id == Message.ticket_id)
    .join(Store, Store.id == Ticket.store_id)
    .where(
        Message.id == bindparam("message_id"),
        IS_IN_RECIPIENT_STORES,
        exists().where(StaffUser.id == bindparam("user_id"), StaffUser.active),
    )
)
UNREAD_COUNT_QUERY = select(func.count(Ticket.id)).where(
    IS_IN_RECIPIENT_STORES, Ticket.status.in_(UNRESOLVED_STATUSES), IS_UNREAD
)


async def build_push(
    session: AsyncSession, *, user_id: UUID, message_id: UUID, trigger: PushTrigger
) -> Push | None:
    result = await session.execute(
        PUSH_CONTENT_QUERY, {"message_id": message_id, "user_id": user_id}
    )
    row = result.one_or_none()
    if row is None:
        return None
    if trigger is PushTrigger.ASSIGNMENT and row.assignee_id != user_id:
        return None
    if trigger is PushTrigger.DELIVERY_FAILURE and row.delivery_state != DeliveryState.FAILED:
        return None

    is_urgent = row.priority is TicketPriority.URGENT
    prefs = await load_prefs(session, user_id)
    if not is_push_allowed(prefs, trigger, is_urgent=is_urgent, now=get_current_time()):
        return None
    unread_counts = await session.scalars(UNREAD_COUNT_QUERY, {"user_id": user_id})
    return Push(
        user_id=user_id,
        title=format_push_title(
            store_name=row.store_name, ticket_number=row.number, subject=row.subject
        ),
        body=format_push_body(trigger, row.body),
        ticket_id=row.ticket_id,
        is_urgent=is_urgent,
        badge_count=unread_counts.one(),
    )
