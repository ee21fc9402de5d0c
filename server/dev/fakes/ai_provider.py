"""An AiProvider that answers with canned text, a delay or an error."""

import asyncio
import json
from enum import StrEnum
from pathlib import Path

import yaml

from counterdesk.core.ai_provider import AiPrompt, AiProviderError
from counterdesk.core.schemas import RequestSchema
from counterdesk.models.ai_usage import AiMode

# Pairs of keywords and advice. The last entry has no keywords, and so matches every ticket.
CANNED_ADVICE = yaml.safe_load(Path(__file__).with_name("canned_advice.yaml").read_bytes())


class FakeAiMode(StrEnum):
    TEXT = "text"
    SLOW = "slow"
    TIMEOUT = "timeout"
    ERROR = "error"


DELAY_SECONDS = {FakeAiMode.SLOW: 6, FakeAiMode.TIMEOUT: 60}


class FakeAiSettings(RequestSchema):
    mode: FakeAiMode = FakeAiMode.TEXT
    # Replaces the canned text.
    text: str | None = None


class FakeAiProvider:
    def __init__(self) -> None:
        self.settings = FakeAiSettings()

    async def generate_text(self, prompt: AiPrompt) -> str:
        settings = self.settings
        if settings.mode is FakeAiMode.ERROR:
            raise AiProviderError("the fake provider is in error mode")
        await asyncio.sleep(DELAY_SECONDS.get(settings.mode, 0))
        return settings.text or build_canned_reply(prompt)


def build_canned_reply(prompt: AiPrompt) -> str:
    ticket = json.loads(prompt.input_json)
    if prompt.mode is AiMode.IMPROVE:
        paragraph = format_sentences(ticket["draft"])
    else:
        paragraph = find_advice(ticket["subject"])
    requester_name, agent_name = ticket["requester"].split()[0], ticket["agent"].split()[0]
    return f"Hi {requester_name},\n\n{paragraph}\n\nThanks,\n{agent_name}"


def find_advice(subject: str) -> str:
    return next(
        str(entry["advice"])
        for entry in CANNED_ADVICE
        if not entry["keywords"] or any(word in subject.lower() for word in entry["keywords"])
    )


def format_sentences(text: str) -> str:
    text = ". ".join(sentence[:1].upper() + sentence[1:] for sentence in text.split(". "))
    return f"{text}." if text[-1:].isalnum() else text
