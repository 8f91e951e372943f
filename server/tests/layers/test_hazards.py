from datetime import timedelta

import pytest
from aiohttp import web

from tests.layers.documents import (
    build_eonet_event,
    build_gdacs_item,
    build_wildfire,
    encode_collection,
    encode_eonet_events,
    encode_gdacs_feed,
)
from tripoint.layers.parsers.gdacs import parse_hazards
from tripoint.layers.parsers.nifc import parse_wildfires


@pytest.mark.parametrize(
    ("event_type", "expected"),
    [("TC", "storms"), ("FL", "floods"), ("VO", "volcanoes"), ("WF", "wildfires")],
)
def test_gdacs_event_type_selects_the_layer(event_type, expected):
    [record] = parse_hazards(encode_gdacs_feed(build_gdacs_item(event_type))).records

    assert record.layer_id == expected


def test_gdacs_point_is_latitude_first():
    [record] = parse_hazards(encode_gdacs_feed(build_gdacs_item())).records

    assert record.geometry.coordinates == (125.6, 15.2)


@pytest.mark.parametrize(
    "item",
    [
        build_gdacs_item("EQ"),
        build_gdacs_item(iscurrent="false"),
        build_gdacs_item("WF", iso3="USA"),
    ],
    ids=["earthquake", "past event", "US wildfire"],
)
def test_gdacs_item_that_is_over_or_covered_elsewhere_is_skipped(item):
    assert parse_hazards(encode_gdacs_feed(item)).records == []


def test_gdacs_entities_are_not_expanded():
    feed = encode_gdacs_feed(build_gdacs_item("FL", country="&name;")).decode("utf-8-sig")

    [record] = parse_hazards(f'<!DOCTYPE rss [<!ENTITY name "Chad">]>{feed}'.encode()).records

    assert record.title == "Flooding"


async def test_storm_in_both_sources_is_one_track_at_its_latest_position(reader, poll_source):
    await poll_source("gdacs-rss", encode_gdacs_feed(build_gdacs_item()))
    await poll_source("nasa-eonet", encode_eonet_events(build_eonet_event()))

    [storm] = await reader.list_features("storms")

    assert storm["geometry"] == {"type": "LineString", "coordinates": [[130, 13], [127, 14]]}
    assert storm["properties"]["anchor"] == [125.6, 15.2]


async def test_storm_in_both_sources_has_the_details_and_credits_of_both(reader, poll_source):
    await poll_source("gdacs-rss", encode_gdacs_feed(build_gdacs_item()))
    await poll_source("nasa-eonet", encode_eonet_events(build_eonet_event()))

    storm = await reader.get_only_feature("storms")

    assert (storm["details"]["alertLevel"], storm["details"]["windSpeedKmh"]) == ("orange", 93)
    assert [credit["name"] for credit in storm["credits"]] == ["GDACS", "NASA EONET"]


async def test_open_storm_without_recent_observations_is_not_shown(reader, poll_source):
    await poll_source("nasa-eonet", encode_eonet_events(build_eonet_event(age=timedelta(days=3))))

    assert await reader.list_features("storms") == []


async def test_volcano_in_both_sources_counts_once(reader, poll_source):
    eruption = build_eonet_event("Mayon Volcano, Philippines", "volcanoes")
    await poll_source("nasa-eonet", encode_eonet_events(eruption))
    await poll_source("gdacs-rss", encode_gdacs_feed(build_gdacs_item("VO", eventname="Mayon")))

    assert (await reader.get_layer("volcanoes"))["count"] == 1


@pytest.mark.parametrize(("percent", "expected"), [(None, "critical"), (80, "high"), (100, "low")])
def test_wildfire_severity_follows_the_uncontained_area(percent, expected):
    [record] = parse_wildfires(encode_collection(build_wildfire(PercentContained=percent))).records

    assert record.severity == expected


def test_wildfire_title_is_its_name_and_state():
    [record] = parse_wildfires(encode_collection(build_wildfire())).records

    assert record.title == "Juniper Ridge Fire, CA"


def test_prescribed_burn_is_skipped():
    assert (
        parse_wildfires(encode_collection(build_wildfire(IncidentTypeCategory="RX"))).records == []
    )


async def test_wildfire_pages_are_followed_past_filtered_records(reader, poll_source, upstream):
    prescribed_burn = build_wildfire("b", IncidentTypeCategory="RX")
    pages_by_offset = {
        "0": encode_collection(build_wildfire("a"), prescribed_burn, has_more_pages=True),
        "2": encode_collection(build_wildfire("c")),
    }

    async def serve_page(request):
        return web.Response(body=pages_by_offset[request.query["resultOffset"]])

    upstream.set_handler("/nifc-wfigs", serve_page)
    await poll_source("nifc-wfigs")

    assert len(await reader.list_features("wildfires")) == 2
