"""Loading many tickets or messages at once, with no access check: the caller authorizes them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.message import Message
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.message_queries import load_message_responses
from counterdesk.tickets.queries import TICKET_QUERY
from counterdesk.tickets.schemas import MessageResponse, TicketResponse


async def load_tickets_by_id(
    session: AsyncSession, ticket_ids: Collection[UUID]
) -> dict[UUID, TicketResponse]:
    if not ticket_ids:
        return {}
    result = await session.execute(TICKET_QUERY.where(Ticket.id.in_(ticket_ids)))
    return {row["id"]: TicketResponse.model_validate(dict(row)) for row in result.mappings()}


async def load_messages_by_id(
    session: AsyncSession, message_ids: Collection[UUID]
) -> dict[UUID, MessageResponse]:
    if not message_ids:
        return {}
    messages = await session.scalars(select(Message).where(Message.id.in_(message_ids)))
    responses = await load_message_responses(session, messages.all())
    return {response.id: response for response in responses}
