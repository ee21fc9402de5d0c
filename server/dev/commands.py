"""The commands behind `npm run dev` and the end-to-end tests."""

import asyncio
import os
import sys
from typing import Annotated

import typer
import uvicorn
import watchfiles
from pydantic import SecretStr

from counterdesk.core.context import AppContext
from counterdesk.core.database import migrate_database
from counterdesk.core.settings import Settings
from counterdesk.worker import run_worker
from dev.adapters import build_dev_adapters
from dev.demo.loader import load_demo_data
from dev.log_format import configure_dev_logging
from dev.preflight import PreflightError, check_ports, check_redis, create_database
from dev.settings import SERVER_DIRECTORY, DevSettings, build_settings

WATCHED_DIRECTORIES = [str(SERVER_DIRECTORY / "src"), str(SERVER_DIRECTORY / "dev")]

Watch = Annotated[bool, typer.Option(help="Restart when a Python file changes.")]

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.command("prepare")
def prepare_services(
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
) -> None:
    """Check the ports and services, create and migrate the database, and load the demo data."""
    dev_settings = DevSettings()
    settings = build_settings(dev_settings)
    try:
        check_ports(dev_settings)
        check_redis(settings.redis_url)
        create_database(settings.database_url, replace=reset or dev_settings.is_e2e)
    except PreflightError as error:
        sys.exit(str(error))
    migrate_database(settings.database_url)
    if not dev_settings.is_e2e:
        asyncio.run(load_demo_data_once(settings))


async def load_demo_data_once(settings: Settings) -> None:
    context = AppContext(settings, build_dev_adapters(settings))
    try:
        if await load_demo_data(context):
            typer.echo("Loaded the demo data.")
    finally:
        await context.close()


@app.command("api")
def serve_api(watch: Watch = False) -> None:
    """Run the API, with the dev page and the SMTP and webhook sinks."""
    dev_settings = DevSettings()
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        # A phone reaches the API over the local network.
        host="127.0.0.1" if dev_settings.is_e2e else "0.0.0.0",
        port=dev_settings.api_port,
        reload=watch,
        reload_dirs=WATCHED_DIRECTORIES if watch else None,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )


@app.command("worker")
def run_dev_worker(watch: Watch = False) -> None:
    """Run the worker and its scheduler."""
    if watch:
        watchfiles.run_process(
            *WATCHED_DIRECTORIES, target=run_dev_worker, watch_filter=watchfiles.PythonFilter()
        )
    else:
        configure_dev_logging()
        run_worker(build_settings(DevSettings()), build_dev_adapters, with_beat=True)


@app.command(
    "cli",
    add_help_option=False,
    context_settings={"allow_extra_args": True, "ignore_unknown_options": True},
)
def run_operator_cli(context: typer.Context) -> None:
    """Run the `counterdesk` command on the dev database."""
    for name, value in build_settings(DevSettings()):
        if value is not None:
            is_secret = isinstance(value, SecretStr)
            os.environ[name.upper()] = value.get_secret_value() if is_secret else str(value)
    os.execvp("counterdesk", ["counterdesk", *context.args])
