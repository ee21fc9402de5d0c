"""The store that an intake key names."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from counterdesk.core.dependencies import Context
from counterdesk.core.errors import ForbiddenError, UnauthorizedError
from counterdesk.core.rate_limits import RateLimit, count_attempt
from counterdesk.core.text import hash_token
from counterdesk.models.store import Store

INTAKE_RATE_LIMIT = RateLimit(
    max_attempts=600,
    window=timedelta(minutes=1),
    error_detail="A store can send at most 600 requests a minute.",
)

intake_key_scheme = HTTPBearer(scheme_name="IntakeKey", description="A store's intake key")


async def authenticate_store(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(intake_key_scheme)],
) -> Store:
    """Use a transaction of its own, so that a slow upload holds no connection."""
    async with context.begin_transaction() as session:
        store = await session.scalar(
            select(Store).where(Store.intake_key_hash == hash_token(credentials.credentials))
        )
    if store is None:
        raise UnauthorizedError("The intake key is not valid.")
    if not store.active:
        raise ForbiddenError("This store no longer accepts requests.", code="store_inactive")
    await count_attempt(context, f"intake:{store.id}", INTAKE_RATE_LIMIT)
    return store


IntakeStore = Annotated[Store, Depends(authenticate_store)]
