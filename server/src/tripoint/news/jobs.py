from datetime import timedelta

from sqlmodel import col, delete, update

from tripoint.context import Context
from tripoint.job import Job
from tripoint.live.changes import publish_changes
from tripoint.news.replica import lock_stories
from tripoint.news.storage import STORY_TOPICS
from tripoint.news.tables import Story, StoryStatus
from tripoint.news.visibility import STORY_LIFETIME

EXPIRED_RETENTION = timedelta(days=90)
"""How long an expired story still opens from a brief."""

PENDING_RETENTION = timedelta(days=30)
"""Long enough for an undated item to leave its feed, so that it is not ingested again."""


async def expire_stories(context: Context) -> None:
    cutoff = context.services.clock.now() - STORY_LIFETIME
    async with context.begin_transaction() as session:
        await lock_stories(session)
        result = await session.exec(
            update(Story)
            .where(col(Story.status) == StoryStatus.VERIFIED, col(Story.last_seen) <= cutoff)
            .values(status=StoryStatus.EXPIRED)
        )
        if result.rowcount:
            await publish_changes(session, STORY_TOPICS)


async def delete_old_stories(context: Context) -> None:
    now = context.services.clock.now()
    cutoffs = {
        StoryStatus.PENDING: now - PENDING_RETENTION,
        StoryStatus.EXPIRED: now - STORY_LIFETIME - EXPIRED_RETENTION,
    }
    async with context.begin_transaction() as session:
        for status, cutoff in cutoffs.items():
            await session.exec(
                delete(Story).where(col(Story.status) == status, col(Story.last_seen) <= cutoff)
            )


JOBS = [
    Job("expire-stories", expire_stories, timedelta(minutes=1)),
    Job("delete-old-stories", delete_old_stories, timedelta(days=1)),
]
