"""Editing a locked ticket's header. Each edit writes a system message; the last write wins."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.core.errors import InvalidFieldError
from counterdesk.core.events import TicketEvent, publish_events
from counterdesk.core.text import is_mail_address
from counterdesk.models.store import Requester, Store
from counterdesk.models.ticket import Ticket, TicketChannel
from counterdesk.tickets.assignment import unassign_if_access_ended
from counterdesk.tickets.requesters import find_or_create_requester
from counterdesk.tickets.schemas import TicketUpdate
from counterdesk.tickets.search.indexing import index_ticket_header
from counterdesk.tickets.similarity.indexing import index_ticket_terms
from counterdesk.tickets.status import format_status, require_allowed_status, set_status
from counterdesk.tickets.thread import append_system_message


async def edit_ticket_header(
    session: AsyncSession, user: Principal, ticket: Ticket, update: TicketUpdate
) -> None:
    previous_requester_id = ticket.requester_id
    if update.store_id is not None and update.store_id != ticket.store_id:
        await move_ticket(session, user, ticket, update.store_id)
    if update.requester_id is not None and update.requester_id != previous_requester_id:
        await change_requester(session, user, ticket, update.requester_id)
    if update.subject is not None and update.subject != ticket.subject:
        ticket.subject = update.subject
        await index_ticket_header(session, ticket)
        await index_ticket_terms(session, Ticket.id == ticket.id)
        await record_edit(session, user, ticket, f"changed the subject to “{ticket.subject}”")
    if update.priority is not None and update.priority is not ticket.priority:
        ticket.priority = update.priority
        await record_edit(session, user, ticket, f"set priority to {ticket.priority.capitalize()}")
    if update.status is not None and update.status is not ticket.status:
        require_allowed_status(ticket, update.status)
        await set_status(session, ticket, update.status)
        await record_edit(session, user, ticket, f"set status to {format_status(ticket.status)}")


async def move_ticket(
    session: AsyncSession, user: Principal, ticket: Ticket, store_id: UUID
) -> None:
    if store_id not in user.store_ids:
        raise InvalidFieldError("storeId", "Choose one of the stores that you support.")
    store = await session.get_one(Store, store_id)
    requester = await session.get_one(Requester, ticket.requester_id)
    copied_requester = await find_or_create_requester(
        session,
        store_id=store.id,
        name=requester.name,
        kind=requester.kind,
        contact=requester.contact,
    )
    previous_store_id = ticket.store_id
    ticket.store_id = store.id
    ticket.requester_id = copied_requester.id
    await index_ticket_header(session, ticket)
    await record_edit(
        session,
        user,
        ticket,
        f"moved the ticket to {store.name}",
        previous_store_id=previous_store_id,
    )
    await unassign_if_access_ended(session, ticket)


async def change_requester(
    session: AsyncSession, user: Principal, ticket: Ticket, requester_id: UUID
) -> None:
    requester = await session.get(Requester, requester_id)
    if requester is None or requester.store_id != ticket.store_id:
        raise InvalidFieldError("requesterId", "Choose one of this store's requesters.")
    store = await session.get_one(Store, ticket.store_id)
    ticket.channel = choose_channel(ticket.channel, store, requester)
    ticket.requester_id = requester.id
    ticket.origin_store_id = store.id
    await index_ticket_header(session, ticket)
    await record_edit(
        session,
        user,
        ticket,
        f"changed the requester to {requester.name}. Replies now go to {requester.contact}",
    )


def choose_channel(
    current_channel: TicketChannel, store: Store, requester: Requester
) -> TicketChannel:
    """Keep the channel if it can reach the new requester, and otherwise use the one that can."""
    can_reach_requester = {
        TicketChannel.EMAIL: is_mail_address(requester.contact),
        TicketChannel.WEBHOOK: store.webhook_url is not None,
    }
    for channel in (current_channel, *TicketChannel):
        if can_reach_requester[channel]:
            return channel
    raise InvalidFieldError("requesterId", f"{requester.name} has no mail address to reply to.")


async def record_edit(
    session: AsyncSession,
    user: Principal,
    ticket: Ticket,
    action: str,
    *,
    previous_store_id: UUID | None = None,
) -> None:
    await append_system_message(session, ticket, action[0].upper() + action[1:], actor=user)
    event = TicketEvent(
        type="ticket.updated",
        ticket_id=ticket.id,
        actor_id=user.id,
        change_summary=f"{user.name} {action}",
        previous_store_id=previous_store_id,
    )
    await publish_events(session, event)
