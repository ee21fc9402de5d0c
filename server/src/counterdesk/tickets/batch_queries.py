"""Loading many tickets or messages at once, with no access check: the caller authorizes them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.database import match_any_id
from counterdesk.models.message import Message
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.message_queries import load_message_responses
from counterdesk.tickets.queries import TICKET_QUERY, get_row_dicts
from counterdesk.tickets.schemas import MessageResponse, TicketResponse

TICKETS_BY_ID_QUERY = TICKET_QUERY.where(match_any_id(Ticket.id, bindparam("ids")))
MESSAGES_BY_ID_QUERY = select(Message).where(match_any_id(Message.id, bindparam("ids")))


async def load_tickets_by_id(
    session: AsyncSession, ticket_ids: Collection[UUID]
) -> dict[UUID, TicketResponse]:
    if not ticket_ids:
        return {}
    result = await session.execute(TICKETS_BY_ID_QUERY, {"ids": list(ticket_ids)})
    return {row["id"]: TicketResponse.model_validate(row) for row in get_row_dicts(result)}


async def load_messages_by_id(
    session: AsyncSession, message_ids: Collection[UUID]
) -> dict[UUID, MessageResponse]:
    if not message_ids:
        return {}
    messages = await session.scalars(MESSAGES_BY_ID_QUERY, {"ids": list(message_ids)})
    responses = await load_message_responses(session, messages.all())
    return {response.id: response for response in responses}
