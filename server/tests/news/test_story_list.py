from datetime import timedelta

import pytest

from tests.support.stories import create_story
from tripoint.news.queries import PAGE_SIZE


async def get_page(client, **parameters):
    return (await client.get("/stories", params=parameters)).raise_for_status().json()


async def list_headlines(client, **parameters):
    return [story["headline"] for story in (await get_page(client, **parameters))["items"]]


@pytest.mark.parametrize(
    "parameters", [{}, {"category": "conflict"}, {"region": "europe"}, {"query": "grain"}]
)
async def test_pending_story_is_neither_listed_nor_counted(context, client, parameters):
    await create_story(context, source_count=2)

    page = await get_page(client, **parameters)

    assert page == {"items": [], "nextCursor": None, "verifiedLastDayCount": 0}


async def test_story_leaves_the_list_72_hours_after_its_last_article(context, client, clock):
    await create_story(context)
    clock.advance_time(timedelta(hours=72))

    assert await list_headlines(client) == []


async def test_top_ranks_by_source_count_and_recency(context, client, clock):
    for headline, source_count, hours in [("Old", 12, 40), ("Small", 3, 0), ("Large", 9, 2)]:
        published_at = clock.now() - timedelta(hours=hours)
        await create_story(context, headline, source_count=source_count, published_at=published_at)

    assert await list_headlines(client, category="top") == ["Large", "Small", "Old"]


async def test_category_lists_its_own_stories_latest_first(context, client, clock):
    await create_story(context, "Earlier", category="business", source_count=9)
    clock.advance_time(timedelta(minutes=5))
    await create_story(context, "Later", category="business")
    await create_story(context, "Other", category="nuclear")

    assert await list_headlines(client, category="business") == ["Later", "Earlier"]


async def test_region_matches_any_region_of_a_story(context, client):
    await create_story(context, "Both", region_ids=["europe", "middle_east"])
    await create_story(context, "Other", region_ids=["europe"])

    assert await list_headlines(client, region="middle_east") == ["Both"]


@pytest.mark.parametrize(
    "query", ["flood", " SAO  paulo ", "São Pau", "flooding in 'Paulo' & (\x00"]
)
async def test_search_accepts_a_query_as_people_type_it(context, client, query):
    await create_story(context, "Floods close São Paulo airport")
    await create_story(context, "Other")

    assert await list_headlines(client, query=query) == ["Floods close São Paulo airport"]


@pytest.mark.parametrize("query", ["grain volcano", "!:*"])
async def test_search_needs_every_word_to_match(context, client, query):
    await create_story(context)

    assert await list_headlines(client, query=query) == []


@pytest.mark.parametrize("category", ["top", "conflict"])
async def test_new_story_does_not_shift_the_next_page(context, client, clock, category):
    stories = [await create_story(context) for _ in range(PAGE_SIZE + 2)]
    first_page = await get_page(client, category=category)
    clock.advance_time(timedelta(hours=3))
    await create_story(context)

    last_page = await get_page(client, category=category, cursor=first_page["nextCursor"])

    listed_ids = [story["id"] for story in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(story.id) for story in stories)
    assert last_page["nextCursor"] is None


async def test_counts_the_stories_verified_in_the_last_day(context, client, clock):
    await create_story(context, published_at=clock.now() - timedelta(hours=25))
    await create_story(context)

    assert (await get_page(client, category="nuclear"))["verifiedLastDayCount"] == 1


async def test_counts_the_sources_gained_in_the_last_hour(context, client, clock):
    early_source = {"published_at": clock.now() - timedelta(hours=2)}
    await create_story(context, source_count=5, source_overrides=[early_source])

    assert (await get_page(client))["items"][0]["recentSourceCount"] == 4


@pytest.mark.parametrize(
    "parameters",
    [{"cursor": "é"}, {"cursor": "e30="}, {"category": "x"}, {"region": "x"}, {"query": "a" * 201}],
)
async def test_invalid_parameter_is_refused(client, parameters):
    assert (await client.get("/stories", params=parameters)).status_code == 422
