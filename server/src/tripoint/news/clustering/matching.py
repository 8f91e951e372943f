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
    has_full_overlap,
    has_lead_overlap,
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
        and any(is_similar(incoming.members[0], member) for member in cluster.members)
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


def is_similar(left: Member, right: Member) -> bool:
    """Return whether two headlines within MATCH_WINDOW overlap in more than their names."""
    return (
        len(left.terms.tokens & right.terms.tokens) >= MIN_SHARED_TOKEN_COUNT
        and abs(left.article.published_at - right.article.published_at) <= MATCH_WINDOW
        and has_shared_action(left.terms, right.terms)
        and (has_lead_overlap(left.terms, right.terms) or has_full_overlap(left.terms, right.terms))
    )


def compute_centroid(index: StoryIndex, cluster: Cluster) -> dict[str, float]:
    """Return the unit vector of the token counts, weighted by the square root of IDF."""
    counts = cluster.token_counts
    idf = index.compute_idf(counts)
    weights = [count * math.sqrt(idf[token]) for token, count in counts.items()]
    norm = math.hypot(*weights)
    return {token: weight / norm for token, weight in zip(counts, weights, strict=True)}


def compute_cosine(index: StoryIndex, left: Cluster, right: Cluster) -> float:
    left_centroid, right_centroid = compute_centroid(index, left), compute_centroid(index, right)
    shared_tokens = left_centroid.keys() & right_centroid.keys()
    return math.fsum(left_centroid[token] * right_centroid[token] for token in shared_tokens)
