"""Serves a cached response before routing, since resolving parameters costs more than the rest."""

from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from tripoint.live.responses import find_cached_response


class CachedResponseMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_read = scope["type"] == "http" and scope["method"] == "GET"
        if is_read and (response := await find_cached_response(Request(scope))):
            await response(scope, receive, send)
        else:
            await self.app(scope, receive, send)
