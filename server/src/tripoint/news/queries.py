"""Reads of corroborated stories."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.errors import NotFoundError
from tripoint.geography.regions import RegionId
from tripoint.news.categories import Category
from tripoint.news.cursors import decode_cursor, encode_cursor
from tripoint.news.responses import build_story_detail, build_story_summary
from tripoint.news.schemas import StoryDetail, StoryList, StorySummary
from tripoint.news.search import build_search_condition
from tripoint.news.tables import Story, StorySource
from tripoint.news.visibility import is_story_corroborated, is_story_visible

PAGE_SIZE = 20


@dataclass(frozen=True)
class StoryFilter:
    category: Category | None = None
    region_id: RegionId | None = None
    query: str = ""

    def build_conditions(self, now: datetime) -> list[ColumnElement[bool]]:
        conditions = [is_story_visible(now)]
        if self.category:
            conditions.append(col(Story.category) == self.category)
        if self.region_id:
            conditions.append(col(Story.region_ids).contains([self.region_id.value]))
        if self.query:
            conditions.append(build_search_condition(self.query))
        return conditions


async def load_story_page(
    session: AsyncSession, story_filter: StoryFilter, cursor: str | None, now: datetime
) -> StoryList:
    """Return one page: the latest verified first within a category, and by rank otherwise."""
    sort_key = "verified_at" if story_filter.category else "rank_score"
    sort_column = getattr(Story, sort_key)
    conditions = story_filter.build_conditions(now)
    if cursor:
        position = decode_cursor(cursor)
        conditions.append(
            tuple_(sort_column, Story.id) < tuple_(getattr(position, sort_key), position.id)
        )
    statement = select(Story).where(*conditions).order_by(sort_column.desc(), col(Story.id).desc())
    stories = (await session.exec(statement.limit(PAGE_SIZE + 1))).all()
    return StoryList(
        items=[build_story_summary(story, now) for story in stories[:PAGE_SIZE]],
        next_cursor=encode_cursor(stories[PAGE_SIZE - 1]) if len(stories) > PAGE_SIZE else None,
        verified_last_day_count=await count_verified_stories(session, now - timedelta(days=1)),
    )


async def count_verified_stories(session: AsyncSession, since: datetime) -> int:
    statement = select(func.count()).where(is_story_corroborated(), col(Story.verified_at) > since)
    return (await session.exec(statement)).one()


async def load_story_detail(
    session: AsyncSession, story_id: UUID, now: datetime, *, is_premium: bool
) -> StoryDetail:
    story = (await resolve_stories(session, [story_id])).get(story_id)
    if story is None:
        raise NotFoundError("story", story_id)
    sources = await load_story_sources(session, [story.id])
    return build_story_detail(story, sources[story.id], now, is_premium=is_premium)


async def load_story_summaries(
    session: AsyncSession, story_ids: Sequence[UUID], now: datetime
) -> dict[UUID, StorySummary]:
    """Return a summary for each of `story_ids` that resolves, keyed by the requested id."""
    stories = await resolve_stories(session, story_ids)
    return {story_id: build_story_summary(story, now) for story_id, story in stories.items()}


async def resolve_stories(session: AsyncSession, story_ids: Sequence[UUID]) -> dict[UUID, Story]:
    """Map each id to its corroborated story, following merges. Other ids are omitted."""
    is_requested = col(Story.id).in_(story_ids) | col(Story.merged_ids).bool_op("&&")([*story_ids])
    rows = await session.exec(select(Story).where(is_requested, is_story_corroborated()))
    stories = {story_id: story for story in rows for story_id in (story.id, *story.merged_ids)}
    return {story_id: stories[story_id] for story_id in story_ids if story_id in stories}


async def load_story_sources(
    session: AsyncSession, story_ids: Collection[UUID]
) -> dict[UUID, list[StorySource]]:
    """Return the articles of each story, in publication order."""
    sources: dict[UUID, list[StorySource]] = {story_id: [] for story_id in story_ids}
    for source in await session.exec(
        select(StorySource)
        .where(col(StorySource.story_id).in_(story_ids))
        .order_by(col(StorySource.published_at), col(StorySource.id))
    ):
        sources[source.story_id].append(source)
    return sources
