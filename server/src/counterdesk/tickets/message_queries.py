"""Reading messages."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.attachments.schemas import AttachmentResponse
from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import TicketNotFoundError, build_ticket_scope, require_ticket_access
from counterdesk.core.database import match_any_id
from counterdesk.core.schemas import Page
from counterdesk.models.attachment import Attachment
from counterdesk.models.message import Message
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.schemas import MessageResponse

MESSAGE_PAGE_SIZE = 50

THREAD_QUERY = (
    select(Message)
    .where(Message.ticket_id == bindparam("ticket_id"))
    .order_by(Message.sequence_number.desc())
    .limit(MESSAGE_PAGE_SIZE)
)
ATTACHMENTS_QUERY = (
    select(Attachment)
    .where(match_any_id(Attachment.message_id, bindparam("message_ids")))
    .order_by(Attachment.position)
)


async def load_message_responses(
    session: AsyncSession, messages: Sequence[Message]
) -> list[MessageResponse]:
    """Return the messages, in order, with their attachments."""
    responses = {message.id: MessageResponse.model_validate(message) for message in messages}
    for attachment in await session.scalars(ATTACHMENTS_QUERY, {"message_ids": list(responses)}):
        assert attachment.message_id is not None
        response = responses[attachment.message_id]
        if attachment.is_original_mail:
            response.original_mail = AttachmentResponse.model_validate(attachment)
        else:
            response.attachments.append(AttachmentResponse.model_validate(attachment))
    return list(responses.values())


async def load_message_page(
    session: AsyncSession, user: Principal, ticket_id: UUID, before_sequence_number: int | None
) -> Page[MessageResponse]:
    await require_ticket_access(session, user, ticket_id)
    statement = THREAD_QUERY
    if before_sequence_number is not None:
        statement = statement.where(Message.sequence_number < before_sequence_number)
    messages = await session.scalars(statement, {"ticket_id": ticket_id})
    items = await load_message_responses(session, messages.all())
    # Sequence numbers start at 1 and have no gaps.
    has_older_messages = bool(items) and items[-1].sequence_number > 1
    next_cursor = str(items[-1].sequence_number) if has_older_messages else None
    return Page[MessageResponse](items=items, next_cursor=next_cursor)


async def load_user_message(session: AsyncSession, user: Principal, message_id: UUID) -> Message:
    message = await session.scalar(
        select(Message)
        .join(Ticket, Ticket.id == Message.ticket_id)
        .where(Message.id == message_id, build_ticket_scope(user))
    )
    if message is None:
        raise TicketNotFoundError
    return message


async def load_full_text(session: AsyncSession, user: Principal, message_id: UUID) -> str:
    message = await load_user_message(session, user, message_id)
    await session.refresh(message, ["full_text"])
    return message.full_text or message.body
