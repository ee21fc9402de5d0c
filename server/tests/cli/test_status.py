import time

import pytest
from starlette.applications import Starlette
from starlette.responses import PlainTextResponse
from starlette.routing import Route

from counterdesk.auth.second_factor import encrypt_totp_secret
from counterdesk.models.account import Account
from counterdesk.models.ticket import TicketChannel
from tests.support.api import send_message
from tests.support.asgi_server import serve_asgi

pytestmark = pytest.mark.usefixtures("smtp_receiver")


@pytest.fixture
async def http_service_url():
    routes = [Route(path, PlainTextResponse("ok")) for path in ("/healthz", "/v1/models")]
    async with serve_asgi(Starlette(routes=routes)) as address:
        yield f"http://{address}"


async def get_service_state(cli, name):
    return (await cli.read_json("status"))["services"][name]["state"]


async def test_optional_services_that_are_off_are_no_failure(cli):
    result = await cli.run("status")

    assert result.exit_code == 0
    assert "PUSH_GATEWAY_URL is not set" in result.stdout


@pytest.mark.parametrize(
    ("setting", "scheme", "service"),
    [
        ("DATABASE_URL", "postgresql", "database"),
        ("REDIS_URL", "redis", "redis"),
        ("SMTP_URL", "smtp", "smtp"),
        ("IMAP_URL", "imap", "mailbox"),
        ("PUSH_GATEWAY_URL", "http", "push"),
    ],
)
async def test_unreachable_service_fails_without_showing_its_password(
    cli, monkeypatch, unused_tcp_port, setting, scheme, service
):
    monkeypatch.setenv(setting, f"{scheme}://user:hunter2@127.0.0.1:{unused_tcp_port}")

    result = await cli.run("status")

    assert result.exit_code == 1
    assert [service, "failed"] in [line.split()[:2] for line in result.stdout.splitlines()]
    assert "hunter2" not in result.output


async def test_answering_push_relay_is_ok(cli, monkeypatch, http_service_url):
    monkeypatch.setenv("PUSH_GATEWAY_URL", http_service_url)

    assert await get_service_state(cli, "push") == "ok"


@pytest.mark.parametrize(("path", "state"), [("/v1", "ok"), ("", "failed")])
async def test_model_server_url_must_include_v1(cli, monkeypatch, http_service_url, path, state):
    monkeypatch.setenv("AI_BASE_URL", http_service_url + path)
    monkeypatch.setenv("AI_MODEL", "test-model")

    assert await get_service_state(cli, "ai") == state


async def test_wrong_encryption_key_fails(cli, monkeypatch, factory, settings):
    encrypted_secret = encrypt_totp_secret(settings, "JBSWY3DPEHPK3PXP")
    await factory.add_row(Account(email="a@example.com", encrypted_totp_secret=encrypted_secret))
    monkeypatch.setenv("TOTP_ENCRYPTION_KEY", "not-the-key-that-encrypted-the-secret")

    assert await get_service_state(cli, "encryptionKey") == "failed"


async def test_outbox_backlog_is_counted_by_kind(cli, agent_client, ticket):
    await send_message(agent_client, ticket)

    report = await cli.read_json("status")

    assert report["outboxBacklog"] == {"mail": 1, "webhook": 0, "push": 0}


async def test_overdue_outbox_entry_fails(cli, agent_client, ticket, time_machine):
    await send_message(agent_client, ticket)
    time_machine.move_to(time.time() + 3 * 60)

    assert await get_service_state(cli, "outbox") == "failed"


@pytest.mark.usefixtures("agent")
async def test_store_with_only_deactivated_staff_is_reported(cli, factory, other_store):
    await factory.update_row(await factory.create_staff_user(other_store), active=False)

    assert (await cli.read_json("status"))["storesWithoutStaff"] == ["Store B"]


@pytest.mark.usefixtures("agent")
async def test_webhook_ticket_of_a_store_without_a_webhook_is_a_warning(cli, factory, store):
    await factory.create_ticket(store, channel=TicketChannel.WEBHOOK)

    [warning] = (await cli.read_json("status"))["warnings"]

    assert warning.startswith("Stores with webhook tickets and no webhook URL: Store A.")
