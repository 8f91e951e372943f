from datetime import timedelta

import pytest

from tests.layers.documents import (
    NOW,
    build_conflict_event,
    build_earthquake,
    build_eonet_event,
    build_gem_pipeline,
    encode_collection,
    encode_conflict_events,
    encode_eonet_events,
)
from tests.support.stories import NO_LOCATION, ODESA, create_story
from tripoint.layers.definitions import LayerId
from tripoint.layers.related_stories import RELATION_RULES
from tripoint.layers.sources import SOURCES

HEADLINE = "Strong quake shakes Greek islands"
RHODES = {"latitude": 36.4, "longitude": 28.2, "country_code": "GR"}
GREECE = {"latitude": 39, "longitude": 22, "country_code": "GR", "is_location_approximate": True}


async def list_headlines(reader, feature_id="earthquakes:us1"):
    return [story["headline"] for story in (await reader.get_feature(feature_id))["stories"]]


def test_every_stored_layer_has_a_relation_rule():
    source_layer_ids = {layer_id for source in SOURCES for layer_id in source.layer_ids}

    assert RELATION_RULES.keys() == source_layer_ids - {LayerId.MILITARY_AIRCRAFT}


@pytest.mark.parametrize("location", [RHODES, GREECE], ids=["nearby city", "country"])
async def test_earthquake_lists_its_coverage(reader, context, import_file, location):
    await import_file("usgs-earthquakes", encode_collection(build_earthquake()))

    await create_story(context, HEADLINE, **location)

    assert await list_headlines(reader) == [HEADLINE]


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"source_count": 2}, id="pending"),
        pytest.param({"headline": "Ferry strike ends in Rhodes"}, id="other subject"),
        pytest.param({"published_at": NOW - timedelta(hours=5)}, id="before the earthquake"),
        pytest.param(ODESA, id="far away"),
    ],
)
async def test_earthquake_omits_other_stories(reader, context, import_file, overrides):
    await import_file("usgs-earthquakes", encode_collection(build_earthquake()))

    await create_story(context, **({"headline": HEADLINE} | RHODES | overrides))

    assert await list_headlines(reader) == []


async def test_coverage_belongs_to_the_main_shock_only(reader, context, import_file):
    aftershock = build_earthquake("us2", (26.7, 36.5, 10), mag=4.1)
    await import_file("usgs-earthquakes", encode_collection(build_earthquake(), aftershock))

    await create_story(context, HEADLINE, **RHODES)

    assert await list_headlines(reader, "earthquakes:us1") == [HEADLINE]
    assert await list_headlines(reader, "earthquakes:us2") == []


async def test_story_across_the_antimeridian_is_near(reader, context, import_file):
    earthquake = build_earthquake(coordinates=(-179.6, -18, 10))
    await import_file("usgs-earthquakes", encode_collection(earthquake))

    await create_story(context, "Earthquake felt in Suva", latitude=-18.1, longitude=178.4)

    assert await list_headlines(reader) == ["Earthquake felt in Suva"]


async def test_storm_lists_a_story_that_names_it(reader, context, import_file):
    await import_file("nasa-eonet", encode_eonet_events(build_eonet_event()))

    await create_story(context, "Typhoon Malaya strengthens", **NO_LOCATION)

    assert await list_headlines(reader, "storms:malaya") == ["Typhoon Malaya strengthens"]


async def test_pattern_characters_in_a_title_are_text(reader, context, import_file):
    await import_file("usgs-earthquakes", encode_collection(build_earthquake(place="([\\|.*")))

    await create_story(context, HEADLINE, **ODESA)

    assert await list_headlines(reader) == []


async def test_conflict_zone_lists_the_conflict_stories_inside_it(reader, context, import_file):
    await import_file("ucdp-candidate", encode_conflict_events(build_conflict_event(1, best=30)))
    await create_story(context, "Shelling hits El Fasher", latitude=13.63, longitude=25.35)
    await create_story(context, "Drones hit Odesa")

    zone = await reader.get_only_feature("conflict_zones")

    assert [story["headline"] for story in zone["stories"]] == ["Shelling hits El Fasher"]


async def test_pipeline_lists_only_the_stories_along_its_route(reader, context, import_file):
    await import_file("gem-pipelines", encode_collection(build_gem_pipeline()))
    await create_story(context, "Pipeline halted at Ceyhan", latitude=37.03, longitude=35.82)
    await create_story(context, "Pipeline opens in Rasht", latitude=37.28, longitude=49.58)

    assert await list_headlines(reader, "pipelines:P1") == ["Pipeline halted at Ceyhan"]
