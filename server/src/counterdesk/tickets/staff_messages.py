"""Sending a staff user's reply or note."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.attachments.service import claim_attachments
from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import TicketNotFoundError
from counterdesk.core.errors import ConflictError, InvalidFieldError
from counterdesk.core.events import TicketEvent, publish_events
from counterdesk.drafts.service import blank_draft
from counterdesk.models.message import AuthorType, DeliveryState, Message, MessageKind
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.assignment import lock_new_assignee, set_assignee
from counterdesk.tickets.delivery_state import queue_delivery
from counterdesk.tickets.locking import lock_user_ticket
from counterdesk.tickets.rules import DEFAULT_STATUS_AFTER_REPLY
from counterdesk.tickets.schemas import MessageCreate
from counterdesk.tickets.status import format_status, require_allowed_status, set_status
from counterdesk.tickets.thread import append_message

REPEATED_MESSAGE_QUERY = select(Message).where(
    Message.client_message_id == bindparam("client_message_id"),
    Message.ticket_id == bindparam("ticket_id"),
    Message.author_id == bindparam("user_id"),
)


async def send_staff_message(
    session: AsyncSession, user: Principal, ticket_id: UUID, request: MessageCreate
) -> Message:
    ticket = await lock_user_ticket(session, user, ticket_id)
    stored_message = await find_repeated_message(session, user, ticket, request)
    if stored_message is not None:
        return stored_message

    message = Message(
        id=uuid4(),
        author_type=AuthorType.STAFF,
        author_id=user.id,
        author_name=user.name,
        kind=request.kind,
        body=request.body,
        ai_assisted=request.ai_assisted,
        client_message_id=request.client_message_id,
    )
    event = TicketEvent(type="ticket.updated", ticket_id=ticket.id, actor_id=user.id)
    previous_status = ticket.status
    if request.kind is MessageKind.REPLY:
        await append_reply(session, user, ticket, message, request)
    else:
        await append_message(session, ticket, message)
    if ticket.status is not previous_status:
        event.change_summary = f"{user.name} set status to {format_status(ticket.status)}"
    await publish_events(session, event)

    if request.attachment_ids:
        await claim_attachments(
            session,
            uploader_id=user.id,
            attachment_ids=request.attachment_ids,
            message_id=message.id,
        )
    if request.assign_to_me and ticket.assignee_id is None:
        assignee = await lock_new_assignee(session, ticket, user.id)
        if assignee is None:
            raise TicketNotFoundError
        await set_assignee(session, ticket, assignee, actor=user)
    if request.draft_updated_at is not None:
        await blank_draft(
            session,
            user_id=user.id,
            ticket_id=ticket.id,
            sent_at=request.draft_updated_at,
            known_versions=request.known_draft_versions,
        )
    return message


async def find_repeated_message(
    session: AsyncSession, user: Principal, ticket: Ticket, request: MessageCreate
) -> Message | None:
    message = await session.scalar(
        REPEATED_MESSAGE_QUERY,
        {
            "client_message_id": request.client_message_id,
            "ticket_id": ticket.id,
            "user_id": user.id,
        },
    )
    if message is not None and (message.kind, message.body) != (request.kind, request.body):
        raise ConflictError(
            "An earlier version of this message was already sent.",
            code="client_message_id_conflict",
        )
    return message


async def append_reply(
    session: AsyncSession, user: Principal, ticket: Ticket, message: Message, request: MessageCreate
) -> None:
    if request.last_seen_message_id is not None:
        await require_no_unseen_replies(session, user, ticket, request.last_seen_message_id)
    status = request.status or DEFAULT_STATUS_AFTER_REPLY
    require_allowed_status(ticket, status)
    await set_status(session, ticket, status)
    ticket.waiting_since = None
    ticket.last_staff_reply_id = message.id
    ticket.has_failed_delivery = False
    message.delivery_state = DeliveryState.QUEUED
    await append_message(session, ticket, message)
    await queue_delivery(session, ticket, message)


async def require_no_unseen_replies(
    session: AsyncSession, user: Principal, ticket: Ticket, last_seen_message_id: UUID
) -> None:
    last_seen_sequence_number = await session.scalar(
        select(Message.sequence_number).where(
            Message.id == last_seen_message_id, Message.ticket_id == ticket.id
        )
    )
    if last_seen_sequence_number is None:
        raise InvalidFieldError("lastSeenMessageId", "That message is not on this ticket.")
    if last_seen_sequence_number == ticket.last_sequence_number:
        return
    unseen_reply = exists().where(
        Message.ticket_id == ticket.id,
        Message.sequence_number > last_seen_sequence_number,
        Message.kind == MessageKind.REPLY,
        Message.author_id != user.id,
        ~Message.is_auto_reply,
    )
    if await session.scalar(select(unseen_reply)):
        raise ConflictError("A new reply arrived while you were writing.", code="unseen_messages")
