"""Alerts and zone outlines from the US National Weather Service."""

import json
import re

from tripoint.geography.geometry import Geometry, merge_polygons, normalize_geometry
from tripoint.ingestion.parsing import ParseResult
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import WeatherAlertDetails
from tripoint.layers.parsers.documents import JsonObject, parse_array
from tripoint.layers.records import FeatureId, LayerRecord
from tripoint.layers.severity import Severity
from tripoint.layers.values import RequiredText, Timestamp

SEVERITIES = {"Extreme": Severity.CRITICAL, "Severe": Severity.HIGH, "Moderate": Severity.MEDIUM}
ZONE_URL_PATTERN = re.compile(r"https?://[\w.:/-]+/(\w{1,20}/\w{1,20})", re.ASCII)


class WeatherAlert(LayerRecord):
    id: FeatureId
    title: RequiredText
    severity: Severity
    started_at: Timestamp
    geometry: Geometry | None
    """None if the alert covers whole zones."""
    zone_urls: dict[str, str]
    """By zone id."""
    details: WeatherAlertDetails


class ZoneOutline(LayerRecord):
    id: str
    geometry: Geometry | None


WeatherRecord = WeatherAlert | ZoneOutline


def parse_weather_document(body: bytes) -> ParseResult[WeatherRecord]:
    """Parse the list of active alerts, or the outline of one zone."""
    document = json.loads(body)
    if document.get("type") != "Feature":
        return parse_array(document["features"], parse_alert)
    zone = ZoneOutline(id=get_zone_id(document["id"]), geometry=parse_area(document["geometry"]))
    return ParseResult([zone], is_complete=False)


def parse_alert(feature: JsonObject) -> WeatherAlert | None:
    properties = feature["properties"]
    if properties.get("status", "Actual") != "Actual" or properties.get("messageType") == "Cancel":
        return None
    details = WeatherAlertDetails(
        areas=[area for area in (properties.get("areaDesc") or "").split(";") if area.strip()],
        issuer=properties.get("senderName"),
        # `expires` is when the message needs an update, which can be before the hazard ends.
        ends_at=properties.get("ends") or properties.get("expires"),
        description=properties.get("description"),
        instruction=properties.get("instruction"),
    )
    return WeatherAlert(
        id=build_feature_id(LayerId.US_WEATHER_ALERTS, properties["id"].removeprefix("urn:oid:")),
        title=" · ".join([properties["event"], *details.areas[:1]]),
        severity=SEVERITIES.get(properties["severity"], Severity.LOW),
        started_at=properties["sent"],
        updated_at=properties["sent"],
        ends_at=details.ends_at,
        geometry=parse_area(feature.get("geometry")),
        zone_urls={get_zone_id(url): url for url in properties.get("affectedZones") or []},
        details=details,
    )


def get_zone_id(url: str) -> str:
    """Return the type and code, as in `fire/CAZ211`. Zones of different types share codes."""
    match = ZONE_URL_PATTERN.fullmatch(url)
    if match is None:
        raise ValueError(f"{url!a:.80} is not a zone URL")
    return match[1]


def parse_area(geojson: JsonObject | None) -> Geometry | None:
    """Return the polygons of `geojson`, or None if it has none."""
    members = geojson.get("geometries", [geojson]) if geojson else []
    polygons = [item for item in members if item["type"] in ("Polygon", "MultiPolygon")]
    return merge_polygons(map(normalize_geometry, polygons)) if polygons else None
