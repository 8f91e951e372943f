"""Counts the independent sources among the articles of a story."""

from collections import Counter
from collections.abc import Container, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from heapq import nlargest
from uuid import UUID

from tripoint.news.articles import Article
from tripoint.news.headlines import compact_text
from tripoint.news.tables import DuplicateReason
from tripoint.news.wires import AGENCY_SEPARATOR

MIN_REPRINT_WORD_COUNT = 10
"""Two newsrooms can arrive at the same shorter title by themselves."""


@dataclass(frozen=True, slots=True)
class Duplicate:
    counted_article_id: UUID
    reason: DuplicateReason


@dataclass(frozen=True, slots=True)
class SourceCount:
    independent_articles: list[Article]
    """In publication order. No two share an owner, a wire agency or their text."""
    duplicates: dict[UUID, Duplicate]
    """Every other article, by its id."""


def count_sources(articles: Iterable[Article], related_ids: Container[UUID] = ()) -> SourceCount:
    """An article in `related_ids` does not count, and is listed under the first source."""
    ordered_articles = sorted(articles, key=get_publication_order)
    independent_articles: list[Article] = []
    duplicates: dict[UUID, Duplicate] = {}
    counted_by_owner: dict[str, Article] = {}
    counted_by_group: dict[int, Article] = {}
    for article, group in zip(ordered_articles, group_reprints(ordered_articles), strict=True):
        if counted := counted_by_owner.get(article.owner_group) or counted_by_group.get(group):
            duplicates[article.id] = Duplicate(counted.id, explain_duplicate(article, counted))
        elif article.id in related_ids and independent_articles:
            duplicates[article.id] = Duplicate(independent_articles[0].id, DuplicateReason.RELATED)
        else:
            independent_articles.append(article)
            counted_by_owner[article.owner_group] = counted_by_group[group] = article
    return SourceCount(independent_articles, duplicates)


def get_publication_order(article: Article) -> tuple[datetime, UUID]:
    return article.published_at, article.id


def group_reprints(articles: Sequence[Article]) -> list[int]:
    """Return a group number for each article, by union-find on its agency and its text.

    Grouping is transitive: an uncredited copy of a credited reprint belongs to the agency too.
    """
    parents = list(range(len(articles)))

    def find_root(index: int) -> int:
        while parents[index] != index:
            index = parents[index]
        return index

    first_index_by_key: dict[str, int] = {}
    agency_counts = Counter(agency for article in articles for agency in list_agencies(article))
    for index, article in enumerate(articles):
        # A joint credit joins one agency only, or it would make two agencies one source.
        main_agencies = nlargest(1, list_agencies(article), key=lambda name: agency_counts[name])
        for key in main_agencies + list_text_keys(article):
            parents[find_root(index)] = find_root(first_index_by_key.setdefault(key, index))
    return [find_root(index) for index in range(len(articles))]


@lru_cache(maxsize=4096)
def list_text_keys(article: Article) -> list[str]:
    keys = []
    if len(article.title.split()) >= MIN_REPRINT_WORD_COUNT:
        keys.append(f"title:{compact_text(article.title)}")
    if article.summary:
        keys.append(f"text:{compact_text(article.title + article.summary)}")
    return keys


def list_agencies(article: Article) -> list[str]:
    return article.wire_agency.split(AGENCY_SEPARATOR) if article.wire_agency else []


def explain_duplicate(article: Article, counted: Article) -> DuplicateReason:
    if article.outlet == counted.outlet:
        return DuplicateReason.SAME_OUTLET
    if article.owner_group == counted.owner_group:
        return DuplicateReason.SAME_OWNER
    if set(list_agencies(article)) & set(list_agencies(counted)):
        return DuplicateReason.SAME_WIRE
    return DuplicateReason.SAME_TEXT
