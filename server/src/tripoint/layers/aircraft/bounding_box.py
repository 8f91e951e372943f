"""The `bbox` query parameter."""

from typing import NamedTuple

from tripoint.errors import InvalidRequestError


class BoundingBox(NamedTuple):
    """Crosses the antimeridian if `west` is greater than `east`."""

    west: float
    south: float
    east: float
    north: float


WORLD = BoundingBox(-180, -90, 180, 90)


def parse_bounding_box(text: str) -> BoundingBox:
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        raise build_bbox_error(text, "four numbers: west,south,east,north") from None
    if not (-180 <= west <= 180 and -180 <= east <= 180):
        raise build_bbox_error(text, "longitudes from -180 to 180")
    if not -90 <= south <= north <= 90:
        raise build_bbox_error(text, "-90 <= south <= north <= 90")
    return BoundingBox(west, south, east, north)


def build_bbox_error(text: str, expectation: str) -> InvalidRequestError:
    return InvalidRequestError(f"bbox {text!a:.80} is malformed; expected {expectation}")
