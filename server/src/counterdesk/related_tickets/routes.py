from fastapi import APIRouter

from counterdesk.auth.current_user import CurrentUser
from counterdesk.core.dependencies import DatabaseSession, TicketId
from counterdesk.related_tickets.schemas import RelatedTicketsResponse
from counterdesk.related_tickets.service import find_related_tickets

router = APIRouter(tags=["tickets"])


@router.get("/tickets/{ticketId}/related-tickets")
async def list_related_tickets(
    session: DatabaseSession, user: CurrentUser, ticket_id: TicketId
) -> RelatedTicketsResponse:
    return await find_related_tickets(session, user, ticket_id)
