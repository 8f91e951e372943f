"""Copies the picture of the nearest traffic camera for each major incident."""

import asyncio
import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.errors import ApiError
from tripoint.geography.geometry import compute_distance_km
from tripoint.incidents.camera_sources import CameraSource
from tripoint.incidents.locking import lock_incidents
from tripoint.incidents.media.photos import PhotoDescription, store_photo
from tripoint.incidents.tables import Incident, IncidentStatus, TrafficCamera
from tripoint.ingestion.catalogue import get_enabled_sources
from tripoint.ingestion.fetcher import FetchError, FetchRequest, NotModifiedError
from tripoint.layers.severity import Severity

MAJOR_SEVERITIES = (Severity.HIGH, Severity.CRITICAL)
SNAPSHOT_INTERVAL = timedelta(minutes=10)
MAX_DISTANCE_KM = 0.5
SEARCH_RADIUS_DEGREES = 0.01
MAX_IMAGE_BYTES = 5 * 1024 * 1024

logger = logging.getLogger(__name__)


async def capture_snapshots(context: Context) -> None:
    sources = {
        source.id: source
        for source in get_enabled_sources(context)
        if isinstance(source, CameraSource)
    }
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        cameras = await claim_due_cameras(session, list(sources), now)
    await asyncio.gather(
        *(
            capture_snapshot(context, incident_id, camera, sources[camera.source_id])
            for incident_id, camera in cameras.items()
        )
    )


async def claim_due_cameras(
    session: AsyncSession, source_ids: list[str], now: datetime
) -> dict[UUID, TrafficCamera]:
    """Count an attempt for each incident that is due, and return its nearest camera."""
    await lock_incidents(session)
    cameras = {}
    pairs = await list_due_pairs(session, source_ids, now)
    for incident, camera in sorted(pairs, key=lambda pair: measure_distance_km(*pair)):
        if incident.id not in cameras and measure_distance_km(incident, camera) <= MAX_DISTANCE_KM:
            cameras[incident.id] = camera
            incident.remaining_snapshot_count -= 1
            incident.snapshot_attempted_at = now
    return cameras


async def list_due_pairs(
    session: AsyncSession, source_ids: list[str], now: datetime
) -> list[tuple[Incident, TrafficCamera]]:
    radius = SEARCH_RADIUS_DEGREES
    is_nearby = and_(
        col(TrafficCamera.lat).between(Incident.lat - radius, Incident.lat + radius),
        col(TrafficCamera.lon).between(Incident.lon - radius, Incident.lon + radius),
    )
    attempted_at = col(Incident.snapshot_attempted_at)
    statement = (
        select(Incident, TrafficCamera)
        .join(TrafficCamera, is_nearby)
        .where(
            col(TrafficCamera.source_id).in_(source_ids),
            Incident.status == IncidentStatus.ACTIVE,
            Incident.confirmed_at > now - SNAPSHOT_INTERVAL,
            col(Incident.severity).in_(MAJOR_SEVERITIES),
            Incident.remaining_snapshot_count > 0,
            or_(attempted_at.is_(None), attempted_at <= now - SNAPSHOT_INTERVAL),
        )
    )
    return list(await session.exec(statement))


def measure_distance_km(incident: Incident, camera: TrafficCamera) -> float:
    return compute_distance_km((incident.lon, incident.lat), (camera.lon, camera.lat))


async def capture_snapshot(
    context: Context, incident_id: UUID, camera: TrafficCamera, source: CameraSource
) -> None:
    request = FetchRequest(
        camera.image_url, max_body_bytes=MAX_IMAGE_BYTES, allowed_hosts=source.list_image_hosts()
    )
    description = PhotoDescription(
        context.services.clock.now(), credit=source.credit, camera_name=camera.name
    )
    try:
        response = await context.fetcher.fetch(request)
        await store_photo(context, incident_id, response.body, description)
    except (FetchError, NotModifiedError, ApiError) as error:
        logger.warning("snapshot from camera %r failed: %s", camera.name, error)
