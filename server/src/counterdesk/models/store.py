from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from counterdesk.models.base import Base, PrimaryKey


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (
        Index(None, "is_fallback", unique=True, postgresql_where=text("is_fallback")),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    active: Mapped[bool] = mapped_column(default=True)
    store_note: Mapped[str] = mapped_column(default="")
    intake_key_hash: Mapped[str] = mapped_column(unique=True)
    # Lower case.
    inbound_address: Mapped[str | None] = mapped_column(unique=True)
    # The fallback store receives polled mail that matches no other store.
    is_fallback: Mapped[bool] = mapped_column(default=False)
    webhook_url: Mapped[str | None]
    webhook_secret: Mapped[str | None]


class RequesterKind(StrEnum):
    OWNER = "owner"
    CUSTOMER = "customer"


class Requester(Base):
    __tablename__ = "requesters"
    __table_args__ = (UniqueConstraint("store_id", "contact_key"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    name: Mapped[str]
    kind: Mapped[RequesterKind]
    contact: Mapped[str]
    # The form in which contacts are compared: lower case for a mail address.
    contact_key: Mapped[str] = mapped_column(index=True)
