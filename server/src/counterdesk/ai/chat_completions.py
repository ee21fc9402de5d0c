"""An AiProvider for the chat-completions protocol of Ollama, llama.cpp and vLLM."""

import re

import httpx2
from pydantic import BaseModel, Field, SecretStr, ValidationError

from counterdesk.core.ai_provider import AiPrompt, AiProviderError

# Leaves room for a reasoning model's thinking, which counts toward the limit.
MAX_OUTPUT_TOKENS = 4096
TEMPERATURE = 0.3
INCOMPLETE_FINISH_REASONS = ("length", "content_filter")
# Some chat templates put the opening tag in the prompt, so the output has only the closing one.
THINKING_PATTERN = re.compile(r"<think>.*?</think>|\A(?:(?!<think>).)*?</think>", re.DOTALL)


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class ChatCompletionsProvider:
    def __init__(self, *, base_url: str, model: str, api_key: SecretStr | None) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._ssl_context = httpx2.create_ssl_context()

    async def generate_text(self, prompt: AiPrompt) -> str:
        request_body = {
            "model": self._model,
            "max_tokens": MAX_OUTPUT_TOKENS,
            "temperature": TEMPERATURE,
            "messages": [
                {"role": "system", "content": prompt.instructions},
                {"role": "user", "content": prompt.input_json},
            ],
        }
        try:
            async with httpx2.AsyncClient(verify=self._ssl_context, timeout=None) as client:
                response = await client.post(self._url, json=request_body, headers=self._headers)
        except httpx2.HTTPError as error:
            raise AiProviderError(f"request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise AiProviderError(f"response status is {response.status_code}")
        return parse_completion(response.content)


def parse_completion(response_body: bytes) -> str:
    try:
        choice = Completion.model_validate_json(response_body).choices[0]
    except ValidationError:
        raise AiProviderError("response body is not a completion with a choice") from None
    if choice.message.refusal:
        raise AiProviderError("refusal is not empty")
    if choice.finish_reason in INCOMPLETE_FINISH_REASONS:
        raise AiProviderError(f"finish_reason is {choice.finish_reason}")

    text = THINKING_PATTERN.sub("", choice.message.content or "").strip()
    if "<think>" in text:
        raise AiProviderError("content has an unclosed <think> block")
    if not text:
        raise AiProviderError("content is blank")
    return text
