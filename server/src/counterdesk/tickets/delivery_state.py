"""Queuing a staff reply for delivery, and recording how the delivery went."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.core.errors import ConflictError
from counterdesk.core.events import MessageEvent, publish_events
from counterdesk.core.outbox import add_outbox_entry
from counterdesk.models.message import DeliveryState, Message
from counterdesk.models.outbox import OutboxEntry, OutboxKind, PushTrigger
from counterdesk.models.store import Requester
from counterdesk.models.ticket import Ticket, TicketChannel
from counterdesk.tickets.locking import increment_version, lock_ticket_by_id, lock_user_ticket
from counterdesk.tickets.message_queries import load_user_message
from counterdesk.tickets.push_triggers import queue_pushes

OUTBOX_KINDS = {TicketChannel.EMAIL: OutboxKind.MAIL, TicketChannel.WEBHOOK: OutboxKind.WEBHOOK}


async def queue_delivery(session: AsyncSession, ticket: Ticket, message: Message) -> None:
    requester = await session.get_one(Requester, ticket.requester_id)
    entry = OutboxEntry(
        kind=OUTBOX_KINDS[ticket.channel],
        recipient=requester.contact,
        message_id=message.id,
        origin_store_id=ticket.origin_store_id,
    )
    add_outbox_entry(session, entry)


async def retry_delivery(session: AsyncSession, user: Principal, message_id: UUID) -> Message:
    """Queue a failed reply again, to the current requester. A repeated call changes nothing."""
    message = await load_user_message(session, user, message_id)
    ticket = await lock_user_ticket(session, user, message.ticket_id)
    await session.refresh(message)
    if message.delivery_state is None:
        raise ConflictError("Only a staff reply can be sent again.", code="not_a_staff_reply")
    if message.delivery_state is DeliveryState.FAILED:
        await set_delivery_state(session, ticket, message, DeliveryState.QUEUED, error=None)
        await delete_pending_deliveries(session, message)
        await queue_delivery(session, ticket, message)
    return message


async def delete_pending_deliveries(session: AsyncSession, message: Message) -> None:
    """A bounce can fail a reply whose entry, with the earlier recipient, awaits another attempt."""
    entry_ids = (
        select(OutboxEntry.id)
        .where(OutboxEntry.message_id == message.id, OutboxEntry.kind != OutboxKind.PUSH)
        # The worker locks an entry and then its ticket, so waiting here would deadlock.
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(OutboxEntry).where(OutboxEntry.id.in_(entry_ids)))


async def record_delivery_result(
    session: AsyncSession, message: Message, state: DeliveryState, *, error: str | None = None
) -> None:
    """Record that a reply was sent or failed. `error` is shown to staff."""
    ticket = await lock_ticket_by_id(session, message.ticket_id)
    await session.refresh(message)
    if message.delivery_state is state:
        return
    await set_delivery_state(session, ticket, message, state, error=error)
    if state is DeliveryState.FAILED:
        await queue_pushes(
            session, ticket, message, PushTrigger.DELIVERY_FAILURE, recipient_id=message.author_id
        )


async def set_delivery_state(
    session: AsyncSession,
    ticket: Ticket,
    message: Message,
    state: DeliveryState,
    *,
    error: str | None,
) -> None:
    message.delivery_state = state
    message.delivery_error = error
    message.version += 1
    if message.id == ticket.last_staff_reply_id:
        ticket.has_failed_delivery = state is DeliveryState.FAILED
    increment_version(ticket)
    await publish_events(
        session, MessageEvent(type="message.updated", ticket_id=ticket.id, message_id=message.id)
    )
