"""Topics name what a transaction changed. They invalidate caches and reach /live clients."""

from collections.abc import Iterable
from typing import cast

from sqlmodel import ARRAY, Text, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

NOTIFY_CHANNEL = "tripoint_changes"

ALL_TOPICS = "all"
"""Sent to clients when notifications may have been missed."""

PRIVATE_TOPIC_PREFIX = "private:"
"""Marks topics that invalidate caches and are never sent to clients."""


async def publish_change(session: AsyncSession, topic: str) -> None:
    """Announce `topic` to every process when the transaction commits."""
    await publish_changes(session, [topic])


async def publish_changes(session: AsyncSession, topics: Iterable[str]) -> None:
    published_topics = get_published_topics(session)
    new_topics = sorted(set(topics) - published_topics)
    if new_topics:
        published_topics.update(new_topics)
        each_topic = func.unnest(literal(new_topics, ARRAY(Text)))
        await session.exec(select(func.pg_notify(NOTIFY_CHANNEL, each_topic)))


def get_published_topics(session: AsyncSession) -> set[str]:
    return cast(set[str], session.info.setdefault("published_topics", set()))
