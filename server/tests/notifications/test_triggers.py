"""Each `ticket` is created before the devices are registered, so that it queues no push."""

import pytest

from counterdesk.models.message import DeliveryState, Message
from counterdesk.models.ticket import TicketPriority
from counterdesk.tickets.delivery_state import record_delivery_result
from tests.support.api import list_messages, send_message
from tests.support.pushes import build_current_quiet_hours, put_prefs, register_device


@pytest.fixture(autouse=True)
async def _register_devices(ticket, agent_client, other_agent_client):
    await register_device(agent_client, "agent-token")
    await register_device(other_agent_client, "other-agent-token")


async def assign_ticket(client, ticket, assignee):
    await client.put(f"/tickets/{ticket.id}/assignee", json={"assigneeId": str(assignee.id)})


async def fail_reply(context, client, ticket):
    reply = (await send_message(client, ticket)).json()
    async with context.begin_transaction() as session:
        message = await session.get_one(Message, reply["id"])
        await record_delivery_result(session, message, DeliveryState.FAILED, error="No mailbox")
    return reply


async def test_new_ticket_notifies_the_stores_staff(factory, store, gateway, send_due_pushes):
    await factory.create_ticket(store)
    await send_due_pushes()

    assert sorted(gateway.tokens) == ["agent-token", "other-agent-token"]


async def test_new_ticket_of_another_store_notifies_nobody(
    factory, other_store, gateway, send_due_pushes
):
    await factory.create_ticket(other_store)
    await send_due_pushes()

    assert gateway.tokens == []


async def test_push_names_the_store_number_and_subject(factory, store, gateway, send_due_pushes):
    new_ticket = await factory.create_ticket(store, subject="Till frozen", body="Since\nnine.")
    await send_due_pushes()

    push = gateway.pushes[0]
    assert (push.title, push.body) == ("[Store A] #2: Till frozen", "Since nine.")
    assert push.ticket_id == new_ticket.id


async def test_badge_counts_the_recipients_unread_tickets(
    agent, other_agent, agent_client, factory, store, ticket, gateway, send_due_pushes
):
    [message] = await list_messages(agent_client, ticket)
    await agent_client.put(f"/tickets/{ticket.id}/read", json={"messageId": message["id"]})

    await factory.create_ticket(store)
    await send_due_pushes()

    badge_counts = {push.user_id: push.badge_count for push in gateway.pushes}
    assert badge_counts == {agent.id: 1, other_agent.id: 2}


async def test_reply_on_an_unassigned_ticket_notifies_the_stores_staff(
    factory, ticket, gateway, send_due_pushes
):
    await factory.add_requester_message(ticket)
    await send_due_pushes()

    assert sorted(gateway.tokens) == ["agent-token", "other-agent-token"]


async def test_reply_that_reopens_a_ticket_notifies_only_its_assignee_once(
    agent, factory, ticket, gateway, send_due_pushes
):
    await factory.update_row(ticket, assignee_id=agent.id, status="resolved")

    await factory.add_requester_message(ticket)
    await send_due_pushes()

    assert gateway.tokens == ["agent-token"]


async def test_assignment_notifies_the_assignee(
    agent, lead_client, ticket, gateway, send_due_pushes
):
    await assign_ticket(lead_client, ticket, agent)
    await send_due_pushes()

    assert gateway.tokens == ["agent-token"]


async def test_taking_a_ticket_notifies_nobody(
    agent, agent_client, ticket, gateway, send_due_pushes
):
    await assign_ticket(agent_client, ticket, agent)
    await send_due_pushes()

    assert gateway.tokens == []


async def test_assignment_that_was_changed_before_sending_is_dropped(
    agent, other_agent, lead_client, ticket, gateway, send_due_pushes
):
    await assign_ticket(lead_client, ticket, agent)
    await assign_ticket(lead_client, ticket, other_agent)
    await send_due_pushes()

    assert gateway.tokens == ["other-agent-token"]


async def test_failed_delivery_notifies_the_author(
    agent_client, context, ticket, gateway, send_due_pushes
):
    await fail_reply(context, agent_client, ticket)
    await send_due_pushes()

    assert gateway.tokens == ["agent-token"]
    assert gateway.pushes[0].body == "Your reply wasn't delivered. Open the ticket to retry."


async def test_failed_delivery_that_was_retried_before_sending_is_dropped(
    agent_client, context, ticket, gateway, send_due_pushes
):
    reply = await fail_reply(context, agent_client, ticket)
    await agent_client.post(f"/messages/{reply['id']}/retry")
    await send_due_pushes()

    assert gateway.tokens == []


async def test_preference_is_checked_when_the_push_is_sent(
    agent_client, factory, store, gateway, send_due_pushes
):
    await factory.create_ticket(store)
    await put_prefs(agent_client, newTickets=False)
    await send_due_pushes()

    assert gateway.tokens == ["other-agent-token"]


async def test_quiet_hours_silence_a_high_priority_ticket(
    agent_client, factory, store, gateway, send_due_pushes
):
    await put_prefs(agent_client, **build_current_quiet_hours())

    await factory.create_ticket(store, priority=TicketPriority.HIGH)
    await send_due_pushes()

    assert gateway.tokens == ["other-agent-token"]


async def test_urgent_ticket_is_pushed_as_urgent_in_quiet_hours(
    agent_client, factory, store, gateway, send_due_pushes
):
    await put_prefs(agent_client, **build_current_quiet_hours())

    await factory.create_ticket(store, priority=TicketPriority.URGENT)
    await send_due_pushes()

    assert [push.is_urgent for push in gateway.pushes] == [True, True]
