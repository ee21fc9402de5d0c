"""A client that follows the app's protocol: reconnect, refetch once ready, then apply events."""

import asyncio
import json
from contextlib import asynccontextmanager, suppress

import httpx2
from websockets import WebSocketException
from websockets.asyncio.client import connect

RECONNECT_DELAY_SECONDS = 0.2


class SocketClient:
    def __init__(self, api_url, access_token):
        self.ticket_versions = {}
        self._api_url = api_url
        self._access_token = access_token

    @asynccontextmanager
    async def run(self):
        async with asyncio.TaskGroup() as task_group:
            task = task_group.create_task(self._stay_connected())
            yield
            task.cancel()

    async def _stay_connected(self):
        while True:
            with suppress(OSError, WebSocketException, httpx2.HTTPError):
                await self._receive_events()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_events(self):
        url = self._api_url.replace("http", "ws") + "/ws"
        subprotocols = ["counterdesk.v1", f"bearer.{self._access_token}"]
        async with connect(url, subprotocols=subprotocols, proxy=None) as socket:
            async for frame in socket:
                event = json.loads(frame)
                if event["type"] == "connection.ready":
                    await self._refetch_tickets()
                elif "ticket" in event:
                    self._store_ticket(event["ticket"])

    async def _refetch_tickets(self):
        headers = {"Authorization": f"Bearer {self._access_token}"}
        async with httpx2.AsyncClient(headers=headers, trust_env=False) as client:
            params = {}
            while True:
                response = await client.get(f"{self._api_url}/tickets", params=params)
                page = response.raise_for_status().json()
                for ticket in page["items"]:
                    self._store_ticket(ticket)
                if page["nextCursor"] is None:
                    return
                params = {"cursor": page["nextCursor"]}

    def _store_ticket(self, ticket):
        stored_version = self.ticket_versions.get(ticket["id"], 0)
        self.ticket_versions[ticket["id"]] = max(stored_version, ticket["version"])
