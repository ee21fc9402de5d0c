"""Routes the events that reach this process to its sockets."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from pydantic import Field, TypeAdapter

from counterdesk.core.context import AppContext
from counterdesk.core.events import AccessChangedEvent, MessageEvent, SessionEndedEvent, TicketEvent
from counterdesk.realtime.listener import EventListener
from counterdesk.realtime.presence import PresenceEvent, PresencePublisher, broadcast_presence
from counterdesk.realtime.subscribers import SubscriberRegistry
from counterdesk.realtime.ticket_broadcaster import TicketBroadcaster

Event = TicketEvent | MessageEvent | PresenceEvent | AccessChangedEvent | SessionEndedEvent
EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Annotated[Event, Field(discriminator="type")])


class RealtimeHub:
    def __init__(self, context: AppContext) -> None:
        self.subscribers = SubscriberRegistry()
        self.presence_publisher = PresencePublisher(context)
        self.listener = EventListener(
            context.settings.database_url,
            on_payload=self._route_event,
            on_connection_lost=self.subscribers.close_all,
        )
        self._ticket_broadcaster = TicketBroadcaster(context, self.subscribers)

    @asynccontextmanager
    async def run_background_tasks(self) -> AsyncIterator[None]:
        tasks = [
            asyncio.create_task(service.run())
            for service in (self.listener, self._ticket_broadcaster, self.presence_publisher)
        ]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    def _route_event(self, payload: str) -> None:
        if not self.subscribers:
            return
        # Only ticket events wait for the database, so a revocation overtakes any backlog of them.
        match event := EVENT_ADAPTER.validate_json(payload):
            case TicketEvent() | MessageEvent():
                self._ticket_broadcaster.enqueue_event(event)
            case PresenceEvent():
                broadcast_presence(self.subscribers, event)
            case AccessChangedEvent():
                self.subscribers.close_by_user(event.user_id)
            case SessionEndedEvent():
                self.subscribers.close_by_auth_session(event.auth_session_id)
