"""Reads of the aircraft that are currently seen."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import Any

from pydantic_core import from_json
from sqlalchemy import ColumnElement, Text, cast, null
from sqlalchemy.orm import defer
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.geography.geometry import build_point
from tripoint.layers.aircraft.bounding_box import BoundingBox
from tripoint.layers.aircraft.type_names import TYPE_NAMES
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.schemas import Aircraft, AircraftDetails, FeatureProperties, MapFeature
from tripoint.layers.severity import Severity
from tripoint.layers.tables import TrackedAircraft

AIRCRAFT_LIFETIME = timedelta(minutes=5)
"""An aircraft is dropped this long after its last position."""

TRACK_COLUMN: Any = TrackedAircraft.track


def is_aircraft_current(now: datetime) -> ColumnElement[bool]:
    return col(TrackedAircraft.seen_at) > now - AIRCRAFT_LIFETIME


async def count_aircraft(session: AsyncSession, now: datetime) -> int:
    return (await session.exec(select(func.count()).where(is_aircraft_current(now)))).one()


async def load_aircraft(
    session: AsyncSession, box: BoundingBox, now: datetime, *, is_premium: bool
) -> Iterator[Aircraft]:
    longitude = col(TrackedAircraft.lon)
    join_conditions = and_ if box.west <= box.east else or_
    # As text, a track takes a fraction of the memory and is not parsed on the event loop.
    track_json = cast(TRACK_COLUMN if is_premium else null(), Text)
    statement = select(TrackedAircraft, track_json).where(
        is_aircraft_current(now),
        col(TrackedAircraft.lat).between(box.south, box.north),
        join_conditions(longitude >= box.west, longitude <= box.east),
    )
    rows = await session.exec(statement.options(defer(TRACK_COLUMN)).order_by(TrackedAircraft.id))
    return (build_aircraft(*row) for row in rows.all())


def build_aircraft(row: TrackedAircraft, track_json: str | None) -> Aircraft:
    """Without `track_json`, the result has none of the Premium details."""
    aircraft = Aircraft.model_validate(row)
    if track_json is not None:
        aircraft.details = AircraftDetails(
            type=row.type,
            type_name=TYPE_NAMES.get(row.type or ""),
            registration=row.registration,
            speed_kt=row.speed_kt,
            track=from_json(track_json),
        )
    return aircraft


async def list_aircraft_features(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]
) -> Iterator[MapFeature]:
    statement = select(TrackedAircraft).where(is_aircraft_current(now), *conditions)
    rows = await session.exec(statement.options(defer(TRACK_COLUMN)).order_by(TrackedAircraft.id))
    return (
        MapFeature(
            geometry=build_point(aircraft.lon, aircraft.lat),
            properties=FeatureProperties(
                id=build_feature_id(LayerId.MILITARY_AIRCRAFT, aircraft.id),
                layer_id=LayerId.MILITARY_AIRCRAFT,
                title=aircraft.callsign or "Military aircraft",
                severity=Severity.LOW,
                started_at=aircraft.seen_at,
                updated_at=aircraft.seen_at,
            ),
        )
        for aircraft in rows.all()
    )
