import pytest

from counterdesk.core.errors import NotFoundError
from counterdesk.intake.mail.service import receive_mail
from counterdesk.models.ticket import Ticket
from tests.support.api import list_messages
from tests.support.intake import build_raw_mail, post_mail


@pytest.fixture
def receive_polled_mail(context, factory):
    """Return the ticket on which the mail landed."""

    async def receive(**headers):
        result = await receive_mail(context, build_raw_mail(**headers), store_id=None)
        [ticket] = await factory.load_rows(Ticket, Ticket.id == result.receipt.ticket_id)
        return ticket

    return receive


@pytest.fixture
async def addressed_store(factory):
    return await factory.create_store("Addressed", inbound_address="addressed@example.com")


@pytest.fixture
async def fallback_store(factory):
    return await factory.create_store("Fallback", is_fallback=True)


@pytest.mark.parametrize("header", ["in_reply_to", "references"])
async def test_answer_to_a_reply_joins_its_ticket(client, store, reply_message_id, header):
    ids = f"<unknown@example.com> {reply_message_id}"

    response = await post_mail(client, store, build_raw_mail(subject="Other", **{header: ids}))

    assert response.json()["ticketNumber"] == 1


async def test_addition_to_an_unanswered_mail_joins_its_ticket(client, store):
    await post_mail(client, store, build_raw_mail(message_id="<1@example.com>"))

    response = await post_mail(client, store, build_raw_mail(in_reply_to="<1@example.com>"))

    assert response.json()["ticketNumber"] == 1


async def test_stranger_with_a_ticket_number_in_the_subject_gets_a_new_ticket(
    client, agent_client, store, ticket
):
    raw_mail = build_raw_mail(sender="stranger@example.net", subject="Re: Printer offline [#1]")

    response = await post_mail(client, store, raw_mail)

    assert response.json()["ticketNumber"] == 2
    assert len(await list_messages(agent_client, ticket)) == 1


async def test_key_of_another_store_cannot_join_a_thread(client, other_store, reply_message_id):
    response = await post_mail(client, other_store, build_raw_mail(in_reply_to=reply_message_id))

    assert response.json()["ticketNumber"] == 2


async def test_thread_outranks_the_inbound_address(
    receive_polled_mail, ticket, reply_message_id, addressed_store
):
    result = await receive_polled_mail(to="addressed@example.com", in_reply_to=reply_message_id)

    assert result.id == ticket.id


@pytest.mark.parametrize("header", ["to", "cc", "delivered_to"])
async def test_inbound_address_outranks_the_known_sender(
    receive_polled_mail, ticket, addressed_store, header
):
    result = await receive_polled_mail(**{header: "Help <Addressed@Example.com>"})

    assert result.store_id == addressed_store.id


async def test_sender_known_at_one_store_goes_there(
    receive_polled_mail, factory, store, fallback_store
):
    await factory.create_requester(store)
    await factory.create_requester(fallback_store)

    assert (await receive_polled_mail()).store_id == store.id


async def test_sender_known_at_two_stores_goes_to_the_fallback(
    receive_polled_mail, factory, store, other_store, fallback_store
):
    await factory.create_requester(store)
    await factory.create_requester(other_store)

    assert (await receive_polled_mail()).store_id == fallback_store.id


async def test_mail_for_an_inactive_store_goes_to_the_fallback(
    receive_polled_mail, factory, store, reply_message_id, fallback_store
):
    await factory.update_row(store, active=False)

    assert (await receive_polled_mail(in_reply_to=reply_message_id)).store_id == fallback_store.id


async def test_mail_that_matches_no_store_is_refused(receive_polled_mail, store):
    with pytest.raises(NotFoundError):
        await receive_polled_mail()


async def test_stranger_cannot_join_by_a_requesters_message_id(
    receive_polled_mail, addressed_store, fallback_store
):
    await receive_polled_mail(to="addressed@example.com", message_id="<1@example.com>")

    result = await receive_polled_mail(sender="stranger@example.net", references="<1@example.com>")

    assert result.store_id == fallback_store.id


async def test_sender_can_join_by_their_own_message_id(receive_polled_mail, addressed_store):
    first = await receive_polled_mail(to="addressed@example.com", message_id="<1@example.com>")

    assert (await receive_polled_mail(references="<1@example.com>")).id == first.id
