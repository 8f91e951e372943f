"""The base class of every upstream source."""

import asyncio
from abc import ABC, abstractmethod
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Generic

from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.ingestion.fetcher import (
    DEFAULT_MAX_BODY_BYTES,
    DEFAULT_TIMEOUT_SECONDS,
    FetchRequest,
    Validators,
)
from tripoint.ingestion.parsing import ParseResult, RecordT


@dataclass(frozen=True)
class Download(Generic[RecordT]):
    result: ParseResult[RecordT]
    validators: Validators = field(default_factory=Validators)


@dataclass(frozen=True, kw_only=True)
class Source(ABC, Generic[RecordT]):
    id: str
    url: str | None
    """None for a source that is only imported, unless the operator sets its URL."""
    poll_interval: timedelta
    stale_after: timedelta | None = None
    """The age of the newest record at which the source is reported as stale."""
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    max_body_bytes: int = DEFAULT_MAX_BODY_BYTES

    @abstractmethod
    def parse_body(self, body: bytes) -> ParseResult[RecordT]:
        """Return the records of one response. Pure; raises ValueError for a wrong format."""

    @abstractmethod
    async def store_records(
        self, context: Context, session: AsyncSession, result: ParseResult[RecordT]
    ) -> None:
        """Write `result` in the caller's transaction. Must be idempotent."""

    async def download_records(self, context: Context, request: FetchRequest) -> Download[RecordT]:
        """Fetch and parse. A source that pages or joins documents overrides this."""
        response = await context.fetcher.fetch(request)
        result = await asyncio.to_thread(self.parse_body, response.body)
        return Download(result, response.validators)

    def get_record_time(self, record: RecordT) -> datetime | None:
        """Return when the publisher last changed `record`, if the format says."""
        return None

    def get_poll_interval(self, newest_record_at: datetime | None, now: datetime) -> timedelta:
        return self.poll_interval
