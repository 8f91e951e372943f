"""The `chokepoints` layer: straits and canals, rated by the verified stories about them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.geography.geometry import Position, build_point
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import ChokepointDetails
from tripoint.layers.schemas import FeatureProperties, MapFeature
from tripoint.layers.severity import SeverityScale
from tripoint.layers.story_features import SECURITY_CATEGORIES, StoryFeature, list_visible_stories
from tripoint.layers.values import build_slug
from tripoint.news.categories import Category
from tripoint.news.schemas import StorySummary
from tripoint.news.search import build_keyword_condition
from tripoint.news.tables import Story

SECURITY_STORY_WEIGHT = 2
STORY_WEIGHT_SCALE = SeverityScale(medium=1, high=4, critical=8)


@dataclass(frozen=True)
class Chokepoint:
    name: str
    position: Position
    narrowest_width_km: float
    connected_waters: tuple[str, str]
    keywords: list[str]
    """Every match of `pattern` has the words of one of these, which the search index finds."""
    pattern: str
    """Matches the headline or location name of a story about it, in Python and PostgreSQL."""


# fmt: off
CHOKEPOINTS = [
    Chokepoint("Strait of Hormuz", (56.45, 26.57), 39,
               ("Persian Gulf", "Gulf of Oman"), ["hormuz"],
               "hormuz"),
    Chokepoint("Bab el-Mandeb", (43.33, 12.58), 26,
               ("Red Sea", "Gulf of Aden"), ["bab mand", "red sea"],
               "bab.[ae]l.mand[ae]b|(^|[^a-z])red sea([^a-z]|$)"),
    Chokepoint("Suez Canal", (32.34, 30.7), 0.2,
               ("Mediterranean Sea", "Red Sea"), ["suez"],
               "suez canal"),
    Chokepoint("Bosphorus", (29.07, 41.12), 0.7,
               ("Black Sea", "Sea of Marmara"), ["bosporus", "bosphorus", "turkish straits"],
               "bosph?orus|turkish straits"),
    Chokepoint("Dardanelles", (26.4, 40.2), 1.2,
               ("Sea of Marmara", "Aegean Sea"), ["dardanelles", "turkish straits"],
               "dardanelles|turkish straits"),
    Chokepoint("Kerch Strait", (36.55, 45.3), 3.1,
               ("Black Sea", "Sea of Azov"), ["kerch"],
               "kerch (strait|bridge)"),
    Chokepoint("Strait of Gibraltar", (-5.5, 35.97), 14,
               ("Atlantic Ocean", "Mediterranean Sea"), ["gibraltar"],
               "straits? of gibraltar|gibraltar strait"),
    Chokepoint("English Channel", (1.45, 51.0), 33,
               ("Atlantic Ocean", "North Sea"), ["english channel", "dover"],
               "english channel|straits? of dover|dover strait"),
    Chokepoint("Danish Straits", (12.65, 56.03), 4,
               ("Baltic Sea", "North Sea"), ["danish strait", "great belt", "oresund", "øresund"],
               "danish straits?|great belt|[oøöØÖ]resund"),
    Chokepoint("Strait of Malacca", (101.3, 2.4), 38,
               ("Andaman Sea", "South China Sea"), ["malacca"],
               "straits? of malacca|malacca strait"),
    Chokepoint("Taiwan Strait", (119.7, 24.4), 126,
               ("South China Sea", "East China Sea"), ["taiwan strait"],
               "taiwan strait"),
    Chokepoint("Panama Canal", (-79.75, 9.12), 0.2,
               ("Caribbean Sea", "Pacific Ocean"), ["panama canal"],
               "panama canal"),
    Chokepoint("Bering Strait", (-168.6, 65.8), 82,
               ("Bering Sea", "Chukchi Sea"), ["bering"],
               "bering strait"),
]
# fmt: on


async def list_chokepoints(
    session: AsyncSession, now: datetime, slug: str | None = None
) -> list[StoryFeature]:
    """Return every chokepoint, or only the one that `slug` names."""
    chokepoints = [item for item in CHOKEPOINTS if slug in (None, build_slug(item.name))]
    pattern = "|".join(chokepoint.pattern for chokepoint in chokepoints)
    stories = await list_visible_stories(
        session,
        now,
        col(Story.category) != Category.ENTERTAINMENT,
        build_keyword_condition(keyword for item in chokepoints for keyword in item.keywords),
        col(Story.headline).regexp_match(pattern, "i")
        | col(Story.location_name).regexp_match(pattern, "i"),
    )
    return [
        build_chokepoint(item, [story for story in stories if is_story_about(story, item)], now)
        for item in chokepoints
    ]


def is_story_about(story: StorySummary, chokepoint: Chokepoint) -> bool:
    text = f"{story.headline}\n{story.location.name if story.location else ''}"
    return re.search(chokepoint.pattern, text, re.IGNORECASE) is not None


def build_chokepoint(
    chokepoint: Chokepoint, stories: Sequence[StorySummary], now: datetime
) -> StoryFeature:
    weight = sum(
        SECURITY_STORY_WEIGHT if story.category in SECURITY_CATEGORIES else 1 for story in stories
    )
    # A time that is constant all day keeps the ETag of a quiet layer unchanged.
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    properties = FeatureProperties(
        id=build_feature_id(LayerId.CHOKEPOINTS, build_slug(chokepoint.name)),
        layer_id=LayerId.CHOKEPOINTS,
        title=chokepoint.name,
        severity=STORY_WEIGHT_SCALE.get_severity(weight),
        started_at=min((story.verified_at for story in stories), default=midnight),
        updated_at=max((story.last_seen for story in stories), default=midnight),
    )
    details = ChokepointDetails(
        story_count=len(stories),
        narrowest_width_km=chokepoint.narrowest_width_km,
        connected_waters=chokepoint.connected_waters,
    )
    feature = MapFeature(geometry=build_point(*chokepoint.position), properties=properties)
    return StoryFeature(feature, stories, details)
