"""What commands share: their Typer app, an event loop and a transaction."""

import asyncio
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from functools import wraps
from typing import Any, ParamSpec

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.database import create_database_engine
from counterdesk.core.settings import DatabaseSettings

Parameters = ParamSpec("Parameters")


def create_command_app(summary: str | None = None) -> typer.Typer:
    return typer.Typer(help=summary, add_completion=False, rich_markup_mode=None)


def run_in_event_loop(
    command: Callable[Parameters, Coroutine[Any, Any, None]],
) -> Callable[Parameters, None]:
    @wraps(command)
    def run_command(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        asyncio.run(command(*args, **kwargs))

    return run_command


@asynccontextmanager
async def begin_transaction() -> AsyncIterator[AsyncSession]:
    """Commit on a clean exit. Print results afterward, so that none describes a rollback."""
    engine = create_database_engine(DatabaseSettings().database_url)
    try:
        async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
            yield session
    finally:
        await engine.dispose()
