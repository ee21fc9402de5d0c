"""What a requester's message does: open a ticket, reopen one, or start a follow-up."""

from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.events import TicketEvent, publish_events
from counterdesk.models.base import get_current_time
from counterdesk.models.message import AuthorType, HiddenTextKind, Message, MessageKind
from counterdesk.models.outbox import PushTrigger
from counterdesk.models.store import Requester
from counterdesk.models.ticket import Ticket, TicketChannel, TicketPriority, TicketStatus
from counterdesk.tickets.locking import select_tickets_for_update
from counterdesk.tickets.push_triggers import queue_pushes
from counterdesk.tickets.rules import get_status_after_requester_message, needs_follow_up_ticket
from counterdesk.tickets.search.indexing import index_ticket_header
from counterdesk.tickets.similarity.indexing import index_ticket_terms
from counterdesk.tickets.status import set_status
from counterdesk.tickets.thread import append_message, append_system_message


@dataclass(frozen=True, kw_only=True)
class MessageContent:
    """The columns of a Message that intake supplies."""

    body: str
    external_id: str | None = None
    mail_message_id: str | None = None
    is_auto_reply: bool = False
    hidden_text_kind: HiddenTextKind | None = None
    full_text: str | None = None


async def create_ticket(
    session: AsyncSession,
    *,
    sender: Requester,
    subject: str,
    priority: TicketPriority,
    channel: TicketChannel,
    content: MessageContent,
) -> tuple[Ticket, Message]:
    """Open a ticket in the sender's store."""
    ticket = Ticket(
        store_id=sender.store_id,
        origin_store_id=sender.store_id,
        requester_id=sender.id,
        subject=subject,
        priority=priority,
        channel=channel,
    )
    await insert_ticket(session, ticket, author_id=sender.id)
    return ticket, await append_first_message(session, ticket, sender, content)


async def add_requester_message(
    session: AsyncSession, ticket: Ticket, *, sender: Requester, content: MessageContent
) -> tuple[Ticket, Message]:
    """Add a message to a locked ticket, or to its follow-up. Return the ticket that received it."""
    ticket = await lock_latest_follow_up(session, ticket)
    if content.is_auto_reply:
        return ticket, await append_requester_message(session, ticket, sender, content)
    is_past_reopening = needs_follow_up_ticket(ticket.closed_at, get_current_time())
    if is_past_reopening and not await has_follow_up(session, ticket):
        follow_up = await create_follow_up(session, ticket, author_id=sender.id)
        return follow_up, await append_first_message(session, follow_up, sender, content)

    await set_status(session, ticket, get_status_after_requester_message(ticket.status))
    ticket.waiting_since = ticket.waiting_since or get_current_time()
    message = await append_requester_message(session, ticket, sender, content)
    await publish_events(session, TicketEvent(type="ticket.updated", ticket_id=ticket.id))
    trigger = PushTrigger.ASSIGNEE_REPLY if ticket.assignee_id else PushTrigger.UNASSIGNED_REPLY
    await queue_pushes(session, ticket, message, trigger, recipient_id=ticket.assignee_id)
    return ticket, message


async def lock_latest_follow_up(session: AsyncSession, ticket: Ticket) -> Ticket:
    """Skip a follow-up that now has another origin store: its replies go to another requester."""
    while ticket.status is TicketStatus.CLOSED:
        follow_up = await session.scalar(
            select_tickets_for_update(
                Ticket.previous_ticket_id == ticket.id,
                Ticket.origin_store_id == ticket.origin_store_id,
            )
        )
        if follow_up is None:
            break
        ticket = follow_up
    return ticket


async def has_follow_up(session: AsyncSession, ticket: Ticket) -> bool:
    statement = select(exists().where(Ticket.previous_ticket_id == ticket.id))
    return (await session.scalars(statement)).one()


async def create_follow_up(session: AsyncSession, previous: Ticket, *, author_id: UUID) -> Ticket:
    ticket = Ticket(
        store_id=previous.store_id,
        origin_store_id=previous.origin_store_id,
        requester_id=previous.requester_id,
        subject=previous.subject,
        priority=previous.priority,
        channel=previous.channel,
        previous_ticket_id=previous.id,
    )
    await insert_ticket(session, ticket, author_id=author_id)
    await append_system_message(
        session, ticket, f"Follow-up to #{previous.number}", linked_ticket_id=previous.id
    )
    return ticket


async def insert_ticket(session: AsyncSession, ticket: Ticket, *, author_id: UUID) -> None:
    ticket.status = TicketStatus.NEW
    ticket.last_author_id = author_id
    ticket.created_at = ticket.waiting_since = get_current_time()
    # append_message dates each message after last_message_at.
    ticket.last_message_at = ticket.created_at - timedelta(milliseconds=1)
    session.add(ticket)
    await session.flush()
    await index_ticket_header(session, ticket)
    await publish_events(session, TicketEvent(type="ticket.created", ticket_id=ticket.id))


async def append_first_message(
    session: AsyncSession, ticket: Ticket, sender: Requester, content: MessageContent
) -> Message:
    message = await append_requester_message(session, ticket, sender, content)
    await index_ticket_terms(session, Ticket.id == ticket.id)
    if not content.is_auto_reply:
        await queue_pushes(session, ticket, message, PushTrigger.NEW_TICKET)
    return message


async def append_requester_message(
    session: AsyncSession, ticket: Ticket, sender: Requester, content: MessageContent
) -> Message:
    message = Message(
        author_type=AuthorType.REQUESTER,
        author_id=sender.id,
        author_name=sender.name,
        kind=MessageKind.REPLY,
        intake_store_id=sender.store_id,
        **asdict(content),
    )
    await append_message(session, ticket, message)
    return message
