"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.context import AppContext
from counterdesk.core.errors import RateLimitedError
from counterdesk.models.base import get_current_time
from counterdesk.models.rate_limit import RateLimitCounter


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    max_attempts: int
    window: timedelta
    error_detail: str


async def count_attempt(context: AppContext, key: str, limit: RateLimit) -> None:
    """Count one attempt, and raise RateLimitedError when it is over the limit.

    The count commits in a transaction of its own, so that it outlives an error response. Call
    this while holding no other connection: concurrent callers could exhaust the pool.
    """
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    async with context.begin_transaction() as session:
        attempt_count, expires_at = (await session.execute(statement)).one()

    if attempt_count > limit.max_attempts:
        retry_after_seconds = math.ceil((expires_at - now).total_seconds())
        raise RateLimitedError(limit.error_detail, retry_after_seconds=retry_after_seconds)


async def refund_attempt(session: AsyncSession, key: str) -> None:
    """Take back a counted attempt that succeeded, for limits on failures alone.

    Counting first and refunding later keeps concurrent attempts within the limit.
    """
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == key, RateLimitCounter.attempt_count > 0)
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )
