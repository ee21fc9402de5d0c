"""A small WebSocket server that speaks the app's socket protocol and fails on command.

It prints its port, then runs one JSON command per line of standard input until that ends:

    {"name": "emit", "events": [...]}   send ticket.created, ticket.updated, message.created
                                        or assignment.changed events, in the given order
    {"name": "drop"}                    cut each connection without a close frame
    {"name": "close", "code": 4401}     close each connection with a code
    {"name": "silence"}                 keep each connection open, but send it nothing more

It prints one JSON line for each connection that it accepts and each frame that it receives.
"""

import asyncio
import json
import sys
from typing import Any

from websockets.asyncio.server import ServerConnection, broadcast, serve
from websockets.exceptions import ConnectionClosed
from websockets.typing import Subprotocol

PROTOCOL = Subprotocol("counterdesk.v1")

responsive_connections: set[ServerConnection] = set()


def print_record(**fields: object) -> None:
    sys.stdout.write(json.dumps(fields) + "\n")
    sys.stdout.flush()


async def handle_connection(connection: ServerConnection) -> None:
    assert connection.request is not None
    responsive_connections.add(connection)
    print_record(offeredProtocols=connection.request.headers["Sec-WebSocket-Protocol"])
    try:
        await connection.send(json.dumps({"type": "connection.ready"}))
        async for text in connection:
            frame = json.loads(text)
            print_record(frame=frame)
            if frame["type"] == "ping" and connection in responsive_connections:
                await connection.send(json.dumps({"type": "pong"}))
    except ConnectionClosed:
        pass
    finally:
        responsive_connections.discard(connection)


async def run_command(command: dict[str, Any]) -> None:
    connections = list(responsive_connections)
    match command["name"]:
        case "emit":
            for event in command["events"]:
                broadcast(connections, json.dumps(event))
        case "drop":
            for connection in connections:
                connection.transport.abort()
        case "close":
            await asyncio.gather(*(connection.close(command["code"]) for connection in connections))
        case "silence":
            responsive_connections.clear()
        case name:
            raise ValueError(f"name must be emit, drop, close or silence, got {name!r}")


async def run_server() -> None:
    async with serve(
        handle_connection, "127.0.0.1", 0, subprotocols=[PROTOCOL], ping_interval=None
    ) as server:
        print_record(port=next(iter(server.sockets)).getsockname()[1])
        while line := await asyncio.to_thread(sys.stdin.readline):
            await run_command(json.loads(line))


if __name__ == "__main__":
    asyncio.run(run_server())
