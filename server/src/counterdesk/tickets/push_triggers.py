"""Queues pushes. Preferences, quiet hours and access are checked later, when each is sent."""

from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.scope import select_store_staff
from counterdesk.core.outbox import add_outbox_entry
from counterdesk.models.message import Message
from counterdesk.models.notification import DeviceToken
from counterdesk.models.outbox import OutboxEntry, OutboxKind, PushTrigger
from counterdesk.models.staff import StaffUser
from counterdesk.models.ticket import Ticket


async def queue_pushes(
    session: AsyncSession,
    ticket: Ticket,
    message: Message,
    trigger: PushTrigger,
    *,
    recipient_id: UUID | None = None,
) -> None:
    """Queue a push for recipient_id or, without one, for all staff of the ticket's store."""
    statement = (
        select_store_staff(ticket.store_id)
        .with_only_columns(StaffUser.id)
        .where(exists().where(DeviceToken.user_id == StaffUser.id))
    )
    if recipient_id is not None:
        statement = statement.where(StaffUser.id == recipient_id)
    for user_id in await session.scalars(statement):
        entry = OutboxEntry(
            kind=OutboxKind.PUSH,
            recipient=str(user_id),
            message_id=message.id,
            push_trigger=trigger,
        )
        add_outbox_entry(session, entry)
