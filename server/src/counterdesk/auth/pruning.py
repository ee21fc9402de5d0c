"""Deleting expired sign-in state."""

from sqlalchemy import delete, or_
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.access_tokens import ACCESS_TOKEN_LIFETIME
from counterdesk.models.account import AuthSession, Invite
from counterdesk.models.base import get_current_time
from counterdesk.models.oauth import AuthorizationCode, PendingLogin


async def prune_expired_auth_rows(session: AsyncSession) -> None:
    now = get_current_time()
    for model in (Invite, PendingLogin, AuthorizationCode):
        await session.execute(delete(model).where(model.expires_at <= now))
    # A revoked session outlives its access tokens, so that they can still get account_deactivated.
    await session.execute(
        delete(AuthSession).where(
            or_(
                AuthSession.expires_at <= now,
                AuthSession.revoked_at <= now - ACCESS_TOKEN_LIFETIME,
            )
        )
    )
