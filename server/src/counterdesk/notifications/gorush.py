"""A PushGateway that posts to the company's own gorush relay, run with `core.sync: true`."""

import re
from collections.abc import Sequence

import httpx2
from pydantic import BaseModel, JsonValue, ValidationError

from counterdesk.core.push_gateway import Push, PushDevice, PushRejection, PushRelayError
from counterdesk.models.notification import DevicePlatform

RELAY_TIMEOUT_SECONDS = 10
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# The app creates these channels.
ANDROID_CHANNEL_ID = "tickets"
ANDROID_URGENT_CHANNEL_ID = "urgent"

# The relay passes on the reason of Apple's response, or the message of Google's, as plain text.
UNREGISTERED_TOKEN_PATTERN = re.compile(
    r"Unregistered|ExpiredToken|not.?registered|Requested entity was not found", re.IGNORECASE
)
TRANSIENT_ERROR_PATTERN = re.compile(
    r"internal|unavailable|Shutdown|TooManyRequests|quota|max(imum)? (capacity|size)"
    r"|timeout|timed.out|deadline exceeded|dial tcp|connection|\bEOF\b",
    re.IGNORECASE,
)


class RelayLogEntry(BaseModel):
    notif_id: str = ""
    error: str = ""


class RelayResponse(BaseModel):
    # The relay leaves out, with no log entry, the notifications of a platform that it has disabled.
    counts: int | None = None
    logs: list[RelayLogEntry] | None


class GorushGateway:
    def __init__(self, *, base_url: str, ios_bundle_id: str) -> None:
        self._url = f"{base_url.rstrip('/')}/api/push"
        self._ios_bundle_id = ios_bundle_id
        self._ssl_context = httpx2.create_ssl_context()

    async def send(self, push: Push, devices: Sequence[PushDevice]) -> list[PushRejection]:
        # The relay masks tokens in its logs, so each device gets a notification with its own id.
        devices_by_id = {str(index): device for index, device in enumerate(devices)}
        response = await self._post_notifications(
            [
                {"notif_id": notification_id, **self._build_notification(push, device)}
                for notification_id, device in devices_by_id.items()
            ]
        )
        if response.counts == 0:
            reason = "the relay has this phone's platform turned off"
            return [PushRejection(token=device.token, reason=reason) for device in devices]

        errors_by_id = {entry.notif_id: entry.error for entry in response.logs or [] if entry.error}
        return [
            build_rejection(device, errors_by_id[notification_id])
            for notification_id, device in devices_by_id.items()
            if notification_id in errors_by_id
        ]

    def _build_notification(self, push: Push, device: PushDevice) -> dict[str, JsonValue]:
        is_ios = device.platform is DevicePlatform.IOS
        return {
            "tokens": [device.token],
            "platform": PLATFORM_CODES[device.platform],
            "title": push.title,
            "message": push.body,
            "priority": "high",
            "sound": "default",
            **(
                build_ios_fields(push, self._ios_bundle_id)
                if is_ios
                else build_android_fields(push)
            ),
        }

    async def _post_notifications(self, notifications: list[dict[str, JsonValue]]) -> RelayResponse:
        try:
            async with httpx2.AsyncClient(
                verify=self._ssl_context, timeout=RELAY_TIMEOUT_SECONDS
            ) as client:
                response = await client.post(self._url, json={"notifications": notifications})
        except httpx2.HTTPError as error:
            raise PushRelayError(f"request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise PushRelayError(f"response status is {response.status_code}")
        try:
            return RelayResponse.model_validate_json(response.content)
        except ValidationError:
            raise PushRelayError("response body is not a gorush response") from None


def build_ios_fields(push: Push, bundle_id: str) -> dict[str, JsonValue]:
    fields: dict[str, JsonValue] = {
        "topic": bundle_id,
        "push_type": "alert",
        "badge": push.badge_count,
        "interruption_level": "time-sensitive" if push.is_urgent else "active",
    }
    if push.ticket_id is not None:
        fields["collapse_id"] = str(push.ticket_id)
        # On iOS, expo-notifications reads custom data only from a top-level "body" object.
        fields["data"] = {"body": {"ticketId": str(push.ticket_id)}}
    return fields


def build_android_fields(push: Push) -> dict[str, JsonValue]:
    notification: dict[str, JsonValue] = {
        "channel_id": ANDROID_URGENT_CHANNEL_ID if push.is_urgent else ANDROID_CHANNEL_ID
    }
    fields: dict[str, JsonValue] = {"android": {"priority": "high", "notification": notification}}
    if push.ticket_id is not None:
        notification["tag"] = str(push.ticket_id)
        # expo-notifications displays a foreground push, and reads its tag from the data.
        fields["data"] = {"ticketId": str(push.ticket_id), "tag": str(push.ticket_id)}
    return fields


def build_rejection(device: PushDevice, error: str) -> PushRejection:
    return PushRejection(
        token=device.token,
        # A network error quotes Apple's URL, which ends in the token.
        reason=error.replace(device.token, "<token>"),
        is_token_unregistered=bool(UNREGISTERED_TOKEN_PATTERN.search(error)),
        is_transient=bool(TRANSIENT_ERROR_PATTERN.search(error)),
    )
