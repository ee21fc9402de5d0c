"""Ranks tickets by the dot product of their term weights with those of the viewed ticket."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    REAL,
    ColumnElement,
    TableValuedAlias,
    Text,
    column,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.ticket import Ticket
from counterdesk.models.ticket_terms import TicketTerms
from counterdesk.related_tickets.rules import MIN_SIMILARITY, Candidate, select_related_ids
from counterdesk.tickets.similarity.terms import TOPIC_PREFIX

MIN_SHARED_TERM_COUNT = 2
KEY_TERM_COUNT = 6
# Only this many of the newest tickets that have a key term are scored.
MAX_CANDIDATE_COUNT = 1_000


async def find_similar_tickets(
    session: AsyncSession, source: TicketTerms, condition: ColumnElement[bool], *, limit: int
) -> list[UUID]:
    """Return the ids of the tickets that match condition and resemble source, best first."""
    candidates = (
        select(Ticket.id, Ticket.last_message_at, TicketTerms.terms, TicketTerms.weights)
        .join(TicketTerms)
        .where(
            condition,
            Ticket.id != source.ticket_id,
            TicketTerms.is_service_request == source.is_service_request,
            TicketTerms.terms.overlap(get_key_terms(source)),
        )
        .order_by(Ticket.last_message_at.desc())
        .limit(MAX_CANDIDATE_COUNT)
        .subquery()
    )
    candidate_term = unnest_weights(candidates.c.terms, candidates.c.weights)
    source_term = unnest_weights(
        literal(source.terms, ARRAY(Text)), literal(source.weights, ARRAY(REAL))
    )
    similarity = func.sum(candidate_term.c.weight * source_term.c.weight)
    statement = (
        select(candidates.c.id, candidates.c.terms, candidates.c.weights, similarity)
        .join_from(candidates, candidate_term, true())
        .join(source_term, source_term.c.term == candidate_term.c.term)
        .group_by(*candidates.c)
        .having(
            similarity >= MIN_SIMILARITY,
            func.count() >= MIN_SHARED_TERM_COUNT,
            # The same equipment alone does not make the same problem.
            func.bool_or(~candidate_term.c.term.startswith(TOPIC_PREFIX)),
        )
        .order_by(similarity.desc(), candidates.c.last_message_at.desc())
        .limit(limit)
    )
    return select_related_ids(
        [
            Candidate(
                ticket_id=ticket_id,
                similarity=score,
                term_weights=dict(zip(terms, weights, strict=True)),
            )
            for ticket_id, terms, weights, score in await session.execute(statement)
        ]
    )


def get_key_terms(source: TicketTerms) -> list[str]:
    """Return the terms of which a similar ticket must have one: the main topic, if there is one."""
    topics = [term for term in source.terms if term.startswith(TOPIC_PREFIX)]
    return topics[:1] or source.terms[:KEY_TERM_COUNT]


def unnest_weights(
    terms: ColumnElement[Sequence[str]], weights: ColumnElement[Sequence[float]]
) -> TableValuedAlias:
    rows = func.unnest(terms, weights).table_valued(column("term", Text), column("weight", REAL))
    return rows.render_derived()
