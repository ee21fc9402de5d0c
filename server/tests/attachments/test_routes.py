import pytest

from counterdesk.attachments.rules import MAX_UPLOAD_BYTES
from tests.support.api import get_invalid_fields, send_message
from tests.support.intake import PHOTO, list_stored_files, upload_file


async def attach_to_ticket(client, ticket, *file):
    attachment_id = (await upload_file(client, *file)).json()["id"]
    (await send_message(client, ticket, attachmentIds=[attachment_id])).raise_for_status()
    return f"/attachments/{attachment_id}"


async def test_colleague_downloads_a_sent_file(agent_client, other_agent_client, ticket):
    url = await attach_to_ticket(agent_client, ticket)

    response = await other_agent_client.get(url)

    assert (response.content, response.headers["content-type"]) == (PHOTO, "image/png")


async def test_file_of_another_store_is_not_found(agent_client, lead_client, factory, other_store):
    url = await attach_to_ticket(lead_client, await factory.create_ticket(other_store))

    assert (await agent_client.get(url)).status_code == 404


async def test_unsent_upload_is_visible_to_its_uploader_alone(agent_client, other_agent_client):
    url = f"/attachments/{(await upload_file(agent_client)).json()['id']}"

    assert (await agent_client.get(url)).status_code == 200
    assert (await other_agent_client.get(url)).status_code == 404


@pytest.mark.parametrize("content_type", ["text/html", "image/svg+xml", "application/xhtml+xml"])
async def test_active_content_is_served_as_a_binary_download(agent_client, ticket, content_type):
    url = await attach_to_ticket(agent_client, ticket, "page.html", b"<script>", content_type)

    headers = (await agent_client.get(url)).headers

    assert headers["content-type"] == "application/octet-stream"
    assert headers["content-disposition"].startswith("attachment")
    assert headers["x-content-type-options"] == "nosniff"


async def test_file_is_stored_under_a_generated_name(agent_client, settings):
    attachment = (await upload_file(agent_client, "../../photo.png")).json()

    assert [path.name for path in list_stored_files(settings)] == [
        attachment["id"].replace("-", "")
    ]


async def test_percent_encoded_file_name_is_decoded(agent_client):
    response = await upload_file(agent_client, "caf%C3%A9%20till.png")

    assert response.json()["fileName"] == "café till.png"


async def test_upload_at_the_limit_is_accepted(agent_client):
    response = await upload_file(agent_client, content=bytes(MAX_UPLOAD_BYTES))

    assert response.json()["sizeBytes"] == MAX_UPLOAD_BYTES


@pytest.mark.parametrize("size_bytes", [MAX_UPLOAD_BYTES + 1, 2 * MAX_UPLOAD_BYTES])
async def test_upload_past_the_limit_names_it_and_stores_nothing(
    agent_client, settings, size_bytes
):
    response = await upload_file(agent_client, content=bytes(size_bytes))

    assert response.status_code == 413
    assert "25 MB" in response.json()["detail"]
    assert list_stored_files(settings) == []


async def test_upload_without_a_file_names_the_field(agent_client):
    response = await agent_client.post("/attachments", json={})

    assert get_invalid_fields(response) == ["file"]


async def test_upload_without_a_token_is_refused(client):
    assert (await upload_file(client)).status_code == 401
