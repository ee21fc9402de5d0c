"""Stores that post requests, and an agent who answers each, retrying as real clients do."""

import asyncio
import uuid
from collections import Counter
from contextlib import asynccontextmanager

import httpx2

from dev.fakes.smtp_sink import REFUSED_LOCAL_PART

# Keeps each store under the intake rate limit.
PAUSE_SECONDS = 0.15
RETRY_TIMEOUT_SECONDS = 120
REFUSED_REPLY_INTERVAL = 10


class Traffic:
    def __init__(self, api_url, *, stores, access_token):
        # Each is the body of one acknowledged message, and is unique.
        self.request_bodies = []
        self.reply_bodies = []
        self.refused_reply_bodies = []
        # By status code. None counts the calls that got no response.
        self.response_counts = Counter()
        self._client = httpx2.AsyncClient(base_url=api_url, timeout=30, trust_env=False)
        self._stores = stores
        self._access_token = access_token
        self._is_running = True

    @asynccontextmanager
    async def run(self):
        async with self._client, asyncio.TaskGroup() as task_group:
            for store in self._stores:
                task_group.create_task(self._run_store(store))
            yield
            self._is_running = False

    async def wait_for_more_replies(self, count):
        target_count = len(self.reply_bodies) + count
        while len(self.reply_bodies) < target_count:  # noqa: ASYNC110
            await asyncio.sleep(0.02)

    async def _run_store(self, store):
        exchange_count = 0
        while self._is_running:
            exchange_count += 1
            await self._run_exchange(store, is_refused=exchange_count % REFUSED_REPLY_INTERVAL == 0)
            await asyncio.sleep(PAUSE_SECONDS)

    async def _run_exchange(self, store, *, is_refused):
        key = uuid.uuid4().hex
        contact = f"{REFUSED_LOCAL_PART if is_refused else 'owner'}@example.com"
        request = {
            "requester": {"name": "Test Owner", "contact": contact, "kind": "owner"},
            "subject": "Printer offline",
            "body": f"request-{key}",
            "externalId": key,
        }
        result = await self._post_until_acknowledged("/intake", request, store.intake_key)
        self.request_bodies.append(request["body"])

        reply = {"clientMessageId": key, "kind": "reply", "body": f"reply-{key}"}
        path = f"/tickets/{result['ticketId']}/messages"
        await self._post_until_acknowledged(path, reply, self._access_token)
        self.reply_bodies.append(reply["body"])
        if is_refused:
            self.refused_reply_bodies.append(reply["body"])

    async def _post_until_acknowledged(self, path, body, bearer_token):
        headers = {"Authorization": f"Bearer {bearer_token}"}
        async with asyncio.timeout(RETRY_TIMEOUT_SECONDS):
            while True:
                try:
                    response = await self._client.post(path, json=body, headers=headers)
                except httpx2.TransportError:
                    self.response_counts[None] += 1
                else:
                    self.response_counts[response.status_code] += 1
                    if not response.is_server_error:
                        return response.raise_for_status().json()
                await asyncio.sleep(PAUSE_SECONDS)
