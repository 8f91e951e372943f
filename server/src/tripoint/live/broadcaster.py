"""Fans topics out to the connected /live clients of this process."""

import asyncio
from collections.abc import Awaitable, Callable, Collection, Iterator
from contextlib import contextmanager

from tripoint.context import Context

TopicSender = Callable[[list[str]], Awaitable[None]]


class Subscription:
    """Collects topics into a set, so that a slow client receives each name once."""

    def __init__(self, send_topics: TopicSender) -> None:
        self._send_topics = send_topics
        self._topics: set[str] = set()
        self._task: asyncio.Task[None] | None = None
        """Exists only while there is something to send, so that an idle socket stays small."""

    def add_topics(self, topics: Collection[str]) -> None:
        self._topics.update(topics)
        if self._task is None:
            self._task = asyncio.create_task(self._flush_topics())

    def cancel_sending(self) -> None:
        if self._task is not None:
            self._task.cancel()

    async def _flush_topics(self) -> None:
        while topics := sorted(self._topics):
            self._topics.clear()
            await self._send_topics(topics)
        self._task = None


class Broadcaster:
    def __init__(self) -> None:
        self._subscriptions: set[Subscription] = set()

    @contextmanager
    def open_subscription(self, send_topics: TopicSender) -> Iterator[None]:
        subscription = Subscription(send_topics)
        self._subscriptions.add(subscription)
        try:
            yield
        finally:
            self._subscriptions.remove(subscription)
            subscription.cancel_sending()

    def broadcast_topics(self, topics: Collection[str]) -> None:
        for subscription in self._subscriptions:
            subscription.add_topics(topics)


def create_broadcaster(_: Context) -> Broadcaster:
    return Broadcaster()


def get_broadcaster(context: Context) -> Broadcaster:
    return context.get_singleton(create_broadcaster)
