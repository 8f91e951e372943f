"""Recognises a gazetteer name that is a person's given name or surname."""

from collections.abc import Sequence

from tripoint.geography.gazetteer import Location, LocationKind
from tripoint.geography.name_match import NameMatch
from tripoint.geography.words import is_common_word, load_word_list, normalize_word

_AMBIGUOUS_PERSONAL_NAMES = load_word_list("ambiguous_personal_names")
_LOCATIONS_USED_AS_GIVEN_NAMES = load_word_list("locations_used_as_given_names")
_LOCATIONS_RARELY_USED_AS_GIVEN_NAMES = load_word_list("locations_rarely_used_as_given_names")
_GIVEN_NAMES = load_word_list("given_names")
_PERSONAL_TITLES = load_word_list("personal_titles")
_KINSHIP_NOUNS = load_word_list("kinship_nouns")
_NON_SURNAMES = load_word_list("site_nouns", "event_nouns", "non_surnames")


def is_personal_name(
    match: NameMatch, location: Location, other_matches: Sequence[NameMatch]
) -> bool:
    if match.key in _LOCATIONS_USED_AS_GIVEN_NAMES and is_followed_by_proper_noun(match):
        return True
    if match.key in _LOCATIONS_RARELY_USED_AS_GIVEN_NAMES and _has_surname(match, other_matches):
        return True
    previous_token = match.get_previous_token()
    previous_word = normalize_word(previous_token)
    if previous_word in _KINSHIP_NOUNS:
        return location.kind is not LocationKind.DEMONYM and _is_apposition(match)
    if not previous_token.istitle():
        return False
    if previous_word in _GIVEN_NAMES:
        return True
    if location.kind is LocationKind.CITY:
        return previous_word in _PERSONAL_TITLES or _has_unlisted_given_name(match, other_matches)
    # A title can precede a country in title case: "Envoy Tells President China Is Ready".
    return previous_word in _PERSONAL_TITLES and match.key in _AMBIGUOUS_PERSONAL_NAMES


def is_followed_by_proper_noun(match: NameMatch) -> bool:
    next_token = match.get_next_token()
    if not next_token.istitle() or normalize_word(next_token) in _NON_SURNAMES:
        return False
    return not match.is_in_title_case() or _is_name_token(next_token)


def _is_apposition(match: NameMatch) -> bool:
    """Recognise "daughter Sienna", but not "the father US agents held"."""
    return match.has_space_before() and not match.tokens[match.start_index].isupper()


def _has_surname(match: NameMatch, other_matches: Sequence[NameMatch]) -> bool:
    """Recognise "Israel Okonkwo", but not "Israel-Okonkwo" or "Israel Gaza talks"."""
    return (
        _is_name_token(match.get_next_token())
        and match.has_space_after()
        and all(other.start_index != match.end_index for other in other_matches)
    )


def _has_unlisted_given_name(match: NameMatch, other_matches: Sequence[NameMatch]) -> bool:
    """Recognise "Yumiko Osaka", but not "Flooded Osaka" or "Japan Osaka expo"."""
    return (
        match.has_space_before()
        and all(other.end_index != match.start_index for other in other_matches)
        and _is_name_token(match.get_previous_token())
    )


def _is_name_token(token: str) -> bool:
    """Return whether `token` is capitalised and is not an ordinary English word."""
    if not (token.istitle() and token.isalpha()):
        return False
    word = normalize_word(token)
    return word not in _NON_SURNAMES and not is_common_word(word, "en")
