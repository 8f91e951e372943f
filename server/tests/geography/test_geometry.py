import pytest

from tripoint.geography.geometry import (
    build_line,
    build_point,
    compute_anchor,
    compute_bounds,
    compute_length_km,
    convert_to_shape,
    merge_lines,
    normalize_geometry,
)


def build_polygon(*positions):
    return normalize_geometry({"type": "Polygon", "coordinates": [[*positions, positions[0]]]})


def test_eastbound_line_is_split_at_the_antimeridian():
    line = build_line([[178, 10], [-178, 12]])

    assert line.coordinates == [[(178, 10), (180, 11)], [(-180, 11), (-178, 12)]]


def test_westbound_line_is_split_at_the_antimeridian():
    line = build_line([[-178, 12], [178, 10]])

    assert line.coordinates == [[(-178, 12), (-180, 11)], [(180, 11), (178, 10)]]


def test_line_with_a_vertex_on_each_side_of_the_antimeridian_keeps_its_length():
    line = build_line([[179, 0], [180, 0], [-180, 0], [-179, 0]])

    assert convert_to_shape(line).length == 2


def test_polygon_is_split_at_the_antimeridian():
    polygon = build_polygon([178, 50], [-178, 50], [-178, 52], [178, 52])

    part_bounds = sorted(part.bounds for part in convert_to_shape(polygon).geoms)
    assert part_bounds == [(-180, 50, -178, 52), (178, 50, 180, 52)]


def test_self_intersecting_polygon_is_repaired():
    polygon = build_polygon([0, 0], [2, 2], [2, 0], [0, 2])

    assert convert_to_shape(polygon).is_valid


def test_vertices_within_the_tolerance_are_removed():
    assert build_line([[0, 0], [1, 0.001], [2, 0]]).coordinates == [(0, 0), (2, 0)]


def test_coordinates_are_rounded_to_four_decimals():
    assert build_point(26.612345, -36.498765).coordinates == (26.6123, -36.4988)


def test_elevation_is_dropped():
    assert build_line([[0, 0, -30], [2, 1, -40]]).coordinates == [(0, 0), (2, 1)]


@pytest.mark.parametrize("position", [[181, 0], [0, -91], [float("nan"), 0], [None, 0], [0]])
def test_invalid_position_is_rejected(position):
    with pytest.raises(ValueError, match="coordinates"):
        build_line([[0, 0], position])


def test_lines_that_share_an_end_point_are_joined():
    merged = merge_lines([build_line([[0, 0], [1, 1]]), build_line([[1, 1], [2, 0]])])

    assert merged.coordinates == [(0, 0), (1, 1), (2, 0)]


def test_anchor_of_a_line_is_its_midpoint():
    assert compute_anchor(build_line([[0, 0], [4, 0]])) == (2, 0)


def test_length_is_measured_the_short_way_across_the_antimeridian():
    assert compute_length_km(build_line([[179, 0], [-179, 0]])) == pytest.approx(222.4, abs=0.1)


def test_bounds_across_the_antimeridian_do_not_span_the_world():
    assert compute_bounds(build_line([[178, 10], [-178, 12]])) == (178, 10, 182, 12)
