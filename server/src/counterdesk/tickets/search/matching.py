"""Finding the tickets whose text contains a query."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.search_document import SearchDocument
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.paging import PAGE_SIZE, TicketSort, get_order
from counterdesk.tickets.search.folding import fold_text

SCANNED_TICKET_COUNT = 300
# pg_trgm indexes only these characters under every database locale.
TRIGRAM_PATTERN = re.compile("[a-z0-9]{3}")
# A low work_mem makes the index's bitmap lossy, and the recheck of whole pages takes seconds.
SEARCH_LIMITS = select(
    func.set_config("work_mem", "32MB", True), func.set_config("statement_timeout", "5s", True)
)


def build_scan_condition(folded_query: str) -> ColumnElement[bool]:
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
    rare term is the reverse. So scan the first tickets, and use an index only if that falls short.
    """
    folded_query = fold_text(query)
    ordered_ids = select(Ticket.id).where(*conditions).order_by(*get_order(sort))

    first_tickets = ordered_ids.limit(SCANNED_TICKET_COUNT).subquery()
    has_match = exists().where(
        SearchDocument.ticket_id == first_tickets.c.id, build_scan_condition(folded_query)
    )
    scanned_rows = (await session.execute(select(first_tickets.c.id, has_match))).all()
    ticket_ids = [ticket_id for ticket_id, is_match in scanned_rows if is_match]
    if len(ticket_ids) > PAGE_SIZE or len(scanned_rows) < SCANNED_TICKET_COUNT:
        return ticket_ids[: PAGE_SIZE + 1]

    await session.execute(SEARCH_LIMITS)
    matches = (
        select(SearchDocument.ticket_id)
        .where(build_index_condition(folded_query))
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    statement = ordered_ids.where(Ticket.id.in_(select(matches.c.ticket_id))).limit(PAGE_SIZE + 1)
    return list(await session.scalars(statement))
