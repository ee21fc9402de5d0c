from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.ticket import Ticket

MIN_SIMILARITY = 0.3


async def find_similar_tickets(
    session: AsyncSession, ticket_id: UUID, condition: ColumnElement[bool], *, limit: int
) -> list[UUID]:
    subject = select(Ticket.subject).where(Ticket.id == ticket_id).correlate(None).scalar_subquery()
    similarity = func.similarity(Ticket.subject, subject)
    statement = (
        select(Ticket.id)
        .where(condition, Ticket.id != ticket_id, similarity >= MIN_SIMILARITY)
        .order_by(similarity.desc())
        .limit(limit)
    )
    return list(await session.scalars(statement))
