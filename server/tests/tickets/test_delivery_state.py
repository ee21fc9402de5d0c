import pytest
from sqlalchemy import delete

from counterdesk.models.message import DeliveryState, Message
from counterdesk.models.outbox import OutboxEntry
from counterdesk.tickets.delivery_state import record_delivery_result
from tests.support.api import get_ticket, send_message


@pytest.fixture
async def retry_url(agent_client, context, ticket):
    """Send a reply, fail its delivery, and return the URL that retries it."""
    message_id = (await send_message(agent_client, ticket)).json()["id"]
    async with context.begin_transaction() as session:
        await session.execute(delete(OutboxEntry))
        message = await session.get_one(Message, message_id)
        await record_delivery_result(session, message, DeliveryState.FAILED, error="No such user")
    return f"/messages/{message_id}/retry"


async def test_failed_last_reply_flags_the_ticket(agent_client, ticket, retry_url):
    assert (await get_ticket(agent_client, ticket))["hasFailedDelivery"]


async def test_newer_reply_clears_the_flag(agent_client, ticket, retry_url):
    await send_message(agent_client, ticket)

    assert not (await get_ticket(agent_client, ticket))["hasFailedDelivery"]


async def test_retry_queues_the_reply_under_a_higher_version(agent_client, retry_url):
    message = (await agent_client.post(retry_url)).json()

    assert (message["deliveryState"], message["version"]) == ("queued", 3)


async def test_repeated_retry_queues_one_mail(agent_client, factory, retry_url):
    await agent_client.post(retry_url)
    await agent_client.post(retry_url)

    assert len(await factory.load_rows(OutboxEntry)) == 1


async def test_retry_goes_to_the_current_requester(agent_client, factory, store, ticket, retry_url):
    requester = await factory.create_requester(store, contact="new@example.com")
    await agent_client.patch(f"/tickets/{ticket.id}", json={"requesterId": str(requester.id)})

    await agent_client.post(retry_url)

    assert [row.recipient for row in await factory.load_rows(OutboxEntry)] == ["new@example.com"]


async def test_note_cannot_be_retried(agent_client, ticket):
    note = (await send_message(agent_client, ticket, kind="note")).json()

    assert (await agent_client.post(f"/messages/{note['id']}/retry")).status_code == 409
