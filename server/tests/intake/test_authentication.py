from datetime import timedelta

import pytest

from counterdesk.models.base import get_current_time
from counterdesk.models.rate_limit import RateLimitCounter
from tests.support.intake import post_request


@pytest.fixture
async def busy_store(factory, store):
    """A store that has one request left in this minute."""
    expires_at = get_current_time() + timedelta(minutes=1)
    await factory.add_row(
        RateLimitCounter(key=f"intake:{store.id}", attempt_count=599, expires_at=expires_at)
    )
    return store


@pytest.mark.parametrize("path", ["/intake", "/intake/email", "/attachments"])
async def test_wrong_credentials_are_refused_before_the_body_is_read(client, path):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"--part")
        yield b"--part"

    response = await client.post(
        path,
        content=stream_body(),
        headers={
            "Authorization": "Bearer wrong",
            "Content-Type": "multipart/form-data; boundary=part",
        },
    )

    assert (response.status_code, read_chunks) == (401, [])


async def test_staff_token_is_no_intake_key(agent_client):
    assert (await agent_client.post("/intake", json={})).status_code == 401


async def test_inactive_store_is_refused(client, factory, store):
    await factory.update_row(store, active=False)

    response = await post_request(client, store)

    assert (response.status_code, response.json()["code"]) == (403, "store_inactive")


async def test_request_601_of_a_minute_gets_retry_after(client, busy_store):
    (await post_request(client, busy_store)).raise_for_status()

    response = await post_request(client, busy_store)

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 60


async def test_rate_limit_of_one_store_spares_another(client, busy_store, other_store):
    await post_request(client, busy_store)

    assert (await post_request(client, other_store)).status_code == 201
