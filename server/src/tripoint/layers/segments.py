"""Joins the segments in which sources publish cables and pipelines."""

from collections.abc import Sequence

from tripoint.geography.geometry import Geometry, compute_length_km, merge_lines, normalize_geometry
from tripoint.layers.records import FeatureRecord, group_items


def parse_route(geojson: object) -> Geometry:
    geometry = normalize_geometry(geojson)
    if geometry.type not in ("LineString", "MultiLineString"):
        raise ValueError(f"expected a line, received a {geometry.type}")
    return geometry


def merge_segments(segments: Sequence[FeatureRecord]) -> list[FeatureRecord]:
    """Return one feature for each id."""
    return [merge_group(group) for group in group_items(segments, lambda item: item.id).values()]


def merge_group(segments: Sequence[FeatureRecord]) -> FeatureRecord:
    if len(segments) == 1:
        return segments[0]
    geometry = merge_lines(segment.geometry for segment in segments)
    length_km = round(compute_length_km(geometry), 1)
    details = segments[0].details.model_copy(update={"length_km": length_km})
    return segments[0].model_copy(update={"geometry": geometry, "details": details})
