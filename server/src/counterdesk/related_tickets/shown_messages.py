"""Which message of a related ticket is shown with it."""

from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.message import AuthorType, Message, MessageKind
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.batch_queries import load_messages_by_id
from counterdesk.tickets.schemas import MessageResponse

MAX_COURTESY_LENGTH = 100
IS_COURTESY = and_(
    func.length(Message.body) <= MAX_COURTESY_LENGTH,
    Message.body.regexp_match(
        "glad|welcome|pleasure|no problem|to hear|thanks for (confirming|letting)|clos(e|ing) this",
        flags="i",
    ),
)

REPLY_QUERY = select(Message.id).where(
    Message.ticket_id == Ticket.id, Message.kind == MessageKind.REPLY
)
# A send marks everything up to this message as seen, so a note or an auto-reply must not hide a
# reply that the agent has not read.
NEWEST_REPLY_QUERY = REPLY_QUERY.order_by(Message.is_auto_reply, Message.sequence_number.desc())
# The last staff reply is often only "Glad it works", and the fix is in the one before it.
RESOLVING_REPLY_QUERY = REPLY_QUERY.where(Message.author_type == AuthorType.STAFF).order_by(
    IS_COURTESY, Message.sequence_number.desc()
)


async def load_shown_messages(
    session: AsyncSession, ticket_ids: list[UUID], message_query: Select[UUID]
) -> dict[UUID, MessageResponse]:
    """Return, by ticket id, the first message that message_query selects for each ticket."""
    if not ticket_ids:
        return {}
    message_ids = await session.scalars(
        select(message_query.limit(1).scalar_subquery())
        .select_from(Ticket)
        .where(Ticket.id.in_(ticket_ids))
    )
    messages = await load_messages_by_id(session, message_ids.all())
    return {message.ticket_id: message for message in messages.values()}
