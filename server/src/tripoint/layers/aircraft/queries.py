"""Reads of the aircraft that are currently seen."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import defer
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tripoint.geography.geometry import build_point
from tripoint.layers.aircraft.bounding_box import BoundingBox
from tripoint.layers.aircraft.type_names import TYPE_NAMES
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.schemas import Aircraft, AircraftDetails, FeatureProperties, MapFeature
from tripoint.layers.severity import Severity
from tripoint.layers.tables import TrackedAircraft

AIRCRAFT_LIFETIME = timedelta(minutes=5)
"""An aircraft is dropped this long after its last position."""


def is_aircraft_current(now: datetime) -> ColumnElement[bool]:
    return col(TrackedAircraft.seen_at) > now - AIRCRAFT_LIFETIME


async def count_aircraft(session: AsyncSession, now: datetime) -> int:
    return (await session.exec(select(func.count()).where(is_aircraft_current(now)))).one()


async def load_aircraft(
    session: AsyncSession, box: BoundingBox, now: datetime, *, is_premium: bool
) -> Iterator[Aircraft]:
    longitude = col(TrackedAircraft.lon)
    join_conditions = and_ if box.west <= box.east else or_
    statement = select_aircraft(now, includes_track=is_premium).where(
        col(TrackedAircraft.lat).between(box.south, box.north),
        join_conditions(longitude >= box.west, longitude <= box.east),
    )
    rows = (await session.exec(statement)).all()
    return (build_aircraft(row, is_premium=is_premium) for row in rows)


def select_aircraft(now: datetime, *, includes_track: bool) -> SelectOfScalar[TrackedAircraft]:
    statement = select(TrackedAircraft).where(is_aircraft_current(now)).order_by(TrackedAircraft.id)
    track_column: Any = TrackedAircraft.track
    return statement if includes_track else statement.options(defer(track_column))


def build_aircraft(row: TrackedAircraft, *, is_premium: bool) -> Aircraft:
    aircraft = Aircraft.model_validate(row)
    if is_premium:
        aircraft.details = AircraftDetails(
            type=row.type,
            type_name=TYPE_NAMES.get(row.type or ""),
            registration=row.registration,
            speed_kt=row.speed_kt,
            track=row.track,
        )
    return aircraft


async def list_aircraft_features(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]
) -> Iterator[MapFeature]:
    rows = await session.exec(select_aircraft(now, includes_track=False).where(*conditions))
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
