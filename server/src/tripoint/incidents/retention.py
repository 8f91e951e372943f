"""Deletes old incidents, and files that no row refers to."""

import asyncio
from datetime import timedelta

from sqlmodel import col, delete, select

from tripoint.context import Context
from tripoint.incidents.locking import lock_incidents
from tripoint.incidents.media.files import delete_media_files, list_media_ids
from tripoint.incidents.tables import DispatchClip, Incident, ScenePhoto

INCIDENT_RETENTION = timedelta(days=30)
ORPHAN_GRACE_PERIOD = timedelta(minutes=10)
"""A file is written before its row is committed."""


async def delete_expired_incidents(context: Context) -> None:
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        await lock_incidents(session)
        is_expired = col(Incident.confirmed_at) < now - INCIDENT_RETENTION
        await session.exec(delete(Incident).where(is_expired))
    file_ids = await asyncio.to_thread(list_media_ids, context.settings, now - ORPHAN_GRACE_PERIOD)
    async with context.begin_transaction() as session:
        clip_ids = set(await session.exec(select(DispatchClip.id)))
        photo_ids = set(await session.exec(select(ScenePhoto.id)))
    await delete_media_files(context.settings, file_ids - clip_ids - photo_ids)
