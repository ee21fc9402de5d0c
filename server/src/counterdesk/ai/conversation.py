"""The part of a ticket that the model may see: never a note, a system message or another ticket."""

from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import TicketNotFoundError, build_ticket_scope
from counterdesk.models.attachment import Attachment
from counterdesk.models.message import AuthorType, Message, MessageKind
from counterdesk.models.store import Requester, Store
from counterdesk.models.ticket import Ticket

MAX_MESSAGE_COUNT = 20
MAX_CONVERSATION_LENGTH = 8_000


@dataclass(frozen=True, kw_only=True)
class ConversationMessage:
    author_type: AuthorType
    text: str
    attachment_count: int = 0


@dataclass(frozen=True, kw_only=True)
class Conversation:
    store_name: str
    requester_name: str
    agent_name: str
    subject: str
    # Oldest first.
    messages: list[ConversationMessage]


async def load_conversation(
    session: AsyncSession, user: Principal, ticket_id: UUID
) -> Conversation:
    result = await session.execute(
        select(Ticket.subject, Store.name, Requester.name)
        .join(Store, Store.id == Ticket.store_id)
        .join(Requester, Requester.id == Ticket.requester_id)
        .where(Ticket.id == ticket_id, build_ticket_scope(user))
    )
    header = result.one_or_none()
    if header is None:
        raise TicketNotFoundError
    subject, store_name, requester_name = header
    return Conversation(
        store_name=store_name,
        requester_name=requester_name,
        agent_name=user.name,
        subject=subject,
        messages=drop_oldest_text(await load_newest_replies(session, ticket_id)),
    )


async def load_newest_replies(session: AsyncSession, ticket_id: UUID) -> list[ConversationMessage]:
    attachment_count = (
        select(func.count())
        .where(Attachment.message_id == Message.id, ~Attachment.is_original_mail)
        .scalar_subquery()
    )
    rows = await session.execute(
        select(Message.author_type, Message.body, attachment_count)
        .where(
            Message.ticket_id == ticket_id,
            Message.kind == MessageKind.REPLY,
            Message.author_type != AuthorType.SYSTEM,
        )
        .order_by(Message.sequence_number.desc())
        .limit(MAX_MESSAGE_COUNT)
    )
    return [
        ConversationMessage(author_type=author_type, text=body, attachment_count=count)
        for author_type, body, count in reversed(rows.all())
    ]


def drop_oldest_text(messages: list[ConversationMessage]) -> list[ConversationMessage]:
    """Keep the last MAX_CONVERSATION_LENGTH characters, which may start inside a message."""
    kept_messages: list[ConversationMessage] = []
    remaining_length = MAX_CONVERSATION_LENGTH
    for message in reversed(messages):
        if remaining_length <= 0:
            break
        kept_messages.insert(0, replace(message, text=message.text[-remaining_length:]))
        remaining_length -= len(message.text)
    return kept_messages
