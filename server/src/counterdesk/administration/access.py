"""Granting and ending access. Each change reaches the user's open sockets on commit."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.accounts import revoke_account_access
from counterdesk.core.events import AccessChangedEvent, publish_events
from counterdesk.models.staff import StaffUser, StoreAccess
from counterdesk.models.store import Store


async def grant_store_access(
    session: AsyncSession, user: StaffUser, store_ids: Sequence[UUID]
) -> None:
    if not store_ids:
        return
    rows = [{"user_id": user.id, "store_id": store_id} for store_id in store_ids]
    await session.execute(insert(StoreAccess).on_conflict_do_nothing(), rows)
    await publish_events(session, AccessChangedEvent(user_id=user.id))


async def revoke_store_access(
    session: AsyncSession, user: StaffUser, store_ids: Sequence[UUID]
) -> None:
    await session.execute(
        delete(StoreAccess).where(
            StoreAccess.user_id == user.id, StoreAccess.store_id.in_(store_ids)
        )
    )
    # Events arrive in order, so the user's sockets close before the tickets' events reach them.
    await publish_events(session, AccessChangedEvent(user_id=user.id))
    await unassign_tickets(session, user, store_ids)


async def deactivate_staff_user(session: AsyncSession, user: StaffUser) -> None:
    """Store access is kept, so that activating the user again restores it."""
    user.active = False
    await publish_events(session, AccessChangedEvent(user_id=user.id))
    await revoke_account_access(session, user.auth_subject)
    store_ids = list(await session.scalars(select(Store.id)))
    await unassign_tickets(session, user, store_ids)


async def unassign_tickets(
    session: AsyncSession, user: StaffUser, store_ids: Sequence[UUID]
) -> None:
    # Imported here: tickets loads FastAPI and Celery, which would slow every other CLI command.
    from counterdesk.tickets.assignment import unassign_unresolved_tickets

    await unassign_unresolved_tickets(session, user_id=user.id, store_ids=store_ids)
