from datetime import datetime
from typing import Any

from sqlalchemy import Column, Index, String
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from tripoint.database import create_enum_column
from tripoint.layers.definitions import LayerId
from tripoint.layers.severity import Severity


class StoredFeature(SQLModel, table=True):
    """One source's account of a feature. Rows that share an id are served as one feature."""

    __tablename__ = "map_feature"
    __table_args__ = (
        Index("ix_map_feature_layer", "layer_id", "latitude", "longitude"),
        Index("ix_map_feature_severity", "severity"),
        Index("ix_map_feature_regions", "region_ids", postgresql_using="gin"),
    )

    id: str = Field(primary_key=True)
    source_id: str = Field(primary_key=True, index=True)
    dataset: str
    """The part of the source that a snapshot replaces. Empty if the source has one part."""
    layer_id: LayerId = Field(sa_column=create_enum_column(LayerId))
    title: str
    severity: Severity = Field(sa_column=create_enum_column(Severity))
    geometry: dict[str, Any] = Field(sa_column=Column(JSONB, nullable=False))
    longitude: float
    latitude: float
    country_codes: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    region_ids: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    details: dict[str, Any] = Field(sa_column=Column(JSONB, nullable=False))
    started_at: datetime
    updated_at: datetime
    expires_at: datetime | None = None
    content_hash: str
    """Of the parsed record, so that an unchanged one is not written again."""


class TrackedAircraft(SQLModel, table=True):
    __tablename__ = "aircraft"

    id: str = Field(primary_key=True)
    callsign: str | None
    lat: float
    lon: float
    altitude_ft: int | None
    is_on_ground: bool
    heading_deg: int | None
    seen_at: datetime
    type: str | None
    registration: str | None
    speed_kt: int | None
    track: list[list[float]] = Field(sa_column=Column(JSONB, nullable=False))


class WeatherZone(SQLModel, table=True):
    """The cached outline of a zone that weather alerts refer to."""

    __tablename__ = "weather_zone"

    id: str = Field(primary_key=True)
    geometry: dict[str, Any] | None = Field(sa_column=Column(JSONB(none_as_null=True)))
    """None if the zone has no polygon."""
    fetched_at: datetime
