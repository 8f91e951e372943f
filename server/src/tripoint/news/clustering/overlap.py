"""The token similarity that two headlines need before anything else is compared."""

from collections.abc import Sequence

from tripoint.news.clustering.terms import Terms

MIN_OVERLAP = 0.6
"""Shared tokens divided by the token count of the shorter headline."""

MIN_SHARED_TOKEN_COUNT = 3
"""Two shared tokens are often only a person's name."""

LEAD_TOKEN_COUNT = 5
"""A headline's first tokens state the event. The rest is often the outlet's own angle."""


def has_full_overlap(left: Terms, right: Terms) -> bool:
    return any(
        is_repeated(list_compared_tokens(terms, other), other)
        for terms, other in ((left, right), (right, left))
    )


def has_lead_overlap(left: Terms, right: Terms) -> bool:
    return any(
        is_repeated(list_compared_tokens(terms, other)[:LEAD_TOKEN_COUNT], other)
        for terms, other in ((left, right), (right, left))
    )


def has_shared_action(left: Terms, right: Terms) -> bool:
    return not left.action_tokens.isdisjoint(right.action_tokens)


def is_repeated(tokens: Sequence[str], other: Terms) -> bool:
    shared_count = len(other.tokens.intersection(tokens))
    return shared_count >= MIN_SHARED_TOKEN_COUNT and shared_count / len(tokens) >= MIN_OVERLAP


def list_compared_tokens(terms: Terms, other: Terms) -> list[str]:
    """Omit details that `other` lacks: figures, the rest of a name, locations in its countries."""
    details = terms.figure_tokens.union(
        *(name for name in terms.names if not other.tokens.isdisjoint(name)),
        (
            token
            for token, code in terms.country_codes.items()
            if code in other.country_codes.values()
        ),
    )
    return [
        token for token in terms.ordered_tokens if token in other.tokens or token not in details
    ]
