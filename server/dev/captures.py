"""What the fakes have received. It lives in the memory of the dev API process."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from counterdesk.core.schemas import ResponseSchema
from counterdesk.models.base import get_current_time


class Capture(ResponseSchema):
    id: UUID = Field(default_factory=uuid4)
    received_at: datetime = Field(default_factory=get_current_time)


class CapturedMail(Capture):
    recipients: list[str]
    sender: str
    reply_to: str | None
    subject: str
    message_id: str
    text: str
    attachment_names: list[str]
    raw: str


class CapturedPush(Capture):
    user_id: UUID
    device_tokens: list[str]
    ticket_id: UUID | None
    title: str
    body: str
    is_urgent: bool
    badge_count: int | None


class CapturedWebhook(Capture):
    headers: dict[str, str]
    body: str


@dataclass
class Captures:
    """Each list is oldest first."""

    mails: list[CapturedMail] = field(default_factory=list)
    pushes: list[CapturedPush] = field(default_factory=list)
    webhooks: list[CapturedWebhook] = field(default_factory=list)

    def clear(self) -> None:
        self.mails.clear()
        self.pushes.clear()
        self.webhooks.clear()
