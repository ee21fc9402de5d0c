import json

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


async def test_file_under_another_field_name_is_refused(client, store):
    response = await client.post(
        "/intake",
        data={"payload": json.dumps(build_request())},
        files={"photo": PHOTO_FILE},
        headers=get_intake_headers(store),
    )

    assert get_invalid_fields(response) == ["photo"]


async def test_eleventh_file_is_refused(client, store):
    response = await post_request_with_files(client, store, [PHOTO_FILE] * 11)

    assert get_invalid_fields(response) == ["files"]


async def test_files_past_the_total_size_are_refused(client, store):
    large_file = ("video.mp4", bytes(MAX_UPLOAD_BYTES), "video/mp4")

    response = await post_request_with_files(client, store, [large_file, PHOTO_FILE])

    assert response.status_code == 413
