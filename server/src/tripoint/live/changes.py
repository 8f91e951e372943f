"""Topics name what a transaction changed. They invalidate caches and reach /live clients."""

from typing import cast

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

NOTIFY_CHANNEL = "tripoint_changes"

ALL_TOPICS = "all"
"""Sent to clients when notifications may have been missed."""

PRIVATE_TOPIC_PREFIX = "private:"
"""Marks topics that invalidate caches and are never sent to clients."""


async def publish_change(session: AsyncSession, topic: str) -> None:
    """Announce `topic` to every process when the transaction commits."""
    published_topics = get_published_topics(session)
    if topic not in published_topics:
        published_topics.add(topic)
        await session.exec(select(func.pg_notify(NOTIFY_CHANNEL, topic)))


def get_published_topics(session: AsyncSession) -> set[str]:
    return cast(set[str], session.info.setdefault("published_topics", set()))
