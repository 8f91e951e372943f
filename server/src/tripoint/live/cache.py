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


class TopicCache:
    def __init__(self, clock: Clock, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._clock = clock
        self._entries: LRUCache[Hashable, CacheEntry] = LRUCache(max_bytes, measure_entry)
        self._pending: dict[Hashable, PendingBuild] = {}

    async def get_or_build(
        self,
        key: Hashable,
        topics: Collection[str],
        ttl: timedelta,
        build: Callable[[], Awaitable[ValueT]],
    ) -> ValueT:
        """Return the value of `key`. Concurrent misses share one call of `build`."""
        entry = self._entries.get(key)
        if entry is not None and self._clock.now() < entry.expires_at:
            return cast(ValueT, entry.value)
        if key not in self._pending:
            task = asyncio.create_task(self._build_entry(key, ttl, build))
            self._pending[key] = PendingBuild(task, frozenset(topics))
        # The shield keeps one cancelled request from cancelling the build for the others.
        return cast(ValueT, await asyncio.shield(self._pending[key].task))

    def invalidate_topics(self, topics: Collection[str]) -> None:
        if not topics:
            return
        for store in (self._entries, self._pending):
            stale_keys = [key for key, item in store.items() if not item.topics.isdisjoint(topics)]
            for key in stale_keys:
                del store[key]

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
                self._entries[key] = CacheEntry(value, self._pending[key].topics, expires_at)
            return value
        finally:
            if self._is_current_build(key):
                del self._pending[key]

    def _is_current_build(self, key: Hashable) -> bool:
        """Return False if `key` was invalidated while the running task was building it."""
        pending = self._pending.get(key)
        return pending is not None and pending.task is asyncio.current_task()
