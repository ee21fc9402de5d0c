from dataclasses import replace

import pytest


class RecordingAiProvider:
    def __init__(self):
        self.prompts = []
        self.text = "Please restart the printer."
        # An async function that runs during each call.
        self.on_call = None

    async def generate_text(self, prompt):
        self.prompts.append(prompt)
        if self.on_call is not None:
            await self.on_call()
        return self.text


@pytest.fixture
def provider():
    return RecordingAiProvider()


@pytest.fixture
def adapters(adapters, provider):
    return replace(adapters, ai_provider=provider)


@pytest.fixture
def suggest_reply(agent_client, ticket):
    return lambda **fields: agent_client.post(
        "/ai/suggest", json={"ticketId": str(ticket.id), **fields}
    )


@pytest.fixture
def improve_reply(agent_client, ticket):
    return lambda text, **fields: agent_client.post(
        "/ai/improve", json={"ticketId": str(ticket.id), "text": text, **fields}
    )
