import pytest


@pytest.fixture
def report_outage(factory):
    """Return a function that opens a ticket about one card payment outage."""
    return lambda store, **columns: factory.create_ticket(
        store,
        subject="Card machine down",
        body="Every payment is declined with error 91.",
        **columns,
    )


@pytest.fixture
def list_related_tickets(lead_client):
    async def list_tickets(ticket, client=lead_client):
        response = await client.get(f"/tickets/{ticket.id}/related-tickets")
        return response.raise_for_status().json()

    return list_tickets
