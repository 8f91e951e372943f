"""Runs the news pipeline over a file of headlines, with no database."""

import codecs
from collections.abc import Iterator
from datetime import UTC, datetime
from functools import cache
from itertools import groupby
from pathlib import Path
from typing import Annotated

from publicsuffixlist import PublicSuffixList
from pydantic import AfterValidator, AwareDatetime, BaseModel, Field, ValidationError
from pydantic_core import to_json

from tripoint.ingestion.parsing import ParseError, describe_error
from tripoint.news.articles import Article, build_article
from tripoint.news.clustering.cluster import Cluster
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.pipeline import ingest_articles
from tripoint.news.clustering.sources import count_story_sources
from tripoint.news.feeds import FeedItem, parse_title
from tripoint.news.links import normalize_link
from tripoint.news.outlets import Feed, OutletKind, load_feeds
from tripoint.news.settings import DEFAULT_CATALOGUE
from tripoint.news.story_rows import build_subject_columns
from tripoint.news.visibility import STORY_LIFETIME
from tripoint.news.wires import WireDetector

LANGUAGE = "en"
NO_CATEGORY_HINT = "general"
DOCUMENTATION_DOMAINS = {"example.com", "example.net", "example.org"}
"""Nobody owns these (RFC 2606), so each of their subdomains stands for another outlet."""

load_public_suffixes = cache(PublicSuffixList)


class HeadlineRow(BaseModel, str_strip_whitespace=True, str_min_length=1):
    title: Annotated[str, AfterValidator(parse_title)]
    url: Annotated[str, AfterValidator(normalize_link)]
    outlet: Annotated[str, AfterValidator(lambda domain: domain.lower().removeprefix("www."))]
    published_at: Annotated[AwareDatetime, Field(ge=datetime.fromtimestamp(0, UTC))]


def replay_file(input_file: Path, output_file: Path) -> None:
    """Write the final state of each input row's story, in the order of the input."""
    articles = build_articles(list(read_rows(input_file)))
    lines_by_url: dict[str, bytes] = {}
    for cluster in replay_articles(StoryIndex(LANGUAGE), articles):
        line = format_story(cluster)
        lines_by_url.update({article.url: line for article in cluster.articles})
    output_file.write_bytes(b"".join(lines_by_url[article.url] for article in articles))


def read_rows(input_file: Path) -> Iterator[HeadlineRow]:
    lines = input_file.read_bytes().removeprefix(codecs.BOM_UTF8).splitlines()
    for line_number, line in enumerate(lines, start=1):
        try:
            if line.strip():
                yield HeadlineRow.model_validate_json(line)
        except ValidationError as error:
            raise ParseError(f"line {line_number}: {describe_error(error)}") from error


def build_articles(rows: list[HeadlineRow]) -> list[Article]:
    catalogue = load_feeds(DEFAULT_CATALOGUE)
    wire_detector = WireDetector(catalogue)
    feeds = {domain: find_feed(catalogue, domain) for domain in {row.outlet for row in rows}}
    return [
        build_article(
            feeds[row.outlet],
            FeedItem(row.title, row.url, row.published_at),
            wire_detector,
            fetched_at=row.published_at,
        )
        for row in rows
    ]


def find_feed(catalogue: list[Feed], domain: str) -> Feed:
    """Return the catalogue's facts about `domain`. An unlisted site is its own owner."""
    site = get_registrable_domain(domain)
    feeds = [feed for feed in catalogue if is_within_domain(domain, feed.domain)] or [
        feed for feed in catalogue if is_within_domain(feed.domain, site)
    ]
    if len({feed.category_hint for feed in feeds}) == 1:
        return feeds[0]
    if feeds:
        return feeds[0].model_copy(update={"category_hint": NO_CATEGORY_HINT})
    return Feed(
        outlet=site,
        domain=domain,
        feed_url=f"https://{domain}",
        language=LANGUAGE,
        country="ZZ",
        category_hint=NO_CATEGORY_HINT,
        owner_group=site,
        kind=OutletKind.PRIVATE,
    )


def get_registrable_domain(host: str) -> str:
    """Return "daily.co.uk" for "m.daily.co.uk"."""
    domain = load_public_suffixes().privatesuffix(host)
    return host if domain is None or domain in DOCUMENTATION_DOMAINS else domain


def is_within_domain(host: str, domain: str) -> bool:
    return host == domain or host.endswith(f".{domain}")


def replay_articles(index: StoryIndex, articles: list[Article]) -> Iterator[Cluster]:
    """Ingest `articles` as hourly polls would, and yield each story once it is final."""
    evicted_urls: set[str] = set()
    ordered_articles = sorted(articles, key=lambda article: (article.published_at, article.url))
    for _, group in groupby(ordered_articles, key=get_epoch_hour):
        batch = list(group)
        now = batch[-1].published_at
        for cluster in index.evict_clusters(now - STORY_LIFETIME):
            evicted_urls.update(article.url for article in cluster.articles)
            yield cluster
        ingest_articles(index, [item for item in batch if item.url not in evicted_urls], now)
    yield from index.clusters.values()


def get_epoch_hour(article: Article) -> float:
    return article.published_at.timestamp() // 3600


def format_story(cluster: Cluster) -> bytes:
    articles = count_story_sources(cluster).independent_articles
    subject = build_subject_columns(articles)
    prediction = {
        # Story ids are random, so the first article's id makes the output reproducible.
        "story_id": articles[0].id,
        "verified": cluster.is_verified,
        **{name: subject[name] for name in ("category", "country_code", "location_name")},
    }
    return to_json(prediction) + b"\n"
