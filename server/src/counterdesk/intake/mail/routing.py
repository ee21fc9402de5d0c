"""Which ticket a mail continues, and which store it belongs to. The subject decides neither."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.reply_message_ids import parse_reply_message_id
from counterdesk.intake.mail.parser import ParsedMail
from counterdesk.models.message import Message
from counterdesk.models.store import Requester, Store
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.requesters import get_contact_key


def select_messages(store_id: UUID | None) -> Select[Message]:
    """Select the messages that a mail may affect: one store's, or all if it was polled."""
    in_store = true() if store_id is None else Ticket.origin_store_id == store_id
    return select(Message).join(Ticket, Ticket.id == Message.ticket_id).where(in_store)


async def find_staff_reply(
    session: AsyncSession, mail_message_id: str | None, store_id: UUID | None
) -> Message | None:
    message_id = parse_reply_message_id(mail_message_id)
    if message_id is None:
        return None
    return await session.scalar(
        select_messages(store_id).where(build_reply_condition([message_id]))
    )


def build_reply_condition(message_ids: list[UUID]) -> ColumnElement[bool]:
    return Message.id.in_(message_ids) & Message.delivery_state.is_not(None)


async def find_thread_ticket_id(
    session: AsyncSession, mail: ParsedMail, *, key_store_id: UUID | None
) -> UUID | None:
    if not mail.referenced_ids:
        return None
    # Only a recipient knows the id of a staff reply, so it outranks ids that senders chose.
    reply_ids = list(filter(None, map(parse_reply_message_id, mail.referenced_ids)))
    conditions = [
        build_reply_condition(reply_ids),
        await build_requester_mail_condition(session, mail, key_store_id),
    ]
    for condition in conditions:
        ticket_id = await session.scalar(
            select_messages(key_store_id)
            .with_only_columns(Ticket.id)
            .join(Store, Store.id == Ticket.origin_store_id)
            .where(condition, Store.active)
            .order_by(Message.created_at.desc())
            .limit(1)
        )
        if ticket_id is not None:
            return ticket_id
    return None


async def build_requester_mail_condition(
    session: AsyncSession, mail: ParsedMail, key_store_id: UUID | None
) -> ColumnElement[bool]:
    """Another store may know or reuse such an id, so it counts only for its store or its author."""
    store_id = key_store_id or await find_addressed_store_id(session, mail)
    is_referenced = Message.mail_message_id.in_(mail.referenced_ids)
    if store_id is not None:
        return is_referenced & (Ticket.origin_store_id == store_id)
    sender_ids = select(Requester.id).where(build_sender_condition(mail))
    return is_referenced & Message.author_id.in_(sender_ids)


def build_sender_condition(mail: ParsedMail) -> ColumnElement[bool]:
    return Requester.contact_key == get_contact_key(mail.sender_address or "")


async def find_store_id(session: AsyncSession, mail: ParsedMail) -> UUID | None:
    """Choose the store of a polled mail that continues no ticket."""
    return (
        await find_addressed_store_id(session, mail)
        or await find_sender_store_id(session, mail)
        or await session.scalar(select(Store.id).where(Store.is_fallback, Store.active))
    )


async def find_addressed_store_id(session: AsyncSession, mail: ParsedMail) -> UUID | None:
    addresses = mail.recipient_addresses
    stores = await session.scalars(
        select(Store).where(Store.inbound_address.in_(addresses), Store.active)
    )
    store_ids = {store.inbound_address: store.id for store in stores}
    return next((store_ids[address] for address in addresses if address in store_ids), None)


async def find_sender_store_id(session: AsyncSession, mail: ParsedMail) -> UUID | None:
    # Every stranger becomes known at the fallback store, and stays so after staff move the ticket.
    result = await session.scalars(
        select(Store.id)
        .join(Requester)
        .where(build_sender_condition(mail), Store.active, ~Store.is_fallback)
        .limit(2)
    )
    store_ids = result.all()
    return store_ids[0] if len(store_ids) == 1 else None
