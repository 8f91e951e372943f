"""Named US wildfires from the NIFC WFIGS incident layer."""

from tripoint.geography.geometry import build_point
from tripoint.ingestion.parsing import ParseResult
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import WildfireDetails
from tripoint.layers.parsers.arcgis import parse_page
from tripoint.layers.parsers.documents import JsonObject
from tripoint.layers.records import FeatureRecord
from tripoint.layers.severity import SeverityScale
from tripoint.layers.values import normalize_capitals

HECTARES_PER_ACRE = 0.404686
UNCONTAINED_HECTARE_SCALE = SeverityScale(medium=400, high=4_000, critical=20_000)


def parse_wildfires(body: bytes) -> ParseResult[FeatureRecord]:
    return parse_page(body, parse_wildfire)


def parse_wildfire(feature: JsonObject) -> FeatureRecord | None:
    properties = feature["properties"]
    if properties["IncidentTypeCategory"] != "WF":
        return None
    acres = properties.get("IncidentSize")
    details = WildfireDetails(
        area_hectares=None if acres is None else round(acres * HECTARES_PER_ACRE, 1),
        contained_percent=properties.get("PercentContained"),
        personnel_count=properties.get("TotalIncidentPersonnel"),
    )
    uncontained_fraction = 1 - (details.contained_percent or 0) / 100
    uncontained_hectares = (details.area_hectares or 0) * uncontained_fraction
    return FeatureRecord(
        id=build_feature_id(LayerId.WILDFIRES, properties["UniqueFireIdentifier"].strip()),
        layer_id=LayerId.WILDFIRES,
        title=build_title(properties["IncidentName"], properties.get("POOState")),
        severity=UNCONTAINED_HECTARE_SCALE.get_severity(uncontained_hectares),
        geometry=build_point(*feature["geometry"]["coordinates"][:2]),
        country_codes=["US"],
        started_at=properties.get("FireDiscoveryDateTime"),
        updated_at=properties.get("ModifiedOnDateTime_dt"),
        details=details,
    )


def build_title(incident_name: str | None, state_code: str | None) -> str:
    name = normalize_capitals((incident_name or "Unnamed").strip())
    title = name if name.lower().endswith("fire") else f"{name} Fire"
    return f"{title}, {state_code.removeprefix('US-')}" if state_code else title
