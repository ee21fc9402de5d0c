from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey, Timestamp
from counterdesk.models.message import MessageKind


class TicketStatus(StrEnum):
    NEW = "new"
    OPEN = "open"
    PENDING = "pending"
    ON_HOLD = "on_hold"
    RESOLVED = "resolved"
    CLOSED = "closed"


class TicketPriority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"
    URGENT = "urgent"


class TicketChannel(StrEnum):
    EMAIL = "email"
    WEBHOOK = "webhook"


UNRESOLVED_STATUSES = (
    TicketStatus.NEW,
    TicketStatus.OPEN,
    TicketStatus.PENDING,
    TicketStatus.ON_HOLD,
)
UNRESOLVED_PREDICATE = text("status IN ('new', 'open', 'pending', 'on_hold')")


class Ticket(Base):
    __tablename__ = "tickets"
    __table_args__ = (
        Index("ix_tickets_activity", "last_message_at", "id"),
        Index("ix_tickets_store_activity", "store_id", "last_message_at", "id"),
        Index(
            "ix_tickets_unresolved_activity",
            "last_message_at",
            "id",
            postgresql_where=UNRESOLVED_PREDICATE,
        ),
        Index("ix_tickets_unresolved_store", "store_id", postgresql_where=UNRESOLVED_PREDICATE),
        Index(
            "ix_tickets_unresolved_assignee", "assignee_id", postgresql_where=UNRESOLVED_PREDICATE
        ),
    )

    id: Mapped[PrimaryKey]
    number: Mapped[int] = mapped_column(Identity(), unique=True)
    # Increases with every write, so that clients can order what they receive.
    version: Mapped[int] = mapped_column(default=0)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    # The store whose intake key, inbound address and webhook the requester uses.
    origin_store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("requesters.id"))
    subject: Mapped[str]
    status: Mapped[TicketStatus]
    priority: Mapped[TicketPriority]
    channel: Mapped[TicketChannel]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_users.id"))
    previous_ticket_id: Mapped[UUID | None] = mapped_column(ForeignKey("tickets.id"), unique=True)
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
    closed_at: Mapped[datetime | None]
    # The time of the requester's oldest unanswered message.
    waiting_since: Mapped[datetime | None]

    last_sequence_number: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[Timestamp]
    last_message_snippet: Mapped[str] = mapped_column(default="")
    last_message_kind: Mapped[MessageKind] = mapped_column(default=MessageKind.REPLY)
    last_author_id: Mapped[UUID]
    last_staff_reply_id: Mapped[UUID | None]
    has_failed_delivery: Mapped[bool] = mapped_column(default=False)


class TicketRead(Base):
    __tablename__ = "ticket_reads"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"), primary_key=True)
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), primary_key=True)
    last_read_at: Mapped[datetime]
