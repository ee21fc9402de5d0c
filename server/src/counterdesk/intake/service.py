"""A request that a store's system posts: a new ticket, or a message on one of its tickets."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.attachments.incoming_files import IncomingFile, stage_files
from counterdesk.attachments.service import claim_staged_files
from counterdesk.core.context import AppContext
from counterdesk.core.errors import InvalidFieldError, NotFoundError
from counterdesk.core.text import is_mail_address
from counterdesk.intake.idempotency import IntakeResult, lock_and_find_repeat
from counterdesk.intake.schemas import IntakeRequest, IntakeRequester
from counterdesk.models.message import Message
from counterdesk.models.store import Requester
from counterdesk.models.ticket import Ticket, TicketChannel, TicketPriority
from counterdesk.tickets.locking import select_tickets_for_update
from counterdesk.tickets.requester_messages import (
    MessageContent,
    add_requester_message,
    create_ticket,
)
from counterdesk.tickets.requesters import find_or_create_requester


async def receive_request(
    context: AppContext, store_id: UUID, request: IntakeRequest, files: Sequence[IncomingFile]
) -> IntakeResult:
    async with (
        stage_files(context, files) as attachment_ids,
        context.begin_transaction() as session,
    ):
        if repeat := await lock_and_find_repeat(session, store_id, request.external_id):
            return repeat
        ticket, message = await store_request(session, store_id, request)
        await claim_staged_files(session, attachment_ids=attachment_ids, message_id=message.id)
        return IntakeResult.from_message(ticket, message)


async def store_request(
    session: AsyncSession, store_id: UUID, request: IntakeRequest
) -> tuple[Ticket, Message]:
    content = MessageContent(body=request.body, external_id=request.external_id)
    if request.ticket_number is not None:
        ticket = await lock_store_ticket(session, store_id, request.ticket_number)
        sender = await get_sender(session, store_id, request.requester, ticket.channel)
        return await add_requester_message(session, ticket, sender=sender, content=content)

    if request.subject is None:
        raise InvalidFieldError("subject", "subject is required unless ticketNumber is given.")
    channel = request.channel or TicketChannel.EMAIL
    return await create_ticket(
        session,
        sender=await get_sender(session, store_id, request.requester, channel),
        subject=request.subject,
        priority=request.priority or TicketPriority.NORMAL,
        channel=channel,
        content=content,
    )


async def lock_store_ticket(session: AsyncSession, store_id: UUID, ticket_number: int) -> Ticket:
    ticket = await session.scalar(
        select_tickets_for_update(
            Ticket.number == ticket_number, Ticket.origin_store_id == store_id
        )
    )
    if ticket is None:
        raise NotFoundError(f"This store has no ticket with ticketNumber {ticket_number}.")
    return ticket


async def get_sender(
    session: AsyncSession, store_id: UUID, requester: IntakeRequester, channel: TicketChannel
) -> Requester:
    if channel is TicketChannel.EMAIL and not is_mail_address(requester.contact):
        raise InvalidFieldError(
            "requester.contact", "requester.contact must be a mail address on the email channel."
        )
    return await find_or_create_requester(
        session,
        store_id=store_id,
        name=requester.name,
        kind=requester.kind,
        contact=requester.contact,
    )
