from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import require_ticket_access
from counterdesk.core.errors import InvalidFieldError
from counterdesk.models.message import Message
from counterdesk.models.ticket import TicketRead


async def advance_read_mark(
    session: AsyncSession, user: Principal, *, ticket_id: UUID, message_id: UUID
) -> datetime:
    """Move the mark to the message's time, never backward, and return the mark."""
    await require_ticket_access(session, user, ticket_id)
    message = await session.get(Message, message_id)
    if message is None or message.ticket_id != ticket_id:
        raise InvalidFieldError("messageId", "That message is not on this ticket.")
    statement = (
        insert(TicketRead)
        .values(user_id=user.id, ticket_id=ticket_id, last_read_at=message.created_at)
        .on_conflict_do_update(
            index_elements=[TicketRead.user_id, TicketRead.ticket_id],
            set_={"last_read_at": func.greatest(TicketRead.last_read_at, message.created_at)},
        )
        .returning(TicketRead.last_read_at)
    )
    return (await session.scalars(statement)).one()
