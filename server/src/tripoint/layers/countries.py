"""Finds the countries that a feature lies in or near."""

import math

import shapely

from tripoint.geography.countries import find_country_code
from tripoint.geography.geometry import Geometry, Position, convert_to_shape

MAX_SAMPLED_VERTEX_COUNT = 8


def find_country_codes(geometry: Geometry, anchor: Position) -> set[str]:
    """Return the country at `anchor` and, for a line, those at a sample of its vertices."""
    positions = [anchor]
    if geometry.type in ("LineString", "MultiLineString"):
        vertices = [(x, y) for x, y in shapely.get_coordinates(convert_to_shape(geometry))]
        step = math.ceil(len(vertices) / MAX_SAMPLED_VERTEX_COUNT)
        positions += [*vertices[::step], vertices[-1]]
    codes = (find_country_code(latitude, longitude) for longitude, latitude in positions)
    return set(filter(None, codes))
