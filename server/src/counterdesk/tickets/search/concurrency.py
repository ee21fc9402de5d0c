"""Keeps slow searches from taking the database connections that sends need."""

from collections.abc import AsyncIterator

from fastapi import Request

from counterdesk.core.dependencies import Context


async def limit_concurrent_searches(request: Request, context: Context) -> AsyncIterator[None]:
    """Queue a search before its request takes a connection. A plain list never waits."""
    if "query" not in request.query_params:
        yield
        return
    async with context.search_semaphore:
        yield
