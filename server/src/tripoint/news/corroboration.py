"""Counts the independent sources of a story and decides whether they verify it."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from tripoint.news.articles import Article
from tripoint.news.headlines import compact_text
from tripoint.news.tables import DuplicateReason

MIN_SOURCE_COUNT = 3
CORROBORATION_WINDOW = timedelta(hours=24)

MIN_REPRINT_WORD_COUNT = 10
"""Two newsrooms can arrive at the same shorter title by themselves."""


@dataclass(frozen=True, slots=True)
class Duplicate:
    counted_article_id: UUID
    reason: DuplicateReason


@dataclass(frozen=True, slots=True)
class Corroboration:
    independent_articles: list[Article]
    """In publication order. No two share an owner, a wire agency or their text."""
    duplicates: dict[UUID, Duplicate]
    """Every other article, by its id."""
    verifying_article: Article | None


def assess_corroboration(articles: Iterable[Article]) -> Corroboration:
    ordered_articles = sorted(articles, key=lambda article: (article.published_at, article.id))
    independent_articles: list[Article] = []
    duplicates: dict[UUID, Duplicate] = {}
    counted_by_owner: dict[str, Article] = {}
    counted_by_group: dict[int, Article] = {}
    for article, group in zip(ordered_articles, group_reprints(ordered_articles), strict=True):
        if counted := counted_by_owner.get(article.owner_group) or counted_by_group.get(group):
            duplicates[article.id] = Duplicate(counted.id, explain_duplicate(article, counted))
        else:
            independent_articles.append(article)
            counted_by_owner[article.owner_group] = counted_by_group[group] = article
    return Corroboration(
        independent_articles, duplicates, find_verifying_article(independent_articles)
    )


def group_reprints(articles: Sequence[Article]) -> list[int]:
    """Return a group number for each article, by union-find on the reprint keys.

    Grouping is transitive: an uncredited copy of a credited reprint belongs to the agency too.
    """
    parents = list(range(len(articles)))

    def find_root(index: int) -> int:
        while parents[index] != index:
            index = parents[index]
        return index

    first_index_by_key: dict[str, int] = {}
    for index, article in enumerate(articles):
        for key in list_reprint_keys(article):
            parents[find_root(index)] = find_root(first_index_by_key.setdefault(key, index))
    return [find_root(index) for index in range(len(articles))]


def list_reprint_keys(article: Article) -> list[str]:
    keys = [f"wire:{article.wire_agency}"] if article.wire_agency else []
    if len(article.title.split()) >= MIN_REPRINT_WORD_COUNT:
        keys.append(f"title:{compact_text(article.title)}")
    if article.summary:
        keys.append(f"text:{compact_text(article.title + article.summary)}")
    return keys


def explain_duplicate(article: Article, counted: Article) -> DuplicateReason:
    if article.outlet == counted.outlet:
        return DuplicateReason.SAME_OUTLET
    if article.owner_group == counted.owner_group:
        return DuplicateReason.SAME_OWNER
    if article.wire_agency and article.wire_agency == counted.wire_agency:
        return DuplicateReason.SAME_WIRE
    return DuplicateReason.SAME_TEXT


def find_verifying_article(independent_articles: Sequence[Article]) -> Article | None:
    """Return the first article that completes MIN_SOURCE_COUNT sources within the window."""
    later_articles = independent_articles[MIN_SOURCE_COUNT - 1 :]
    for earliest, latest in zip(independent_articles, later_articles, strict=False):
        if latest.published_at - earliest.published_at <= CORROBORATION_WINDOW:
            return latest
    return None
