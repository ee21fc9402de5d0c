from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey, Timestamp


class StaffRole(StrEnum):
    AGENT = "agent"
    LEAD = "lead"


class StaffUser(Base):
    __tablename__ = "staff_users"

    id: Mapped[PrimaryKey]
    auth_subject: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), unique=True)
    name: Mapped[str]
    role: Mapped[StaffRole]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[Timestamp]


class StoreAccess(Base):
    __tablename__ = "store_access"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"), primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True, index=True)
