"""Chooses the three independent articles that verify a story."""

import math
from collections.abc import Iterator, Sequence
from datetime import timedelta
from itertools import combinations, islice
from statistics import fmean

from tripoint.news.clustering.agreement import estimate_agreement, score_agreement
from tripoint.news.clustering.cluster import Member
from tripoint.news.clustering.conflicts import has_conflict, has_other_subject
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.overlap import has_full_overlap, has_shared_action
from tripoint.news.clustering.stages import is_same_stage, precedes_outcome
from tripoint.news.clustering.thresholds import MATCH_WINDOW, get_thresholds
from tripoint.news.clustering.weighting import Weighting

MIN_SOURCE_COUNT = 3

MIN_PAIR_COSINE = 0.2
"""Keeps one headline that names two events from joining the reports of both."""

MIN_COMMENTARY_COSINE = 0.6
"""A column or a live page verifies a story only if it is worded like the reports."""

MAX_SCORE_GAP = 0.15
"""A quorum scores the mean of its sources, but at most this much more than the weakest."""

SELECTION_PENALTY = 0.05
"""Times the logarithm of the articles passed over, since among many, some three agree by chance."""

RUNNING_TOPIC_AGE = timedelta(hours=6)
RUNNING_TOPIC_PENALTY = 0.1
"""If all that a quorum shares was already in one headline RUNNING_TOPIC_AGE before it."""

REVISION_ARTICLE_COUNT = 8
"""Only a story's first articles can replace its quorum, so an established story keeps its start."""

CURRENT_QUORUM_BONUS = 0.03
"""Token rarities drift as the index changes, which must not swap two similar quorums."""

MAX_CANDIDATE_COUNT = 6
"""The earlier articles that each article is tried with. Bounds the search in a large cluster."""

Origin = set[str | int]
"""An article's owner and reprint group. Independent articles have disjoint origins."""

Quorum = tuple[int, ...]
"""Ascending indexes into the members of a cluster in publication order. Empty if there is none."""


def find_quorum(
    index: StoryIndex,
    members: Sequence[Member],
    origins: Sequence[Origin],
    current: Quorum,
    start: int,
) -> Quorum:
    """Return the earliest firm quorum, or else the best, of `current` and those from `start` on."""
    if current and start >= REVISION_ARTICLE_COUNT:
        return current
    thresholds = get_thresholds(index)
    tokens = {token for member in members for token in member.terms.tokens}
    weighting = Weighting(index.compute_rarities(tokens))
    scores: dict[Quorum, float] = {}
    if current:
        score = score_quorum(index, members, current, weighting, thresholds.min_agreement)
        score = max(score, thresholds.min_agreement) + CURRENT_QUORUM_BONUS
        scores[current] = min(score, thresholds.firm_agreement)
    for last in range(start, len(members)):
        is_settled = any(
            score == thresholds.firm_agreement and quorum[-1] < last
            for quorum, score in scores.items()
        )
        if is_settled or (scores and last >= REVISION_ARTICLE_COUNT):
            break
        for quorum in list_possible_quorums(members, origins, last, weighting):
            best_score = max(scores.values(), default=thresholds.min_agreement)
            score = score_quorum(index, members, quorum, weighting, best_score)
            # Conflict detection is the slowest check, so only a leading quorum gets it.
            if score >= best_score and not has_conflicting_pair(members, quorum):
                scores.setdefault(quorum, min(score, thresholds.firm_agreement))
    return min(scores, key=lambda quorum: (-scores[quorum], quorum[-1], quorum), default=())


def list_possible_quorums(
    members: Sequence[Member], origins: Sequence[Origin], last: int, weighting: Weighting
) -> Iterator[Quorum]:
    """Complete `last` with two earlier members, so that each pair is independent and consistent."""
    candidates = (
        other
        for other in rank_earlier_members(members, origins, last)
        if is_consistent(members[other], members[last], weighting)
    )
    return (
        (first, second, last)
        for first, second in combinations(sorted(islice(candidates, MAX_CANDIDATE_COUNT)), 2)
        if origins[first].isdisjoint(origins[second])
        and is_consistent(members[first], members[second], weighting)
        and can_verify([members[first], members[second], members[last]])
    )


def rank_earlier_members(
    members: Sequence[Member], origins: Sequence[Origin], last: int
) -> list[int]:
    """Return the member of each other origin that is most like `last`, followed by the rest."""
    scores = {
        other: estimate_agreement(members[other], members[last])
        for other in range(last)
        if origins[other].isdisjoint(origins[last])
    }
    best_members: list[int] = []
    used_origins: Origin = set()
    for other in sorted(scores, key=lambda other: -scores[other]):
        if used_origins.isdisjoint(origins[other]):
            best_members.append(other)
            used_origins |= origins[other]
    return best_members + [other for other in scores if other not in best_members]


def can_verify(sources: Sequence[Member]) -> bool:
    """Require actions that connect all three, no new outcome, and a full overlap in one pair."""
    pairs = list(combinations([source.terms for source in sources], 2))
    return (
        sum(has_shared_action(*pair) for pair in pairs) >= len(sources) - 1
        and not precedes_outcome(sources[0], sources[1:])
        and any(has_full_overlap(*pair) for pair in pairs)
    )


def is_consistent(earlier: Member, later: Member, weighting: Weighting) -> bool:
    left, right = earlier.terms, later.terms
    delay = later.article.published_at - earlier.article.published_at
    if delay > MATCH_WINDOW or left.is_explainer or right.is_explainer:
        return False
    has_commentary = earlier.is_commentary or later.is_commentary
    min_cosine = MIN_COMMENTARY_COSINE if has_commentary else MIN_PAIR_COSINE
    return (
        weighting.measure_cosine(left, right) >= min_cosine
        and is_same_stage(left, right)
        and not has_other_subject(left, right)
    )


def has_conflicting_pair(members: Sequence[Member], quorum: Quorum) -> bool:
    headlines = [members[position].terms for position in quorum]
    return any(has_conflict([left], [right]) for left, right in combinations(headlines, 2))


def score_quorum(
    index: StoryIndex,
    members: Sequence[Member],
    quorum: Quorum,
    weighting: Weighting,
    cutoff: float,
) -> float:
    """A result below `cutoff` is only an upper bound, which saves most of the work."""
    sources = [members[position] for position in quorum]
    skipped_count = quorum[-1] + 1 - MIN_SOURCE_COUNT
    selection_penalty = SELECTION_PENALTY * math.log1p(skipped_count)
    scores: list[float] = []
    for source in sources:
        others = [other for other in sources if other is not source]
        scores.append(score_agreement(source, others, weighting) - selection_penalty)
        if scores[-1] + MAX_SCORE_GAP < cutoff:
            break
    score = min(fmean(scores), min(scores) + MAX_SCORE_GAP)
    if score >= cutoff and is_running_topic(index, sources):
        score -= RUNNING_TOPIC_PENALTY
    return score


def is_running_topic(index: StoryIndex, sources: Sequence[Member]) -> bool:
    shared_tokens = frozenset.intersection(*(source.terms.tokens for source in sources))
    cutoff = sources[0].article.published_at - RUNNING_TOPIC_AGE
    return not shared_tokens or any(
        member.article.published_at < cutoff and shared_tokens <= member.terms.tokens
        for cluster in index.find_candidates(shared_tokens, len(shared_tokens))
        for member in cluster.members
    )
