"""One-time authorization codes, bound to the app that asked for them by PKCE (RFC 7636)."""

import base64
import hashlib
import hmac
import secrets
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.sessions import create_session, revoke_session
from counterdesk.core.text import hash_token
from counterdesk.models.account import AuthSession
from counterdesk.models.base import get_current_time
from counterdesk.models.oauth import AuthorizationCode, PendingLogin

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


def compute_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


def create_authorization_code(session: AsyncSession, login: PendingLogin) -> str:
    code = secrets.token_urlsafe(32)
    session.add(
        AuthorizationCode(
            code_hash=hash_token(code),
            account_id=login.account_id,
            redirect_uri=login.redirect_uri,
            code_challenge=login.code_challenge,
            expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
        )
    )
    return code


async def redeem_authorization_code(
    session: AsyncSession, *, code: str, code_verifier: str, redirect_uri: str
) -> tuple[AuthSession, str] | None:
    """Return a new session and its refresh token, or None when the code is rejected.

    redirect_uri may be empty, because code_verifier already identifies the app.
    """
    stored_code = await session.get(AuthorizationCode, hash_token(code), with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or redirect_uri not in ("", stored_code.redirect_uri)
        or not hmac.compare_digest(
            stored_code.code_challenge, compute_code_challenge(code_verifier)
        )
    ):
        return None
    if stored_code.auth_session_id is not None:
        # RFC 6749, section 4.1.2: a code that is used twice revokes what it was exchanged for.
        await revoke_session(session, stored_code.auth_session_id)
        return None

    auth_session, refresh_token = await create_session(session, stored_code.account_id)
    stored_code.auth_session_id = auth_session.id
    return auth_session, refresh_token
