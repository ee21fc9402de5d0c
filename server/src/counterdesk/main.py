"""The release entry of the API: real adapters only."""

import gc

from fastapi import FastAPI

from counterdesk.app import create_app
from counterdesk.core.logging import configure_logging
from counterdesk.core.settings import ReleaseSettings
from counterdesk.release_adapters import build_release_adapters


def create_release_app() -> FastAPI:
    configure_logging()
    settings = ReleaseSettings()
    app = create_app(settings, build_release_adapters(settings))
    # Start-up objects live as long as the process; scanning them would stall every request.
    gc.freeze()
    return app
