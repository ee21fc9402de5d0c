"""The passage of a message in which a query matched."""

from bisect import bisect_right
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.database import match_any_id
from counterdesk.core.text import truncate_text
from counterdesk.models.message import Message
from counterdesk.models.search_document import SearchDocument
from counterdesk.tickets.schemas import Passage
from counterdesk.tickets.search.folding import fold_text
from counterdesk.tickets.search.indexing import MAX_SEARCHABLE_LENGTH, get_searchable_text
from counterdesk.tickets.search.matching import build_scan_condition

# Little text precedes the match, so that it is visible on a one-line row of a narrow phone.
MAX_BEFORE_LENGTH = 20
MAX_AFTER_LENGTH = 100

NEWEST_MATCH_QUERY = (
    select(SearchDocument.message_id)
    .ext(distinct_on(SearchDocument.ticket_id))
    .where(
        match_any_id(SearchDocument.ticket_id, bindparam("ticket_ids")),
        SearchDocument.message_id.is_not(None),
        build_scan_condition(bindparam("folded_query")),
    )
    .order_by(SearchDocument.ticket_id, SearchDocument.id.desc())
)
MATCHING_TEXT_QUERY = select(
    Message.ticket_id,
    func.coalesce(func.left(Message.full_text, MAX_SEARCHABLE_LENGTH), Message.body),
).where(Message.id.in_(NEWEST_MATCH_QUERY))


def find_original_index(text: str, folded_index: int) -> int:
    """Return the length of the longest prefix of text that folds to at most folded_index."""
    if text.isascii():
        return folded_index
    prefix_lengths = range(len(text) + 1)
    return bisect_right(prefix_lengths, folded_index, key=lambda n: len(fold_text(text[:n]))) - 1


def build_passage(message_text: str, query: str) -> Passage:
    text = get_searchable_text(message_text)
    folded_query = fold_text(query)
    folded_start = fold_text(text).index(folded_query)
    start = find_original_index(text, folded_start)
    # The match ends after the character, accents included, that its last folded character is from.
    last_index = find_original_index(text, folded_start + len(folded_query) - 1)
    end = max(last_index + 1, find_original_index(text, folded_start + len(folded_query)))

    before = text[:start]
    if len(before) > MAX_BEFORE_LENGTH:
        before = "…" + before[-MAX_BEFORE_LENGTH:].split(" ", 1)[-1]
    return Passage(
        before=before, match=text[start:end], after=truncate_text(text[end:], MAX_AFTER_LENGTH)
    )


async def load_passages(
    session: AsyncSession, query: str, ticket_ids: list[UUID]
) -> dict[UUID, Passage]:
    """Return, by ticket id, the passage of the newest message that matches."""
    parameters = {"ticket_ids": ticket_ids, "folded_query": fold_text(query)}
    rows = await session.execute(MATCHING_TEXT_QUERY, parameters)
    return {ticket_id: build_passage(message_text, query) for ticket_id, message_text in rows}
