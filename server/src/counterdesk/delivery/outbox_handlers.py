"""Sending a queued reply, with the same retries on both channels."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial

import structlog
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.context import AppContext
from counterdesk.core.outbox import OutboxHandler
from counterdesk.core.settings import Settings
from counterdesk.delivery.errors import DeliveryError
from counterdesk.delivery.outgoing_reply import OutgoingReply, open_outgoing_reply
from counterdesk.delivery.rules import get_retry_delay
from counterdesk.delivery.smtp import send_by_mail
from counterdesk.delivery.webhook import send_by_webhook
from counterdesk.models.message import DeliveryState, Message
from counterdesk.models.outbox import OutboxEntry
from counterdesk.tickets.delivery_state import record_delivery_result
from counterdesk.tickets.locking import lock_ticket_by_id

ReplySender = Callable[[Settings, OutgoingReply], Awaitable[None]]

logger = structlog.get_logger()


async def send_reply_entry(
    send_reply: ReplySender, context: AppContext, session: AsyncSession, entry: OutboxEntry
) -> timedelta | None:
    message = await session.get_one(Message, entry.message_id)
    # Only a staff reply has a delivery state, so a note stops here even if it was queued.
    if message.delivery_state is not DeliveryState.QUEUED:
        return None

    error = await attempt_delivery(send_reply, context.settings, session, entry, message)
    if error is None:
        await record_sent(session, message)
        return None

    retry_delay = None if error.is_final else get_retry_delay(entry.attempt_count)
    logger.warning(
        "delivery_failed",
        message_id=str(message.id),
        attempt_count=entry.attempt_count,
        cause=type(error.__cause__ or error).__name__,
        is_final=retry_delay is None,
    )
    if retry_delay is None:
        await record_delivery_result(session, message, DeliveryState.FAILED, error=error.reason)
    return retry_delay


async def attempt_delivery(
    send_reply: ReplySender,
    settings: Settings,
    session: AsyncSession,
    entry: OutboxEntry,
    message: Message,
) -> DeliveryError | None:
    try:
        async with open_outgoing_reply(settings, session, entry, message) as reply:
            await send_reply(settings, reply)
    except DeliveryError as error:
        return error
    except SQLAlchemyError:
        raise
    except Exception:
        # Counted like any other failure, so that no reply stays queued for ever.
        logger.exception("delivery_crashed", message_id=str(message.id))
        return DeliveryError("The server couldn't prepare this reply.", is_final=False)
    return None


async def record_sent(session: AsyncSession, message: Message) -> None:
    await lock_ticket_by_id(session, message.ticket_id)
    await session.refresh(message)
    # A bounce can be recorded before the mail server's acknowledgement is.
    if message.delivery_state is DeliveryState.QUEUED:
        await record_delivery_result(session, message, DeliveryState.SENT)


send_mail_entry: OutboxHandler = partial(send_reply_entry, send_by_mail)
send_webhook_entry: OutboxHandler = partial(send_reply_entry, send_by_webhook)
