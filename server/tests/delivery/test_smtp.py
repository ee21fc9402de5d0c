import asyncio

from pydantic import AnyUrl

from counterdesk.delivery.outbox_handlers import send_mail_entry
from counterdesk.delivery.rules import RETRY_DELAYS_SECONDS
from counterdesk.delivery.smtp import create_smtp_client
from counterdesk.models.outbox import OutboxEntry, OutboxKind
from tests.support.api import list_messages, send_message
from tests.support.intake import list_stored_files, upload_file
from tests.support.outbox import drain_outbox


async def get_delivery(client, ticket):
    reply = (await list_messages(client, ticket))[0]
    return reply["deliveryState"], reply["deliveryError"]


async def test_accepted_reply_is_marked_sent(agent_client, ticket, smtp_receiver, deliver_replies):
    await send_message(agent_client, ticket)

    await deliver_replies()

    assert [envelope.rcpt_tos for envelope in smtp_receiver.envelopes] == [["owner@example.com"]]
    assert await get_delivery(agent_client, ticket) == ("sent", None)


async def test_concurrent_repeats_of_a_send_give_one_mail(
    agent_client, ticket, smtp_receiver, context
):
    client_message_id = "0f8fad5b-d9cb-469f-a165-70867728950e"
    await asyncio.gather(
        *(send_message(agent_client, ticket, clientMessageId=client_message_id) for _ in range(5))
    )

    await asyncio.gather(
        *(drain_outbox(context, OutboxKind.MAIL, send_mail_entry) for _ in range(4))
    )

    assert len(smtp_receiver.mails) == 1


async def test_permanent_refusal_fails_the_reply_with_the_reason(
    agent_client, ticket, smtp_receiver, deliver_replies
):
    smtp_receiver.recipient_response = "550 No such user"
    await send_message(agent_client, ticket)

    await deliver_replies()

    assert await get_delivery(agent_client, ticket) == (
        "failed",
        "The mail server refused owner@example.com: 550 No such user",
    )


async def test_temporary_refusal_is_retried_with_the_same_message_id(
    agent_client, ticket, smtp_receiver, deliver_replies
):
    smtp_receiver.data_response = "451 Try again later"
    await send_message(agent_client, ticket)
    await deliver_replies()
    smtp_receiver.data_response = "250 OK"

    await deliver_replies()

    first_attempt, second_attempt = smtp_receiver.mails
    assert first_attempt["Message-ID"] == second_attempt["Message-ID"]
    assert await get_delivery(agent_client, ticket) == ("sent", None)


async def test_reply_stays_queued_while_the_server_is_unreachable(
    agent_client, ticket, deliver_replies
):
    await send_message(agent_client, ticket)

    await deliver_replies()

    assert await get_delivery(agent_client, ticket) == ("queued", None)


async def test_reply_fails_after_the_last_retry(agent_client, ticket, factory, deliver_replies):
    await send_message(agent_client, ticket)

    for _ in range(len(RETRY_DELAYS_SECONDS) + 1):
        await deliver_replies()

    assert await get_delivery(agent_client, ticket) == (
        "failed",
        "The mail server couldn't be reached.",
    )
    assert await factory.load_rows(OutboxEntry) == []


async def test_failed_reply_is_delivered_when_staff_retry_it(
    agent_client, ticket, smtp_receiver, deliver_replies
):
    smtp_receiver.recipient_response = "550 No such user"
    reply = (await send_message(agent_client, ticket)).json()
    await deliver_replies()
    smtp_receiver.recipient_response = "250 OK"

    await agent_client.post(f"/messages/{reply['id']}/retry")
    await deliver_replies()

    assert await get_delivery(agent_client, ticket) == ("sent", None)


async def test_reply_is_not_sent_without_its_missing_file(
    agent_client, ticket, settings, smtp_receiver, deliver_replies
):
    attachment = (await upload_file(agent_client)).json()
    await send_message(agent_client, ticket, attachmentIds=[attachment["id"]])
    list_stored_files(settings)[0].unlink()

    await deliver_replies()

    assert smtp_receiver.mails == []


async def test_reply_to_a_contact_that_is_no_address_fails(
    agent_client, factory, store, deliver_replies
):
    requester = await factory.create_requester(store, contact="555 0100")
    ticket = await factory.create_ticket(store, requester=requester)
    await send_message(agent_client, ticket)

    await deliver_replies()

    assert await get_delivery(agent_client, ticket) == (
        "failed",
        "The requester has no email address.",
    )


def test_remote_server_must_offer_starttls(settings, monkeypatch):
    monkeypatch.setattr("aiosmtplib.SMTP", dict)
    settings.smtp_url = AnyUrl("smtp://user:secret@mail.example.com")

    assert create_smtp_client(settings)["start_tls"] is True
