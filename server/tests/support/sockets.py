"""A client of the WebSocket."""

import asyncio
import json

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 10


def connect_socket(address, access_token):
    subprotocols = ["counterdesk.v1", f"bearer.{access_token}"]
    return connect(f"ws://{address}/ws", subprotocols=subprotocols, proxy=None)


async def send_frame(socket, **fields):
    await socket.send(json.dumps(fields, default=str))


async def receive_frame(socket, frame_type=None):
    """Return the next frame or, skipping the others, the next one of frame_type."""
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while True:
            frame = json.loads(await socket.recv())
            if frame_type in (None, frame["type"]):
                return frame


async def wait_for_close_code(socket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        await socket.wait_closed()
    return socket.close_code
