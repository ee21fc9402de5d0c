"""The process's one LISTEN connection, which is outside the pool."""

import asyncio
from collections.abc import Callable

import psycopg
import structlog

from counterdesk.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from counterdesk.core.events import EVENT_CHANNEL

APPLICATION_NAME = "counterdesk-listener"
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class EventListener:
    def __init__(
        self,
        database_url: str,
        *,
        on_payload: Callable[[str], None],
        on_connection_lost: Callable[[], None],
    ) -> None:
        self.is_listening = asyncio.Event()
        url = parse_database_url(database_url).set(drivername="postgresql")
        self._conninfo = url.render_as_string(hide_password=False)
        self._on_payload = on_payload
        self._on_connection_lost = on_connection_lost

    async def run(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("listen_connection_lost", reason=str(error))
            except Exception:
                logger.exception("listener_failed")
            self.is_listening.clear()
            self._on_connection_lost()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self._conninfo,
            autocommit=True,
            application_name=APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # This connection never writes, so only TCP keepalives reveal a peer that has gone.
            keepalives_idle=5,
            keepalives_interval=2,
            keepalives_count=3,
        )
        async with connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self.is_listening.set()
            async for notification in connection.notifies():
                self._on_payload(notification.payload)
