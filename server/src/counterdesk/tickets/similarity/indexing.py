"""Stores the terms by which related tickets are found."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, func, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.message import AuthorType, Message
from counterdesk.models.ticket import Ticket
from counterdesk.models.ticket_terms import TicketTerms
from counterdesk.tickets.similarity.terms import (
    TicketText,
    is_service_request,
    normalize_ticket_text,
    weigh_terms,
)

FIRST_REQUESTER_BODY = (
    select(Message.body)
    .where(Message.ticket_id == Ticket.id, Message.author_type == AuthorType.REQUESTER)
    .order_by(Message.sequence_number)
    .limit(1)
    .scalar_subquery()
)

# A dictionary gives an empty array for its stop words. Without those of other languages, any two
# Spanish tickets, say, would be similar.
STEM_QUERY = text(
    """
    SELECT word, (ts_lexize('english_stem', word))[1] AS stem
    FROM unnest(CAST(:words AS text[])) AS word
    WHERE NOT EXISTS (
        SELECT FROM unnest(
            CAST('{english_stem,spanish_stem,french_stem,german_stem,italian_stem,portuguese_stem}'
                AS regdictionary[])
        ) AS dictionary
        WHERE ts_lexize(dictionary, word) = '{}'
    )
    """
)

INSERT_STATEMENT = insert(TicketTerms)
UPSERT_STATEMENT = INSERT_STATEMENT.on_conflict_do_update(
    index_elements=[TicketTerms.ticket_id], set_=INSERT_STATEMENT.excluded
)


async def index_ticket_terms(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Compute the terms of the tickets that match condition, replacing any earlier ones."""
    rows = await session.execute(
        select(Ticket.id, Ticket.subject, func.coalesce(FIRST_REQUESTER_BODY, "")).where(condition)
    )
    texts = {ticket_id: normalize_ticket_text(subject, body) for ticket_id, subject, body in rows}
    stems = await load_stems(session, texts.values())

    values = []
    for ticket_id, ticket_text in texts.items():
        weights = weigh_terms(ticket_text, stems)
        values.append(
            {
                "ticket_id": ticket_id,
                "is_service_request": is_service_request(ticket_text),
                "terms": list(weights),
                "weights": list(weights.values()),
            }
        )
    await session.execute(UPSERT_STATEMENT, values)


async def load_stems(session: AsyncSession, texts: Iterable[TicketText]) -> dict[str, str]:
    words = {word for item in texts for word in f"{item.subject} {item.body}".split()}
    rows = await session.execute(STEM_QUERY, {"words": list(words)})
    return {row.word: row.stem for row in rows}
