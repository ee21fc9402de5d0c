import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from counterdesk.models.message import Message
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.search.folding import fold_text
from tests.support.api import list_ticket_numbers

# Few distinct characters, so that random queries often match.
ALPHABET = "abAÉeß%_\\'Пп印刷😀 "
texts = st.text(ALPHABET, min_size=1, max_size=25).filter(str.strip)
queries = st.text(ALPHABET, min_size=2, max_size=4).filter(lambda text: len(text.strip()) >= 2)


def fold_words(text):
    return fold_text(" ".join(text.split()))


async def scan_ticket_numbers(factory, query):
    messages = await factory.load_rows(Message)
    ticket_ids = {row.ticket_id for row in messages if fold_words(query) in fold_words(row.body)}
    return sorted(row.number for row in await factory.load_rows(Ticket, Ticket.id.in_(ticket_ids)))


@pytest.mark.usefixtures("_search_strategy")
@settings(
    max_examples=50,
    deadline=None,
    derandomize=True,
    # Tickets accumulate across examples, so that later ones page.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(body=texts, query=queries)
async def test_search_equals_a_plain_scan(agent_client, factory, store, body, query):
    requester = await factory.create_requester(store, name="x")
    await factory.create_ticket(store, subject="x", body=body + query, requester=requester)

    numbers = await list_ticket_numbers(agent_client, query=query)

    assert sorted(numbers) == await scan_ticket_numbers(factory, query)
