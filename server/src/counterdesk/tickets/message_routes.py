from typing import Annotated

from fastapi import APIRouter, Query

from counterdesk.auth.current_user import CurrentUser
from counterdesk.core.dependencies import DatabaseSession, MessageId, TicketId
from counterdesk.core.schemas import Page
from counterdesk.tickets.delivery_state import retry_delivery
from counterdesk.tickets.message_queries import (
    load_full_text,
    load_message_page,
    load_message_responses,
)
from counterdesk.tickets.schemas import MessageCreate, MessageFullText, MessageResponse
from counterdesk.tickets.staff_messages import send_staff_message

router = APIRouter(tags=["messages"])


@router.get("/tickets/{ticketId}/messages")
async def list_messages(
    session: DatabaseSession,
    user: CurrentUser,
    ticket_id: TicketId,
    cursor: Annotated[str | None, Query(pattern="^[0-9]{1,9}$")] = None,
) -> Page[MessageResponse]:
    return await load_message_page(session, user, ticket_id, int(cursor) if cursor else None)


@router.post("/tickets/{ticketId}/messages")
async def send_message(
    session: DatabaseSession, user: CurrentUser, ticket_id: TicketId, request: MessageCreate
) -> MessageResponse:
    message = await send_staff_message(session, user, ticket_id, request)
    [response] = await load_message_responses(session, [message])
    return response


@router.post("/messages/{messageId}/retry")
async def retry_message(
    session: DatabaseSession, user: CurrentUser, message_id: MessageId
) -> MessageResponse:
    message = await retry_delivery(session, user, message_id)
    [response] = await load_message_responses(session, [message])
    return response


@router.get("/messages/{messageId}/full-text")
async def get_message_full_text(
    session: DatabaseSession, user: CurrentUser, message_id: MessageId
) -> MessageFullText:
    return MessageFullText(text=await load_full_text(session, user, message_id))
