"""Adds articles to the index. The worker and `replay-headlines` both call `ingest_articles`."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import datetime
from uuid import UUID, uuid4

from tripoint.news.articles import Article
from tripoint.news.clustering.cluster import Cluster, Member
from tripoint.news.clustering.conflicts import has_conflict
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.matching import can_merge, find_matches
from tripoint.news.clustering.overlap import has_full_overlap
from tripoint.news.clustering.terms import Terms
from tripoint.news.clustering.thresholds import MATCH_WINDOW
from tripoint.news.clustering.verification import verify_cluster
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
    return Member(article, Terms(article.title, language))


def add_member(index: StoryIndex, member: Member) -> set[UUID]:
    """Join `member` to its best match, then merge each other match that resembles the result."""
    cluster = Cluster(uuid4(), [member])
    joined_clusters: list[Cluster] = []
    for match in find_matches(index, cluster):
        if not joined_clusters or can_merge(index, cluster, match):
            cluster = merge_clusters(match, cluster)
            joined_clusters.append(match)
    # Until the second of the joined clusters starts, all articles are from the first.
    start_times = sorted(joined.first_seen for joined in joined_clusters)
    changed_from = min([member.article.published_at, *start_times[1:]])
    return replace_clusters(index, joined_clusters, verify_cluster(index, cluster, changed_from))


def merge_clusters(left: Cluster, right: Cluster) -> Cluster:
    """Keep the id of the verified story, or of the larger. Clients know only verified ids."""
    absorbed, survivor = sorted(
        [right, left], key=lambda cluster: (cluster.is_verified, len(cluster.members))
    )
    merged_ids = [*survivor.merged_ids, *absorbed.merged_ids]
    quorum_ids = survivor.quorum_ids
    if absorbed.is_verified:
        merged_ids.append(absorbed.id)
        quorum_ids = min(survivor, absorbed, key=lambda cluster: cluster.first_seen).quorum_ids
    return Cluster(survivor.id, [*left.members, *right.members], merged_ids, quorum_ids)


def replace_members(index: StoryIndex, cluster: Cluster, members: list[Member]) -> set[UUID]:
    revised = replace(cluster, members=members)
    return replace_clusters(index, [cluster], verify_cluster(index, revised, revised.first_seen))


def replace_clusters(
    index: StoryIndex, outdated: list[Cluster], replacements: list[Cluster]
) -> set[UUID]:
    for item in outdated:
        index.remove_cluster(item)
    for item in replacements:
        index.add_cluster(item)
    return {item.id for item in [*outdated, *replacements]}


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
    if not other_members:
        index.remove_cluster(cluster)
        return {cluster.id} | add_member(index, current)
    if is_rewording(previous.terms, current.terms):
        return replace_members(index, cluster, [*other_members, current])
    return replace_members(index, cluster, other_members) | add_member(index, current)


def apply_revision(article: Article, revision: Article, now: datetime) -> Article:
    return replace(
        article,
        title=revision.title,
        summary=revision.summary,
        wire_agency=revision.wire_agency or article.wire_agency,
        retitled_at=now,
    )


def is_rewording(previous: Terms, current: Terms) -> bool:
    return has_full_overlap(previous, current) and not has_conflict([previous], [current])
