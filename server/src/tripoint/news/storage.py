"""Clusters fetched articles and writes the stories that changed."""

import asyncio
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.live.changes import publish_changes
from tripoint.news.articles import Article
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.pipeline import ingest_articles
from tripoint.news.replica import open_replica
from tripoint.news.story_rows import Row, build_story_rows
from tripoint.news.tables import ClusteringState, Story, StorySource
from tripoint.news.visibility import STORIES_TOPIC, is_story_corroborated

STORY_TOPICS = [STORIES_TOPIC, "layer:verified_news"]


async def store_articles(
    context: Context, session: AsyncSession, language: str, articles: Sequence[Article]
) -> None:
    async with open_replica(context, session, language) as replica:
        articles = await exclude_evicted_articles(session, replica.index, articles)
        now = context.services.clock.now()
        story_ids = await asyncio.to_thread(ingest_articles, replica.index, articles, now)
        if not story_ids:
            return
        replica.unconfirmed_ids = story_ids
        was_corroborated = await has_corroborated_story(session, story_ids)
        await write_stories(session, replica.index, story_ids, replica.revision + 1)
        if was_corroborated or await has_corroborated_story(session, story_ids):
            await publish_changes(session, STORY_TOPICS)


async def exclude_evicted_articles(
    session: AsyncSession, index: StoryIndex, articles: Sequence[Article]
) -> list[Article]:
    """Drop stored articles that have left the index. An undated one would otherwise seem new."""
    unindexed = [article for article in articles if index.find_cluster(article) is None]
    rows = await session.exec(
        select(StorySource.id, StorySource.url).where(
            col(StorySource.id).in_([article.id for article in unindexed])
            | col(StorySource.url).in_([article.url for article in unindexed])
        )
    )
    stored_keys = {key for row in rows for key in row}
    return [article for article in articles if stored_keys.isdisjoint((article.id, article.url))]


async def has_corroborated_story(session: AsyncSession, story_ids: Collection[UUID]) -> bool:
    statement = select(Story.id).where(col(Story.id).in_(story_ids), is_story_corroborated())
    return await session.scalar(statement.limit(1)) is not None


async def write_stories(
    session: AsyncSession, index: StoryIndex, story_ids: set[UUID], revision: int
) -> None:
    """Upsert those of `story_ids` that are in `index`, and delete the others."""
    clusters = [index.clusters[story_id] for story_id in story_ids if story_id in index.clusters]
    removed_ids = story_ids - {cluster.id for cluster in clusters}
    stories = await asyncio.to_thread(
        lambda: [build_story_rows(cluster, index.language) for cluster in clusters]
    )
    await upsert_rows(session, Story, [rows.story | {"revision": revision} for rows in stories])
    await upsert_rows(session, StorySource, [row for rows in stories for row in rows.sources])
    await session.exec(delete(Story).where(col(Story.id).in_(removed_ids)))
    await session.merge(ClusteringState(language=index.language, revision=revision))


async def upsert_rows(session: AsyncSession, table: type[SQLModel], rows: list[Row]) -> None:
    statement = insert(table)
    assignments = {name: statement.excluded[name] for name in rows[0] if name != "id"}
    statement = statement.on_conflict_do_update(index_elements=["id"], set_=assignments)
    # Without render_nulls, SQLAlchemy sends one statement per run of rows with the same NULLs.
    await session.exec(statement.execution_options(render_nulls=True), params=rows)
