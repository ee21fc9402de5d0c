"""Creating accounts, and ending their access."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.sessions import revoke_session
from counterdesk.core.errors import ConflictError, InvalidFieldError
from counterdesk.core.text import is_mail_address
from counterdesk.models.account import Account, AuthSession, Invite
from counterdesk.models.oauth import AuthorizationCode, PendingLogin


def normalize_email(email: str) -> str:
    return email.strip().lower()


async def find_account(session: AsyncSession, email: str) -> Account | None:
    return await session.scalar(select(Account).where(Account.email == normalize_email(email)))


async def validate_unused_email(session: AsyncSession, email: str) -> str:
    email = normalize_email(email)
    if not is_mail_address(email):
        raise InvalidFieldError("email", f"email must be a mail address, got {email!r}")
    if await find_account(session, email):
        raise ConflictError(f"an account with the email {email!r} already exists")
    return email


async def create_account(session: AsyncSession, *, email: str) -> Account:
    """Create an account that cannot sign in until it has credentials."""
    account = Account(email=await validate_unused_email(session, email))
    session.add(account)
    await session.flush()
    return account


async def revoke_account_access(session: AsyncSession, account_id: UUID) -> None:
    """End every session of an account, and everything that could still start one."""
    # In the order of a sign-in, so that a concurrent step's result is caught by a later statement.
    for model in (Invite, PendingLogin, AuthorizationCode):
        await session.execute(delete(model).where(model.account_id == account_id))
    auth_session_ids = await session.scalars(
        select(AuthSession.id).where(
            AuthSession.account_id == account_id, AuthSession.revoked_at.is_(None)
        )
    )
    for auth_session_id in auth_session_ids:
        await revoke_session(session, auth_session_id)


async def clear_credentials(session: AsyncSession, account: Account) -> None:
    await revoke_account_access(session, account.id)
    account.password_hash = None
    account.encrypted_totp_secret = None
    account.recovery_code_hashes = []
