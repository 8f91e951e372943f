"""Detects that two groups of similarly worded headlines report different things."""

from collections import Counter
from collections.abc import Sequence

from tripoint.geography.gazetteer import LocationKind
from tripoint.news.clustering.terms import Terms, is_figure

MIN_CONTRADICTING_SHARE = 0.25
"""At or below this share of a story's headlines, a location or an opposite is a side issue."""

TEMPLATE_TOKEN_COUNT = 2
"""The equal tokens, usually a verb and its object, that make two headlines one template."""

Headlines = Sequence[Terms]


def has_conflict(left: Headlines, right: Headlines) -> bool:
    return (
        any(terms.is_denial for terms in left) != any(terms.is_denial for terms in right)
        or has_location_conflict(left, right)
        or has_name_conflict(left, right)
        or has_conflicting_substitution(left, right)
        or is_contradicted(left, right)
        or is_contradicted(right, left)
    )


def has_other_subject(left: Terms, right: Terms) -> bool:
    """Detect one template after another first word, whose capital cannot show if it is a name."""
    left_subject, *left_rest = left.ordered_tokens
    right_subject, *right_rest = right.ordered_tokens
    return (
        left_subject in left.action_tokens - right.tokens
        and right_subject in right.action_tokens - left.tokens
        and not (is_figure(left_subject) or is_figure(right_subject))
        and left_rest[:TEMPLATE_TOKEN_COUNT] == right_rest[:TEMPLATE_TOKEN_COUNT]
    )


def has_location_conflict(left: Headlines, right: Headlines) -> bool:
    """Detect one template with another location. Only cities exclude cities, and so on."""
    return bool(find_own_location_kinds(left, right) & find_own_location_kinds(right, left))


def find_own_location_kinds(group: Headlines, other_group: Headlines) -> set[LocationKind]:
    """Return the kinds for which a most-named location of `group` is not in `other_group`."""
    counts = Counter([location for terms in group for location in terms.locations])
    max_counts = {kind: count for (kind, _), count in reversed(counts.most_common())}
    return {
        kind
        for (kind, name), count in counts.items()
        if count == max_counts[kind]
        and count > MIN_CONTRADICTING_SHARE * len(group)
        and not any((kind, name) in terms.locations for terms in other_group)
    }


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


def has_conflicting_substitution(left: Headlines, right: Headlines) -> bool:
    """Detect one changed word between the same neighbours that changes the event."""
    left_tokens, right_tokens = index_own_tokens(left, right), index_own_tokens(right, left)
    return any(
        changes_event(left[0], left_tokens[context], right[0], right_tokens[context])
        for context in left_tokens.keys() & right_tokens.keys()
    )


def index_own_tokens(group: Headlines, other_group: Headlines) -> dict[tuple[str, str], str]:
    """Index by context the tokens that are in all of `group` and in none of `other_group`."""
    common_tokens = frozenset.intersection(*(terms.tokens for terms in group))
    own_tokens = common_tokens.difference(*(terms.tokens for terms in other_group))
    return {group[0].find_context([token]): token for token in sorted(own_tokens)}


def changes_event(left: Terms, left_token: str, right: Terms, right_token: str) -> bool:
    if left.negative_tokens ^ right.negative_tokens in ({left_token}, {right_token}):
        return True
    if left_token not in left.capitalized_tokens or right_token not in right.capitalized_tokens:
        return False
    left_location, right_location = left.find_location(left_token), right.find_location(right_token)
    if left_location and right_location:
        return not left_location.can_overlap(right_location)
    # A country is interchangeable with its leader or its institutions: "Russia" and "Kremlin".
    if (location := left_location or right_location) and location.is_national:
        return False
    return left_token in left.entity_tokens or right_token in right.entity_tokens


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
    claim_counts = Counter([claim for terms in group for claim in terms.claims.items()])
    other_subjects = set[str]().union(*(terms.claim_subjects for terms in other_group))
    for (subject, value), count in claim_counts.items():
        if subject not in other_subjects or count <= len(group) / 2:
            continue
        relevant = [terms for terms in other_group if subject in terms.claim_subjects]
        agreeing_count = sum(terms.agrees_with(subject, value) for terms in relevant)
        tolerated_count = max(agreeing_count, MIN_CONTRADICTING_SHARE * len(other_group))
        if len(relevant) - agreeing_count > tolerated_count:
            return True
    return False
