"""The API application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

import uvicorn
from fastapi import FastAPI

from tripoint import health
from tripoint.accounts import routes as account_routes
from tripoint.billing import routes as billing_routes
from tripoint.body_limit import BodyLimitMiddleware
from tripoint.briefs import routes as brief_routes
from tripoint.channels import routes as channel_routes
from tripoint.context import open_context
from tripoint.errors import ErrorResponse, register_error_handlers
from tripoint.incidents import routes as incident_routes
from tripoint.layers import routes as layer_routes
from tripoint.live import routes as live_routes
from tripoint.live.listener import listen_for_changes
from tripoint.live.middleware import CachedResponseMiddleware
from tripoint.news import routes as news_routes
from tripoint.notifications import routes as notification_routes
from tripoint.services import Services
from tripoint.settings import Settings
from tripoint.signals import routes as signal_routes

ROUTERS = [
    news_routes.router,
    layer_routes.router,
    incident_routes.router,
    brief_routes.router,
    notification_routes.router,
    channel_routes.router,
    signal_routes.router,
    account_routes.router,
    billing_routes.router,
    live_routes.router,
    health.router,
]

UVICORN_OPTIONS: dict[str, Any] = {
    # httptools discards the body of a request with "Upgrade: h2c", which SDRTrunk sends.
    "http": "h11",
    # Access lines would record search terms and the signatures of media URLs.
    "access_log": False,
    # Without handlers of its own, Uvicorn logs through those of configure_logging.
    "log_config": None,
    # Messages are a few bytes long, and a deflate context costs memory per socket.
    "ws_per_message_deflate": False,
    "ws_max_size": 1024,
    "timeout_graceful_shutdown": 5,
}


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_context(settings, services) as context, listen_for_changes(context):
            app.state.context = context
            yield

    app = FastAPI(
        title="Tripoint",
        version=version("tripoint"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(CachedResponseMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def serve_app(app: FastAPI, host: str, port: int) -> None:
    uvicorn.run(app, host=host, port=port, **UVICORN_OPTIONS)
