"""Decides which stories a headline belongs to, and when two stories are one."""

from datetime import timedelta

from tripoint.news.clustering.cluster import Cluster
from tripoint.news.clustering.conflicts import has_conflict
from tripoint.news.clustering.index import StoryIndex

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

MIN_MATCH_COSINE = 0.25
"""Rejects a headline that resembles only an outlying member of the story."""

MIN_MERGE_COSINE = 0.36
"""Keeps apart two stories that have only one bridging headline in common."""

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
    cosine = compute_cosine(index.compute_centroid(left), index.compute_centroid(right))
    return cosine >= MIN_MERGE_COSINE and is_concurrent(left, right) and is_compatible(left, right)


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
    tokens = incoming.members[0].terms.tokens
    has_similar_member = any(
        is_overlapping(tokens, member.terms.tokens)
        and abs(member.article.published_at - incoming.first_seen) <= MATCH_WINDOW
        for member in cluster.members
    )
    if not has_similar_member and len(cluster.members) == 1:
        return 0
    centroid = index.compute_centroid(cluster)
    if not has_similar_member and not is_overlapping(tokens, find_core_tokens(centroid)):
        return 0
    return compute_cosine(index.compute_centroid(incoming), centroid)


def is_overlapping(left: frozenset[str], right: frozenset[str]) -> bool:
    shared_count = len(left & right)
    return (
        shared_count >= MIN_SHARED_TOKEN_COUNT
        and shared_count / min(len(left), len(right)) >= MIN_OVERLAP
    )


def find_core_tokens(centroid: Vector) -> frozenset[str]:
    ranked_tokens = sorted(centroid, key=lambda token: (-centroid[token], token))
    return frozenset(ranked_tokens[:CORE_TOKEN_COUNT])


def compute_cosine(left: Vector, right: Vector) -> float:
    return sum(left[token] * right[token] for token in left.keys() & right.keys())
