from datetime import time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey, Timestamp


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"), index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[Timestamp]


class NotificationPrefs(Base):
    __tablename__ = "notification_prefs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"), primary_key=True)
    new_tickets: Mapped[bool]
    replies_mine: Mapped[bool]
    assignments: Mapped[bool]
    quiet_start: Mapped[time | None]
    quiet_end: Mapped[time | None]
    time_zone: Mapped[str]
