"""Device tokens. Each belongs to one sign-in session, and gets pushes only while that lasts."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.core.push_gateway import PushDevice, PushRejection
from counterdesk.models.account import AuthSession
from counterdesk.models.base import get_current_time
from counterdesk.models.notification import DeviceToken
from counterdesk.notifications.schemas import DeviceRegistration


async def save_device(
    session: AsyncSession, user: Principal, registration: DeviceRegistration
) -> None:
    """Replace the session's token, taking it over from the phone's previous session if any."""
    auth_session_id = user.claims.auth_session_id
    # Serializes a session's registrations, which would otherwise collide on auth_session_id.
    await session.execute(
        select(AuthSession.id).where(AuthSession.id == auth_session_id).with_for_update()
    )
    await session.execute(delete(DeviceToken).where(DeviceToken.auth_session_id == auth_session_id))
    values = {
        "user_id": user.id,
        "auth_session_id": auth_session_id,
        "platform": registration.platform,
        "updated_at": get_current_time(),
    }
    await session.execute(
        insert(DeviceToken)
        .values(token=registration.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )


async def load_signed_in_devices(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[PushDevice]:
    rows = await session.execute(
        select(DeviceToken.token, DeviceToken.platform)
        .join(AuthSession)
        .where(
            condition, AuthSession.revoked_at.is_(None), AuthSession.expires_at > get_current_time()
        )
    )
    return [PushDevice(token=token, platform=platform) for token, platform in rows]


async def delete_unregistered_devices(
    session: AsyncSession, rejections: Sequence[PushRejection]
) -> None:
    tokens = [rejection.token for rejection in rejections if rejection.is_token_unregistered]
    if tokens:
        await session.execute(delete(DeviceToken).where(DeviceToken.token.in_(tokens)))
