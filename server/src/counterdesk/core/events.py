"""Events between processes. NOTIFY delivers them on commit, in order, to every API process."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "counterdesk_events"
NOTIFY_STATEMENT = text(
    f"SELECT pg_notify('{EVENT_CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) payload"
)


class TicketEvent(BaseModel):
    type: Literal["ticket.created", "ticket.updated", "assignment.changed"]
    ticket_id: UUID
    actor_id: UUID | None = None
    change_summary: str | None = None
    # Set when the ticket moved, so that staff of that store alone can be sent ticket.removed.
    previous_store_id: UUID | None = None


class MessageEvent(BaseModel):
    type: Literal["message.created", "message.updated"]
    ticket_id: UUID
    message_id: UUID


class AccessChangedEvent(BaseModel):
    """The user's role, stores or active flag changed."""

    type: Literal["access.changed"] = "access.changed"
    user_id: UUID


class SessionEndedEvent(BaseModel):
    type: Literal["session.ended"] = "session.ended"
    auth_session_id: UUID


async def publish_events(session: AsyncSession, *events: BaseModel) -> None:
    payloads = [event.model_dump_json(exclude_none=True) for event in events]
    await session.execute(NOTIFY_STATEMENT, {"payloads": payloads})
