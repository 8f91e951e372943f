"""Finds the locations, countries and demonyms that a headline names."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from tripoint.geography.ambiguity import is_location
from tripoint.geography.gazetteer import Location, LocationKind, load_gazetteer
from tripoint.geography.name_match import NameMatch
from tripoint.geography.personal_names import is_personal_name
from tripoint.geography.words import TOKEN_PATTERN, load_word_list, normalize_word

# Favours a namesake in a country that the headline names: enough for Tripoli in Lebanon, but
# not for Paris in the United States.
NAMED_COUNTRY_FACTOR = 10

_CAUCASUS_WORDS = load_word_list("caucasus_words")


@dataclass(frozen=True, slots=True)
class Mention:
    """A location that headline[start:end] names."""

    start: int
    end: int
    location: Location

    @property
    def kind(self) -> LocationKind:
        return self.location.kind

    @property
    def name(self) -> str:
        """The canonical name, which a location's aliases and a country's demonyms share."""
        return self.location.name

    @property
    def country_code(self) -> str | None:
        """None for a sea or a strait."""
        return self.location.country_code


def find_mentions(headline: str) -> list[Mention]:
    """Return the mentions in reading order. `headline` must keep its capitals."""
    matches = list(_match_names(headline))
    if not matches:
        return []
    token_matches = list(islice(TOKEN_PATTERN.finditer(headline), matches[-1].end_index))
    mentions = []
    for match in matches:
        location = _resolve_match(match, [other for other in matches if other.key != match.key])
        if location:
            start = token_matches[match.start_index].start()
            mentions.append(Mention(start, token_matches[match.end_index - 1].end(), location))
    return mentions


def find_personal_names(headline: str) -> list[Location]:
    """Return the locations whose names `headline` uses for a person."""
    matches = list(_match_names(headline))
    return [
        location
        for match in matches
        for location in match.locations
        if is_personal_name(match, location, matches)
    ]


def _match_names(headline: str) -> Iterator[NameMatch]:
    """Yield the gazetteer names that start with a capital. "US" matches, but "Us" does not."""
    gazetteer = load_gazetteer()
    tokens = TOKEN_PATTERN.findall(headline)
    start_indexes = [index for index, token in enumerate(tokens) if token[0].isupper()]
    for key, start_index, end_index in gazetteer.names.find_phrases(tokens, start_indexes):
        locations = gazetteer.names.values_by_key[key]
        if locations and (key not in gazetteer.acronym_keys or tokens[start_index].isupper()):
            yield NameMatch(key, locations, headline, tokens, start_index, end_index)


def _resolve_match(match: NameMatch, other_matches: Sequence[NameMatch]) -> Location | None:
    if qualified_city := _find_qualified_city(match, other_matches):
        return qualified_city
    location = _choose_namesake(match, other_matches)
    return location if is_location(match, location, other_matches) else None


def _find_qualified_city(match: NameMatch, other_matches: Sequence[NameMatch]) -> Location | None:
    """Resolve the "Paris, Texas" form."""
    if match.get_next_token() != ",":
        return None
    areas = {
        (location.country_code, location.us_state_code)
        for other in other_matches
        for location in other.locations
        if other.start_index == match.end_index + 1 and location.kind is LocationKind.AREA
    }
    cities = [
        location
        for location in match.locations
        if location.kind is LocationKind.CITY
        and (location.country_code, location.us_state_code) in areas
    ]
    return max(cities, key=lambda city: city.prominence, default=None)


def _choose_namesake(match: NameMatch, other_matches: Sequence[NameMatch]) -> Location:
    if len(match.locations) == 1:
        return match.locations[0]
    named_country_codes = _list_context_country_codes(match, other_matches)

    def compute_rank(location: Location) -> int:
        is_named = location.country_code in named_country_codes
        return location.prominence * (NAMED_COUNTRY_FACTOR if is_named else 1)

    return max(match.locations, key=compute_rank)


def _list_context_country_codes(match: NameMatch, other_matches: Sequence[NameMatch]) -> set[str]:
    if match.key == "georgia" and not _CAUCASUS_WORDS.isdisjoint(map(normalize_word, match.tokens)):
        return {"GE"}
    return {
        location.country_code
        for other in other_matches
        for location in other.locations
        if location.country_code and location.kind is not LocationKind.CITY
    }
