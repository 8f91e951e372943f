"""Detects that two similarly worded groups of headlines report different things."""

from collections import Counter
from collections.abc import Callable, Sequence
from itertools import chain

from tripoint.news.clustering.terms import Terms

MIN_CONTRADICTING_SHARE = 0.25
"""Below this share of a story's headlines, an opposite word is about a side issue."""

Headlines = Sequence[Terms]


def has_conflict(left: Headlines, right: Headlines) -> bool:
    return (
        left[0].is_denial != right[0].is_denial
        or is_substituted(left, right, lambda terms: terms.countries)
        or is_substituted(left, right, lambda terms: terms.localities)
    )


def is_substituted(
    left: Headlines, right: Headlines, get_values: Callable[[Terms], frozenset[str]]
) -> bool:
    a = Counter(chain.from_iterable(map(get_values, left)))
    b = Counter(chain.from_iterable(map(get_values, right)))
    return any(v > len(left) / 2 and k not in b for k, v in a.items()) and any(
        v > len(right) / 2 and k not in a for k, v in b.items()
    )
