import pytest
from pydantic import AnyUrl
from sqlalchemy import update

from counterdesk.delivery.outbox_handlers import send_mail_entry, send_webhook_entry
from counterdesk.models.outbox import OutboxEntry, OutboxKind
from counterdesk.models.ticket import TicketChannel
from tests.support.outbox import drain_outbox
from tests.support.receivers import SmtpReceiver, run_http_receiver, run_smtp_receiver


@pytest.fixture
def smtp_receiver(settings):
    with run_smtp_receiver(SmtpReceiver()) as receiver:
        settings.smtp_url = AnyUrl(f"smtp://127.0.0.1:{receiver.port}")
        yield receiver


@pytest.fixture
def webhook_secret():
    return "whsec_dGVzdC13ZWJob29rLXNlY3JldA=="


@pytest.fixture
async def webhook_receiver(factory, store, webhook_secret):
    with run_http_receiver() as receiver:
        await factory.update_row(store, webhook_url=receiver.url, webhook_secret=webhook_secret)
        yield receiver


@pytest.fixture
async def webhook_ticket(factory, store):
    return await factory.create_ticket(store, channel=TicketChannel.WEBHOOK)


@pytest.fixture
def deliver_replies(context):
    """Make one attempt at every queued reply, whether or not it is due."""

    async def deliver():
        async with context.begin_transaction() as session:
            await session.execute(update(OutboxEntry).values(due_at=OutboxEntry.created_at))
        await drain_outbox(context, OutboxKind.MAIL, send_mail_entry)
        await drain_outbox(context, OutboxKind.WEBHOOK, send_webhook_entry)

    return deliver
