"""One fault under traffic, and the state that it leaves."""

import asyncio
import time
import uuid
from dataclasses import dataclass

from sqlalchemy import select

from counterdesk.core.context import AppContext
from counterdesk.models.message import DeliveryState, Message
from counterdesk.models.ticket import Ticket
from tests.conftest import DEFAULT_ADAPTERS
from tests.support.factory import Factory
from tests.system.faults.socket_client import SocketClient
from tests.system.faults.traffic import Traffic

STORE_COUNT = 3
STEADY_REPLY_COUNT = 15
RECOVERY_TIMEOUT_SECONDS = 120


@dataclass(kw_only=True)
class Outcome:
    traffic: Traffic
    messages: list
    mails: list
    stored_ticket_versions: dict
    client_ticket_versions: dict


async def wait_for_recovery(is_recovered):
    """Return after the timeout too, so that the tests report what is missing."""
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while not await is_recovered() and time.monotonic() < deadline:  # noqa: ASYNC110
        await asyncio.sleep(0.5)


async def run_scenario(deployment, *, interrupt, restore, outage_seconds):
    context = AppContext(deployment.settings, DEFAULT_ADAPTERS)
    factory = Factory(context)
    stores = [await factory.create_store(f"Store {uuid.uuid4()}") for _ in range(STORE_COUNT)]
    access_token = await factory.create_access_token(await factory.create_staff_user(*stores))
    # Pooled connections would not survive a restart of PostgreSQL.
    await context.engine.dispose()
    deployment.smtp.mails.clear()

    is_own_ticket = Ticket.store_id.in_([store.id for store in stores])
    is_own_message = Message.ticket_id.in_(select(Ticket.id).where(is_own_ticket))
    traffic = Traffic(deployment.api_url, stores=stores, access_token=access_token)
    client = SocketClient(deployment.api_url, access_token)

    async def load_ticket_versions():
        tickets = await factory.load_rows(Ticket, is_own_ticket)
        return {str(ticket.id): ticket.version for ticket in tickets}

    async def is_recovered():
        is_queued = Message.delivery_state == DeliveryState.QUEUED
        queued_replies = await factory.load_rows(Message, is_own_message, is_queued)
        return not queued_replies and client.ticket_versions == await load_ticket_versions()

    async with client.run():
        async with traffic.run():
            await traffic.wait_for_more_replies(STEADY_REPLY_COUNT)
            await asyncio.to_thread(interrupt)
            await asyncio.sleep(outage_seconds)
            await asyncio.to_thread(restore)
            await traffic.wait_for_more_replies(STEADY_REPLY_COUNT)
        await wait_for_recovery(is_recovered)

    outcome = Outcome(
        traffic=traffic,
        messages=await factory.load_rows(Message, is_own_message),
        mails=list(deployment.smtp.mails),
        stored_ticket_versions=await load_ticket_versions(),
        client_ticket_versions=client.ticket_versions,
    )
    await context.close()
    return outcome
