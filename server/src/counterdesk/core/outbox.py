"""Adding outbox entries and sending them, at least once each."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

import structlog
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.context import AppContext
from counterdesk.core.task_queue import get_queued_outbox_kinds
from counterdesk.models.base import get_current_time
from counterdesk.models.outbox import OutboxEntry, OutboxKind

# Returns the delay until the next attempt, or None when it is finished with the entry.
OutboxHandler = Callable[[AppContext, AsyncSession, OutboxEntry], Awaitable[timedelta | None]]

UNEXPECTED_ERROR_RETRY_DELAY = timedelta(minutes=1)

NEXT_DUE_ENTRY_ID = (
    select(OutboxEntry.id)
    .where(OutboxEntry.kind == bindparam("due_kind"), OutboxEntry.due_at <= bindparam("now"))
    .order_by(OutboxEntry.due_at)
    .limit(1)
    .with_for_update(skip_locked=True)
    .correlate(None)
    .scalar_subquery()
)
# Locks the entry until the transaction ends, and counts the attempt.
CLAIM_ENTRY_STATEMENT = (
    update(OutboxEntry)
    .where(OutboxEntry.id == NEXT_DUE_ENTRY_ID)
    .values(attempt_count=OutboxEntry.attempt_count + 1)
    .returning(OutboxEntry)
    .execution_options(synchronize_session=False, dml_strategy="orm")
)

logger = structlog.get_logger()


def add_outbox_entry(session: AsyncSession, entry: OutboxEntry) -> None:
    session.add(entry)
    get_queued_outbox_kinds(session).add(entry.kind)


async def handle_next_entry(context: AppContext, kind: OutboxKind, handler: OutboxHandler) -> bool:
    """Handle one due entry, and return whether there was one. Safe to run concurrently."""
    async with context.begin_transaction() as session:
        entry = await session.scalar(
            CLAIM_ENTRY_STATEMENT, {"due_kind": kind, "now": get_current_time()}
        )
        if entry is not None:
            await handle_entry(context, session, entry, handler)
    return entry is not None


async def handle_entry(
    context: AppContext, session: AsyncSession, entry: OutboxEntry, handler: OutboxHandler
) -> None:
    entry_id = entry.id
    try:
        async with session.begin_nested():
            retry_delay = await handler(context, session, entry)
    except Exception:
        # Postponing the entry keeps one faulty row from blocking those behind it.
        logger.exception("outbox_handler_failed", entry_id=str(entry_id))
        retry_delay = UNEXPECTED_ERROR_RETRY_DELAY

    if retry_delay is None:
        await session.delete(entry)
    else:
        entry.due_at = get_current_time() + retry_delay
