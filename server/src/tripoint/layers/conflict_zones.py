"""Derives conflict zones from clusters of violent events."""

from collections import Counter
from collections.abc import Iterable, Sequence
from statistics import fmean

import shapely
from shapely.geometry.base import BaseGeometry

from tripoint.geography.geometry import convert_to_geojson
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.details import ConflictZoneDetails
from tripoint.layers.parsers.ucdp import ConflictEvent
from tripoint.layers.records import FeatureRecord, group_items
from tripoint.layers.severity import SeverityScale
from tripoint.layers.values import build_slug

CELL_SIZE_DEGREES = 0.5
CELL_RADIUS_DEGREES = 0.36
"""Large enough that the discs of diagonally adjacent cells overlap."""
CLOSING_RADIUS_DEGREES = 0.2
MIN_EVENT_COUNT = 3
DEATH_COUNT_SCALE = SeverityScale(medium=25, high=100, critical=500)
MAX_PARTY_COUNT = 4
WORLD_BOUNDS = shapely.box(-180, -90, 180, 90)
STANDALONE_AREAS = frozenset({"Gaza Strip", "West Bank"})
"""UCDP files these under the country that is party to the conflict, not the one they are in."""

Cell = tuple[int, int]


def build_conflict_zones(events: Sequence[ConflictEvent]) -> list[FeatureRecord]:
    """Cluster each territory alone, so that neighbouring conflicts do not chain into one zone."""
    latest_revisions = {event.id: event for event in events}.values()
    territories = group_items(latest_revisions, get_territory).values()
    return [zone for territory_events in territories for zone in cluster_events(territory_events)]


def get_territory(event: ConflictEvent) -> str:
    return event.province if event.province in STANDALONE_AREAS else event.country


def cluster_events(events: Sequence[ConflictEvent]) -> list[FeatureRecord]:
    """Draw a disc for each grid cell that has events, and join those that overlap."""
    cells = list(group_items(events, get_cell).values())
    centers = [compute_center(cell_events) for cell_events in cells]
    # Growing and then shrinking the discs fills the slivers between them.
    discs = (center.buffer(CELL_RADIUS_DEGREES + CLOSING_RADIUS_DEGREES) for center in centers)
    outlines = shapely.union_all(list(discs)).buffer(-CLOSING_RADIUS_DEGREES)
    center_index = shapely.STRtree(centers)
    zones = []
    for outline in shapely.get_parts(outlines.intersection(WORLD_BOUNDS)):
        indexes = sorted(center_index.query(outline, predicate="intersects"))
        zone_events = [event for index in indexes for event in cells[index]]
        if is_sustained_or_deadly(zone_events):
            zones.append(build_zone(outline, zone_events))
    return zones


def get_cell(event: ConflictEvent) -> Cell:
    longitude, latitude = event.position
    return int((longitude + 180) / CELL_SIZE_DEGREES), int((latitude + 90) / CELL_SIZE_DEGREES)


def compute_center(events: Sequence[ConflictEvent]) -> shapely.Point:
    longitudes, latitudes = zip(*(event.position for event in events), strict=True)
    return shapely.Point(fmean(longitudes), fmean(latitudes))


def count_deaths(events: Iterable[ConflictEvent]) -> int:
    return sum(event.death_count for event in events)


def is_sustained_or_deadly(events: Sequence[ConflictEvent]) -> bool:
    return len(events) >= MIN_EVENT_COUNT or count_deaths(events) >= DEATH_COUNT_SCALE.medium


def build_zone(outline: BaseGeometry, events: Sequence[ConflictEvent]) -> FeatureRecord:
    column, row = Counter(map(get_cell, events)).most_common(1)[0][0]
    territory_slug = build_slug(get_territory(events[0]))
    parties = Counter(party for event in events for party in event.parties)
    return FeatureRecord(
        id=build_feature_id(LayerId.CONFLICT_ZONES, f"{territory_slug}-{column}-{row}"),
        layer_id=LayerId.CONFLICT_ZONES,
        title=build_title(events),
        severity=DEATH_COUNT_SCALE.get_severity(count_deaths(events)),
        geometry=convert_to_geojson(outline),
        started_at=min(event.started_at for event in events),
        updated_at=max(event.updated_at for event in events),
        details=ConflictZoneDetails(
            event_count=len(events),
            death_count=count_deaths(events),
            civilian_death_count=sum(event.civilian_death_count for event in events),
            parties=[party for party, _ in parties.most_common(MAX_PARTY_COUNT)],
        ),
    )


def build_title(events: Sequence[ConflictEvent]) -> str:
    """Name the zone after the province with the most events."""
    territory = get_territory(events[0])
    provinces = Counter(event.province for event in events if event.province not in ("", territory))
    if not provinces:
        return territory
    province = provinces.most_common(1)[0][0]
    return f"{province}{' and nearby areas' if len(provinces) > 1 else ''}, {territory}"
