"""An authorized socket's life: writing its frames, reading the app's, and ending."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import TypeAdapter, ValidationError

from counterdesk.models.base import get_current_time
from counterdesk.realtime.presence import PresencePublisher
from counterdesk.realtime.schemas import (
    ClientFrame,
    CloseCode,
    ConnectionReadyFrame,
    PingFrame,
    PongFrame,
    PresenceActivity,
    PresenceFrame,
)
from counterdesk.realtime.subscribers import Subscriber

CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)
READY_FRAME = ConnectionReadyFrame().model_dump_json()
PONG_FRAME = PongFrame().model_dump_json()
MAX_PRESENT_TICKET_COUNT = 50


class SocketConnection:
    def __init__(
        self, websocket: WebSocket, subscriber: Subscriber, presence_publisher: PresencePublisher
    ) -> None:
        self._websocket = websocket
        self._subscriber = subscriber
        self._presence_publisher = presence_publisher
        self._present_ticket_ids: set[UUID] = set()

    async def run(self) -> CloseCode:
        """Exchange frames until the socket must close, or the app has closed it."""
        time_to_expiry = self._subscriber.user.claims.expires_at - get_current_time()
        try:
            async with asyncio.TaskGroup() as task_group:
                writer = task_group.create_task(self._write_frames())
                reader = task_group.create_task(self._read_frames())
                await asyncio.wait(
                    [self._subscriber.close_code], timeout=time_to_expiry.total_seconds()
                )
                writer.cancel()
                reader.cancel()
        finally:
            for ticket_id in self._present_ticket_ids:
                self._presence_publisher.enqueue_change(
                    self._subscriber, ticket_id, PresenceActivity.LEFT
                )
        # With no earlier request to close, the wait ended because the token expired.
        self._subscriber.request_close(CloseCode.UNAUTHORIZED)
        return self._subscriber.close_code.result()

    async def _write_frames(self) -> None:
        # The reader sees the same disconnect, and ends the connection.
        with suppress(WebSocketDisconnect):
            frame = READY_FRAME
            while not self._subscriber.close_code.done():
                await self._websocket.send_text(frame)
                frame = await self._subscriber.pending_frames.get()

    async def _read_frames(self) -> None:
        while (message := await self._websocket.receive())["type"] == "websocket.receive":
            try:
                frame = CLIENT_FRAME_ADAPTER.validate_json(message.get("text") or "")
            except ValidationError:
                self._subscriber.request_close(CloseCode.INVALID_FRAME)
                return
            if isinstance(frame, PingFrame):
                self._subscriber.enqueue_frame(PONG_FRAME)
            else:
                self._report_presence(frame)
        self._subscriber.request_close(CloseCode.NORMAL)

    def _report_presence(self, frame: PresenceFrame) -> None:
        if frame.activity is PresenceActivity.LEFT:
            self._present_ticket_ids.discard(frame.ticket_id)
        elif len(self._present_ticket_ids) < MAX_PRESENT_TICKET_COUNT:
            self._present_ticket_ids.add(frame.ticket_id)
        self._presence_publisher.enqueue_change(self._subscriber, frame.ticket_id, frame.activity)
