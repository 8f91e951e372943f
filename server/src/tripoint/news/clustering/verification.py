"""Verifies a story once three independent headlines agree with each other on one event.

Matching is transitive, so a cluster can hold a chain of headlines that share only a topic.
Verification is not: it needs a quorum in which every pair agrees.
"""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from itertools import combinations
from uuid import uuid4

from tripoint.news.clustering.cluster import Cluster, Member
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.quorum import MIN_SOURCE_COUNT, Origin, Quorum, find_quorum
from tripoint.news.independence import get_publication_order, group_reprints


def verify_cluster(index: StoryIndex, cluster: Cluster, changed_from: datetime) -> list[Cluster]:
    """Return `cluster` with its quorum, followed by the articles split off from it, if any.

    A story starts with its quorum, so earlier articles on the same topic stay pending. The articles
    published before `changed_from` have been tried with each other already.
    """
    owner_count = len({article.owner_group for article in cluster.articles})
    if owner_count < MIN_SOURCE_COUNT and not cluster.is_verified:
        return [cluster]
    members = sorted(cluster.members, key=lambda member: get_publication_order(member.article))
    origins = list_origins(members)
    current = tuple(sorted(map(members.index, cluster.quorum)))
    start = bisect_left(members, changed_from, key=lambda member: member.article.published_at)
    if cluster.is_verified and not is_intact(current, origins):
        current, start = (), 0
    quorum = find_quorum(index, members, origins, current, start)
    if not quorum:
        return [replace(cluster, quorum_ids=frozenset())]
    included, excluded = split_members(members, origins, quorum)
    quorum_ids = frozenset(members[position].article.id for position in quorum)
    story = replace(cluster, members=included, quorum_ids=quorum_ids)
    return [story, Cluster(uuid4(), excluded)] if excluded else [story]


def is_intact(quorum: Quorum, origins: Sequence[Origin]) -> bool:
    """False if an article has left `quorum`, or a later one has shown it to be a reprint."""
    return len(quorum) == MIN_SOURCE_COUNT and all(
        origins[left].isdisjoint(origins[right]) for left, right in combinations(quorum, 2)
    )


def list_origins(members: Sequence[Member]) -> list[Origin]:
    articles = [member.article for member in members]
    groups = group_reprints(articles)
    return [{article.owner_group, group} for article, group in zip(articles, groups, strict=True)]


def split_members(
    members: Sequence[Member], origins: Sequence[Origin], quorum: Quorum
) -> tuple[list[Member], list[Member]]:
    """Separate the quorum, its duplicates and everything after it from the other members."""
    included: list[Member] = []
    excluded: list[Member] = []
    counted_origins: Origin = set()
    for position, (member, origin) in enumerate(zip(members, origins, strict=True)):
        if position in quorum:
            counted_origins |= origin
        is_included = position > quorum[-1] or not origin.isdisjoint(counted_origins)
        (included if is_included else excluded).append(member)
    return included, excluded
