"""Assembles the FastAPI application from the feature packages."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from counterdesk.ai.routes import router as ai_router
from counterdesk.attachments.routes import router as attachments_router
from counterdesk.auth.routes import router as auth_router
from counterdesk.core.body_limit import MAX_JSON_BODY_BYTES, BodyLimitProblemMiddleware
from counterdesk.core.context import Adapters, AppContext
from counterdesk.core.logging import RequestLogMiddleware
from counterdesk.core.problems import PROBLEM_RESPONSES, add_problem_handlers
from counterdesk.core.settings import Settings
from counterdesk.drafts.routes import router as drafts_router
from counterdesk.health.routes import router as health_router
from counterdesk.intake.routes import router as intake_router
from counterdesk.notifications.routes import router as notifications_router
from counterdesk.realtime.routes import router as realtime_router
from counterdesk.realtime.routes import run_realtime
from counterdesk.related_tickets.routes import router as related_tickets_router
from counterdesk.saved_replies.routes import router as saved_replies_router
from counterdesk.saved_views.routes import router as saved_views_router
from counterdesk.staff.routes import router as staff_router
from counterdesk.stores.routes import router as stores_router
from counterdesk.tickets.message_routes import router as messages_router
from counterdesk.tickets.routes import router as tickets_router

ROUTERS = [
    tickets_router,
    messages_router,
    drafts_router,
    related_tickets_router,
    attachments_router,
    staff_router,
    stores_router,
    saved_views_router,
    saved_replies_router,
    notifications_router,
    ai_router,
    realtime_router,
    intake_router,
    auth_router,
    health_router,
]


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with run_realtime(app):
        yield
    await app.state.context.close()


def create_routed_app() -> FastAPI:
    """Return the application without its context, which suffices for the OpenAPI document."""
    app = FastAPI(
        title="Counterdesk",
        version=version("counterdesk"),
        lifespan=run_lifespan,
        responses=PROBLEM_RESPONSES,
        generate_unique_id_function=get_operation_id,
        # The interactive docs load scripts from a third party.
        docs=None,
    )
    add_problem_handlers(app)
    # Each middleware wraps those added before it. A route may raise the body limit.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitProblemMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_routed_app()
    app.state.context = AppContext(settings, adapters)
    return app
