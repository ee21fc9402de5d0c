import asyncio
import time

from pydantic import SecretStr

from counterdesk.models.account import AuthSession
from counterdesk.models.notification import DevicePlatform, DeviceToken
from tests.support.events import record_events
from tests.support.login import get_profile, refresh_tokens, sign_in

SECONDS_PER_DAY = 24 * 60 * 60


async def revoke_tokens(client, tokens):
    return await client.post("/auth/revoke", data={"token": tokens["refresh_token"]})


async def rotate_tokens(client, tokens):
    return (await refresh_tokens(client, tokens)).raise_for_status().json()


async def test_refresh_gives_a_working_access_token(client, tokens):
    new_tokens = await rotate_tokens(client, tokens)

    assert (await get_profile(client, new_tokens)).status_code == 200


async def test_refresh_rotates_the_refresh_token(client, tokens):
    new_tokens = await rotate_tokens(client, tokens)

    assert new_tokens["refresh_token"] != tokens["refresh_token"]


async def test_retry_after_lost_response_gets_the_same_successor(client, tokens):
    lost_tokens = await rotate_tokens(client, tokens)

    retried_tokens = await rotate_tokens(client, tokens)

    assert retried_tokens["refresh_token"] == lost_tokens["refresh_token"]


async def test_concurrent_refreshes_agree_on_the_successor(client, tokens):
    results = await asyncio.gather(*(rotate_tokens(client, tokens) for _ in range(10)))

    assert len({result["refresh_token"] for result in results}) == 1


async def test_reuse_after_the_successor_was_used_revokes_the_session(client, tokens):
    newest_tokens = await rotate_tokens(client, await rotate_tokens(client, tokens))

    await refresh_tokens(client, tokens)

    assert (await refresh_tokens(client, newest_tokens)).json()["error"] == "invalid_grant"


async def test_unknown_refresh_token_is_rejected(client):
    response = await refresh_tokens(client, {"refresh_token": "unknown"})

    assert (response.status_code, response.json()["error"]) == (400, "invalid_grant")


async def test_session_expires_after_30_idle_days(client, tokens, time_machine):
    time_machine.move_to(time.time() + 30 * SECONDS_PER_DAY + 1)

    assert (await refresh_tokens(client, tokens)).json()["error"] == "invalid_grant"


async def test_refresh_extends_the_session(client, tokens, time_machine):
    time_machine.move_to(time.time() + 29 * SECONDS_PER_DAY)
    new_tokens = await rotate_tokens(client, tokens)
    time_machine.move_to(time.time() + 29 * SECONDS_PER_DAY)

    assert (await refresh_tokens(client, new_tokens)).status_code == 200


async def test_session_survives_a_change_of_secret_key(client, settings, tokens):
    settings.secret_key = SecretStr("another-secret-key-0123456789abcdef")

    new_tokens = await rotate_tokens(client, tokens)

    assert (await get_profile(client, new_tokens)).status_code == 200


async def test_revocation_ends_the_access_token(client, tokens):
    await revoke_tokens(client, tokens)

    assert (await get_profile(client, tokens)).status_code == 401


async def test_revoking_the_access_token_ends_the_session(client, tokens):
    await client.post("/auth/revoke", data={"token": tokens["access_token"]})

    assert (await refresh_tokens(client, tokens)).status_code == 400


async def test_revocation_accepts_the_token_from_before_a_lost_refresh(client, tokens):
    lost_tokens = await rotate_tokens(client, tokens)

    await revoke_tokens(client, tokens)

    assert (await refresh_tokens(client, lost_tokens)).json()["error"] == "invalid_grant"


async def test_revocation_keeps_other_devices_signed_in(client, tokens, recovery_codes):
    other_tokens = await sign_in(client, recovery_codes[0])

    await revoke_tokens(client, tokens)

    assert (await get_profile(client, other_tokens)).status_code == 200


async def test_revocation_deletes_the_device_token(client, factory, agent, tokens):
    [auth_session] = await factory.load_rows(AuthSession)
    await factory.add_row(
        DeviceToken(
            user_id=agent.id,
            auth_session_id=auth_session.id,
            token="device-token",
            platform=DevicePlatform.IOS,
        )
    )

    await revoke_tokens(client, tokens)

    assert await factory.load_rows(DeviceToken) == []


async def test_revocation_is_announced_to_sockets(client, factory, database_url, tokens):
    [auth_session] = await factory.load_rows(AuthSession)

    async with record_events(database_url) as events:
        await revoke_tokens(client, tokens)

    assert events == [{"type": "session.ended", "auth_session_id": str(auth_session.id)}]


async def test_revoking_an_unknown_token_succeeds(client):
    assert (await revoke_tokens(client, {"refresh_token": "unknown"})).status_code == 200
