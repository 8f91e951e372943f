"""Finds the verified stories that are about a stored feature."""

import math
import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from shapely import Point
from sqlalchemy import ColumnElement
from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.geography.geometry import compute_bounds, compute_distance_km, convert_to_shape
from tripoint.layers.definitions import LayerId
from tripoint.layers.schemas import MapFeature
from tripoint.layers.severity import Severity
from tripoint.layers.story_features import list_visible_stories
from tripoint.layers.tables import StoredFeature
from tripoint.news.categories import Category
from tripoint.news.schemas import StorySummary
from tripoint.news.search import build_keyword_condition
from tripoint.news.tables import Story

MAX_RELATED_STORY_COUNT = 5
MAX_CANDIDATE_COUNT = 30
KM_PER_DEGREE = 111.0
EARTHQUAKE_TIME_TOLERANCE = timedelta(minutes=30)
"""Allows for feeds that round their publication times down."""
EARTHQUAKE_NEWS_PERIOD = timedelta(days=4)
EARTHQUAKE_RADIUS_KM = 300


@dataclass(frozen=True)
class RelationRule:
    """A story is related if it is on the subject and is located near the feature."""

    subject: ColumnElement[bool]
    radius_km: float
    accepts_country_pin: bool = True
    """Whether a story that is pinned only to the feature's country can be about it."""


def match_headline(pattern: str) -> ColumnElement[bool]:
    """Match headlines with a word that starts with `pattern`."""
    return col(Story.headline).regexp_match(rf"\m({pattern})", "i")


def match_phrases(*phrases: str, pattern: str = "") -> ColumnElement[bool]:
    """Find `phrases` in the search index, then require `pattern`, or a phrase, in the headline."""
    return build_keyword_condition(phrases) & match_headline(pattern or "|".join(phrases))


RELATION_RULES = {
    LayerId.CONFLICT_ZONES: RelationRule(col(Story.category) == Category.CONFLICT, 25),
    LayerId.EARTHQUAKES: RelationRule(
        match_phrases("earthquake", "quake", "tremor", "aftershock", "tsunami"),
        EARTHQUAKE_RADIUS_KM,
    ),
    LayerId.WILDFIRES: RelationRule(
        match_phrases("wildfire", "bushfire", "brush fire", "forest fire"), 120
    ),
    LayerId.STORMS: RelationRule(
        match_phrases("hurricane", "typhoon", "cyclone", "tropical storm"), 500
    ),
    LayerId.VOLCANOES: RelationRule(
        match_phrases("volcan", "eruption", "lava", "ash cloud", "ash plume"), 150
    ),
    LayerId.FLOODS: RelationRule(match_phrases("flood", "monsoon", "torrential"), 300),
    LayerId.US_WEATHER_ALERTS: RelationRule(
        match_phrases(
            "storm", "tornado", "hurricane", "blizzard", "flood", "heat wave", "heatwave"
        ),
        100,
        False,
    ),
    LayerId.MILITARY_BASES: RelationRule(
        match_phrases("base", "airbase", "airfield", pattern=r"(air)?bases?\M|airfield"), 40, False
    ),
    LayerId.NUCLEAR_SITES: RelationRule(
        match_phrases(
            "reactor", "nuclear", pattern="reactor|nuclear (power|plant|site|station|facilit)"
        ),
        70,
        False,
    ),
    LayerId.UNDERSEA_CABLES: RelationRule(
        match_phrases("cable", pattern=r"cables?\M(?! car)"), 150, False
    ),
    LayerId.PIPELINES: RelationRule(match_phrases("pipeline"), 50, False),
    LayerId.CYBER_THREATS: RelationRule(
        match_phrases("cyber", "hack", "ransomware", "botnet", "malware"), 0
    ),
}


async def list_related_stories(
    session: AsyncSession, feature: MapFeature, rows: Sequence[StoredFeature], now: datetime
) -> list[StorySummary]:
    rule = RELATION_RULES[feature.properties.layer_id]
    country_codes = [code for row in rows for code in row.country_codes]
    conditions = [rule.subject, is_story_at_feature(feature, country_codes, rule)]
    if feature.properties.layer_id is LayerId.EARTHQUAKES:
        if await has_stronger_neighbor(session, rows[0]):
            return []
        start = feature.properties.started_at - EARTHQUAKE_TIME_TOLERANCE
        conditions.append(col(Story.first_seen).between(start, start + EARTHQUAKE_NEWS_PERIOD))
    stories = await list_visible_stories(session, now, *conditions, limit=MAX_CANDIDATE_COUNT)
    if feature.properties.layer_id in (LayerId.UNDERSEA_CABLES, LayerId.PIPELINES):
        stories = [story for story in stories if is_story_on_route(story, feature, rule.radius_km)]
    return stories[:MAX_RELATED_STORY_COUNT]


def is_story_on_route(story: StorySummary, feature: MapFeature, radius_km: float) -> bool:
    """Measure from the line itself, since the bounding box of a long one spans many countries."""
    if story.location is None or feature.properties.title.lower() in story.headline.lower():
        return True
    pin = Point(story.location.longitude, story.location.latitude)
    return convert_to_shape(feature.geometry).distance(pin) * KM_PER_DEGREE <= radius_km


async def has_stronger_neighbor(session: AsyncSession, earthquake: StoredFeature) -> bool:
    """Return True for a foreshock or aftershock, since the coverage is about the main shock."""
    time, latitude = earthquake.started_at, earthquake.latitude
    longitude_margin, latitude_margin = compute_margins(EARTHQUAKE_RADIUS_KM, latitude)
    west, east = earthquake.longitude - longitude_margin, earthquake.longitude + longitude_margin
    longitude = col(StoredFeature.longitude)
    positions = await session.exec(
        select(StoredFeature.longitude, StoredFeature.latitude).where(
            StoredFeature.layer_id == LayerId.EARTHQUAKES,
            col(StoredFeature.latitude).between(
                latitude - latitude_margin, latitude + latitude_margin
            ),
            or_(*(longitude.between(west + offset, east + offset) for offset in (-360, 0, 360))),
            col(StoredFeature.details)["magnitude"].as_float()
            > (earthquake.details["magnitude"] or 0),
            col(StoredFeature.started_at).between(
                time - EARTHQUAKE_NEWS_PERIOD, time + EARTHQUAKE_NEWS_PERIOD
            ),
        )
    )
    epicenter = (earthquake.longitude, earthquake.latitude)
    return any(compute_distance_km(epicenter, item) <= EARTHQUAKE_RADIUS_KM for item in positions)


def is_story_at_feature(
    feature: MapFeature, country_codes: Sequence[str], rule: RelationRule
) -> ColumnElement[bool]:
    names_feature = match_headline(rf"{re.escape(feature.properties.title)}\M")
    condition = names_feature | is_story_near(feature, rule.radius_km)
    is_in_country = col(Story.country_code).in_(country_codes)
    if feature.properties.layer_id is LayerId.CYBER_THREATS:
        return is_in_country
    # A country has many minor events, and its coverage is about the larger ones.
    if rule.accepts_country_pin and feature.properties.severity is not Severity.LOW:
        return condition | (is_in_country & col(Story.is_location_approximate))
    return condition


def is_story_near(feature: MapFeature, radius_km: float) -> ColumnElement[bool]:
    """Match stories pinned within `radius_km` of the feature's bounding box."""
    west, south, east, north = compute_bounds(feature.geometry)
    longitude_margin, latitude_margin = compute_margins(radius_km, (south + north) / 2)
    longitude_offset = func.abs(col(Story.longitude) - (west + east) / 2)
    wrapped_offset = func.least(longitude_offset, func.abs(360 - longitude_offset))
    is_near_latitude = col(Story.latitude).between(south - latitude_margin, north + latitude_margin)
    return is_near_latitude & (wrapped_offset <= (east - west) / 2 + longitude_margin)


def compute_margins(radius_km: float, latitude: float) -> tuple[float, float]:
    """Return `radius_km` at `latitude` in degrees of longitude and of latitude."""
    latitude_margin = radius_km / KM_PER_DEGREE
    return latitude_margin / max(math.cos(math.radians(latitude)), 0.1), latitude_margin
