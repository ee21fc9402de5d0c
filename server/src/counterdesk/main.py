"""The release entry of the API: real adapters only."""

from fastapi import FastAPI

from counterdesk.app import create_app
from counterdesk.core.logging import configure_logging
from counterdesk.core.settings import ReleaseSettings
from counterdesk.release_adapters import build_release_adapters


def create_release_app() -> FastAPI:
    configure_logging()
    settings = ReleaseSettings()
    return create_app(settings, build_release_adapters(settings))
