"""Signing and verifying access tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from counterdesk.core.errors import UnauthorizedError
from counterdesk.core.settings import Settings
from counterdesk.models.base import get_current_time
from counterdesk.models.staff import StaffRole

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
AUDIENCE = "counterdesk-api"


@dataclass(frozen=True, kw_only=True)
class AccessTokenClaims:
    account_id: UUID
    auth_session_id: UUID
    role: StaffRole | None
    expires_at: datetime


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def create_access_token(
    settings: Settings, *, account_id: UUID, auth_session_id: UUID, role: StaffRole | None
) -> str:
    claims = {
        "aud": AUDIENCE,
        "sub": str(account_id),
        "sid": str(auth_session_id),
        "role": role,
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessTokenClaims:
    try:
        claims = jwt.decode(token, load_signing_key(settings), [ALGORITHM], audience=AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The access token is invalid or has expired.") from error
    return AccessTokenClaims(
        account_id=UUID(claims["sub"]),
        auth_session_id=UUID(claims["sid"]),
        role=claims["role"] and StaffRole(claims["role"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )
