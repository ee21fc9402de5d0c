"""Who is viewing or replying to a ticket. Nothing is stored: the apps repeat and expire it."""

import asyncio
from typing import Literal
from uuid import UUID

import structlog
from pydantic import BaseModel
from sqlalchemy import select

from counterdesk.core.context import AppContext
from counterdesk.core.events import publish_events
from counterdesk.models.ticket import Ticket
from counterdesk.realtime.schemas import PresenceActivity, PresenceChangedFrame
from counterdesk.realtime.subscribers import Subscriber, SubscriberRegistry

MAX_PENDING_CHANGE_COUNT = 10_000

logger = structlog.get_logger()


class PresenceEvent(BaseModel):
    type: Literal["presence.changed"] = "presence.changed"
    store_id: UUID
    frame: PresenceChangedFrame


def broadcast_presence(subscribers: SubscriberRegistry, event: PresenceEvent) -> None:
    frame = event.frame.model_dump_json()
    for subscriber in subscribers.find_by_store(event.store_id):
        if subscriber.user.id != event.frame.user_id:
            subscriber.enqueue_frame(frame)


class PresencePublisher:
    """Publishes in batches, so that any number of sockets use at most one pooled connection."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._pending_changes: dict[tuple[Subscriber, UUID], PresenceActivity] = {}
        self._has_pending_changes = asyncio.Event()

    def enqueue_change(
        self, subscriber: Subscriber, ticket_id: UUID, activity: PresenceActivity
    ) -> None:
        if len(self._pending_changes) < MAX_PENDING_CHANGE_COUNT:
            self._pending_changes[subscriber, ticket_id] = activity
            self._has_pending_changes.set()

    async def run(self) -> None:
        while True:
            await self._has_pending_changes.wait()
            self._has_pending_changes.clear()
            changes, self._pending_changes = self._pending_changes, {}
            try:
                await self._publish_changes(changes)
            except Exception:
                logger.exception("presence_publish_failed", change_count=len(changes))

    async def _publish_changes(
        self, changes: dict[tuple[Subscriber, UUID], PresenceActivity]
    ) -> None:
        ticket_ids = {ticket_id for _, ticket_id in changes}
        async with self._context.begin_transaction() as session:
            rows = await session.execute(
                select(Ticket.id, Ticket.store_id).where(Ticket.id.in_(ticket_ids))
            )
            store_ids_by_ticket = {row.id: row.store_id for row in rows}
            events = [
                PresenceEvent(
                    store_id=store_ids_by_ticket[ticket_id],
                    frame=PresenceChangedFrame(
                        ticket_id=ticket_id,
                        user_id=subscriber.user.id,
                        user_name=subscriber.user.name,
                        activity=activity,
                    ),
                )
                for (subscriber, ticket_id), activity in changes.items()
                if store_ids_by_ticket.get(ticket_id) in subscriber.store_ids
            ]
            await publish_events(session, *events)
