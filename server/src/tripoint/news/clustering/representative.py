"""Chooses the headline that a story shows."""

import math
from collections import Counter
from datetime import datetime

from tripoint.news.articles import Article
from tripoint.news.clustering.cluster import Cluster, Member

MIN_SCORE_SHARE = 0.85
"""Among headlines that score this share of the best, the latest has the current figures."""

MAX_DISPLAYED_LENGTH = 120


def choose_headline(cluster: Cluster) -> str:
    # Reprints would outvote original wordings, and a changed figure is not a deviation.
    wordings = {member.terms.tokens for member in cluster.members}
    token_counts = Counter(token for tokens in wordings for token in tokens if not token.isdigit())
    members = [member for member in cluster.members if is_displayable(member)]
    scores = {
        member.article: score_wording(member.terms.tokens, token_counts)
        for member in members or cluster.members
    }
    min_score = MIN_SCORE_SHARE * max(scores.values())
    candidates = [article for article, score in scores.items() if score >= min_score]
    return max(candidates, key=lambda article: (get_title_time(article), article.id)).title


def is_displayable(member: Member) -> bool:
    """A question states nothing, and a state's wording should not speak for other outlets."""
    is_short = len(member.article.title) <= MAX_DISPLAYED_LENGTH
    return is_short and member.is_plain_report and not member.article.is_state_owned


def score_wording(tokens: frozenset[str], token_counts: Counter[str]) -> float:
    """Return a value proportional to the cosine of `tokens` and the other wordings."""
    counts = [token_counts[token] - 1 for token in tokens if token in token_counts]
    return sum(counts) / math.sqrt(len(counts) or 1)


def get_title_time(article: Article) -> datetime:
    return article.retitled_at or article.published_at
