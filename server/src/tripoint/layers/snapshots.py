"""Replaces a source's stored features with a new snapshot, writing only what changed."""

import asyncio
import hashlib
from collections.abc import Collection, Iterable, Mapping
from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import String, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.geography.geometry import compute_anchor
from tripoint.geography.regions import get_region_id
from tripoint.layers.countries import find_country_codes
from tripoint.layers.definitions import LayerId, get_layer_topic
from tripoint.layers.records import FeatureRecord
from tripoint.layers.tables import StoredFeature
from tripoint.live.changes import publish_changes


class StoredVersion(NamedTuple):
    """The StoredFeature columns that a new snapshot is compared with."""

    id: str
    layer_id: LayerId
    dataset: str
    content_hash: str
    started_at: datetime


async def store_snapshot(
    session: AsyncSession,
    source_id: str,
    records: Collection[FeatureRecord],
    now: datetime,
    *,
    is_complete: bool = True,
) -> None:
    """Upsert `records`. If `is_complete`, delete the other rows of their datasets."""
    stored = await load_stored_versions(session, source_id)
    records_by_id = assign_stable_ids(records, stored)
    changed_rows = await asyncio.to_thread(
        build_changed_rows, source_id, records_by_id, stored, now
    )
    datasets = {"", *(record.dataset for record in records)} if is_complete else set()
    removed = [
        row for row in stored.values() if row.dataset in datasets and row.id not in records_by_id
    ]

    obsolete_ids = [row.id for row in removed] + [row["id"] for row in changed_rows]
    await session.exec(
        delete(StoredFeature).where(
            col(StoredFeature.source_id) == source_id,
            col(StoredFeature.id) == any_(literal(obsolete_ids, ARRAY(String))),
        )
    )
    if changed_rows:
        connection = await session.connection()
        await connection.execute(insert(StoredFeature), changed_rows)
    layer_ids = {row.layer_id for row in removed} | {row["layer_id"] for row in changed_rows}
    await publish_changes(session, set(map(get_layer_topic, layer_ids)))


async def load_stored_versions(session: AsyncSession, source_id: str) -> dict[str, StoredVersion]:
    columns = [getattr(StoredFeature, name) for name in StoredVersion._fields]
    rows = await session.exec(select(*columns).where(StoredFeature.source_id == source_id))
    return {row.id: StoredVersion(*row) for row in rows}


def assign_stable_ids(
    records: Iterable[FeatureRecord], stored_ids: Collection[str]
) -> dict[str, FeatureRecord]:
    """Key each record by the id under which it is already known. The latest revision wins."""
    records_by_id: dict[str, FeatureRecord] = {}
    for record in sorted(records, key=get_revision_time):
        candidate_ids = (record.id, *record.alias_ids)
        known_ids = (item for item in candidate_ids if item in stored_ids or item in records_by_id)
        records_by_id[next(known_ids, record.id)] = record
    return records_by_id


def get_revision_time(record: FeatureRecord) -> float:
    return record.updated_at.timestamp() if record.updated_at else 0


def build_changed_rows(
    source_id: str,
    records_by_id: Mapping[str, FeatureRecord],
    stored: Mapping[str, StoredVersion],
    now: datetime,
) -> list[dict[str, Any]]:
    rows = []
    for feature_id, record in records_by_id.items():
        content_hash = hashlib.blake2b(
            record.model_dump_json().encode(), digest_size=16
        ).hexdigest()
        previous = stored.get(feature_id)
        if previous is None or previous.content_hash != content_hash:
            keys = {"id": feature_id, "source_id": source_id, "content_hash": content_hash}
            rows.append(keys | build_columns(record, previous.started_at if previous else now, now))
    return rows


def build_columns(record: FeatureRecord, first_seen_at: datetime, now: datetime) -> dict[str, Any]:
    anchor = record.anchor or compute_anchor(record.geometry)
    country_codes = {*record.country_codes, *find_country_codes(record.geometry, anchor)}
    updated_at = min(record.updated_at or now, now)
    return {
        "dataset": record.dataset,
        "layer_id": record.layer_id,
        "title": record.title,
        "severity": record.severity,
        "geometry": record.geometry.model_dump(),
        "longitude": anchor[0],
        "latitude": anchor[1],
        "country_codes": sorted(country_codes),
        "region_ids": sorted({str(item) for item in map(get_region_id, country_codes) if item}),
        "details": record.details.model_dump(mode="json"),
        "started_at": min(record.started_at or first_seen_at, updated_at),
        "updated_at": updated_at,
        # A record that has already ended comes from an imported file, and stays until replaced.
        "expires_at": record.ends_at if record.ends_at and record.ends_at > now else None,
    }
