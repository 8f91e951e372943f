"""Inserts stories directly, for tests of whatever reads them."""

from datetime import timedelta
from uuid import uuid4

from tripoint.live.changes import publish_change
from tripoint.news.categories import Category
from tripoint.news.ranking import compute_rank_score
from tripoint.news.search import build_search_text
from tripoint.news.tables import Story, StorySource, StoryStatus
from tripoint.news.visibility import STORIES_TOPIC

ODESA = {
    "location_name": "Odesa, Ukraine",
    "latitude": 46.48,
    "longitude": 30.73,
    "country_code": "UA",
    "region_ids": ["europe"],
}
NO_LOCATION = dict.fromkeys(ODESA) | {"region_ids": []}


async def create_story(
    context,
    headline="Grain exports resume from Odesa",
    *,
    source_count=3,
    published_at=None,
    source_overrides=(),
    **overrides,
):
    """Insert and return a conflict story in Odesa, which is pending below three sources.

    Its articles are one second apart and the last is at `published_at`, by default now.
    `overrides` are Story columns; `source_overrides` has StorySource columns for each article.
    """
    last_seen = published_at or context.services.clock.now()
    story_id = overrides.pop("id", uuid4())
    sources = [
        StorySource(
            story_id=story_id,
            outlet=f"Outlet {number}",
            owner_group=f"owner-{number}",
            country_code="GB",
            url=f"https://outlet-{number}.example/{story_id}",
            title=headline,
            published_at=last_seen - timedelta(seconds=source_count - number),
        )
        for number in range(1, source_count + 1)
    ]
    for source, columns in zip(sources, source_overrides, strict=False):
        source.sqlmodel_update(columns)
    source_times = [source.published_at for source in sources]
    story = Story(
        id=story_id,
        status=StoryStatus.PENDING,
        category=Category.CONFLICT,
        headline=headline,
        language="en",
        first_seen=min(source_times),
        last_seen=max(source_times),
        source_count=source_count,
        source_times=source_times,
        rank_score=compute_rank_score(source_times),
        **ODESA,
    )
    if source_count >= 3:
        story.status = StoryStatus.VERIFIED
        story.verified_at = sources[2].published_at
        story.verifying_source_id = sources[2].id
    story.sqlmodel_update(overrides)
    story.search_text = build_search_text([headline, story.location_name or ""])
    async with context.begin_transaction() as session:
        session.add(story)
        await session.flush()
        session.add_all(sources)
        await publish_change(session, STORIES_TOPIC)
    return story
