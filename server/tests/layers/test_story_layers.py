from datetime import timedelta

import pytest

from tests.support.stories import NO_LOCATION, create_story
from tripoint.layers.chokepoints import CHOKEPOINTS
from tripoint.news.categories import Category


async def create_stories(context, count, **overrides):
    for _ in range(count):
        await create_story(context, **overrides)


async def test_verified_story_is_a_pin_with_its_source_count(reader, context):
    story = await create_story(context, source_count=5)

    [pin] = await reader.list_features("verified_news")

    assert pin["properties"] == {
        "id": f"verified_news:{story.id}",
        "layerId": "verified_news",
        "title": "Grain exports resume from Odesa",
        "severity": "medium",
        "startedAt": "2027-01-08T11:59:58Z",
        "updatedAt": "2027-01-08T12:00:00Z",
        "detailRef": str(story.id),
        "sourceCount": 5,
        "language": "en",
        "category": "conflict",
        "locationName": "Odesa, Ukraine",
        "isApproximate": False,
    }


async def test_detail_of_a_pin_has_its_story(reader, context):
    story = await create_story(context)

    detail = await reader.get_only_feature("verified_news")

    assert [item["id"] for item in detail["stories"]] == [str(story.id)]


@pytest.mark.parametrize(
    "overrides", [{"source_count": 2}, NO_LOCATION], ids=["pending", "no location"]
)
@pytest.mark.parametrize("layer_id", ["verified_news", "intelligence_hotspots"])
async def test_story_is_neither_drawn_nor_counted(reader, context, layer_id, overrides):
    await create_stories(context, 3, **overrides)

    assert await reader.list_features(layer_id) == []
    assert (await reader.get_layer(layer_id))["count"] == 0


async def test_pending_story_has_no_feature_detail(client, context):
    story = await create_story(context, source_count=2)

    assert (await client.get(f"/features/verified_news:{story.id}")).status_code == 404


async def test_pin_disappears_when_its_story_expires(reader, context, clock):
    await create_story(context)
    await reader.list_features("verified_news")

    clock.advance_time(timedelta(hours=72))

    assert await reader.list_features("verified_news") == []


async def test_surge_of_security_coverage_is_a_hotspot(reader, context, clock):
    await create_stories(context, 7, published_at=clock.now() - timedelta(days=5))
    await create_stories(context, 3)

    details = (await reader.get_only_feature("intelligence_hotspots"))["details"]

    assert (details["storyCount"], details["baselineStoryCount"]) == (3, 1)


@pytest.mark.parametrize("location_name", ["Lomé", "N'Djamena", "Tromsø", "The Hague"])
async def test_hotspot_opens_whatever_its_name_contains(reader, context, location_name):
    await create_stories(context, 2, location_name=location_name)

    hotspot = await reader.get_only_feature("intelligence_hotspots")

    assert hotspot["properties"]["title"] == location_name


async def test_coverage_at_its_baseline_is_no_hotspot(reader, context, clock):
    await create_stories(context, 14, published_at=clock.now() - timedelta(days=5))
    await create_stories(context, 2)

    assert await reader.list_features("intelligence_hotspots") == []


async def test_single_story_is_no_hotspot(reader, context):
    await create_story(context)

    assert await reader.list_features("intelligence_hotspots") == []


async def test_business_coverage_is_no_hotspot(reader, context):
    await create_stories(context, 3, category=Category.BUSINESS)

    assert await reader.list_features("intelligence_hotspots") == []


@pytest.mark.parametrize(
    ("story_count", "expected"), [(0, "low"), (1, "medium"), (2, "high"), (4, "critical")]
)
async def test_chokepoint_severity_follows_its_security_stories(
    reader, context, story_count, expected
):
    await create_stories(context, story_count, headline="Tanker seized near Hormuz", **NO_LOCATION)

    chokepoint = await reader.get_feature("chokepoints:strait-of-hormuz")

    assert chokepoint["properties"]["severity"] == expected


@pytest.mark.parametrize(
    "name", [*(item.name for item in CHOKEPOINTS), "Bab al-Mandab", "Red Sea", "Øresund", "Öresund"]
)
async def test_chokepoint_is_rated_by_a_story_that_names_it(reader, context, name):
    await create_story(context, f"Tanker seized near {name}", **NO_LOCATION)

    features = await reader.list_features("chokepoints")

    assert [feature["properties"]["severity"] for feature in features].count("medium") == 1


async def test_chokepoint_lists_only_its_own_verified_stories(reader, context):
    await create_story(context, "Convoys resume", location_name="Suez Canal")
    await create_story(context, "Ship blocks Suez Canal", source_count=2)
    await create_story(context, "Drought slows Panama Canal")

    chokepoint = await reader.get_feature("chokepoints:suez-canal")

    assert [story["headline"] for story in chokepoint["stories"]] == ["Convoys resume"]
