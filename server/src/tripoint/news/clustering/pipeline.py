"""Adds articles to the index. The worker and `replay-headlines` both call `ingest_articles`."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import datetime
from uuid import UUID, uuid4

from tripoint.news.articles import Article
from tripoint.news.clustering.cluster import Cluster, Member
from tripoint.news.clustering.conflicts import has_conflict
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.matching import MATCH_WINDOW, can_merge, find_matches, is_overlapping
from tripoint.news.clustering.terms import Terms, extract_terms
from tripoint.news.corroboration import assess_corroboration
from tripoint.news.visibility import STORY_LIFETIME

MAX_ARTICLE_AGE = STORY_LIFETIME - MATCH_WINDOW
"""The index holds the unexpired stories, and an older article could belong to an expired one."""


def ingest_articles(index: StoryIndex, articles: Iterable[Article], now: datetime) -> set[UUID]:
    """Return the ids of the stories that were created, changed or removed."""
    changed_ids: set[UUID] = set()
    for article in articles:
        if cluster := index.find_cluster(article):
            changed_ids |= retitle_article(index, cluster, article, now)
        elif now - article.published_at <= MAX_ARTICLE_AGE:
            changed_ids |= add_member(index, build_member(article, index.language))
    return changed_ids


def build_member(article: Article, language: str) -> Member:
    return Member(article, extract_terms(article.title, language))


def add_member(index: StoryIndex, member: Member) -> set[UUID]:
    """Join `member` to its best match, then merge each other match that resembles the result."""
    cluster = Cluster(uuid4(), [member])
    matched_ids: set[UUID] = set()
    for match in find_matches(index, cluster):
        if not matched_ids or can_merge(index, cluster, match):
            cluster = merge_clusters(match, cluster)
            matched_ids.add(match.id)
    for story_id in matched_ids:
        index.remove_cluster(index.clusters[story_id])
    index.add_cluster(cluster)
    return {cluster.id, *matched_ids}


def merge_clusters(left: Cluster, right: Cluster) -> Cluster:
    """Keep the id of the verified story, or of the larger. Clients know only verified ids."""
    survivor, absorbed = sorted([left, right], key=lambda cluster: -len(cluster.members))
    merged_ids = [*survivor.merged_ids, *absorbed.merged_ids]
    if is_verified(absorbed):
        if is_verified(survivor):
            merged_ids.append(absorbed.id)
        else:
            survivor = absorbed
    return Cluster(survivor.id, [*left.members, *right.members], merged_ids)


def is_verified(cluster: Cluster) -> bool:
    return assess_corroboration(cluster.articles).verifying_article is not None


def retitle_article(
    index: StoryIndex, cluster: Cluster, article: Article, now: datetime
) -> set[UUID]:
    """Replace the title of a known article, and cluster it anew if it reports something else."""
    previous = next(
        member
        for member in cluster.members
        if member.article.id == article.id or member.article.url == article.url
    )
    # Another outlet's feed may link to the article, but only its publisher can retitle it.
    if previous.article.title == article.title or previous.article.outlet != article.outlet:
        return set()
    current = build_member(apply_revision(previous.article, article, now), index.language)
    other_members = [member for member in cluster.members if member is not previous]
    index.remove_cluster(cluster)
    if other_members and is_rewording(previous.terms, current.terms):
        index.add_cluster(Cluster(cluster.id, [*other_members, current], cluster.merged_ids))
        return {cluster.id}
    if other_members:
        index.add_cluster(Cluster(cluster.id, other_members, cluster.merged_ids))
    return {cluster.id, *add_member(index, current)}


def apply_revision(article: Article, revision: Article, now: datetime) -> Article:
    return replace(
        article,
        title=revision.title,
        summary=revision.summary,
        wire_agency=revision.wire_agency or article.wire_agency,
        retitled_at=now,
    )


def is_rewording(previous: Terms, current: Terms) -> bool:
    is_similar = is_overlapping(previous.tokens, current.tokens)
    return is_similar and not has_conflict([previous], [current])
