import asyncio

import pytest

from counterdesk.models.outbox import OutboxEntry, OutboxKind
from counterdesk.models.ticket import TicketChannel
from tests.support.api import get_invalid_fields, get_ticket, list_messages, send_message


async def test_reply_appears_first_in_the_thread(agent_client, ticket):
    await send_message(agent_client, ticket, "Try the spare cable.")

    [reply, _] = await list_messages(agent_client, ticket)
    assert (reply["authorName"], reply["body"]) == ("Test Agent", "Try the spare cable.")


async def test_reply_queues_one_mail_to_the_requester(agent_client, factory, ticket):
    response = await send_message(agent_client, ticket)

    [entry] = await factory.load_rows(OutboxEntry)
    assert (entry.kind, entry.recipient) == ("mail", "owner@example.com")
    assert response.json()["deliveryState"] == "queued"


async def test_reply_wakes_the_mail_worker(agent_client, context, ticket):
    await send_message(agent_client, ticket)

    assert context.task_publisher.requested_kinds == [OutboxKind.MAIL]


async def test_reply_on_webhook_ticket_queues_a_webhook(agent_client, factory, store):
    ticket = await factory.create_ticket(store, channel=TicketChannel.WEBHOOK)

    await send_message(agent_client, ticket)

    assert [entry.kind for entry in await factory.load_rows(OutboxEntry)] == ["webhook"]


async def test_note_queues_no_delivery(agent_client, factory, ticket):
    await send_message(agent_client, ticket, kind="note")

    assert await factory.load_rows(OutboxEntry) == []


async def test_note_becomes_the_snippet_marked_as_a_note(agent_client, ticket):
    await send_message(agent_client, ticket, "Firmware\n\nstalled.", kind="note")

    row = await get_ticket(agent_client, ticket)
    assert (row["lastMessageSnippet"], row["lastMessageKind"]) == ("Firmware stalled.", "note")


async def test_snippet_is_at_most_140_characters(agent_client, ticket):
    await send_message(agent_client, ticket, "x" * 10_000)

    assert (await get_ticket(agent_client, ticket))["lastMessageSnippet"] == "x" * 139 + "…"


async def test_concurrent_repeats_store_one_message_and_one_mail(agent_client, factory, ticket):
    responses = await asyncio.gather(
        *(send_message(agent_client, ticket, clientMessageId="same") for _ in range(8))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(await factory.load_rows(OutboxEntry)) == 1


async def test_repeat_does_not_set_the_status_again(agent_client, factory, ticket):
    await send_message(agent_client, ticket, clientMessageId="same")
    await factory.add_requester_message(ticket)

    await send_message(agent_client, ticket, clientMessageId="same")

    assert (await get_ticket(agent_client, ticket))["status"] == "open"


async def test_same_client_message_id_with_other_text_is_a_conflict(agent_client, ticket):
    await send_message(agent_client, ticket, "First", clientMessageId="same")

    response = await send_message(agent_client, ticket, "Second", clientMessageId="same")

    assert (response.status_code, response.json()["code"]) == (409, "client_message_id_conflict")


async def test_concurrent_messages_get_increasing_times(agent_client, ticket):
    await asyncio.gather(*(send_message(agent_client, ticket) for _ in range(8)))

    times = [message["createdAt"] for message in await list_messages(agent_client, ticket)]
    assert len(set(times)) == 9


@pytest.mark.parametrize("body", ["", " \n\t", "x" * 10_001, "a\x00b"], ids=range(4))
async def test_invalid_body_is_refused_and_not_stored(agent_client, ticket, body):
    response = await send_message(agent_client, ticket, body)

    assert get_invalid_fields(response) == ["body"]
    assert len(await list_messages(agent_client, ticket)) == 1


async def test_assign_to_me_takes_an_unassigned_ticket(agent_client, ticket):
    await send_message(agent_client, ticket, assignToMe=True)

    assert (await get_ticket(agent_client, ticket))["assigneeName"] == "Test Agent"


async def test_assign_to_me_leaves_a_colleagues_ticket(agent_client, factory, store, other_agent):
    ticket = await factory.create_ticket(store, assignee_id=other_agent.id)

    await send_message(agent_client, ticket, assignToMe=True)

    assert (await get_ticket(agent_client, ticket))["assigneeName"] == "Other Agent"


async def test_thread_pages_reach_every_message_once(agent_client, factory, ticket):
    for _ in range(55):
        await factory.add_requester_message(ticket)
    url = f"/tickets/{ticket.id}/messages"

    first_page = (await agent_client.get(url)).json()
    last_page = (await agent_client.get(url, params={"cursor": first_page["nextCursor"]})).json()

    messages = first_page["items"] + last_page["items"]
    assert [message["sequenceNumber"] for message in messages] == list(range(56, 0, -1))
    assert last_page["nextCursor"] is None
