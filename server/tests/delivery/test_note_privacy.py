"""A note and its attachment hold a marker, which must reach no requester."""

import base64
import uuid

from counterdesk.models.outbox import OutboxEntry, OutboxKind
from tests.support.api import send_message
from tests.support.intake import get_intake_headers, post_request, upload_file

MARKER = "STAFF-ONLY-1"
ENCODED_MARKER = base64.b64encode(MARKER.encode())


async def add_marked_note(client, ticket):
    upload = await upload_file(client, f"{MARKER}.txt", MARKER.encode(), "text/plain")
    response = await send_message(
        client, ticket, MARKER, kind="note", attachmentIds=[upload.json()["id"]]
    )
    return response.raise_for_status().json()


def has_marker(content):
    return MARKER.encode() in content or ENCODED_MARKER in content


async def test_note_is_in_no_mail(agent_client, ticket, smtp_receiver, deliver_replies):
    await add_marked_note(agent_client, ticket)
    await send_message(agent_client, ticket)

    await deliver_replies()

    assert [has_marker(envelope.content) for envelope in smtp_receiver.envelopes] == [False]


async def test_note_is_in_no_webhook(
    agent_client, webhook_ticket, webhook_receiver, deliver_replies
):
    await add_marked_note(agent_client, webhook_ticket)
    await send_message(agent_client, webhook_ticket)

    await deliver_replies()

    assert [has_marker(body) for _, body in webhook_receiver.requests] == [False]


async def test_note_is_not_sent_even_if_it_was_queued(
    agent_client, ticket, factory, smtp_receiver, deliver_replies
):
    note = await add_marked_note(agent_client, ticket)
    await factory.add_row(
        OutboxEntry(
            kind=OutboxKind.MAIL,
            recipient="owner@example.com",
            message_id=uuid.UUID(note["id"]),
            origin_store_id=ticket.store_id,
        )
    )

    await deliver_replies()

    assert smtp_receiver.envelopes == []


async def test_note_is_in_no_intake_response(agent_client, client, store, ticket):
    await add_marked_note(agent_client, ticket)

    response = await post_request(client, store, ticketNumber=ticket.number)

    assert set(response.json()) == {"ticketId", "ticketNumber", "messageId"}
    assert not has_marker(response.content)


async def test_intake_key_cannot_download_a_notes_attachment(agent_client, client, store, ticket):
    [attachment] = (await add_marked_note(agent_client, ticket))["attachments"]

    response = await client.get(
        f"/attachments/{attachment['id']}", headers=get_intake_headers(store)
    )

    assert response.status_code == 401


async def test_notes_attachment_cannot_be_reused_in_a_reply(agent_client, ticket):
    [attachment] = (await add_marked_note(agent_client, ticket))["attachments"]

    response = await send_message(agent_client, ticket, attachmentIds=[attachment["id"]])

    assert response.json()["code"] == "attachment_expired"
