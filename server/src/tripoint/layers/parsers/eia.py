"""US crude oil and natural gas pipelines from the Energy Information Administration."""

from dataclasses import replace

from tripoint.context import Context
from tripoint.geography.geometry import compute_length_km
from tripoint.ingestion.fetcher import FetchRequest
from tripoint.ingestion.parsing import ParseResult
from tripoint.ingestion.source import Source
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import FacilityStatus, PipelineDetails, PipelineFuel
from tripoint.layers.parsers.arcgis import QUERY_PATH, download_pages, parse_page
from tripoint.layers.parsers.documents import JsonObject
from tripoint.layers.records import FeatureRecord
from tripoint.layers.segments import parse_route
from tripoint.layers.severity import Severity
from tripoint.layers.source import join_results
from tripoint.layers.values import build_slug, normalize_capitals

SERVICE_NAMES = ("Crude_Oil_Trunk_Pipelines_1", "Natural_Gas_Interstate_and_Intrastate_Pipelines_1")


async def download_services(
    source: Source[FeatureRecord], context: Context, request: FetchRequest
) -> ParseResult[FeatureRecord]:
    results = []
    for service_name in SERVICE_NAMES:
        url = f"{request.url.rstrip('/')}/{service_name}/{QUERY_PATH}&orderByFields=FID"
        results.append(await download_pages(source, context, replace(request, url=url)))
    return join_results(results)


def parse_segments(body: bytes) -> ParseResult[FeatureRecord]:
    return parse_page(body, parse_segment)


def parse_segment(feature: JsonObject) -> FeatureRecord:
    """Key by operator and title, since `FID` is unstable and gas segments have no name."""
    properties = feature["properties"]
    if "Opername" in properties:
        fuel = PipelineFuel.OIL
        operator = normalize_capitals(properties["Opername"] or "")
        title = f"{properties['Pipename'] or operator or 'Unnamed'} crude oil pipeline"
    else:
        fuel = PipelineFuel.GAS
        operator = normalize_capitals(properties["Operator"] or "")
        title = f"{operator or 'Unnamed'} gas network"
    geometry = parse_route(feature["geometry"])
    return FeatureRecord(
        id=build_feature_id(LayerId.PIPELINES, build_slug(f"{title} {operator}")),
        layer_id=LayerId.PIPELINES,
        dataset=fuel,
        title=title,
        severity=Severity.LOW,
        geometry=geometry,
        country_codes=["US"],
        details=PipelineDetails(
            fuel=fuel,
            status=FacilityStatus.OPERATING if properties.get("Status") == "Operating" else None,
            operator=operator or None,
            length_km=round(compute_length_km(geometry), 1),
        ),
    )
