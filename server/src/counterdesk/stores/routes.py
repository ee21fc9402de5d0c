from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from counterdesk.auth.current_user import CurrentUser
from counterdesk.core.dependencies import DatabaseSession
from counterdesk.core.schemas import ItemList, SingleLineText
from counterdesk.stores.schemas import RequesterResponse, StoreResponse, StoreUpdate
from counterdesk.stores.service import change_store_note, find_requesters, load_store

router = APIRouter(prefix="/stores", tags=["stores"])

StoreId = Annotated[UUID, Path(alias="storeId")]


@router.get("/{storeId}")
async def get_store(
    session: DatabaseSession, user: CurrentUser, store_id: StoreId
) -> StoreResponse:
    return StoreResponse.model_validate(await load_store(session, user, store_id))


@router.patch("/{storeId}")
async def update_store(
    session: DatabaseSession, user: CurrentUser, store_id: StoreId, update: StoreUpdate
) -> StoreResponse:
    store = await load_store(session, user, store_id)
    await change_store_note(session, store, update)
    return StoreResponse.model_validate(store)


@router.get("/{storeId}/requesters")
async def list_requesters(
    session: DatabaseSession,
    user: CurrentUser,
    store_id: StoreId,
    query: Annotated[SingleLineText, Query(max_length=200)] = "",
) -> ItemList[RequesterResponse]:
    """At most 100 requesters, owners first. `query` matches the name or the contact."""
    requesters = await find_requesters(session, await load_store(session, user, store_id), query)
    return ItemList(items=[RequesterResponse.model_validate(item) for item in requesters])
