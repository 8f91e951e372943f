"""The weather alert source, which draws most alerts from cached zone outlines."""

import asyncio
import logging
from collections.abc import Collection, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from urllib.parse import urlsplit

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.geography.geometry import GEOMETRY_ADAPTER, merge_polygons
from tripoint.ingestion.fetcher import FetchError, FetchRequest
from tripoint.ingestion.parsing import ParseResult, describe_error
from tripoint.ingestion.source import Download
from tripoint.layers.definitions import LayerId
from tripoint.layers.parsers.nws import WeatherAlert, WeatherRecord, ZoneOutline
from tripoint.layers.records import FeatureRecord
from tripoint.layers.snapshots import store_snapshot
from tripoint.layers.source import LayerSource, drop_ended_records, fetch_documents
from tripoint.layers.tables import WeatherZone

ZONE_LIFETIME = timedelta(days=30)
MAX_CONCURRENT_ZONE_FETCHES = 6
ZONE_FETCH_BUDGET_SECONDS = 40
"""The zones that are still missing after this are fetched by the next poll."""

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class WeatherAlertSource(LayerSource[WeatherRecord]):
    async def download_records(
        self, context: Context, request: FetchRequest
    ) -> Download[WeatherRecord]:
        """Fetch unconditionally, since a 304 would leave a zone that failed earlier undrawn."""
        result = await fetch_documents(self, context, [request])
        result = drop_ended_records(result, context.services.clock.now())
        zone_urls = get_required_zone_urls(result.records)
        async with context.begin_transaction() as session:
            cached_ids = set(await session.exec(select(WeatherZone.id)))
        allowed_hosts = [urlsplit(request.url).hostname or ""]
        requests = [
            FetchRequest(url, allowed_hosts=allowed_hosts)
            for zone_id, url in zone_urls.items()
            if zone_id not in cached_ids
        ]
        zones = await self.download_zones(context, requests)
        return Download(replace(result, records=[*result.records, *zones]))

    async def download_zones(
        self, context: Context, requests: Sequence[FetchRequest]
    ) -> list[WeatherRecord]:
        zones: list[WeatherRecord] = []
        semaphore = asyncio.Semaphore(MAX_CONCURRENT_ZONE_FETCHES)

        async def download_zone(request: FetchRequest) -> None:
            async with semaphore:
                try:
                    zones.extend((await fetch_documents(self, context, [request])).records)
                except (FetchError, ValueError) as error:
                    logger.warning("zone %s failed: %s", request.url, describe_error(error))

        with suppress(TimeoutError):
            async with asyncio.timeout(ZONE_FETCH_BUDGET_SECONDS):
                await asyncio.gather(*map(download_zone, requests))
        return zones

    async def store_records(
        self, context: Context, session: AsyncSession, result: ParseResult[WeatherRecord]
    ) -> None:
        now = context.services.clock.now()
        new_zones = [item for item in result.records if isinstance(item, ZoneOutline)]
        await store_zones(session, new_zones, now)
        is_required = col(WeatherZone.id).in_(get_required_zone_urls(result.records))
        zones = {row.id: row for row in await session.exec(select(WeatherZone).where(is_required))}
        features = await asyncio.to_thread(build_alert_features, result.records, zones)
        await store_snapshot(session, self.id, features, now, is_complete=result.is_complete)

    def get_record_time(self, record: WeatherRecord) -> datetime | None:
        return record.updated_at


def get_required_zone_urls(records: Sequence[WeatherRecord]) -> dict[str, str]:
    return {
        zone_id: url
        for record in records
        if isinstance(record, WeatherAlert) and record.geometry is None
        for zone_id, url in record.zone_urls.items()
    }


async def store_zones(session: AsyncSession, zones: Collection[ZoneOutline], now: datetime) -> None:
    rows = {
        zone.id: zone.model_dump(include={"id", "geometry"}) | {"fetched_at": now} for zone in zones
    }
    if rows:
        await session.exec(delete(WeatherZone).where(col(WeatherZone.id).in_(rows)))
        await session.exec(insert(WeatherZone).values(list(rows.values())))


def build_alert_features(
    records: Sequence[WeatherRecord], zones: Mapping[str, WeatherZone]
) -> list[FeatureRecord]:
    alerts = (record for record in records if isinstance(record, WeatherAlert))
    return list(filter(None, (build_alert_feature(alert, zones) for alert in alerts)))


def build_alert_feature(
    alert: WeatherAlert, zones: Mapping[str, WeatherZone]
) -> FeatureRecord | None:
    """Return None while neither the alert nor any of its zones has a polygon."""
    outlines = [zones[zone_id].geometry for zone_id in alert.zone_urls if zone_id in zones]
    polygons = [GEOMETRY_ADAPTER.validate_python(outline) for outline in outlines if outline]
    if alert.geometry is None and not polygons:
        return None
    return FeatureRecord(
        **alert.model_dump(exclude={"geometry", "zone_urls"}),
        layer_id=LayerId.US_WEATHER_ALERTS,
        geometry=alert.geometry or merge_polygons(polygons),
        country_codes=["US"],
    )
