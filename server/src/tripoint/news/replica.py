"""Keeps a worker's in-memory story index equal to the database."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.database import acquire_transaction_lock
from tripoint.news.articles import Article
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.story_rows import ARTICLE_FIELD_NAMES, restore_cluster
from tripoint.news.tables import ClusteringState, Story, StorySource
from tripoint.news.visibility import STORY_LIFETIME

BATCH_SIZE = 1000


@dataclass
class IndexReplica:
    index: StoryIndex
    revision: int = 0
    """The committed ClusteringState revision that `index` reflects."""
    unconfirmed_ids: set[UUID] = field(default_factory=set)
    """Stories changed by this process's last transaction, which may have been rolled back."""


@dataclass
class ReplicaRegistry:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    replicas: dict[str, IndexReplica] = field(default_factory=dict)


def create_replica_registry(_: Context) -> ReplicaRegistry:
    return ReplicaRegistry()


@asynccontextmanager
async def open_replica(
    context: Context, session: AsyncSession, language: str
) -> AsyncIterator[IndexReplica]:
    """Yield the up-to-date replica. No other transaction clusters until `session` ends."""
    registry = context.get_singleton(create_replica_registry)
    async with registry.lock:
        await lock_stories(session)
        # A replica is put back only after success, so an exception causes a full rebuild.
        replica = registry.replicas.pop(language, None) or IndexReplica(StoryIndex(language))
        await refresh_replica(session, replica, context.services.clock.now() - STORY_LIFETIME)
        yield replica
        registry.replicas[language] = replica


async def lock_stories(session: AsyncSession) -> None:
    """Serialise the transactions that write several stories, which could otherwise deadlock."""
    await acquire_transaction_lock(session, "news:stories")


async def refresh_replica(session: AsyncSession, replica: IndexReplica, cutoff: datetime) -> None:
    """Reload the stories that any worker has written since the previous refresh."""
    index = replica.index
    index.evict_clusters(cutoff)
    for story_id in replica.unconfirmed_ids & index.clusters.keys():
        index.remove_cluster(index.clusters[story_id])
    is_changed = (col(Story.revision) > replica.revision) | col(Story.id).in_(
        replica.unconfirmed_ids
    )
    is_due = (col(Story.language) == index.language) & (col(Story.last_seen) > cutoff) & is_changed
    if stories := (await session.exec(select(Story).where(is_due))).all():
        articles_by_story = await load_articles(session, is_due)
        await asyncio.to_thread(restore_clusters, index, stories, articles_by_story)
    state = await session.get(ClusteringState, index.language)
    replica.revision = state.revision if state else 0
    replica.unconfirmed_ids = set()


async def load_articles(
    session: AsyncSession, story_condition: ColumnElement[bool]
) -> dict[UUID, list[Article]]:
    """Read columns in batches, since ORM objects for a whole index would outweigh the index."""
    columns = [getattr(StorySource, name) for name in ["story_id", *ARTICLE_FIELD_NAMES]]
    result = await session.stream(select(*columns).join(Story).where(story_condition))
    articles_by_story: dict[UUID, list[Article]] = defaultdict(list)
    async for batch in result.yield_per(BATCH_SIZE).partitions():
        for story_id, *values in batch:
            articles_by_story[story_id].append(Article(*values))
    return articles_by_story


def restore_clusters(
    index: StoryIndex, stories: Iterable[Story], articles_by_story: Mapping[UUID, list[Article]]
) -> None:
    clusters = [restore_cluster(story, articles_by_story[story.id]) for story in stories]
    # Looking up by article also finds the stories that another worker has merged away.
    for article in (article for cluster in clusters for article in cluster.articles):
        if outdated_cluster := index.find_cluster(article):
            index.remove_cluster(outdated_cluster)
    for cluster in clusters:
        index.add_cluster(cluster)
