"""What a process needs to do its work: settings, adapters and transactions."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from counterdesk.core.ai_provider import AiProvider
from counterdesk.core.database import create_database_engine
from counterdesk.core.push_gateway import PushGateway
from counterdesk.core.settings import Settings
from counterdesk.core.task_queue import TaskPublisher, get_queued_outbox_kinds

MAX_CONCURRENT_SEARCHES = 4


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """What differs between environments. None turns the feature off."""

    push_gateway: PushGateway | None
    ai_provider: AiProvider | None
    is_redirect_uri_allowed: Callable[[str], bool]


class AppContext:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings.database_url)
        self.search_semaphore = asyncio.Semaphore(MAX_CONCURRENT_SEARCHES)
        self.task_publisher = TaskPublisher(settings.redis_url)
        self._session_factory = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit on a clean exit, then ask the worker to send any new outbox entries."""
        async with self._session_factory() as session:
            yield session
            await session.commit()
            for kind in get_queued_outbox_kinds(session):
                self.task_publisher.request_outbox_drain(kind)

    async def close(self) -> None:
        await self.engine.dispose()
        self.task_publisher.close()
