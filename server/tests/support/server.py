"""Serves an application on a loopback port, for tests that need real connections."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from tripoint.app import UVICORN_OPTIONS


@asynccontextmanager
async def serve_on_loopback(app):
    """Yield the host and port of `app`, whose lifespan the caller manages."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", **UVICORN_OPTIONS))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
