import asyncio

import pytest

from counterdesk.tickets import inbox
from tests.support.api import list_tickets, send_message


@pytest.fixture
async def stalled_searches(agent_client, monkeypatch):
    """Hold more searches than the pool has connections, each stalled inside its transaction."""
    has_started, is_released = asyncio.Event(), asyncio.Event()

    async def stall_search(*_):
        has_started.set()
        await is_released.wait()
        return []

    monkeypatch.setattr(inbox, "find_matching_ticket_ids", stall_search)
    searches = asyncio.gather(*(list_tickets(agent_client, query="ab") for _ in range(30)))
    await has_started.wait()
    yield
    is_released.set()
    await searches


async def test_send_succeeds_beside_stalled_searches(agent_client, ticket, stalled_searches):
    assert (await send_message(agent_client, ticket)).status_code == 200


async def test_inbox_loads_beside_stalled_searches(agent_client, ticket, stalled_searches):
    assert len(await list_tickets(agent_client)) == 1
