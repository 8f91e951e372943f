"""Aircraft positions from adsb.lol."""

import json
import re
from typing import Annotated

from pydantic import BaseModel, Field

from tripoint.geography.geometry import Latitude, Longitude, round_position
from tripoint.ingestion.parsing import ParseResult
from tripoint.layers.parsers.documents import JsonObject, parse_array
from tripoint.layers.values import Count, Text, Timestamp

HEADING_KEYS = ("track", "true_heading", "calc_track", "mag_heading")
ALTITUDE_KEYS = ("alt_baro", "alt_geom")


class AircraftPosition(BaseModel):
    id: Annotated[str, Field(pattern=r"^~?[0-9a-z]{1,12}$")]
    callsign: str | None
    lat: Latitude
    lon: Longitude
    altitude_ft: Annotated[int, Field(ge=-5_000, le=200_000)] | None
    is_on_ground: bool
    heading_deg: int | None
    seen_at: Timestamp
    type: Text | None
    registration: Text | None
    speed_kt: Count | None


def parse_aircraft(body: bytes) -> ParseResult[AircraftPosition]:
    document = json.loads(body)
    response_seconds = document["now"] / 1000
    return parse_array(document["ac"], lambda record: parse_position(record, response_seconds))


def parse_position(record: JsonObject, response_seconds: float) -> AircraftPosition | None:
    """Return None without a position. `rr_lat` and `rr_lon` locate only the receiver."""
    aircraft_id = record["hex"].lower()
    fix = record if "lat" in record else record.get("lastPosition")
    if fix is None:
        return None
    longitude, latitude = round_position((fix["lon"], fix["lat"]))
    is_on_ground = record.get("alt_baro") == "ground"
    heading = get_first_number(record, *HEADING_KEYS)
    return AircraftPosition(
        id=aircraft_id,
        callsign=parse_callsign(record.get("flight") or ""),
        lat=latitude,
        lon=longitude,
        altitude_ft=None if is_on_ground else get_first_number(record, *ALTITUDE_KEYS),
        is_on_ground=is_on_ground,
        heading_deg=None if heading is None else heading % 360,
        seen_at=response_seconds - fix.get("seen_pos", 0),
        type=record.get("t"),
        registration=record.get("r"),
        speed_kt=get_first_number(record, "gs"),
    )


def parse_callsign(text: str) -> str | None:
    """Return None for a blank callsign, which some transponders send as `@@@@@@@@`."""
    return re.sub(r"[^A-Za-z0-9-]", "", text)[:12] or None


def get_first_number(record: JsonObject, *keys: str) -> int | None:
    return next((round(record[key]) for key in keys if record.get(key) is not None), None)
