import asyncio
from dataclasses import replace

import pytest

from counterdesk.ai import service
from counterdesk.core.ai_provider import AiProviderError
from counterdesk.models.ai_usage import AiUsage
from tests.support.api import get_invalid_fields, list_messages


async def raise_provider_error():
    raise AiProviderError("response status is 503")


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


async def test_suggest_returns_the_models_text(suggest_reply):
    response = await suggest_reply()

    assert response.json() == {"text": "Please restart the printer.", "unverifiedTerms": []}


async def test_draft_is_never_sent(suggest_reply, agent_client, ticket):
    await suggest_reply()

    assert len(await list_messages(agent_client, ticket)) == 1


async def test_terms_from_the_thread_or_the_agents_text_are_not_flagged(
    improve_reply, factory, ticket, provider
):
    await factory.add_requester_message(ticket, "It shows E-42.")
    provider.text = "For E-42, hold Feed for 10 seconds, or call 555-0100."

    response = await improve_reply("hold feed 10 secs")

    assert response.json()["unverifiedTerms"] == ["555-0100"]


@pytest.mark.parametrize("text", ["123456789", "  too short   ", "x" * 10_001])
async def test_improve_needs_10_to_10000_characters(improve_reply, text):
    assert get_invalid_fields(await improve_reply(text)) == ["text"]


async def test_improve_accepts_10_characters(improve_reply):
    assert (await improve_reply("1234567890")).status_code == 200


async def test_ticket_of_another_store_never_reaches_the_model(
    suggest_reply, factory, other_store, provider
):
    other_ticket = await factory.create_ticket(other_store)

    response = await suggest_reply(ticketId=str(other_ticket.id))

    assert (response.status_code, provider.prompts) == (404, [])


async def test_successful_call_is_logged_as_ok(improve_reply, agent, factory, ticket):
    await improve_reply("restart the printer")

    [usage] = await factory.load_rows(AiUsage)
    assert (usage.user_id, usage.ticket_id) == (agent.id, ticket.id)
    assert (usage.mode, usage.ok) == ("improve", True)


async def test_failed_call_is_a_503_and_logged_as_failed(suggest_reply, factory, provider):
    provider.on_call = raise_provider_error

    response = await suggest_reply()

    assert get_status_and_code(response) == (503, "ai_unavailable")
    assert [usage.ok for usage in await factory.load_rows(AiUsage)] == [False]


async def test_model_that_never_answers_is_a_503(suggest_reply, provider, monkeypatch):
    monkeypatch.setattr(service, "MODEL_TIMEOUT_SECONDS", 0.01)
    provider.on_call = asyncio.Event().wait

    assert get_status_and_code(await suggest_reply()) == (503, "ai_unavailable")


async def test_draft_too_long_to_send_is_a_503(suggest_reply, provider):
    provider.text = "x" * 10_001

    assert get_status_and_code(await suggest_reply()) == (503, "ai_unavailable")


async def test_server_without_a_model_says_so(suggest_reply, context):
    context.adapters = replace(context.adapters, ai_provider=None)

    assert get_status_and_code(await suggest_reply()) == (503, "ai_not_configured")


async def test_model_call_holds_no_database_connection(suggest_reply, context, provider):
    connection_counts = []

    async def count_connections():
        connection_counts.append(context.engine.pool.checkedout())

    provider.on_call = count_connections

    await suggest_reply()

    assert connection_counts == [0]
