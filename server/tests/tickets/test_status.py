import pytest

from counterdesk.models.ticket import TicketStatus
from tests.support.api import get_ticket, list_messages, send_message


async def set_status(client, ticket, status):
    return await client.patch(f"/tickets/{ticket.id}", json={"status": status})


@pytest.mark.parametrize("status", TicketStatus)
async def test_reply_sets_the_status_to_pending(agent_client, factory, store, status):
    ticket = await factory.create_ticket(store, status=status)

    await send_message(agent_client, ticket)

    assert (await get_ticket(agent_client, ticket))["status"] == "pending"


async def test_reply_sets_the_picked_status(agent_client, ticket):
    await send_message(agent_client, ticket, status="resolved")

    assert (await get_ticket(agent_client, ticket))["status"] == "resolved"


@pytest.mark.parametrize("status", ["new", "closed"])
async def test_reply_with_a_forbidden_status_is_not_stored(agent_client, ticket, status):
    response = await send_message(agent_client, ticket, status=status)

    assert (response.status_code, response.json()["code"]) == (409, "status_not_allowed")
    assert len(await list_messages(agent_client, ticket)) == 1


async def test_note_changes_no_status(agent_client, ticket):
    await send_message(agent_client, ticket, kind="note", status="resolved")

    assert (await get_ticket(agent_client, ticket))["status"] == "new"


async def test_status_cannot_go_back_to_new(agent_client, ticket):
    await set_status(agent_client, ticket, "open")

    response = await set_status(agent_client, ticket, "new")

    assert (response.status_code, response.json()["code"]) == (409, "status_not_allowed")


async def test_unresolved_ticket_cannot_be_closed(agent_client, ticket):
    response = await set_status(agent_client, ticket, "closed")

    assert response.json()["detail"] == "Only a resolved ticket can be closed."


async def test_resolved_ticket_can_be_closed(agent_client, ticket):
    await set_status(agent_client, ticket, "resolved")

    response = await set_status(agent_client, ticket, "closed")

    assert response.json()["status"] == "closed"


async def test_new_ticket_offers_neither_new_nor_closed(agent_client, ticket):
    allowed_statuses = (await get_ticket(agent_client, ticket))["allowedStatuses"]

    assert allowed_statuses == ["open", "pending", "on_hold", "resolved"]


async def test_reopening_clears_an_inactive_assignee(agent_client, factory, store, other_agent):
    ticket = await factory.create_ticket(store, status="resolved", assignee_id=other_agent.id)
    await factory.update_row(other_agent, active=False)

    response = await set_status(agent_client, ticket, "open")

    assert response.json()["assigneeId"] is None
