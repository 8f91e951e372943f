"""Builds an incident's response for a free or a Premium viewer."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.errors import NotFoundError
from tripoint.incidents.agencies import AGENCIES
from tripoint.incidents.media.files import MediaKind
from tripoint.incidents.media.signing import UrlSigner
from tripoint.incidents.radio.transcripts import join_segments
from tripoint.incidents.schemas import (
    DispatchClipDetail,
    IncidentDetail,
    ScenePhotoDetail,
    TimelineEntry,
    TranscriptLine,
)
from tripoint.incidents.tables import (
    DispatchClip,
    Incident,
    IncidentEvent,
    IncidentReport,
    ScenePhoto,
)


async def require_incident(session: AsyncSession, incident_id: UUID) -> Incident:
    incident = await session.get(Incident, incident_id)
    if incident is None:
        raise NotFoundError("incident", incident_id)
    return incident


async def load_incident_detail(
    session: AsyncSession, incident_id: UUID, signer: UrlSigner | None
) -> IncidentDetail:
    """Without `signer`, the result has the media counts and nothing derived from the media."""
    incident, report = await load_report(session, incident_id, allows_radio=signer is not None)
    events = await session.exec(
        select(IncidentEvent)
        .where(IncidentEvent.incident_id == incident_id)
        .order_by(col(IncidentEvent.occurred_at).desc(), col(IncidentEvent.id).desc())
    )
    clips = await list_clips(session, incident_id)
    photos = await list_photos(session, incident_id)
    return IncidentDetail(
        **incident.model_dump(),
        report=report.text,
        report_origin=report.origin,
        report_written_at=report.written_at,
        timeline=[TimelineEntry.model_validate(event) for event in events],
        credit=AGENCIES[incident.source_id].credit,
        clip_count=len(clips),
        photo_count=len(photos),
        clips=[build_clip_detail(clip, signer) for clip in clips] if signer else [],
        photos=[build_photo_detail(photo, signer) for photo in photos] if signer else [],
    )


async def load_report(
    session: AsyncSession, incident_id: UUID, *, allows_radio: bool
) -> tuple[Incident, IncidentReport]:
    includes_radio = col(IncidentReport.includes_radio)
    rows = await session.exec(
        select(Incident, IncidentReport)
        .join(IncidentReport)
        .where(Incident.id == incident_id, includes_radio.in_({False, allows_radio}))
        .order_by(includes_radio.desc())
    )
    row = rows.first()
    if row is None:
        raise NotFoundError("incident", incident_id)
    return row


async def list_clips(session: AsyncSession, incident_id: UUID) -> list[DispatchClip]:
    statement = select(DispatchClip).where(DispatchClip.incident_id == incident_id)
    order = (col(DispatchClip.recorded_at), col(DispatchClip.id))
    return list(await session.exec(statement.order_by(*order)))


async def list_photos(session: AsyncSession, incident_id: UUID) -> list[ScenePhoto]:
    statement = select(ScenePhoto).where(ScenePhoto.incident_id == incident_id)
    order = (col(ScenePhoto.taken_at), col(ScenePhoto.id))
    return list(await session.exec(statement.order_by(*order)))


def build_clip_detail(clip: DispatchClip, signer: UrlSigner) -> DispatchClipDetail:
    return DispatchClipDetail(
        **clip.model_dump(),
        audio_url=signer.build_url(MediaKind.AUDIO, clip.id),
        duration_s=max(1, round(clip.duration_ms / 1000)),
        transcript=join_segments(clip.segments),
        lines=[TranscriptLine.model_validate(segment) for segment in clip.segments],
    )


def build_photo_detail(photo: ScenePhoto, signer: UrlSigner) -> ScenePhotoDetail:
    return ScenePhotoDetail(
        **photo.model_dump(),
        url=signer.build_url(MediaKind.PHOTO, photo.id),
        thumbnail_url=signer.build_url(MediaKind.THUMBNAIL, photo.id),
    )
