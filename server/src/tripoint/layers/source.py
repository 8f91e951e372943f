"""The source type that stores each response as a snapshot of map features."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from typing import TypeVar

from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.ingestion.fetcher import FetchRequest, Validators
from tripoint.ingestion.parsing import (
    MALFORMED_RECORD_ERRORS,
    ParseError,
    ParseResult,
    RecordT,
    describe_error,
)
from tripoint.ingestion.source import Download, Source
from tripoint.layers.definitions import LayerId
from tripoint.layers.records import FeatureRecord, LayerRecord
from tripoint.layers.schemas import SourceCredit
from tripoint.layers.snapshots import store_snapshot

LayerRecordT = TypeVar("LayerRecordT", bound=LayerRecord)


@dataclass(frozen=True, kw_only=True)
class LayerSource(Source[RecordT]):
    layer_ids: Sequence[LayerId]
    credit: SourceCredit
    parse_document: Callable[[bytes], ParseResult[RecordT]]

    def parse_body(self, body: bytes) -> ParseResult[RecordT]:
        try:
            return self.parse_document(body)
        except ParseError:
            raise
        # lxml raises a SyntaxError, and the json module a RecursionError for deep nesting.
        except (*MALFORMED_RECORD_ERRORS, SyntaxError, RecursionError) as error:
            raise ParseError(f"not in {self.id} format: {describe_error(error)}") from error


@dataclass(frozen=True, kw_only=True)
class SnapshotSource(LayerSource[LayerRecordT]):
    build_features: Callable[[list[LayerRecordT]], list[FeatureRecord]]
    download_documents: (
        Callable[
            [Source[LayerRecordT], Context, FetchRequest], Awaitable[ParseResult[LayerRecordT]]
        ]
        | None
    ) = None
    """Replaces the one conditional GET, for a source that pages or joins documents."""

    async def download_records(
        self, context: Context, request: FetchRequest
    ) -> Download[LayerRecordT]:
        """Fetch the records that have not ended. An imported file keeps all of its records."""
        if self.download_documents is None:
            download = await super().download_records(context, request)
        else:
            download = Download(await self.download_documents(self, context, request))
        now = context.services.clock.now()
        return replace(download, result=drop_ended_records(download.result, now))

    async def store_records(
        self, context: Context, session: AsyncSession, result: ParseResult[LayerRecordT]
    ) -> None:
        features = await asyncio.to_thread(self.build_features, result.records)
        now = context.services.clock.now()
        await store_snapshot(session, self.id, features, now, is_complete=result.is_complete)

    def get_record_time(self, record: LayerRecordT) -> datetime | None:
        return record.updated_at


def drop_ended_records(
    result: ParseResult[LayerRecordT], now: datetime
) -> ParseResult[LayerRecordT]:
    records = [item for item in result.records if item.ends_at is None or item.ends_at > now]
    return replace(result, records=records)


async def fetch_documents(
    source: Source[RecordT], context: Context, requests: Iterable[FetchRequest]
) -> ParseResult[RecordT]:
    """Fetch, parse and join documents unconditionally. If one fails, they all do."""
    results = []
    for request in requests:
        response = await context.fetcher.fetch(replace(request, validators=Validators()))
        results.append(await asyncio.to_thread(source.parse_body, response.body))
    return join_results(results)


def join_results(results: Iterable[ParseResult[RecordT]]) -> ParseResult[RecordT]:
    parts = list(results)
    return ParseResult(
        records=[record for part in parts for record in part.records],
        errors=[message for part in parts for message in part.errors],
        is_complete=all(part.is_complete for part in parts),
    )
