import base64
import json

import pytest
from standardwebhooks import Webhook

from tests.support.api import list_messages, send_message
from tests.support.intake import PHOTO, upload_file


async def test_reply_is_posted_with_a_valid_signature(
    agent_client, webhook_ticket, webhook_receiver, webhook_secret, deliver_replies
):
    reply = (await send_message(agent_client, webhook_ticket, "Restart it.")).json()

    await deliver_replies()

    [(headers, body)] = webhook_receiver.requests
    assert Webhook(webhook_secret).verify(body, headers) == {
        "type": "reply.created",
        "timestamp": reply["createdAt"],
        "data": {
            "ticketId": str(webhook_ticket.id),
            "ticketNumber": 1,
            "subject": "Printer offline",
            "requesterContact": "owner@example.com",
            "messageId": reply["id"],
            "authorName": "Test Agent",
            "body": "Restart it.",
            "attachments": [],
        },
    }


async def test_attachment_is_in_the_payload(
    agent_client, webhook_ticket, webhook_receiver, deliver_replies
):
    upload = await upload_file(agent_client)
    await send_message(agent_client, webhook_ticket, attachmentIds=[upload.json()["id"]])

    await deliver_replies()

    [attachment] = json.loads(webhook_receiver.requests[0][1])["data"]["attachments"]
    assert attachment["fileName"] == "photo.png"
    assert base64.b64decode(attachment["contentBase64"]) == PHOTO


@pytest.mark.parametrize(
    ("status_code", "expected_state"),
    [(200, "sent"), (307, "failed"), (404, "failed"), (429, "queued"), (503, "queued")],
)
async def test_status_of_the_one_request_decides_the_delivery_state(
    agent_client, webhook_ticket, webhook_receiver, deliver_replies, status_code, expected_state
):
    webhook_receiver.status_code = status_code
    await send_message(agent_client, webhook_ticket)

    await deliver_replies()

    assert len(webhook_receiver.requests) == 1
    assert (await list_messages(agent_client, webhook_ticket))[0]["deliveryState"] == expected_state


async def test_retry_keeps_the_webhook_id(
    agent_client, webhook_ticket, webhook_receiver, deliver_replies
):
    webhook_receiver.status_code = 500
    reply = (await send_message(agent_client, webhook_ticket)).json()

    await deliver_replies()
    await deliver_replies()

    assert [headers["webhook-id"] for headers, _ in webhook_receiver.requests] == [reply["id"]] * 2


async def test_reply_fails_when_the_store_has_no_webhook(
    agent_client, webhook_ticket, deliver_replies
):
    await send_message(agent_client, webhook_ticket)

    await deliver_replies()

    reply = (await list_messages(agent_client, webhook_ticket))[0]
    assert reply["deliveryError"] == "Store A has no webhook address set up."


async def test_moved_ticket_is_still_posted_to_its_origin_store(
    lead_client, webhook_ticket, other_store, webhook_receiver, deliver_replies
):
    move = await lead_client.patch(
        f"/tickets/{webhook_ticket.id}", json={"storeId": str(other_store.id)}
    )
    move.raise_for_status()
    await send_message(lead_client, webhook_ticket)

    await deliver_replies()

    assert len(webhook_receiver.requests) == 1
