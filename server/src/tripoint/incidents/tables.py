from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel
from typing_extensions import TypedDict

from tripoint.database import create_enum_column
from tripoint.generation.origin import TextOrigin
from tripoint.layers.severity import Severity

MAX_SNAPSHOT_COUNT = 4


class IncidentType(StrEnum):
    FIRE = "fire"
    CRASH = "crash"
    HAZMAT = "hazmat"
    RESCUE = "rescue"
    AVIATION = "aviation"
    OTHER = "other"


class IncidentStatus(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"


class IncidentEventKind(StrEnum):
    DISPATCHED = "dispatched"
    UNITS_ASSIGNED = "units_assigned"
    ARRIVED = "arrived"
    RECLASSIFIED = "reclassified"
    SEVERITY_CHANGED = "severity_changed"
    CLOSED = "closed"
    REOPENED = "reopened"


class Incident(SQLModel, table=True):
    __tablename__ = "incident"
    __table_args__ = (
        UniqueConstraint("source_id", "external_id"),
        Index("ix_incident_status_source_id", "status", "source_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    source_id: str
    external_id: str
    type: IncidentType = Field(sa_column=create_enum_column(IncidentType))
    title: str
    severity: Severity = Field(sa_column=create_enum_column(Severity))
    status: IncidentStatus = Field(sa_column=create_enum_column(IncidentStatus))
    address: str
    locality: str
    lat: float
    lon: float
    units: list[str] = Field(default_factory=list, sa_type=JSONB)
    unit_count: int = 0
    """Units assigned so far. It exceeds the length of `units` if the source does not name them."""
    started_at: datetime
    arrived_at: datetime | None = None
    closed_at: datetime | None = None
    updated_at: datetime
    confirmed_at: datetime = Field(index=True)
    """The last time at which the source is known to have considered the incident active."""
    remaining_snapshot_count: int = MAX_SNAPSHOT_COUNT
    snapshot_attempted_at: datetime | None = None


class IncidentEvent(SQLModel, table=True):
    __tablename__ = "incident_event"

    id: int | None = Field(default=None, primary_key=True)
    incident_id: UUID = Field(foreign_key="incident.id", ondelete="CASCADE", index=True)
    kind: IncidentEventKind = Field(sa_column=create_enum_column(IncidentEventKind))
    occurred_at: datetime
    title: str
    severity: Severity = Field(sa_column=create_enum_column(Severity))
    units: list[str] = Field(default_factory=list, sa_type=JSONB)
    unit_count: int = 0


class IncidentReport(SQLModel, table=True):
    __tablename__ = "incident_report"

    incident_id: UUID = Field(foreign_key="incident.id", ondelete="CASCADE", primary_key=True)
    includes_radio: bool = Field(primary_key=True)
    """True for the Premium report, whose facts include transcripts."""
    facts: list[str] = Field(sa_type=JSONB)
    text: str
    origin: TextOrigin = Field(sa_column=create_enum_column(TextOrigin))
    written_at: datetime
    is_pending: bool = Field(index=True)
    """True until the text generator has been given these facts."""


class TranscriptSegment(TypedDict):
    start_s: float
    text: str


class DispatchClip(SQLModel, table=True):
    __tablename__ = "dispatch_clip"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    incident_id: UUID | None = Field(
        default=None, foreign_key="incident.id", ondelete="CASCADE", index=True
    )
    """None for a radio call that is not attached, which is never served."""
    deduplication_key: str = Field(unique=True)
    label: str | None = None
    content_type: str
    duration_ms: int
    recorded_at: datetime
    received_at: datetime
    units: list[str] = Field(default_factory=list, sa_type=JSONB)
    """The transmitting units, if the receiver identified them."""
    segments: list[TranscriptSegment] = Field(default_factory=list, sa_type=JSONB)
    transcription_due_at: datetime | None = None


class ScenePhoto(SQLModel, table=True):
    __tablename__ = "scene_photo"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    incident_id: UUID = Field(foreign_key="incident.id", ondelete="CASCADE", index=True)
    deduplication_key: str = Field(unique=True)
    taken_at: datetime
    width: int
    height: int
    caption: str | None = None
    credit: str | None = None
    camera_name: str | None = None
    """Set for a snapshot from a traffic camera."""


class TrafficCamera(SQLModel, table=True):
    __tablename__ = "traffic_camera"

    source_id: str = Field(primary_key=True)
    image_url: str = Field(primary_key=True)
    name: str
    lat: float = Field(index=True)
    lon: float
