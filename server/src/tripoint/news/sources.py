"""Each feed of the catalogue, as a source for the shared poller."""

import asyncio
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.ingestion.parsing import ParseResult
from tripoint.ingestion.source import Source
from tripoint.news.articles import Article, build_article
from tripoint.news.feeds import FeedItem, parse_feed
from tripoint.news.outlets import Feed, load_feeds
from tripoint.news.settings import NewsSettings
from tripoint.news.storage import store_articles
from tripoint.news.wires import WireDetector

BUSY_POLL_INTERVAL = timedelta(minutes=2)
QUIET_POLL_INTERVAL = timedelta(minutes=30)
IDLE_TIME_DIVISOR = 60
"""Between the two limits, each hour without a new item adds a minute to the poll interval."""
STALE_AFTER = timedelta(days=7)
MAX_ARTICLES_PER_POLL = 1000
"""Bounds how long one feed can hold the clustering lock."""

FILE_PARSERS: dict[str, Callable[[bytes], ParseResult[Any]]] = {"news-feeds": parse_feed}


@dataclass(frozen=True, kw_only=True)
class NewsFeedSource(Source[FeedItem]):
    feed: Feed
    wire_detector: WireDetector

    def parse_body(self, body: bytes) -> ParseResult[FeedItem]:
        return parse_feed(body)

    async def store_records(
        self, context: Context, session: AsyncSession, result: ParseResult[FeedItem]
    ) -> None:
        now = context.services.clock.now()
        articles = await asyncio.to_thread(self.build_articles, result.records, now)
        await store_articles(context, session, self.feed.language, articles)

    def build_articles(self, items: Iterable[FeedItem], now: datetime) -> list[Article]:
        """Return the newest articles, oldest first, with one version of a repeated item."""
        articles = [build_article(self.feed, item, self.wire_detector, now) for item in items]
        articles.sort(key=lambda article: article.published_at)
        articles_by_url = {article.url: article for article in articles[-MAX_ARTICLES_PER_POLL:]}
        return list({article.id: article for article in articles_by_url.values()}.values())

    def get_record_time(self, record: FeedItem) -> datetime | None:
        return record.published_at

    def get_poll_interval(self, newest_record_at: datetime | None, now: datetime) -> timedelta:
        idle_time = now - (newest_record_at or now)
        return min(max(idle_time / IDLE_TIME_DIVISOR, self.poll_interval), QUIET_POLL_INTERVAL)


def build_sources(settings: NewsSettings) -> list[Source[Any]]:
    feeds = load_feeds(settings.news_catalogue)
    wire_detector = WireDetector(feeds)
    return [
        NewsFeedSource(
            id=feed.source_id,
            url=feed.feed_url,
            poll_interval=BUSY_POLL_INTERVAL,
            stale_after=STALE_AFTER,
            feed=feed,
            wire_detector=wire_detector,
        )
        for feed in feeds
        if feed.language in settings.news_languages
    ]
