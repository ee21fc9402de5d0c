import pytest

from counterdesk.models.outbox import OutboxEntry
from counterdesk.models.staff import StaffUser
from counterdesk.models.ticket import Ticket, TicketStatus
from dev.demo.loader import load_demo_data


@pytest.fixture
async def demo_tickets(context, factory):
    await load_demo_data(context)
    return await factory.load_rows(Ticket)


async def test_demo_data_has_tickets_in_every_status(demo_tickets):
    assert {ticket.status for ticket in demo_tickets} == set(TicketStatus)


async def test_demo_data_queues_nothing_for_delivery(demo_tickets, factory):
    assert await factory.load_rows(OutboxEntry) == []


async def test_demo_data_is_not_added_to_database_that_has_a_store(context, factory, store):
    await load_demo_data(context)

    assert await factory.load_rows(Ticket) == []


async def test_demo_outage_relates_the_four_other_stores(
    demo_tickets, factory, create_staff_client
):
    [lead] = await factory.load_rows(StaffUser, StaffUser.name == "Ada Okafor")
    [ticket] = await factory.load_rows(
        Ticket, Ticket.subject == "Card terminal declines every payment"
    )
    client = await create_staff_client(lead)

    related = (await client.get(f"/tickets/{ticket.id}/related-tickets")).json()

    assert related["otherStoreCount"] == 4
    assert [item["ticket"]["subject"] for item in related["resolved"]] == [
        "Card terminal declining all payments"
    ]
