"""Writes the analysis of each verified story, and again when it has grown or was corrected."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.briefs.analysis.compilation import compile_analysis
from tripoint.briefs.markdown import renumber_citations
from tripoint.briefs.prompt import format_fact
from tripoint.context import Context
from tripoint.generation.composition import compose_text
from tripoint.generation.generator import GenerationRequest, TextGenerator
from tripoint.generation.origin import TextOrigin
from tripoint.live.changes import publish_change
from tripoint.news.queries import load_story_sources
from tripoint.news.tables import Story, StorySource
from tripoint.news.visibility import STORIES_TOPIC, is_story_visible

REFRESH_GROWTH_FACTOR = 1.5
MAX_PROMPT_SOURCES = 14
COMPILED_BATCH_SIZE = 100
MODEL_BATCH_SIZE = 4


@dataclass(frozen=True)
class Analysis:
    markdown: str
    origin: TextOrigin
    source_ids: list[UUID]
    source_count: int


async def write_due_analyses(context: Context) -> None:
    while await write_analysis_batch(context):
        pass


async def write_analysis_batch(context: Context) -> int:
    """Analyse the highest ranked stories that are due, and return how many were saved."""
    generator = context.services.text_generator
    batch_size = MODEL_BATCH_SIZE if generator else COMPILED_BATCH_SIZE
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        stories = await list_due_stories(session, now, batch_size)
        if not stories:
            return 0
        articles = await load_story_sources(session, [story.id for story in stories])
    analyses = await asyncio.gather(
        *(analyze_story(generator, story, articles[story.id]) for story in stories)
    )
    analyses_by_id = {story.id: item for story, item in zip(stories, analyses, strict=True) if item}
    async with context.begin_transaction() as session:
        return await save_analyses(session, analyses_by_id, now)


async def list_due_stories(session: AsyncSession, now: datetime, limit: int) -> Sequence[Story]:
    has_grown = col(Story.source_count) >= col(Story.analysis_source_count) * REFRESH_GROWTH_FACTOR
    has_shrunk = col(Story.source_count) < col(Story.analysis_source_count)
    was_retitled = exists().where(
        col(StorySource.story_id) == Story.id,
        col(StorySource.retitled_at) > Story.analysis_generated_at,
        # Another worker's clock may be ahead, which would keep the story due after its rewrite.
        col(StorySource.retitled_at) <= now,
    )
    source_ids = select(func.array_agg(StorySource.id)).where(StorySource.story_id == Story.id)
    cites_removed_source = ~source_ids.scalar_subquery().bool_op("@>")(Story.analysis_source_ids)
    is_outdated = has_grown | has_shrunk | was_retitled | cites_removed_source
    is_due = col(Story.analysis).is_(None) | is_outdated
    statement = (
        select(Story)
        .where(is_story_visible(now), is_due)
        .order_by(col(Story.rank_score).desc())
        .limit(limit)
    )
    return (await session.exec(statement)).all()


async def analyze_story(
    generator: TextGenerator | None, story: Story, articles: Sequence[StorySource]
) -> Analysis | None:
    """Return None for a story whose articles were moved by a concurrent merge."""
    sources = [article for article in articles if article.duplicate_of_id is None]
    if not sources:
        return None
    compiled_fields = await asyncio.to_thread(compile_analysis, story.headline, sources)
    text = await compose_text(generator, build_analysis_request(sources), compiled_fields)
    fields, cited_indexes = renumber_citations(text.fields)
    source_ids = [sources[index].id for index in cited_indexes]
    return Analysis("\n\n".join(fields.values()), text.origin, source_ids, story.source_count)


def build_analysis_request(sources: Sequence[StorySource]) -> GenerationRequest:
    return GenerationRequest(
        name="analysis",
        instructions=(
            "Compare the reports of one news story for a professional analyst."
            " Each fact is the report of one independent source. Be neutral and specific."
        ),
        field_descriptions={
            "agreement": 'One or two sentences that start with "Sources agree".',
            "differences": "Up to three sentences on how figures, attribution or focus differ.",
        },
        facts=[
            format_fact({"Outlet": item.outlet, "Headline": item.title, "Summary": item.summary})
            for item in sources[:MAX_PROMPT_SOURCES]
        ],
    )


async def save_analyses(
    session: AsyncSession, analyses: dict[UUID, Analysis], now: datetime
) -> int:
    # A story that ingestion has locked is left for the next run, which rules out a deadlock.
    statement = select(Story).where(col(Story.id).in_(analyses)).with_for_update(skip_locked=True)
    stories = (await session.exec(statement)).all()
    for story in stories:
        analysis = analyses[story.id]
        story.analysis = analysis.markdown
        story.analysis_origin = analysis.origin
        story.analysis_source_ids = analysis.source_ids
        story.analysis_source_count = analysis.source_count
        story.analysis_generated_at = now
    if stories:
        await publish_change(session, STORIES_TOPIC)
    return len(stories)
