import asyncio
import time

import pytest
from httpx2 import ASGITransport, AsyncClient

from counterdesk.auth.login_limits import get_client_network
from tests.support.login import get_field_error, submit_both_factors, submit_password

pytestmark = pytest.mark.usefixtures("account")


@pytest.fixture
def other_address_client(app):
    transport = ASGITransport(app, client=("192.0.2.1", 1234))
    return AsyncClient(transport=transport, base_url="http://localhost")


async def submit_wrong_passwords(client, count):
    return await asyncio.gather(*(submit_password(client, password="wrong") for _ in range(count)))


async def test_eight_wrong_passwords_block_the_account_at_that_address(client):
    await submit_wrong_passwords(client, 8)

    response = await submit_password(client)

    assert get_field_error(response) == "Too many wrong passwords. Try again in 15 minutes."


async def test_concurrent_guesses_stay_within_the_limit(client):
    responses = await submit_wrong_passwords(client, 30)

    assert [response.status_code for response in responses].count(422) == 8


async def test_stranger_cannot_lock_out_another_address(client, other_address_client):
    await submit_wrong_passwords(other_address_client, 9)

    assert (await submit_both_factors(client)).status_code == 303


async def test_address_is_limited_across_accounts(client):
    for index in range(50):
        await submit_password(client, email=f"user{index}@example.com")

    assert (await submit_password(client)).status_code == 429


async def test_correct_passwords_are_not_counted(client):
    responses = [await submit_password(client) for _ in range(9)]

    assert responses[-1].status_code == 303


async def test_limit_expires_after_15_minutes(client, time_machine):
    await submit_wrong_passwords(client, 9)
    time_machine.move_to(time.time() + 15 * 60 + 1)

    assert (await submit_password(client)).status_code == 303


async def test_wrong_codes_are_limited_across_addresses(client, other_address_client):
    for _ in range(5):
        await submit_both_factors(other_address_client, "12345")

    response = await submit_both_factors(client)

    assert get_field_error(response) == "Too many wrong codes. Try again in 15 minutes."


async def test_correct_codes_are_not_counted(client, recovery_codes):
    responses = [await submit_both_factors(client, code) for code in recovery_codes[:6]]

    assert responses[-1].status_code == 303


@pytest.mark.parametrize(
    ("address", "network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8::1:2:3:4", "2001:db8::/64"),
    ],
)
def test_addresses_are_grouped_by_who_controls_them(address, network):
    assert get_client_network(address) == network
