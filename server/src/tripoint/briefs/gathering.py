"""Queries that collect the facts of an edition."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.briefs.coverage import has_recorded_outage
from tripoint.briefs.editions import Edition
from tripoint.briefs.facts import BASELINE_DURATION, RegionFacts, StoryFacts
from tripoint.briefs.selection import MAX_INGESTION_DELAY, is_story_in_edition, rank_stories
from tripoint.briefs.surroundings import list_nearby_sites, list_severe_hazards
from tripoint.briefs.tables import Brief
from tripoint.geography.regions import RegionId
from tripoint.news.categories import Category
from tripoint.news.queries import load_story_sources
from tripoint.news.tables import Story
from tripoint.news.visibility import STORY_LIFETIME, is_story_corroborated

MAX_CITABLE_STORIES = 12


async def list_edition_stories(
    session: AsyncSession, region_id: RegionId, edition: Edition, previous_brief: Brief | None
) -> list[Story]:
    """Return the region's stories of `edition`, highest ranked first."""
    candidates = await session.exec(
        select(Story).where(
            is_story_corroborated(),
            col(Story.region_ids).contains([region_id.value]),
            col(Story.verified_at).between(edition.starts_at - STORY_LIFETIME, edition.cutoff_at),
            Story.last_seen > edition.starts_at - MAX_INGESTION_DELAY,
        )
    )
    stories = (story for story in candidates if is_story_in_edition(story, edition, previous_brief))
    return rank_stories(stories, region_id, edition)


async def gather_region_facts(
    session: AsyncSession, region_id: RegionId, edition: Edition, stories: Sequence[Story]
) -> RegionFacts:
    citable_stories = stories[:MAX_CITABLE_STORIES]
    sources = await load_story_sources(session, [story.id for story in citable_stories])
    top_stories = [
        StoryFacts(
            number,
            story,
            [
                source
                for source in sources[story.id]
                if source.duplicate_of_id is None and source.published_at <= edition.cutoff_at
            ],
        )
        for number, story in enumerate(citable_stories, start=1)
    ]
    return RegionFacts(
        region_id=region_id,
        edition=edition,
        stories=stories,
        top_stories=top_stories,
        baseline=await load_baseline(session, region_id, edition),
        nearby_sites=await list_nearby_sites(session, region_id, edition, top_stories),
        hazards=await list_severe_hazards(session, region_id, edition),
    )


async def load_baseline(
    session: AsyncSession, region_id: RegionId, edition: Edition
) -> dict[Category, int] | None:
    starts_at = edition.starts_at - BASELINE_DURATION
    if not await has_stories_before(session, starts_at + timedelta(days=1)):
        return None
    if await has_recorded_outage(session, starts_at, edition.starts_at):
        return None
    rows = await session.exec(
        select(Story.category, func.count())
        .where(
            is_story_corroborated(),
            col(Story.region_ids).contains([region_id.value]),
            col(Story.verified_at).between(starts_at, edition.starts_at),
        )
        .group_by(Story.category)
    )
    return {Category(category): story_count for category, story_count in rows}


async def has_stories_before(session: AsyncSession, time: datetime) -> bool:
    statement = select(Story.id).where(col(Story.verified_at) <= time).limit(1)
    return await session.scalar(statement) is not None
