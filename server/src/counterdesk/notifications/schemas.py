from datetime import time
from enum import StrEnum
from typing import Annotated

from pydantic import (
    AfterValidator,
    Field,
    PlainSerializer,
    WithJsonSchema,
)

from counterdesk.core.schemas import RequestSchema, ResponseSchema, TimeZoneName
from counterdesk.models.notification import DevicePlatform


def check_time_of_day(value: time) -> time:
    if value.tzinfo is not None or value.second or value.microsecond:
        raise ValueError("must be a local time as HH:MM")
    return value


TimeOfDay = Annotated[
    time,
    AfterValidator(check_time_of_day),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]


class NotificationPrefsResponse(ResponseSchema):
    new_tickets: bool
    replies_mine: bool
    assignments: bool
    quiet_start: TimeOfDay | None
    quiet_end: TimeOfDay | None
    time_zone: str


class NotificationPrefsUpdate(RequestSchema):
    new_tickets: bool
    replies_mine: bool
    assignments: bool
    quiet_start: TimeOfDay | None = None
    quiet_end: TimeOfDay | None = None
    time_zone: TimeZoneName | None = Field(
        default=None, description="Of the quiet hours. If absent, the stored one, at first UTC."
    )


class DeviceRegistration(RequestSchema):
    token: str = Field(pattern="^[!-~]+$", max_length=1024)
    platform: DevicePlatform


class AlertOutcome(StrEnum):
    SENT = "sent"
    NO_DEVICE = "no_device"
    NOT_CONFIGURED = "not_configured"
    RELAY_UNREACHABLE = "relay_unreachable"
    REJECTED = "rejected"


class AlertResultResponse(ResponseSchema):
    outcome: AlertOutcome
    detail: str
