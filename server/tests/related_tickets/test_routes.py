from datetime import timedelta

import pytest

from counterdesk.models.base import get_current_time
from tests.support.api import send_message
from tests.support.query_log import record_queries

NO_RELATED_TICKETS = {"otherStoreCount": 0, "unresolved": [], "resolved": []}


@pytest.fixture
async def viewed_ticket(report_outage, store):
    return await report_outage(store)


@pytest.fixture
async def related_ticket(report_outage, other_store):
    return await report_outage(other_store)


async def test_only_the_other_report_of_the_outage_is_listed(
    list_related_tickets, viewed_ticket, related_ticket, ticket
):
    related = await list_related_tickets(viewed_ticket)

    assert [item["ticket"]["id"] for item in related["unresolved"]] == [str(related_ticket.id)]


async def test_count_is_of_distinct_other_stores(
    list_related_tickets, report_outage, viewed_ticket, store, other_store
):
    for reporting_store in (store, other_store, other_store):
        await report_outage(reporting_store)

    related = await list_related_tickets(viewed_ticket)

    assert (len(related["unresolved"]), related["otherStoreCount"]) == (3, 1)


async def test_tickets_of_inaccessible_stores_are_neither_listed_nor_counted(
    list_related_tickets, report_outage, viewed_ticket, other_store, agent_client, lead_client
):
    await report_outage(other_store)
    await send_message(lead_client, await report_outage(other_store), status="resolved")

    assert await list_related_tickets(viewed_ticket, agent_client) == NO_RELATED_TICKETS


async def test_ticket_of_an_inaccessible_store_is_not_found(agent_client, related_ticket):
    response = await agent_client.get(f"/tickets/{related_ticket.id}/related-tickets")

    assert response.status_code == 404


async def test_unresolved_ticket_over_a_day_old_is_not_listed(
    list_related_tickets, report_outage, viewed_ticket, other_store
):
    await report_outage(other_store, created_at=get_current_time() - timedelta(hours=25))

    assert await list_related_tickets(viewed_ticket) == NO_RELATED_TICKETS


async def test_newest_message_is_not_hidden_by_a_note_or_an_auto_reply(
    list_related_tickets, viewed_ticket, related_ticket, factory, lead_client
):
    await factory.add_requester_message(related_ticket, "Now till 2 as well.")
    await send_message(lead_client, related_ticket, "Chasing the provider.", kind="note")
    await factory.add_requester_message(related_ticket, "I am away.", is_auto_reply=True)

    [item] = (await list_related_tickets(viewed_ticket))["unresolved"]

    assert item["newestMessage"]["body"] == "Now till 2 as well."


async def test_newest_message_passes_the_double_answer_check(
    list_related_tickets, viewed_ticket, related_ticket, factory, lead_client
):
    await factory.add_requester_message(related_ticket)
    [item] = (await list_related_tickets(viewed_ticket))["unresolved"]

    response = await send_message(
        lead_client, related_ticket, lastSeenMessageId=item["newestMessage"]["id"]
    )

    assert response.is_success


async def test_old_resolved_ticket_shows_the_fix_and_not_the_closing_courtesy(
    list_related_tickets, viewed_ticket, related_ticket, factory, lead_client
):
    await factory.update_row(related_ticket, created_at=get_current_time() - timedelta(days=400))
    await send_message(lead_client, related_ticket, "Which terminal is it?")
    await send_message(lead_client, related_ticket, "Switch to the backup host.")
    await send_message(lead_client, related_ticket, "Glad it works!", status="resolved")

    [item] = (await list_related_tickets(viewed_ticket))["resolved"]

    assert item["resolvingReply"]["body"] == "Switch to the backup host."


async def test_resolved_ticket_without_a_reply_is_not_listed(
    list_related_tickets, report_outage, viewed_ticket, other_store
):
    await report_outage(other_store, status="resolved")

    assert await list_related_tickets(viewed_ticket) == NO_RELATED_TICKETS


async def test_edited_subject_is_what_gets_compared(
    list_related_tickets, related_ticket, factory, store, lead_client
):
    vague_ticket = await factory.create_ticket(store, subject="Help", body="Please call me.")

    await lead_client.patch(
        f"/tickets/{vague_ticket.id}", json={"subject": "Cards declined with error 91"}
    )

    assert (await list_related_tickets(vague_ticket))["otherStoreCount"] == 1


async def test_query_count_does_not_grow_with_the_outage(
    list_related_tickets, report_outage, viewed_ticket, other_store, context
):
    for _ in range(10):
        await report_outage(other_store)

    with record_queries(context) as statements:
        await list_related_tickets(viewed_ticket)

    assert len(statements) == 8
