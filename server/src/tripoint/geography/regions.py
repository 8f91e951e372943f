"""The 15 regions."""

from enum import StrEnum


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
