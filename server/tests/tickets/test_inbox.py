from datetime import UTC, datetime, timedelta

import pytest

from counterdesk.models.ticket import TicketStatus
from tests.support.api import get_invalid_fields, list_ticket_numbers, send_message

NOON = datetime(2027, 1, 5, 12, tzinfo=UTC)


async def test_newest_activity_comes_first(agent_client, factory, store, ticket):
    await factory.create_ticket(store)
    await factory.add_requester_message(ticket)

    assert await list_ticket_numbers(agent_client) == [1, 2]


async def test_default_list_holds_the_unresolved_statuses(agent_client, factory, store):
    for status in TicketStatus:
        await factory.create_ticket(store, status=status)

    assert await list_ticket_numbers(agent_client) == [4, 3, 2, 1]


async def test_filters_combine(lead_client, factory, store, other_store):
    await factory.create_ticket(store, priority="urgent")
    await factory.create_ticket(store)
    await factory.create_ticket(other_store, priority="urgent")

    assert await list_ticket_numbers(lead_client, storeId=str(store.id), priority="urgent") == [1]


async def test_unavailable_store_never_widens_the_filter(agent_client, ticket, other_store):
    assert await list_ticket_numbers(agent_client, storeId=str(other_store.id)) == []


@pytest.mark.parametrize(
    ("assignee", "expected_numbers"), [("me", [2]), ("unassigned", [1]), ("anyone", [2, 1])]
)
async def test_assignee_filter(agent_client, agent, factory, store, assignee, expected_numbers):
    await factory.create_ticket(store)
    await factory.create_ticket(store, assignee_id=agent.id)

    assert await list_ticket_numbers(agent_client, assignee=assignee) == expected_numbers


async def test_assignee_filter_takes_a_colleagues_id(lead_client, agent, factory, store, ticket):
    await factory.create_ticket(store, assignee_id=agent.id)

    assert await list_ticket_numbers(lead_client, assignee=str(agent.id)) == [2]


@pytest.mark.parametrize(
    ("time_zone", "created_at"),
    [
        ("America/Los_Angeles", "2027-01-05T23:30-08:00"),
        ("Pacific/Auckland", "2027-01-05T23:30+13:00"),
    ],
)
@pytest.mark.parametrize(
    ("day", "expected_numbers"), [("2027-01-04", []), ("2027-01-05", [1]), ("2027-01-06", [])]
)
async def test_ticket_falls_on_its_local_day(
    agent_client, factory, store, time_zone, created_at, day, expected_numbers
):
    await factory.create_ticket(store, created_at=datetime.fromisoformat(created_at))

    numbers = await list_ticket_numbers(
        agent_client, createdFrom=day, createdTo=day, timeZone=time_zone
    )

    assert numbers == expected_numbers


@pytest.mark.parametrize("sort", ["activity", "waiting"])
async def test_paging_through_tied_times_lists_each_ticket_once(agent_client, factory, store, sort):
    for index in range(65):
        waiting_since = NOON if index % 2 else None
        await factory.create_ticket(store, last_message_at=NOON, waiting_since=waiting_since)

    assert sorted(await list_ticket_numbers(agent_client, sort=sort)) == list(range(1, 66))


async def test_reply_between_pages_repeats_and_skips_no_ticket(agent_client, factory, store):
    tickets = [await factory.create_ticket(store, last_message_at=NOON) for _ in range(35)]
    first_page = (await agent_client.get("/tickets")).json()
    first_numbers = [item["number"] for item in first_page["items"]]
    await send_message(agent_client, tickets[first_numbers[-1] - 1])

    later_numbers = await list_ticket_numbers(agent_client, cursor=first_page["nextCursor"])

    assert sorted(first_numbers + later_numbers) == list(range(1, 36))


async def test_waiting_sort_puts_the_longest_wait_first(agent_client, factory, store):
    await factory.create_ticket(store, waiting_since=NOON)
    await factory.create_ticket(store, waiting_since=None)
    await factory.create_ticket(store, waiting_since=NOON - timedelta(hours=1))

    assert await list_ticket_numbers(agent_client, sort="waiting") == [3, 1, 2]


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({"cursor": "not-a-cursor"}, "cursor"),
        ({"cursor": "é"}, "cursor"),
        ({"status": "urgent"}, "status"),
        ({"timeZone": "../etc/passwd"}, "timeZone"),
        ({"createdFrom": "2027-01-05", "createdTo": "2027-01-04"}, "createdTo"),
        ({"createdTo": "9999-12-31"}, "createdTo"),
        ({"assignee": "nobody"}, "assignee"),
        ({"storeId[]": "a"}, "storeId[]"),
        ({"query": "a"}, "query"),
        ({"query": "a" * 201}, "query"),
        ({"query": "a\x00b"}, "query"),
    ],
)
async def test_invalid_parameter_is_named(agent_client, parameters, expected_field):
    response = await agent_client.get("/tickets", params=parameters)

    assert get_invalid_fields(response) == [expected_field]


async def test_counts_cover_the_users_unresolved_tickets(
    agent_client, agent, factory, store, other_store, ticket
):
    await factory.create_ticket(store, assignee_id=agent.id)
    await factory.create_ticket(store, status="resolved")
    await factory.create_ticket(other_store)
    await send_message(agent_client, ticket)

    response = await agent_client.get("/tickets/counts")

    assert response.json() == {"allOpen": 2, "mine": 1, "unassigned": 1, "unread": 1}


async def test_filter_narrows_the_segment_counts_but_not_unread(agent_client, ticket):
    response = await agent_client.get("/tickets/counts", params={"priority": "urgent"})

    assert response.json() == {"allOpen": 0, "mine": 0, "unassigned": 0, "unread": 1}
