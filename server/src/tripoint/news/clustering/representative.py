"""Chooses the headline that a story shows."""

import math
from collections import Counter
from datetime import datetime
from uuid import UUID

from tripoint.news.clustering.agreement import score_wording
from tripoint.news.clustering.cluster import Cluster, Member
from tripoint.news.clustering.sources import list_reports
from tripoint.news.clustering.terms import is_figure
from tripoint.news.clustering.weighting import Weighting
from tripoint.news.independence import count_sources

MIN_HEADLINE_AGREEMENT = 0.45
"""The agreement with the quorum that an article needs to supply the displayed headline."""

MIN_UPDATE_WORDING_SCORE = 0.4
"""What a headline with a higher toll needs to replace the displayed one, however late it is."""

MIN_COMPLETION_COSINE = 0.4
"""Between an announcement and a report that its action is done."""

MIN_COMPLETION_SOURCE_COUNT = 2
"""One outlet alone often words an announcement as if the action were done."""

MAX_DISPLAYED_LENGTH = 120


def choose_headline(cluster: Cluster) -> str:
    representative = choose_representative(list_reports(cluster, MIN_HEADLINE_AGREEMENT))
    completions = [member for member in cluster.members if is_completion(member, representative)]
    sources = count_sources(member.article for member in completions).independent_articles
    if len(sources) >= MIN_COMPLETION_SOURCE_COUNT:
        representative = choose_representative(completions)
    updates = [member for member in cluster.members if is_toll_update(member, representative)]
    return max([representative, *updates], key=get_title_order).article.title


def choose_representative(reports: list[Member]) -> Member:
    # Reprints would outvote original wordings, and a changed figure is not a deviation.
    wordings = {member.terms.tokens for member in reports}
    token_counts = Counter(token for tokens in wordings for token in tokens if not is_figure(token))
    return max(
        list(filter(is_displayable, reports)) or reports,
        key=lambda member: (measure_centrality(member, token_counts), get_title_order(member)),
    )


def is_completion(member: Member, announcement: Member) -> bool:
    """Return whether `member` later reports that the same subject did what was announced."""
    later, earlier = member.terms, announcement.terms
    return (
        member.article.published_at > announcement.article.published_at
        and any(
            later.find_context([action])[0] == earlier.find_context([action])[0]
            for action in earlier.intended_actions & later.completed_actions
        )
        and not (later.intended_actions or later.is_tentative)
        and is_displayable(member)
        and Weighting().measure_cosine(later, earlier) >= MIN_COMPLETION_COSINE
    )


def is_toll_update(member: Member, representative: Member) -> bool:
    """Return whether `member` repeats `representative` with a higher toll."""
    tolls = representative.terms.tolls
    return (
        any(value > tolls.get(token, value) for token, value in member.terms.tolls.items())
        and is_displayable(member)
        and score_wording(member, [representative], Weighting()) >= MIN_UPDATE_WORDING_SCORE
    )


def is_displayable(member: Member) -> bool:
    """A question states nothing, and a state's wording should not speak for other outlets."""
    is_short = len(member.article.title) <= MAX_DISPLAYED_LENGTH
    return is_short and member.is_plain_report and not member.article.is_state_owned


def measure_centrality(member: Member, token_counts: Counter[str]) -> float:
    """Return a value proportional to the cosine of the headline and the other wordings."""
    counts = [token_counts[token] - 1 for token in member.terms.tokens if token in token_counts]
    return sum(counts) / math.sqrt(len(counts) or 1)


def get_title_order(member: Member) -> tuple[datetime, UUID]:
    return member.article.retitled_at or member.article.published_at, member.article.id
