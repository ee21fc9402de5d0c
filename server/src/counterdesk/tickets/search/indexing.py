"""Keeping search_documents in step with tickets and messages."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.text import collapse_whitespace
from counterdesk.models.message import Message
from counterdesk.models.search_document import SearchDocument
from counterdesk.models.store import Requester
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.search.folding import fold_text

# Bounds the cost of indexing one mail; the text beyond it stays readable.
MAX_SEARCHABLE_LENGTH = 200_000


def get_searchable_text(text: str) -> str:
    return collapse_whitespace(text[:MAX_SEARCHABLE_LENGTH])


def index_message(session: AsyncSession, message: Message, text: str) -> None:
    content = fold_text(get_searchable_text(text))
    session.add(SearchDocument(ticket_id=message.ticket_id, message_id=message.id, content=content))


async def index_ticket_header(session: AsyncSession, ticket: Ticket) -> None:
    requester = await session.get_one(Requester, ticket.requester_id)
    await session.execute(
        delete(SearchDocument).where(
            SearchDocument.ticket_id == ticket.id, SearchDocument.message_id.is_(None)
        )
    )
    # A query holds no line break, so no match spans the two fields.
    content = fold_text(f"{ticket.subject}\n{requester.name}")
    session.add(SearchDocument(ticket_id=ticket.id, content=content))
