"""The worker's handling of uploaded radio calls: transcribe, attach, expire."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import httpx
from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update

from tripoint.context import Context
from tripoint.incidents.locking import lock_incidents
from tripoint.incidents.media.files import MediaKind, delete_media_files, read_media_file
from tripoint.incidents.radio.matching import MAX_TRAILING_TIME, RadioCall, find_matching_incident
from tripoint.incidents.radio.privacy import find_personal_detail, redact_house_numbers
from tripoint.incidents.radio.transcription import (
    TranscriptionError,
    select_reliable_segments,
    transcribe_audio,
)
from tripoint.incidents.radio.transcripts import join_segments
from tripoint.incidents.reports.store import refresh_reports
from tripoint.incidents.tables import DispatchClip, Incident
from tripoint.incidents.topics import publish_incident_changes

BATCH_SIZE = 20
RETRY_DELAY = timedelta(minutes=5)
MAX_UNATTACHED_AGE = timedelta(minutes=55)
"""Leaves time for the deletion job to run within the hour."""

IS_UNATTACHED = col(DispatchClip.incident_id).is_(None)

logger = logging.getLogger(__name__)


async def transcribe_calls(context: Context) -> None:
    if context.settings.transcription_url is None:
        return
    statement = (
        select(DispatchClip)
        .where(
            IS_UNATTACHED, col(DispatchClip.transcription_due_at) <= context.services.clock.now()
        )
        .order_by(col(DispatchClip.recorded_at).desc())
        .limit(BATCH_SIZE)
    )
    async with context.begin_transaction() as session:
        calls = list(await session.exec(statement))
    if calls:
        async with httpx.AsyncClient() as client:
            for call in calls:
                await transcribe_call(context, client, call)


async def transcribe_call(context: Context, client: httpx.AsyncClient, call: DispatchClip) -> None:
    try:
        audio = await read_media_file(context.settings, MediaKind.AUDIO, call.id)
        recognized = await transcribe_audio(client, context.settings, audio, call.content_type)
    except (TranscriptionError, FileNotFoundError) as error:
        logger.warning("transcription of call %s failed: %s", call.id, error)
        retry_at = context.services.clock.now() + RETRY_DELAY
        await update_call(context, call.id, transcription_due_at=retry_at)
        return
    # Unreliable segments are searched too, since their words may be audible in the clip.
    if find_personal_detail(" ".join(segment.text for segment in recognized)):
        await delete_calls(context, col(DispatchClip.id) == call.id)
    else:
        segments = redact_house_numbers(select_reliable_segments(recognized))
        await update_call(context, call.id, segments=segments, transcription_due_at=None)


async def update_call(context: Context, call_id: UUID, **values: object) -> None:
    statement = update(DispatchClip).where(col(DispatchClip.id) == call_id).values(values)
    async with context.begin_transaction() as session:
        await session.exec(statement)


async def attach_calls(context: Context) -> None:
    """Try every transcribed call again, since a feed can list an incident 15 minutes late."""
    async with context.begin_transaction() as session:
        await lock_incidents(session)
        statement = select(DispatchClip).where(IS_UNATTACHED, col(DispatchClip.segments) != [])
        calls = list(await session.exec(statement))
        if not calls:
            return
        earliest_time = min(call.recorded_at for call in calls) - MAX_TRAILING_TIME
        incidents = await session.exec(
            select(Incident).where(Incident.confirmed_at >= earliest_time)
        )
        matches = await asyncio.to_thread(match_calls, calls, list(incidents))
        for call, incident in matches:
            call.incident_id = incident.id
        if changed := {incident.id: incident for _, incident in matches}:
            await refresh_reports(session, list(changed.values()), context.services.clock.now())
            await publish_incident_changes(session, changed)


def match_calls(
    calls: Sequence[DispatchClip], incidents: Sequence[Incident]
) -> list[tuple[DispatchClip, Incident]]:
    matches = []
    for call in calls:
        radio_call = RadioCall(call.recorded_at, join_segments(call.segments), call.units)
        if incident := find_matching_incident(radio_call, incidents):
            matches.append((call, incident))
    return matches


async def delete_expired_calls(context: Context) -> None:
    cutoff = context.services.clock.now() - MAX_UNATTACHED_AGE
    await delete_calls(context, col(DispatchClip.received_at) <= cutoff)


async def delete_calls(context: Context, condition: ColumnElement[bool]) -> None:
    statement = delete(DispatchClip).where(IS_UNATTACHED, condition).returning(col(DispatchClip.id))
    async with context.begin_transaction() as session:
        await lock_incidents(session)
        # Deleting the files before the commit means that a killed worker leaves no audio behind.
        await delete_media_files(context.settings, (await session.exec(statement)).scalars().all())
