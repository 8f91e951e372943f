from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from tripoint.generation.origin import TextOrigin
from tripoint.incidents.feeds.records import SourceTime
from tripoint.incidents.tables import IncidentEventKind, IncidentStatus, IncidentType
from tripoint.layers.schemas import SourceCredit
from tripoint.layers.severity import Severity
from tripoint.schemas import ApiModel, StorableText

ShortText = Annotated[StorableText, StringConstraints(strip_whitespace=True, max_length=200)]


class TimelineEntry(ApiModel):
    id: int
    kind: IncidentEventKind
    occurred_at: datetime
    title: str
    """The incident's title after this entry."""
    severity: Severity
    """The incident's severity after this entry."""
    units: list[str]
    """The units that this entry assigned."""
    unit_count: int


class TranscriptLine(ApiModel):
    start_s: float
    text: str


class DispatchClipDetail(ApiModel):
    id: UUID
    incident_id: UUID
    label: str | None
    audio_url: str
    """Signed, expiring, and relative to the API's address."""
    duration_s: int
    duration_ms: int
    recorded_at: datetime
    transcript: str
    lines: list[TranscriptLine]


class ScenePhotoDetail(ApiModel):
    id: UUID
    incident_id: UUID
    url: str
    """Signed, expiring, and relative to the API's address."""
    thumbnail_url: str
    taken_at: datetime
    width: int
    height: int
    caption: str | None
    credit: str | None
    camera_name: str | None
    """Set for a snapshot from a nearby traffic camera, which may not show the incident."""


class IncidentSummary(ApiModel):
    id: UUID
    source_id: str
    external_id: str
    """The agency's own number for the call."""
    type: IncidentType
    title: str
    severity: Severity
    status: IncidentStatus
    address: str
    locality: str
    lat: float
    lon: float
    started_at: datetime
    updated_at: datetime
    closed_at: datetime | None
    """Null while active, and if the incident was already closed when first seen."""
    confirmed_at: datetime
    """The last time at which the source is known to have considered the incident active."""
    units: list[str]
    unit_count: int
    """Exceeds the length of `units` if the source does not name its units."""


class IncidentList(ApiModel):
    items: list[IncidentSummary]


class IncidentDetail(IncidentSummary):
    report: str
    report_origin: TextOrigin
    report_written_at: datetime
    timeline: list[TimelineEntry]
    """Newest first."""
    credit: SourceCredit
    clip_count: int
    photo_count: int
    clips: list[DispatchClipDetail]
    """Oldest first. Empty without Premium."""
    photos: list[ScenePhotoDetail]
    """Oldest first. Empty without Premium."""


class ClipUpload(ApiModel):
    audio: UploadFile
    transcript: Annotated[StorableText, Field(max_length=20_000)] = ""
    """One line per utterance, each optionally starting with its time, as in "0:07 On scene"."""
    label: ShortText = ""
    recorded_at: SourceTime | None = None


class PhotoUpload(ApiModel):
    photo: UploadFile
    caption: ShortText = ""
    credit: ShortText = ""
    taken_at: SourceTime | None = None
