import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from counterdesk.models.ai_usage import AiMode, AiUsage
from counterdesk.models.base import get_current_time


@pytest.fixture
def add_failed_calls(context, ticket):
    async def add_calls(user, *, call_count, age_minutes):
        created_at = get_current_time() - timedelta(minutes=age_minutes)
        columns = {"user_id": user.id, "ticket_id": ticket.id, "created_at": created_at}
        async with context.begin_transaction() as session:
            session.add_all(
                AiUsage(mode=AiMode.SUGGEST, ok=False, **columns) for _ in range(call_count)
            )

    return add_calls


async def test_31st_call_is_refused_until_the_oldest_is_an_hour_old(
    add_failed_calls, agent, suggest_reply
):
    await add_failed_calls(agent, call_count=1, age_minutes=50)
    await add_failed_calls(agent, call_count=29, age_minutes=5)

    response = await suggest_reply()

    assert response.status_code == 429
    assert response.json()["retryAfterSeconds"] == pytest.approx(600, abs=60)


async def test_calls_over_an_hour_old_do_not_count(add_failed_calls, agent, suggest_reply):
    await add_failed_calls(agent, call_count=1, age_minutes=61)
    await add_failed_calls(agent, call_count=29, age_minutes=5)

    assert (await suggest_reply()).status_code == 200


async def test_refused_call_does_not_count(add_failed_calls, agent, suggest_reply, factory):
    await add_failed_calls(agent, call_count=30, age_minutes=5)

    await suggest_reply()

    assert len(await factory.load_rows(AiUsage)) == 30


async def test_another_users_calls_do_not_count(add_failed_calls, other_agent, suggest_reply):
    await add_failed_calls(other_agent, call_count=30, age_minutes=5)

    assert (await suggest_reply()).status_code == 200


async def test_limit_holds_under_concurrent_calls(suggest_reply):
    responses = await asyncio.gather(*(suggest_reply() for _ in range(45)))

    assert Counter(response.status_code for response in responses) == {200: 30, 429: 15}
