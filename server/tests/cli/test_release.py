"""The main job on the release entry points, as separate processes outside the checkout.

Set COUNTERDESK_EXECUTABLE to run it against another installation, such as one from the wheel.
"""

import asyncio
import json
import os
import signal
import subprocess
import sys
import sysconfig
from contextlib import suppress
from pathlib import Path
from types import SimpleNamespace

import httpx2
import pytest

from tests.support.api import send_message
from tests.support.database import create_temporary_database
from tests.support.intake import build_request
from tests.support.login import EMAIL, PASSWORD, complete_invite, sign_in
from tests.support.sockets import connect_socket, receive_frame

# `poetry -C server install` gives the script a relative shebang, and this test changes directory.
LOCAL_COMMAND = [sys.executable, Path(sysconfig.get_path("scripts"), "counterdesk")]
EXECUTABLE = os.environ.get("COUNTERDESK_EXECUTABLE")
COMMAND = [EXECUTABLE] if EXECUTABLE else LOCAL_COMMAND
TIMEOUT_SECONDS = 90


def run_command(*arguments):
    return json.loads(subprocess.check_output([*COMMAND, *arguments, "--json"]))


@pytest.fixture
def deployment(smtp_receiver, monkeypatch, tmp_path, unused_tcp_port_factory):
    port = unused_tcp_port_factory()
    log_path = tmp_path / "server.log"
    with create_temporary_database() as database_url, log_path.open("w") as log_file:
        monkeypatch.chdir(tmp_path)
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setenv("PUBLIC_URL", f"http://127.0.0.1:{port}")
        run_command("migrate")
        processes = [
            subprocess.Popen([*COMMAND, *arguments], stdout=log_file, stderr=log_file)
            for arguments in (["serve", "--port", str(port)], ["worker"])
        ]
        yield SimpleNamespace(host=f"127.0.0.1:{port}", log_path=log_path)
        for process in processes:
            process.send_signal(signal.SIGTERM)
        for process in processes:
            process.wait(TIMEOUT_SECONDS)


async def wait_until_ready(client):
    while True:
        with suppress(httpx2.ConnectError):
            if (await client.get("/health/ready")).is_success:
                return
        await asyncio.sleep(0.1)


async def wait_for_sent_message(socket):
    async for frame in socket:
        if json.loads(frame).get("message", {}).get("deliveryState") == "sent":
            return


async def test_operator_gets_from_an_empty_database_to_a_delivered_reply(deployment, smtp_receiver):
    store = run_command("store", "create", "Shop")
    invite = run_command("staff", "invite", EMAIL, "--name", "Test Agent", "--store", "Shop")

    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        httpx2.AsyncClient(base_url=f"http://{deployment.host}", timeout=None) as client,
    ):
        await wait_until_ready(client)
        _, recovery_codes = await complete_invite(client, invite["inviteUrl"])
        access_token = (await sign_in(client, recovery_codes[0]))["access_token"]
        async with connect_socket(deployment.host, access_token) as socket:
            await receive_frame(socket, "connection.ready")
            client.headers["Authorization"] = f"Bearer {store['intakeKey']}"
            await client.post("/intake", json=build_request())
            ticket = SimpleNamespace(**(await receive_frame(socket))["ticket"])
            client.headers["Authorization"] = f"Bearer {access_token}"
            await send_message(client, ticket, "Please restart it.")
            await wait_for_sent_message(socket)

    [mail] = smtp_receiver.mails
    assert "Please restart it." in mail.as_string()
    log = deployment.log_path.read_text()
    secrets = [invite["inviteUrl"].rpartition("/")[2], PASSWORD, access_token, store["intakeKey"]]
    assert [secret for secret in secrets if secret in log] == []
