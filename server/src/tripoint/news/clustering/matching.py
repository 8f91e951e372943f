"""Decides which stories a headline belongs to, and when two stories are one."""

import math
from datetime import timedelta

from tripoint.news.clustering.cluster import Cluster
from tripoint.news.clustering.conflicts import has_conflict
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.terms import Terms

MATCH_WINDOW = timedelta(hours=24)
"""The longest time between a headline and the headline that it matches."""

MAX_STORY_DURATION = timedelta(hours=48)
"""Without it, the daily events of a long topic chain into one story."""

MIN_OVERLAP = 0.6
"""Shared tokens divided by the token count of the shorter headline."""

MIN_SHARED_TOKEN_COUNT = 3
"""Two shared tokens are often only a person's name."""

CORE_TOKEN_COUNT = 5
"""A story's heaviest tokens act as one more headline, which joins rewordings of the event."""

MIN_MATCH_COSINE = 0.3
"""Rejects a headline that resembles only an outlying member of the story."""

MIN_MERGE_COSINE = 0.3
"""Keeps apart two stories that have only one bridging headline in common."""

MIN_VERIFIED_MERGE_COSINE = 0.42
"""Averaging makes the centroids of large stories on one topic alike, so they need more."""

Vector = dict[str, float]


def find_matches(index: StoryIndex, incoming: Cluster) -> list[Cluster]:
    """Return the clusters that the one article of `incoming` matches, the most similar first."""
    scores = {
        cluster: score
        for cluster in index.find_candidates(incoming.token_counts, MIN_SHARED_TOKEN_COUNT)
        if is_concurrent(incoming, cluster)
        and (score := score_match(index, incoming, cluster)) >= MIN_MATCH_COSINE
        and is_compatible(incoming, cluster)
    }
    return sorted(scores, key=lambda cluster: (-scores[cluster], cluster.articles[0].url))


def can_merge(index: StoryIndex, left: Cluster, right: Cluster) -> bool:
    cosine = compute_cosine(compute_centroid(index, left), compute_centroid(index, right))
    are_both_verified = left.is_verified and right.is_verified
    min_cosine = MIN_VERIFIED_MERGE_COSINE if are_both_verified else MIN_MERGE_COSINE
    return cosine >= min_cosine and is_concurrent(left, right) and is_compatible(left, right)


def is_concurrent(left: Cluster, right: Cluster) -> bool:
    gap = max(left.first_seen - right.last_seen, right.first_seen - left.last_seen)
    duration = max(left.last_seen, right.last_seen) - min(left.first_seen, right.first_seen)
    return gap <= MATCH_WINDOW and duration <= MAX_STORY_DURATION


def is_compatible(left: Cluster, right: Cluster) -> bool:
    return not has_conflict(
        [member.terms for member in left.members], [member.terms for member in right.members]
    )


def score_match(index: StoryIndex, incoming: Cluster, cluster: Cluster) -> float:
    """Return the cosine of the two, or 0 if `incoming` overlaps neither a member nor the core."""
    terms = incoming.members[0].terms
    has_similar_member = any(
        is_similar(terms, member.terms)
        and abs(member.article.published_at - incoming.first_seen) <= MATCH_WINDOW
        for member in cluster.members
    )
    if not has_similar_member and len(cluster.members) == 1:
        return 0
    centroid = compute_centroid(index, cluster)
    if not has_similar_member and not is_overlapping(terms.tokens, find_core_tokens(centroid)):
        return 0
    return compute_cosine(compute_centroid(index, incoming), centroid)


def is_similar(left: Terms, right: Terms) -> bool:
    return (
        is_overlapping(left.tokens, right.tokens)
        or is_overlapping(left.lead_tokens, right.tokens)
        or is_overlapping(left.tokens, right.lead_tokens)
    )


def is_overlapping(left: frozenset[str], right: frozenset[str]) -> bool:
    shared_count = len(left & right)
    return (
        shared_count >= MIN_SHARED_TOKEN_COUNT
        and shared_count / min(len(left), len(right)) >= MIN_OVERLAP
    )


def compute_centroid(index: StoryIndex, cluster: Cluster) -> Vector:
    """Return the unit vector of the token counts, weighted by the square root of IDF."""
    counts = cluster.token_counts
    idf = index.compute_idf(counts)
    weights = [count * math.sqrt(idf[token]) for token, count in counts.items()]
    norm = math.hypot(*weights)
    return {token: weight / norm for token, weight in zip(counts, weights, strict=True)}


def find_core_tokens(centroid: Vector) -> frozenset[str]:
    ranked_tokens = sorted(centroid, key=lambda token: (-centroid[token], token))
    return frozenset(ranked_tokens[:CORE_TOKEN_COUNT])


def compute_cosine(left: Vector, right: Vector) -> float:
    return math.fsum(left[token] * right[token] for token in left.keys() & right.keys())
