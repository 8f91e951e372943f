"""Gives a new development database a past week, which is older than anything the feeds list."""

from dataclasses import replace
from datetime import datetime, timedelta
from http import HTTPStatus
from pathlib import Path

from fastapi import APIRouter

from dev.clock import FixedClock
from tripoint.briefs.analysis.writing import write_due_analyses
from tripoint.briefs.editions import BriefKind, get_current_edition
from tripoint.briefs.gathering import has_stories_before
from tripoint.context import open_context
from tripoint.dependencies import ContextDependency
from tripoint.news.articles import Article, build_article
from tripoint.news.feeds import FeedItem
from tripoint.news.outlets import Feed, load_feeds
from tripoint.news.storage import store_articles
from tripoint.news.wires import WireDetector
from tripoint.services import Services
from tripoint.settings import Settings

HEADLINES_FILE = Path(__file__).with_name("past_headlines.txt")
DAY_COUNT = 3
"""Only the start of the week is filled, so that its stories have left the feed by Monday."""

router = APIRouter()


@router.post("/past-week", status_code=HTTPStatus.NO_CONTENT)
async def create_past_week(context: ContextDependency) -> None:
    await ingest_past_week(context.settings, context.services)


async def ingest_past_week(settings: Settings, services: Services) -> None:
    week = get_current_edition(BriefKind.WEEKLY, services.clock.now())
    clock = FixedClock(week.starts_at + timedelta(hours=8))
    headlines = HEADLINES_FILE.read_text().splitlines()
    feeds = load_feeds(settings.news_catalogue)
    async with open_context(
        settings, replace(services, clock=clock, text_generator=None)
    ) as context:
        async with context.begin_transaction() as session:
            if await has_stories_before(session, week.starts_at + timedelta(days=DAY_COUNT)):
                return
        for day_index in range(DAY_COUNT):
            articles = build_articles(headlines[day_index::DAY_COUNT], feeds, clock.now())
            async with context.begin_transaction() as session:
                await store_articles(context, session, "en", articles)
            await write_due_analyses(context)
            clock.advance_time(timedelta(days=1))


def build_articles(headlines: list[str], feeds: list[Feed], time: datetime) -> list[Article]:
    wire_detector = WireDetector(feeds)
    independent_feeds = list({feed.owner_group: feed for feed in feeds}.values())
    return [
        build_article(
            feed,
            FeedItem(headline, f"https://{feed.domain}/{time:%Y-%m-%d}/{index}", time),
            wire_detector,
            time,
        )
        for index, headline in enumerate(headlines)
        for feed in independent_feeds[: 9 - index % 6]
    ]
