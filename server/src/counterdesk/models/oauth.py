"""The state of the OAuth code flow, from a correct password to rotating refresh tokens."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base


class PendingLogin(Base):
    """An authorization request that has passed the password and awaits the second factor."""

    __tablename__ = "pending_logins"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    redirect_uri: Mapped[str]
    state: Mapped[str]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class AuthorizationCode(Base):
    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]
    # The session that the code was exchanged for.
    auth_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE")
    )


class RefreshTokenFamily(Base):
    """A session's refresh tokens. They share a random prefix, which identifies a reused one."""

    __tablename__ = "refresh_token_families"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    prefix_hash: Mapped[str] = mapped_column(unique=True)
    current_token_hash: Mapped[str]
    previous_token_hash: Mapped[str | None]
