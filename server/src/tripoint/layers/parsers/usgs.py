"""Earthquakes from a USGS GeoJSON summary feed."""

import json

from tripoint.geography.geometry import build_point
from tripoint.ingestion.parsing import ParseResult
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import ALERT_SEVERITIES, EarthquakeDetails
from tripoint.layers.parsers.documents import JsonObject, parse_array
from tripoint.layers.records import FeatureRecord
from tripoint.layers.severity import Severity, SeverityScale, get_highest_severity

MAGNITUDE_SCALE = SeverityScale(medium=5, high=6, critical=7)


def parse_earthquakes(body: bytes) -> ParseResult[FeatureRecord]:
    return parse_array(json.loads(body)["features"], parse_earthquake)


def parse_earthquake(feature: JsonObject) -> FeatureRecord | None:
    properties = feature["properties"]
    if properties.get("type", "earthquake") != "earthquake":
        return None
    longitude, latitude, *depth = feature["geometry"]["coordinates"]
    alert_level = properties.get("alert")
    details = EarthquakeDetails(
        magnitude=properties["mag"],
        depth_km=depth[0] if depth else None,
        felt_report_count=properties.get("felt"),
        alert_level=alert_level if alert_level in ALERT_SEVERITIES else None,
        source_url=properties.get("url"),
    )
    event_ids = filter(None, (properties.get("ids") or "").split(","))
    return FeatureRecord(
        id=build_feature_id(LayerId.EARTHQUAKES, feature["id"]),
        alias_ids=[build_feature_id(LayerId.EARTHQUAKES, event_id) for event_id in event_ids],
        layer_id=LayerId.EARTHQUAKES,
        title=build_title(details.magnitude, properties.get("place")),
        severity=rate_earthquake(details),
        geometry=build_point(longitude, latitude),
        started_at=properties["time"],
        updated_at=properties.get("updated") or properties["time"],
        details=details,
    )


def build_title(magnitude: float | None, location_name: str | None) -> str:
    prefix = "Earthquake" if magnitude is None else f"M {magnitude:.1f}"
    return f"{prefix} · {location_name}" if location_name else prefix


def rate_earthquake(details: EarthquakeDetails) -> Severity:
    return get_highest_severity(
        MAGNITUDE_SCALE.get_severity(round(details.magnitude or 0, 1)),
        ALERT_SEVERITIES[details.alert_level] if details.alert_level else Severity.LOW,
    )
