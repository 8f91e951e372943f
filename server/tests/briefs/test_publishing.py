import asyncio
from datetime import UTC, datetime, timedelta

from tests.support.briefs import (
    CUTOFF,
    create_period_stories,
    generate_briefs,
    record_feed_polls,
    run_brief_job,
)
from tests.support.stories import create_story
from tripoint.briefs.editions import BriefKind
from tripoint.geography.regions import RegionId

MONDAY_CUTOFF = datetime(2027, 1, 11, 5, 0, tzinfo=UTC)


async def test_every_region_gets_a_daily_brief(context):
    assert set(await generate_briefs(context)) == set(RegionId)


async def test_three_stories_give_three_cited_sections(context):
    stories = await create_period_stories(context)

    brief = (await generate_briefs(context))["europe"]

    assert all("[1]" in text for text in (brief.happened, brief.matters, brief.watch))
    assert set(brief.story_ids) == {story.id for story in stories}


async def test_two_stories_give_a_quiet_period_that_lists_them(context):
    stories = await create_period_stories(context, 2)

    brief = (await generate_briefs(context))["europe"]

    assert (brief.status, brief.summary) == ("quiet", "Quiet period")
    assert set(brief.story_ids) == {story.id for story in stories}


async def test_pending_stories_are_not_counted(context):
    await create_period_stories(context, source_count=2)

    assert (await generate_briefs(context))["europe"].story_count == 0


async def test_story_verified_after_the_cutoff_is_not_counted(context):
    await create_story(context, published_at=CUTOFF + timedelta(minutes=1))

    assert (await generate_briefs(context))["europe"].story_count == 0


async def test_new_edition_starts_at_0500_utc(context, clock):
    next_cutoff = CUTOFF + timedelta(days=1)
    clock.set_time(next_cutoff - timedelta(seconds=1))
    assert (await generate_briefs(context))["europe"].cutoff_at == CUTOFF

    clock.set_time(next_cutoff)
    assert (await run_brief_job(context))["europe"].cutoff_at == next_cutoff


async def test_second_run_changes_nothing(context, clock):
    await create_period_stories(context)
    briefs = await generate_briefs(context)
    clock.advance_time(timedelta(minutes=1))

    assert await generate_briefs(context) == briefs


async def test_concurrent_runs_write_one_edition(context):
    await record_feed_polls(context)

    results = await asyncio.gather(run_brief_job(context), run_brief_job(context))

    assert len({brief.id for briefs in results for brief in briefs.values()}) == len(RegionId)


async def test_nothing_is_written_before_the_first_poll(context):
    assert await run_brief_job(context) == {}


async def test_after_downtime_the_edition_waits_for_the_polls_to_catch_up(context, clock):
    await record_feed_polls(context)
    clock.advance_time(timedelta(days=1))
    assert await run_brief_job(context) == {}

    await record_feed_polls(context)
    assert len(await run_brief_job(context)) == len(RegionId)


async def test_quiet_edition_is_revised_when_its_stories_arrive_late(context):
    quiet_brief = (await generate_briefs(context))["europe"]
    await create_period_stories(context)

    brief = (await generate_briefs(context))["europe"]

    assert (brief.id, brief.status) == (quiet_brief.id, "written")


async def test_story_that_missed_a_written_edition_enters_the_next(context, clock):
    await create_period_stories(context, cutoff=CUTOFF + timedelta(hours=11))
    await generate_briefs(context)
    late_story = await create_story(context, published_at=CUTOFF - timedelta(minutes=2))
    clock.advance_time(timedelta(days=1))

    assert (await generate_briefs(context))["europe"].story_ids == [late_story.id]


async def test_earlier_story_that_gained_three_sources_is_covered_again(context):
    story = await create_story(
        context,
        source_count=6,
        published_at=CUTOFF - timedelta(hours=20),
        source_overrides=[{"published_at": CUTOFF - timedelta(hours=25)}] * 3,
    )

    assert (await generate_briefs(context))["europe"].story_ids == [story.id]


async def test_monday_digest_covers_the_whole_week(context, clock):
    for day_count in (1, 3, 6, 8):
        await create_story(context, published_at=MONDAY_CUTOFF - timedelta(days=day_count))
    clock.set_time(MONDAY_CUTOFF)

    digest = (await generate_briefs(context, BriefKind.WEEKLY))["europe"]

    assert (str(digest.period_start), digest.story_count) == ("2027-01-04", 3)


async def test_week_before_the_first_story_gets_no_digest(context):
    await create_period_stories(context)

    assert await generate_briefs(context, BriefKind.WEEKLY) == {}
