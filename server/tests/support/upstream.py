"""A loopback HTTP server whose replies a test defines."""

from contextlib import asynccontextmanager

from aiohttp import web
from aiohttp.test_utils import RawTestServer


class Upstream:
    def __init__(self):
        self.server = RawTestServer(self._handle_request, host="127.0.0.1")
        self.requests = []
        self._handlers = {}

    def get_url(self, path):
        return str(self.server.make_url(path))

    def set_handler(self, path, handler):
        """Answer `path` with an aiohttp handler, and return its URL."""
        self._handlers[path] = handler
        return self.get_url(path)

    def set_response(self, path, body=b"", *, status=200, headers=None):
        """Answer `path` with fixed bytes or text, and return its URL."""

        async def handle_request(_):
            return web.Response(body=body, status=status, headers=headers)

        return self.set_handler(path, handle_request)

    async def _handle_request(self, request):
        self.requests.append(request)
        if request.path not in self._handlers:
            return web.Response(status=404)
        return await self._handlers[request.path](request)


@asynccontextmanager
async def start_upstream():
    upstream = Upstream()
    async with upstream.server:
        yield upstream
