"""Decides which stories a headline belongs to, and when two stories are one."""

import math
from datetime import timedelta
from statistics import fmean

from tripoint.news.clustering.agreement import score_agreement
from tripoint.news.clustering.cluster import Cluster, Member
from tripoint.news.clustering.conflicts import has_conflict
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.overlap import (
    MIN_SHARED_TOKEN_COUNT,
    has_loose_overlap,
    has_shared_action,
)
from tripoint.news.clustering.thresholds import MATCH_WINDOW, get_thresholds
from tripoint.news.clustering.weighting import Weighting

MAX_STORY_DURATION = timedelta(hours=48)
"""Without it, the daily events of a long topic chain into one story."""

MIN_MATCH_COSINE = 0.3
"""Rejects a headline or a pending story that resembles only an outlying member of a story."""

MIN_VERIFIED_MERGE_COSINE = 0.4
"""Averaging makes the centroids of large stories on one topic alike, so they need more."""


def find_matches(index: StoryIndex, incoming: Cluster) -> list[Cluster]:
    """Return the clusters that the one article of `incoming` matches, the most similar first."""
    scores = {
        cluster: cosine
        for cluster in index.find_candidates(incoming.token_counts, MIN_SHARED_TOKEN_COUNT)
        if is_concurrent(incoming, cluster)
        and has_similar_member(cluster, incoming.members[0])
        and (cosine := compute_cosine(index, incoming, cluster)) >= MIN_MATCH_COSINE
        and is_compatible(index, incoming, cluster)
    }
    return sorted(scores, key=lambda cluster: (-scores[cluster], cluster.articles[0].url))


def can_merge(index: StoryIndex, left: Cluster, right: Cluster) -> bool:
    cosine = compute_cosine(index, left, right)
    are_both_verified = left.is_verified and right.is_verified
    min_cosine = MIN_VERIFIED_MERGE_COSINE if are_both_verified else MIN_MATCH_COSINE
    return cosine >= min_cosine and is_concurrent(left, right) and is_compatible(index, left, right)


def is_concurrent(left: Cluster, right: Cluster) -> bool:
    gap = max(left.first_seen - right.last_seen, right.first_seen - left.last_seen)
    duration = max(left.last_seen, right.last_seen) - min(left.first_seen, right.first_seen)
    return gap <= MATCH_WINDOW and duration <= MAX_STORY_DURATION


def is_compatible(index: StoryIndex, left: Cluster, right: Cluster) -> bool:
    return (
        is_admitted(index, left, right)
        and is_admitted(index, right, left)
        and not has_conflict(*([member.terms for member in item.members] for item in (left, right)))
    )


def is_admitted(index: StoryIndex, incoming: Cluster, story: Cluster) -> bool:
    """Keep later developments out of a verified story, so that they can verify by themselves."""
    if not story.is_verified:
        return True
    agreement = fmean(
        score_agreement(member, story.quorum, Weighting())
        for member in incoming.quorum or incoming.members
    )
    return agreement >= get_thresholds(index).join_agreement


def has_similar_member(cluster: Cluster, incoming: Member) -> bool:
    """Return whether a headline within MATCH_WINDOW overlaps `incoming` in more than its names."""
    terms, published_at = incoming.terms, incoming.article.published_at
    return any(
        has_shared_action(terms, member.terms)
        for member in cluster.members
        if len(terms.tokens & member.terms.tokens) >= MIN_SHARED_TOKEN_COUNT
        and abs(published_at - member.article.published_at) <= MATCH_WINDOW
        and has_loose_overlap(terms, member.terms)
    )


def compute_cosine(index: StoryIndex, left: Cluster, right: Cluster) -> float:
    """Compare the centroids: the token counts, weighted by the square root of IDF."""
    idf = index.compute_idf(left.token_counts.keys() | right.token_counts.keys())

    def compute_dot_product(first: Cluster, second: Cluster) -> float:
        counts = second.token_counts
        return math.fsum(
            [
                idf[token] * count * counts[token]
                for token, count in first.token_counts.items()
                if token in counts
            ]
        )

    squared_norms = compute_dot_product(left, left) * compute_dot_product(right, right)
    return compute_dot_product(left, right) / math.sqrt(squared_norms)
