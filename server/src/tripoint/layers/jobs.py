from datetime import timedelta

from sqlmodel import col, delete, not_

from tripoint.context import Context
from tripoint.ingestion.tables import SourceState
from tripoint.job import Job
from tripoint.layers.aircraft.queries import is_aircraft_current
from tripoint.layers.definitions import get_layer_topic
from tripoint.layers.queries import is_feature_current
from tripoint.layers.sources import SOURCES_BY_ID
from tripoint.layers.tables import StoredFeature, TrackedAircraft, WeatherZone
from tripoint.layers.weather_alerts import ZONE_LIFETIME
from tripoint.live.changes import publish_changes


async def delete_expired_map_data(context: Context) -> None:
    """Delete what has expired, and the features of sources that the operator has disabled."""
    now = context.services.clock.now()
    enabled_ids = SOURCES_BY_ID.keys() - context.settings.disabled_sources
    is_retained = is_feature_current(now) & col(StoredFeature.source_id).in_(enabled_ids)
    is_zone_expired = col(WeatherZone.fetched_at) < now - ZONE_LIFETIME
    is_source_disabled = col(SourceState.source_id).in_(SOURCES_BY_ID.keys() - enabled_ids)
    async with context.begin_transaction() as session:
        # With its old schedule and validators, a source that is enabled again would stay empty.
        await session.exec(delete(SourceState).where(is_source_disabled))
        await session.exec(delete(TrackedAircraft).where(not_(is_aircraft_current(now))))
        await session.exec(delete(WeatherZone).where(is_zone_expired))
        deletion = await session.exec(
            delete(StoredFeature).where(not_(is_retained)).returning(col(StoredFeature.layer_id))
        )
        await publish_changes(session, set(map(get_layer_topic, deletion.scalars())))


JOBS = [Job("delete-expired-map-data", delete_expired_map_data, timedelta(days=1))]
