from dataclasses import replace
from datetime import timedelta

import pytest
from sqlmodel import select

from tests.layers.documents import (
    NOW_MS,
    build_alert,
    build_cable,
    build_earthquake,
    build_gdacs_item,
    build_gem_pipeline,
    build_wildfire,
    encode_collection,
    encode_gdacs_feed,
    encode_json,
    encode_networks,
)
from tripoint.geography.regions import RegionId
from tripoint.ingestion.polling import poll_due_sources
from tripoint.layers.definitions import LayerId
from tripoint.layers.jobs import delete_expired_map_data
from tripoint.layers.queries import list_region_features
from tripoint.layers.sources import SOURCES_BY_ID
from tripoint.layers.tables import StoredFeature
from tripoint.live.changes import get_published_topics

GOOD_BODIES = {
    "usgs-earthquakes": encode_collection(build_earthquake()),
    "nifc-wfigs": encode_collection(build_wildfire()),
    "gdacs-rss": encode_gdacs_feed(build_gdacs_item("WF")),
    "osm-cables": encode_json({"elements": [build_cable()]}),
    "spamhaus-asndrop": encode_networks("NL"),
}


async def store_and_get_topics(context, source_id, body):
    source = SOURCES_BY_ID[source_id]
    async with context.begin_transaction() as session:
        await source.store_records(context, session, source.parse_body(body))
        return get_published_topics(session)


async def list_region_titles(context, region_id):
    async with context.begin_transaction() as session:
        now = context.services.clock.now()
        return [item.title for item in await list_region_features(session, region_id, LayerId, now)]


async def test_feature_absent_from_the_next_snapshot_is_removed(reader, poll_source):
    await poll_source("usgs-earthquakes", encode_collection(build_earthquake()))
    await reader.list_features("earthquakes")

    await poll_source("usgs-earthquakes", encode_collection())

    assert await reader.list_features("earthquakes") == []


@pytest.mark.parametrize(
    ("source_id", "bad_body"),
    [
        pytest.param("usgs-earthquakes", b'{"features": [', id="truncated JSON"),
        pytest.param("usgs-earthquakes", b'{"features": {}}', id="no array"),
        pytest.param("usgs-earthquakes", b'{"features": [{"id": 1}]}', id="changed format"),
        pytest.param("nifc-wfigs", b'{"error": {"code": 429}}', id="ArcGIS error"),
        pytest.param("gdacs-rss", b"<html><body>Maintenance</body></html>", id="HTML"),
        pytest.param("osm-cables", b'{"elements": [], "remark": "timeout"}', id="Overpass timeout"),
        pytest.param("spamhaus-asndrop", b'{"asn": 64512, "cc": "US"}', id="truncated lines"),
    ],
)
async def test_bad_response_keeps_the_last_good_data(reader, poll_source, source_id, bad_body):
    layer_id = SOURCES_BY_ID[source_id].layer_ids[0]
    await poll_source(source_id, GOOD_BODIES[source_id])
    expected = await reader.get_only_feature(layer_id)

    await poll_source(source_id, bad_body)

    assert await reader.get_only_feature(layer_id) == expected


async def test_incomplete_snapshot_removes_nothing(reader, import_file):
    await import_file("nifc-wfigs", encode_collection(build_wildfire("a")))

    await import_file("nifc-wfigs", encode_collection(build_wildfire("b"), has_more_pages=True))

    assert len(await reader.list_features("wildfires")) == 2


@pytest.mark.parametrize(
    "overrides",
    [{"mag": float("nan")}, {"time": 10**30}, {"coordinates": [200, 0, 0]}, {"event_id": "a\x00"}],
)
async def test_malformed_record_does_not_affect_the_others(reader, poll_source, overrides):
    body = encode_collection(build_earthquake(**overrides), build_earthquake("us2", mag=4))

    await poll_source("usgs-earthquakes", body)

    assert await reader.list_titles("earthquakes") == ["M 4.0 · Aegean Sea"]


async def test_nul_and_lone_surrogates_are_removed_from_text(reader, poll_source):
    await poll_source(
        "usgs-earthquakes", encode_collection(build_earthquake(place="Cr\x00e\ud800te"))
    )

    assert await reader.list_titles("earthquakes") == ["M 6.1 · Crete"]


async def test_future_time_is_stored_as_now(reader, poll_source):
    earthquake = build_earthquake(time=NOW_MS * 2, updated=NOW_MS * 2)
    await poll_source("usgs-earthquakes", encode_collection(earthquake))

    [feature] = await reader.list_features("earthquakes")

    assert feature["properties"]["startedAt"] == "2027-01-08T12:00:00Z"


async def test_only_the_layers_that_changed_are_announced(context):
    storm = build_gdacs_item("TC")
    await store_and_get_topics(context, "gdacs-rss", encode_gdacs_feed(storm))

    feed = encode_gdacs_feed(storm, build_gdacs_item("FL"))

    assert await store_and_get_topics(context, "gdacs-rss", feed) == {"layer:floods"}


async def test_imported_file_is_shown_although_its_records_have_ended(
    reader, import_file, context, clock
):
    clock.advance_time(timedelta(days=2))

    await import_file("nws-alerts", encode_collection(build_alert()))
    await delete_expired_map_data(context)

    assert len(await reader.list_features("us_weather_alerts")) == 1


async def test_daily_job_deletes_expired_features(context, import_file, clock):
    await import_file("nws-alerts", encode_collection(build_alert()))
    await import_file("usgs-earthquakes", encode_collection(build_earthquake()))
    clock.advance_time(timedelta(days=1))

    await delete_expired_map_data(context)

    async with context.begin_transaction() as session:
        assert list(await session.exec(select(StoredFeature.id))) == ["earthquakes:us1"]


async def test_daily_job_deletes_the_features_of_a_disabled_source(reader, context, import_file):
    await import_file("usgs-earthquakes", encode_collection(build_earthquake()))
    settings = context.settings.model_copy(update={"disabled_sources": {"usgs-earthquakes"}})

    await delete_expired_map_data(replace(context, settings=settings))

    assert await reader.list_features("earthquakes") == []


async def test_source_that_is_enabled_again_is_polled_at_once(reader, context, upstream):
    url = upstream.set_response("/earthquakes", encode_collection(build_earthquake()))
    source = replace(SOURCES_BY_ID["usgs-earthquakes"], url=url)
    await poll_due_sources(context, [source])
    settings = context.settings.model_copy(update={"disabled_sources": {source.id}})
    await delete_expired_map_data(replace(context, settings=settings))

    await poll_due_sources(context, [source])

    assert len(await reader.list_features("earthquakes")) == 1


async def test_region_lists_its_own_features_most_severe_first(context, import_file):
    body = encode_collection(
        build_earthquake("a", (13, 42.8), mag=4, place="Umbria"),
        build_earthquake("b", (23, 38), mag=6.5, place="Corinth"),
        build_earthquake("c", (142, 39), mag=7, place="Honshu"),
    )
    await import_file("usgs-earthquakes", body)

    assert await list_region_titles(context, RegionId.EUROPE) == [
        "M 6.5 · Corinth",
        "M 4.0 · Umbria",
    ]


@pytest.mark.parametrize("region_id", [RegionId.RUSSIA_CAUCASUS, RegionId.MIDDLE_EAST])
async def test_line_belongs_to_the_regions_of_both_ends(context, import_file, region_id):
    await import_file("gem-pipelines", encode_collection(build_gem_pipeline()))

    assert await list_region_titles(context, region_id) == ["Caspian Oil Pipeline"]
