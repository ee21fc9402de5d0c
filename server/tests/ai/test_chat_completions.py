import pytest
from fastapi.responses import HTMLResponse, JSONResponse
from pydantic import SecretStr

from counterdesk.ai.chat_completions import ChatCompletionsProvider
from counterdesk.core.ai_provider import AiPrompt, AiProviderError
from counterdesk.models.ai_usage import AiMode
from tests.support.asgi_server import reserve_closed_port, serve_json_stub

PROMPT = AiPrompt(mode=AiMode.SUGGEST, instructions="Draft a reply.", input_json='{"a": "é"}')


def build_completion(content, finish_reason="stop", **message_fields):
    message = {"role": "assistant", "content": content, **message_fields}
    return JSONResponse({"choices": [{"message": message, "finish_reason": finish_reason}]})


@pytest.fixture
async def model_server():
    async with serve_json_stub() as stub:
        stub.response = build_completion("Hello.")
        yield stub


async def generate_text(server_url, api_key=None):
    provider = ChatCompletionsProvider(
        base_url=f"{server_url}/v1", model="test-model", api_key=api_key
    )
    return await provider.generate_text(PROMPT)


async def test_request_keeps_instructions_and_data_in_separate_messages(model_server):
    await generate_text(model_server.url)

    assert model_server.requests[0].url.path == "/v1/chat/completions"
    assert model_server.bodies[0] == {
        "model": "test-model",
        "max_tokens": 4096,
        "temperature": 0.3,
        "messages": [
            {"role": "system", "content": "Draft a reply."},
            {"role": "user", "content": '{"a": "é"}'},
        ],
    }


@pytest.mark.parametrize(
    ("api_key", "expected_header"), [(SecretStr("test-key"), "Bearer test-key"), (None, None)]
)
async def test_api_key_is_sent_only_when_set(model_server, api_key, expected_header):
    await generate_text(model_server.url, api_key)

    assert model_server.requests[0].headers.get("authorization") == expected_header


@pytest.mark.parametrize(
    "content",
    [
        "\nHello.\n",
        "<think>Be\nbrief.</think>\n\nHello.",
        "<think>One.</think>Hello.<think>Two.</think>",
        "Be brief.</think>Hello.",
    ],
)
async def test_text_is_returned_without_thinking_or_padding(model_server, content):
    model_server.response = build_completion(content, refusal="")

    assert await generate_text(model_server.url) == "Hello."


@pytest.mark.parametrize(
    ("response", "expected_reason"),
    [
        (JSONResponse({"error": "busy"}, status_code=503), "status is 503"),
        (JSONResponse({"error": "no key"}, status_code=401), "status is 401"),
        (HTMLResponse("<h1>It works</h1>"), "not a completion"),
        (JSONResponse({"choices": []}), "not a completion"),
        (build_completion(None), "blank"),
        (build_completion(" \n"), "blank"),
        (build_completion("<think>Be brief.</think>"), "blank"),
        (build_completion("Hello, please", "length"), "finish_reason is length"),
        (build_completion("Hello", "content_filter"), "finish_reason is content_filter"),
        (build_completion("Hello.", refusal="I can't help with that."), "refusal"),
        (build_completion("<think>Be brief"), "unclosed"),
    ],
)
async def test_unusable_response_fails_with_no_retry(model_server, response, expected_reason):
    model_server.response = response

    with pytest.raises(AiProviderError, match=expected_reason):
        await generate_text(model_server.url)

    assert len(model_server.requests) == 1


async def test_refused_connection_fails():
    with reserve_closed_port() as url, pytest.raises(AiProviderError, match="ConnectError"):
        await generate_text(url)
