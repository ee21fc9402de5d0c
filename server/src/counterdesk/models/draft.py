from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base
from counterdesk.models.message import MessageKind


class Draft(Base):
    """Composer text. A send blanks the row and keeps it, so a late autosave cannot restore it."""

    __tablename__ = "drafts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"), primary_key=True)
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), primary_key=True)
    body: Mapped[str]
    kind: Mapped[MessageKind]
    ai_assisted: Mapped[bool]
    updated_at: Mapped[datetime]
