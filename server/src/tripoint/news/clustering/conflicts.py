"""Detects that two groups of similarly worded headlines report different things."""

from collections import Counter
from collections.abc import Sequence

from tripoint.geography.gazetteer import LocationKind
from tripoint.news.clustering.terms import LocationKey, Terms

MIN_CONTRADICTING_SHARE = 0.25
"""At or below this share of a story's headlines, an opposite word is about a side issue."""

Headlines = Sequence[Terms]


def has_conflict(left: Headlines, right: Headlines) -> bool:
    return (
        any(terms.is_denial for terms in left) != any(terms.is_denial for terms in right)
        or has_location_conflict(left, right)
        or has_name_conflict(left, right)
        or replaces_locality(left, right)
        or replaces_locality(right, left)
        or is_contradicted(left, right)
        or is_contradicted(right, left)
    )


def has_location_conflict(left: Headlines, right: Headlines) -> bool:
    """Detect one template with another location. Only cities exclude cities, and so on."""
    left_counts = Counter([location for terms in left for location in terms.locations])
    right_counts = Counter([location for terms in right for location in terms.locations])
    left_levels = find_own_location_levels(left_counts, right_counts)
    return not left_levels.isdisjoint(find_own_location_levels(right_counts, left_counts))


def find_own_location_levels(
    counts: Counter[LocationKey], other_counts: Counter[LocationKey]
) -> set[LocationKind]:
    """Return the levels at which a most-named location of `counts` is not in `other_counts`."""
    max_counts: dict[LocationKind, int] = {}
    own_levels = set()
    for (level, name), count in counts.most_common():
        if count == max_counts.setdefault(level, count) and (level, name) not in other_counts:
            own_levels.add(level)
    return own_levels


def has_name_conflict(left: Headlines, right: Headlines) -> bool:
    """Detect one template with another name: no name in common, or two in the same position."""
    left_contexts = find_own_contexts(left[0].names, left, right)
    right_contexts = find_own_contexts(right[0].names, right, left)
    if len(left_contexts) == len(left[0].names) and len(right_contexts) == len(right[0].names):
        return bool(left_contexts and right_contexts)
    return any(
        left_previous == right_previous or left_next == right_next != ""
        for left_previous, left_next in left_contexts
        for right_previous, right_next in right_contexts
    )


def replaces_locality(group: Headlines, other_group: Headlines) -> bool:
    """Detect a town that the gazetteer lacks: a name where `other_group` has a locality."""
    localities = [[name] for kind, name in other_group[0].locations if kind != LocationKind.COUNTRY]
    return any(
        context in find_own_contexts(group[0].names, group, other_group)
        for context in find_own_contexts(localities, other_group, group)
    )


def find_own_contexts(
    names: list[list[str]], group: Headlines, other_group: Headlines
) -> list[tuple[str, str]]:
    """Return the context of each name that is in all of `group` and in none of `other_group`."""
    return [
        group[0].find_context(name)
        for name in names
        if all(terms.tokens.isdisjoint(name) for terms in other_group)
        and not any(terms.tokens.isdisjoint(name) for terms in group)
    ]


def is_contradicted(group: Headlines, other_group: Headlines) -> bool:
    """Return whether `other_group` opposes a claim that most of `group` makes."""
    claim_counts = Counter([claim for terms in group for claim in terms.claims])
    majority_claims = [claim for claim, count in claim_counts.items() if count > len(group) / 2]
    for subject, side in majority_claims:
        sides = Counter(terms.get_side(subject) for terms in other_group)
        if sides[not side] > max(sides[side], MIN_CONTRADICTING_SHARE * len(other_group)):
            return True
    return False
