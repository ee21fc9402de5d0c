"""A recording PushGateway, and the requests that push tests make."""

import asyncio
from datetime import UTC, datetime, timedelta

DEFAULT_PREFS = {
    "newTickets": True,
    "repliesMine": True,
    "assignments": True,
    "quietStart": None,
    "quietEnd": None,
    "timeZone": "UTC",
}


class RecordingPushGateway:
    def __init__(self):
        self.pushes = []
        self.tokens = []
        self.rejections = []
        self.error = None

    async def send(self, push, devices):
        # Lets a concurrent worker run while this one holds its entry.
        await asyncio.sleep(0)
        if self.error is not None:
            raise self.error
        self.pushes.append(push)
        self.tokens.extend(device.token for device in devices)
        return self.rejections


async def register_device(client, token="agent-token"):
    response = await client.put("/me/device", json={"token": token, "platform": "ios"})
    response.raise_for_status()


async def put_prefs(client, **fields):
    return await client.put("/me/notification-prefs", json={**DEFAULT_PREFS, **fields})


def build_current_quiet_hours():
    """Return the preference fields for quiet hours that include the present."""
    now = datetime.now(UTC)
    return {
        "quietStart": f"{now - timedelta(hours=1):%H:%M}",
        "quietEnd": f"{now + timedelta(hours=1):%H:%M}",
    }
