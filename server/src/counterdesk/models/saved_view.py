from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey, Timestamp


class SavedView(Base):
    __tablename__ = "saved_views"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"), index=True)
    name: Mapped[str]
    # Not foreign keys: a view keeps a store or agent that is gone, and so never widens.
    store_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    assignee: Mapped[str]
    statuses: Mapped[list[str]] = mapped_column(ARRAY(Text))
    priorities: Mapped[list[str]] = mapped_column(ARRAY(Text))
    from_date: Mapped[date | None]
    to_date: Mapped[date | None]
    created_at: Mapped[Timestamp]
