import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlmodel import func, select

from tests.support.articles import (
    FERRY_TITLES,
    build_test_article,
    build_test_articles,
    commit_articles,
)
from tripoint.context import open_context
from tripoint.live.changes import get_published_topics
from tripoint.news.replica import open_replica
from tripoint.news.storage import store_articles
from tripoint.news.tables import StorySource

DAM_TITLES = ["Derna dam bursts", "Derna dam breached"]
DAM_BRIDGING_TITLE = "Derna dam bursts as wall is breached"


@pytest.fixture
async def other_worker(settings, services):
    async with open_context(settings, services) as context:
        yield context


async def list_stories(client):
    return (await client.get("/stories")).json()["items"]


async def list_source_counts(client):
    return [story["sourceCount"] for story in await list_stories(client)]


async def collect_topics(context, articles):
    async with context.begin_transaction() as session:
        await store_articles(context, session, "en", articles)
    return get_published_topics(session)


async def test_story_appears_with_its_third_source(context, client):
    await commit_articles(context, build_test_articles(FERRY_TITLES[:2]))
    assert await list_source_counts(client) == []

    await commit_articles(context, build_test_articles(FERRY_TITLES[2:]))

    assert await list_source_counts(client) == [3]


async def test_story_gets_its_category_location_and_regions(context, client):
    await commit_articles(context, build_test_articles(["Russian drones hit Odesa"] * 3))

    [story] = await list_stories(client)

    assert story["category"] == "conflict"
    assert story["location"]["name"] == "Odesa, Ukraine"
    assert story["regionIds"] == ["europe", "russia_caucasus"]


@pytest.mark.parametrize("query", ["ukraine", "evacuati"])
async def test_story_is_found_by_its_country_or_an_incomplete_word(context, client, query):
    await commit_articles(context, build_test_articles(["Evacuation ordered in Odesa"] * 3))

    assert len((await client.get("/stories", params={"query": query})).json()["items"]) == 1


async def test_pending_story_publishes_no_change(context):
    assert await collect_topics(context, build_test_articles(FERRY_TITLES[:2])) == set()


async def test_verified_story_publishes_a_change_to_the_feed_and_the_map(context):
    topics = await collect_topics(context, build_test_articles(FERRY_TITLES))

    assert topics == {"stories", "layer:verified_news"}


async def test_retitled_url_is_one_source_with_the_new_title(context, client):
    articles = build_test_articles(FERRY_TITLES)
    await commit_articles(context, articles)
    [story] = await list_stories(client)
    new_title = "Ferry sinking kills 9 off Lombok"

    await commit_articles(context, [replace(articles[0], title=new_title)])

    sources = (await client.get(f"/stories/{story['id']}")).json()["sources"]
    assert [source["title"] for source in sources] == [new_title, *FERRY_TITLES[1:]]


async def test_story_that_loses_its_third_source_leaves_the_feed(context, client):
    articles = build_test_articles(FERRY_TITLES)
    await commit_articles(context, articles)
    assert await list_source_counts(client) == [3]

    await commit_articles(context, [replace(articles[0], title="Lombok ferry sinking was a hoax")])

    assert await list_source_counts(client) == []


async def test_both_ids_resolve_after_a_merge(context, client):
    await commit_articles(context, build_test_articles(DAM_TITLES * 3))
    first, second = await list_stories(client)

    await commit_articles(context, [build_test_article(DAM_BRIDGING_TITLE)])

    [merged] = await list_stories(client)
    for story in (first, second):
        assert (await client.get(f"/stories/{story['id']}")).json()["id"] == merged["id"]


async def test_languages_cluster_separately(context, client):
    await commit_articles(context, build_test_articles(FERRY_TITLES[:2]))
    await commit_articles(context, build_test_articles(FERRY_TITLES[2:]), language="fr")

    assert await list_source_counts(client) == []


async def test_restarted_worker_continues_a_story(context, other_worker, client):
    await commit_articles(other_worker, build_test_articles(FERRY_TITLES))
    [story] = await list_stories(client)

    await commit_articles(context, [build_test_article()])

    [continued] = await list_stories(client)
    assert (continued["id"], continued["sourceCount"]) == (story["id"], 4)


async def test_concurrent_workers_build_one_story(context, other_worker, client):
    workers = [context, other_worker] * 3

    await asyncio.gather(*(commit_articles(worker, [build_test_article()]) for worker in workers))

    assert await list_source_counts(client) == [6]


async def test_worker_follows_a_merge_by_another_worker(context, other_worker, client):
    await commit_articles(context, build_test_articles(DAM_TITLES * 3))
    await commit_articles(context, [])
    await commit_articles(other_worker, [build_test_article(DAM_BRIDGING_TITLE)])

    await commit_articles(context, build_test_articles(DAM_TITLES))

    assert await list_source_counts(client) == [9]


async def test_rolled_back_article_is_stored_by_the_next_poll(context, client):
    *first_articles, third_article = build_test_articles(FERRY_TITLES)
    await commit_articles(context, first_articles)
    async with context.begin_transaction() as session:
        await store_articles(context, session, "en", [third_article])
        await session.rollback()

    await commit_articles(context, [third_article])

    assert await list_source_counts(client) == [3]


async def test_index_holds_only_unexpired_stories(context, clock):
    await commit_articles(context, build_test_articles(FERRY_TITLES))
    await commit_articles(context, [])
    clock.advance_time(timedelta(hours=72))

    async with (
        context.begin_transaction() as session,
        open_replica(context, session, "en") as replica,
    ):
        assert replica.index.clusters == {}


async def test_redated_article_is_not_ingested_again_after_leaving_the_index(context, clock):
    article = build_test_article()
    await commit_articles(context, [article])
    clock.advance_time(timedelta(days=4))

    await commit_articles(context, [replace(article, published_at=clock.now())])

    async with context.begin_transaction() as session:
        latest_time = await session.scalar(select(func.max(StorySource.published_at)))
    assert latest_time == article.published_at
