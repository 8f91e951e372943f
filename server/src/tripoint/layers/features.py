"""Serves the features of any layer, whether they are stored or computed."""

from collections.abc import Awaitable, Callable, Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.incidents.agencies import AGENCIES
from tripoint.incidents.features import list_incident_features
from tripoint.incidents.tables import Incident
from tripoint.layers.aircraft.queries import list_aircraft_features
from tripoint.layers.chokepoints import list_chokepoints
from tripoint.layers.definitions import LayerId
from tripoint.layers.queries import (
    build_map_feature,
    build_map_features,
    load_feature_rows,
    load_feature_summaries,
    merge_details,
)
from tripoint.layers.related_stories import MAX_RELATED_STORY_COUNT, list_related_stories
from tripoint.layers.schemas import FeatureDetail, MapFeature, SourceCredit
from tripoint.layers.sources import SOURCES_BY_ID
from tripoint.layers.story_features import StoryFeature, list_hotspots, list_news_pins
from tripoint.layers.tables import StoredFeature, TrackedAircraft
from tripoint.layers.values import MAX_TEXT_LENGTH
from tripoint.news.search import build_keyword_condition
from tripoint.news.tables import Story

STORY_LAYERS: dict[
    LayerId, Callable[[AsyncSession, datetime], Awaitable[Iterable[StoryFeature]]]
] = {
    LayerId.VERIFIED_NEWS: list_news_pins,
    LayerId.INTELLIGENCE_HOTSPOTS: list_hotspots,
    LayerId.CHOKEPOINTS: list_chokepoints,
}


async def list_layer_features(
    session: AsyncSession, layer_id: LayerId, now: datetime
) -> Iterable[MapFeature]:
    """The features of a large layer are built while the result is iterated, without `session`."""
    if layer_id in STORY_LAYERS:
        return (item.feature for item in await STORY_LAYERS[layer_id](session, now))
    if layer_id is LayerId.US_INCIDENTS:
        return await list_incident_features(session, now)
    if layer_id is LayerId.MILITARY_AIRCRAFT:
        return await list_aircraft_features(session, now)
    rows = await load_feature_summaries(session, col(StoredFeature.layer_id) == layer_id, now)
    return build_map_features(rows)


async def find_feature_detail(
    session: AsyncSession, layer_id: LayerId, feature_id: str, now: datetime
) -> FeatureDetail | None:
    """Return the feature with its Premium details, or None if it is not on the map."""
    if layer_id in STORY_LAYERS:
        return await find_story_feature_detail(session, layer_id, feature_id, now)
    if layer_id in (LayerId.US_INCIDENTS, LayerId.MILITARY_AIRCRAFT):
        return await find_summary_detail(session, layer_id, feature_id, now)
    return await find_stored_feature_detail(session, feature_id, now)


async def find_stored_feature_detail(
    session: AsyncSession, feature_id: str, now: datetime
) -> FeatureDetail | None:
    rows = await load_feature_rows(session, col(StoredFeature.id) == feature_id, now)
    if not rows:
        return None
    feature = build_map_feature(rows)
    return FeatureDetail(
        **dict(feature),
        credits=[SOURCES_BY_ID[row.source_id].credit for row in rows],
        stories=await list_related_stories(session, feature, rows, now),
        details=merge_details(rows),
    )


async def find_story_feature_detail(
    session: AsyncSession, layer_id: LayerId, feature_id: str, now: datetime
) -> FeatureDetail | None:
    candidates: Iterable[StoryFeature]
    if layer_id is LayerId.VERIFIED_NEWS:
        candidates = await list_news_pins(session, now, col(Story.id) == parse_uuid_key(feature_id))
    elif layer_id is LayerId.CHOKEPOINTS:
        candidates = await list_chokepoints(session, now, get_feature_key(feature_id))
    else:
        # The key is the slug of a location name, and a story's search text includes that name.
        names_location = build_keyword_condition([get_feature_key(feature_id)[:MAX_TEXT_LENGTH]])
        candidates = await list_hotspots(session, now, names_location)
    for item in candidates:
        if item.feature.properties.id == feature_id:
            stories = item.stories[:MAX_RELATED_STORY_COUNT]
            return FeatureDetail(
                **dict(item.feature), credits=[], stories=stories, details=item.details
            )
    return None


async def find_summary_detail(
    session: AsyncSession, layer_id: LayerId, feature_id: str, now: datetime
) -> FeatureDetail | None:
    """Return an incident or aircraft, whose details are served by its own route."""
    candidates: Iterable[MapFeature]
    if layer_id is LayerId.US_INCIDENTS:
        has_id = col(Incident.id) == parse_uuid_key(feature_id)
        candidates = await list_incident_features(session, now, has_id)
    else:
        has_id = col(TrackedAircraft.id) == get_feature_key(feature_id)
        candidates = await list_aircraft_features(session, now, has_id)
    for feature in candidates:
        if feature.properties.id == feature_id:
            source_credits = list(get_layer_credits(layer_id).values())
            return FeatureDetail(**dict(feature), credits=source_credits, stories=[])
    return None


def get_layer_credits(layer_id: LayerId) -> dict[str, SourceCredit]:
    """Return the credit of each of the layer's sources, by source id."""
    if layer_id is LayerId.US_INCIDENTS:
        return {source_id: agency.credit for source_id, agency in AGENCIES.items()}
    return {item.id: item.credit for item in SOURCES_BY_ID.values() if layer_id in item.layer_ids}


def get_feature_key(feature_id: str) -> str:
    return feature_id.partition(":")[2]


def parse_uuid_key(feature_id: str) -> UUID | None:
    try:
        return UUID(get_feature_key(feature_id))
    except ValueError:
        return None
