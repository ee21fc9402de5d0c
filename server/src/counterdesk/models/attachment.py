from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey, Timestamp


class Attachment(Base):
    """A stored file. It has no message_id between its upload and the send that claims it."""

    __tablename__ = "attachments"

    id: Mapped[PrimaryKey]
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"), index=True)
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_users.id"))
    position: Mapped[int] = mapped_column(default=0)
    file_name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    is_damaged: Mapped[bool] = mapped_column(default=False)
    is_original_mail: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]
