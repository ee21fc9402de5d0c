"""The release worker as a process, with a mail server that stalls until a test releases it."""

import asyncio
import signal
import subprocess
import threading

import pytest
from pydantic import SecretStr

from counterdesk.models.message import DeliveryState, Message
from counterdesk.models.notification import DeviceToken
from tests.support.api import send_message
from tests.support.receivers import (
    SmtpReceiver,
    find_free_port,
    run_http_receiver,
    run_smtp_receiver,
)
from tests.system.faults.deployment import COUNTERDESK
from tests.system.faults.processes import ManagedProcess

TIMEOUT_SECONDS = 50
MAIL_CONCURRENCY = 4


class StallingSmtpReceiver(SmtpReceiver):
    def __init__(self):
        super().__init__()
        self.release_event = threading.Event()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        response = await super().handle_DATA(server, session, envelope)
        await asyncio.to_thread(self.release_event.wait)
        return response


async def wait_until(is_done):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not is_done():  # noqa: ASYNC110
            await asyncio.sleep(0.05)


@pytest.fixture
def redis_url(tmp_path):
    port = find_free_port()
    redis = ManagedProcess(
        ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""],
        log_path=tmp_path / "redis.log",
        ready_text="Ready to accept connections",
    )
    redis.start()
    yield f"redis://127.0.0.1:{port}"
    redis.stop()


@pytest.fixture
def smtp_receiver():
    with run_smtp_receiver(StallingSmtpReceiver()) as receiver:
        yield receiver
        receiver.release_event.set()


@pytest.fixture
def push_relay():
    with run_http_receiver() as receiver:
        yield receiver


@pytest.fixture
async def stalled_worker(settings, redis_url, smtp_receiver, push_relay, agent_client, ticket):
    """A worker with ten replies to send, whose mail slots are all occupied."""
    for _ in range(10):
        await send_message(agent_client, ticket)
    variables = dict(settings) | {
        "redis_url": redis_url,
        "smtp_url": f"smtp://127.0.0.1:{smtp_receiver.port}",
        "push_gateway_url": push_relay.url,
    }
    environment = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in variables.items()
        if value is not None
    }
    with subprocess.Popen([COUNTERDESK, "worker"], env=environment) as process:  # noqa: ASYNC220
        try:
            await wait_until(lambda: len(smtp_receiver.envelopes) == MAIL_CONCURRENCY)
            yield process
        finally:
            process.kill()


async def test_push_leaves_while_mail_is_stalled(
    stalled_worker, factory, store, agent, push_relay, smtp_receiver
):
    auth_session = await factory.create_auth_session(agent)
    await factory.add_row(
        DeviceToken(user_id=agent.id, auth_session_id=auth_session.id, token="t", platform="ios")
    )

    await factory.create_ticket(store)

    await wait_until(lambda: push_relay.requests)
    assert len(smtp_receiver.envelopes) == MAIL_CONCURRENCY


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
async def test_stop_signal_finishes_the_sends_in_progress_and_starts_no_other(
    stalled_worker, factory, smtp_receiver, stop_signal
):
    stalled_worker.send_signal(stop_signal)
    with pytest.raises(subprocess.TimeoutExpired):
        stalled_worker.wait(timeout=3)

    smtp_receiver.release_event.set()

    assert stalled_worker.wait(TIMEOUT_SECONDS) == 0
    sent_replies = await factory.load_rows(Message, Message.delivery_state == DeliveryState.SENT)
    assert len(sent_replies) == len(smtp_receiver.envelopes) == MAIL_CONCURRENCY
