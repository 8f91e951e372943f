from datetime import datetime
from enum import StrEnum

from sqlmodel import Field, SQLModel

from tripoint.database import create_enum_column
from tripoint.geography.regions import RegionId


class ChannelKind(StrEnum):
    NEWS = "news"
    CAMERA = "cam"


class Channel(SQLModel, table=True):
    id: str = Field(primary_key=True)
    region_id: RegionId = Field(sa_column=create_enum_column(RegionId))
    name: str
    kind: ChannelKind = Field(sa_column=create_enum_column(ChannelKind))
    stream_url: str
    country_code: str
    language: str | None
    timezone: str | None
    catalogue_index: int

    active: bool = True
    is_live: bool | None = None
    failure_count: int = 0
    """Consecutive failed checks."""
    playlist_digest: str | None = None
    playlist_changed_at: datetime | None = None
