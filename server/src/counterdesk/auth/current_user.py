"""Who is calling. The token names a session; the database confirms the rest on each request."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import OAuth2AuthorizationCodeBearer
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.access_tokens import AccessTokenClaims, decode_access_token
from counterdesk.core.dependencies import Context, DatabaseSession
from counterdesk.core.errors import ForbiddenError, UnauthorizedError
from counterdesk.models.account import AuthSession
from counterdesk.models.staff import StaffRole, StaffUser, StoreAccess

bearer_scheme = OAuth2AuthorizationCodeBearer(
    authorizationUrl="/auth/authorize", tokenUrl="/auth/token", refreshUrl="/auth/token"
)

PRINCIPAL_QUERY = (
    select(
        AuthSession.revoked_at,
        StaffUser.id,
        StaffUser.name,
        StaffUser.role,
        StaffUser.active,
        select(func.array_agg(StoreAccess.store_id))
        .where(StoreAccess.user_id == StaffUser.id)
        .scalar_subquery()
        .label("store_ids"),
    )
    .outerjoin_from(AuthSession, StaffUser, StaffUser.auth_subject == AuthSession.account_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


@dataclass(frozen=True, kw_only=True)
class Principal:
    """An active staff user, with the stores that they may access."""

    id: UUID
    name: str
    role: StaffRole
    store_ids: list[UUID]
    claims: AccessTokenClaims


async def load_principal(session: AsyncSession, claims: AccessTokenClaims) -> Principal:
    result = await session.execute(PRINCIPAL_QUERY, {"auth_session_id": claims.auth_session_id})
    row = result.one_or_none()
    # Checked before revocation, so that the app learns to wipe a deactivated user's data.
    if row is not None and row.active is False:
        raise ForbiddenError("This account has been deactivated.", code="account_deactivated")
    if row is None or row.revoked_at is not None:
        raise UnauthorizedError("The session has ended.")
    if claims.role is None or row.id is None:
        raise ForbiddenError("Staff account required", code="staff_account_required")
    return Principal(
        id=row.id, name=row.name, role=row.role, store_ids=row.store_ids or [], claims=claims
    )


async def get_current_user(
    context: Context, session: DatabaseSession, token: Annotated[str, Depends(bearer_scheme)]
) -> Principal:
    return await load_principal(session, decode_access_token(context.settings, token))


CurrentUser = Annotated[Principal, Depends(get_current_user)]
