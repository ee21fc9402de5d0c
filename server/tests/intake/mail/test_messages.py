"""What staff see of a mail."""

import asyncio

import pytest

from counterdesk.intake.mail.limits import MAX_MAIL_BYTES
from counterdesk.models.message import Message
from tests.support.api import list_tickets
from tests.support.intake import (
    PHOTO,
    build_raw_mail,
    get_newest_message,
    list_stored_files,
    post_mail,
)


async def get_full_text(client, message):
    return (await client.get(f"/messages/{message['id']}/full-text")).json()["text"]


async def test_mail_opens_a_ticket_for_its_sender(client, agent_client, store):
    await post_mail(client, store, build_raw_mail())

    [ticket] = await list_tickets(agent_client)
    assert (ticket["subject"], ticket["requesterName"], ticket["requesterContact"]) == (
        "Printer offline",
        "Test Owner",
        "owner@example.com",
    )


async def test_original_mail_can_be_downloaded(client, agent_client, store):
    raw_mail = build_raw_mail()
    message = await get_newest_message(agent_client, await post_mail(client, store, raw_mail))

    response = await agent_client.get(f"/attachments/{message['originalMail']['id']}")

    assert response.content == raw_mail


async def test_quoted_history_is_folded_and_kept(client, agent_client, store):
    text = "Fixed.\n\nOn 3 May 2026 at 10:15, Support wrote:\n> Restart it."
    response = await post_mail(client, store, build_raw_mail(text, subject="Re: Printer"))

    message = await get_newest_message(agent_client, response)

    assert (message["body"], message["hiddenTextKind"]) == ("Fixed.", "quoted")
    assert await get_full_text(agent_client, message) == text


async def test_answers_between_quoted_lines_stay_readable_and_searchable(
    client, agent_client, store
):
    text = "On 3 May 2026, Support wrote:\n> Which till?\nTill seven\n> Which code?\nE42"
    response = await post_mail(client, store, build_raw_mail(text, subject="Re: Printer"))

    assert (await get_newest_message(agent_client, response))["body"] == text
    assert len(await list_tickets(agent_client, query="till seven")) == 1


async def test_empty_subject_and_text_get_placeholders(client, agent_client, store):
    await post_mail(client, store, build_raw_mail("", subject=None))

    [ticket] = await list_tickets(agent_client)
    assert (ticket["subject"], ticket["lastMessageSnippet"]) == ("(No subject)", "(No text)")


async def test_long_text_is_cut_and_stays_readable(client, agent_client, store):
    text = "x" * 10_000 + "\nlast line"
    response = await post_mail(client, store, build_raw_mail(text))

    message = await get_newest_message(agent_client, response)

    assert (len(message["body"]), message["hiddenTextKind"]) == (10_000, "truncated")
    assert await get_full_text(agent_client, message) == text


async def test_long_subject_is_cut_and_stays_readable(client, agent_client, store):
    response = await post_mail(client, store, build_raw_mail("Text", subject="s" * 300))

    message = await get_newest_message(agent_client, response)

    assert await get_full_text(agent_client, message) == "s" * 300 + "\n\nText"


async def test_damaged_attachment_is_marked_and_the_rest_is_kept(client, agent_client, store):
    files = [("broken.png", b"abcdef", "image/png"), ("whole.png", PHOTO, "image/png")]
    raw_mail = build_raw_mail(files=files).replace(b"YWJjZGVm", b"Y!*~")

    message = await get_newest_message(agent_client, await post_mail(client, store, raw_mail))

    assert [item["isDamaged"] for item in message["attachments"]] == [True, False]


async def test_repeat_with_added_headers_is_dropped(client, store):
    raw_mail = build_raw_mail()
    first_response = await post_mail(client, store, raw_mail)

    response = await post_mail(client, store, b"Received: by mx.example.com\r\n" + raw_mail)

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_concurrent_repeats_without_a_message_id_store_one_message(client, factory, store):
    raw_mail = build_raw_mail(message_id=None)

    await asyncio.gather(*(post_mail(client, store, raw_mail) for _ in range(8)))

    assert len(await factory.load_rows(Message)) == 1
    assert len(list_stored_files(factory.context.settings)) == 1


@pytest.mark.parametrize(
    "difference",
    [{"sender": "other@example.com"}, {"subject": "Other"}, {"files": [("a", PHOTO, "image/png")]}],
)
async def test_different_mail_with_the_same_message_id_is_kept(client, store, difference):
    await post_mail(client, store, build_raw_mail(message_id="<1@x>", **difference))

    response = await post_mail(client, store, build_raw_mail(message_id="<1@x>"))

    assert response.status_code == 201


async def test_mail_without_a_sender_is_refused_and_leaves_no_file(client, store, settings):
    response = await post_mail(client, store, build_raw_mail(sender=None))

    assert (response.status_code, list_stored_files(settings)) == (422, [])


async def test_mail_past_the_size_limit_names_it(client, store):
    response = await post_mail(client, store, bytes(MAX_MAIL_BYTES + 1))

    assert response.status_code == 413
    assert "40 MB" in response.json()["detail"]


async def test_mail_past_the_attachment_limit_names_it(client, store):
    raw_mail = build_raw_mail(files=[("a.png", PHOTO, "image/png")] * 201)

    response = await post_mail(client, store, raw_mail)

    assert response.status_code == 413
    assert "200 attachments" in response.json()["detail"]
