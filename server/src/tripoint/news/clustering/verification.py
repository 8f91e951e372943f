"""Verifies a story once three independent headlines agree with each other on one event.

Matching is transitive, so a cluster can hold a chain of headlines that share only a topic.
Verification is not: it needs a quorum in which every pair agrees.
"""

import math
from collections.abc import Sequence
from dataclasses import replace
from functools import cache
from itertools import combinations
from uuid import uuid4

from tripoint.news.clustering.cluster import Cluster, Member
from tripoint.news.clustering.conflicts import has_conflict
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.matching import (
    MATCH_WINDOW,
    MIN_ACTION_TOKEN_COUNT,
    count_shared_actions,
    is_overlapping,
)
from tripoint.news.clustering.terms import Terms
from tripoint.news.clustering.thresholds import BUSY_THRESHOLDS, get_thresholds
from tripoint.news.independence import get_publication_order, group_reprints

MIN_SOURCE_COUNT = 3

ENTITY_WEIGHT = 2
"""A name or a location identifies an event better than another word of the same frequency."""

Origin = set[str | int]
"""An article's owner and reprint group. Independent articles have disjoint origins."""


def verify_cluster(index: StoryIndex, cluster: Cluster) -> list[Cluster]:
    """Return `cluster` with its quorum, followed by the articles split off from it, if any.

    A story starts with its quorum, so earlier articles on the same topic stay pending.
    """
    owner_count = len({article.owner_group for article in cluster.articles})
    if owner_count < MIN_SOURCE_COUNT and not cluster.is_verified:
        return [cluster]
    members = sorted(cluster.members, key=lambda member: get_publication_order(member.article))
    origins = list_origins(members)
    quorum = find_quorum(index, cluster, members, origins)
    included, excluded = split_members(members, origins, quorum) if quorum else ([], members)
    if not has_overlapping_sources(included):
        return [replace(cluster, quorum_ids=frozenset())]
    quorum_ids = frozenset(members[position].article.id for position in quorum)
    story = replace(cluster, members=included, quorum_ids=quorum_ids)
    return [story, Cluster(uuid4(), excluded)] if excluded else [story]


def list_origins(members: Sequence[Member]) -> list[Origin]:
    articles = [member.article for member in members]
    groups = group_reprints(articles)
    return [{article.owner_group, group} for article, group in zip(articles, groups, strict=True)]


def find_quorum(
    index: StoryIndex, cluster: Cluster, members: Sequence[Member], origins: Sequence[Origin]
) -> tuple[int, ...]:
    """Return the indexes in `members` of the quorum that is complete first, or an empty tuple."""

    @cache
    def is_corroborating(earlier: int, later: int) -> bool:
        left, right = members[earlier], members[later]
        # IDF drifts as the index changes, which must not undo a verification.
        was_accepted = {left.article.id, right.article.id} <= cluster.quorum_ids
        is_independent = origins[earlier].isdisjoint(origins[later])
        return is_independent and (was_accepted or is_same_event(index, left, right))

    for last in range(MIN_SOURCE_COUNT - 1, len(members)):
        candidates = [earlier for earlier in range(last) if is_corroborating(earlier, last)]
        for others in combinations(candidates, MIN_SOURCE_COUNT - 1):
            if all(is_corroborating(*pair) for pair in combinations(others, 2)):
                return (*others, last)
    return ()


def has_overlapping_sources(members: Sequence[Member]) -> bool:
    """Return whether the headlines of two owners reach MIN_OVERLAP on all of their tokens."""
    return any(
        left.article.owner_group != right.article.owner_group
        and is_overlapping(left.terms.tokens, right.terms.tokens)
        for left, right in combinations(members, 2)
    )


def split_members(
    members: Sequence[Member], origins: Sequence[Origin], quorum: tuple[int, ...]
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


def is_same_event(index: StoryIndex, earlier: Member, later: Member) -> bool:
    delay = later.article.published_at - earlier.article.published_at
    if delay > MATCH_WINDOW or not count_shared_actions(earlier.terms, later.terms):
        return False
    delay_penalty = get_thresholds(index).delay_penalty * (delay / MATCH_WINDOW)
    threshold = get_min_agreement(index, earlier, later) + delay_penalty
    agreement = measure_agreement(index, earlier.terms, later.terms)
    return agreement >= threshold and not has_conflict([earlier.terms], [later.terms])


def get_min_agreement(index: StoryIndex, earlier: Member, later: Member) -> float:
    if earlier.is_commentary or later.is_commentary:
        return BUSY_THRESHOLDS.indirect_agreement
    if is_direct_confirmation(earlier, later):
        return get_thresholds(index).direct_agreement
    return get_thresholds(index).indirect_agreement


def is_direct_confirmation(earlier: Member, later: Member) -> bool:
    """Return whether two plain reports share what happened, and not only to whom or where."""
    outcome_tokens = later.terms.outcome_tokens
    has_new_outcome = bool(outcome_tokens) and outcome_tokens.isdisjoint(earlier.terms.tokens)
    return (
        earlier.is_plain_report
        and later.is_plain_report
        and count_shared_actions(earlier.terms, later.terms) >= MIN_ACTION_TOKEN_COUNT
        and not has_new_outcome
    )


def measure_agreement(index: StoryIndex, left: Terms, right: Terms) -> float:
    weights = index.compute_idf(left.tokens | right.tokens)
    for token in left.entity_tokens | right.entity_tokens:
        weights[token] *= ENTITY_WEIGHT
    # A name is one fact however many words it has, so only its last word counts.
    for name in left.names + right.names:
        weights.update(dict.fromkeys(name[:-1], 0))
    shared_weight, left_weight, right_weight = (
        math.fsum(weights[token] for token in tokens)
        for tokens in (left.tokens & right.tokens, left.tokens, right.tokens)
    )
    return shared_weight and shared_weight / math.sqrt(left_weight * right_weight)
