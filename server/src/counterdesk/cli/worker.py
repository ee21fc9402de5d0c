from typing import Annotated

import typer

from counterdesk.cli.runtime import create_command_app
from counterdesk.cli.startup import load_verified_settings
from counterdesk.core.logging import configure_logging
from counterdesk.release_adapters import build_release_adapters
from counterdesk.worker import run_worker

app = create_command_app()


@app.command("worker")
def run_release_worker(
    beat: Annotated[
        bool, typer.Option(help="Also schedule retries, mailbox polling and pruning.")
    ] = True,
) -> None:
    """Run the worker that sends mail, webhooks and pushes, and polls the mailbox."""
    settings = load_verified_settings()
    configure_logging()
    run_worker(settings, build_release_adapters, with_beat=beat)
