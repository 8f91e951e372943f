from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.briefs import create_period_stories, generate_briefs
from tests.support.stories import create_story
from tripoint.briefs.jobs import delete_expired_briefs


@pytest.fixture
async def brief(context):
    await create_period_stories(context)
    return (await generate_briefs(context))["europe"]


@pytest.fixture
def premium_client(client, premium_user):
    client.headers.update(premium_user.headers)
    return client


async def get_europe(client):
    regions = (await client.get("/regions")).json()["items"]
    return next(region for region in regions if region["id"] == "europe")


async def test_regions_are_listed_before_any_brief_exists(client):
    regions = (await client.get("/regions")).json()["items"]

    assert [region["latestDaily"] for region in regions] == [None] * 15


async def test_premium_reader_gets_the_latest_summary(premium_client, brief):
    assert (await get_europe(premium_client))["latestDaily"]["summary"] == brief.summary


async def test_free_reader_gets_the_story_count_without_the_summary(client, brief):
    preview = (await get_europe(client))["latestDaily"]

    assert (preview["storyCount"], preview["summary"]) == (3, None)


@pytest.mark.parametrize("path", ["/briefs?region=europe", "/briefs/{id}"])
async def test_briefs_require_premium(client, brief, lapsed_user, path):
    response = await client.get(path.format(id=brief.id), headers=lapsed_user.headers)

    assert response.status_code == 403


async def test_unknown_region_is_named_in_a_422(premium_client):
    response = await premium_client.get("/briefs?region=atlantis")

    assert response.status_code == 422
    assert "atlantis" in response.json()["message"]


async def test_unknown_brief_is_a_404(premium_client):
    assert (await premium_client.get(f"/briefs/{uuid4()}")).status_code == 404


async def test_citation_numbers_index_the_story_ids(premium_client, brief):
    detail = (await premium_client.get(f"/briefs/{brief.id}")).json()

    citations = [(item["citationNumber"], item["story"]["id"]) for item in detail["citedStories"]]
    assert citations == list(enumerate(map(str, brief.story_ids), start=1))


async def test_brief_lists_the_stories_verified_since_its_cutoff(premium_client, context, brief):
    story = await create_story(context)

    detail = (await premium_client.get(f"/briefs/{brief.id}")).json()

    assert [item["id"] for item in detail["storiesSince"]] == [str(story.id)]


async def test_monday_brief_links_to_the_new_digest(premium_client, context, clock, brief):
    clock.advance_time(timedelta(days=3))
    monday_brief = (await generate_briefs(context))["europe"]

    detail = (await premium_client.get(f"/briefs/{monday_brief.id}")).json()

    assert detail["weeklyDigest"]["periodStart"] == "2027-01-04"


async def test_editions_page_from_newest_to_oldest(premium_client, context, clock, brief):
    for _ in range(5):
        clock.advance_time(timedelta(days=1))
        await generate_briefs(context)

    path = "/briefs?region=europe"
    first_page = (await premium_client.get(path)).json()
    second_page = (await premium_client.get(f"{path}&cursor={first_page['nextCursor']}")).json()

    cutoff_days = [item["cutoffAt"][8:10] for item in first_page["items"] + second_page["items"]]
    assert cutoff_days == ["13", "12", "11", "11", "10", "09", "08"]
    assert second_page["nextCursor"] is None


async def test_brief_is_deleted_after_12_weeks(client, context, clock, brief):
    clock.advance_time(timedelta(weeks=12))

    await delete_expired_briefs(context)

    assert (await get_europe(client))["latestDaily"] is None
