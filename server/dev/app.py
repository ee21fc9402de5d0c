"""The dev API: the real application with fakes handed in, the dev page and an SMTP sink."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from counterdesk.app import create_app
from dev import e2e_routes
from dev.adapters import build_dev_adapters
from dev.fakes import routes as fake_routes
from dev.log_format import configure_dev_logging
from dev.page import routes as page_routes
from dev.settings import DevSettings, build_settings
from dev.state import DevState


def create_dev_app() -> FastAPI:
    """The factory that uvicorn calls."""
    configure_dev_logging()
    return build_dev_app(DevSettings())


def build_dev_app(dev_settings: DevSettings) -> FastAPI:
    settings = build_settings(dev_settings)
    dev_state = DevState()

    app = create_app(settings, build_dev_adapters(settings, dev_state.ai_provider))
    app.state.dev = dev_state
    app.include_router(page_routes.router, include_in_schema=False)
    app.include_router(fake_routes.router, include_in_schema=False)
    if dev_settings.is_e2e:
        app.include_router(e2e_routes.router, include_in_schema=False)
    # The browser preview has another origin. A phone needs no CORS, so the release has none.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
