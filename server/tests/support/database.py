"""A throwaway database on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import uuid
from contextlib import contextmanager

from pydantic_settings import BaseSettings
from sqlalchemy import NullPool, create_engine, text

from counterdesk.core.database import parse_database_url
from counterdesk.models.base import Base


class LocalServices(BaseSettings, env_file="../.env", extra="ignore"):
    database_url: str = "postgresql:///postgres"
    redis_url: str = "redis://127.0.0.1:6379/0"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database."""
    server_url = parse_database_url(LocalServices().database_url).set(database="postgres")
    name = f"counterdesk_test_{uuid.uuid4().hex[:12]}"
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


async def delete_all_rows(context):
    # On tables this small, DELETE is many times faster than TRUNCATE.
    deletes = [f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)]
    async with context.begin_transaction() as session:
        await session.execute(
            text(
                f"DO $$ BEGIN {' '.join(deletes)} ALTER TABLE tickets ALTER number RESTART; END $$"
            )
        )


async def wait_until_blocked_or_done(session, task):
    """Wait until a connection waits for a lock that session holds, or until task has ended."""
    is_blocking = text(
        "SELECT EXISTS (SELECT FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
    )
    while not task.done() and not await session.scalar(is_blocking):
        await asyncio.wait([task], timeout=0.01)
