import asyncio

import pytest
from sqlalchemy import delete, func, update

from counterdesk.models.account import AuthSession
from counterdesk.models.notification import DeviceToken
from counterdesk.models.staff import StaffUser, StoreAccess
from tests.support.api import get_invalid_fields
from tests.support.pushes import register_device


async def test_each_signed_in_phone_gets_one_push(
    agent_device, create_staff_client, agent, factory, store, gateway, send_due_pushes
):
    await register_device(await create_staff_client(agent), "tablet-token")

    await factory.create_ticket(store)
    await send_due_pushes()

    assert sorted(gateway.tokens) == ["agent-token", "tablet-token"]


async def test_rotated_token_replaces_the_previous_one(agent_device, agent_client, factory):
    await register_device(agent_client, "rotated-token")

    assert [device.token for device in await factory.load_rows(DeviceToken)] == ["rotated-token"]


async def test_concurrent_registrations_leave_one_token(agent_client, factory):
    await asyncio.gather(*(register_device(agent_client, f"token-{index}") for index in range(5)))

    assert len(await factory.load_rows(DeviceToken)) == 1


async def test_phones_previous_user_gets_no_push(
    agent_device, create_staff_client, factory, store, other_store, gateway, send_due_pushes
):
    await factory.create_ticket(store)
    next_user = await factory.create_staff_user(other_store)

    await register_device(await create_staff_client(next_user), "agent-token")
    await send_due_pushes()

    assert gateway.pushes == []


@pytest.mark.parametrize(
    "statement",
    [
        pytest.param(update(AuthSession).values(revoked_at=func.now()), id="signed out"),
        pytest.param(update(AuthSession).values(expires_at=AuthSession.created_at), id="expired"),
        pytest.param(update(StaffUser).values(active=False), id="deactivated"),
        pytest.param(delete(StoreAccess), id="access revoked"),
    ],
)
async def test_queued_push_is_dropped_when_access_ends(
    agent_device, context, factory, store, gateway, send_due_pushes, statement
):
    await factory.create_ticket(store)

    async with context.begin_transaction() as session:
        await session.execute(statement)
    await send_due_pushes()

    assert gateway.pushes == []


@pytest.mark.parametrize("token", ["", "two words", "nul\0", "line\n", "x" * 1025])
async def test_malformed_token_is_refused(agent_client, token):
    response = await agent_client.put("/me/device", json={"token": token, "platform": "ios"})

    assert get_invalid_fields(response) == ["token"]
