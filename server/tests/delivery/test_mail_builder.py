from email.utils import parseaddr

import pytest

from counterdesk.delivery.rules import format_reply_subject, limit_references
from tests.support.api import send_message
from tests.support.intake import PHOTO, upload_file


@pytest.fixture
def receive_reply(agent_client, smtp_receiver, deliver_replies):
    async def send_and_receive(ticket, *arguments, **fields):
        (await send_message(agent_client, ticket, *arguments, **fields)).raise_for_status()
        await deliver_replies()
        return smtp_receiver.mails[-1]

    return send_and_receive


async def test_mail_names_the_agent_and_the_ticket(receive_reply, ticket):
    mail = await receive_reply(ticket, "Turn it off, then on.")

    assert parseaddr(mail["From"]) == ("Test Agent (Counterdesk Support)", "support@example.com")
    assert mail["Subject"] == "Re: Printer offline [#1]"
    assert mail.get_content().splitlines() == [
        "Turn it off, then on.",
        "",
        "-- ",
        "Test Agent",
        "Counterdesk Support",
        "Ticket #1",
    ]


async def test_reply_to_is_the_stores_inbound_address(receive_reply, ticket, factory, store):
    await factory.update_row(store, inbound_address="store-a@example.com")

    mail = await receive_reply(ticket)

    assert parseaddr(mail["Reply-To"])[1] == "store-a@example.com"


@pytest.mark.parametrize(
    "subject",
    ["Касса не печатает " * 10 + "чек", "x" * 200, "=?utf-8?q?a=0D=0ABcc:_b@example.com?="],
)
async def test_subject_arrives_as_written(receive_reply, factory, store, subject):
    mail = await receive_reply(await factory.create_ticket(store, subject=subject))

    assert mail["Subject"] == f"Re: {subject} [#1]"
    assert mail["Bcc"] is None


async def test_long_line_of_any_script_arrives_whole(receive_reply, ticket, smtp_receiver):
    mail = await receive_reply(ticket, "再起動してください 🙂" * 500)

    assert mail.get_content().splitlines()[0] == "再起動してください 🙂" * 500
    assert smtp_receiver.envelopes[0].content.isascii()


async def test_long_message_id_is_referenced_unchanged(
    receive_reply, factory, ticket, smtp_receiver
):
    message_id = "a" * 120 + "@example.com"
    await factory.add_requester_message(ticket, mail_message_id=message_id)

    await receive_reply(ticket)

    assert f"In-Reply-To: <{message_id}>\r\n".encode() in smtp_receiver.envelopes[0].content


@pytest.mark.parametrize(
    ("contact", "expected_recipient"),
    [("owner@bücher.example", "owner@xn--bcher-kva.example"), ("jö@example.com", "jö@example.com")],
)
async def test_international_address_is_delivered(
    receive_reply, factory, store, smtp_receiver, contact, expected_recipient
):
    requester = await factory.create_requester(store, contact=contact)

    await receive_reply(await factory.create_ticket(store, requester=requester))

    assert smtp_receiver.envelopes[0].rcpt_tos == [expected_recipient]


async def test_attachment_leaves_with_its_name(receive_reply, agent_client, ticket):
    upload = await upload_file(agent_client, "Kassenbild ü.png")

    mail = await receive_reply(ticket, attachmentIds=[upload.json()["id"]])

    [part] = mail.iter_attachments()
    assert (part.get_filename(), part.get_content()) == ("Kassenbild ü.png", PHOTO)


def test_subject_has_one_prefix_and_one_ticket_number():
    assert format_reply_subject("RE: Re: Printer offline [#7]", 9) == "Re: Printer offline [#9]"


def test_long_reference_chain_keeps_its_first_and_last_ids():
    references = limit_references([str(number) for number in range(500)])

    assert (len(references), references[0], references[-1]) == (100, "0", "499")
