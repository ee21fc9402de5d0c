"""Serves an ASGI application on a loopback port, in the test's own event loop."""

import asyncio
import socket
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from fastapi import Request
from fastapi.responses import JSONResponse


async def wait_until(predicate, timeout_seconds=10):
    async with asyncio.timeout(timeout_seconds):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.005)


@asynccontextmanager
async def serve_asgi(app, *, lifespan="on"):
    """Yield the server's host and port."""
    config = uvicorn.Config(app, lifespan=lifespan, log_config=None, ws_per_message_deflate=False)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        task = asyncio.create_task(server.serve([listening_socket]))
        await wait_until(lambda: server.started)
        try:
            yield f"127.0.0.1:{listening_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


@asynccontextmanager
async def serve_json_stub():
    """Yield a JsonStub that listens at its `url`."""
    stub = JsonStub()
    async with serve_asgi(stub, lifespan="off") as address:
        stub.url = f"http://{address}"
        yield stub


class JsonStub:
    """Records each request, and answers it with `response`."""

    def __init__(self):
        self.url = None
        self.response = JSONResponse({})
        self.requests = []
        self.bodies = []

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        self.requests.append(request)
        self.bodies.append(await request.json())
        await self.response(scope, receive, send)


@contextmanager
def reserve_closed_port():
    """Yield the URL of a loopback port that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{bound_socket.getsockname()[1]}"
