from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.clock import Clock, SystemClock
from tripoint.context import Context
from tripoint.ingestion.parsing import ParseResult
from tripoint.ingestion.source import Source
from tripoint.signals.parsing import parse_readings
from tripoint.signals.schemas import Reading
from tripoint.signals.store import store_readings


@dataclass(frozen=True, kw_only=True)
class ReadingSource(Source[Reading]):
    clock: Clock = field(default_factory=SystemClock)
    """Refuses future rows by line number. `parse_body` runs without a context."""

    def parse_body(self, body: bytes) -> ParseResult[Reading]:
        return parse_readings(body, self.clock.now())

    async def store_records(
        self, context: Context, session: AsyncSession, result: ParseResult[Reading]
    ) -> None:
        await store_readings(session, result.records)

    def get_record_time(self, record: Reading) -> datetime:
        return record.recorded_at


READING_SOURCE = ReadingSource(
    id="signal-readings",
    url=None,
    poll_interval=timedelta(minutes=15),
    stale_after=timedelta(days=1),
)

SOURCES: list[Source[Any]] = [READING_SOURCE]
