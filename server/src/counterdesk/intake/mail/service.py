"""Receiving one mail, whether a store posted it or the poller fetched it."""

import asyncio
from io import BytesIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.attachments.incoming_files import IncomingFile, stage_files
from counterdesk.attachments.service import claim_staged_files
from counterdesk.core.context import AppContext
from counterdesk.core.errors import InvalidFieldError, NotFoundError
from counterdesk.core.text import truncate_text
from counterdesk.intake.idempotency import IntakeResult, lock_and_find_repeat
from counterdesk.intake.mail.bounces import apply_delivery_report
from counterdesk.intake.mail.parser import ParsedMail, parse_mail
from counterdesk.intake.mail.routing import find_staff_reply, find_store_id, find_thread_ticket_id
from counterdesk.intake.mail.rules import build_message_content, get_external_id, get_ticket_subject
from counterdesk.intake.schemas import MAX_REQUESTER_NAME_LENGTH
from counterdesk.models.message import Message
from counterdesk.models.store import RequesterKind
from counterdesk.models.ticket import Ticket, TicketChannel, TicketPriority
from counterdesk.tickets.locking import lock_ticket_by_id
from counterdesk.tickets.requester_messages import add_requester_message, create_ticket
from counterdesk.tickets.requesters import find_or_create_requester


async def receive_mail(
    context: AppContext, raw_mail: bytes, *, store_id: UUID | None
) -> IntakeResult | None:
    """Store a mail, or return None if it adds no message. Polled mail has no store_id."""
    mail = await asyncio.to_thread(parse_mail, raw_mail)
    async with context.begin_transaction() as session:
        if mail.delivery_report is not None:
            await apply_delivery_report(
                session, mail.delivery_report, fingerprint=mail.fingerprint, store_id=store_id
            )
            return None
        # Our own reply comes back when a requester's address forwards to the support mailbox.
        if await find_staff_reply(session, mail.message_id, store_id):
            return None
        ticket_id, store_id = await route_mail(session, mail, key_store_id=store_id)

    async with (
        stage_files(context, [*mail.files, build_original_file(raw_mail)]) as attachment_ids,
        context.begin_transaction() as session,
    ):
        if repeat := await lock_and_find_repeat(session, store_id, get_external_id(mail)):
            return repeat
        ticket, message = await store_mail(session, mail, store_id=store_id, ticket_id=ticket_id)
        await claim_staged_files(session, attachment_ids=attachment_ids, message_id=message.id)
        return IntakeResult.from_message(ticket, message)


async def route_mail(
    session: AsyncSession, mail: ParsedMail, *, key_store_id: UUID | None
) -> tuple[UUID | None, UUID]:
    """Return the ticket that the mail continues, if any, and the store that it belongs to."""
    ticket_id = await find_thread_ticket_id(session, mail, key_store_id=key_store_id)
    if ticket_id is not None:
        return ticket_id, (await session.get_one(Ticket, ticket_id)).origin_store_id
    store_id = key_store_id or await find_store_id(session, mail)
    if store_id is None:
        raise NotFoundError("The mail matches no store, and there is no fallback store.")
    return None, store_id


def build_original_file(raw_mail: bytes) -> IncomingFile:
    return IncomingFile(
        file_name="original.eml",
        content_type="message/rfc822",
        size_bytes=len(raw_mail),
        content=BytesIO(raw_mail),
        is_original_mail=True,
    )


async def store_mail(
    session: AsyncSession, mail: ParsedMail, *, store_id: UUID, ticket_id: UUID | None
) -> tuple[Ticket, Message]:
    if mail.sender_address is None:
        raise InvalidFieldError("body", "The mail has no sender address in From or Reply-To.")
    ticket = None if ticket_id is None else await lock_ticket_by_id(session, ticket_id)
    sender = await find_or_create_requester(
        session,
        store_id=store_id,
        name=truncate_text(mail.sender_name or mail.sender_address, MAX_REQUESTER_NAME_LENGTH),
        kind=RequesterKind.CUSTOMER,
        contact=mail.sender_address,
    )
    content = build_message_content(mail, opens_ticket=ticket is None)
    if ticket is not None:
        return await add_requester_message(session, ticket, sender=sender, content=content)
    return await create_ticket(
        session,
        sender=sender,
        subject=get_ticket_subject(mail),
        priority=TicketPriority.NORMAL,
        channel=TicketChannel.EMAIL,
        content=content,
    )
