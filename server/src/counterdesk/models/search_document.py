from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base

# A short pending list bounds the stall that one write suffers when it flushes the list.
GIN_OPTIONS = {"gin_pending_list_limit": 256}


class SearchDocument(Base):
    """Folded text of a message or, without message_id, of a ticket's subject and requester."""

    __tablename__ = "search_documents"
    __table_args__ = (
        Index(
            "ix_search_documents_trigrams",
            "content",
            postgresql_using="gin",
            postgresql_ops={"content": "gin_trgm_ops"},
            postgresql_with=GIN_OPTIONS,
        ),
        Index(
            "ix_search_documents_bigrams",
            text("get_bigrams(content)"),
            postgresql_using="gin",
            postgresql_with=GIN_OPTIONS,
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), index=True)
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))
    content: Mapped[str]
