import asyncio
import json
from datetime import timedelta

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from tests.support.server import serve_on_loopback
from tripoint.context import open_context
from tripoint.live.changes import publish_change


@pytest.fixture
async def socket(app):
    async with serve_on_loopback(app) as address, connect(f"ws://{address}/live") as socket:
        yield socket


@pytest.fixture
async def worker_context(settings, services):
    async with open_context(settings, services) as context:
        yield context


async def publish_topic(context, topic):
    async with context.begin_transaction() as session:
        await publish_change(session, topic)


async def receive_topics(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), 30))["topics"]


async def read_cache(context, value):
    return await context.cache.get_or_build(
        "key", ["stories"], timedelta(hours=1), lambda: asyncio.sleep(0, value)
    )


async def terminate_listener(context):
    async with context.begin_transaction() as session:
        await session.exec(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )


async def test_change_in_another_process_reaches_the_socket(socket, worker_context):
    await publish_topic(worker_context, "stories")

    assert await receive_topics(socket) == ["stories"]


async def test_change_in_another_process_invalidates_the_cache(socket, context, worker_context):
    await read_cache(context, "old")

    await publish_topic(worker_context, "stories")
    await receive_topics(socket)

    assert await read_cache(context, "new") == "new"


async def test_private_topic_is_not_sent(socket, worker_context):
    await publish_topic(worker_context, "private:session:1")
    await publish_topic(worker_context, "stories")

    assert await receive_topics(socket) == ["stories"]


async def test_rolled_back_change_is_not_sent(socket, worker_context):
    async with worker_context.begin_transaction() as session:
        await publish_change(session, "aircraft")
        await session.rollback()
    await publish_topic(worker_context, "stories")

    assert await receive_topics(socket) == ["stories"]


async def test_reconnected_listener_tells_clients_to_refetch(socket, worker_context):
    await terminate_listener(worker_context)

    assert await receive_topics(socket) == ["all"]


async def test_reconnected_listener_clears_the_cache(socket, context, worker_context):
    await read_cache(context, "old")

    await terminate_listener(worker_context)
    await receive_topics(socket)

    assert await read_cache(context, "new") == "new"
