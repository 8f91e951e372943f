"""Chooses the headline that a story shows, and the articles that count as its sources."""

import math
from collections import Counter
from datetime import datetime

from tripoint.news.articles import Article
from tripoint.news.clustering.cluster import Cluster, Member
from tripoint.news.clustering.matching import MIN_ACTION_TOKEN_COUNT
from tripoint.news.clustering.terms import Terms
from tripoint.news.independence import SourceCount, count_sources

MIN_SCORE_SHARE = 0.85
"""A later headline with a figure replaces the best one if it has this share of its score."""

MAX_DISPLAYED_LENGTH = 120


def choose_headline(cluster: Cluster) -> str:
    return choose_representative(cluster).article.title


def count_story_sources(cluster: Cluster) -> SourceCount:
    """Count the quorum, and each other article that reports what the displayed headline does."""
    displayed_terms = choose_representative(cluster).terms
    related_ids = {
        member.article.id
        for member in cluster.members
        if cluster.is_verified and not supports_headline(member.terms, displayed_terms)
    }
    return count_sources(cluster.articles, related_ids - cluster.quorum_ids)


def supports_headline(terms: Terms, headline_terms: Terms) -> bool:
    """One shared action is enough if it is the outcome, or half of what either headline says."""
    shared_actions = terms.action_tokens & headline_terms.action_tokens
    if len(shared_actions) >= MIN_ACTION_TOKEN_COUNT or shared_actions & terms.outcome_tokens:
        return True
    smaller_count = min(len(terms.action_tokens), len(headline_terms.action_tokens))
    return bool(shared_actions) and len(shared_actions) >= smaller_count / 2


def choose_representative(cluster: Cluster) -> Member:
    # Reprints would outvote original wordings, and a changed figure is not a deviation.
    wordings = {member.terms.tokens for member in cluster.members}
    token_counts = Counter(token for tokens in wordings for token in tokens if not is_figure(token))
    scores = {
        member: score_wording(member.terms.tokens, token_counts)
        for member in list_candidates(cluster)
    }
    best_score = max(scores.values())
    finalists = [
        member
        for member, score in scores.items()
        if score == best_score
        or (score >= MIN_SCORE_SHARE * best_score and any(map(is_figure, member.terms.tokens)))
    ]
    return max(finalists, key=lambda member: (get_title_time(member.article), member.article.id))


def list_candidates(cluster: Cluster) -> list[Member]:
    """Return what the whole quorum supports, so that a follow-up is not shown as verified."""
    quorum = [member for member in cluster.members if member.article.id in cluster.quorum_ids]
    supported = [
        member
        for member in cluster.members
        if member in quorum or all(supports_headline(item.terms, member.terms) for item in quorum)
    ]
    return list(filter(is_displayable, supported)) or supported


def is_figure(token: str) -> bool:
    return token[0].isdigit()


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
