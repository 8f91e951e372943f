"""Corrects each headline's locations with evidence from the story's other headlines."""

from collections import Counter
from collections.abc import Sequence

from tripoint.geography.gazetteer import Location, LocationKind, load_gazetteer
from tripoint.geography.mentions import find_personal_names
from tripoint.geography.scoring import BASE_SCORES, SITE_BONUS, ScoredLocation, score_locations
from tripoint.geography.words import build_key

# A namesake in another country is a rival with this share of a location's prominence.
MIN_RIVAL_PROMINENCE_SHARE = 0.5
# With this share, prominence alone is too weak for a pin.
MIN_TIED_PROMINENCE_SHARE = 0.8
# A city that one headline uses as a personal name needs this score in another.
MIN_CONFIRMED_CITY_SCORE = BASE_SCORES[LocationKind.CITY] + SITE_BONUS


def score_story_locations(headlines: Sequence[str]) -> list[list[ScoredLocation]]:
    """Return the scored locations of each headline."""
    scored_headlines = [score_locations(headline) for headline in headlines]
    scored_locations = [item for items in scored_headlines for item in items]
    personal_names = _find_cities_used_as_names(headlines, scored_locations)
    return [
        [
            _resolve_namesake(item, scored_locations)
            for item in items
            if item.location not in personal_names
        ]
        for items in scored_headlines
    ]


def has_tied_namesake(location: Location) -> bool:
    min_prominence = MIN_TIED_PROMINENCE_SHARE * location.prominence
    return any(rival.prominence >= min_prominence for rival in _list_rivals(location))


def _find_cities_used_as_names(
    headlines: Sequence[str], scored_locations: Sequence[ScoredLocation]
) -> set[Location]:
    """Recognise "Osaka wins" in a story that also has "Yumiko Osaka" but not "in Osaka"."""
    cities = {location for location, _ in scored_locations if location.kind is LocationKind.CITY}
    cities -= {item.location for item in scored_locations if item.score >= MIN_CONFIRMED_CITY_SCORE}
    if not cities:
        return set()
    return cities & {item for headline in headlines for item in find_personal_names(headline)}


def _resolve_namesake(
    item: ScoredLocation, scored_locations: Sequence[ScoredLocation]
) -> ScoredLocation:
    """Choose the namesake whose country has most of the story's other mentions."""
    rivals = _list_rivals(item.location)
    if not rivals:
        return item
    candidates = [item.location, *rivals]
    country_counts = Counter(
        location.country_code for location, _ in scored_locations if location not in candidates
    )
    location = max(candidates, key=lambda candidate: country_counts[candidate.country_code])
    return ScoredLocation(location, item.score)


def _list_rivals(location: Location) -> list[Location]:
    """A more prominent namesake is no rival, because the headline's context has ruled it out."""
    min_prominence = MIN_RIVAL_PROMINENCE_SHARE * location.prominence
    return [
        namesake
        for namesake in load_gazetteer().names.values_by_key[build_key(location.name)]
        if namesake.country_code != location.country_code
        and min_prominence <= namesake.prominence <= location.prominence
    ]
