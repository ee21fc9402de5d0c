"""Sends a queued push to each phone on which its recipient is signed in."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.context import AppContext
from counterdesk.core.push_gateway import Push, PushRelayError
from counterdesk.models.base import get_current_time
from counterdesk.models.message import Message
from counterdesk.models.notification import DeviceToken
from counterdesk.models.outbox import OutboxEntry, OutboxKind
from counterdesk.notifications.devices import delete_unregistered_devices, load_signed_in_devices
from counterdesk.notifications.push_builder import build_push
from counterdesk.notifications.rules import MAX_PUSH_AGE, get_retry_delay

SUPERSEDED_IDS_QUERY = (
    select(OutboxEntry.id)
    .join(Message, Message.id == OutboxEntry.message_id)
    .where(
        OutboxEntry.kind == OutboxKind.PUSH,
        OutboxEntry.recipient == bindparam("user"),
        OutboxEntry.attempt_count > 0,
        OutboxEntry.created_at < bindparam("queued_at"),
        Message.ticket_id == bindparam("ticket"),
    )
    .with_for_update(of=OutboxEntry, skip_locked=True)
)
DELETE_SUPERSEDED_STATEMENT = (
    delete(OutboxEntry)
    .where(OutboxEntry.id.in_(SUPERSEDED_IDS_QUERY))
    .execution_options(synchronize_session=False)
)

logger = structlog.get_logger()


async def send_push_entry(
    context: AppContext, session: AsyncSession, entry: OutboxEntry
) -> timedelta | None:
    assert entry.push_trigger is not None
    gateway = context.adapters.push_gateway
    if gateway is None:
        return None
    if get_current_time() - entry.created_at > MAX_PUSH_AGE:
        logger.warning("push_expired", user_id=entry.recipient, attempt_count=entry.attempt_count)
        return None

    user_id = UUID(entry.recipient)
    devices = await load_signed_in_devices(session, DeviceToken.user_id == user_id)
    if not devices:
        return None
    push = await build_push(
        session, user_id=user_id, message_id=entry.message_id, trigger=entry.push_trigger
    )
    if push is None:
        return None

    try:
        rejections = await gateway.send(push, devices)
    except PushRelayError as error:
        logger.warning("push_relay_failed", reason=str(error))
        return get_retry_delay(entry.attempt_count)

    for rejection in rejections:
        logger.warning("push_rejected", user_id=entry.recipient, reason=rejection.reason)
    await delete_unregistered_devices(session, rejections)
    # Once one phone has the push, a retry for another would alert the first again.
    if len(rejections) < len(devices):
        await delete_superseded_retries(session, entry, push)
    elif any(rejection.is_transient for rejection in rejections):
        return get_retry_delay(entry.attempt_count)
    return None


async def delete_superseded_retries(session: AsyncSession, entry: OutboxEntry, push: Push) -> None:
    """Drop older pushes for the ticket that await a retry, which would replace the newer one."""
    parameters = {"user": entry.recipient, "queued_at": entry.created_at, "ticket": push.ticket_id}
    await session.execute(DELETE_SUPERSEDED_STATEMENT, parameters)
