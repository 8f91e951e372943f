from dataclasses import replace
from datetime import timedelta

from tests.support.briefs import (
    CUTOFF,
    create_period_stories,
    generate_briefs,
    record_feed_polls,
    run_brief_job,
)
from tripoint.ingestion.polling import poll_due_sources
from tripoint.news.sources import build_sources


async def record_outage_hours(context, clock, hour_count):
    """Run the job once an hour while the feeds fail, until an hour before the cut-off."""
    clock.set_time(CUTOFF - timedelta(hours=hour_count))
    for _ in range(hour_count):
        await record_feed_polls(context, failing_for=timedelta(hours=1))
        await run_brief_job(context)
        clock.advance_time(timedelta(hours=1))


async def test_status_503_from_every_feed_gives_an_outage_notice(context, upstream):
    url = upstream.set_response("/feed", status=503)
    feeds = [replace(source, url=url) for source in build_sources(context.settings)]
    await poll_due_sources(context, feeds)

    briefs = await run_brief_job(context)

    assert {brief.status for brief in briefs.values()} == {"outage"}


async def test_long_outage_that_ended_before_the_cutoff_is_reported(context, clock):
    await record_outage_hours(context, clock, 6)

    assert (await generate_briefs(context))["europe"].status == "outage"


async def test_short_outage_leaves_a_quiet_period(context, clock):
    await record_outage_hours(context, clock, 1)

    assert (await generate_briefs(context))["europe"].status == "quiet"


async def test_outage_notice_stays_after_the_feeds_recover(context):
    await record_feed_polls(context, failing_for=timedelta(days=1))
    await run_brief_job(context)

    assert (await generate_briefs(context))["europe"].status == "outage"


async def test_outage_that_began_after_the_cutoff_leaves_a_quiet_period(context):
    await record_feed_polls(context, failing_for=timedelta(hours=2))

    assert (await run_brief_job(context))["europe"].status == "quiet"


async def test_brief_written_during_an_outage_is_flagged(context):
    await create_period_stories(context)
    await record_feed_polls(context, failing_for=timedelta(hours=15))

    brief = (await run_brief_job(context))["europe"]

    assert (brief.status, brief.has_outage) == ("written", True)
