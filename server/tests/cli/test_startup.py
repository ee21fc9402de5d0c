import subprocess
import sys

import pytest

from tests.support.database import create_temporary_database


@pytest.fixture
def empty_database(cli, monkeypatch):
    with create_temporary_database() as url:
        monkeypatch.setenv("DATABASE_URL", url)
        yield


@pytest.mark.parametrize("command", ["serve", "worker", "status"])
async def test_missing_settings_are_named_together(cli, monkeypatch, command):
    monkeypatch.delenv("SECRET_KEY")
    monkeypatch.delenv("SMTP_URL")

    assert await cli.read_error(command) == "set SECRET_KEY, SMTP_URL in the environment"


@pytest.mark.parametrize(
    ("name", "value", "message"),
    [
        ("SECRET_KEY", "short", "SECRET_KEY: must be 32 characters or more"),
        ("PUBLIC_URL", "http://example.com", "PUBLIC_URL: must use https"),
        ("REDIS_URL", "redis://127.0.0.1:port", "REDIS_URL: Input should be a valid URL"),
        ("DATABASE_URL", "postgresql://127.0.0.1:port/name", "DATABASE_URL: Could not parse port"),
        ("ATTACHMENT_DIRECTORY", __file__, "is not a writable directory"),
    ],
)
async def test_invalid_setting_is_explained_in_one_line(cli, monkeypatch, name, value, message):
    monkeypatch.setenv(name, value)

    assert message in await cli.read_error("serve")


async def test_unreachable_database_is_reported_without_its_password(
    cli, monkeypatch, unused_tcp_port
):
    monkeypatch.setenv(
        "DATABASE_URL", f"postgresql://user:hunter2@127.0.0.1:{unused_tcp_port}/name"
    )

    message = await cli.read_error("store list")

    assert message.startswith("PostgreSQL (DATABASE_URL): connection failed")
    assert "hunter2" not in message


@pytest.mark.usefixtures("empty_database")
@pytest.mark.parametrize("command", ["serve", "worker", "store list"])
async def test_empty_database_asks_for_migrate(cli, command):
    assert (await cli.read_error(command)).endswith("run `counterdesk migrate`")


@pytest.mark.usefixtures("empty_database")
async def test_migrate_prepares_an_empty_database(cli):
    await cli.read_json("migrate")

    assert await cli.read_json("store list") == []


async def test_repeated_migrate_keeps_the_data(cli, store):
    await cli.read_json("migrate")

    assert (await cli.read_json("store list"))[0]["name"] == "Store A"


@pytest.mark.parametrize(
    ("module", "slow_imports"),
    [("main", {"sqlalchemy", "pydantic_settings"}), ("store", {"fastapi", "celery"})],
)
def test_commands_import_only_what_they_need(module, slow_imports):
    program = f"import sys, counterdesk.cli.{module}; print(*sys.modules)"

    modules = subprocess.check_output([sys.executable, "-c", program], text=True).split()

    assert slow_imports.isdisjoint(modules)
