from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey


class SavedReplyScope(StrEnum):
    PERSONAL = "personal"
    TEAM = "team"


class SavedReply(Base):
    __tablename__ = "saved_replies"

    id: Mapped[PrimaryKey]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"), index=True)
    scope: Mapped[SavedReplyScope]
    title: Mapped[str]
    body: Mapped[str]
