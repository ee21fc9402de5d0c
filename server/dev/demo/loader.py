"""Loads the demo data through the real services, in one transaction."""

from sqlalchemy import delete, exists, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.context import AppContext
from counterdesk.models.outbox import OutboxEntry
from counterdesk.models.store import Store
from dev.demo.company import create_company
from dev.demo.timeline import replay_tickets


async def load_demo_data(context: AppContext) -> bool:
    """Load the data unless the database has a store already. Return whether it was loaded."""
    async with context.begin_transaction() as session:
        if await session.scalar(select(exists(Store))):
            return False
        await restart_ticket_numbers(session)
        company = await create_company(session, context.settings)
        await replay_tickets(context, session, company)
        # Deleted before the commit, so that no worker ever sees them.
        await session.execute(delete(OutboxEntry))
    return True


async def restart_ticket_numbers(session: AsyncSession) -> None:
    """A sequence is not rolled back, so an interrupted load would leave a gap."""
    await session.execute(
        text("SELECT setval(pg_get_serial_sequence('tickets', 'number'), 1, false)")
    )
