"""The webhook channel, signed as Standard Webhooks specifies."""

import asyncio
import base64
from datetime import datetime
from http import HTTPStatus
from typing import Literal
from uuid import UUID

import httpx2
from standardwebhooks import Webhook

from counterdesk.core.schemas import ResponseSchema
from counterdesk.core.settings import Settings
from counterdesk.delivery.errors import DeliveryError
from counterdesk.delivery.outgoing_reply import OutgoingReply
from counterdesk.models.base import get_current_time

CONNECT_TIMEOUT_SECONDS = 5
REQUEST_TIMEOUT_SECONDS = 30
RETRYABLE_CLIENT_ERRORS = (HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS)


class WebhookAttachment(ResponseSchema):
    file_name: str
    content_type: str
    size_bytes: int
    content_base64: str


class WebhookReply(ResponseSchema):
    ticket_id: UUID
    ticket_number: int
    subject: str
    requester_contact: str
    message_id: UUID
    author_name: str | None
    body: str
    attachments: list[WebhookAttachment]


class WebhookPayload(ResponseSchema):
    type: Literal["reply.created"] = "reply.created"
    timestamp: datetime
    data: WebhookReply


def build_payload(reply: OutgoingReply) -> bytes:
    data = WebhookReply(
        ticket_id=reply.ticket.id,
        ticket_number=reply.ticket.number,
        subject=reply.ticket.subject,
        requester_contact=reply.recipient,
        message_id=reply.message.id,
        author_name=reply.message.author_name,
        body=reply.message.body,
        attachments=[
            WebhookAttachment(
                file_name=file.file_name,
                content_type=file.content_type,
                size_bytes=len(file.content),
                content_base64=base64.b64encode(file.content).decode(),
            )
            for file in reply.files
        ],
    )
    return WebhookPayload(timestamp=reply.message.created_at, data=data).model_dump_json().encode()


def build_headers(secret: str, webhook_id: str, payload: bytes) -> dict[str, str]:
    sent_at = get_current_time()
    return {
        "content-type": "application/json",
        "webhook-id": webhook_id,
        "webhook-timestamp": str(int(sent_at.timestamp())),
        "webhook-signature": Webhook(secret).sign(webhook_id, sent_at, payload),
    }


async def send_by_webhook(_settings: Settings, reply: OutgoingReply) -> None:
    store = reply.origin_store
    if store.webhook_url is None or store.webhook_secret is None:
        raise DeliveryError(f"{store.name} has no webhook address set up.", is_final=True)
    payload = await asyncio.to_thread(build_payload, reply)
    headers = build_headers(store.webhook_secret, str(reply.message.id), payload)
    try:
        status_code = await post_payload(store.webhook_url, headers, payload)
    except (httpx2.TransportError, TimeoutError) as error:
        raise DeliveryError("The store's system couldn't be reached.", is_final=False) from error
    if not httpx2.codes.is_success(status_code):
        raise DeliveryError(
            f"The store's system didn't accept the reply (HTTP {status_code}).",
            is_final=status_code < 500 and status_code not in RETRYABLE_CLIENT_ERRORS,
        )


async def post_payload(url: str, headers: dict[str, str], payload: bytes) -> int:
    """Return the response's status. Its body, which could be of any size, is never read."""
    timeout = httpx2.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS)
    async with (
        asyncio.timeout(REQUEST_TIMEOUT_SECONDS),
        httpx2.AsyncClient(timeout=timeout, follow_redirects=False) as client,
        client.stream("POST", url, headers=headers, content=payload) as response,
    ):
        return response.status_code
