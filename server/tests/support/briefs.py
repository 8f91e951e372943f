"""Arranges stories and feed states, and runs the brief job."""

from datetime import UTC, datetime, timedelta

from sqlmodel import delete

from tests.support.stories import create_story
from tripoint.briefs.coverage import list_news_feed_ids
from tripoint.briefs.editions import BriefKind, get_current_edition
from tripoint.briefs.queries import load_edition_briefs
from tripoint.ingestion.tables import SourceState
from tripoint.job import run_job
from tripoint.worker import JOBS_BY_NAME

CUTOFF = datetime(2027, 1, 8, 5, 0, tzinfo=UTC)
"""Of the daily edition that is current on the default test clock."""

HEADLINES = ["Grain exports resume", "Inspectors agree schedule", "Border crossing reopens"]


async def create_period_stories(context, story_count=3, *, cutoff=CUTOFF, **overrides):
    """Insert stories in Europe that were verified 12 hours before `cutoff`."""
    return [
        await create_story(
            context, headline, published_at=cutoff - timedelta(hours=12), **overrides
        )
        for headline in HEADLINES[:story_count]
    ]


async def record_feed_polls(context, *, failing_for=timedelta(0)):
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        await session.exec(delete(SourceState))
        session.add_all(
            SourceState(
                source_id=feed_id,
                next_poll_at=now + timedelta(minutes=5),
                last_success_at=now - failing_for,
                failure_count=1 if failing_for else 0,
            )
            for feed_id in list_news_feed_ids(context)
        )


async def run_brief_job(context, kind=BriefKind.DAILY):
    """Return the briefs of the current edition, by region."""
    await run_job(context, JOBS_BY_NAME["generate-briefs"])
    edition = get_current_edition(kind, context.services.clock.now())
    async with context.begin_transaction() as session:
        return await load_edition_briefs(session, edition)


async def generate_briefs(context, kind=BriefKind.DAILY):
    """Run the brief job just after a successful poll of every feed."""
    await record_feed_polls(context)
    return await run_brief_job(context, kind)
