"""Reads of stored features."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from itertools import groupby
from typing import Any, NamedTuple

from pydantic_core import from_json
from sqlalchemy import ColumnElement, Text, cast
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.geography.regions import RegionId
from tripoint.layers.definitions import LayerId
from tripoint.layers.schemas import FeatureProperties, MapFeature
from tripoint.layers.severity import Severity, get_highest_severity, get_severity_rank
from tripoint.layers.tables import StoredFeature

GRID_CELL_DEGREES = 5
BATCH_SIZE = 1000


class FeatureSummary(NamedTuple):
    """The StoredFeature columns that the map shows. A tuple is far cheaper than an ORM object."""

    id: str
    layer_id: LayerId
    title: str
    severity: Severity
    longitude: float
    latitude: float
    started_at: datetime
    updated_at: datetime
    geometry_json: str

    @property
    def geometry(self) -> dict[str, Any]:
        """Parsed on use, since the text takes a fraction of the memory."""
        return dict(from_json(self.geometry_json))


def is_feature_current(now: datetime) -> ColumnElement[bool]:
    return col(StoredFeature.expires_at).is_(None) | (col(StoredFeature.expires_at) > now)


async def load_feature_rows(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> Sequence[StoredFeature]:
    statement = (
        select(StoredFeature)
        .where(condition, is_feature_current(now))
        .order_by(col(StoredFeature.id), col(StoredFeature.source_id))
    )
    return (await session.exec(statement)).all()


async def load_feature_summaries(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> list[FeatureSummary]:
    columns = [getattr(StoredFeature, name) for name in FeatureSummary._fields[:-1]]
    columns.append(cast(StoredFeature.geometry, Text))
    statement = (
        select(*columns)
        .where(condition, is_feature_current(now))
        .order_by(col(StoredFeature.id), col(StoredFeature.source_id))
    )
    # Between batches, the event loop serves other requests.
    batches = (await session.stream(statement)).yield_per(BATCH_SIZE).partitions()
    return [FeatureSummary(*row) async for batch in batches for row in batch]


async def count_stored_features(session: AsyncSession, now: datetime) -> dict[LayerId, int]:
    # PostgreSQL can hash a DISTINCT subquery, but always sorts for count(DISTINCT).
    keys = select(StoredFeature.layer_id, StoredFeature.id).where(is_feature_current(now))
    layer_id = keys.distinct().subquery().c.layer_id
    statement = select(layer_id, func.count()).group_by(layer_id)
    return dict((await session.exec(statement)).all())


async def list_region_features(
    session: AsyncSession,
    region_id: RegionId,
    layer_ids: Iterable[LayerId],
    now: datetime,
    severities: Iterable[Severity] = Severity,
) -> list[FeatureProperties]:
    """Return the region's current features of `layer_ids`: most severe first, then latest."""
    is_in_region = col(StoredFeature.region_ids).contains([region_id.value])
    condition = is_in_region & col(StoredFeature.layer_id).in_(list(layer_ids))
    # The sources of one feature can differ in severity, and each of their rows is needed.
    ids = select(StoredFeature.id).where(col(StoredFeature.severity).in_(list(severities)))
    condition &= col(StoredFeature.id).in_(ids)
    features = build_map_features(await load_feature_summaries(session, condition, now))
    return sorted(
        (feature.properties for feature in features),
        key=lambda item: (get_severity_rank(item.severity), item.started_at),
        reverse=True,
    )


def build_map_features(rows: Iterable[FeatureSummary]) -> Iterator[MapFeature]:
    """Order by grid cell: neighbours share names and digits, so the response compresses better.

    `rows` must be ordered by id.
    """
    groups = (tuple(group) for _, group in groupby(rows, lambda row: row.id))
    yield from map(build_map_feature, sorted(groups, key=get_grid_cell))


def get_grid_cell(rows: Sequence[FeatureSummary]) -> float:
    """Return the cell's number, column by column. A pair would take four times the memory."""
    return rows[0].longitude // GRID_CELL_DEGREES * 180 + rows[0].latitude // GRID_CELL_DEGREES


def build_map_feature(rows: Sequence[FeatureSummary | StoredFeature]) -> MapFeature:
    """Combine the sources' accounts of one feature, preferring a track to a point."""
    outlined = next((row for row in rows if row.geometry["type"] != "Point"), None)
    primary = outlined or rows[0]
    latest = max(rows, key=lambda row: row.updated_at)
    return MapFeature(
        geometry=primary.geometry,
        properties=FeatureProperties(
            id=primary.id,
            layer_id=primary.layer_id,
            title=primary.title,
            severity=get_highest_severity(*(row.severity for row in rows)),
            started_at=min(row.started_at for row in rows),
            updated_at=latest.updated_at,
            anchor=(latest.longitude, latest.latitude) if outlined else None,
        ),
    )


def merge_details(rows: Sequence[StoredFeature]) -> dict[str, object]:
    """Take each detail field from the first of `rows` that has a value for it."""
    details = dict(rows[0].details)
    for row in rows[1:]:
        details |= {key: value for key, value in row.details.items() if details[key] in (None, [])}
    return details
