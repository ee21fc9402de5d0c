import pytest

from counterdesk.models.outbox import OutboxEntry
from tests.support.api import get_invalid_fields, get_ticket, list_messages, send_message


async def edit(client, ticket, **fields):
    body = {name: str(value) for name, value in fields.items()}
    return await client.patch(f"/tickets/{ticket.id}", json=body)


@pytest.mark.parametrize(
    ("fields", "expected_body"),
    [
        ({"priority": "urgent"}, "Set priority to Urgent"),
        ({"status": "on_hold"}, "Set status to On hold"),
        ({"subject": " Till 2\nfrozen "}, "Changed the subject to “Till 2 frozen”"),
    ],
)
async def test_edit_writes_a_system_message(agent_client, ticket, fields, expected_body):
    await edit(agent_client, ticket, **fields)

    assert (await list_messages(agent_client, ticket))[0]["body"] == expected_body


async def test_edit_increases_the_version(agent_client, ticket):
    response = await edit(agent_client, ticket, priority="high")

    assert response.json()["version"] > ticket.version


async def test_edit_is_not_new_activity(agent_client, ticket):
    before = await get_ticket(agent_client, ticket)

    after = (await edit(agent_client, ticket, priority="high")).json()

    assert after["lastMessageAt"] == before["lastMessageAt"]
    assert after["lastMessageSnippet"] == before["lastMessageSnippet"]


async def test_refused_field_rolls_back_the_others(agent_client, ticket):
    await edit(agent_client, ticket, priority="high", status="closed")

    assert (await get_ticket(agent_client, ticket))["priority"] == "normal"


@pytest.mark.parametrize("subject", [" ", "x" * 201], ids=["blank", "too_long"])
async def test_invalid_subject_is_refused(agent_client, ticket, subject):
    assert get_invalid_fields(await edit(agent_client, ticket, subject=subject)) == ["subject"]


async def test_move_copies_the_requester(lead_client, ticket, other_store):
    await edit(lead_client, ticket, storeId=other_store.id)

    response = await lead_client.get(f"/stores/{other_store.id}/requesters")
    assert [item["contact"] for item in response.json()["items"]] == ["owner@example.com"]


async def test_move_unassigns_staff_without_access(lead_client, factory, store, other_store, agent):
    ticket = await factory.create_ticket(store, assignee_id=agent.id)

    assert (await edit(lead_client, ticket, storeId=other_store.id)).json()["assigneeId"] is None


async def test_move_to_an_unsupported_store_is_refused(agent_client, ticket, other_store):
    response = await edit(agent_client, ticket, storeId=other_store.id)

    assert get_invalid_fields(response) == ["storeId"]


async def test_reply_after_a_move_leaves_through_the_origin_store(
    lead_client, factory, ticket, store, other_store
):
    await edit(lead_client, ticket, storeId=other_store.id)

    await send_message(lead_client, ticket)

    assert [entry.origin_store_id for entry in await factory.load_rows(OutboxEntry)] == [store.id]


async def test_requester_of_the_new_store_makes_it_the_origin(
    lead_client, factory, ticket, other_store
):
    requester = await factory.create_requester(other_store, contact="b@example.com")
    await edit(lead_client, ticket, storeId=other_store.id, requesterId=requester.id)

    await send_message(lead_client, ticket)

    [entry] = await factory.load_rows(OutboxEntry)
    assert (entry.recipient, entry.origin_store_id) == ("b@example.com", other_store.id)


async def test_requester_of_another_store_is_refused(lead_client, factory, ticket, other_store):
    requester = await factory.create_requester(other_store)

    response = await edit(lead_client, ticket, requesterId=requester.id)

    assert get_invalid_fields(response) == ["requesterId"]


async def test_requester_whom_no_channel_reaches_is_refused(agent_client, factory, store, ticket):
    requester = await factory.create_requester(store, contact="till-7")

    response = await edit(agent_client, ticket, requesterId=requester.id)

    assert get_invalid_fields(response) == ["requesterId"]


async def test_requester_without_mail_switches_to_the_webhook(agent_client, factory, store, ticket):
    await factory.update_row(store, webhook_url="https://store.example.com/hook")
    requester = await factory.create_requester(store, contact="till-7")

    response = await edit(agent_client, ticket, requesterId=requester.id)

    assert response.json()["channel"] == "webhook"
