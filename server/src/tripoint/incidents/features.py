"""What the map's `us_incidents` layer shows."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.geography.geometry import build_point
from tripoint.incidents.agencies import AGENCIES
from tripoint.incidents.tables import Incident, IncidentStatus
from tripoint.ingestion.tables import SourceState
from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.schemas import CoverageArea, FeatureProperties, MapFeature
from tripoint.settings import Settings

MAX_UNCONFIRMED_AGE = timedelta(hours=6)
MAX_CLOSED_AGE = timedelta(hours=1)
MAX_POLL_AGE = timedelta(minutes=15)


async def list_current_incidents(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]
) -> list[Incident]:
    """Return the active and the recently closed incidents, newest first."""
    statement = (
        select(Incident)
        .where(
            Incident.confirmed_at > now - MAX_UNCONFIRMED_AGE,
            or_(
                Incident.status == IncidentStatus.ACTIVE,
                Incident.confirmed_at > now - MAX_CLOSED_AGE,
            ),
            *conditions,
        )
        .order_by(col(Incident.started_at).desc(), col(Incident.id))
    )
    return list(await session.exec(statement))


async def list_incident_features(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]
) -> list[MapFeature]:
    return list(map(build_feature, await list_current_incidents(session, now, *conditions)))


async def count_active_incidents(session: AsyncSession, now: datetime) -> int:
    statement = select(func.count()).where(
        Incident.status == IncidentStatus.ACTIVE, Incident.confirmed_at > now - MAX_UNCONFIRMED_AGE
    )
    return (await session.exec(statement)).one()


def build_feature(incident: Incident) -> MapFeature:
    return MapFeature(
        geometry=build_point(incident.lon, incident.lat),
        properties=FeatureProperties(
            id=build_feature_id(LayerId.US_INCIDENTS, str(incident.id)),
            layer_id=LayerId.US_INCIDENTS,
            title=incident.title,
            severity=incident.severity,
            started_at=incident.started_at,
            updated_at=incident.updated_at,
            detail_ref=str(incident.id),
            location_name=incident.locality,
            incident_type=incident.type,
            incident_status=incident.status,
        ),
    )


async def list_coverage_areas(
    session: AsyncSession, settings: Settings, now: datetime
) -> list[CoverageArea]:
    """Return the areas of the feeds that are enabled and whose last poll was a recent success."""
    source_ids = await session.exec(
        select(SourceState.source_id)
        .where(
            col(SourceState.source_id).in_(AGENCIES.keys() - settings.disabled_sources),
            SourceState.failure_count == 0,
            col(SourceState.last_success_at) > now - MAX_POLL_AGE,
        )
        .order_by(SourceState.source_id)
    )
    areas = [area for source_id in source_ids for area in AGENCIES[source_id].coverage_areas]
    return list({area.bbox: area for area in areas}.values())
