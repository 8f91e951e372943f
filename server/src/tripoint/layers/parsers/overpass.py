"""Undersea telecommunication cables from OpenStreetMap, through an Overpass server."""

import json
from dataclasses import replace

from tripoint.context import Context
from tripoint.geography.geometry import build_line, compute_length_km
from tripoint.ingestion.fetcher import FetchRequest
from tripoint.ingestion.parsing import ParseError, ParseResult
from tripoint.ingestion.source import Source
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import CableDetails
from tripoint.layers.parsers.documents import JsonObject, parse_array
from tripoint.layers.records import FeatureRecord
from tripoint.layers.severity import Severity
from tripoint.layers.source import fetch_documents
from tripoint.layers.values import build_slug

QUERY = """[out:json][timeout:180];
(
  way[communication=line][location=underwater];
  way[communication=line][submarine=yes];
  way[communication=line]["seamark:type"=cable_submarine];
);
out geom;"""


async def download_cables(
    source: Source[FeatureRecord], context: Context, request: FetchRequest
) -> ParseResult[FeatureRecord]:
    return await fetch_documents(source, context, [replace(request, form={"data": QUERY})])


def parse_cables(body: bytes) -> ParseResult[FeatureRecord]:
    document = json.loads(body)
    # A query that timed out has status 200, a remark and some of the elements.
    if "remark" in document:
        raise ParseError(f"Overpass remark: {document['remark']!a:.200}")
    # Storing an empty result would clear the layer until the next poll, 90 days later.
    if not document["elements"]:
        raise ParseError("the result has no elements")
    extracted_at = document.get("osm3s", {}).get("timestamp_osm_base")
    return parse_array(document["elements"], lambda way: parse_cable(way, extracted_at))


def parse_cable(way: JsonObject, extracted_at: str | None) -> FeatureRecord | None:
    tags = way.get("tags", {})
    if way["type"] != "way" or tags.get("communication") != "line":
        return None
    name = tags.get("name:en") or tags.get("name") or ""
    geometry = build_line((node["lon"], node["lat"]) for node in way["geometry"])
    return FeatureRecord(
        id=build_feature_id(LayerId.UNDERSEA_CABLES, build_slug(name) or way["id"]),
        layer_id=LayerId.UNDERSEA_CABLES,
        title=name or "Undersea cable",
        severity=Severity.LOW,
        geometry=geometry,
        updated_at=extracted_at,
        details=CableDetails(
            operator=tags.get("operator"),
            length_km=round(compute_length_km(geometry), 1),
            source_url=f"https://www.openstreetmap.org/way/{way['id']}",
        ),
    )
