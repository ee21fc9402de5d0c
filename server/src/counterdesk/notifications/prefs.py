from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.notification import NotificationPrefs
from counterdesk.notifications.rules import check_quiet_hours
from counterdesk.notifications.schemas import NotificationPrefsUpdate


async def load_prefs(session: AsyncSession, user_id: UUID) -> NotificationPrefs:
    """Return the stored preferences or, for a user who has saved none, every alert turned on."""
    return await session.get(NotificationPrefs, user_id) or NotificationPrefs(
        user_id=user_id, new_tickets=True, replies_mine=True, assignments=True, time_zone="UTC"
    )


async def save_prefs(
    session: AsyncSession, user_id: UUID, update: NotificationPrefsUpdate
) -> NotificationPrefs:
    check_quiet_hours(update.quiet_start, update.quiet_end)
    values = update.model_dump()
    if update.time_zone is None:
        values["time_zone"] = (await load_prefs(session, user_id)).time_zone
    await session.execute(
        insert(NotificationPrefs)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[NotificationPrefs.user_id], set_=values)
    )
    return NotificationPrefs(user_id=user_id, **values)
