"""The hazards and infrastructure that the map layers hold for a region."""

from collections.abc import Sequence

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.briefs.editions import Edition
from tripoint.briefs.facts import NearbySite, StoryFacts
from tripoint.geography.geometry import compute_distance_km
from tripoint.geography.regions import RegionId
from tripoint.layers.definitions import LayerId
from tripoint.layers.queries import list_region_features, load_feature_rows
from tripoint.layers.schemas import FeatureProperties
from tripoint.layers.severity import Severity
from tripoint.layers.tables import StoredFeature
from tripoint.news.categories import Category

HAZARD_NAMES = {
    LayerId.EARTHQUAKES: "Earthquake",
    LayerId.FLOODS: "Flood",
    LayerId.STORMS: "Storm",
    LayerId.VOLCANOES: "Volcano",
    LayerId.WILDFIRES: "Wildfire",
}
SITE_DESCRIPTIONS = {
    LayerId.NUCLEAR_SITES: "a nuclear site",
    LayerId.MILITARY_BASES: "a military base",
}
SITE_CATEGORIES = (Category.CONFLICT, Category.NUCLEAR)
MAX_SITE_DISTANCE_KM = 50


async def list_severe_hazards(
    session: AsyncSession, region_id: RegionId, edition: Edition
) -> list[FeatureProperties]:
    hazards = await list_region_features(
        session, region_id, HAZARD_NAMES, edition.cutoff_at, (Severity.HIGH, Severity.CRITICAL)
    )
    return [hazard for hazard in hazards if hazard.started_at <= edition.cutoff_at]


async def list_nearby_sites(
    session: AsyncSession, region_id: RegionId, edition: Edition, stories: Sequence[StoryFacts]
) -> list[NearbySite]:
    is_site = col(StoredFeature.layer_id).in_(SITE_DESCRIPTIONS)
    is_in_region = col(StoredFeature.region_ids).contains([region_id.value])
    sites = await load_feature_rows(session, is_site & is_in_region, edition.cutoff_at)
    return [site for facts in stories if (site := find_nearest_site(facts, sites))]


def find_nearest_site(facts: StoryFacts, sites: Sequence[StoredFeature]) -> NearbySite | None:
    story = facts.story
    if story.category not in SITE_CATEGORIES or story.is_location_approximate:
        return None
    if story.longitude is None or story.latitude is None:
        return None
    position = (story.longitude, story.latitude)
    nearby_sites = [
        NearbySite(facts, site.title, SITE_DESCRIPTIONS[site.layer_id], distance_km)
        for site in sites
        if (distance_km := compute_distance_km(position, (site.longitude, site.latitude)))
        <= MAX_SITE_DISTANCE_KM
    ]
    return min(nearby_sites, key=lambda site: site.distance_km, default=None)
