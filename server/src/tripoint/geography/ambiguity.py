"""Decides whether a name in a headline is a location, or a person or an ordinary word."""

from collections.abc import Sequence

from tripoint.geography.gazetteer import Location, LocationKind
from tripoint.geography.name_match import NameMatch
from tripoint.geography.personal_names import is_followed_by_proper_noun, is_personal_name
from tripoint.geography.regions import get_region_id
from tripoint.geography.words import load_word_list, normalize_word

_AMBIGUOUS_WORDS = load_word_list("ambiguous_words")
_AMBIGUOUS_PERSONAL_NAMES = load_word_list("ambiguous_personal_names")
_PERSONAL_NOUNS = load_word_list("personal_nouns")
_LOCATIVE_WORDS = load_word_list("locative_prepositions", "directions", "impact_verbs")
_SITE_NOUNS = load_word_list("site_nouns")
_CIVIC_NOUNS = load_word_list("civic_nouns")
_EVENT_NOUNS = load_word_list("event_nouns")
_STATE_NOUNS = load_word_list("state_nouns")
_TARGET_VERBS = load_word_list("target_verbs")
_SETTLEMENT_NOUNS = load_word_list("settlement_nouns")
_POULTRY_WORDS = load_word_list("poultry_words")
_MODIFIERS = load_word_list("modifiers", "directions", "site_nouns")


def is_location(match: NameMatch, location: Location, other_matches: Sequence[NameMatch]) -> bool:
    if is_personal_name(match, location, other_matches):
        return False
    if location.kind is LocationKind.CITY and _ends_longer_name(match, other_matches):
        return False
    if match.key == "turkey":
        return _POULTRY_WORDS.isdisjoint(map(normalize_word, match.tokens))
    if match.key in _AMBIGUOUS_WORDS:
        return _has_locative_context(match) and not match.is_in_title_case()
    if match.key in _AMBIGUOUS_PERSONAL_NAMES:
        return _has_locative_context(match) or _has_state_context(match, location, other_matches)
    return not location.is_minor or _is_minor_city_confirmed(match, location, other_matches)


def _is_minor_city_confirmed(
    match: NameMatch, city: Location, other_matches: Sequence[NameMatch]
) -> bool:
    """Naming the city's region makes up for ambiguous capitals or for a weaker context."""
    is_acronym = match.tokens[match.start_index].isupper()
    if is_acronym or _starts_longer_name(match) or match.is_in_title_case():
        return _has_locative_context(match) and _is_region_named(city, other_matches)
    has_weak_context = (
        normalize_word(match.get_previous_token()) in _TARGET_VERBS
        or normalize_word(match.get_next_token()) in _EVENT_NOUNS
    )
    # Most small US cities are named after a person: "US senator attacks Sherman".
    return _has_locative_context(match) or (
        has_weak_context and city.country_code != "US" and _is_region_named(city, other_matches)
    )


def _starts_longer_name(match: NameMatch) -> bool:
    """Recognise "Dalton Bridge", but not "Dalton Council" or "near Dalton Bridge"."""
    next_token = match.get_next_token()
    return (
        next_token.istitle()
        and normalize_word(next_token) not in _CIVIC_NOUNS
        and normalize_word(match.get_previous_token()) not in _LOCATIVE_WORDS
    )


def _ends_longer_name(match: NameMatch, other_matches: Sequence[NameMatch]) -> bool:
    """Recognise "joins Borussia Dortmund", but not "in North London" or "the Paris-Berlin line"."""
    previous_token = match.get_previous_token()
    return (
        previous_token.istitle()
        and match.get_previous_token(2).isalnum()
        and normalize_word(previous_token) not in _MODIFIERS
        and all(other.end_index != match.start_index for other in other_matches)
        and not match.is_in_title_case()
        and not _has_locative_context(match)
    )


def _has_locative_context(match: NameMatch) -> bool:
    """Recognise "in Nice", "city of Nice" and "Nice airport", but not "in Jackson trial"."""
    previous_word = normalize_word(match.get_previous_token())
    next_word = normalize_word(match.get_next_token())
    if next_word in _PERSONAL_NOUNS or is_followed_by_proper_noun(match):
        return False
    if previous_word in _LOCATIVE_WORDS:
        return True
    if previous_word == "of":
        return normalize_word(match.get_previous_token(2)) in _SETTLEMENT_NOUNS
    # The first word is capitalised in any case: "Mobile hospital opens".
    is_leading_word = match.start_index == 0 and match.key in _AMBIGUOUS_WORDS
    return next_word in _SITE_NOUNS and not is_leading_word


def _has_state_context(
    match: NameMatch, location: Location, other_matches: Sequence[NameMatch]
) -> bool:
    """Recognise "Jordan's army" and "Jordan and Syria"."""
    if location.kind is not LocationKind.COUNTRY:
        return False
    next_token = match.get_next_token(2 if match.get_next_token() == "s" else 1)
    return normalize_word(next_token) in _STATE_NOUNS or _is_region_named(location, other_matches)


def _is_region_named(location: Location, other_matches: Sequence[NameMatch]) -> bool:
    region_id = get_region_id(location.country_code or "")
    return any(
        other.kind is not LocationKind.CITY and get_region_id(other.country_code or "") is region_id
        for match in other_matches
        for other in match.locations
    )
