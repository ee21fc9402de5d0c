"""Routes that feed, read and control the fakes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from urllib.parse import urljoin
from uuid import UUID

from fastapi import APIRouter, FastAPI, Request, WebSocket

from counterdesk.core.errors import NotFoundError
from counterdesk.core.settings import Settings
from dev.captures import CapturedPush, CapturedWebhook, Captures
from dev.fakes.ai_provider import FakeAiSettings
from dev.fakes.smtp_sink import run_smtp_sink
from dev.settings import DevSettings
from dev.state import Dev

WEBHOOK_SINK_PATH = "/dev/webhooks"


def get_webhook_sink_url(settings: Settings) -> str:
    return urljoin(str(settings.public_url), WEBHOOK_SINK_PATH)


@asynccontextmanager
async def run_sinks(app: FastAPI) -> AsyncIterator[None]:
    with run_smtp_sink(DevSettings().smtp_port, app.state.dev.captures.mails):
        yield


router = APIRouter(lifespan=run_sinks)


@router.get("/dev/captures")
async def get_captures(dev: Dev) -> Captures:
    return dev.captures


@router.post(WEBHOOK_SINK_PATH, status_code=HTTPStatus.NO_CONTENT)
async def receive_webhook(request: Request, dev: Dev) -> None:
    body = (await request.body()).decode()
    dev.captures.webhooks.append(CapturedWebhook(headers=dict(request.headers), body=body))


@router.post("/dev/pushes", status_code=HTTPStatus.NO_CONTENT)
async def receive_push(push: CapturedPush, dev: Dev) -> None:
    dev.captures.pushes.append(push)
    await dev.push_devices.deliver_push(push)


@router.post("/dev/pushes/{push_id}/tap", status_code=HTTPStatus.NO_CONTENT)
async def tap_push(push_id: UUID, dev: Dev) -> None:
    push = next((push for push in dev.captures.pushes if push.id == push_id), None)
    if push is None:
        raise NotFoundError(f"no captured push has the id {push_id}")
    await dev.push_devices.tap_push(push)


@router.websocket("/dev/push-events")
async def serve_push_events(socket: WebSocket, token: str, dev: Dev) -> None:
    await dev.push_devices.serve_socket(socket, token)


@router.put("/dev/ai", status_code=HTTPStatus.NO_CONTENT)
async def configure_ai(ai_settings: FakeAiSettings, dev: Dev) -> None:
    dev.ai_provider.settings = ai_settings
