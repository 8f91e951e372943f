from datetime import datetime
from typing import Annotated, Literal, TypeVar

from pydantic import Field

from tripoint.geography.geometry import Geometry, Position
from tripoint.incidents.tables import IncidentStatus, IncidentType
from tripoint.layers.definitions import LayerGroup, LayerId
from tripoint.layers.details import FeatureDetails
from tripoint.layers.severity import Severity
from tripoint.news.categories import Category
from tripoint.news.schemas import StorySummary
from tripoint.schemas import ApiModel

ValueT = TypeVar("ValueT")
Omittable = Annotated[ValueT | None, Field(exclude_if=lambda value: value is None)]
"""A field whose key is left out of the JSON when it has no value."""


class SourceCredit(ApiModel):
    name: str
    url: str
    license: str


class CoverageArea(ApiModel):
    """An area that a dispatch feed reports on."""

    name: str
    bbox: tuple[float, float, float, float]
    """West, south, east, north."""


class Layer(ApiModel):
    id: LayerId
    name: str
    group: LayerGroup
    premium: bool
    order: int
    count: int
    updated_at: datetime | None
    """When the data was last known to be current. Null until a source has answered."""
    data_date: datetime | None
    """The publisher's time of the newest record."""
    is_delayed: bool
    credits: list[SourceCredit]
    coverage_areas: list[CoverageArea]
    """For `us_incidents`, the areas of the enabled dispatch feeds. Empty for other layers."""


class LayerList(ApiModel):
    items: list[Layer]


class FeatureProperties(ApiModel):
    id: str
    layer_id: LayerId
    title: str
    severity: Severity
    started_at: datetime
    updated_at: datetime
    detail_ref: str | None = None
    """The id of the story or incident."""
    anchor: Omittable[Position] = None
    """Where the marker of a line or polygon goes. For a storm, its current position."""

    source_count: Omittable[int] = None
    language: Omittable[str] = None
    category: Omittable[Category] = None
    location_name: Omittable[str] = None
    is_approximate: Omittable[bool] = None

    incident_type: Omittable[IncidentType] = None
    incident_status: Omittable[IncidentStatus] = None


class MapFeature(ApiModel):
    type: Literal["Feature"] = "Feature"
    geometry: Geometry
    properties: FeatureProperties


class MapFeatureCollection(ApiModel):
    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[MapFeature]


class FeatureDetail(MapFeature):
    credits: list[SourceCredit]
    stories: list[StorySummary]
    """The verified stories about this feature, highest ranked first."""
    details: Omittable[FeatureDetails] = None
    """Premium only. Stories and incidents have none, since they have their own routes."""


class AircraftDetails(ApiModel):
    type: str | None
    """The ICAO type designator."""
    type_name: str | None
    registration: str | None
    speed_kt: int | None
    track: list[Position]
    """Recent positions, oldest first, ending at the current one."""


class Aircraft(ApiModel):
    id: str
    callsign: str | None
    lat: float
    lon: float
    altitude_ft: int | None
    """Null on the ground, and when the altitude is unknown."""
    is_on_ground: bool
    heading_deg: int | None
    seen_at: datetime
    details: Omittable[AircraftDetails] = None
    """Premium only."""


class AircraftList(ApiModel):
    items: list[Aircraft]
