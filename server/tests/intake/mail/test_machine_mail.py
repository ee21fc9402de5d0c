"""Auto-replies and bounces."""

import pytest

from counterdesk.models.notification import DeviceToken
from counterdesk.models.outbox import OutboxEntry, OutboxKind
from tests.support.api import get_ticket, list_messages, send_message
from tests.support.intake import (
    build_raw_bounce,
    build_raw_mail,
    get_newest_message,
    get_reply_message_id,
    post_mail,
)


@pytest.fixture
async def count_pushes(factory, agent):
    auth_session = await factory.create_auth_session(agent)
    await factory.add_row(
        DeviceToken(user_id=agent.id, auth_session_id=auth_session.id, token="t", platform="ios")
    )

    async def count():
        return len(await factory.load_rows(OutboxEntry, OutboxEntry.kind == OutboxKind.PUSH))

    return count


async def list_delivery_states(client, ticket):
    messages = await list_messages(client, ticket)
    return [message["deliveryState"] for message in reversed(messages) if message["deliveryState"]]


async def test_out_of_office_is_shown_without_reopening_pushing_or_answering(
    client, agent_client, factory, store, ticket, reply_message_id, count_pushes
):
    raw_mail = build_raw_mail("Away.", in_reply_to=reply_message_id, auto_submitted="auto-replied")

    message = await get_newest_message(agent_client, await post_mail(client, store, raw_mail))

    assert message["isAutoReply"] is True
    assert (await get_ticket(agent_client, ticket))["status"] == "pending"
    assert await count_pushes() == 0
    assert len(await factory.load_rows(OutboxEntry, OutboxEntry.kind == OutboxKind.MAIL)) == 1


async def test_out_of_office_that_references_nothing_does_not_push(client, store, count_pushes):
    await post_mail(client, store, build_raw_mail(subject="Automatic reply: Printer offline"))

    assert await count_pushes() == 0


async def test_monitoring_alert_opens_a_ticket_and_pushes(client, store, count_pushes):
    await post_mail(client, store, build_raw_mail(auto_submitted="auto-generated"))

    assert await count_pushes() == 1


async def test_bounce_fails_the_reply_with_the_reason(
    client, agent_client, store, ticket, reply_message_id
):
    response = await post_mail(client, store, build_raw_bounce(reply_message_id))

    reply = (await list_messages(agent_client, ticket))[0]
    assert response.status_code == 202
    assert (reply["deliveryState"], reply["deliveryError"]) == (
        "failed",
        "The address doesn't exist. (550 5.1.1 User unknown)",
    )


async def test_bounce_spares_the_earlier_replies_that_it_references(
    client, agent_client, store, ticket, reply_message_id
):
    second_id = get_reply_message_id((await send_message(agent_client, ticket)).json())

    await post_mail(client, store, build_raw_bounce(second_id, references=reply_message_id))

    assert await list_delivery_states(agent_client, ticket) == ["queued", "failed"]


async def test_delay_warning_fails_nothing(client, agent_client, store, ticket, reply_message_id):
    await post_mail(client, store, build_raw_bounce(reply_message_id, action="delayed"))

    assert await list_delivery_states(agent_client, ticket) == ["queued"]


async def test_bounce_under_another_stores_key_fails_nothing(
    client, agent_client, other_store, ticket, reply_message_id
):
    await post_mail(client, other_store, build_raw_bounce(reply_message_id))

    assert await list_delivery_states(agent_client, ticket) == ["queued"]


async def test_bounce_cannot_fail_a_requesters_message(client, agent_client, store, ticket):
    [request] = await list_messages(agent_client, ticket)

    await post_mail(client, store, build_raw_bounce(get_reply_message_id(request)))

    assert await list_delivery_states(agent_client, ticket) == []


async def test_repeated_bounce_does_not_fail_the_retried_reply(client, agent_client, store, ticket):
    reply = (await send_message(agent_client, ticket)).json()
    raw_bounce = build_raw_bounce(get_reply_message_id(reply))
    await post_mail(client, store, raw_bounce)
    await agent_client.post(f"/messages/{reply['id']}/retry")

    await post_mail(client, store, raw_bounce)

    assert await list_delivery_states(agent_client, ticket) == ["queued"]
