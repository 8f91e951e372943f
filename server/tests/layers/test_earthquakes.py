import pytest

from tests.layers.documents import NOW_MS, build_earthquake, encode_collection
from tripoint.layers.parsers.usgs import parse_earthquakes

ORIGINAL = build_earthquake("us1", mag=5.8)
REVISED = build_earthquake("ci2", mag=6.0, ids=",us1,ci2,", updated=NOW_MS)


def parse_earthquake(**overrides):
    [record] = parse_earthquakes(encode_collection(build_earthquake(**overrides))).records
    return record


@pytest.mark.parametrize(
    ("magnitude", "expected"), [(4.9, "low"), (5, "medium"), (5.96, "high"), (7, "critical")]
)
def test_severity_follows_the_displayed_magnitude(magnitude, expected):
    assert parse_earthquake(mag=magnitude).severity == expected


def test_impact_alert_raises_the_severity():
    assert parse_earthquake(mag=5.2, alert="red").severity == "critical"


def test_earthquake_without_magnitude_or_location_name_has_a_title():
    assert parse_earthquake(mag=None, place=None).title == "Earthquake"


def test_quarry_blast_is_not_an_earthquake():
    assert parse_earthquakes(encode_collection(build_earthquake(type="quarry blast"))).records == []


def test_link_that_is_not_http_is_dropped():
    assert parse_earthquake(url="javascript:alert(1)").details.source_url is None


async def test_premium_detail_has_magnitude_depth_and_felt_reports(reader, poll_source):
    await poll_source("usgs-earthquakes", encode_collection(build_earthquake()))

    assert (await reader.get_only_feature("earthquakes"))["details"] == {
        "kind": "earthquake",
        "magnitude": 6.1,
        "depthKm": 24,
        "feltReportCount": 1204,
        "alertLevel": None,
        "sourceUrl": "https://quakes.example/us1",
    }


async def test_earthquake_whose_id_changes_stays_one_marker(reader, poll_source):
    await poll_source("usgs-earthquakes", encode_collection(ORIGINAL))
    await poll_source("usgs-earthquakes", encode_collection(REVISED))

    properties = (await reader.get_only_feature("earthquakes"))["properties"]

    assert (properties["id"], properties["title"]) == ("earthquakes:us1", "M 6.0 · Aegean Sea")


async def test_earthquake_listed_under_both_ids_is_one_marker(reader, poll_source):
    await poll_source("usgs-earthquakes", encode_collection(REVISED, ORIGINAL))

    assert await reader.list_titles("earthquakes") == ["M 6.0 · Aegean Sea"]
