import asyncio

import pytest

from counterdesk.administration.access import (
    deactivate_staff_user,
    grant_store_access,
    revoke_store_access,
)
from counterdesk.models.staff import StaffUser
from counterdesk.models.ticket import TicketStatus
from tests.support.api import get_ticket, list_tickets
from tests.support.database import wait_until_blocked_or_done
from tests.support.events import record_events


@pytest.fixture
def change_access(context):
    async def run_change(change, user, *arguments):
        async with context.begin_transaction() as session:
            await change(session, await session.get_one(StaffUser, user.id), *arguments)

    return run_change


async def test_grant_applies_to_an_existing_token(
    change_access, factory, agent, agent_client, other_store
):
    await factory.create_ticket(other_store)

    await change_access(grant_store_access, agent, [other_store.id])

    assert len(await list_tickets(agent_client)) == 1


async def test_repeated_grant_changes_nothing(change_access, agent, agent_client, store):
    await change_access(grant_store_access, agent, [store.id, store.id])

    assert len((await agent_client.get("/me")).json()["stores"]) == 1


async def test_revocation_applies_to_an_existing_token(
    change_access, agent, agent_client, store, ticket
):
    await change_access(revoke_store_access, agent, [store.id])

    assert (await agent_client.get(f"/tickets/{ticket.id}")).status_code == 404


@pytest.mark.parametrize("change", [grant_store_access, revoke_store_access])
async def test_change_is_announced_to_sockets(change_access, database_url, agent, store, change):
    async with record_events(database_url) as events:
        await change_access(change, agent, [store.id])

    assert events == [{"type": "access.changed", "user_id": str(agent.id)}]


async def test_revocation_unassigns_unresolved_tickets(
    change_access, factory, agent, lead_client, store
):
    ticket = await factory.create_ticket(store, assignee_id=agent.id, status=TicketStatus.PENDING)

    await change_access(revoke_store_access, agent, [store.id])

    assert (await get_ticket(lead_client, ticket))["assigneeId"] is None


async def test_revocation_keeps_the_assignee_of_resolved_tickets(
    change_access, factory, agent, lead_client, store
):
    ticket = await factory.create_ticket(store, assignee_id=agent.id, status=TicketStatus.RESOLVED)

    await change_access(revoke_store_access, agent, [store.id])

    assert (await get_ticket(lead_client, ticket))["assigneeName"] == "Test Agent"


async def test_revocation_keeps_assignments_at_other_stores(
    change_access, factory, lead, lead_client, store, other_store
):
    ticket = await factory.create_ticket(other_store, assignee_id=lead.id)

    await change_access(revoke_store_access, lead, [store.id])

    assert (await get_ticket(lead_client, ticket))["assigneeName"] == "Test Lead"


async def test_deactivation_unassigns_unresolved_tickets(
    change_access, factory, agent, lead_client, store
):
    ticket = await factory.create_ticket(store, assignee_id=agent.id)

    await change_access(deactivate_staff_user, agent)

    assert (await get_ticket(lead_client, ticket))["assigneeId"] is None


async def test_deactivation_is_announced_to_sockets(change_access, database_url, agent):
    async with record_events(database_url) as events:
        await change_access(deactivate_staff_user, agent)

    assert events == [{"type": "access.changed", "user_id": str(agent.id)}]


async def test_assignment_during_a_revocation_is_refused(
    context, lead_client, agent, store, ticket
):
    async with context.begin_transaction() as session:
        await revoke_store_access(session, agent, [store.id])
        assignment = asyncio.create_task(
            lead_client.put(f"/tickets/{ticket.id}/assignee", json={"assigneeId": str(agent.id)})
        )
        await wait_until_blocked_or_done(session, assignment)

    assert (await assignment).status_code == 422
