"""Polls sources: claim, download, store, and record the outcome."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.database import is_connection_error
from tripoint.ingestion.backoff import compute_backoff, parse_retry_after
from tripoint.ingestion.fetcher import FetchError, FetchRequest, NotModifiedError, Validators
from tripoint.ingestion.parsing import ParseResult, RecordT, describe_error
from tripoint.ingestion.source import Download, Source
from tripoint.ingestion.state import claim_source, create_missing_states, list_due_source_ids
from tripoint.ingestion.tables import SourceState

MAX_CONCURRENT_POLLS = 48
MAX_CONCURRENT_STORES = 4
"""Keeps most of the connection pool free for the other jobs."""
LEASE_MARGIN = timedelta(minutes=1)
"""Added to a source's timeout. After that, the poll of a killed worker is repeated."""
MAX_STORE_ATTEMPTS = 10
STORE_RETRY_DELAY = timedelta(seconds=3)

logger = logging.getLogger(__name__)


def create_poll_semaphore(_: Context) -> asyncio.Semaphore:
    return asyncio.Semaphore(MAX_CONCURRENT_POLLS)


def create_store_semaphore(_: Context) -> asyncio.Semaphore:
    return asyncio.Semaphore(MAX_CONCURRENT_STORES)


async def poll_due_sources(context: Context, sources: Sequence[Source[Any]]) -> None:
    """Poll those of `sources` that are due. A failure is recorded on its source alone."""
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        await create_missing_states(session, [source.id for source in sources], now)
        due_ids = await list_due_source_ids(session, now)
    await asyncio.gather(
        *(
            poll_source(context, source, source.url)
            for source in sources
            if source.url and source.id in due_ids
        )
    )


async def import_records(
    context: Context, source: Source[RecordT], result: ParseResult[RecordT]
) -> None:
    """Store the records of a file as if a poll had returned them."""
    async with context.begin_transaction() as session:
        await create_missing_states(session, [source.id], context.services.clock.now())
    await store_download(context, source, Download(result))


async def poll_source(context: Context, source: Source[RecordT], url: str) -> None:
    async with context.get_singleton(create_poll_semaphore):
        lease = timedelta(seconds=source.timeout_seconds) + LEASE_MARGIN
        async with context.begin_transaction() as session:
            state = await claim_source(session, source.id, context.services.clock.now(), lease)
        if state is None:
            return
        request = FetchRequest(
            url,
            validators=Validators(state.etag, state.last_modified),
            timeout_seconds=source.timeout_seconds,
            max_body_bytes=source.max_body_bytes,
        )
        try:
            download = await source.download_records(context, request)
            await store_with_retries(context, source, download)
        except NotModifiedError:
            async with context.begin_transaction() as session:
                mark_success(context, source, await lock_state(session, source.id))
        except Exception as error:
            # An edition does not wait for failing feeds, so a database outage must not mark any.
            if is_connection_error(error):
                raise
            await record_failure(context, source, error)


async def store_with_retries(
    context: Context, source: Source[RecordT], download: Download[RecordT]
) -> None:
    """Keep `download` through a restart of the database, so that it is not fetched again."""
    for attempt_number in range(1, MAX_STORE_ATTEMPTS + 1):
        try:
            await store_download(context, source, download)
            return
        except Exception as error:
            if not is_connection_error(error) or attempt_number == MAX_STORE_ATTEMPTS:
                raise
        await asyncio.sleep(STORE_RETRY_DELAY.total_seconds())


async def store_download(
    context: Context, source: Source[RecordT], download: Download[RecordT]
) -> None:
    """Store the records and their validators in one transaction, so that a crash loses none."""
    semaphore = context.get_singleton(create_store_semaphore)
    async with semaphore, context.begin_transaction() as session:
        state = await lock_state(session, source.id)
        await source.store_records(context, session, download.result)
        validators = download.validators if download.result.is_complete else Validators()
        state.etag = validators.etag
        state.last_modified = validators.last_modified
        state.skipped_record_count = len(download.result.errors)
        record_times = filter(None, map(source.get_record_time, download.result.records))
        if newest_record_at := max(record_times, default=None):
            state.newest_record_at = min(newest_record_at, context.services.clock.now())
        mark_success(context, source, state)


def mark_success(context: Context, source: Source[RecordT], state: SourceState) -> None:
    now = context.services.clock.now()
    state.last_success_at = now
    state.failure_count = 0
    state.last_error = None
    state.next_poll_at = now + source.get_poll_interval(state.newest_record_at, now)


async def record_failure(context: Context, source: Source[RecordT], error: Exception) -> None:
    message = describe_error(error)
    is_upstream_fault = isinstance(error, FetchError | ValueError)
    logger.warning("source %s failed: %s", source.id, message, exc_info=not is_upstream_fault)
    now = context.services.clock.now()
    retry_after = error.retry_after if isinstance(error, FetchError) else None
    async with context.begin_transaction() as session:
        state = await lock_state(session, source.id)
        state.failure_count += 1
        state.last_error = message
        state.next_poll_at = now + max(
            compute_backoff(source.poll_interval, state.failure_count),
            parse_retry_after(retry_after, now),
        )


async def lock_state(session: AsyncSession, source_id: str) -> SourceState:
    return await session.get_one(SourceState, source_id, with_for_update=True)
