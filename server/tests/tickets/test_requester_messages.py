import asyncio
from datetime import timedelta

import pytest

from counterdesk.models.base import get_current_time
from tests.support.api import get_ticket, list_messages, list_tickets, send_message


@pytest.fixture
async def long_closed_ticket(factory, store):
    closed_at = get_current_time() - timedelta(days=8)
    return await factory.create_ticket(store, status="closed", closed_at=closed_at)


@pytest.mark.parametrize("status", ["pending", "on_hold", "resolved"])
async def test_requester_message_reopens_the_ticket(agent_client, factory, store, status):
    ticket = await factory.create_ticket(store, status=status)

    await factory.add_requester_message(ticket)

    assert (await get_ticket(agent_client, ticket))["status"] == "open"


async def test_requester_message_leaves_a_new_ticket_new(agent_client, factory, ticket):
    await factory.add_requester_message(ticket)

    assert (await get_ticket(agent_client, ticket))["status"] == "new"


async def test_requester_message_reopens_a_recently_closed_ticket(agent_client, factory, store):
    closed_at = get_current_time() - timedelta(days=6)
    ticket = await factory.create_ticket(store, status="closed", closed_at=closed_at)

    await factory.add_requester_message(ticket)

    assert (await get_ticket(agent_client, ticket))["status"] == "open"


async def test_follow_up_links_the_old_number(agent_client, factory, long_closed_ticket):
    message = await factory.add_requester_message(long_closed_ticket)

    response = await agent_client.get(f"/tickets/{message.ticket_id}/messages")

    link = response.json()["items"][-1]
    assert (link["body"], link["linkedTicketId"]) == ("Follow-up to #1", str(long_closed_ticket.id))


async def test_follow_up_leaves_the_old_ticket_alone(agent_client, factory, long_closed_ticket):
    await factory.add_requester_message(long_closed_ticket)

    assert (await get_ticket(agent_client, long_closed_ticket))["status"] == "closed"
    assert len(await list_messages(agent_client, long_closed_ticket)) == 1


async def test_concurrent_messages_create_one_follow_up(agent_client, factory, long_closed_ticket):
    await asyncio.gather(*(factory.add_requester_message(long_closed_ticket) for _ in range(5)))

    assert [row["number"] for row in await list_tickets(agent_client)] == [2]


async def test_follow_up_with_another_origin_store_gets_no_message_of_the_old_ticket(
    lead_client, factory, other_store, long_closed_ticket
):
    follow_up_id = (await factory.add_requester_message(long_closed_ticket)).ticket_id
    requester = await factory.create_requester(other_store, contact="other@example.com")
    await lead_client.patch(
        f"/tickets/{follow_up_id}",
        json={"storeId": str(other_store.id), "requesterId": str(requester.id)},
    )

    message = await factory.add_requester_message(long_closed_ticket)

    assert message.ticket_id == long_closed_ticket.id
    assert (await get_ticket(lead_client, long_closed_ticket))["status"] == "open"


async def test_auto_reply_does_not_reopen(agent_client, factory, store):
    ticket = await factory.create_ticket(store, status="resolved")

    await factory.add_requester_message(ticket, is_auto_reply=True)

    assert (await get_ticket(agent_client, ticket))["status"] == "resolved"


async def test_wait_counts_from_the_oldest_unanswered_message(agent_client, factory, ticket):
    await factory.add_requester_message(ticket)

    row = await get_ticket(agent_client, ticket)
    assert row["waitingSince"] == row["createdAt"]


async def test_reply_ends_the_wait(agent_client, ticket):
    await send_message(agent_client, ticket)

    assert (await get_ticket(agent_client, ticket))["waitingSince"] is None


async def test_note_does_not_end_the_wait(agent_client, ticket):
    await send_message(agent_client, ticket, kind="note")

    assert (await get_ticket(agent_client, ticket))["waitingSince"] is not None


async def test_resolving_ends_the_wait(agent_client, ticket):
    response = await agent_client.patch(f"/tickets/{ticket.id}", json={"status": "resolved"})

    assert response.json()["waitingSince"] is None


async def test_full_text_holds_what_the_body_omits(agent_client, factory, ticket):
    message = await factory.add_requester_message(ticket, "Yes", full_text="Yes\n> Is it on?")

    response = await agent_client.get(f"/messages/{message.id}/full-text")

    assert response.json() == {"text": "Yes\n> Is it on?"}
