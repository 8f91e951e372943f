"""A TCP proxy in front of the test database, whose outage affects no other test."""

import asyncio
from contextlib import asynccontextmanager, closing, suppress

from sqlalchemy import make_url


class DatabaseProxy:
    def __init__(self, database_url):
        self.target_url = make_url(database_url)
        self.url = None
        self._is_available = True
        self._writers = []

    def start_outage(self):
        """Close every connection and refuse new ones, as a stopped server does."""
        self._is_available = False
        for writer in self._writers:
            writer.close()

    def end_outage(self):
        self._is_available = True

    async def handle_connection(self, client_reader, client_writer):
        if not self._is_available:
            client_writer.close()
            return
        self._writers.append(client_writer)
        server_reader, server_writer = await asyncio.open_connection(
            self.target_url.host, self.target_url.port or 5432
        )
        await asyncio.gather(
            forward_bytes(client_reader, server_writer), forward_bytes(server_reader, client_writer)
        )


async def forward_bytes(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)


@asynccontextmanager
async def start_database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1") as server:
        host, port = server.sockets[0].getsockname()
        proxy.url = proxy.target_url.set(host=host, port=port).render_as_string(hide_password=False)
        yield proxy
        proxy.start_outage()
