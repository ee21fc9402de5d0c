from collections.abc import Sequence

import httpx2
import structlog

from counterdesk.core.push_gateway import Push, PushDevice, PushRejection, PushRelayError
from dev.captures import CapturedPush

logger = structlog.get_logger()


class FakePushGateway:
    """Logs each push and posts it to the dev API, which shows it and passes it to the app."""

    def __init__(self, *, api_url: str) -> None:
        self._api_url = api_url

    async def send(self, push: Push, devices: Sequence[PushDevice]) -> list[PushRejection]:
        captured_push = CapturedPush(
            user_id=push.user_id,
            device_tokens=[device.token for device in devices],
            ticket_id=push.ticket_id,
            title=push.title,
            body=push.body,
            is_urgent=push.is_urgent,
            badge_count=push.badge_count,
        )
        try:
            async with httpx2.AsyncClient(base_url=self._api_url, trust_env=False) as client:
                response = await client.post(
                    "/dev/pushes", json=captured_push.model_dump(mode="json")
                )
            response.raise_for_status()
        except httpx2.HTTPError as error:
            raise PushRelayError(f"the dev API at {self._api_url} is unavailable") from error
        logger.info("fake_push_sent", title=push.title, device_count=len(devices))
        return []
