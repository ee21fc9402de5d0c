"""The log of AI calls, which is also what the hourly limit counts."""

import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.errors import RateLimitedError
from counterdesk.models.ai_usage import AiMode, AiUsage
from counterdesk.models.base import get_current_time
from counterdesk.models.staff import StaffUser

MAX_CALLS_PER_WINDOW = 30
LIMIT_WINDOW = timedelta(hours=1)


async def reserve_call(
    session: AsyncSession, *, user_id: UUID, ticket_id: UUID, mode: AiMode
) -> AiUsage:
    """Log a call as failed until the caller sets ok, or raise RateLimitedError."""
    # The lock on the user's row makes concurrent calls count one another.
    await session.execute(
        select(StaffUser.id).where(StaffUser.id == user_id).with_for_update(key_share=True)
    )
    window_start = get_current_time() - LIMIT_WINDOW
    oldest_counted_at = await session.scalar(
        select(AiUsage.created_at)
        .where(AiUsage.user_id == user_id, AiUsage.created_at > window_start)
        .order_by(AiUsage.created_at.desc())
        .offset(MAX_CALLS_PER_WINDOW - 1)
        .limit(1)
    )
    if oldest_counted_at is not None:
        raise RateLimitedError(
            f"You've used all {MAX_CALLS_PER_WINDOW} AI drafts for this hour.",
            retry_after_seconds=math.ceil((oldest_counted_at - window_start).total_seconds()),
        )

    usage = AiUsage(user_id=user_id, ticket_id=ticket_id, mode=mode, ok=False)
    session.add(usage)
    return usage
