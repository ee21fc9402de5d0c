"""Which of the similar tickets are suggested. A wrong suggestion costs more than a missed one."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

# Chosen for precision on the tuning sets in benchmarks/related_tickets.
STRONG_SIMILARITY = 0.36
MIN_SIMILARITY = 0.25
MAX_LINK_COUNT = 10


@dataclass(frozen=True, kw_only=True)
class Candidate:
    ticket_id: UUID
    # To the viewed ticket.
    similarity: float
    term_weights: Mapping[str, float]


def select_related_ids(candidates: Sequence[Candidate]) -> list[UUID]:
    """Keep, in order, the strong matches and the weaker ones that strongly resemble one of those.

    Two stores can describe an outage in different words while a third uses the words of both.
    """
    strong_matches = [item for item in candidates if item.similarity >= STRONG_SIMILARITY]
    return [
        candidate.ticket_id
        for candidate in candidates
        if candidate.similarity >= STRONG_SIMILARITY
        or any(are_strongly_similar(candidate, match) for match in strong_matches[:MAX_LINK_COUNT])
    ]


def are_strongly_similar(first: Candidate, second: Candidate) -> bool:
    products = (
        weight * second.term_weights.get(term, 0) for term, weight in first.term_weights.items()
    )
    return sum(products) >= STRONG_SIMILARITY
