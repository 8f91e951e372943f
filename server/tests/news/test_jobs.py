from datetime import timedelta

import pytest

from tests.support.stories import create_story
from tripoint.news.jobs import delete_old_stories, expire_stories
from tripoint.news.tables import Story


@pytest.mark.parametrize(
    ("source_count", "age", "expected_status"),
    [
        (3, timedelta(hours=71), "verified"),
        (3, timedelta(hours=72), "expired"),
        (3, timedelta(days=92), "expired"),
        (3, timedelta(days=93), None),
        (2, timedelta(days=29), "pending"),
        (2, timedelta(days=30), None),
    ],
)
async def test_story_is_expired_and_deleted_by_age(
    context, clock, source_count, age, expected_status
):
    story = await create_story(context, source_count=source_count)
    clock.advance_time(age)

    await expire_stories(context)
    await delete_old_stories(context)

    async with context.begin_transaction() as session:
        stored = await session.get(Story, story.id)
    assert (stored and stored.status) == expected_status
