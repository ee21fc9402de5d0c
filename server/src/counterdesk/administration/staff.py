"""Creating and changing staff users."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.administration.access import grant_store_access
from counterdesk.administration.rules import validate_name
from counterdesk.auth.accounts import (
    clear_credentials,
    create_account,
    normalize_email,
    validate_unused_email,
)
from counterdesk.auth.invites import create_invite
from counterdesk.core.errors import ConflictError, NotFoundError
from counterdesk.core.events import AccessChangedEvent, publish_events
from counterdesk.models.account import Account
from counterdesk.models.staff import StaffRole, StaffUser


async def get_staff_user(session: AsyncSession, email: str) -> StaffUser:
    user = await session.scalar(
        select(StaffUser).join(Account).where(Account.email == normalize_email(email))
    )
    if user is None:
        raise NotFoundError(f"no staff user has the email {email!r}")
    return user


async def create_staff_user(
    session: AsyncSession, *, email: str, name: str, role: StaffRole, store_ids: Sequence[UUID]
) -> StaffUser:
    """Create a staff user and their account, which has no credentials yet."""
    account = await create_account(session, email=email)
    user = StaffUser(auth_subject=account.id, name=validate_name(name), role=role)
    session.add(user)
    await session.flush()
    await grant_store_access(session, user, store_ids)
    return user


async def update_staff_user(
    session: AsyncSession,
    user: StaffUser,
    *,
    name: str | None = None,
    role: StaffRole | None = None,
    email: str | None = None,
    activate: bool = False,
) -> None:
    account = await session.get_one(Account, user.auth_subject)
    if email is not None and normalize_email(email) != account.email:
        account.email = await validate_unused_email(session, email)
    if name is not None:
        user.name = validate_name(name)
    if role is not None:
        user.role = role
    if activate:
        user.active = True
    await publish_events(session, AccessChangedEvent(user_id=user.id))


async def reset_login(session: AsyncSession, user: StaffUser, *, public_url: str) -> str:
    """Delete a user's credentials, sessions and earlier invite, and return a new invite URL."""
    account = await session.get_one(Account, user.auth_subject)
    if not user.active:
        raise ConflictError(
            f"{account.email!r} is deactivated; first run `staff update EMAIL --activate`"
        )
    await clear_credentials(session, account)
    return await create_invite(session, account_id=account.id, public_url=public_url)
