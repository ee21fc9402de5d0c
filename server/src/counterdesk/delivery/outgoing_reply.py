"""All that may leave with a staff reply. Both channels send from this and nothing else."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, nullcontext
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.attachments.rules import MEGABYTE
from counterdesk.attachments.storage import read_attachment_file
from counterdesk.core.reply_message_ids import format_reply_message_id
from counterdesk.core.settings import Settings
from counterdesk.delivery.errors import DeliveryError
from counterdesk.models.attachment import Attachment
from counterdesk.models.message import AuthorType, Message, MessageKind
from counterdesk.models.outbox import OutboxEntry
from counterdesk.models.store import Store
from counterdesk.models.ticket import Ticket

LARGE_REPLY_BYTES = 5 * MEGABYTE
# Encoding and sending take about eight times the files' size, so large replies go one at a time.
large_reply_lock = asyncio.Lock()


@dataclass(frozen=True, kw_only=True)
class OutgoingFile:
    file_name: str
    content_type: str
    content: bytes


@dataclass(frozen=True, kw_only=True)
class OutgoingReply:
    message: Message
    ticket: Ticket
    origin_store: Store
    recipient: str
    files: list[OutgoingFile]
    # The Message-IDs of the conversation before this reply, oldest first.
    references: list[str]


@asynccontextmanager
async def open_outgoing_reply(
    settings: Settings, session: AsyncSession, entry: OutboxEntry, message: Message
) -> AsyncIterator[OutgoingReply]:
    result = await session.scalars(
        select(Attachment).where(Attachment.message_id == message.id).order_by(Attachment.position)
    )
    attachments = result.all()
    is_large = sum(attachment.size_bytes for attachment in attachments) > LARGE_REPLY_BYTES
    async with large_reply_lock if is_large else nullcontext():
        yield OutgoingReply(
            message=message,
            ticket=await session.get_one(Ticket, message.ticket_id),
            origin_store=await session.get_one(Store, entry.origin_store_id),
            recipient=entry.recipient,
            files=await read_files(settings, attachments),
            references=await load_references(settings, session, entry, message),
        )


async def read_files(settings: Settings, attachments: Sequence[Attachment]) -> list[OutgoingFile]:
    try:
        return [
            OutgoingFile(
                file_name=attachment.file_name,
                content_type=attachment.content_type,
                content=await read_attachment_file(settings, attachment.id),
            )
            for attachment in attachments
        ]
    except OSError as error:
        raise DeliveryError("An attached file couldn't be read.", is_final=False) from error


async def load_references(
    settings: Settings, session: AsyncSession, entry: OutboxEntry, message: Message
) -> list[str]:
    # A Message-ID names its sender's domain, which a requester of another store must not learn.
    is_from_staff_or_origin_store = (Message.author_type == AuthorType.STAFF) | (
        Message.intake_store_id == entry.origin_store_id
    )
    rows = await session.execute(
        select(Message.id, Message.author_type, Message.mail_message_id)
        .where(
            Message.ticket_id == message.ticket_id,
            Message.sequence_number < message.sequence_number,
            Message.kind == MessageKind.REPLY,
            ~Message.is_auto_reply,
            is_from_staff_or_origin_store,
        )
        .order_by(Message.sequence_number)
    )
    references = [
        format_reply_message_id(settings, message_id)
        if author_type is AuthorType.STAFF
        else mail_message_id
        for message_id, author_type, mail_message_id in rows
    ]
    return [reference for reference in references if reference is not None]
