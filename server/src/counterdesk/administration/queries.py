"""What the operator's listings and the status report show."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.account import Account, Invite
from counterdesk.models.base import get_current_time
from counterdesk.models.outbox import OutboxEntry, OutboxKind
from counterdesk.models.staff import StaffUser, StoreAccess
from counterdesk.models.store import Store
from counterdesk.models.ticket import UNRESOLVED_STATUSES, Ticket, TicketChannel

LoginState = Literal["ready", "invited", "needs reset-login"]


@dataclass(frozen=True, kw_only=True)
class StaffSummary:
    user: StaffUser
    email: str
    login_state: LoginState
    store_names: list[str]


@dataclass(frozen=True, kw_only=True)
class OutboxBacklog:
    entry_count: int = 0
    earliest_due_at: datetime | None = None


async def list_stores_with_staff_counts(session: AsyncSession) -> list[tuple[Store, int]]:
    staff_count = (
        select(func.count())
        .join_from(StoreAccess, StaffUser)
        .where(StoreAccess.store_id == Store.id, StaffUser.active)
        .scalar_subquery()
    )
    rows = await session.execute(select(Store, staff_count).order_by(Store.name))
    return [(store, count) for store, count in rows]


async def list_store_names_missing_webhook(session: AsyncSession) -> list[str]:
    """List the stores that have no webhook URL for the replies to their unresolved tickets."""
    origin_store_ids = select(Ticket.origin_store_id).where(
        Ticket.channel == TicketChannel.WEBHOOK, Ticket.status.in_(UNRESOLVED_STATUSES)
    )
    names = await session.scalars(
        select(Store.name)
        .where(Store.webhook_url.is_(None), Store.id.in_(origin_store_ids))
        .order_by(Store.name)
    )
    return list(names)


def get_login_state(account: Account, invite_expires_at: datetime | None) -> LoginState:
    if account.password_hash is not None:
        return "ready"
    if invite_expires_at is not None and invite_expires_at > get_current_time():
        return "invited"
    return "needs reset-login"


async def list_staff_summaries(
    session: AsyncSession, *, user_id: UUID | None = None
) -> list[StaffSummary]:
    store_names = (
        select(func.array_agg(aggregate_order_by(Store.name, Store.name)))
        .join_from(StoreAccess, Store)
        .where(StoreAccess.user_id == StaffUser.id)
        .scalar_subquery()
    )
    statement = (
        select(StaffUser, Account, Invite.expires_at, store_names)
        .join_from(StaffUser, Account)
        .outerjoin(Invite)
        .order_by(StaffUser.name, Account.email)
    )
    if user_id is not None:
        statement = statement.where(StaffUser.id == user_id)
    return [
        StaffSummary(
            user=user,
            email=account.email,
            login_state=get_login_state(account, invite_expires_at),
            store_names=list(names or []),
        )
        for user, account, invite_expires_at, names in await session.execute(statement)
    ]


async def get_outbox_backlogs(session: AsyncSession) -> dict[OutboxKind, OutboxBacklog]:
    rows = await session.execute(
        select(OutboxEntry.kind, func.count(), func.min(OutboxEntry.due_at)).group_by(
            OutboxEntry.kind
        )
    )
    return dict.fromkeys(OutboxKind, OutboxBacklog()) | {
        kind: OutboxBacklog(entry_count=entry_count, earliest_due_at=earliest_due_at)
        for kind, entry_count, earliest_due_at in rows
    }
