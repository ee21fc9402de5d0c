from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey, Timestamp


class OutboxKind(StrEnum):
    MAIL = "mail"
    WEBHOOK = "webhook"
    PUSH = "push"


class PushTrigger(StrEnum):
    NEW_TICKET = "new_ticket"
    UNASSIGNED_REPLY = "unassigned_reply"
    ASSIGNEE_REPLY = "assignee_reply"
    ASSIGNMENT = "assignment"
    DELIVERY_FAILURE = "delivery_failure"


class OutboxEntry(Base):
    """A pending mail, webhook or push. The worker deletes the row when it is finished with it."""

    __tablename__ = "outbox_entries"
    __table_args__ = (Index(None, "kind", "due_at"),)

    id: Mapped[PrimaryKey]
    kind: Mapped[OutboxKind]
    # The requester's contact for a mail or webhook; the staff user's id for a push.
    recipient: Mapped[str]
    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"))
    # The ticket's origin store when a mail or webhook was queued.
    origin_store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    push_trigger: Mapped[PushTrigger | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[Timestamp]
    due_at: Mapped[Timestamp]
