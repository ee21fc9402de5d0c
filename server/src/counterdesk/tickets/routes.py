from typing import Annotated

from fastapi import APIRouter, Depends, Query

from counterdesk.auth.current_user import CurrentUser
from counterdesk.core.dependencies import DatabaseSession, TicketId
from counterdesk.core.schemas import ItemList, Page
from counterdesk.tickets.assignment import change_assignee, load_assignee_options
from counterdesk.tickets.filters import TicketFilter, TicketListParameters
from counterdesk.tickets.header_edits import edit_ticket_header
from counterdesk.tickets.inbox import count_tickets, load_ticket_page
from counterdesk.tickets.locking import lock_user_ticket
from counterdesk.tickets.queries import load_user_ticket
from counterdesk.tickets.read_marks import advance_read_mark
from counterdesk.tickets.schemas import (
    AssigneeOption,
    AssigneeUpdate,
    ReadMark,
    ReadMarkUpdate,
    TicketCounts,
    TicketListItem,
    TicketUpdate,
    UserTicket,
)
from counterdesk.tickets.search.concurrency import limit_concurrent_searches

router = APIRouter(prefix="/tickets", tags=["tickets"])


@router.get("", dependencies=[Depends(limit_concurrent_searches, scope="function")])
async def list_tickets(
    session: DatabaseSession,
    user: CurrentUser,
    parameters: Annotated[TicketListParameters, Query()],
) -> Page[TicketListItem]:
    return await load_ticket_page(session, user, parameters)


@router.get("/counts")
async def get_ticket_counts(
    session: DatabaseSession, user: CurrentUser, ticket_filter: Annotated[TicketFilter, Query()]
) -> TicketCounts:
    return await count_tickets(session, user, ticket_filter)


@router.get("/{ticketId}")
async def get_ticket(
    session: DatabaseSession, user: CurrentUser, ticket_id: TicketId
) -> UserTicket:
    return await load_user_ticket(session, user, ticket_id)


@router.patch("/{ticketId}")
async def update_ticket(
    session: DatabaseSession, user: CurrentUser, ticket_id: TicketId, update: TicketUpdate
) -> UserTicket:
    ticket = await lock_user_ticket(session, user, ticket_id)
    await edit_ticket_header(session, user, ticket, update)
    return await load_user_ticket(session, user, ticket_id)


@router.put("/{ticketId}/assignee")
async def assign_ticket(
    session: DatabaseSession, user: CurrentUser, ticket_id: TicketId, update: AssigneeUpdate
) -> UserTicket:
    ticket = await lock_user_ticket(session, user, ticket_id)
    await change_assignee(session, user, ticket, update)
    return await load_user_ticket(session, user, ticket_id)


@router.get("/{ticketId}/assignee-options")
async def list_assignee_options(
    session: DatabaseSession, user: CurrentUser, ticket_id: TicketId
) -> ItemList[AssigneeOption]:
    ticket = await load_user_ticket(session, user, ticket_id)
    return ItemList(items=await load_assignee_options(session, user, ticket))


@router.put("/{ticketId}/read")
async def mark_ticket_read(
    session: DatabaseSession, user: CurrentUser, ticket_id: TicketId, update: ReadMarkUpdate
) -> ReadMark:
    last_read_at = await advance_read_mark(
        session, user, ticket_id=ticket_id, message_id=update.message_id
    )
    return ReadMark(last_read_at=last_read_at)
