import asyncio
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from counterdesk.core.push_gateway import PushRejection, PushRelayError
from counterdesk.models.notification import DeviceToken
from counterdesk.models.outbox import OutboxEntry
from tests.support.pushes import register_device

pytestmark = pytest.mark.usefixtures("agent_device")


def advance_clock(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


@pytest.fixture
async def ticket_with_failed_push(agent_device, factory, store, gateway, send_due_pushes):
    """The relay was down for the ticket's first push, and is back."""
    gateway.error = PushRelayError("request failed with ConnectError")
    ticket = await factory.create_ticket(store, body="First message.")
    await send_due_pushes()
    gateway.error = None
    return ticket


async def test_push_is_retried_when_the_relay_is_back(
    ticket_with_failed_push, gateway, send_due_pushes
):
    with advance_clock(minutes=1):
        await send_due_pushes()

    assert gateway.tokens == ["agent-token"]


async def test_push_over_an_hour_old_is_dropped(
    ticket_with_failed_push, factory, gateway, send_due_pushes
):
    with advance_clock(minutes=61):
        await send_due_pushes()

    assert gateway.pushes == []
    assert await factory.load_rows(OutboxEntry) == []


async def test_retry_never_replaces_a_newer_push_for_the_ticket(
    ticket_with_failed_push, factory, gateway, send_due_pushes
):
    [failed_entry] = await factory.load_rows(OutboxEntry)
    await factory.update_row(failed_entry, due_at=failed_entry.due_at + timedelta(minutes=1))

    await factory.add_requester_message(ticket_with_failed_push, "Second message.")
    await send_due_pushes()
    with advance_clock(minutes=5):
        await send_due_pushes()

    assert [push.body for push in gateway.pushes] == ["Second message."]


async def test_two_workers_send_one_push(factory, store, gateway, send_due_pushes):
    await factory.create_ticket(store)

    await asyncio.gather(send_due_pushes(), send_due_pushes())

    assert gateway.tokens == ["agent-token"]


async def test_unregistered_token_is_deleted(factory, store, gateway, send_due_pushes):
    gateway.rejections = [
        PushRejection(token="agent-token", reason="Unregistered", is_token_unregistered=True)
    ]

    await factory.create_ticket(store)
    await send_due_pushes()

    assert await factory.load_rows(DeviceToken) == []


async def test_final_rejection_keeps_the_token_and_is_not_retried(
    factory, store, gateway, send_due_pushes
):
    gateway.rejections = [PushRejection(token="agent-token", reason="BadDeviceToken")]

    await factory.create_ticket(store)
    await send_due_pushes()

    assert len(await factory.load_rows(DeviceToken)) == 1
    assert await factory.load_rows(OutboxEntry) == []


async def test_transient_rejection_is_retried(factory, store, gateway, send_due_pushes):
    gateway.rejections = [PushRejection(token="agent-token", reason="Shutdown", is_transient=True)]

    await factory.create_ticket(store)
    await send_due_pushes()

    assert len(await factory.load_rows(OutboxEntry)) == 1


async def test_push_that_reached_one_phone_is_not_retried_for_another(
    create_staff_client, agent, factory, store, gateway, send_due_pushes
):
    await register_device(await create_staff_client(agent), "tablet-token")
    gateway.rejections = [PushRejection(token="tablet-token", reason="Shutdown", is_transient=True)]

    await factory.create_ticket(store)
    await send_due_pushes()

    assert await factory.load_rows(OutboxEntry) == []
