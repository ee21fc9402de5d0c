"""One-time links that set a password, enroll an authenticator and issue recovery codes."""

import secrets
from datetime import timedelta
from uuid import UUID

import pyotp
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.second_factor import (
    decrypt_totp,
    encrypt_totp_secret,
    replace_recovery_codes,
    verify_totp,
)
from counterdesk.core.errors import NotFoundError
from counterdesk.core.settings import Settings
from counterdesk.core.text import hash_token
from counterdesk.models.account import Account, Invite
from counterdesk.models.base import get_current_time

INVITE_LIFETIME = timedelta(days=7)


class InviteNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__(
            "It has been used, has expired or was cut short when it was copied. If you finished "
            "setting up, sign in from the app. If not, ask your administrator for a new link."
        )


async def create_invite(session: AsyncSession, *, account_id: UUID, public_url: str) -> str:
    """Return the URL of a new invite, for an account that has none."""
    token = secrets.token_urlsafe(32)
    session.add(
        Invite(
            account_id=account_id,
            token_hash=hash_token(token),
            expires_at=get_current_time() + INVITE_LIFETIME,
        )
    )
    await session.flush()
    return f"{public_url.rstrip('/')}/auth/invite/{token}"


async def lock_invite(session: AsyncSession, token: str) -> tuple[Invite, Account]:
    result = await session.execute(
        select(Invite, Account)
        .join(Account)
        .where(Invite.token_hash == hash_token(token), Invite.expires_at > get_current_time())
        .with_for_update(of=Invite)
    )
    row = result.one_or_none()
    if row is None:
        raise InviteNotFoundError
    return row.Invite, row.Account


def start_enrollment(settings: Settings, invite: Invite, *, password_hash: str) -> None:
    # A new secret with each password, so that nobody confirms a password that another party set.
    invite.password_hash = password_hash
    invite.encrypted_totp_secret = encrypt_totp_secret(settings, pyotp.random_base32())


def get_enrollment_totp(settings: Settings, invite: Invite) -> pyotp.TOTP:
    if invite.encrypted_totp_secret is None:
        raise InviteNotFoundError
    return decrypt_totp(settings, invite.encrypted_totp_secret)


async def complete_enrollment(
    session: AsyncSession, settings: Settings, invite: Invite, account: Account, *, code: str
) -> list[str]:
    """Move the credentials to the account, use up the invite, and return the recovery codes."""
    account.last_totp_step = verify_totp(get_enrollment_totp(settings, invite), code)
    account.password_hash = invite.password_hash
    account.encrypted_totp_secret = invite.encrypted_totp_secret
    await session.delete(invite)
    return replace_recovery_codes(account)
