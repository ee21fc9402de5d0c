import pytest

from tests.support.api import list_messages, list_tickets, send_message
from tests.support.query_log import record_queries


@pytest.fixture(autouse=True)
async def _create_more_rows(factory, store, ticket):
    for _ in range(5):
        await factory.create_ticket(store)
        await factory.add_requester_message(ticket)


async def test_inbox_page_takes_2_queries(agent_client, context):
    with record_queries(context) as statements:
        await list_tickets(agent_client)

    assert len(statements) == 2


async def test_search_takes_at_most_5_queries(agent_client, context):
    with record_queries(context) as statements:
        await list_tickets(agent_client, query="printer")

    assert len(statements) <= 5


async def test_thread_takes_at_most_4_queries(agent_client, context, ticket):
    with record_queries(context) as statements:
        await list_messages(agent_client, ticket)

    assert len(statements) <= 4


async def test_reply_takes_at_most_11_queries(agent_client, context, ticket):
    with record_queries(context) as statements:
        await send_message(agent_client, ticket)

    assert len(statements) <= 11
