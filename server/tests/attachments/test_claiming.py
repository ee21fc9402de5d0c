from datetime import timedelta
from types import SimpleNamespace

import pytest

from counterdesk.attachments.incoming_files import prune_expired_uploads
from counterdesk.attachments.rules import MAX_UPLOAD_BYTES
from counterdesk.models.attachment import Attachment
from counterdesk.models.base import get_current_time
from tests.support.api import list_messages, send_message
from tests.support.intake import list_stored_files, upload_file


@pytest.fixture
def age_uploads(factory):
    async def set_age(**age):
        for attachment in await factory.load_rows(Attachment):
            await factory.update_row(attachment, created_at=get_current_time() - timedelta(**age))

    return set_age


async def upload_and_get_id(client, *file):
    return (await upload_file(client, *file)).json()["id"]


async def test_message_lists_attachments_in_the_order_given(agent_client, ticket):
    first_id = await upload_and_get_id(agent_client, "a.png")
    second_id = await upload_and_get_id(agent_client, "b.png")

    response = await send_message(agent_client, ticket, attachmentIds=[second_id, first_id])

    assert [item["fileName"] for item in response.json()["attachments"]] == ["b.png", "a.png"]


async def test_colleagues_upload_cannot_be_claimed(agent_client, other_agent_client, ticket):
    attachment_id = await upload_and_get_id(other_agent_client)

    response = await send_message(agent_client, ticket, attachmentIds=[attachment_id])

    assert response.json()["code"] == "attachment_expired"


async def test_expired_upload_stores_no_message(agent_client, ticket, age_uploads):
    attachment_id = await upload_and_get_id(agent_client)
    await age_uploads(hours=25)

    response = await send_message(agent_client, ticket, attachmentIds=[attachment_id])

    assert response.json()["code"] == "attachment_expired"
    assert len(await list_messages(agent_client, ticket)) == 1


async def test_total_size_of_a_message_is_limited(agent_client, ticket):
    content = bytes(MAX_UPLOAD_BYTES // 2 + 1)
    attachment_ids = [await upload_and_get_id(agent_client, "a.png", content) for _ in range(2)]

    response = await send_message(agent_client, ticket, attachmentIds=attachment_ids)

    assert response.status_code == 413


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
async def test_pruning_deletes_an_unclaimed_upload_after_a_day(
    agent_client, context, factory, age_uploads, age_hours, expected_count
):
    await upload_file(agent_client)
    await age_uploads(hours=age_hours)

    await prune_expired_uploads(context)

    assert len(await factory.load_rows(Attachment)) == expected_count
    assert len(list_stored_files(context.settings)) == expected_count


async def test_pruning_keeps_a_claimed_file(agent_client, ticket, context, age_uploads):
    await send_message(agent_client, ticket, attachmentIds=[await upload_and_get_id(agent_client)])
    await age_uploads(days=400)

    await prune_expired_uploads(context)

    assert len(list_stored_files(context.settings)) == 1


async def test_pruning_deletes_the_file_of_an_interrupted_upload(
    agent_client, context, age_uploads, monkeypatch
):
    def fail_sync(_descriptor):
        raise OSError("No space left on device")

    monkeypatch.setattr("counterdesk.attachments.storage.os", SimpleNamespace(fsync=fail_sync))
    with pytest.raises(OSError, match="No space"):
        await upload_file(agent_client)
    await age_uploads(hours=25)

    await prune_expired_uploads(context)

    assert list_stored_files(context.settings) == []
