"""FastAPI dependencies that every feature uses."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with context.begin_transaction() as session:
        yield session


# The function scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]

TicketId = Annotated[UUID, Path(alias="ticketId")]
MessageId = Annotated[UUID, Path(alias="messageId")]
