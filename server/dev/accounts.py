"""Accounts with known credentials, for the demo data and the end-to-end tests."""

import base64
import hashlib
from collections.abc import Sequence
from functools import cache
from uuid import UUID

import pyotp
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.administration.staff import create_staff_user
from counterdesk.auth.accounts import create_account
from counterdesk.auth.passwords import password_context
from counterdesk.auth.second_factor import encrypt_totp_secret
from counterdesk.core.settings import Settings
from counterdesk.models.account import Account
from counterdesk.models.staff import StaffRole, StaffUser

TEST_PASSWORD = "counterdesk-demo"


@cache
def get_test_password_hash() -> str:
    return password_context.hash(TEST_PASSWORD)


def derive_totp(email: str) -> pyotp.TOTP:
    """Derive the secret from the address, so that the dev page can show the current code."""
    return pyotp.TOTP(base64.b32encode(hashlib.sha256(email.encode()).digest()[:20]).decode())


async def create_test_login(
    session: AsyncSession,
    settings: Settings,
    *,
    email: str,
    name: str,
    role: StaffRole | None,
    store_ids: Sequence[UUID],
) -> StaffUser | None:
    """Create an enrolled account and, unless role is None, return its staff user."""
    if role is None:
        user = None
        account = await create_account(session, email=email)
    else:
        user = await create_staff_user(
            session, email=email, name=name, role=role, store_ids=store_ids
        )
        account = await session.get_one(Account, user.auth_subject)
    account.password_hash = get_test_password_hash()
    account.encrypted_totp_secret = encrypt_totp_secret(settings, derive_totp(email).secret)
    return user
