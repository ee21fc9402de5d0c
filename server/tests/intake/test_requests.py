import asyncio

import pytest

from counterdesk.models.message import Message
from counterdesk.models.store import Requester
from counterdesk.models.ticket import Ticket, TicketStatus
from tests.support.api import get_invalid_fields, get_ticket, list_tickets
from tests.support.intake import get_intake_headers, post_request


async def test_request_opens_a_ticket_in_the_keys_store(client, agent_client, store):
    response = await post_request(client, store, priority="urgent")

    [ticket] = await list_tickets(agent_client)
    assert response.status_code == 201
    assert (response.json()["ticketId"], response.json()["ticketNumber"]) == (ticket["id"], 1)
    assert (ticket["status"], ticket["priority"], ticket["channel"]) == ("new", "urgent", "email")


async def test_contact_is_compared_without_case(client, factory, store):
    await post_request(client, store)

    await post_request(client, store, requester={"name": "Owner", "contact": "OWNER@Example.com"})

    assert len(await factory.load_rows(Requester)) == 1


async def test_keyword_is_read_without_case_or_padding(client, agent_client, store):
    await post_request(client, store, priority=" High")

    assert (await list_tickets(agent_client))[0]["priority"] == "high"


async def test_webhook_channel_takes_any_contact(client, store):
    requester = {"name": "Till 2", "contact": "till-2"}

    response = await post_request(client, store, channel="webhook", requester=requester)

    assert response.status_code == 201


async def test_message_with_a_ticket_number_reopens_that_ticket(
    client, agent_client, factory, store
):
    ticket = await factory.create_ticket(store, status=TicketStatus.RESOLVED)

    await post_request(client, store, ticketNumber=1, subject=None, body="It broke again.")

    updated_ticket = await get_ticket(agent_client, ticket)
    assert updated_ticket["status"] == "open"
    assert updated_ticket["lastMessageSnippet"] == "It broke again."


async def test_message_with_a_ticket_number_may_have_a_blank_subject(client, store, ticket):
    response = await post_request(client, store, ticketNumber=ticket.number, subject="")

    assert response.status_code == 201


async def test_ticket_number_of_another_store_is_not_found(client, other_store, ticket):
    response = await post_request(client, other_store, ticketNumber=ticket.number)

    assert response.status_code == 404


async def test_origin_store_still_reaches_a_moved_ticket(client, factory, store, other_store):
    ticket = await factory.create_ticket(store, store_id=other_store.id)

    response = await post_request(client, store, ticketNumber=ticket.number)

    assert response.json()["ticketId"] == str(ticket.id)


async def test_repeat_returns_the_stored_message(client, store):
    first_response = await post_request(client, store, externalId="case-1")

    response = await post_request(client, store, externalId="case-1", body="Edited")

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_concurrent_repeats_store_one_message(client, factory, store):
    responses = await asyncio.gather(
        *(post_request(client, store, externalId="case-1") for _ in range(30))
    )

    assert len({response.json()["messageId"] for response in responses}) == 1
    assert len(await factory.load_rows(Message)) == 1


async def test_concurrent_repeats_use_up_no_ticket_number(client, store):
    await asyncio.gather(*(post_request(client, store, externalId="case-1") for _ in range(10)))

    response = await post_request(client, store, externalId="case-2")

    assert response.json()["ticketNumber"] == 2


async def test_two_stores_can_use_one_external_id(client, factory, store, other_store):
    await post_request(client, store, externalId=1001)
    await post_request(client, other_store, externalId=1001)

    assert len(await factory.load_rows(Ticket)) == 2


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"subject": None}, "subject"),
        ({"subject": "x" * 201}, "subject"),
        ({"body": " \n "}, "body"),
        ({"body": "a\x00b"}, "body"),
        ({"priority": "critical"}, "priority"),
        ({"ticketNumber": 2**31}, "ticketNumber"),
        ({"ticket_number": 1}, "ticket_number"),
        ({"requester": {"name": "Test Owner"}}, "requester.contact"),
        ({"requester": {"name": "Test Owner", "contact": "555 0100"}}, "requester.contact"),
    ],
)
async def test_invalid_field_is_named_and_nothing_is_stored(
    client, factory, store, fields, expected_field
):
    response = await post_request(client, store, **fields)

    assert get_invalid_fields(response) == [expected_field]
    assert await factory.load_rows(Requester) == []


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 5000])
async def test_body_that_is_no_json_object_is_refused(client, store, content):
    response = await client.post("/intake", content=content, headers=get_intake_headers(store))

    assert get_invalid_fields(response) == ["body"]


async def test_half_an_emoji_is_refused(client, store):
    content = rb'{"requester":{"name":"A","contact":"a@example.com"},"subject":"S","body":"\ud83d"}'

    response = await client.post("/intake", content=content, headers=get_intake_headers(store))

    assert get_invalid_fields(response) == ["body"]


async def test_json_past_one_megabyte_names_the_limit(client, store):
    response = await post_request(client, store, body="x" * 1024 * 1024)

    assert response.status_code == 413
    assert "1 MB" in response.json()["detail"]
