"""Deletes incidents with their files, and old files that no row refers to."""

import asyncio
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.incidents.locking import lock_incidents
from tripoint.incidents.media.files import delete_media_files, list_media_ids
from tripoint.incidents.tables import DispatchClip, Incident, ScenePhoto

INCIDENT_RETENTION = timedelta(days=30)


async def delete_incidents(
    context: Context, session: AsyncSession, incident_ids: Collection[UUID]
) -> None:
    """Files are deleted first, so that a crash leaves the rows from which a retry finds them."""
    if not incident_ids:
        return
    for table in (DispatchClip, ScenePhoto):
        statement = select(col(table.id)).where(col(table.incident_id).in_(incident_ids))
        await delete_media_files(context.settings, (await session.exec(statement)).all())
    await session.exec(delete(Incident).where(col(Incident.id).in_(incident_ids)))


async def delete_expired_incidents(context: Context) -> None:
    cutoff = context.services.clock.now() - INCIDENT_RETENTION
    async with context.begin_transaction() as session:
        await lock_incidents(session)
        expired_ids = await session.exec(select(Incident.id).where(Incident.confirmed_at < cutoff))
        await delete_incidents(context, session, expired_ids.all())
    # A newer file without a row may belong to a database that has not been restored yet.
    file_ids = await asyncio.to_thread(list_media_ids, context.settings, cutoff)
    async with context.begin_transaction() as session:
        clip_ids = set(await session.exec(select(DispatchClip.id)))
        photo_ids = set(await session.exec(select(ScenePhoto.id)))
    await delete_media_files(context.settings, file_ids - clip_ids - photo_ids)
