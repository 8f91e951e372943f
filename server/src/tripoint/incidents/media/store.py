"""Adds and removes a clip or photo together with its files."""

import hashlib
from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.errors import NotFoundError
from tripoint.incidents.locking import lock_incidents
from tripoint.incidents.media.files import MediaKind, delete_media_files, stage_media_files
from tripoint.incidents.queries import require_incident
from tripoint.incidents.reports.store import refresh_reports
from tripoint.incidents.tables import DispatchClip, Incident, ScenePhoto
from tripoint.incidents.topics import publish_incident_changes

MediaT = TypeVar("MediaT", DispatchClip, ScenePhoto)


def build_content_key(incident_id: UUID, content: bytes) -> str:
    return f"{incident_id}:{hashlib.sha256(content).hexdigest()}"


async def add_media(context: Context, row: MediaT, contents: Mapping[MediaKind, bytes]) -> MediaT:
    """Store `row` and return it, or return the stored row that it duplicates."""
    table = type(row)
    statement = select(table).where(table.deduplication_key == row.deduplication_key)
    async with (
        stage_media_files(context.settings, row.id, contents),
        context.begin_transaction() as session,
    ):
        await lock_incidents(session)
        if stored_row := (await session.exec(statement)).first():
            await delete_media_files(context.settings, [row.id])
            return stored_row
        incident = await require_incident(session, row.incident_id) if row.incident_id else None
        session.add(row)
        if incident:
            await publish_media_change(context, session, incident)
    return row


async def remove_media(context: Context, table: type[MediaT], media_id: UUID) -> None:
    async with context.begin_transaction() as session:
        await lock_incidents(session)
        row = await session.get(table, media_id)
        if row is None or row.incident_id is None:
            raise NotFoundError("media", media_id)
        incident = await require_incident(session, row.incident_id)
        await session.delete(row)
        if isinstance(row, ScenePhoto) and row.camera_name:
            # The camera would show the same scene again.
            incident.remaining_snapshot_count = 0
        await publish_media_change(context, session, incident)
    await delete_media_files(context.settings, [media_id])


async def publish_media_change(context: Context, session: AsyncSession, incident: Incident) -> None:
    await refresh_reports(session, [incident], context.services.clock.now())
    await publish_incident_changes(session, [incident.id])


async def find_content_type(session: AsyncSession, kind: MediaKind, media_id: UUID) -> str | None:
    """Return None unless the media belongs to an incident."""
    if kind is MediaKind.AUDIO:
        clip = await session.get(DispatchClip, media_id)
        return clip.content_type if clip and clip.incident_id else None
    return "image/jpeg" if await session.get(ScenePhoto, media_id) else None
