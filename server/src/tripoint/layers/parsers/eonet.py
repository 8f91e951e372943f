"""Storm tracks and long eruptions from NASA EONET."""

import json
from dataclasses import replace
from datetime import datetime, timedelta

from tripoint.context import Context
from tripoint.geography.geometry import build_line, build_point, compute_anchor, normalize_geometry
from tripoint.ingestion.fetcher import FetchRequest
from tripoint.ingestion.parsing import ParseResult
from tripoint.ingestion.source import Source
from tripoint.layers.definitions import LayerId
from tripoint.layers.details import StormDetails, VolcanoDetails
from tripoint.layers.parsers.documents import JsonObject, parse_array
from tripoint.layers.parsers.hazard_ids import build_storm_id, build_volcano_id
from tripoint.layers.records import FeatureRecord
from tripoint.layers.severity import Severity, SeverityScale
from tripoint.layers.source import fetch_documents

# The `days` parameter hides eruptions that began earlier, so volcanoes have their own query.
QUERIES = (
    {"status": "open", "category": "severeStorms", "days": "30"},
    {"status": "open", "category": "volcanoes"},
)
KMH_PER_KNOT = 1.852
WIND_SPEED_KMH_SCALE = SeverityScale(medium=63, high=119, critical=209)
STORM_LIFETIME = timedelta(hours=48)
"""EONET leaves a storm open for weeks after its last observation."""


async def download_events(
    source: Source[FeatureRecord], context: Context, request: FetchRequest
) -> ParseResult[FeatureRecord]:
    requests = [replace(request, query=query) for query in QUERIES]
    return await fetch_documents(source, context, requests)


def parse_events(body: bytes) -> ParseResult[FeatureRecord]:
    return parse_array(json.loads(body)["events"], parse_event)


def parse_event(event: JsonObject) -> FeatureRecord | None:
    category_ids = [category["id"] for category in event["categories"]]
    if event.get("closed"):
        return None
    if "severeStorms" in category_ids:
        return parse_storm(event)
    return parse_volcano(event) if "volcanoes" in category_ids else None


def parse_storm(event: JsonObject) -> FeatureRecord:
    observations = event["geometry"]
    latest = observations[-1]
    points = [build_point(*observation["coordinates"]) for observation in observations]
    speeds = [get_wind_speed_kmh(observation) for observation in observations]
    return FeatureRecord(
        id=build_storm_id(event["title"].split()[-1]),
        layer_id=LayerId.STORMS,
        dataset="storms",
        title=event["title"],
        severity=WIND_SPEED_KMH_SCALE.get_severity(speeds[-1] or 0),
        geometry=build_line(item.coordinates for item in points) if points[1:] else points[0],
        anchor=points[-1].coordinates,
        started_at=observations[0]["date"],
        updated_at=latest["date"],
        ends_at=datetime.fromisoformat(latest["date"]) + STORM_LIFETIME,
        details=StormDetails(
            wind_speed_kmh=speeds[-1],
            peak_wind_speed_kmh=max(filter(None, speeds), default=None),
        ),
    )


def get_wind_speed_kmh(observation: JsonObject) -> int | None:
    knots = observation.get("magnitudeValue") if observation.get("magnitudeUnit") == "kts" else None
    return None if knots is None else round(float(knots) * KMH_PER_KNOT)


def parse_volcano(event: JsonObject) -> FeatureRecord:
    name, _, country = event["title"].partition(",")
    latest = event["geometry"][-1]
    return FeatureRecord(
        id=build_volcano_id(name),
        layer_id=LayerId.VOLCANOES,
        dataset="volcanoes",
        title=event["title"],
        severity=Severity.LOW,
        geometry=build_point(*compute_anchor(normalize_geometry(latest))),
        started_at=event["geometry"][0]["date"],
        updated_at=latest["date"],
        details=VolcanoDetails(
            countries=[country] if country else [],
            description=event.get("description") or None,
            source_url=next((item["url"] for item in event.get("sources") or []), None),
        ),
    )
