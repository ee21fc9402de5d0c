"""Saved replies. A personal one is its author's alone; everyone uses team ones, and leads edit."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.core.errors import ConflictError, ForbiddenError, NotFoundError
from counterdesk.models.saved_reply import SavedReply, SavedReplyScope
from counterdesk.models.staff import StaffRole
from counterdesk.saved_replies.schemas import SavedReplyInput

MAX_REPLIES_PER_SCOPE = 200


def can_edit_scope(user: Principal, scope: SavedReplyScope) -> bool:
    return scope is SavedReplyScope.PERSONAL or user.role is StaffRole.LEAD


def require_editable_scope(user: Principal, scope: SavedReplyScope) -> None:
    if not can_edit_scope(user, scope):
        raise ForbiddenError("Only a team lead can change team replies.")


def select_visible_replies(user: Principal) -> Select[SavedReply]:
    return select(SavedReply).where(
        (SavedReply.scope == SavedReplyScope.TEAM) | (SavedReply.author_id == user.id)
    )


async def load_replies(session: AsyncSession, user: Principal) -> Sequence[SavedReply]:
    statement = select_visible_replies(user).order_by(func.lower(SavedReply.title), SavedReply.id)
    return (await session.scalars(statement)).all()


async def lock_editable_reply(session: AsyncSession, user: Principal, reply_id: UUID) -> SavedReply:
    reply = await session.scalar(
        select_visible_replies(user).where(SavedReply.id == reply_id).with_for_update()
    )
    if reply is None:
        raise NotFoundError("This saved reply no longer exists.")
    require_editable_scope(user, reply.scope)
    return reply


async def store_reply(
    session: AsyncSession, user: Principal, reply: SavedReply, request: SavedReplyInput
) -> None:
    """Write request to a new or an existing reply."""
    require_editable_scope(user, request.scope)
    if reply.scope is not request.scope:
        await require_capacity(session, user, request.scope)
    reply.author_id = user.id
    reply.scope = request.scope
    reply.title = request.title
    reply.body = request.body
    session.add(reply)
    await session.flush()


async def require_capacity(session: AsyncSession, user: Principal, scope: SavedReplyScope) -> None:
    replies = select_visible_replies(user).where(SavedReply.scope == scope).subquery()
    reply_count = (await session.scalars(select(func.count()).select_from(replies))).one()
    if reply_count >= MAX_REPLIES_PER_SCOPE:
        raise ConflictError(
            f"You can keep up to {MAX_REPLIES_PER_SCOPE} {scope} replies. Delete one first.",
            code="limit_reached",
        )
