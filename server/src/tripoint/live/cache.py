"""A bounded per-process cache whose entries end by topic or by time."""

import asyncio
import sys
from collections.abc import Awaitable, Callable, Collection, Hashable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar, cast

from cachetools import LRUCache

from tripoint.clock import Clock

MAX_CACHE_BYTES = 64 * 1024 * 1024
ENTRY_OVERHEAD_BYTES = 2048
"""Charged for the key and bookkeeping, which also bounds the entry count."""

ValueT = TypeVar("ValueT")


@dataclass(frozen=True, slots=True)
class CacheEntry:
    value: object
    topics: frozenset[str]
    expires_at: datetime


@dataclass(frozen=True, slots=True)
class PendingBuild:
    task: asyncio.Task[object]
    topics: frozenset[str]


def measure_entry(entry: CacheEntry) -> int:
    return ENTRY_OVERHEAD_BYTES + sys.getsizeof(entry.value)


class EntryStore(LRUCache[Hashable, CacheEntry]):
    """Indexes its keys by topic, so that an invalidation does not scan every cached session."""

    def __init__(self, max_bytes: int) -> None:
        super().__init__(max_bytes, measure_entry)
        self.keys_by_topic: dict[str, set[Hashable]] = {}

    def add_entry(self, key: Hashable, entry: CacheEntry) -> None:
        self.pop(key, None)
        self[key] = entry
        for topic in entry.topics:
            self.keys_by_topic.setdefault(topic, set()).add(key)

    def delete_topic(self, topic: str) -> None:
        for key in list(self.keys_by_topic.get(topic, ())):
            del self[key]

    def clear(self) -> None:
        super().clear()
        self.keys_by_topic.clear()

    def __delitem__(self, key: Hashable) -> None:
        """LRUCache also calls this to evict an entry."""
        for topic in self[key].topics:
            self.keys_by_topic[topic].remove(key)
            if not self.keys_by_topic[topic]:
                del self.keys_by_topic[topic]
        super().__delitem__(key)


class TopicCache:
    def __init__(self, clock: Clock, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._clock = clock
        self._entries = EntryStore(max_bytes)
        self._pending: dict[Hashable, PendingBuild] = {}

    def find_value(self, key: Hashable) -> object | None:
        entry = self._entries.get(key)
        return entry.value if entry and self._clock.now() < entry.expires_at else None

    async def get_or_build(
        self,
        key: Hashable,
        topics: Collection[str],
        ttl: timedelta,
        build: Callable[[], Awaitable[ValueT]],
    ) -> ValueT:
        """Return the value of `key`. Concurrent misses share one call of `build`."""
        if (value := self.find_value(key)) is not None:
            return cast(ValueT, value)
        if key not in self._pending:
            task = asyncio.create_task(self._build_entry(key, ttl, build))
            self._pending[key] = PendingBuild(task, frozenset(topics))
        # The shield keeps one cancelled request from cancelling the build for the others.
        return cast(ValueT, await asyncio.shield(self._pending[key].task))

    def invalidate_topics(self, topics: Collection[str]) -> None:
        for topic in topics:
            self._entries.delete_topic(topic)
        for key, pending in list(self._pending.items()):
            if not pending.topics.isdisjoint(topics):
                del self._pending[key]

    def clear(self) -> None:
        self._entries.clear()
        self._pending.clear()

    async def _build_entry(
        self, key: Hashable, ttl: timedelta, build: Callable[[], Awaitable[object]]
    ) -> object:
        try:
            value = await build()
            if self._is_current_build(key):
                expires_at = self._clock.now() + ttl
                entry = CacheEntry(value, self._pending[key].topics, expires_at)
                self._entries.add_entry(key, entry)
            return value
        finally:
            if self._is_current_build(key):
                del self._pending[key]

    def _is_current_build(self, key: Hashable) -> bool:
        """Return False if `key` was invalidated while the running task was building it."""
        pending = self._pending.get(key)
        return pending is not None and pending.task is asyncio.current_task()
