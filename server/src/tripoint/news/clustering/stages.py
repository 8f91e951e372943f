"""Tells the headlines from before an event apart from the reports of it."""

from collections.abc import Sequence

from tripoint.news.clustering.cluster import Member
from tripoint.news.clustering.terms import Terms


def is_same_stage(left: Terms, right: Terms) -> bool:
    """False for a preview beside a report, and for a plan beside the completed action."""
    return left.is_preview == right.is_preview and not any(
        terms.is_tentative and is_announcement(terms, other)
        for terms, other in ((left, right), (right, left))
    )


def is_announcement(terms: Terms, other: Terms) -> bool:
    """Return whether `terms` intends an action that `other` reports as done."""
    return not terms.intended_actions.isdisjoint(other.completed_actions)


def precedes_action(member: Member, others: Sequence[Member]) -> bool:
    """A weak sign of another stage: "Novex to cut jobs" and "Novex cuts jobs" can be one report."""
    return any(
        member.article.published_at <= other.article.published_at
        and is_announcement(member.terms, other.terms)
        for other in others
    )


def precedes_outcome(member: Member, others: Sequence[Member]) -> bool:
    """Return whether each of `others` is later and has an outcome, such as a death or a verdict."""
    return not member.terms.outcome_tokens and all(
        other.terms.outcome_tokens - member.terms.tokens
        and other.article.published_at > member.article.published_at
        for other in others
    )
