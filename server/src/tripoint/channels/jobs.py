import asyncio
import logging
from datetime import timedelta

from tripoint.channels.catalogue import load_catalogue
from tripoint.channels.health import StreamHealth, apply_failure, apply_playlist
from tripoint.channels.probing import PROBE_ERRORS, probe_stream
from tripoint.channels.store import get_health, load_channels, store_catalogue, store_health
from tripoint.channels.tables import Channel
from tripoint.context import Context
from tripoint.ingestion.parsing import describe_error
from tripoint.job import Job

MAX_CONCURRENT_CHECKS = 16

logger = logging.getLogger(__name__)


async def check_channels(context: Context) -> None:
    """Apply the catalogue and check every stream. An invalid catalogue does not stop the checks."""
    try:
        await sync_catalogue(context)
    finally:
        await check_streams(context)


async def sync_catalogue(context: Context) -> None:
    entries = await asyncio.to_thread(load_catalogue, context.settings.channel_catalogue)
    async with context.begin_transaction() as session:
        await store_catalogue(session, entries)


async def check_streams(context: Context) -> None:
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_CHECKS)

    async def check_within_limit(channel: Channel) -> tuple[str, StreamHealth]:
        async with semaphore:
            return channel.id, await check_stream(context, channel)

    async with context.begin_transaction() as session:
        channels = await load_channels(session)
    if health_by_id := dict(await asyncio.gather(*map(check_within_limit, channels))):
        async with context.begin_transaction() as session:
            await store_health(session, health_by_id)


async def check_stream(context: Context, channel: Channel) -> StreamHealth:
    health = get_health(channel)
    try:
        playlist = await probe_stream(context.fetcher, channel.stream_url)
        return apply_playlist(health, playlist, context.services.clock.now())
    except PROBE_ERRORS as error:
        if channel.active:
            logger.warning("channel %r failed its check: %s", channel.name, describe_error(error))
        return apply_failure(health)


JOBS = [Job("check-channels", check_channels, timedelta(minutes=2))]
