from contextlib import AsyncExitStack

import pytest

from counterdesk.app import create_app
from tests.support.asgi_server import serve_asgi
from tests.support.sockets import connect_socket, receive_frame


@pytest.fixture
def socket_app(settings, adapters):
    """Shares only the database with `app`, which takes the requests, as another process would."""
    return create_app(settings, adapters)


@pytest.fixture
async def socket_address(socket_app):
    async with serve_asgi(socket_app) as address:
        yield address


@pytest.fixture
async def open_socket(socket_address, factory):
    """Return a function that connects as a user and waits for connection.ready."""
    async with AsyncExitStack() as exit_stack:

        async def open_ready_socket(user, auth_session=None):
            access_token = await factory.create_access_token(user, auth_session)
            socket = await exit_stack.enter_async_context(
                connect_socket(socket_address, access_token)
            )
            assert await receive_frame(socket) == {"type": "connection.ready"}
            return socket

        yield open_ready_socket
