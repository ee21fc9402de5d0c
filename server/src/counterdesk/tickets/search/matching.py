"""Finding the tickets whose text contains a query."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.search_document import SearchDocument
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.paging import PAGE_SIZE, TicketSort, get_order
from counterdesk.tickets.search.folding import fold_text

FIRST_SCAN_SIZE = 100
MIN_SCAN_MATCH_RATE = 0.04
# pg_trgm indexes only these characters under every database locale.
TRIGRAM_PATTERN = re.compile("[a-z0-9]{3}")
SEARCH_LIMITS = select(
    # A low work_mem makes the index's bitmap lossy, and the recheck of whole pages takes seconds.
    func.set_config("work_mem", "32MB", True),
    # A parallel search would take the cores that other requests need.
    func.set_config("max_parallel_workers_per_gather", "0", True),
    func.set_config("statement_timeout", "5s", True),
)


def build_scan_condition(folded_query: str | ColumnElement[str]) -> ColumnElement[bool]:
    """Match with strpos, which no index serves, so the planner reads a ticket's own documents."""
    return func.strpos(SearchDocument.content, folded_query) > 0


def build_index_condition(folded_query: str) -> ColumnElement[bool]:
    if TRIGRAM_PATTERN.search(folded_query):
        return SearchDocument.content.contains(folded_query, autoescape=True)
    has_bigrams = func.get_bigrams(SearchDocument.content).bool_op("@>")(
        func.get_bigrams(folded_query)
    )
    return has_bigrams & build_scan_condition(folded_query)


async def find_matching_ticket_ids(
    session: AsyncSession, query: str, conditions: list[ColumnElement[bool]], sort: TicketSort
) -> list[UUID]:
    """Return up to PAGE_SIZE + 1 ids, in order.

    A frequent term fills the page from the first few tickets, whereas its index entry is huge. A
    rare term is the reverse. So scan while matches are frequent, and otherwise use an index.
    """
    folded_query = fold_text(query)
    ordered_ids = select(Ticket.id).where(*conditions).order_by(*get_order(sort))

    scan_size = FIRST_SCAN_SIZE
    while True:
        rows = (await session.execute(build_scan(ordered_ids, scan_size, folded_query))).all()
        ticket_ids = [ticket_id for ticket_id, is_match in rows if is_match]
        if len(ticket_ids) > PAGE_SIZE or len(rows) < scan_size:
            return ticket_ids[: PAGE_SIZE + 1]
        if len(ticket_ids) <= scan_size * MIN_SCAN_MATCH_RATE:
            break
        # Half as many again as the match rate predicts, so that one more scan usually suffices.
        scan_size = round(1.5 * scan_size * (PAGE_SIZE + 1) / len(ticket_ids))

    await session.execute(SEARCH_LIMITS)
    return list(await session.scalars(build_index_search(ordered_ids, folded_query)))


def build_scan(ordered_ids: Select[UUID], scan_size: int, folded_query: str) -> Select[UUID, bool]:
    tickets = ordered_ids.limit(scan_size).subquery()
    is_match = exists().where(
        SearchDocument.ticket_id == tickets.c.id, build_scan_condition(folded_query)
    )
    return select(tickets.c.id, is_match)


def build_index_search(ordered_ids: Select[UUID], folded_query: str) -> Select[UUID]:
    # Materialized, or the planner may walk the tickets in order and never use the index.
    matches = (
        select(SearchDocument.ticket_id)
        .where(build_index_condition(folded_query))
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    return ordered_ids.where(Ticket.id.in_(select(matches.c.ticket_id))).limit(PAGE_SIZE + 1)
