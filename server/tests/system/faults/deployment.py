"""The release entry on PostgreSQL, Redis and SMTP servers of its own, all on loopback."""

import os
import shutil
import signal
import subprocess
import sys
import tempfile
from contextlib import ExitStack, contextmanager
from pathlib import Path

import httpx2

from counterdesk.core.settings import Settings
from dev.fakes.smtp_sink import run_smtp_sink
from tests.support.receivers import find_free_port
from tests.system.faults.processes import START_TIMEOUT_SECONDS, ManagedProcess

COUNTERDESK = Path(sys.executable).with_name("counterdesk")
# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name):
    """Debian keeps the server's programs off PATH."""
    path = shutil.which(name) or max(
        Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), default=None
    )
    if path is None:
        raise RuntimeError(f"{name} was not found; add PostgreSQL's bin directory to PATH")
    return path


class SmtpServer:
    def __init__(self, port):
        self.mails = []
        self._port = port
        self._exit_stack = ExitStack()

    def start(self):
        self._exit_stack.enter_context(run_smtp_sink(self._port, self.mails))

    def stop(self):
        self._exit_stack.close()


class Deployment:
    def __init__(self, *, data_directory, log_directory):
        api_port, postgres_port, redis_port, smtp_port = (find_free_port() for _ in range(4))
        self.api_url = f"http://127.0.0.1:{api_port}"
        variables = {
            "database_url": f"postgresql://test@127.0.0.1:{postgres_port}/postgres",
            "redis_url": f"redis://127.0.0.1:{redis_port}/0",
            "secret_key": "test-secret-key-0123456789abcdefghij",
            "totp_encryption_key": "test-encryption-key-0123456789abcdef",
            "public_url": self.api_url,
            "smtp_url": f"smtp://127.0.0.1:{smtp_port}",
            "mail_from": "Support <support@example.com>",
            "attachment_directory": str(log_directory / "attachments"),
        }
        self.settings = Settings(**variables)
        self.environment = {name.upper(): value for name, value in variables.items()}

        self.postgres = ManagedProcess(
            [
                find_postgres_program("postgres"),
                "-D",
                data_directory,
                "-p",
                postgres_port,
                "-k",
                "",
            ],
            log_path=log_directory / "postgres.log",
            ready_text="ready to accept connections",
            # An immediate shutdown, after which the server runs crash recovery.
            stop_signal=signal.SIGQUIT,
            user=POSTGRES_USER,
            cwd=data_directory,
        )
        self.redis = ManagedProcess(
            ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""],
            log_path=log_directory / "redis.log",
            ready_text="Ready to accept connections",
            cwd=log_directory,
        )
        self.smtp = SmtpServer(smtp_port)
        self.api = ManagedProcess(
            [COUNTERDESK, "serve", "--port", api_port, "--workers", 2],
            log_path=log_directory / "api.log",
            ready_text="api_starting",
            env=self.environment,
        )
        self.worker = ManagedProcess(
            [COUNTERDESK, "worker"],
            log_path=log_directory / "worker.log",
            ready_text="worker_started",
            env=self.environment,
        )


def initialize_postgres(data_directory):
    if POSTGRES_USER:
        shutil.chown(data_directory, POSTGRES_USER)
    options = ["--username=test", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync"]
    command = [find_postgres_program("initdb"), *options, data_directory]
    subprocess.run(command, user=POSTGRES_USER, cwd=data_directory, check=True)


@contextmanager
def run_deployment(log_directory):
    with ExitStack() as exit_stack:

        def start_services(*services):
            for service in services:
                exit_stack.callback(service.stop)
                service.start()

        # Not under pytest's temporary directory, which only the current user can enter.
        data_directory = exit_stack.enter_context(tempfile.TemporaryDirectory())
        initialize_postgres(data_directory)
        deployment = Deployment(data_directory=data_directory, log_directory=log_directory)
        start_services(deployment.postgres, deployment.redis, deployment.smtp)
        subprocess.run([COUNTERDESK, "migrate"], env=deployment.environment, check=True)
        start_services(deployment.api, deployment.worker)
        # The API logs its start before its processes accept connections.
        transport = httpx2.HTTPTransport(retries=8)
        with httpx2.Client(transport=transport, timeout=START_TIMEOUT_SECONDS) as client:
            client.get(f"{deployment.api_url}/health/ready").raise_for_status()
        yield deployment
