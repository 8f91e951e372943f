"""Builds articles and feeds, and passes them through the news pipeline."""

from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import UUID

from tripoint.news.articles import Article
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.pipeline import ingest_articles
from tripoint.news.clustering.thresholds import BUSY_CLUSTER_COUNT
from tripoint.news.outlets import Feed
from tripoint.news.storage import store_articles

NOW = datetime(2027, 1, 8, 12, 0, tzinfo=UTC)

FERRY_TITLES = [
    "Ferry sinking kills 4 off Lombok",
    "4 dead after ferry sinks off Lombok",
    "Lombok ferry sinks, leaving 4 dead",
]

PAYMENT_TITLES = [
    "Novex Play Store accepts wallet payments for apps",
    "Wallet payments for apps accepted by Novex Play Store",
    "Novex Play Store adds wallet payments for apps",
]
RELATED_TITLE = "Novex Play Store hosts rival apps"

LOOSE_TITLE = (
    "Lombok ferry sinking: grieving relatives blame operator, inspectors, harbour rules, greed"
)

_article_numbers = count(1)


def build_test_article(title=FERRY_TITLES[0], *, age_hours=0, **overrides):
    """Return an article of a new outlet. Among equal times, the first built is ordered first."""
    number = next(_article_numbers)
    fields = {
        "id": UUID(int=number),
        "outlet": f"Outlet {number}",
        "owner_group": f"owner-{number}",
        "country_code": "GB",
        "is_state_owned": False,
        "category_hint": "general",
        "url": f"https://outlet-{number}.example/article",
        "title": title,
        "summary": "",
        "wire_agency": None,
        "published_at": NOW - timedelta(hours=age_hours),
    }
    return Article(**(fields | overrides))


def build_test_articles(titles, **overrides):
    return [build_test_article(title, **overrides) for title in titles]


def build_feed(**overrides):
    fields = {
        "outlet": "Meridian Post",
        "domain": "meridian.example",
        "feed_url": "https://meridian.example/feed",
        "language": "en",
        "country": "US",
        "category_hint": "general",
        "owner_group": "meridian",
        "kind": "private",
    }
    return Feed(**(fields | overrides))


def build_rss(*items):
    body = "".join(f"<item>{item}</item>" for item in items)
    return f'<?xml version="1.0"?><rss version="2.0"><channel>{body}</channel></rss>'.encode()


def cluster_articles(articles, language="en"):
    """Ingest each article at its publication time, and return the clusters."""
    index = StoryIndex(language)
    for article in articles:
        ingest_articles(index, [article], article.published_at)
    return list(index.clusters.values())


def list_busy_stories(articles):
    """Return the stories that `articles` verify among as much other news as a busy index holds."""
    other_news = build_test_articles(["Unrelated item"] * BUSY_CLUSTER_COUNT)
    return [item for item in cluster_articles([*other_news, *articles]) if item.is_verified]


async def commit_articles(context, articles, language="en"):
    async with context.begin_transaction() as session:
        await store_articles(context, session, language, articles)
