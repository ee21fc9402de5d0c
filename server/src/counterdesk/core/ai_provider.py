"""The interface behind which the language model runs."""

from dataclasses import dataclass
from typing import Protocol

from counterdesk.models.ai_usage import AiMode


@dataclass(frozen=True, kw_only=True)
class AiPrompt:
    mode: AiMode
    # Fixed text: nothing that a requester or an agent wrote is in it.
    instructions: str
    # A JSON object with the ticket's conversation and, to improve, the agent's text as "draft".
    input_json: str


class AiProviderError(Exception):
    """The model gave no usable text. The message is logged, so it holds no prompt or output."""


class AiProvider(Protocol):
    async def generate_text(self, prompt: AiPrompt) -> str:
        """Return the draft, or raise AiProviderError. The caller enforces the deadline."""
        ...
