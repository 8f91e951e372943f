"""The 15 regions and their countries."""

import json
from enum import StrEnum

from tripoint.geography.data_files import read_data_file


class RegionId(StrEnum):
    NORTH_AMERICA = "north_america"
    CENTRAL_AMERICA_CARIBBEAN = "central_america_caribbean"
    SOUTH_AMERICA = "south_america"
    EUROPE = "europe"
    RUSSIA_CAUCASUS = "russia_caucasus"
    MIDDLE_EAST = "middle_east"
    NORTH_AFRICA = "north_africa"
    WEST_CENTRAL_AFRICA = "west_central_africa"
    EAST_AFRICA = "east_africa"
    SOUTHERN_AFRICA = "southern_africa"
    CENTRAL_ASIA = "central_asia"
    SOUTH_ASIA = "south_asia"
    EAST_ASIA = "east_asia"
    SOUTHEAST_ASIA = "southeast_asia"
    OCEANIA = "oceania"


REGION_NAMES = {
    RegionId.NORTH_AMERICA: "North America",
    RegionId.CENTRAL_AMERICA_CARIBBEAN: "Central America & Caribbean",
    RegionId.SOUTH_AMERICA: "South America",
    RegionId.EUROPE: "Europe",
    RegionId.RUSSIA_CAUCASUS: "Russia & Caucasus",
    RegionId.MIDDLE_EAST: "Middle East",
    RegionId.NORTH_AFRICA: "North Africa",
    RegionId.WEST_CENTRAL_AFRICA: "West & Central Africa",
    RegionId.EAST_AFRICA: "East Africa",
    RegionId.SOUTHERN_AFRICA: "Southern Africa",
    RegionId.CENTRAL_ASIA: "Central Asia",
    RegionId.SOUTH_ASIA: "South Asia",
    RegionId.EAST_ASIA: "East Asia",
    RegionId.SOUTHEAST_ASIA: "Southeast Asia",
    RegionId.OCEANIA: "Oceania",
}

REGION_IDS_BY_COUNTRY_CODE: dict[str, RegionId] = {
    country_code: RegionId(region_id)
    for region_id, country_codes in json.loads(read_data_file("regions.json")).items()
    for country_code in country_codes
}


def get_region_id(country_code: str) -> RegionId | None:
    """Return the region of an ISO alpha-2 code, or None if it is unknown or uninhabited."""
    return REGION_IDS_BY_COUNTRY_CODE.get(country_code.upper())
