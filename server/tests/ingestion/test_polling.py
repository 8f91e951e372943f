import asyncio
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from tripoint.ingestion.parsing import parse_records
from tripoint.ingestion.polling import poll_due_sources
from tripoint.ingestion.report import get_source_status
from tripoint.ingestion.source import Source
from tripoint.ingestion.tables import SourceState

RECENT_RECORD = "2027-01-08T11:00:00Z"


@dataclass(frozen=True, kw_only=True)
class TimestampSource(Source[datetime]):
    """Reads one timestamp per line."""

    id: str = "timestamps"
    poll_interval: timedelta = timedelta(minutes=2)
    stored_records: list = field(default_factory=list)

    def parse_body(self, body):
        return parse_records(body.decode().splitlines(), datetime.fromisoformat)

    async def store_records(self, context, session, result):
        self.stored_records.extend(result.records)

    def get_record_time(self, record):
        return record


class UnstorableSource(TimestampSource):
    async def store_records(self, context, session, result):
        raise RuntimeError("store failed")


async def get_state(context, source):
    async with context.begin_transaction() as session:
        return await session.get_one(SourceState, source.id)


async def test_source_is_not_polled_before_its_interval(context, upstream, clock):
    source = TimestampSource(url=upstream.set_response("/", RECENT_RECORD))
    await poll_due_sources(context, [source])

    clock.advance_time(timedelta(seconds=119))
    await poll_due_sources(context, [source])

    assert len(upstream.requests) == 1


async def test_second_poll_is_conditional(context, upstream, clock):
    source = TimestampSource(url=upstream.set_response("/", RECENT_RECORD, headers={"ETag": '"1"'}))
    await poll_due_sources(context, [source])

    clock.advance_time(source.poll_interval)
    await poll_due_sources(context, [source])

    assert upstream.requests[1].headers["If-None-Match"] == '"1"'


async def test_status_304_counts_as_success(context, upstream, clock):
    source = TimestampSource(url=upstream.set_response("/", status=304))

    await poll_due_sources(context, [source])

    assert (await get_state(context, source)).last_success_at == clock.now()


async def test_etag_is_not_saved_when_storing_fails(context, upstream):
    source = UnstorableSource(
        url=upstream.set_response("/", RECENT_RECORD, headers={"ETag": '"1"'})
    )

    await poll_due_sources(context, [source])

    assert (await get_state(context, source)).etag is None


async def test_failing_source_does_not_affect_another(context, upstream):
    failing = TimestampSource(id="failing", url=upstream.set_response("/a", "<html>"))
    healthy = TimestampSource(id="healthy", url=upstream.set_response("/b", RECENT_RECORD))

    await poll_due_sources(context, [failing, healthy])

    assert len(healthy.stored_records) == 1


async def test_malformed_record_is_skipped_and_counted(context, upstream):
    source = TimestampSource(url=upstream.set_response("/", f"{RECENT_RECORD}\nyesterday"))

    await poll_due_sources(context, [source])

    assert len(source.stored_records) == 1
    assert (await get_state(context, source)).skipped_record_count == 1


async def test_retry_after_postpones_the_next_poll(context, upstream, clock):
    source = TimestampSource(
        url=upstream.set_response("/", status=429, headers={"Retry-After": "7200"})
    )

    await poll_due_sources(context, [source])

    assert (await get_state(context, source)).next_poll_at == clock.now() + timedelta(hours=2)


async def test_failing_source_recovers_unattended(context, upstream, clock):
    source = TimestampSource(url=upstream.set_response("/", status=503))
    await poll_due_sources(context, [source])

    upstream.set_response("/", RECENT_RECORD)
    clock.advance_time(timedelta(minutes=2))
    await poll_due_sources(context, [source])

    assert get_source_status(source, await get_state(context, source), clock.now()) == "ok"


async def test_source_with_only_old_records_is_stale(context, upstream, clock):
    url = upstream.set_response("/", "2026-01-08T11:00:00Z")
    source = TimestampSource(url=url, stale_after=timedelta(days=7))

    await poll_due_sources(context, [source])

    assert get_source_status(source, await get_state(context, source), clock.now()) == "stale"


async def test_concurrent_pollers_fetch_a_source_once(context, upstream):
    source = TimestampSource(url=upstream.set_response("/", RECENT_RECORD))

    await asyncio.gather(*(poll_due_sources(context, [source]) for _ in range(4)))

    assert len(upstream.requests) == 1


async def test_interrupted_poll_is_repeated_after_its_lease(context, upstream, clock):
    async def interrupt_poll(_):
        poll.cancel()
        await asyncio.Event().wait()

    source = TimestampSource(url=upstream.set_handler("/", interrupt_poll))
    poll = asyncio.create_task(poll_due_sources(context, [source]))
    await asyncio.wait([poll])

    upstream.set_response("/", RECENT_RECORD)
    clock.advance_time(timedelta(seconds=80))
    await poll_due_sources(context, [source])

    assert len(source.stored_records) == 1
