"""Builds the list of layers with their counts, freshness and credits."""

from collections.abc import Mapping
from dataclasses import asdict
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.incidents.features import count_active_incidents, list_coverage_areas
from tripoint.ingestion.catalogue import IMPORTABLE_SOURCES, get_enabled_sources
from tripoint.ingestion.state import get_source_states
from tripoint.layers.aircraft.queries import count_aircraft
from tripoint.layers.chokepoints import CHOKEPOINTS
from tripoint.layers.definitions import FREE_LAYER_IDS, LAYERS, STORY_LAYER_IDS, LayerId
from tripoint.layers.features import get_layer_credits
from tripoint.layers.freshness import Freshness, assess_source, combine_freshness
from tripoint.layers.queries import count_stored_features
from tripoint.layers.schemas import Layer, LayerList, SourceCredit
from tripoint.layers.story_features import count_news_pins, list_hotspots
from tripoint.settings import Settings


async def load_layer_list(context: Context) -> LayerList:
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        counts = await count_features(session, now)
        states = await get_source_states(session)
        coverage_areas = await list_coverage_areas(session, context.settings, now)
    freshness_by_source = {
        source.id: assess_source(source, states[source.id], now)
        for source in get_enabled_sources(context)
        if source.id in states
    }
    layers = [
        Layer(
            id=layer_id,
            name=definition.name,
            group=definition.group,
            premium=layer_id not in FREE_LAYER_IDS,
            order=order,
            count=counts.get(layer_id, 0),
            credits=list_enabled_credits(layer_id, context.settings),
            coverage_areas=coverage_areas if layer_id is LayerId.US_INCIDENTS else [],
            **asdict(assess_layer(layer_id, freshness_by_source)),
        )
        for order, (layer_id, definition) in enumerate(LAYERS.items())
    ]
    return LayerList(items=layers)


async def count_features(session: AsyncSession, now: datetime) -> dict[LayerId, int]:
    return await count_stored_features(session, now) | {
        LayerId.VERIFIED_NEWS: await count_news_pins(session, now),
        LayerId.INTELLIGENCE_HOTSPOTS: len(await list_hotspots(session, now)),
        LayerId.CHOKEPOINTS: len(CHOKEPOINTS),
        LayerId.MILITARY_AIRCRAFT: await count_aircraft(session, now),
        LayerId.US_INCIDENTS: await count_active_incidents(session, now),
    }


def assess_layer(layer_id: LayerId, freshness_by_source: Mapping[str, Freshness]) -> Freshness:
    is_story_layer = layer_id in STORY_LAYER_IDS
    if is_story_layer:
        # News feeds are the only sources that cannot be imported from a file.
        source_ids = freshness_by_source.keys() - IMPORTABLE_SOURCES.keys()
    else:
        source_ids = freshness_by_source.keys() & get_layer_credits(layer_id).keys()
    sources = [freshness_by_source[source_id] for source_id in source_ids]
    return combine_freshness(sources, are_redundant=is_story_layer)


def list_enabled_credits(layer_id: LayerId, settings: Settings) -> list[SourceCredit]:
    credits_by_name = {
        credit.name: credit
        for source_id, credit in get_layer_credits(layer_id).items()
        if source_id not in settings.disabled_sources
    }
    return list(credits_by_name.values())
