"""The two steps of a sign-in.

Each step opens its own transactions: attempt counts must outlive a failure, and no connection
may be held while a password is hashed.
"""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth import login_limits
from counterdesk.auth.accounts import find_account, normalize_email
from counterdesk.auth.authorization_codes import create_authorization_code
from counterdesk.auth.authorization_request import AuthorizationRequest, build_redirect_url
from counterdesk.auth.passwords import verify_password
from counterdesk.auth.second_factor import consume_code
from counterdesk.core.context import AppContext
from counterdesk.core.errors import ForbiddenError, InvalidFieldError, NotFoundError
from counterdesk.core.rate_limits import count_attempt, refund_attempt
from counterdesk.core.text import hash_token
from counterdesk.models.account import Account
from counterdesk.models.base import get_current_time
from counterdesk.models.oauth import PendingLogin
from counterdesk.models.staff import StaffUser

PENDING_LOGIN_LIFETIME = timedelta(minutes=15)


class PendingLoginNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__(
            "This sign-in is finished or has timed out. Go back to the Counterdesk app, and tap "
            "Sign in if it asks you to."
        )


async def start_login(
    context: AppContext,
    request: AuthorizationRequest,
    *,
    email: str,
    password: str,
    client_address: str,
) -> str:
    """Verify the password, and return the token of a login that awaits the second factor."""
    address_key = login_limits.build_address_key(client_address)
    password_key = login_limits.build_password_key(normalize_email(email), client_address)
    await count_attempt(context, address_key, login_limits.ADDRESS_LIMIT)
    await count_attempt(context, password_key, login_limits.PASSWORD_LIMIT)

    async with context.begin_transaction() as session:
        account = await find_account(session, email)
    is_correct = await verify_password(password, account.password_hash if account else None)
    if account is None or not is_correct:
        raise InvalidFieldError("password", "That email and password don't match.")

    async with context.begin_transaction() as session:
        await refuse_deactivated_account(session, account)
        await refund_attempt(session, address_key)
        await refund_attempt(session, password_key)
        return create_pending_login(session, account, request)


async def refuse_deactivated_account(session: AsyncSession, account: Account) -> None:
    statement = select(StaffUser.active).where(StaffUser.auth_subject == account.id)
    if await session.scalar(statement) is False:
        raise ForbiddenError("This account has been deactivated. Ask your administrator.")


def create_pending_login(
    session: AsyncSession, account: Account, request: AuthorizationRequest
) -> str:
    token = secrets.token_urlsafe(32)
    session.add(
        PendingLogin(
            token_hash=hash_token(token),
            account_id=account.id,
            redirect_uri=request.redirect_uri,
            state=request.state,
            code_challenge=request.code_challenge,
            expires_at=get_current_time() + PENDING_LOGIN_LIFETIME,
        )
    )
    return token


async def load_pending_login(context: AppContext, token: str) -> tuple[PendingLogin, Account]:
    async with context.begin_transaction() as session:
        login = await session.get(PendingLogin, hash_token(token))
        if login is None or login.expires_at <= get_current_time():
            raise PendingLoginNotFoundError
        return login, await session.get_one(Account, login.account_id)


async def finish_login(context: AppContext, login: PendingLogin, *, code: str) -> str:
    """Verify the second factor, and return the URL that hands the app an authorization code."""
    code_key = login_limits.build_code_key(login.account_id)
    await count_attempt(context, code_key, login_limits.CODE_LIMIT)

    async with context.begin_transaction() as session:
        deleted_hash = await session.scalar(
            delete(PendingLogin)
            .where(PendingLogin.token_hash == login.token_hash)
            .returning(PendingLogin.token_hash)
        )
        if deleted_hash is None:
            raise PendingLoginNotFoundError
        account = await session.get_one(Account, login.account_id, with_for_update=True)
        consume_code(context.settings, account, code)
        await refund_attempt(session, code_key)
        authorization_code = create_authorization_code(session, login)
    return build_redirect_url(login.redirect_uri, code=authorization_code, state=login.state)
