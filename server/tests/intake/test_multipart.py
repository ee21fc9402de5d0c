import json

import pytest

from counterdesk.attachments.rules import MAX_UPLOAD_BYTES
from tests.support.api import get_invalid_fields
from tests.support.intake import (
    PHOTO,
    build_request,
    get_intake_headers,
    get_newest_message,
    list_stored_files,
    post_request_with_files,
)

PHOTO_FILE = ("error.png", PHOTO, "image/png")
FORM_FIELDS = {"subject": "Printer offline", "body": "Red light.\r\nNo paper.", "ticketNumber": ""}


async def post_form(client, store, fields, file_field="files"):
    return await client.post(
        "/intake", data=fields, files={file_field: PHOTO_FILE}, headers=get_intake_headers(store)
    )


async def test_files_are_attached_in_order(client, agent_client, store):
    response = await post_request_with_files(
        client, store, [PHOTO_FILE, ("till.log", b"E42", "text/plain")]
    )

    message = await get_newest_message(agent_client, response)
    assert [item["fileName"] for item in message["attachments"]] == ["error.png", "till.log"]


async def test_payload_can_be_a_file_part(client, store):
    payload = ("request.json", json.dumps(build_request()), "application/json")

    response = await client.post(
        "/intake", files={"payload": payload}, headers=get_intake_headers(store)
    )

    assert response.status_code == 201


async def test_repeat_stores_no_second_copy_of_a_file(client, store, settings):
    for _ in range(2):
        await post_request_with_files(client, store, [PHOTO_FILE], externalId="case-1")

    assert len(list_stored_files(settings)) == 1


async def test_refused_request_leaves_no_file(client, store, settings):
    response = await post_request_with_files(client, store, [PHOTO_FILE], ticketNumber=99)

    assert (response.status_code, list_stored_files(settings)) == (404, [])


@pytest.mark.parametrize("field", ["file", "files[]", "attachments"])
async def test_file_can_have_any_field_name(client, agent_client, store, field):
    response = await post_form(client, store, {"payload": json.dumps(build_request())}, field)

    message = await get_newest_message(agent_client, response)
    assert [item["fileName"] for item in message["attachments"]] == ["error.png"]


async def test_only_text_field_is_the_json_whatever_its_name(client, store):
    response = await post_form(client, store, {"data": json.dumps(build_request())})

    assert response.status_code == 201


@pytest.mark.parametrize(
    "requester_fields",
    [
        {"requester": '{"name": "Test Owner", "contact": "owner@example.com"}'},
        {"requester.name": "Test Owner", "requester.contact": "owner@example.com"},
        {"requester[name]": "Test Owner", "requester[contact]": "owner@example.com"},
        {"requesterName": "Test Owner", "requesterContact": "owner@example.com"},
    ],
)
async def test_request_can_be_sent_field_by_field(client, agent_client, store, requester_fields):
    response = await post_form(client, store, FORM_FIELDS | requester_fields)

    message = await get_newest_message(agent_client, response)
    assert (message["authorName"], message["body"]) == ("Test Owner", "Red light.\nNo paper.")


async def test_missing_form_fields_are_named(client, store):
    response = await post_form(client, store, FORM_FIELDS)

    assert get_invalid_fields(response) == ["requester.name", "requester.contact"]


async def test_eleventh_file_is_refused(client, store):
    response = await post_request_with_files(client, store, [PHOTO_FILE] * 11)

    assert get_invalid_fields(response) == ["files"]


async def test_files_past_the_total_size_are_refused(client, store):
    large_file = ("video.mp4", bytes(MAX_UPLOAD_BYTES), "video/mp4")

    response = await post_request_with_files(client, store, [large_file, PHOTO_FILE])

    assert response.status_code == 413
