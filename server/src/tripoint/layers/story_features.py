"""The `verified_news` and `intelligence_hotspots` layers, computed from verified stories."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import defer
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.geography.geometry import build_point
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import FeatureDetails, HotspotDetails
from tripoint.layers.records import group_items
from tripoint.layers.schemas import FeatureProperties, MapFeature
from tripoint.layers.severity import SeverityScale
from tripoint.layers.values import build_slug
from tripoint.news.categories import Category
from tripoint.news.responses import build_story_summary
from tripoint.news.schemas import StoryLocation, StorySummary
from tripoint.news.tables import Story
from tripoint.news.visibility import is_story_corroborated, is_story_visible

SOURCE_COUNT_SCALE = SeverityScale(medium=5, high=8, critical=12)

SECURITY_CATEGORIES = (Category.CONFLICT, Category.SECURITY, Category.SANCTIONS, Category.NUCLEAR)
HOTSPOT_WINDOW = timedelta(days=1)
BASELINE_DAY_COUNT = 7
MIN_HOTSPOT_STORY_COUNT = 2
EXCESS_STORY_SCALE = SeverityScale(medium=2, high=4, critical=8)

LONG_COLUMNS: list[Any] = [Story.search_text, Story.analysis, Story.analysis_source_ids]
"""A summary uses none of these."""


@dataclass(frozen=True)
class StoryFeature:
    """A feature with the stories that it is computed from."""

    feature: MapFeature
    stories: Sequence[StorySummary]
    details: FeatureDetails | None = None


async def list_visible_stories(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool], limit: int | None = None
) -> list[StorySummary]:
    return list(await iterate_visible_stories(session, now, *conditions, limit=limit))


async def iterate_visible_stories(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool], limit: int | None = None
) -> Iterator[StorySummary]:
    statement = (
        select(Story)
        .options(*map(defer, LONG_COLUMNS))
        .where(is_story_visible(now), *conditions)
        .order_by(col(Story.rank_score).desc(), col(Story.id).desc())
        .limit(limit)
    )
    stories = (await session.exec(statement)).all()
    return (build_story_summary(story, now) for story in stories)


def is_story_located() -> ColumnElement[bool]:
    return col(Story.location_name).is_not(None)


async def count_news_pins(session: AsyncSession, now: datetime) -> int:
    statement = select(func.count()).where(is_story_visible(now), is_story_located())
    return (await session.exec(statement)).one()


async def list_news_pins(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]
) -> Iterator[StoryFeature]:
    stories = await iterate_visible_stories(session, now, is_story_located(), *conditions)
    return (build_news_pin(story, story.location) for story in stories if story.location)


def build_news_pin(story: StorySummary, location: StoryLocation) -> StoryFeature:
    properties = FeatureProperties(
        id=build_feature_id(LayerId.VERIFIED_NEWS, story.id),
        layer_id=LayerId.VERIFIED_NEWS,
        title=story.headline,
        severity=SOURCE_COUNT_SCALE.get_severity(story.source_count),
        started_at=story.verified_at,
        updated_at=story.last_seen,
        detail_ref=str(story.id),
        source_count=story.source_count,
        language=story.language,
        category=story.category,
        location_name=location.name,
        is_approximate=location.is_approximate,
    )
    geometry = build_point(location.longitude, location.latitude)
    return StoryFeature(MapFeature(geometry=geometry, properties=properties), [story])


async def list_hotspots(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]
) -> list[StoryFeature]:
    """Return the locations whose security coverage of the last day exceeds its daily baseline."""
    stories = await list_visible_stories(
        session,
        now,
        col(Story.category).in_(SECURITY_CATEGORIES),
        col(Story.verified_at) > now - HOTSPOT_WINDOW,
        *conditions,
    )
    groups = group_items(stories, lambda story: story.location.name if story.location else None)
    groups = {
        name: group for name, group in groups.items() if len(group) >= MIN_HOTSPOT_STORY_COUNT
    }
    baselines = await load_daily_baselines(session, list(groups), now - HOTSPOT_WINDOW)
    return [
        build_hotspot(location, group, baselines.get(name, 0))
        for name, group in groups.items()
        if (location := group[0].location) and len(group) > baselines.get(name, 0)
    ]


async def load_daily_baselines(
    session: AsyncSession, location_names: Sequence[str | None], end: datetime
) -> dict[str | None, float]:
    """Return the mean number of security stories a day before `end`, by location name."""
    statement = (
        select(col(Story.location_name), func.count())
        .where(
            is_story_corroborated(),
            col(Story.location_name).in_(location_names),
            col(Story.category).in_(SECURITY_CATEGORIES),
            col(Story.verified_at).between(end - timedelta(days=BASELINE_DAY_COUNT), end),
        )
        .group_by(col(Story.location_name))
    )
    return {name: count / BASELINE_DAY_COUNT for name, count in await session.exec(statement)}


def build_hotspot(
    location: StoryLocation, stories: Sequence[StorySummary], baseline: float
) -> StoryFeature:
    properties = FeatureProperties(
        id=build_feature_id(LayerId.INTELLIGENCE_HOTSPOTS, build_slug(location.name)),
        layer_id=LayerId.INTELLIGENCE_HOTSPOTS,
        title=location.name,
        severity=EXCESS_STORY_SCALE.get_severity(len(stories) - baseline),
        started_at=min(story.verified_at for story in stories),
        updated_at=max(story.last_seen for story in stories),
        is_approximate=location.is_approximate,
    )
    details = HotspotDetails(
        story_count=len(stories),
        baseline_story_count=round(baseline, 1),
        source_count=sum(story.source_count for story in stories),
    )
    geometry = build_point(location.longitude, location.latitude)
    return StoryFeature(MapFeature(geometry=geometry, properties=properties), stories, details)
