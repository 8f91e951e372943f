"""Storms, floods, volcanoes and wildfires from the GDACS RSS feed."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from email.utils import parsedate_to_datetime

from lxml import etree

from tripoint.geography.countries import get_country
from tripoint.geography.geometry import build_point
from tripoint.ingestion.parsing import ParseError, ParseResult, parse_records
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import (
    ALERT_SEVERITIES,
    AlertLevel,
    FeatureDetails,
    FloodDetails,
    StormDetails,
    VolcanoDetails,
    WildfireDetails,
)
from tripoint.layers.parsers.hazard_ids import build_storm_id, build_volcano_id
from tripoint.layers.records import FeatureRecord

NAMESPACES = {"gdacs": "http://www.gdacs.org", "georss": "http://www.georss.org/georss"}


@dataclass(frozen=True)
class FeedItem:
    element: etree._Element

    def get_text(self, path: str) -> str:
        return self.element.findtext(path, "", NAMESPACES).strip()

    def get_value(self, path: str) -> int | None:
        child = self.element.find(path, NAMESPACES)
        value = None if child is None else child.get("value")
        return round(float(value)) if value else None

    def get_alert_level(self) -> AlertLevel:
        return AlertLevel(self.get_text("gdacs:alertlevel").lower())

    def get_countries(self) -> list[str]:
        return [name.strip() for name in self.get_text("gdacs:country").split(",") if name.strip()]


def parse_hazards(body: bytes) -> ParseResult[FeatureRecord]:
    channel = etree.fromstring(body, etree.XMLParser(resolve_entities=False)).find("channel")
    if channel is None:
        raise ParseError("the document has no RSS channel")
    return parse_records(map(FeedItem, channel.iterfind("item")), parse_item)


def parse_item(item: FeedItem) -> FeatureRecord | None:
    event_type = item.get_text("gdacs:eventtype")
    if not event_type:
        raise ValueError("the item has no gdacs:eventtype")
    if event_type not in EVENT_PARSERS or item.get_text("gdacs:iscurrent").lower() == "false":
        return None
    return EVENT_PARSERS[event_type](item)


def parse_storm(item: FeedItem) -> FeatureRecord:
    name = re.sub(r"-\d\d$", "", item.get_text("gdacs:eventname"))
    details = StormDetails(
        peak_wind_speed_kmh=item.get_value("gdacs:severity"),
        affected_population=item.get_value("gdacs:population"),
        alert_level=item.get_alert_level(),
        countries=item.get_countries(),
        source_url=item.get_text("link"),
    )
    feature_id = build_storm_id(name or item.get_text("guid"))
    title = f"Tropical Cyclone {name.capitalize()}"
    return build_record(item, LayerId.STORMS, title, details, feature_id)


def parse_volcano(item: FeedItem) -> FeatureRecord:
    name = item.get_text("gdacs:eventname")
    details = VolcanoDetails(
        alert_level=item.get_alert_level(),
        countries=item.get_countries(),
        description=item.get_text("description") or None,
        source_url=item.get_text("link"),
    )
    title = ", ".join([name or "Eruption", *details.countries[:1]])
    feature_id = build_volcano_id(name or item.get_text("guid"))
    return build_record(item, LayerId.VOLCANOES, title, details, feature_id)


def parse_flood(item: FeedItem) -> FeatureRecord:
    details = FloodDetails(
        alert_level=item.get_alert_level(),
        countries=item.get_countries(),
        description=item.get_text("description") or None,
        source_url=item.get_text("link"),
    )
    return build_record(item, LayerId.FLOODS, build_title("Flooding", item), details)


def parse_wildfire(item: FeedItem) -> FeatureRecord | None:
    # NIFC reports the same fires, with names and containment.
    if item.get_text("gdacs:iso3") == "USA":
        return None
    details = WildfireDetails(
        area_hectares=item.get_value("gdacs:severity"),
        affected_population=item.get_value("gdacs:population"),
        source_url=item.get_text("link"),
    )
    return build_record(item, LayerId.WILDFIRES, build_title("Wildfire", item), details)


EVENT_PARSERS: dict[str, Callable[[FeedItem], FeatureRecord | None]] = {
    "TC": parse_storm,
    "VO": parse_volcano,
    "FL": parse_flood,
    "WF": parse_wildfire,
}


def build_title(hazard_name: str, item: FeedItem) -> str:
    countries = ", ".join(item.get_countries()[:2])
    return f"{hazard_name} in {countries}" if countries else hazard_name


def build_record(
    item: FeedItem, layer_id: LayerId, title: str, details: FeatureDetails, feature_id: str = ""
) -> FeatureRecord:
    latitude, longitude = map(float, item.get_text("georss:point").split())
    country = get_country(item.get_text("gdacs:iso3"))
    started_at = item.get_text("gdacs:fromdate")
    return FeatureRecord(
        id=feature_id or build_feature_id(layer_id, item.get_text("guid")),
        layer_id=layer_id,
        title=title,
        severity=ALERT_SEVERITIES[item.get_alert_level()],
        geometry=build_point(longitude, latitude),
        country_codes=[country.code] if country else [],
        started_at=parsedate_to_datetime(started_at),
        updated_at=parsedate_to_datetime(item.get_text("gdacs:datemodified") or started_at),
        details=details,
    )
