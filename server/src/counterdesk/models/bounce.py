from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base


class Bounce(Base):
    """A failure report that was applied, so that a repeat of it cannot fail a retried reply."""

    __tablename__ = "bounces"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    fingerprint: Mapped[str] = mapped_column(primary_key=True)
