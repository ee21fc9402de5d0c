"""Drafts: one for each user and ticket, where the newer updated_at wins."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import build_ticket_scope, require_ticket_access
from counterdesk.core.errors import ConflictError
from counterdesk.drafts.schemas import DraftUpdate
from counterdesk.models.draft import Draft
from counterdesk.models.message import MessageKind
from counterdesk.models.ticket import Ticket


async def load_drafts(session: AsyncSession, user: Principal) -> Sequence[Draft]:
    drafts = await session.scalars(
        select(Draft)
        .join(Ticket)
        .where(Draft.user_id == user.id, Draft.body != "", build_ticket_scope(user))
        .order_by(Draft.updated_at.desc())
    )
    return drafts.all()


async def store_draft(
    session: AsyncSession, user: Principal, ticket_id: UUID, update: DraftUpdate
) -> Draft:
    """Store the update if it is newer, and return whichever draft won."""
    await require_ticket_access(session, user, ticket_id)
    values = update.model_dump(exclude={"base_updated_at"})
    await session.execute(
        insert(Draft)
        .values(user_id=user.id, ticket_id=ticket_id, **values)
        .on_conflict_do_nothing()
    )
    draft = await session.get_one(Draft, (user.id, ticket_id), with_for_update=True)
    if would_overwrite_unseen_text(draft, update):
        raise ConflictError("This draft changed on another device.", code="draft_changed")
    if update.updated_at > draft.updated_at:
        draft.body = update.body
        draft.kind = update.kind
        draft.ai_assisted = update.ai_assisted
        draft.updated_at = update.updated_at
    return draft


def would_overwrite_unseen_text(draft: Draft, update: DraftUpdate) -> bool:
    if "base_updated_at" not in update.model_fields_set or draft.body in ("", update.body):
        return False
    return update.base_updated_at is None or draft.updated_at > update.base_updated_at


async def blank_draft(
    session: AsyncSession,
    *,
    user_id: UUID,
    ticket_id: UUID,
    sent_at: datetime,
    known_versions: Sequence[datetime] | None,
) -> None:
    """Blank a draft that is no newer than sent_at, the updated_at of the text that was sent."""
    can_blank = Draft.updated_at <= sent_at
    if known_versions is not None:
        # An older draft can hold another device's text, if the sender's own saves were lost.
        can_blank &= (Draft.body == "") | Draft.updated_at.in_(known_versions)
    values = {"body": "", "kind": MessageKind.REPLY, "ai_assisted": False, "updated_at": sent_at}
    await session.execute(
        insert(Draft)
        .values(user_id=user_id, ticket_id=ticket_id, **values)
        .on_conflict_do_update(
            index_elements=[Draft.user_id, Draft.ticket_id],
            set_=values,
            where=can_blank,
        )
    )
