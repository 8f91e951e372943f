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


def has_loose_overlap(left: Terms, right: Terms) -> bool:
    """Like `has_full_overlap`, but the first LEAD_TOKEN_COUNT tokens of a headline are enough."""
    for terms, other in ((left, right), (right, left)):
        tokens = list_compared_tokens(terms, other)
        if is_repeated(tokens[:LEAD_TOKEN_COUNT], other) or is_repeated(tokens, other):
            return True
    return False


def has_shared_action(left: Terms, right: Terms) -> bool:
    return not left.action_tokens.isdisjoint(right.action_tokens)


def is_repeated(tokens: Sequence[str], other: Terms) -> bool:
    shared_count = len(other.tokens.intersection(tokens))
    return shared_count >= MIN_SHARED_TOKEN_COUNT and shared_count / len(tokens) >= MIN_OVERLAP


def list_compared_tokens(terms: Terms, other: Terms) -> list[str]:
    """Omit details that `other` lacks: figures, the rest of a name, locations in its countries."""
    details = set(terms.figure_tokens)
    for name in terms.names:
        if not other.tokens.isdisjoint(name):
            details.update(name)
    for token, country_code in terms.country_codes.items():
        if country_code in other.country_codes.values():
            details.add(token)
    details -= other.tokens
    return [token for token in terms.ordered_tokens if token not in details]
