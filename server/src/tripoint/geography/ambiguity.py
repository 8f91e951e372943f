"""Decides whether a name in a headline is a location, or a person or an ordinary word."""

from collections.abc import Sequence
from typing import NamedTuple

from tripoint.geography.gazetteer import Location, LocationKind
from tripoint.geography.regions import get_region_id
from tripoint.geography.words import load_word_list, normalize_word

# Below this prominence, too many cities share their name with a person, a company or a word.
MIN_UNAMBIGUOUS_PROMINENCE = 300_000
# Title case leaves short function words in lower case.
MAX_FUNCTION_WORD_LENGTH = 4

_AMBIGUOUS_WORDS = load_word_list("ambiguous_words")
_AMBIGUOUS_PERSONAL_NAMES = load_word_list("ambiguous_personal_names")
_LOCATIONS_USED_AS_GIVEN_NAMES = load_word_list("locations_used_as_given_names")
_PERSON_PREFIXES = load_word_list("given_names") | load_word_list("personal_titles")
_PERSONAL_NOUNS = load_word_list("personal_nouns")
_LOCATIVE_PREPOSITIONS = load_word_list("locative_prepositions")
_SITE_NOUNS = load_word_list("site_nouns")
_EVENT_NOUNS = load_word_list("event_nouns")
_STATE_NOUNS = load_word_list("state_nouns")
_TARGET_VERBS = load_word_list("target_verbs")
_DIRECTIONS = load_word_list("directions")


class NameMatch(NamedTuple):
    """A gazetteer name that spans tokens[start_index:end_index] of a headline."""

    key: str
    locations: list[Location]
    tokens: list[str]
    start_index: int
    end_index: int

    def get_previous_token(self, distance: int = 1) -> str:
        index = self.start_index - distance
        return self.tokens[index] if index >= 0 else ""

    def get_next_token(self, distance: int = 1) -> str:
        index = self.end_index + distance - 1
        return self.tokens[index] if index < len(self.tokens) else ""


def is_location(match: NameMatch, location: Location, other_matches: Sequence[NameMatch]) -> bool:
    if location.kind is LocationKind.DEMONYM:
        return True
    if _is_personal_name(match, location):
        return False
    if not _is_ambiguous(match, location):
        return True
    if location.kind is LocationKind.COUNTRY:
        return _has_locative_context(match) or _has_state_context(match, location, other_matches)
    if _is_title_case(match.tokens) and match.key not in _AMBIGUOUS_PERSONAL_NAMES:
        return False
    return _has_locative_context(match) or (
        normalize_word(match.get_previous_token()) in _TARGET_VERBS
        and _is_region_named(location, other_matches)
    )


def _is_ambiguous(match: NameMatch, location: Location) -> bool:
    return (
        match.key in _AMBIGUOUS_WORDS
        or match.key in _AMBIGUOUS_PERSONAL_NAMES
        or (location.prominence < MIN_UNAMBIGUOUS_PROMINENCE and not location.is_capital)
    )


def _is_personal_name(match: NameMatch, location: Location) -> bool:
    """Recognise "Mr Houston", "Whitney Houston" and "Sydney Example"."""
    if match.key in _LOCATIONS_USED_AS_GIVEN_NAMES and _is_followed_by_proper_noun(match):
        return True
    can_be_surname = location.kind is LocationKind.CITY or match.key in _AMBIGUOUS_PERSONAL_NAMES
    previous_token = match.get_previous_token()
    return (
        can_be_surname
        and previous_token.istitle()
        and normalize_word(previous_token) in _PERSON_PREFIXES
    )


def _is_followed_by_proper_noun(match: NameMatch) -> bool:
    next_token = match.get_next_token()
    return (
        next_token.istitle()
        and normalize_word(next_token) not in _SITE_NOUNS
        and normalize_word(next_token) not in _EVENT_NOUNS
        and not _is_title_case(match.tokens)
    )


def _has_locative_context(match: NameMatch) -> bool:
    """Recognise "in Nice", "city of Nice" and "Nice airport", but not "in Jackson trial"."""
    previous_word = normalize_word(match.get_previous_token())
    next_word = normalize_word(match.get_next_token())
    if next_word in _PERSONAL_NOUNS or _is_followed_by_proper_noun(match):
        return False
    if previous_word in _LOCATIVE_PREPOSITIONS or previous_word in _DIRECTIONS:
        return True
    if previous_word == "of":
        return normalize_word(match.get_previous_token(2)) in {"city", "town", "village", "port"}
    # The first word is capitalised in any case: "Mobile hospital opens".
    is_leading_word = match.start_index == 0 and match.key in _AMBIGUOUS_WORDS
    return next_word in _SITE_NOUNS and not is_leading_word


def _has_state_context(
    match: NameMatch, location: Location, other_matches: Sequence[NameMatch]
) -> bool:
    """Recognise "Jordan's army" and "Jordan and Syria"."""
    next_token = match.get_next_token(2 if match.get_next_token() == "s" else 1)
    return normalize_word(next_token) in _STATE_NOUNS or _is_region_named(location, other_matches)


def _is_region_named(location: Location, other_matches: Sequence[NameMatch]) -> bool:
    region_id = get_region_id(location.country_code or "")
    return any(
        other.kind is not LocationKind.CITY and get_region_id(other.country_code or "") is region_id
        for match in other_matches
        for other in match.locations
    )


def _is_title_case(tokens: Sequence[str]) -> bool:
    """Return whether capitals carry no information, because every long word has one."""
    long_words = [token for token in tokens[1:] if len(token) > MAX_FUNCTION_WORD_LENGTH]
    return len(long_words) > 1 and not any(word.islower() for word in long_words)
