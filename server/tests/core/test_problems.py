import pytest

from tests.support.api import get_invalid_fields, send_message

JSON_HEADERS = {"Content-Type": "application/json"}


async def patch_raw(client, ticket, content):
    return await client.patch(f"/tickets/{ticket.id}", content=content, headers=JSON_HEADERS)


async def stream_two_megabytes():
    for _ in range(2):
        yield b" " * 1024 * 1024


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/tickets", "invalid_token"), ("/nowhere", "not_found")]
)
async def test_framework_error_is_a_problem(client, path, expected_code):
    response = await client.get(path)

    assert response.headers["content-type"] == "application/problem+json"
    assert response.json()["code"] == expected_code


async def test_malformed_json_is_refused(agent_client, ticket):
    assert get_invalid_fields(await patch_raw(agent_client, ticket, b'{"subject":')) == ["body"]


async def test_lone_surrogate_is_refused(agent_client, ticket):
    response = await patch_raw(agent_client, ticket, rb'{"subject": "half \ud83d"}')

    assert get_invalid_fields(response) == ["subject"]


async def test_validation_problem_does_not_echo_the_input(agent_client, ticket):
    response = await send_message(agent_client, ticket, "private " * 2_000)

    assert "private" not in response.text


async def test_declared_body_over_the_limit_names_the_limit(agent_client, ticket):
    response = await patch_raw(agent_client, ticket, b" " * (1024 * 1024 + 1))

    assert response.status_code == 413
    assert response.json()["detail"] == "The request is larger than the limit of 1 MB."


async def test_streamed_body_over_the_limit_is_refused(agent_client, ticket):
    response = await patch_raw(agent_client, ticket, stream_two_megabytes())

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("subject", "expected_detail"),
    [("x" * 201, "subject: must have at most 200 characters"), (" ", "subject: must not be blank")],
)
async def test_text_limit_is_named_in_characters(agent_client, ticket, subject, expected_detail):
    response = await agent_client.patch(f"/tickets/{ticket.id}", json={"subject": subject})

    assert response.json()["detail"] == expected_detail


async def test_json_without_its_content_type_names_the_header(agent_client):
    response = await agent_client.post("/saved-views", content='{"name": "Urgent"}')

    assert response.json()["detail"] == "body: must be sent with Content-Type: application/json"


async def test_body_with_over_100_fields_gets_one_error(agent_client):
    response = await agent_client.post("/saved-views", json=dict.fromkeys(range(101), 0))

    assert response.json()["detail"] == "body: must have at most 100 fields, got 101"
