import asyncio
import json

import pytest
from typer.testing import CliRunner

from counterdesk.cli.main import app as cli_app
from counterdesk.core.settings import Settings
from tests.support.receivers import SmtpReceiver, run_smtp_receiver


class Cli:
    async def run(self, command_line):
        # In a thread, because a command starts an event loop of its own.
        return await asyncio.to_thread(
            CliRunner().invoke, cli_app, command_line, catch_exceptions=False
        )

    async def read_json(self, command_line):
        result = await self.run(f"{command_line} --json")
        assert result.stderr == ""
        return json.loads(result.stdout)

    async def read_error(self, command_line):
        """Return the message of a command that must fail with exactly one line."""
        result = await self.run(command_line)
        assert result.exit_code != 0
        [line] = result.output.splitlines()
        return line.removeprefix("Error: ")


@pytest.fixture
def cli(app, settings, monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "TOTP_ENCRYPTION_KEY": settings.totp_encryption_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "SMTP_URL": settings.smtp_url,
        "MAIL_FROM": settings.mail_from,
        "ATTACHMENT_DIRECTORY": settings.attachment_directory,
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, str(value))
    return Cli()


@pytest.fixture
def smtp_receiver(cli, monkeypatch):
    with run_smtp_receiver(SmtpReceiver()) as receiver:
        monkeypatch.setenv("SMTP_URL", f"smtp://127.0.0.1:{receiver.port}")
        yield receiver
