"""Sessions and their rotating refresh tokens, which have the form <prefix>.<suffix>."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.access_tokens import decode_access_token
from counterdesk.core.errors import UnauthorizedError
from counterdesk.core.events import SessionEndedEvent, publish_events
from counterdesk.core.settings import Settings
from counterdesk.core.text import hash_token
from counterdesk.models.account import AuthSession
from counterdesk.models.base import get_current_time
from counterdesk.models.notification import DeviceToken
from counterdesk.models.oauth import RefreshTokenFamily

SESSION_IDLE_TIMEOUT = timedelta(days=30)

logger = structlog.get_logger()


async def create_session(session: AsyncSession, account_id: UUID) -> tuple[AuthSession, str]:
    """Return a new session and its first refresh token."""
    auth_session = AuthSession(
        account_id=account_id, expires_at=get_current_time() + SESSION_IDLE_TIMEOUT
    )
    session.add(auth_session)
    await session.flush()

    prefix = secrets.token_urlsafe(16)
    refresh_token = f"{prefix}.{secrets.token_hex(32)}"
    session.add(
        RefreshTokenFamily(
            auth_session_id=auth_session.id,
            prefix_hash=hash_token(prefix),
            current_token_hash=hash_token(refresh_token),
        )
    )
    return auth_session, refresh_token


def get_token_prefix(refresh_token: str) -> str:
    return refresh_token.partition(".")[0]


def derive_successor_token(settings: Settings, refresh_token: str) -> str:
    """Derive rather than generate the successor, so that a retried refresh gets the same one."""
    key = settings.secret_key.get_secret_value().encode()
    suffix = hmac.digest(key, f"refresh-token:{refresh_token}".encode(), "sha256").hex()
    return f"{get_token_prefix(refresh_token)}.{suffix}"


async def lock_token_family(session: AsyncSession, refresh_token: str) -> RefreshTokenFamily | None:
    return await session.scalar(
        select(RefreshTokenFamily)
        .where(RefreshTokenFamily.prefix_hash == hash_token(get_token_prefix(refresh_token)))
        .with_for_update()
    )


async def rotate_refresh_token(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> tuple[AuthSession, str] | None:
    """Return the session and the successor token, or None when the token is rejected.

    The previous token stays valid until its successor is used, because a phone can lose a
    response. Any older token means that two parties hold the session, which is then revoked.
    """
    family = await lock_token_family(session, refresh_token)
    if family is None:
        return None
    auth_session = await session.get_one(AuthSession, family.auth_session_id)
    now = get_current_time()
    if auth_session.revoked_at is not None or auth_session.expires_at <= now:
        return None

    token_hash = hash_token(refresh_token)
    if token_hash not in (family.current_token_hash, family.previous_token_hash):
        logger.warning("refresh_token_reused", account_id=str(auth_session.account_id))
        await revoke_session(session, auth_session.id)
        return None

    successor_token = derive_successor_token(settings, refresh_token)
    family.previous_token_hash = token_hash
    family.current_token_hash = hash_token(successor_token)
    auth_session.expires_at = now + SESSION_IDLE_TIMEOUT
    return auth_session, successor_token


async def find_auth_session_id(
    session: AsyncSession, settings: Settings, token: str
) -> UUID | None:
    """Return the session of a refresh token or of an unexpired access token."""
    family = await lock_token_family(session, token)
    if family is not None:
        return family.auth_session_id
    try:
        return decode_access_token(settings, token).auth_session_id
    except UnauthorizedError:
        return None


async def revoke_session(session: AsyncSession, auth_session_id: UUID) -> None:
    """End a session: its tokens, its sockets and its pushes."""
    await session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id, AuthSession.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
    )
    await session.execute(delete(DeviceToken).where(DeviceToken.auth_session_id == auth_session_id))
    await publish_events(session, SessionEndedEvent(auth_session_id=auth_session_id))
