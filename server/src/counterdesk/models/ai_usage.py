from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey, Timestamp


class AiMode(StrEnum):
    SUGGEST = "suggest"
    IMPROVE = "improve"


class AiUsage(Base):
    __tablename__ = "ai_usage"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"))
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"))
    mode: Mapped[AiMode]
    ok: Mapped[bool]
    created_at: Mapped[Timestamp]
