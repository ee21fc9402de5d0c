"""Appending messages to the thread of a locked ticket."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.core.events import MessageEvent, publish_events
from counterdesk.core.text import collapse_whitespace, truncate_text
from counterdesk.models.base import get_current_time
from counterdesk.models.message import AuthorType, Message, MessageKind
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.locking import increment_version
from counterdesk.tickets.search.indexing import index_message

MAX_SNIPPET_LENGTH = 140


async def append_message(session: AsyncSession, ticket: Ticket, message: Message) -> None:
    """Store a requester's or a staff user's message, which becomes the ticket's latest activity."""
    assert message.author_id is not None
    # Read marks compare times, so a ticket's messages must never share one or go back in time.
    message.created_at = max(get_current_time(), ticket.last_message_at + timedelta(milliseconds=1))
    ticket.last_message_at = message.created_at
    ticket.last_message_snippet = truncate_text(
        collapse_whitespace(message.body), MAX_SNIPPET_LENGTH
    )
    ticket.last_message_kind = message.kind
    ticket.last_author_id = message.author_id
    searchable_text = message.full_text or message.body
    await insert_message(session, ticket, message)
    index_message(session, message, searchable_text)


async def append_system_message(
    session: AsyncSession,
    ticket: Ticket,
    body: str,
    *,
    actor: Principal | None = None,
    linked_ticket_id: UUID | None = None,
) -> Message:
    message = Message(
        author_type=AuthorType.SYSTEM,
        author_id=actor and actor.id,
        author_name=actor and actor.name,
        kind=MessageKind.NOTE,
        body=body,
        linked_ticket_id=linked_ticket_id,
        created_at=max(get_current_time(), ticket.last_message_at),
    )
    await insert_message(session, ticket, message)
    return message


async def insert_message(session: AsyncSession, ticket: Ticket, message: Message) -> None:
    ticket.last_sequence_number += 1
    increment_version(ticket)
    message.ticket_id = ticket.id
    message.sequence_number = ticket.last_sequence_number
    session.add(message)
    await session.flush()
    await publish_events(
        session, MessageEvent(type="message.created", ticket_id=ticket.id, message_id=message.id)
    )
