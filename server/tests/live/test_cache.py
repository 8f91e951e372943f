import asyncio
import itertools
from datetime import timedelta

import pytest

from tripoint.live.cache import ENTRY_OVERHEAD_BYTES, CacheEntry, EntryStore, TopicCache

TTL = timedelta(minutes=1)


@pytest.fixture
def cache(clock):
    return TopicCache(clock, max_bytes=3 * ENTRY_OVERHEAD_BYTES)


@pytest.fixture
def get_build_number(cache):
    """Reads a key whose value is the number of the build that produced it."""
    counter = itertools.count(1)

    async def build_value():
        await asyncio.sleep(0)
        return next(counter)

    return lambda key="key": cache.get_or_build(key, ["stories"], TTL, build_value)


async def test_value_is_reused(get_build_number):
    await get_build_number()

    assert await get_build_number() == 1


async def test_concurrent_misses_share_one_build(get_build_number):
    assert await asyncio.gather(get_build_number(), get_build_number()) == [1, 1]


async def test_entry_expires(get_build_number, clock):
    await get_build_number()

    clock.advance_time(TTL)

    assert await get_build_number() == 2


@pytest.mark.parametrize(("topic", "expected_build_number"), [("stories", 2), ("aircraft", 1)])
async def test_entry_is_invalidated_by_its_own_topic(
    cache, get_build_number, topic, expected_build_number
):
    await get_build_number()

    cache.invalidate_topics([topic])

    assert await get_build_number() == expected_build_number


async def test_value_built_across_an_invalidation_is_not_kept(cache, get_build_number):
    async def build_stale_value():
        cache.invalidate_topics(["stories"])
        return "stale"

    await cache.get_or_build("key", ["stories"], TTL, build_stale_value)

    assert await get_build_number() == 1


async def test_failed_build_is_not_kept(cache, get_build_number):
    async def raise_error():
        raise RuntimeError("build failed")

    with pytest.raises(RuntimeError):
        await cache.get_or_build("key", ["stories"], TTL, raise_error)

    assert await get_build_number() == 1


async def test_least_recently_used_entry_is_evicted(get_build_number):
    for key in ("first", "second", "third"):
        await get_build_number(key)

    assert await get_build_number("first") == 4


async def test_invalidation_of_another_topic_keeps_the_eviction_order(cache, get_build_number):
    for key in ("first", "second", "first"):
        await get_build_number(key)

    cache.invalidate_topics(["aircraft"])
    await get_build_number("third")

    assert await get_build_number("first") == 1


def test_evicted_entry_leaves_the_topic_index(clock):
    store = EntryStore(max_bytes=3 * ENTRY_OVERHEAD_BYTES)

    for topic in ("first", "second", "third"):
        store.add_entry(topic, CacheEntry(None, frozenset([topic]), clock.now()))

    assert store.keys_by_topic.keys() == {"second", "third"}
