"""Accepting, authorizing and closing a socket."""

import asyncio
from contextlib import suppress

import structlog
from fastapi import WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from sqlalchemy.exc import SQLAlchemyError

from counterdesk.auth.access_tokens import AccessTokenClaims, decode_access_token
from counterdesk.auth.current_user import Principal, load_principal
from counterdesk.core.context import AppContext
from counterdesk.core.errors import ForbiddenError, UnauthorizedError
from counterdesk.realtime.connection import SocketConnection
from counterdesk.realtime.hub import RealtimeHub
from counterdesk.realtime.schemas import CloseCode

SUBPROTOCOL = "counterdesk.v1"
TOKEN_SUBPROTOCOL_PREFIX = "bearer."
LISTENER_TIMEOUT_SECONDS = 3
CLOSE_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


async def serve_socket(websocket: WebSocket, context: AppContext, hub: RealtimeHub) -> None:
    # A close before accept would reach the app as a bare failure, with no close code.
    is_subprotocol_offered = SUBPROTOCOL in websocket.scope["subprotocols"]
    await websocket.accept(subprotocol=SUBPROTOCOL if is_subprotocol_offered else None)
    try:
        close_code = await authorize_and_run(websocket, context, hub)
    except (UnauthorizedError, ForbiddenError):
        close_code = CloseCode.UNAUTHORIZED
    except (SQLAlchemyError, TimeoutError) as error:
        logger.warning("socket_database_unavailable", reason=type(error).__name__)
        close_code = CloseCode.RESYNC_REQUIRED
    await close_socket(websocket, close_code)


async def authorize_and_run(
    websocket: WebSocket, context: AppContext, hub: RealtimeHub
) -> CloseCode:
    claims = decode_access_token(context.settings, get_access_token(websocket))
    user = await load_user(context, claims)
    async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
        await hub.listener.is_listening.wait()

    with hub.subscribers.subscribe(user) as subscriber:
        # A revocation between the first read and the subscription had no subscriber to close.
        if set((await load_user(context, claims)).store_ids) != subscriber.store_ids:
            return CloseCode.RESYNC_REQUIRED
        return await SocketConnection(websocket, subscriber, hub.presence_publisher).run()


def get_access_token(websocket: WebSocket) -> str:
    subprotocols: list[str] = websocket.scope["subprotocols"]
    for subprotocol in subprotocols:
        if subprotocol.startswith(TOKEN_SUBPROTOCOL_PREFIX):
            return subprotocol.removeprefix(TOKEN_SUBPROTOCOL_PREFIX)
    raise UnauthorizedError("The handshake offers no bearer subprotocol.")


async def load_user(context: AppContext, claims: AccessTokenClaims) -> Principal:
    async with context.begin_transaction() as session:
        return await load_principal(session, claims)


async def close_socket(websocket: WebSocket, close_code: CloseCode) -> None:
    if WebSocketState.DISCONNECTED in (websocket.client_state, websocket.application_state):
        return
    # A socket that is not being read may have no room for the close frame.
    with suppress(WebSocketDisconnect, TimeoutError):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(close_code)
