"""The events that each write publishes, in order."""

from datetime import timedelta

import pytest

from counterdesk.models.base import get_current_time
from tests.support.api import send_message
from tests.support.events import record_events


@pytest.fixture
def get_event_types(database_url):
    async def run_write(write):
        async with record_events(database_url) as events:
            await write
        return [event["type"] for event in events]

    return run_write


async def test_new_ticket_precedes_its_message(get_event_types, factory, store):
    event_types = await get_event_types(factory.create_ticket(store))

    assert event_types == ["ticket.created", "message.created"]


async def test_requester_message_updates_the_ticket(get_event_types, factory, ticket):
    event_types = await get_event_types(factory.add_requester_message(ticket))

    assert event_types == ["message.created", "ticket.updated"]


async def test_follow_up_precedes_its_link_and_its_message(get_event_types, factory, store):
    closed_at = get_current_time() - timedelta(days=8)
    ticket = await factory.create_ticket(store, status="closed", closed_at=closed_at)

    event_types = await get_event_types(factory.add_requester_message(ticket))

    assert event_types == ["ticket.created", "message.created", "message.created"]


@pytest.mark.parametrize("kind", ["reply", "note"])
async def test_staff_message_updates_the_ticket(get_event_types, agent_client, ticket, kind):
    event_types = await get_event_types(send_message(agent_client, ticket, kind=kind))

    assert event_types == ["message.created", "ticket.updated"]


async def test_repeated_send_publishes_nothing(get_event_types, agent_client, ticket):
    await send_message(agent_client, ticket, clientMessageId="first")

    assert await get_event_types(send_message(agent_client, ticket, clientMessageId="first")) == []


async def test_header_edit_follows_its_system_message(get_event_types, agent_client, ticket):
    edit = agent_client.patch(f"/tickets/{ticket.id}", json={"priority": "urgent"})

    assert await get_event_types(edit) == ["message.created", "ticket.updated"]


async def test_partly_refused_edit_publishes_nothing(get_event_types, agent_client, ticket):
    fields = {"priority": "urgent", "status": "closed"}

    assert await get_event_types(agent_client.patch(f"/tickets/{ticket.id}", json=fields)) == []


async def test_assignment_follows_its_system_message(get_event_types, agent_client, agent, ticket):
    assignment = agent_client.put(
        f"/tickets/{ticket.id}/assignee", json={"assigneeId": str(agent.id)}
    )

    assert await get_event_types(assignment) == ["message.created", "assignment.changed"]
