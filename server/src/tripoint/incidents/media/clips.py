"""Stores the audio that receivers and the operator upload."""

import asyncio
from uuid import UUID

from tripoint.context import Context
from tripoint.errors import InvalidRequestError
from tripoint.incidents.media.audio import inspect_audio
from tripoint.incidents.media.files import MediaKind
from tripoint.incidents.media.store import add_media, build_content_key
from tripoint.incidents.radio.privacy import find_personal_detail, redact_house_numbers
from tripoint.incidents.radio.transcripts import join_segments, parse_transcript
from tripoint.incidents.radio.upload import CallUpload
from tripoint.incidents.schemas import ClipUpload
from tripoint.incidents.tables import DispatchClip, TranscriptSegment


async def store_radio_call(context: Context, upload: CallUpload) -> bool:
    """Store an unattached call, and return False if it was already stored."""
    now = context.services.clock.now()
    properties = await asyncio.to_thread(inspect_audio, upload.audio)
    clip = DispatchClip(
        deduplication_key=f"{upload.system}:{upload.talkgroup}:{upload.recorded_at.isoformat()}",
        label=upload.label,
        content_type=properties.content_type,
        duration_ms=properties.duration_ms,
        recorded_at=upload.recorded_at,
        received_at=now,
        units=upload.units,
        transcription_due_at=now,
    )
    return await add_media(context, clip, {MediaKind.AUDIO: upload.audio}) is clip


async def store_clip(context: Context, incident_id: UUID, upload: ClipUpload) -> DispatchClip:
    now = context.services.clock.now()
    audio = await upload.audio.read()
    properties = await asyncio.to_thread(inspect_audio, audio)
    clip = DispatchClip(
        incident_id=incident_id,
        deduplication_key=build_content_key(incident_id, audio + upload.transcript.encode()),
        label=upload.label or None,
        content_type=properties.content_type,
        duration_ms=properties.duration_ms,
        recorded_at=upload.recorded_at or now,
        received_at=now,
        segments=build_segments(upload.transcript, properties.duration_ms / 1000),
    )
    return await add_media(context, clip, {MediaKind.AUDIO: audio})


def build_segments(transcript: str, duration_s: float) -> list[TranscriptSegment]:
    try:
        segments = parse_transcript(transcript, duration_s)
    except ValueError as error:
        raise InvalidRequestError(str(error)) from error
    if term := find_personal_detail(join_segments(segments)):
        message = f"transcript contains {term!r}, which indicates patient or personal details"
        raise InvalidRequestError(message, "personal_details")
    return redact_house_numbers(segments)
