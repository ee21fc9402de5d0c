from datetime import UTC, datetime

import pytest

from tests.support.api import list_ticket_numbers, list_tickets, send_message

pytestmark = pytest.mark.usefixtures("_search_strategy")


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("The ROUTER is down", "router"),
        ("The router is down", "oute"),
        ("Wi-Fi at the Café", "cafe"),
        ("Wi-Fi at the cafe", "CAFÉ"),
        ("Принтер не работает", "пРИНТ"),
        ("レシートが印刷できません", "印刷"),
        ("Toner at 5%", "5%"),
        ("Path C:\\till_2", ":\\till_"),
        ("It won't print", "won’t"),
        ("card\n  reader", "card reader"),
    ],
)
async def test_query_matches_a_message(agent_client, factory, store, body, query):
    await factory.create_ticket(store, body=body)

    assert await list_ticket_numbers(agent_client, query=query) == [1]


@pytest.mark.parametrize("query", ["%%", "__", "rec%ipt", "rec_ipt", "\\\\"])
async def test_like_wildcards_are_ordinary_characters(agent_client, ticket, query):
    assert await list_ticket_numbers(agent_client, query=query) == []


@pytest.mark.parametrize("query", ["offline", "test owner"])
async def test_query_matches_subject_and_requester(agent_client, ticket, query):
    assert await list_ticket_numbers(agent_client, query=query) == [1]


async def test_query_matches_a_note(agent_client, ticket):
    await send_message(agent_client, ticket, "Firmware stalled", kind="note")

    assert await list_ticket_numbers(agent_client, query="firmware") == [1]


async def test_query_matches_folded_quoted_text(agent_client, factory, ticket):
    await factory.add_requester_message(ticket, "See below", full_text="See below\n> Serial?\nZX81")

    assert await list_ticket_numbers(agent_client, query="zx81") == [1]


async def test_edited_subject_replaces_the_old_one(agent_client, ticket):
    await agent_client.patch(f"/tickets/{ticket.id}", json={"subject": "Scanner jam"})

    assert await list_ticket_numbers(agent_client, query="scanner") == [1]
    assert await list_ticket_numbers(agent_client, query="offline") == []


async def test_two_year_old_closed_ticket_is_found(agent_client, factory, store):
    long_ago = datetime(2025, 1, 1, tzinfo=UTC)
    await factory.create_ticket(store, status="closed", last_message_at=long_ago)

    assert await list_ticket_numbers(agent_client, query="red light") == [1]


async def test_search_follows_the_filter(agent_client, factory, store, ticket):
    await factory.create_ticket(store, status="resolved")

    assert await list_ticket_numbers(agent_client, query="printer", status="resolved") == [2]


async def test_more_than_30_hits_are_paged(agent_client, factory, store):
    for _ in range(33):
        await factory.create_ticket(store)

    assert len(await list_tickets(agent_client, query="printer")) == 30
    assert await list_ticket_numbers(agent_client, query="printer") == list(range(33, 0, -1))


async def test_hash_and_number_finds_that_ticket_alone(agent_client, factory, store):
    for _ in range(12):
        await factory.create_ticket(store, body="Same as #1")

    assert await list_ticket_numbers(agent_client, query="#1") == [1]


async def test_bare_number_lists_that_ticket_before_text_matches(agent_client, factory, store):
    for _ in range(40):
        await factory.create_ticket(store, body="Till 10")

    numbers = await list_ticket_numbers(agent_client, query="10")

    assert numbers == [10, *range(40, 10, -1), *range(9, 0, -1)]


@pytest.mark.parametrize("query", ["#1", "printer"])
async def test_other_stores_ticket_is_not_found(agent_client, factory, other_store, query):
    await factory.create_ticket(other_store)

    assert await list_ticket_numbers(agent_client, query=query) == []


async def test_result_shows_the_newest_matching_passage(agent_client, factory, ticket):
    await factory.add_requester_message(ticket, "Now the LIGHT is green.")
    await factory.add_requester_message(ticket, "Thanks.")

    [item] = await list_tickets(agent_client, query="light")

    assert item["passage"] == {"before": "Now the ", "match": "LIGHT", "after": " is green."}
