import json
from contextlib import asynccontextmanager

from psycopg import AsyncConnection

from counterdesk.core.database import parse_database_url
from counterdesk.core.events import EVENT_CHANNEL


@asynccontextmanager
async def record_events(database_url):
    """Yield a list that, on exit, holds the events committed inside the block."""
    url = parse_database_url(database_url).set(drivername="postgresql")
    connection_string = url.render_as_string(hide_password=False)
    events = []
    async with await AsyncConnection.connect(connection_string, autocommit=True) as connection:
        connection.add_notify_handler(lambda notify: events.append(json.loads(notify.payload)))
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        yield events
        # Notifications are delivered with the result of the next statement.
        await connection.execute("SELECT 1")
