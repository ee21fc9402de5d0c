"""The interface through which pushes reach phones."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from counterdesk.models.notification import DevicePlatform


@dataclass(frozen=True, kw_only=True)
class Push:
    user_id: UUID
    title: str
    body: str
    # None for a test alert. A newer push for a ticket replaces the older one on the phone.
    ticket_id: UUID | None
    is_urgent: bool = False
    # The number on the app icon. None leaves it unchanged.
    badge_count: int | None = None


@dataclass(frozen=True, kw_only=True)
class PushDevice:
    token: str
    platform: DevicePlatform


@dataclass(frozen=True, kw_only=True)
class PushRejection:
    token: str
    reason: str
    # The platform will never accept this token again.
    is_token_unregistered: bool = False
    # A later attempt may succeed.
    is_transient: bool = False


class PushRelayError(Exception):
    """The relay was unreachable or gave no valid response."""


class PushGateway(Protocol):
    async def send(self, push: Push, devices: Sequence[PushDevice]) -> list[PushRejection]:
        """Return a rejection for each device that did not get the push, or raise PushRelayError."""
        ...
