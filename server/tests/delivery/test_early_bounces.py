"""A bounce that arrives while the reply's outbox entry still exists."""

from functools import partial

import pytest

from counterdesk.delivery.outbox_handlers import send_reply_entry
from counterdesk.models.outbox import OutboxKind
from tests.support.api import list_messages, send_message
from tests.support.intake import build_raw_bounce, get_reply_message_id, post_mail
from tests.support.outbox import drain_outbox


@pytest.fixture
async def reply(agent_client, ticket):
    return (await send_message(agent_client, ticket)).json()


@pytest.fixture
def post_bounce(client, store, reply):
    return lambda: post_mail(client, store, build_raw_bounce(get_reply_message_id(reply)))


async def test_bounce_during_the_send_is_not_overwritten_by_its_success(
    agent_client, context, ticket, post_bounce
):
    async def send_and_bounce(_settings, _reply):
        await post_bounce()

    await drain_outbox(context, OutboxKind.MAIL, partial(send_reply_entry, send_and_bounce))

    assert (await list_messages(agent_client, ticket))[0]["deliveryState"] == "failed"


async def test_retry_after_an_early_bounce_goes_to_the_current_requester_alone(
    agent_client, factory, store, ticket, reply, post_bounce, smtp_receiver, deliver_replies
):
    await post_bounce()
    requester = await factory.create_requester(store, contact="new@example.com")
    await agent_client.patch(f"/tickets/{ticket.id}", json={"requesterId": str(requester.id)})

    await agent_client.post(f"/messages/{reply['id']}/retry")
    await deliver_replies()

    assert [envelope.rcpt_tos for envelope in smtp_receiver.envelopes] == [["new@example.com"]]
