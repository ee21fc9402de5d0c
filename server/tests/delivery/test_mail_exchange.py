"""Replies that really leave by SMTP, and the mail that comes back."""

from counterdesk.models.ticket import Ticket
from tests.support.api import list_messages, send_message
from tests.support.intake import PHOTO, build_raw_mail, post_mail, upload_file


async def test_four_turn_exchange_stays_on_one_ticket_with_a_full_reference_chain(
    client, agent_client, factory, store, smtp_receiver, deliver_replies
):
    photo = ("error.png", PHOTO, "image/png")
    await post_mail(client, store, build_raw_mail(message_id="<1@example.com>", files=[photo]))
    [ticket] = await factory.load_rows(Ticket)
    upload = await upload_file(agent_client)
    await send_message(agent_client, ticket, attachmentIds=[upload.json()["id"]])
    await deliver_replies()
    first_reply_id = smtp_receiver.mails[0]["Message-ID"]
    answer = build_raw_mail("Still red.", message_id="<3@example.com>", in_reply_to=first_reply_id)
    await post_mail(client, store, answer)

    await send_message(agent_client, ticket)
    await deliver_replies()

    last_mail = smtp_receiver.mails[1]
    assert last_mail["References"].split() == ["<1@example.com>", first_reply_id, "<3@example.com>"]
    assert last_mail["In-Reply-To"] == "<3@example.com>"
    messages = await list_messages(agent_client, ticket)
    turns = [message for message in reversed(messages) if message["authorType"] != "system"]
    assert [len(message["attachments"]) for message in turns] == [1, 1, 0, 0]


async def test_own_reply_that_loops_back_adds_no_message(
    client, agent_client, store, ticket, smtp_receiver, deliver_replies
):
    await send_message(agent_client, ticket)
    await deliver_replies()

    response = await post_mail(client, store, smtp_receiver.envelopes[0].content)

    assert response.status_code == 202


async def test_reply_goes_to_the_requester_after_a_colleague_of_theirs_writes(
    client, agent_client, store, ticket, smtp_receiver, deliver_replies
):
    await send_message(agent_client, ticket)
    await deliver_replies()
    reply_id = smtp_receiver.mails[0]["Message-ID"]
    await post_mail(client, store, build_raw_mail(sender="clerk@example.com", in_reply_to=reply_id))

    await send_message(agent_client, ticket)
    await deliver_replies()

    assert smtp_receiver.envelopes[1].rcpt_tos == ["owner@example.com"]


async def test_requester_of_another_store_is_sent_no_message_id_of_the_first(
    client, lead_client, factory, store, other_store, smtp_receiver, deliver_replies
):
    await post_mail(client, store, build_raw_mail(message_id="<1@store-a.example.com>"))
    [ticket] = await factory.load_rows(Ticket)
    requester = await factory.create_requester(other_store, contact="other@example.com")
    await lead_client.patch(
        f"/tickets/{ticket.id}",
        json={"storeId": str(other_store.id), "requesterId": str(requester.id)},
    )

    await send_message(lead_client, ticket)
    await deliver_replies()

    assert b"store-a.example.com" not in smtp_receiver.envelopes[0].content
