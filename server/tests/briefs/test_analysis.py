from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from tests.support.articles import FERRY_TITLES, build_test_articles, commit_articles
from tests.support.stories import create_story
from tripoint.briefs.analysis.writing import write_analysis_batch, write_due_analyses
from tripoint.news.tables import Story


async def analyze_story(context, story):
    await write_due_analyses(context)
    async with context.begin_transaction() as session:
        return (await session.get(Story, story.id)).analysis


async def analyze_titles(context, *titles):
    source_overrides = [{"title": title} for title in titles]
    story = await create_story(context, titles[0], source_overrides=source_overrides)
    return await analyze_story(context, story)


async def test_shared_figure_is_an_agreement(context):
    analysis = await analyze_titles(
        context, "Ferry sinking kills 30", "30 dead as ferry sinks", "Ferry sinks"
    )

    assert "2 give the same death toll: “30 dead” [1][2]." in analysis


async def test_conflicting_figures_cite_their_sources(context):
    analysis = await analyze_titles(
        context, "Ferry sinking kills 30", "Ferry sinking kills 30", "38 dead as ferry sinks"
    )

    assert "Latest first: “38 dead” [3] and “kills 30” [2]." in analysis


async def test_attributed_wording_is_a_difference(context):
    analysis = await analyze_titles(context, "Port reopens", "Port reopens, ministry says")

    assert "claim or statement in 1 of 3 headlines [2]." in analysis


async def test_state_owned_source_is_named(context):
    story = await create_story(context, source_overrides=[{"is_state_owned": True}])

    assert "State-owned among them: Outlet 1 [1]." in await analyze_story(context, story)


async def test_feed_summaries_are_not_quoted(context):
    story = await create_story(context, source_overrides=[{"summary": "Pilots returned at dawn"}])

    assert "Pilots" not in await analyze_story(context, story)


async def test_pending_story_gets_no_analysis(context):
    assert await analyze_story(context, await create_story(context, source_count=2)) is None


@pytest.mark.parametrize(("source_count", "is_rewritten"), [(5, False), (6, True)])
async def test_analysis_is_rewritten_when_sources_grow_by_half(context, source_count, is_rewritten):
    story = await create_story(
        context, source_count=source_count, analysis="Earlier", analysis_source_count=4
    )

    assert (await analyze_story(context, story) != "Earlier") is is_rewritten


async def test_analysis_is_rewritten_when_a_source_leaves(context):
    story = await create_story(context, source_count=3, analysis="Earlier", analysis_source_count=4)

    assert await analyze_story(context, story) != "Earlier"


async def test_analysis_quotes_the_corrected_figure_of_a_retitled_article(context, clock):
    articles = build_test_articles(FERRY_TITLES)
    await commit_articles(context, articles)
    await write_due_analyses(context)
    clock.advance_time(timedelta(minutes=5))

    await commit_articles(context, [replace(articles[0], title="Ferry sinking kills 9 off Lombok")])
    await write_due_analyses(context)

    async with context.begin_transaction() as session:
        assert "kills 9" in await session.scalar(select(Story.analysis))


async def test_analysis_is_rewritten_when_a_cited_source_is_replaced(context):
    story = await create_story(
        context, analysis="Earlier", analysis_source_count=3, analysis_source_ids=[uuid4()]
    )

    assert await analyze_story(context, story) != "Earlier"


async def test_current_analysis_is_not_rewritten(context):
    await commit_articles(context, build_test_articles(FERRY_TITLES))
    await write_due_analyses(context)

    assert await write_analysis_batch(context) == 0
