"""Decides which articles of a story report its event, and so count as its sources."""

from tripoint.news.clustering.agreement import score_agreement
from tripoint.news.clustering.cluster import Cluster, Member
from tripoint.news.clustering.weighting import Weighting
from tripoint.news.independence import SourceCount, count_sources

MIN_SOURCE_AGREEMENT = 0.25
"""The agreement with the quorum that an article needs to count. Below it, it is only related."""

MIN_SHARED_ACTION_COUNT = 2
"""Names and one other word, such as "talks" or "primary", describe a topic and not an event."""


def count_story_sources(cluster: Cluster) -> SourceCount:
    source_ids = {member.article.id for member in list_reports(cluster, MIN_SOURCE_AGREEMENT)}
    related_ids = {article.id for article in cluster.articles} - source_ids
    return count_sources(cluster.articles, related_ids)


def list_reports(cluster: Cluster, min_agreement: float) -> list[Member]:
    """Return the quorum and the members that agree with it, or all members of a pending story."""
    quorum = cluster.quorum
    return [
        member
        for member in cluster.members
        if not quorum or member in quorum or is_report(member, quorum, min_agreement)
    ]


def is_report(member: Member, quorum: list[Member], min_agreement: float) -> bool:
    actions = member.terms.action_tokens
    shared_actions = actions & {token for source in quorum for token in source.terms.tokens}
    # Without rarities, the result does not change with the other stories in the index.
    return (
        len(shared_actions) >= min(MIN_SHARED_ACTION_COUNT, len(actions) / 2)
        and score_agreement(member, quorum, Weighting()) >= min_agreement
    )
