"""Which stories an edition covers, and in which order."""

import math
from collections.abc import Iterable
from datetime import datetime, timedelta

from tripoint.briefs.editions import Edition
from tripoint.briefs.tables import Brief
from tripoint.geography.regions import RegionId, get_region_id
from tripoint.news.categories import Category
from tripoint.news.tables import Story

MAX_INGESTION_DELAY = timedelta(hours=6)
"""How long after its publication time an article may reach us and still enter an edition."""

MIN_NEW_SOURCE_COUNT = 3
"""A story from an earlier period is covered again when it gains this many sources."""

CATEGORY_WEIGHTS = {
    Category.CONFLICT: 1.5,
    Category.NUCLEAR: 1.5,
    Category.SANCTIONS: 1.5,
    Category.POLITICS: 1.0,
    Category.SECURITY: 1.0,
    Category.BUSINESS: 0.7,
    Category.SCITECH: 0.6,
    Category.ENTERTAINMENT: 0.15,
}
OUTSIDE_REGION_WEIGHT = 0.5


def is_story_in_edition(story: Story, edition: Edition, previous_brief: Brief | None) -> bool:
    if story.verified_at is None or story.verified_at > edition.cutoff_at:
        return False
    if story.verified_at > edition.starts_at:
        return True
    if count_sources(story, edition.cutoff_at, after=edition.starts_at) >= MIN_NEW_SOURCE_COUNT:
        return True
    return (
        previous_brief is not None
        and story.verified_at > edition.starts_at - MAX_INGESTION_DELAY
        and {story.id, *story.merged_ids}.isdisjoint(previous_brief.period_story_ids)
    )


def count_sources(story: Story, until: datetime, after: datetime | None = None) -> int:
    return sum(time <= until and (after is None or time > after) for time in story.source_times)


def is_located_in_region(story: Story, region_id: RegionId) -> bool:
    """False for a story that names one of the region's countries but happened elsewhere."""
    return story.country_code is None or get_region_id(story.country_code) is region_id


def rank_stories(stories: Iterable[Story], region_id: RegionId, edition: Edition) -> list[Story]:
    def compute_score(story: Story) -> float:
        location_weight = 1 if is_located_in_region(story, region_id) else OUTSIDE_REGION_WEIGHT
        source_count = count_sources(story, edition.cutoff_at)
        # The square root keeps a widely syndicated light story from outranking hard news.
        return math.sqrt(source_count) * CATEGORY_WEIGHTS[story.category] * location_weight

    return sorted(stories, key=lambda story: (compute_score(story), story.first_seen), reverse=True)
