from typing import Annotated

import structlog
import typer
import uvicorn

from counterdesk.cli.runtime import create_command_app
from counterdesk.cli.startup import load_verified_settings
from counterdesk.core.logging import configure_logging

# The app sends only heartbeats and presence.
MAX_SOCKET_FRAME_BYTES = 4096
GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS = 25

app = create_command_app()
logger = structlog.get_logger()


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Run the API. Put a TLS proxy in front of it."""
    settings = load_verified_settings()
    configure_logging()
    logger.info("api_starting", host=host, port=port, workers=workers)
    uvicorn.run(
        "counterdesk.main:create_release_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        # Paths hold invite tokens. The app logs each request by its route instead.
        access_log=False,
        log_config=None,
        server_header=False,
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        # A compression context costs memory for each socket, and events are small.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS,
    )
