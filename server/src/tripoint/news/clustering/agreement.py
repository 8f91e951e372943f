"""Scores how surely a headline reports the same event as some others, and not only their topic.

The score is a weighted mean of three measures of shared wording, from 0 to 1, less a penalty for
each sign that the headline belongs before or after the event.
"""

import math
from collections.abc import Sequence
from statistics import fmean

from tripoint.news.clustering.cluster import Member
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

INDIRECT_PENALTY = 0.15
"""For a question, an explainer, a column, or a reaction that the others do not report."""

STAGE_PENALTY = 0.5
"""If the headline and the others are from before and after the event."""


def score_agreement(member: Member, others: Sequence[Member], weighting: Weighting) -> float:
    times = [item.article.published_at for item in (member, *others)]
    delay_penalty = DELAY_PENALTY * math.sqrt((max(times) - min(times)) / MATCH_WINDOW)
    return score_wording(member, others, weighting) - delay_penalty


def score_wording(member: Member, others: Sequence[Member], weighting: Weighting) -> float:
    terms = member.terms
    other_tokens = {token for other in others for token in other.terms.tokens}
    cosines = [weighting.measure_cosine(terms, other.terms) for other in others]
    main_action_share = len(terms.main_actions & other_tokens) / (len(terms.main_actions) or 1)
    is_direct = member.is_plain_report and terms.reaction_tokens <= other_tokens
    return (
        COSINE_WEIGHT * fmean(cosines)
        + SUPPORT_WEIGHT * weighting.measure_support(terms, other_tokens)
        + MAIN_ACTION_WEIGHT * main_action_share
        - (0 if is_direct else INDIRECT_PENALTY)
        - (0 if is_same_stage(member, others) else STAGE_PENALTY)
    )


def is_same_stage(member: Member, others: Sequence[Member]) -> bool:
    """False for a preview among reports or the reverse, and for a report before the outcome."""
    precedes_outcome = not member.terms.outcome_tokens and all(
        other.terms.outcome_tokens - member.terms.tokens
        and other.article.published_at > member.article.published_at
        for other in others
    )
    is_preview = member.terms.is_preview
    return not precedes_outcome and all(other.terms.is_preview == is_preview for other in others)
