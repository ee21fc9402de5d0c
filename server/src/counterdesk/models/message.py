from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey, Timestamp


class AuthorType(StrEnum):
    REQUESTER = "requester"
    STAFF = "staff"
    SYSTEM = "system"


class MessageKind(StrEnum):
    REPLY = "reply"
    NOTE = "note"


class DeliveryState(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class HiddenTextKind(StrEnum):
    QUOTED = "quoted"
    TRUNCATED = "truncated"


def build_idempotency_index(key_column: str, *scope_columns: str) -> Index:
    return Index(
        f"uq_messages_{key_column}",
        key_column,
        *scope_columns,
        unique=True,
        postgresql_where=text(f"{key_column} IS NOT NULL"),
    )


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("ticket_id", "sequence_number"),
        build_idempotency_index("client_message_id", "ticket_id", "author_id"),
        build_idempotency_index("external_id", "intake_store_id"),
        # Not unique: some devices reuse one Message-ID for different mails.
        Index(None, "mail_message_id", postgresql_where=text("mail_message_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"))
    sequence_number: Mapped[int]
    # Increases with every change of delivery_state.
    version: Mapped[int] = mapped_column(default=1)
    author_type: Mapped[AuthorType]
    # A requester or a staff user. On a system message, the staff user who caused it, if any.
    author_id: Mapped[UUID | None]
    author_name: Mapped[str | None]
    kind: Mapped[MessageKind]
    body: Mapped[str]
    ai_assisted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]
    linked_ticket_id: Mapped[UUID | None] = mapped_column(ForeignKey("tickets.id"))

    delivery_state: Mapped[DeliveryState | None]
    delivery_error: Mapped[str | None]

    client_message_id: Mapped[str | None]
    # The store within which external_id is unique.
    intake_store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    external_id: Mapped[str | None]
    mail_message_id: Mapped[str | None]

    is_auto_reply: Mapped[bool] = mapped_column(default=False)
    # Set when body omits part of a mail's text; full_text then holds all of it.
    hidden_text_kind: Mapped[HiddenTextKind | None]
    full_text: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)
