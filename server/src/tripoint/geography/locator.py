"""Chooses a story's pin, countries and regions from all of its headlines."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from tripoint.geography.countries import Country, get_country
from tripoint.geography.gazetteer import Location, LocationKind
from tripoint.geography.regions import RegionId, get_region_id
from tripoint.geography.scoring import INDIRECT_SCORE, ScoredLocation
from tripoint.geography.story_context import has_tied_namesake, score_story_locations

# A city or an area replaces its country as the pin only with this share of the country's score,
# so that one headline's local angle does not move a national story.
MIN_SPECIFIC_SCORE_SHARE = 0.25


@dataclass(frozen=True, slots=True)
class Pin:
    name: str
    # None for a sea when the story names none of its coastal countries.
    country_code: str | None
    latitude: float
    longitude: float
    is_approximate: bool


@dataclass(frozen=True, slots=True)
class StoryGeography:
    pin: Pin | None
    country_codes: tuple[str, ...]
    region_ids: tuple[RegionId, ...]


def locate_story(headlines: Iterable[str]) -> StoryGeography:
    scored_headlines = score_story_locations(list(headlines))
    locations = [item.location for items in scored_headlines for item in items]
    country_codes = {location.country_code for location in locations if location.country_code}
    # A sea or a strait is in the region of its first coastal country.
    coastal_codes = {code for location in locations for code in location.coastal_country_codes[:1]}
    region_ids = {get_region_id(code) for code in country_codes | coastal_codes}
    return StoryGeography(
        pin=_choose_pin(scored_headlines, country_codes),
        country_codes=tuple(sorted(country_codes)),
        region_ids=tuple(region_id for region_id in RegionId if region_id in region_ids),
    )


def _choose_pin(
    scored_headlines: Sequence[list[ScoredLocation]], country_codes: set[str]
) -> Pin | None:
    """Each headline gives every country or water its best score; the first named wins a tie."""
    total_scores: Counter[Country | Location] = Counter()
    for scored_locations in scored_headlines:
        headline_scores: Counter[Country | Location] = Counter()
        for location, score in scored_locations:
            territory = get_country(location.country_code or "") or location
            headline_scores[territory] = max(headline_scores[territory], score)
        total_scores += headline_scores
    if not total_scores:
        return None
    territory, total_score = total_scores.most_common(1)[0]
    if isinstance(territory, Location):
        return _build_water_pin(territory, country_codes)
    if not _is_country_confirmed(scored_headlines, territory):
        return None
    specific_location = _find_specific_location(scored_headlines, territory, total_score)
    return _build_land_pin(territory, specific_location)


def _is_country_confirmed(
    scored_headlines: Sequence[list[ScoredLocation]], country: Country
) -> bool:
    """Return False when each name in `country` is as likely to be elsewhere, as "Punjab" is."""
    return any(
        location.country_code == country.code and not has_tied_namesake(location)
        for scored_locations in scored_headlines
        for location, _ in scored_locations
    )


def _find_specific_location(
    scored_headlines: Sequence[list[ScoredLocation]], country: Country, country_score: int
) -> Location | None:
    """Return the best-supported city of `country`, else its best-supported area."""
    scores: Counter[Location] = Counter()
    for scored_locations in scored_headlines:
        for location, score in scored_locations:
            if location.country_code == country.code and score > INDIRECT_SCORE:
                scores[location] += score
    for kind in (LocationKind.CITY, LocationKind.AREA):
        for location, score in scores.most_common():
            if location.kind is kind and score >= MIN_SPECIFIC_SCORE_SHARE * country_score:
                return location
    return None


def _build_land_pin(country: Country, location: Location | None) -> Pin:
    if location is None:
        return Pin(
            country.name, country.code, country.latitude, country.longitude, is_approximate=True
        )
    return Pin(
        name=f"{location.name}, {country.name}",
        country_code=country.code,
        latitude=location.latitude,
        longitude=location.longitude,
        is_approximate=location.kind is LocationKind.AREA,
    )


def _build_water_pin(water: Location, country_codes: set[str]) -> Pin:
    """A strait lies in territorial waters, so it defaults to its first coastal country."""
    is_strait = water.kind is LocationKind.STRAIT
    named_codes = (code for code in water.coastal_country_codes if code in country_codes)
    country_code = next(named_codes, water.coastal_country_codes[0] if is_strait else None)
    return Pin(
        water.name, country_code, water.latitude, water.longitude, is_approximate=not is_strait
    )
