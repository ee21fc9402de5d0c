from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.core.errors import ConflictError, NotFoundError
from counterdesk.models.saved_view import SavedView
from counterdesk.saved_views.schemas import SavedViewCreate

MAX_VIEWS_PER_USER = 100


async def load_views(session: AsyncSession, user: Principal) -> Sequence[SavedView]:
    views = await session.scalars(
        select(SavedView)
        .where(SavedView.user_id == user.id)
        .order_by(SavedView.created_at, SavedView.name)
    )
    return views.all()


async def lock_view(session: AsyncSession, user: Principal, view_id: UUID) -> SavedView:
    view = await session.get(SavedView, view_id, with_for_update=True)
    if view is None or view.user_id != user.id:
        raise NotFoundError("This view no longer exists.")
    return view


async def add_view(session: AsyncSession, user: Principal, request: SavedViewCreate) -> SavedView:
    if len(await load_views(session, user)) >= MAX_VIEWS_PER_USER:
        raise ConflictError(
            f"You can save up to {MAX_VIEWS_PER_USER} views. Delete one first.",
            code="limit_reached",
        )
    view = SavedView(
        user_id=user.id, assignee=str(request.assignee), **request.model_dump(exclude={"assignee"})
    )
    session.add(view)
    await session.flush()
    return view
