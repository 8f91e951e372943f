"""Reads of the aircraft that are currently seen."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.geography.geometry import build_point
from tripoint.layers.aircraft.bounding_box import WORLD, BoundingBox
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
) -> list[Aircraft]:
    longitude = col(TrackedAircraft.lon)
    join_conditions = and_ if box.west <= box.east else or_
    statement = select(TrackedAircraft).where(
        is_aircraft_current(now),
        col(TrackedAircraft.lat).between(box.south, box.north),
        join_conditions(longitude >= box.west, longitude <= box.east),
    )
    rows = await session.exec(statement.order_by(col(TrackedAircraft.id)))
    return [build_aircraft(row, is_premium=is_premium) for row in rows]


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


async def list_aircraft_features(session: AsyncSession, now: datetime) -> list[MapFeature]:
    return [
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
        for aircraft in await load_aircraft(session, WORLD, now, is_premium=False)
    ]
