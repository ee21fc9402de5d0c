"""The link to the app's fake notifications adapter, which holds one socket per device token."""

from collections import defaultdict
from contextlib import suppress
from typing import Literal

from fastapi import WebSocket, WebSocketDisconnect

from dev.captures import CapturedPush


class FakePushDevices:
    def __init__(self) -> None:
        self._sockets: defaultdict[str, set[WebSocket]] = defaultdict(set)
        self._pending_taps: dict[str, CapturedPush] = {}

    async def serve_socket(self, socket: WebSocket, device_token: str) -> None:
        await socket.accept()
        self._sockets[device_token].add(socket)
        try:
            if push := self._pending_taps.pop(device_token, None):
                await send_event(socket, "tap", push)
            async for _ in socket.iter_text():
                pass
        finally:
            self._sockets[device_token].discard(socket)

    async def deliver_push(self, push: CapturedPush) -> None:
        for device_token in push.device_tokens:
            for socket in list(self._sockets[device_token]):
                await send_event(socket, "push", push)

    async def tap_push(self, push: CapturedPush) -> None:
        """A closed app gets the tap when it next starts, as after a tap on a phone."""
        for device_token in push.device_tokens:
            if not self._sockets[device_token]:
                self._pending_taps[device_token] = push
            for socket in list(self._sockets[device_token]):
                await send_event(socket, "tap", push)


async def send_event(
    socket: WebSocket, event_type: Literal["push", "tap"], push: CapturedPush
) -> None:
    fields = push.model_dump(mode="json", include={"ticket_id", "title", "body"})
    with suppress(WebSocketDisconnect):
        await socket.send_json({"type": event_type, **fields})
