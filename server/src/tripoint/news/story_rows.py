"""Converts between clusters and the rows that store them."""

from dataclasses import dataclass, fields
from typing import Any

from tripoint.geography.locator import locate_story
from tripoint.news.articles import Article
from tripoint.news.categories import classify_story
from tripoint.news.clustering.cluster import Cluster
from tripoint.news.clustering.pipeline import build_member
from tripoint.news.clustering.quorum import MIN_SOURCE_COUNT
from tripoint.news.clustering.representative import choose_headline
from tripoint.news.clustering.sources import count_story_sources
from tripoint.news.independence import Duplicate, count_sources
from tripoint.news.ranking import compute_rank_score
from tripoint.news.search import build_search_text
from tripoint.news.tables import Story, StoryStatus

ARTICLE_FIELD_NAMES = [field.name for field in fields(Article)]

Row = dict[str, Any]


@dataclass(frozen=True)
class StoryRows:
    story: Row
    """The Story columns that derive from the articles. The analysis is not among them."""
    sources: list[Row]


def build_story_rows(cluster: Cluster, language: str) -> StoryRows:
    source_count = count_story_sources(cluster)
    subject_columns = build_subject_columns(source_count.independent_articles)
    titles = [article.title for article in cluster.articles]
    story = {
        "id": cluster.id,
        "merged_ids": list(cluster.merged_ids),
        "language": language,
        "headline": choose_headline(cluster),
        "first_seen": cluster.first_seen,
        "last_seen": cluster.last_seen,
        "search_text": build_search_text([*titles, subject_columns["location_name"] or ""]),
        **build_corroboration_columns(cluster, source_count.independent_articles),
        **subject_columns,
    }
    sources = [
        build_source_row(cluster, article, source_count.duplicates.get(article.id))
        for article in cluster.articles
    ]
    return StoryRows(story, sources)


def build_corroboration_columns(cluster: Cluster, independent_articles: list[Article]) -> Row:
    source_times = [article.published_at for article in independent_articles]
    verifying_article = independent_articles[MIN_SOURCE_COUNT - 1] if cluster.is_verified else None
    return {
        "status": StoryStatus.VERIFIED if verifying_article else StoryStatus.PENDING,
        "source_count": len(source_times),
        "source_times": source_times,
        "rank_score": compute_rank_score(source_times),
        "verified_at": verifying_article and verifying_article.published_at,
        "verifying_source_id": verifying_article and verifying_article.id,
    }


def build_subject_columns(articles: list[Article]) -> Row:
    titles = [article.title for article in articles]
    hints = [article.category_hint for article in articles]
    geography = locate_story(titles)
    pin = geography.pin
    return {
        "category": classify_story(titles, hints, [article.url for article in articles]),
        "location_name": pin and pin.name,
        "latitude": pin and pin.latitude,
        "longitude": pin and pin.longitude,
        "country_code": pin and pin.country_code,
        "is_location_approximate": pin is not None and pin.is_approximate,
        "region_ids": [region_id.value for region_id in geography.region_ids],
    }


def build_source_row(cluster: Cluster, article: Article, duplicate: Duplicate | None) -> Row:
    return {
        **get_article_fields(article),
        "story_id": cluster.id,
        "duplicate_of_id": duplicate and duplicate.counted_article_id,
        "duplicate_reason": duplicate and duplicate.reason,
    }


def restore_cluster(story: Story, articles: list[Article]) -> Cluster:
    members = [build_member(article, story.language) for article in articles]
    quorum = count_sources(articles).independent_articles[:MIN_SOURCE_COUNT]
    quorum_ids = frozenset(article.id for article in quorum if story.verified_at)
    return Cluster(story.id, members, story.merged_ids, quorum_ids)


def get_article_fields(article: Article) -> Row:
    return {name: getattr(article, name) for name in ARTICLE_FIELD_NAMES}
