from datetime import time
from enum import StrEnum
from typing import Annotated

from pydantic import (
    AfterValidator,
    Field,
    PlainSerializer,
    ValidationInfo,
    WithJsonSchema,
    field_validator,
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
    quiet_start: TimeOfDay | None
    quiet_end: TimeOfDay | None
    time_zone: TimeZoneName

    @field_validator("quiet_end")
    @classmethod
    def check_quiet_hours(cls, quiet_end: time | None, info: ValidationInfo) -> time | None:
        if "quiet_start" not in info.data:
            return quiet_end
        quiet_start = info.data["quiet_start"]
        if (quiet_start is None) != (quiet_end is None):
            raise ValueError("Quiet hours need both a start and an end time.")
        if quiet_start is not None and quiet_start == quiet_end:
            raise ValueError("Quiet hours can't start and end at the same time.")
        return quiet_end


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
