import asyncio
import time

import pytest

from tests.support.login import (
    AUTHORIZATION_PARAMETERS,
    EMAIL,
    PASSWORD,
    TOTP,
    get_code_page_url,
    get_field_error,
    get_redirect_parameters,
    submit_both_factors,
)

pytestmark = pytest.mark.usefixtures("account")


async def test_correct_code_redirects_to_app(client):
    response = await submit_both_factors(client)

    assert response.status_code == 303
    assert response.headers["location"].startswith("com.counterdesk.staff://auth/callback?code=")


async def test_redirect_returns_state_unchanged(client):
    response = await submit_both_factors(client, state="a b&c=d#e")

    assert get_redirect_parameters(response)["state"] == "a b&c=d#e"


async def test_state_and_response_type_may_be_left_out(client):
    parameters = AUTHORIZATION_PARAMETERS.copy()
    del parameters["state"], parameters["response_type"]
    password_response = await client.post(
        "/auth/authorize", params=parameters, data={"email": EMAIL, "password": PASSWORD}
    )

    response = await client.post(
        password_response.headers["location"], data={"one_time_code": TOTP.now()}
    )

    assert list(get_redirect_parameters(response)) == ["code"]


async def test_code_may_contain_a_space(client):
    code = TOTP.now()

    response = await submit_both_factors(client, f"{code[:3]} {code[3:]}")

    assert response.status_code == 303


async def test_code_may_be_typed_in_arabic_digits(client):
    code = "".join(chr(0x660 + int(digit)) for digit in TOTP.now())

    response = await submit_both_factors(client, code)

    assert response.status_code == 303


@pytest.mark.parametrize(
    ("offset_seconds", "status"), [(-60, 422), (-30, 303), (30, 303), (60, 422)]
)
async def test_one_step_of_clock_drift_is_allowed(client, time_machine, offset_seconds, status):
    time_machine.move_to(time.time(), tick=False)

    response = await submit_both_factors(client, TOTP.at(time.time() + offset_seconds))

    assert response.status_code == status


async def test_code_works_once(client):
    code = TOTP.now()
    await submit_both_factors(client, code)

    response = await submit_both_factors(client, code)

    assert get_field_error(response).startswith("That code has been used.")


async def test_concurrent_logins_cannot_share_a_code(client):
    urls = [await get_code_page_url(client) for _ in range(3)]
    form = {"one_time_code": TOTP.now()}

    responses = await asyncio.gather(*(client.post(url, data=form) for url in urls))

    assert sorted(response.status_code for response in responses) == [303, 422, 422]


async def test_wrong_code_can_be_corrected_without_the_password(client):
    url = await get_code_page_url(client)
    await client.post(url, data={"one_time_code": "12345"})

    response = await client.post(url, data={"one_time_code": TOTP.now()})

    assert response.status_code == 303


async def test_code_page_is_gone_after_sign_in(client):
    url = await get_code_page_url(client)
    await client.post(url, data={"one_time_code": TOTP.now()})

    assert (await client.get(url)).status_code == 404


async def test_code_page_expires_after_15_minutes(client, time_machine):
    url = await get_code_page_url(client)
    time_machine.move_to(time.time() + 15 * 60 + 1)

    response = await client.post(url, data={"one_time_code": TOTP.now()})

    assert "This link no longer works" in response.text


async def test_recovery_code_ignores_case_and_separators(client, recovery_codes):
    response = await submit_both_factors(client, recovery_codes[0].upper().replace("-", " "))

    assert response.status_code == 303


async def test_recovery_code_works_once(client, recovery_codes):
    await submit_both_factors(client, recovery_codes[0])

    response = await submit_both_factors(client, recovery_codes[0])

    assert get_field_error(response) == "That recovery code isn't right, or it has been used."


async def test_using_a_recovery_code_keeps_the_others(client, recovery_codes):
    await submit_both_factors(client, recovery_codes[0])

    response = await submit_both_factors(client, recovery_codes[1])

    assert response.status_code == 303
