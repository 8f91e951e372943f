import pytest
from shapely import Point

from tests.layers.documents import build_conflict_event, encode_conflict_events
from tripoint.geography.geometry import convert_to_shape
from tripoint.layers.conflict_zones import build_conflict_zones
from tripoint.layers.parsers.ucdp import parse_conflict_events


def build_zones(*events):
    return build_conflict_zones(parse_conflict_events(encode_conflict_events(*events)).records)


def serve_release(upstream, month, *, status=200):
    body = encode_conflict_events(build_conflict_event(month, best=100))
    upstream.set_response(f"/ucdp-candidate/GEDEvent_v26_0_{month}.csv", body, status=status)


def test_events_in_adjacent_cells_form_one_polygon():
    longitudes = [25.3, 25.8, 26.3]

    [zone] = build_zones(
        *(build_conflict_event(index, longitude=value) for index, value in enumerate(longitudes))
    )

    assert all(convert_to_shape(zone.geometry).contains(Point(value, 13.6)) for value in longitudes)


def test_zone_totals_its_events():
    [zone] = build_zones(*map(build_conflict_event, range(3)))

    details = zone.details
    assert (details.event_count, details.death_count, details.civilian_death_count) == (3, 12, 3)


def test_isolated_minor_event_is_no_zone():
    assert build_zones(build_conflict_event(1)) == []


def test_event_located_only_to_a_country_is_not_drawn():
    assert build_zones(build_conflict_event(1, best=900, where_prec=6)) == []


@pytest.mark.parametrize(
    ("death_count", "expected"), [(25, "medium"), (100, "high"), (500, "critical")]
)
def test_severity_follows_the_death_count(death_count, expected):
    [zone] = build_zones(build_conflict_event(1, best=death_count))

    assert zone.severity == expected


def test_revised_event_counts_once():
    [zone] = build_zones(build_conflict_event(1, best=30), build_conflict_event(1, best=45))

    assert zone.details.death_count == 45


def test_neighbouring_territories_have_separate_zones():
    zones = build_zones(
        build_conflict_event(1, best=30),
        build_conflict_event(2, best=30, country="Chad", adm_1=""),
    )

    assert [zone.title for zone in zones] == ["North Darfur state, Sudan", "Chad"]


@pytest.mark.parametrize(
    ("country", "province", "expected"),
    [
        ("DR Congo (Zaire)", "Ituri province", "Ituri province, DR Congo"),
        ("Israel", "Gaza Strip", "Gaza Strip"),
    ],
)
def test_title_uses_the_common_name_of_the_territory(country, province, expected):
    [zone] = build_zones(build_conflict_event(1, best=30, country=country, adm_1=province))

    assert zone.title == expected


def test_unidentified_actors_and_civilians_are_not_parties():
    [zone] = build_zones(build_conflict_event(1, best=30, side_a="XXX625", side_b="Civilians"))

    assert zone.details.parties == []


def test_truncated_release_is_rejected():
    body = encode_conflict_events(*map(build_conflict_event, range(3)))

    with pytest.raises(ValueError, match="truncated"):
        parse_conflict_events(body[:-30])


async def test_poll_joins_the_three_latest_published_releases(reader, poll_source, upstream):
    for month in (8, 9, 10, 11):
        serve_release(upstream, month)

    await poll_source("ucdp-candidate")

    assert (await reader.get_only_feature("conflict_zones"))["details"]["eventCount"] == 3


async def test_failure_of_one_release_keeps_the_last_good_zones(reader, poll_source, upstream):
    for month in (10, 11, 12):
        serve_release(upstream, month)
    await poll_source("ucdp-candidate")

    serve_release(upstream, 11, status=503)
    await poll_source("ucdp-candidate")

    assert (await reader.get_only_feature("conflict_zones"))["details"]["eventCount"] == 3


async def test_imported_old_release_is_shown_with_its_data_date(reader, import_file):
    event = build_conflict_event(1, best=30, date_start="2025-12-30", date_end="2025-12-31")

    await import_file("ucdp-candidate", encode_conflict_events(event))

    layer = await reader.get_layer("conflict_zones")
    assert (layer["count"], layer["dataDate"]) == (1, "2025-12-31T00:00:00Z")
