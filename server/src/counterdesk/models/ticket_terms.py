from uuid import UUID

from sqlalchemy import REAL, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base
from counterdesk.models.search_document import GIN_OPTIONS


class TicketTerms(Base):
    """The weighted terms of a ticket's subject and first message, for finding related tickets."""

    __tablename__ = "ticket_terms"
    __table_args__ = (Index(None, "terms", postgresql_using="gin", postgresql_with=GIN_OPTIONS),)

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), primary_key=True)
    # The ticket asks for a change or for advice, and reports no fault.
    is_service_request: Mapped[bool]
    # Parallel arrays, by descending weight. Two tickets' similarity is their dot product.
    terms: Mapped[list[str]] = mapped_column(ARRAY(Text))
    weights: Mapped[list[float]] = mapped_column(ARRAY(REAL))
