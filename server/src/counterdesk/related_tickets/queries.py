"""Ranks tickets by the dot product of their term weights with those of the viewed ticket."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    REAL,
    ColumnElement,
    TableValuedAlias,
    Text,
    and_,
    column,
    false,
    func,
    literal,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.ticket import Ticket
from counterdesk.models.ticket_terms import TicketTerms
from counterdesk.related_tickets.rules import MIN_SIMILARITY, Candidate, select_related_ids
from counterdesk.tickets.similarity.terms import TOPIC_PREFIX

KEY_TERM_COUNT = 6
# Only this many of the newest tickets that have the key terms are scored.
MAX_CANDIDATE_COUNT = 300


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
            build_key_term_condition(source.terms),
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
        .having(similarity >= MIN_SIMILARITY)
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


def build_key_term_condition(terms: list[str]) -> ColumnElement[bool]:
    """Require the main topic and a term that is no topic or, with no topic, two heavy terms."""
    topics = [term for term in terms if term.startswith(TOPIC_PREFIX)]
    other_terms = [term for term in terms if term not in topics]
    if topics:
        # The same equipment alone does not make the same problem.
        return build_pair_condition(topics[0], other_terms)
    key_terms = terms[:KEY_TERM_COUNT]
    return or_(
        false(),
        *(
            build_pair_condition(term, key_terms[index + 1 :])
            for index, term in enumerate(key_terms[:-1])
        ),
    )


def build_pair_condition(first_term: str, second_terms: list[str]) -> ColumnElement[bool]:
    return and_(TicketTerms.terms.contains([first_term]), TicketTerms.terms.overlap(second_terms))


def unnest_weights(
    terms: ColumnElement[Sequence[str]], weights: ColumnElement[Sequence[float]]
) -> TableValuedAlias:
    rows = func.unnest(terms, weights).table_valued(column("term", Text), column("weight", REAL))
    return rows.render_derived()
