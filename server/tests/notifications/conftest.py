from dataclasses import replace

import pytest

from counterdesk.models.outbox import OutboxKind
from counterdesk.notifications.outbox_handler import send_push_entry
from tests.support.outbox import drain_outbox
from tests.support.pushes import RecordingPushGateway, register_device


@pytest.fixture
def gateway():
    return RecordingPushGateway()


@pytest.fixture
def adapters(adapters, gateway):
    return replace(adapters, push_gateway=gateway)


@pytest.fixture
def send_due_pushes(context):
    return lambda: drain_outbox(context, OutboxKind.PUSH, send_push_entry)


@pytest.fixture
async def agent_device(agent_client):
    await register_device(agent_client, "agent-token")


@pytest.fixture
async def other_agent_device(other_agent_client):
    await register_device(other_agent_client, "other-agent-token")
