"""Fans topics out to the connected /live clients of this process."""

import asyncio
from collections.abc import Collection, Iterator
from contextlib import contextmanager

from tripoint.context import Context


class Subscription:
    """Collects topics into a set, so that a slow client receives each name once."""

    def __init__(self) -> None:
        self._topics: set[str] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Collection[str]) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def receive_topics(self) -> list[str]:
        await self._has_topics.wait()
        topics = sorted(self._topics)
        self._topics.clear()
        self._has_topics.clear()
        return topics


class Broadcaster:
    def __init__(self) -> None:
        self._subscriptions: set[Subscription] = set()

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    def broadcast_topics(self, topics: Collection[str]) -> None:
        for subscription in self._subscriptions:
            subscription.add_topics(topics)


def create_broadcaster(_: Context) -> Broadcaster:
    return Broadcaster()


def get_broadcaster(context: Context) -> Broadcaster:
    return context.get_singleton(create_broadcaster)
