"""Login credentials and sessions. An account need not have a staff role."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey, Timestamp


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    # Lower case.
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[Timestamp]
    # The credentials are set together, when an invite is completed.
    password_hash: Mapped[str | None]
    encrypted_totp_secret: Mapped[str | None]
    last_totp_step: Mapped[int] = mapped_column(BigInteger, default=0)
    recovery_code_hashes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class Invite(Base):
    """A one-time link that sets an account's credentials."""

    __tablename__ = "invites"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    # Held here until a first code proves that the authenticator is enrolled.
    password_hash: Mapped[str | None]
    encrypted_totp_secret: Mapped[str | None]


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    created_at: Mapped[Timestamp]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
