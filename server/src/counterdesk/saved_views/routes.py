from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from counterdesk.auth.current_user import CurrentUser
from counterdesk.core.dependencies import DatabaseSession
from counterdesk.core.schemas import ItemList
from counterdesk.saved_views.schemas import SavedViewCreate, SavedViewRename, SavedViewResponse
from counterdesk.saved_views.service import add_view, load_views, lock_view

router = APIRouter(prefix="/saved-views", tags=["saved-views"])

ViewId = Annotated[UUID, Path(alias="viewId")]


@router.get("")
async def list_saved_views(
    session: DatabaseSession, user: CurrentUser
) -> ItemList[SavedViewResponse]:
    views = await load_views(session, user)
    return ItemList(items=[SavedViewResponse.model_validate(view) for view in views])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_saved_view(
    session: DatabaseSession, user: CurrentUser, request: SavedViewCreate
) -> SavedViewResponse:
    return SavedViewResponse.model_validate(await add_view(session, user, request))


@router.patch("/{viewId}")
async def rename_saved_view(
    session: DatabaseSession, user: CurrentUser, view_id: ViewId, request: SavedViewRename
) -> SavedViewResponse:
    view = await lock_view(session, user, view_id)
    view.name = request.name
    return SavedViewResponse.model_validate(view)


@router.delete("/{viewId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_saved_view(session: DatabaseSession, user: CurrentUser, view_id: ViewId) -> None:
    await session.delete(await lock_view(session, user, view_id))
