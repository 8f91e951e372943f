"""Scores how surely a headline reports the same event as some others, and not only their topic.

The score is a weighted mean of three measures of shared wording, from 0 to 1, less a penalty for
each sign that the headline belongs before or after the event.
"""

import math
from collections.abc import Sequence
from datetime import timedelta
from statistics import fmean

from tripoint.news.clustering.cluster import Member
from tripoint.news.clustering.stages import is_same_stage, precedes_action, precedes_outcome
from tripoint.news.clustering.thresholds import MATCH_WINDOW
from tripoint.news.clustering.weighting import Weighting

COSINE_WEIGHT = 0.45
"""Of the headline's mean cosine to the others."""

SUPPORT_WEIGHT = 0.35
"""Of the share of the headline that the others repeat."""

MAIN_ACTION_WEIGHT = 0.2
"""Of that share for its main actions, because a follow-up has the event only as background."""

DELAY_PENALTY = 0.3
"""Reached at MATCH_WINDOW. It grows with the square root, as most reports come within hours."""

INDIRECT_PENALTY = 0.25
"""For a headline that concerns the event without reporting it as the others do."""

STAGE_PENALTY = 0.5
"""If the headline and the others are from before and after the event."""


def score_agreement(member: Member, others: Sequence[Member], weighting: Weighting) -> float:
    times = [item.article.published_at for item in (member, *others)]
    return score_wording(member, others, weighting) - compute_delay_penalty(max(times) - min(times))


def estimate_agreement(earlier: Member, later: Member) -> float:
    """Approximate the score of one pair without token weights, which is enough for ranking."""
    left, right = earlier.terms.tokens, later.terms.tokens
    delay = later.article.published_at - earlier.article.published_at
    return len(left & right) / math.sqrt(len(left) * len(right) or 1) - compute_delay_penalty(delay)


def compute_delay_penalty(delay: timedelta) -> float:
    return DELAY_PENALTY * math.sqrt(delay / MATCH_WINDOW)


def score_wording(member: Member, others: Sequence[Member], weighting: Weighting) -> float:
    terms = member.terms
    other_tokens = {token for other in others for token in other.terms.tokens}
    cosines = [weighting.measure_cosine(terms, other.terms) for other in others]
    main_action_share = len(terms.main_actions & other_tokens) / (len(terms.main_actions) or 1)
    is_direct = (
        member.is_plain_report
        and terms.reaction_tokens <= other_tokens
        and not precedes_action(member, others)
    )
    has_other_stage = precedes_outcome(member, others) or not all(
        is_same_stage(terms, other.terms) for other in others
    )
    return (
        COSINE_WEIGHT * fmean(cosines)
        + SUPPORT_WEIGHT * weighting.measure_support(terms, other_tokens)
        + MAIN_ACTION_WEIGHT * main_action_share
        - (0 if is_direct else INDIRECT_PENALTY)
        - (STAGE_PENALTY if has_other_stage else 0)
    )
