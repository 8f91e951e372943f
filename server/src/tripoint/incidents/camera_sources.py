"""How the traffic camera lists are downloaded and stored."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import timedelta
from urllib.parse import urlsplit

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.incidents.feeds.cameras import CameraRecord
from tripoint.incidents.tables import TrafficCamera
from tripoint.ingestion.fetcher import FetchError, FetchRequest
from tripoint.ingestion.parsing import ParseResult, describe_error
from tripoint.ingestion.source import Download, Source

CALTRANS_DISTRICT_PATHS = [
    f"d{district}/cctv/cctvStatusD{district:02}.json" for district in range(1, 13)
]


@dataclass(frozen=True, kw_only=True)
class CameraSource(Source[CameraRecord]):
    parse_cameras: Callable[[bytes], ParseResult[CameraRecord]]
    credit: str
    image_host: str
    poll_interval: timedelta = timedelta(hours=12)

    def parse_body(self, body: bytes) -> ParseResult[CameraRecord]:
        return self.parse_cameras(body)

    async def store_records(
        self, context: Context, session: AsyncSession, result: ParseResult[CameraRecord]
    ) -> None:
        if result.is_complete:
            await session.exec(delete(TrafficCamera).where(col(TrafficCamera.source_id) == self.id))
        rows = [{**item.model_dump(mode="json"), "source_id": self.id} for item in result.records]
        if rows:
            await session.exec(insert(TrafficCamera).on_conflict_do_nothing(), params=rows)

    def list_image_hosts(self) -> set[str]:
        """Return the publisher's image host and the host that the list itself comes from."""
        return {self.image_host, urlsplit(self.url or "").hostname or self.image_host}


class CaltransSource(CameraSource):
    async def download_records(
        self, context: Context, request: FetchRequest
    ) -> Download[CameraRecord]:
        """Download every district, given the URL of the first. One that fails keeps its cameras."""
        first_path = CALTRANS_DISTRICT_PATHS[0]
        urls = {request.url.replace(first_path, path) for path in CALTRANS_DISTRICT_PATHS}
        results = await asyncio.gather(
            *(self.download_district(context, replace(request, url=url)) for url in sorted(urls))
        )
        errors = [error for result in results for error in result.errors]
        if not any(result.is_complete for result in results):
            raise FetchError(errors[0])
        records = [record for result in results for record in result.records]
        return Download(ParseResult(records, errors, all(result.is_complete for result in results)))

    async def download_district(
        self, context: Context, request: FetchRequest
    ) -> ParseResult[CameraRecord]:
        try:
            return (await super().download_records(context, request)).result
        except (FetchError, ValueError) as error:
            return ParseResult([], [describe_error(error)], is_complete=False)
