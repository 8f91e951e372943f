"""Converts story rows to response models."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from tripoint.news.schemas import (
    AnalysisStatus,
    StoryArticle,
    StoryDetail,
    StoryLocation,
    StorySummary,
)
from tripoint.news.tables import Story, StorySource, StoryStatus
from tripoint.news.visibility import STORY_LIFETIME

RECENT_SOURCE_WINDOW = timedelta(hours=1)


def build_story_summary(story: Story, now: datetime) -> StorySummary:
    """Raises ValidationError for a pending story, which has no `verified_at`."""
    is_expired = story.last_seen <= now - STORY_LIFETIME
    return StorySummary(
        id=story.id,
        merged_ids=story.merged_ids,
        status=StoryStatus.EXPIRED if is_expired else story.status,
        category=story.category,
        headline=story.headline,
        language=story.language,
        source_count=story.source_count,
        recent_source_count=sum(time > now - RECENT_SOURCE_WINDOW for time in story.source_times),
        first_seen=story.first_seen,
        last_seen=story.last_seen,
        verified_at=story.verified_at,
        location=build_story_location(story),
        region_ids=story.region_ids,
    )


def build_story_location(story: Story) -> StoryLocation | None:
    if story.location_name is None:
        return None
    return StoryLocation(
        name=story.location_name,
        latitude=story.latitude,
        longitude=story.longitude,
        country_code=story.country_code,
        is_approximate=story.is_location_approximate,
    )


def build_story_detail(
    story: Story, sources: Sequence[StorySource], now: datetime, *, is_premium: bool
) -> StoryDetail:
    summary = build_story_summary(story, now)
    detail = StoryDetail(
        **dict(summary),
        article_count=len(sources),
        country_count=len({item.country_code for item in sources if item.duplicate_of_id is None}),
        seconds_to_verify=int((summary.verified_at - story.first_seen).total_seconds()),
        sources=[
            StoryArticle(
                **source.model_dump(include=set(StoryArticle.model_fields)),
                is_first=index == 0,
                is_verifying=source.id == story.verifying_source_id,
            )
            for index, source in enumerate(sources)
        ],
        analysis_status=AnalysisStatus.PENDING if is_premium else AnalysisStatus.LOCKED,
    )
    if is_premium and story.analysis is not None:
        detail.analysis_status = AnalysisStatus.READY
        detail.analysis = story.analysis
        detail.analysis_origin = story.analysis_origin
        detail.analysis_source_ids = story.analysis_source_ids
        detail.analysis_source_count = story.analysis_source_count
        detail.analysis_generated_at = story.analysis_generated_at
    return detail
