"""Receives other processes' changes through PostgreSQL LISTEN."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import psycopg

from tripoint.context import Context
from tripoint.database import CONNECT_TIMEOUT_SECONDS
from tripoint.live.broadcaster import get_broadcaster
from tripoint.live.changes import ALL_TOPICS, NOTIFY_CHANNEL, PRIVATE_TOPIC_PREFIX

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 10

logger = logging.getLogger(__name__)


@asynccontextmanager
async def listen_for_changes(context: Context) -> AsyncIterator[None]:
    """Listen during the block, which starts after the first connection attempt."""
    first_attempt_ended = asyncio.Event()
    task = asyncio.create_task(maintain_listener(context, first_attempt_ended))
    try:
        await first_attempt_ended.wait()
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def maintain_listener(context: Context, first_attempt_ended: asyncio.Event) -> None:
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                str(context.settings.database_url),
                autocommit=True,
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                keepalives_idle=KEEPALIVE_SECONDS,
                keepalives_interval=KEEPALIVE_SECONDS,
            ) as connection:
                await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
                # Notifications sent while disconnected are lost, so anything may be stale.
                context.cache.clear()
                get_broadcaster(context).broadcast_topics([ALL_TOPICS])
                first_attempt_ended.set()
                async for notification in connection.notifies():
                    dispatch_topic(context, notification.payload)
        except psycopg.Error as error:
            logger.warning("change listener disconnected: %s", type(error).__name__)
            first_attempt_ended.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


def dispatch_topic(context: Context, topic: str) -> None:
    context.cache.invalidate_topics([topic])
    if not topic.startswith(PRIVATE_TOPIC_PREFIX):
        get_broadcaster(context).broadcast_topics([topic])
