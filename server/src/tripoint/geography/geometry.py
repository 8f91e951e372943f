"""GeoJSON geometry: validation, simplification, rounding and splitting at the antimeridian."""

import math
from collections.abc import Iterable, Iterator, Sequence
from itertools import pairwise
from typing import Annotated, Literal

import shapely
from pydantic import BaseModel, BeforeValidator, Field, TypeAdapter
from shapely.affinity import translate
from shapely.errors import ShapelyError
from shapely.geometry import mapping, shape
from shapely.geometry.base import BaseGeometry

COORDINATE_DECIMALS = 4
"""About 11 m at the equator."""
SIMPLIFY_TOLERANCE_DEGREES = 0.01
EARTH_RADIUS_KM = 6371.0

Longitude = Annotated[float, Field(ge=-180, le=180)]
Latitude = Annotated[float, Field(ge=-90, le=90)]


def drop_elevation(value: object) -> object:
    return value[:2] if isinstance(value, list | tuple) else value


Position = Annotated[tuple[Longitude, Latitude], BeforeValidator(drop_elevation)]
Line = Annotated[list[Position], Field(min_length=2)]
Rings = Annotated[list[Annotated[list[Position], Field(min_length=4)]], Field(min_length=1)]


class PointGeometry(BaseModel):
    type: Literal["Point"]
    coordinates: Position


class LineStringGeometry(BaseModel):
    type: Literal["LineString"]
    coordinates: Line


class MultiLineStringGeometry(BaseModel):
    type: Literal["MultiLineString"]
    coordinates: list[Line]


class PolygonGeometry(BaseModel):
    type: Literal["Polygon"]
    coordinates: Rings


class MultiPolygonGeometry(BaseModel):
    type: Literal["MultiPolygon"]
    coordinates: list[Rings]


Geometry = Annotated[
    PointGeometry
    | LineStringGeometry
    | MultiLineStringGeometry
    | PolygonGeometry
    | MultiPolygonGeometry,
    Field(discriminator="type"),
]
GEOMETRY_ADAPTER: TypeAdapter[Geometry] = TypeAdapter(Geometry)


def round_position(position: Sequence[float]) -> Position:
    return round(position[0], COORDINATE_DECIMALS), round(position[1], COORDINATE_DECIMALS)


def build_point(longitude: float, latitude: float) -> PointGeometry:
    return PointGeometry(type="Point", coordinates=round_position((longitude, latitude)))


def build_line(positions: Iterable[Sequence[float]]) -> Geometry:
    return normalize_geometry({"type": "LineString", "coordinates": list(positions)})


def normalize_geometry(geojson: object) -> Geometry:
    """Return `geojson` split, simplified and rounded. Raises ValueError if it is malformed."""
    try:
        return convert_to_geojson(split_at_antimeridian(GEOMETRY_ADAPTER.validate_python(geojson)))
    except ShapelyError as error:
        raise ValueError(f"invalid geometry: {error}") from error


def merge_lines(geometries: Iterable[Geometry]) -> Geometry:
    """Return one geometry in which lines that share an end point are joined."""
    parts = shapely.get_parts([convert_to_shape(geometry) for geometry in geometries])
    lines = shapely.MultiLineString(list(parts))
    merged_lines = shapely.line_merge(lines)
    # line_merge discards lines of zero length.
    return convert_to_geojson(lines if merged_lines.is_empty else merged_lines)


def merge_polygons(geometries: Iterable[Geometry]) -> Geometry:
    polygons = [repair_polygon(convert_to_shape(geometry)) for geometry in geometries]
    return convert_to_geojson(shapely.union_all(polygons))


def compute_anchor(geometry: Geometry) -> Position:
    """Return a position on `geometry` near its middle."""
    outline = convert_to_shape(geometry)
    if isinstance(outline, shapely.LineString | shapely.MultiLineString):
        return round_position(outline.interpolate(0.5, normalized=True).coords[0])
    return round_position(outline.representative_point().coords[0])


def compute_bounds(geometry: Geometry) -> tuple[float, float, float, float]:
    """Return west, south, east and north. East exceeds 180 across the antimeridian."""
    outline = convert_to_shape(geometry)
    west, south, east, north = outline.bounds
    if (west, east) == (-180, 180):
        longitudes = shapely.get_coordinates(outline)[:, 0] % 360
        west, east = float(longitudes.min()), float(longitudes.max())
    return west, south, east, north


def compute_distance_km(start: Sequence[float], end: Sequence[float]) -> float:
    """Return the great-circle distance between two (longitude, latitude) positions."""
    start_latitude, end_latitude = math.radians(start[1]), math.radians(end[1])
    haversine = (
        math.sin((end_latitude - start_latitude) / 2) ** 2
        + math.cos(start_latitude)
        * math.cos(end_latitude)
        * math.sin(math.radians(end[0] - start[0]) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))


def compute_length_km(geometry: Geometry) -> float:
    return sum(
        compute_distance_km(start, end)
        for line in shapely.get_parts(convert_to_shape(geometry))
        for start, end in pairwise(line.coords)
    )


def convert_to_shape(geometry: Geometry) -> BaseGeometry:
    return shape(geometry.model_dump())


def convert_to_geojson(outline: BaseGeometry) -> Geometry:
    """Return `outline` simplified and rounded, with the ring order of RFC 7946."""
    if outline.is_empty:
        raise ValueError("geometry is empty")
    simplified = shapely.orient_polygons(outline.simplify(SIMPLIFY_TOLERANCE_DEGREES))
    rounded = shapely.transform(simplified, lambda values: values.round(COORDINATE_DECIMALS))
    return GEOMETRY_ADAPTER.validate_python(mapping(rounded))


def split_at_antimeridian(geometry: Geometry) -> BaseGeometry:
    match geometry:
        case PointGeometry():
            return shapely.Point(geometry.coordinates)
        case LineStringGeometry():
            return split_lines([geometry.coordinates])
        case MultiLineStringGeometry():
            return split_lines(geometry.coordinates)
        case PolygonGeometry():
            return split_polygons([geometry.coordinates])
        case MultiPolygonGeometry():
            return split_polygons(geometry.coordinates)


def split_lines(lines: Iterable[Line]) -> BaseGeometry:
    return shapely.MultiLineString([part for line in lines for part in split_line(line)])


def split_line(line: Line) -> list[Line]:
    """Cut `line` wherever consecutive longitudes differ by more than 180 degrees."""
    parts = [[line[0]]]
    for start, end in pairwise(line):
        if abs(end[0] - start[0]) > 180:
            meridian = math.copysign(180, start[0])
            longitude_span = end[0] + 2 * meridian - start[0]
            fraction = (meridian - start[0]) / longitude_span if longitude_span else 0
            latitude = start[1] + fraction * (end[1] - start[1])
            parts[-1].append((meridian, latitude))
            parts.append([(-meridian, latitude)])
        parts[-1].append(end)
    return parts


def split_polygons(polygons: Iterable[Rings]) -> BaseGeometry:
    return shapely.union_all([part for rings in polygons for part in split_polygon(rings)])


def split_polygon(rings: Rings) -> Iterator[BaseGeometry]:
    shell, *holes = (unwrap_ring(ring, origin_longitude=rings[0][0][0]) for ring in rings)
    polygon = repair_polygon(shapely.Polygon(shell, holes))
    for offset in (-360, 0, 360):
        clipped = polygon.intersection(shapely.box(offset - 180, -90, offset + 180, 90))
        for part in shapely.get_parts(clipped):
            if part.area > 0:
                yield repair_polygon(translate(part, xoff=-offset))


def unwrap_ring(ring: Iterable[Position], origin_longitude: float) -> list[tuple[float, float]]:
    """Shift longitudes by whole turns so that none is over 180 degrees from the previous one."""
    positions = []
    previous_longitude = origin_longitude
    for longitude, latitude in ring:
        previous_longitude = longitude + 360 * round((previous_longitude - longitude) / 360)
        positions.append((previous_longitude, latitude))
    return positions


def repair_polygon(polygon: BaseGeometry) -> BaseGeometry:
    return shapely.make_valid(polygon, method="structure", keep_collapsed=False)
