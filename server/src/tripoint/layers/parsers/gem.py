"""Pipelines from Global Energy Monitor's oil and gas infrastructure trackers."""

import json
import re

from tripoint.geography.geometry import compute_length_km
from tripoint.ingestion.parsing import ParseResult
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import FacilityStatus, PipelineDetails, PipelineFuel
from tripoint.layers.parsers.documents import JsonObject, parse_array
from tripoint.layers.records import FeatureRecord
from tripoint.layers.segments import parse_route
from tripoint.layers.severity import Severity

STATUSES = {
    "operating": FacilityStatus.OPERATING,
    "construction": FacilityStatus.UNDER_CONSTRUCTION,
    "idle": FacilityStatus.INACTIVE,
    "idled": FacilityStatus.INACTIVE,
    "mothballed": FacilityStatus.INACTIVE,
}
"""Pipelines of any other status were never built, or have been removed."""
FUELS = {"oil": PipelineFuel.OIL, "gas": PipelineFuel.GAS, "ngl": PipelineFuel.GAS_LIQUIDS}
MISSING_VALUES = ("", "--", "unknown")


def parse_pipelines(body: bytes) -> ParseResult[FeatureRecord]:
    return parse_array(json.loads(body)["features"], parse_pipeline)


def parse_pipeline(feature: JsonObject) -> FeatureRecord | None:
    status = STATUSES.get(feature["properties"]["Status"].strip().lower())
    if status is None or not feature["geometry"]:
        return None
    properties = {
        key: value for key, value in feature["properties"].items() if value not in MISSING_VALUES
    }
    fuel = FUELS[re.split(r"\W", properties["Fuel"].strip().lower())[0]]
    geometry = parse_route(feature["geometry"])
    names = (properties["PipelineName"], properties.get("SegmentName"))
    return FeatureRecord(
        id=build_feature_id(LayerId.PIPELINES, properties["ProjectID"]),
        layer_id=LayerId.PIPELINES,
        dataset="gas" if fuel is PipelineFuel.GAS else "oil",
        title=" · ".join(str(name) for name in names if name),
        severity=Severity.LOW,
        geometry=geometry,
        updated_at=properties.get("LastUpdated"),
        details=PipelineDetails(
            fuel=fuel,
            status=status,
            operator=parse_main_owner(properties.get("Owner") or ""),
            length_km=round(compute_length_km(geometry), 1),
            capacity_barrels_per_day=parse_number(properties.get("CapacityBOEd")),
            source_url=properties.get("Wiki"),
        ),
    )


def parse_main_owner(owners: str) -> str | None:
    """Return the first name of a list such as `Acme Ltd [60%]; Beta SA [40%]`."""
    name = re.split(r"[\[;]", owners)[0].strip()
    return None if name in MISSING_VALUES else name


def parse_number(value: object) -> float | None:
    return None if value is None else float(str(value).replace(",", ""))
