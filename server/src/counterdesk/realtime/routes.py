from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus

from fastapi import APIRouter, FastAPI, HTTPException, WebSocket

from counterdesk.core.dependencies import Context
from counterdesk.realtime.handshake import serve_socket
from counterdesk.realtime.hub import RealtimeHub
from counterdesk.realtime.schemas import SocketEvent

router = APIRouter(tags=["realtime"])


@asynccontextmanager
async def run_realtime(app: FastAPI) -> AsyncIterator[None]:
    hub = RealtimeHub(app.state.context)
    app.state.realtime_hub = hub
    async with hub.run_background_tasks():
        yield


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, context: Context) -> None:
    await serve_socket(websocket, context, websocket.app.state.realtime_hub)


@router.get("/ws")
async def get_socket_event() -> SocketEvent:
    """Describes the frames of the WebSocket at this path. A plain request is answered with 426.

    The handshake offers the subprotocols `counterdesk.v1` and `bearer.<access token>`.
    """
    raise HTTPException(
        HTTPStatus.UPGRADE_REQUIRED,
        detail="This path takes WebSocket connections only.",
        headers={"Upgrade": "websocket"},
    )
