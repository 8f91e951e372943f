"""Stores aircraft positions and extends their tracks."""

from dataclasses import dataclass
from datetime import datetime

from sqlmodel import col, delete, insert, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.ingestion.parsing import ParseResult
from tripoint.layers.aircraft.queries import AIRCRAFT_LIFETIME, is_aircraft_current
from tripoint.layers.definitions import LayerId, get_layer_topic
from tripoint.layers.parsers.adsb import AircraftPosition
from tripoint.layers.source import LayerSource
from tripoint.layers.tables import TrackedAircraft
from tripoint.live.changes import publish_change

MAX_TRACK_LENGTH = 30
"""15 minutes at one poll every 30 seconds."""


@dataclass(frozen=True, kw_only=True)
class AircraftSource(LayerSource[AircraftPosition]):
    async def store_records(
        self, context: Context, session: AsyncSession, result: ParseResult[AircraftPosition]
    ) -> None:
        """Keep an aircraft that one response omits, since reception is intermittent."""
        now = context.services.clock.now()
        statement = select(TrackedAircraft).where(is_aircraft_current(now))
        stored = {row.id: row for row in await session.exec(statement)}
        rows = {
            position.id: build_row(position, stored.get(position.id), now)
            for position in result.records
            if is_new_position(position, stored.get(position.id), now)
        }
        is_obsolete = not_(is_aircraft_current(now)) | col(TrackedAircraft.id).in_(rows)
        deletion = await session.exec(delete(TrackedAircraft).where(is_obsolete))
        if rows:
            connection = await session.connection()
            await connection.execute(insert(TrackedAircraft), list(rows.values()))
        if rows or deletion.rowcount:
            await publish_change(session, get_layer_topic(LayerId.MILITARY_AIRCRAFT))

    def get_record_time(self, record: AircraftPosition) -> datetime:
        return record.seen_at


def is_new_position(
    position: AircraftPosition, previous: TrackedAircraft | None, now: datetime
) -> bool:
    return position.seen_at > (previous.seen_at if previous else now - AIRCRAFT_LIFETIME)


def build_row(
    position: AircraftPosition, previous: TrackedAircraft | None, now: datetime
) -> dict[str, object]:
    track = extend_track(previous.track if previous else [], [position.lon, position.lat])
    return position.model_dump() | {"seen_at": min(position.seen_at, now), "track": track}


def extend_track(track: list[list[float]], position: list[float]) -> list[list[float]]:
    """Append `position`. The track restarts at the antimeridian, so that it is one line."""
    if not track or abs(position[0] - track[-1][0]) > 180:
        return [position]
    return track if position == track[-1] else [*track, position][-MAX_TRACK_LENGTH:]
