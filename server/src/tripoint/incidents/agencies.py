"""The agencies whose dispatch feeds are ingested, by source id."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from tripoint.layers.schemas import CoverageArea, SourceCredit

PACIFIC_TIME = ZoneInfo("America/Los_Angeles")
CENTRAL_TIME = ZoneInfo("America/Chicago")

SEATTLE = [CoverageArea(name="Seattle", bbox=(-122.46, 47.48, -122.22, 47.74))]
AUSTIN = [CoverageArea(name="Austin", bbox=(-98.17, 30.02, -97.37, 30.63))]
# One box around California would also claim Reno and Las Vegas.
CALIFORNIA = [
    CoverageArea(name="California", bbox=bbox)
    for bbox in [
        (-124.5, 38.0, -120.0, 42.0),
        (-123.1, 36.5, -118.0, 38.0),
        (-122.0, 35.0, -115.7, 36.5),
        (-120.7, 32.55, -114.7, 35.0),
    ]
]


@dataclass(frozen=True)
class Agency:
    credit: SourceCredit
    time_zone: ZoneInfo
    coverage_areas: list[CoverageArea]


def build_credit(name: str, url: str) -> SourceCredit:
    return SourceCredit(name=name, url=url, license="Public domain")


AGENCIES = {
    "seattle-fire": Agency(
        build_credit("Seattle Fire Department", "https://data.seattle.gov/d/kzjm-xkqj"),
        PACIFIC_TIME,
        SEATTLE,
    ),
    "austin-fire": Agency(
        build_credit("Austin Fire Department", "https://data.austintexas.gov/d/wpu4-x69d"),
        CENTRAL_TIME,
        AUSTIN,
    ),
    "austin-traffic": Agency(
        build_credit("City of Austin", "https://data.austintexas.gov/d/dx9v-zd7x"),
        CENTRAL_TIME,
        AUSTIN,
    ),
    "chp": Agency(
        build_credit("California Highway Patrol", "https://www.chp.ca.gov"),
        PACIFIC_TIME,
        CALIFORNIA,
    ),
}
