"""Creating and changing stores, their intake keys and their webhooks."""

import base64
import secrets
from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import Text, cast, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.administration.rules import (
    validate_inbound_address,
    validate_name,
    validate_webhook_url,
)
from counterdesk.core.errors import ConflictError, NotFoundError
from counterdesk.core.text import collapse_whitespace, hash_token
from counterdesk.models.store import Store


@dataclass(frozen=True, kw_only=True)
class CreatedStore:
    store: Store
    intake_key: str


async def find_store(session: AsyncSession, id_or_name: str) -> Store | None:
    reference = func.lower(collapse_whitespace(id_or_name))
    return await session.scalar(
        select(Store).where(
            or_(cast(Store.id, Text) == reference, func.lower(Store.name) == reference)
        )
    )


async def get_store(session: AsyncSession, id_or_name: str) -> Store:
    store = await find_store(session, id_or_name)
    if store is None:
        raise NotFoundError(f"no store has the id or name {id_or_name!r}")
    return store


async def create_store(
    session: AsyncSession,
    *,
    name: str,
    inbound_address: str | None = None,
    webhook_url: str | None = None,
    is_fallback: bool = False,
) -> CreatedStore:
    store = Store(id=uuid4())
    await rename_store(session, store, name)
    intake_key = rotate_intake_key(store)
    session.add(store)
    await set_inbound_address(session, store, inbound_address)
    set_webhook_url(store, webhook_url)
    await set_fallback(session, store, is_fallback=is_fallback)
    return CreatedStore(store=store, intake_key=intake_key)


async def rename_store(session: AsyncSession, store: Store, name: str) -> None:
    name = validate_name(name)
    if await find_store(session, name) not in (None, store):
        raise ConflictError(f"a store named {name!r} already exists")
    store.name = name


async def set_inbound_address(session: AsyncSession, store: Store, address: str | None) -> None:
    if not address:
        store.inbound_address = None
        return
    address = validate_inbound_address(address)
    owner = await session.scalar(select(Store).where(Store.inbound_address == address))
    if owner is not None and owner is not store:
        raise ConflictError(f"inbound address {address!r} belongs to the store {owner.name!r}")
    store.inbound_address = address


def set_webhook_url(store: Store, url: str | None) -> None:
    """Set or remove the webhook. A changed URL keeps its secret."""
    if not url:
        store.webhook_url = store.webhook_secret = None
        return
    store.webhook_url = validate_webhook_url(url)
    if store.webhook_secret is None:
        rotate_webhook_secret(store)


async def set_fallback(session: AsyncSession, store: Store, *, is_fallback: bool) -> None:
    if is_fallback:
        if store.active is False:
            raise ConflictError(f"the inactive store {store.name!r} cannot be the fallback store")
        await session.execute(update(Store).where(Store.is_fallback).values(is_fallback=False))
    store.is_fallback = is_fallback
    await session.flush()


def deactivate_store(store: Store) -> None:
    if store.is_fallback:
        raise ConflictError(
            f"{store.name!r} is the fallback store; first run `store update OTHER --fallback`"
        )
    store.active = False


def rotate_intake_key(store: Store) -> str:
    intake_key = f"cdk_{secrets.token_urlsafe(32)}"
    store.intake_key_hash = hash_token(intake_key)
    return intake_key


def rotate_webhook_secret(store: Store) -> None:
    if store.webhook_url is None:
        raise ConflictError(f"the store {store.name!r} has no webhook URL")
    store.webhook_secret = f"whsec_{base64.b64encode(secrets.token_bytes(32)).decode()}"
