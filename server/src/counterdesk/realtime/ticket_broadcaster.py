"""Turns events, which hold ids, into frames. Each is loaded and serialized once per process."""

import asyncio
from collections.abc import Mapping
from uuid import UUID

import structlog

from counterdesk.core.context import AppContext
from counterdesk.core.events import MessageEvent, TicketEvent
from counterdesk.core.schemas import ResponseSchema
from counterdesk.realtime.schemas import (
    MessageFrame,
    TicketChangedFrame,
    TicketCreatedFrame,
    TicketRemovedFrame,
)
from counterdesk.realtime.subscribers import SubscriberRegistry
from counterdesk.tickets.batch_queries import load_messages_by_id, load_tickets_by_id
from counterdesk.tickets.schemas import MessageResponse, TicketResponse

MAX_PENDING_EVENT_COUNT = 10_000
MAX_BATCH_SIZE = 100

logger = structlog.get_logger()


class TicketBroadcaster:
    """Never drops an event silently: when it cannot send one, it closes the sockets."""

    def __init__(self, context: AppContext, subscribers: SubscriberRegistry) -> None:
        self._context = context
        self._subscribers = subscribers
        self._pending_events: asyncio.Queue[TicketEvent | MessageEvent] = asyncio.Queue(
            MAX_PENDING_EVENT_COUNT
        )

    def enqueue_event(self, event: TicketEvent | MessageEvent) -> None:
        try:
            self._pending_events.put_nowait(event)
        except asyncio.QueueFull:
            self._subscribers.close_all()

    async def run(self) -> None:
        while True:
            events = [await self._pending_events.get()]
            while len(events) < MAX_BATCH_SIZE and not self._pending_events.empty():
                events.append(self._pending_events.get_nowait())
            try:
                await self._broadcast_events(events)
            except Exception:
                logger.exception("event_broadcast_failed", event_count=len(events))
                self._subscribers.close_all()

    async def _broadcast_events(self, events: list[TicketEvent | MessageEvent]) -> None:
        message_ids = [event.message_id for event in events if isinstance(event, MessageEvent)]
        async with self._context.begin_transaction() as session:
            # Messages first, so that none is newer than the store that authorizes it.
            messages = await load_messages_by_id(session, message_ids)
            tickets = await load_tickets_by_id(session, {event.ticket_id for event in events})

        for event in events:
            ticket = tickets[event.ticket_id]
            frame = build_frame(event, ticket, messages).model_dump_json()
            for subscriber in self._subscribers.find_by_store(ticket.store_id):
                subscriber.enqueue_frame(frame)
            if isinstance(event, TicketEvent) and event.previous_store_id is not None:
                self._broadcast_removal(ticket, event.previous_store_id)
            # Lets every socket write this frame before any writes the next one.
            await asyncio.sleep(0)

    def _broadcast_removal(self, ticket: TicketResponse, previous_store_id: UUID) -> None:
        frame = TicketRemovedFrame(ticket_id=ticket.id).model_dump_json()
        for subscriber in self._subscribers.find_by_store(previous_store_id):
            if ticket.store_id not in subscriber.store_ids:
                subscriber.enqueue_frame(frame)


def build_frame(
    event: TicketEvent | MessageEvent,
    ticket: TicketResponse,
    messages: Mapping[UUID, MessageResponse],
) -> ResponseSchema:
    if isinstance(event, MessageEvent):
        return MessageFrame(type=event.type, ticket=ticket, message=messages[event.message_id])
    if event.type == "ticket.created":
        return TicketCreatedFrame(ticket=ticket)
    return TicketChangedFrame(
        type=event.type, ticket=ticket, actor_id=event.actor_id, change_summary=event.change_summary
    )
