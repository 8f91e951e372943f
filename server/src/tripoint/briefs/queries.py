"""Reads of stored briefs."""

from datetime import datetime
from uuid import UUID

from sqlmodel import ARRAY, String, col, func, literal, select, true, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.briefs.editions import BriefKind, Edition, get_current_edition
from tripoint.briefs.schemas import (
    BriefDetail,
    BriefEdition,
    BriefList,
    BriefPreview,
    CitedStory,
    Region,
    RegionList,
)
from tripoint.briefs.selection import MAX_INGESTION_DELAY
from tripoint.briefs.tables import Brief
from tripoint.errors import NotFoundError
from tripoint.geography.regions import REGION_NAMES, RegionId
from tripoint.news.queries import load_story_summaries
from tripoint.news.responses import build_story_summary
from tripoint.news.schemas import StorySummary
from tripoint.news.tables import Story
from tripoint.news.visibility import is_story_corroborated

BRIEFS_TOPIC = "briefs"
PAGE_SIZE = 5
MAX_STORIES_SINCE = 8


async def load_edition_briefs(session: AsyncSession, edition: Edition) -> dict[RegionId, Brief]:
    statement = select(Brief).where(
        Brief.kind == edition.kind, Brief.cutoff_at == edition.cutoff_at
    )
    return {brief.region_id: brief for brief in await session.exec(statement)}


async def load_brief(session: AsyncSession, brief_id: UUID) -> Brief:
    brief = await session.get(Brief, brief_id)
    if brief is None:
        raise NotFoundError("brief", brief_id)
    return brief


async def load_region_list(session: AsyncSession, *, is_premium: bool) -> RegionList:
    latest_briefs = await list_latest_briefs(session)
    previews = {
        (brief.region_id, brief.kind): BriefPreview.model_validate(brief) for brief in latest_briefs
    }
    if not is_premium:
        for preview in previews.values():
            preview.summary = None
    return RegionList(
        items=[
            Region(
                id=region_id,
                name=REGION_NAMES[region_id],
                latest_daily=previews.get((region_id, BriefKind.DAILY)),
                latest_weekly=previews.get((region_id, BriefKind.WEEKLY)),
            )
            for region_id in RegionId
        ]
    )


async def list_latest_briefs(session: AsyncSession) -> list[Brief]:
    """One index lookup for each region and kind, where DISTINCT ON would sort every brief."""
    regions = func.unnest(literal(list(RegionId), ARRAY(String))).alias()
    kinds = func.unnest(literal(list(BriefKind), ARRAY(String))).alias()
    latest_id = (
        select(Brief.id)
        .where(Brief.region_id == regions.column, Brief.kind == kinds.column)
        .order_by(col(Brief.cutoff_at).desc())
        .limit(1)
        .scalar_subquery()
    )
    latest_ids = select(latest_id).select_from(regions.join(kinds, true()))
    return list(await session.exec(select(Brief).where(col(Brief.id).in_(latest_ids))))


async def load_brief_page(
    session: AsyncSession, region_id: RegionId, cursor: UUID | None
) -> BriefList:
    statement = (
        select(Brief)
        .where(Brief.region_id == region_id)
        .order_by(col(Brief.cutoff_at).desc(), col(Brief.period_start).desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        later_brief = await load_brief(session, cursor)
        statement = statement.where(
            tuple_(col(Brief.cutoff_at), col(Brief.period_start))
            < (later_brief.cutoff_at, later_brief.period_start)
        )
    briefs = (await session.exec(statement)).all()
    return BriefList(
        items=[BriefEdition.model_validate(brief) for brief in briefs[:PAGE_SIZE]],
        next_cursor=briefs[PAGE_SIZE - 1].id if len(briefs) > PAGE_SIZE else None,
    )


async def load_brief_detail(session: AsyncSession, brief_id: UUID, now: datetime) -> BriefDetail:
    brief = await load_brief(session, brief_id)
    stories = await load_story_summaries(session, brief.story_ids, now)
    is_current = brief.cutoff_at == get_current_edition(brief.kind, now).cutoff_at
    return BriefDetail(
        **dict(BriefEdition.model_validate(brief)),
        cited_stories=[
            CitedStory(citation_number=number, story=stories[story_id])
            for number, story_id in enumerate(brief.story_ids, start=1)
            if story_id in stories
        ],
        stories_since=await list_stories_since(session, brief, now) if is_current else [],
        weekly_digest=await find_accompanying_digest(session, brief),
    )


async def list_stories_since(
    session: AsyncSession, brief: Brief, now: datetime
) -> list[StorySummary]:
    """Include stories that were verified before the cut-off but ingested after it."""
    stories = await session.exec(
        select(Story)
        .where(
            is_story_corroborated(),
            col(Story.region_ids).contains([brief.region_id.value]),
            col(Story.verified_at) > brief.cutoff_at - MAX_INGESTION_DELAY,
            col(Story.id).not_in(brief.period_story_ids),
            ~col(Story.merged_ids).bool_op("&&")(brief.period_story_ids),
        )
        .order_by(col(Story.rank_score).desc())
        .limit(MAX_STORIES_SINCE)
    )
    return [build_story_summary(story, now) for story in stories]


async def find_accompanying_digest(session: AsyncSession, brief: Brief) -> BriefPreview | None:
    if brief.kind is BriefKind.WEEKLY:
        return None
    digest = await session.scalar(
        select(Brief).where(
            Brief.region_id == brief.region_id,
            Brief.cutoff_at == brief.cutoff_at,
            Brief.kind == BriefKind.WEEKLY,
        )
    )
    return BriefPreview.model_validate(digest) if digest else None
