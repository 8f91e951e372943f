"""Finds the city of a well-known venue at which a headline's event takes place."""

import re

from tripoint.geography.data_files import read_data_table
from tripoint.geography.gazetteer import Location, load_gazetteer
from tripoint.geography.words import build_key

_VENUES_BY_NAME = {row["name"]: row for row in read_data_table("venues.tsv")}
# Without a preposition, a venue stands for an actor: "White House says".
_VENUE_PATTERN = re.compile(
    r"\b(?i:(?:at|in|inside|outside|near) (?:the )?)"
    rf"({'|'.join(map(re.escape, _VENUES_BY_NAME))})\b"
)


def find_venue_cities(headline: str) -> list[Location]:
    return [_get_city(name) for name in _VENUE_PATTERN.findall(headline)]


def _get_city(venue_name: str) -> Location:
    venue = _VENUES_BY_NAME[venue_name]
    namesakes = load_gazetteer().names.values_by_key[build_key(venue["city"])]
    cities = [city for city in namesakes if city.country_code == venue["country_code"]]
    return max(cities, key=lambda city: city.prominence)
