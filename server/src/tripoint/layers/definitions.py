"""The 17 layers, in the order of the layer picker."""

from dataclasses import dataclass
from enum import StrEnum


class LayerId(StrEnum):
    VERIFIED_NEWS = "verified_news"
    CONFLICT_ZONES = "conflict_zones"
    EARTHQUAKES = "earthquakes"
    WILDFIRES = "wildfires"
    INTELLIGENCE_HOTSPOTS = "intelligence_hotspots"
    STORMS = "storms"
    VOLCANOES = "volcanoes"
    FLOODS = "floods"
    US_INCIDENTS = "us_incidents"
    US_WEATHER_ALERTS = "us_weather_alerts"
    MILITARY_AIRCRAFT = "military_aircraft"
    MILITARY_BASES = "military_bases"
    NUCLEAR_SITES = "nuclear_sites"
    UNDERSEA_CABLES = "undersea_cables"
    PIPELINES = "pipelines"
    CHOKEPOINTS = "chokepoints"
    CYBER_THREATS = "cyber_threats"


class LayerGroup(StrEnum):
    EVENTS = "events"
    US_INCIDENTS = "us_incidents"
    MILITARY = "military"
    INFRASTRUCTURE = "infrastructure"


@dataclass(frozen=True)
class LayerDefinition:
    name: str
    group: LayerGroup


LAYERS = {
    LayerId.VERIFIED_NEWS: LayerDefinition("Verified news", LayerGroup.EVENTS),
    LayerId.CONFLICT_ZONES: LayerDefinition("Conflict zones", LayerGroup.EVENTS),
    LayerId.EARTHQUAKES: LayerDefinition("Earthquakes", LayerGroup.EVENTS),
    LayerId.WILDFIRES: LayerDefinition("Wildfires", LayerGroup.EVENTS),
    LayerId.INTELLIGENCE_HOTSPOTS: LayerDefinition("Intelligence hotspots", LayerGroup.EVENTS),
    LayerId.STORMS: LayerDefinition("Storms", LayerGroup.EVENTS),
    LayerId.VOLCANOES: LayerDefinition("Volcanoes", LayerGroup.EVENTS),
    LayerId.FLOODS: LayerDefinition("Floods", LayerGroup.EVENTS),
    LayerId.US_INCIDENTS: LayerDefinition("Live incidents", LayerGroup.US_INCIDENTS),
    LayerId.US_WEATHER_ALERTS: LayerDefinition("Severe weather", LayerGroup.US_INCIDENTS),
    LayerId.MILITARY_AIRCRAFT: LayerDefinition("Military aircraft", LayerGroup.MILITARY),
    LayerId.MILITARY_BASES: LayerDefinition("Military bases", LayerGroup.MILITARY),
    LayerId.NUCLEAR_SITES: LayerDefinition("Nuclear sites", LayerGroup.INFRASTRUCTURE),
    LayerId.UNDERSEA_CABLES: LayerDefinition("Undersea cables", LayerGroup.INFRASTRUCTURE),
    LayerId.PIPELINES: LayerDefinition("Pipelines", LayerGroup.INFRASTRUCTURE),
    LayerId.CHOKEPOINTS: LayerDefinition("Chokepoints", LayerGroup.INFRASTRUCTURE),
    LayerId.CYBER_THREATS: LayerDefinition("Cyber threats", LayerGroup.INFRASTRUCTURE),
}

FREE_LAYER_IDS = frozenset(
    {
        LayerId.VERIFIED_NEWS,
        LayerId.CONFLICT_ZONES,
        LayerId.EARTHQUAKES,
        LayerId.WILDFIRES,
        LayerId.US_INCIDENTS,
        LayerId.MILITARY_AIRCRAFT,
    }
)

STORY_LAYER_IDS = frozenset(
    {LayerId.VERIFIED_NEWS, LayerId.INTELLIGENCE_HOTSPOTS, LayerId.CHOKEPOINTS}
)
"""The layers that are computed from verified stories."""


def get_layer_topic(layer_id: LayerId) -> str:
    """Return the topic that is published when the layer changes."""
    if layer_id in STORY_LAYER_IDS:
        return "stories"
    return "aircraft" if layer_id is LayerId.MILITARY_AIRCRAFT else f"layer:{layer_id}"


def build_feature_id(layer_id: LayerId, key: object) -> str:
    return f"{layer_id}:{key}"


def find_layer_id(feature_id: str) -> LayerId | None:
    prefix = feature_id.partition(":")[0]
    return LayerId(prefix) if prefix in LAYERS else None
