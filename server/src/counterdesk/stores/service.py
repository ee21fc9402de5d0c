from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.core.errors import ConflictError, NotFoundError
from counterdesk.models.store import Requester, RequesterKind, Store
from counterdesk.stores.schemas import StoreUpdate

MAX_LISTED_REQUESTERS = 100


async def load_store(session: AsyncSession, user: Principal, store_id: UUID) -> Store:
    if store_id not in user.store_ids:
        raise NotFoundError("This store isn't available.")
    return await session.get_one(Store, store_id)


async def change_store_note(session: AsyncSession, store: Store, update: StoreUpdate) -> None:
    await session.refresh(store, with_for_update={"key_share": True})
    is_unexpected = update.expected_store_note not in (None, store.store_note)
    if is_unexpected and update.store_note != store.store_note:
        raise ConflictError("A colleague changed this note just now.", code="store_note_changed")
    store.store_note = update.store_note


async def find_requesters(session: AsyncSession, store: Store, query: str) -> Sequence[Requester]:
    """Return the requesters whose name or contact contains query, owners first."""
    requesters = await session.scalars(
        select(Requester)
        .where(
            Requester.store_id == store.id,
            Requester.name.icontains(query, autoescape=True)
            | Requester.contact.icontains(query, autoescape=True),
        )
        .order_by(Requester.kind != RequesterKind.OWNER, func.lower(Requester.name))
        .limit(MAX_LISTED_REQUESTERS)
    )
    return requesters.all()
