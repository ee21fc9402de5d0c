from counterdesk.models.outbox import OutboxEntry, OutboxKind
from tests.support.api import send_message
from tests.support.outbox import drain_outbox


async def test_entry_whose_handler_raises_is_postponed_and_blocks_no_other(
    agent_client, ticket, context, factory
):
    faulty_reply = (await send_message(agent_client, ticket)).json()
    await send_message(agent_client, ticket)

    async def handle_entry(_context, _session, entry):
        if str(entry.message_id) == faulty_reply["id"]:
            raise RuntimeError("faulty entry")

    await drain_outbox(context, OutboxKind.MAIL, handle_entry)

    [entry] = await factory.load_rows(OutboxEntry)
    assert (str(entry.message_id), entry.attempt_count) == (faulty_reply["id"], 1)
