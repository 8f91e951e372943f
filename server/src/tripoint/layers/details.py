"""The Premium detail of each kind of feature, as raw values that the app formats."""

from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from tripoint.layers.severity import Severity
from tripoint.layers.values import Count, Link, LongText, Quantity, Text, Timestamp
from tripoint.schemas import ApiModel


class AlertLevel(StrEnum):
    """The publisher's estimate of humanitarian impact."""

    GREEN = "green"
    YELLOW = "yellow"
    ORANGE = "orange"
    RED = "red"


ALERT_SEVERITIES = {
    AlertLevel.GREEN: Severity.LOW,
    AlertLevel.YELLOW: Severity.MEDIUM,
    AlertLevel.ORANGE: Severity.HIGH,
    AlertLevel.RED: Severity.CRITICAL,
}


class FacilityStatus(StrEnum):
    OPERATING = "operating"
    UNDER_CONSTRUCTION = "under_construction"
    INACTIVE = "inactive"


class MilitaryBaseType(StrEnum):
    AIR = "air"
    NAVAL = "naval"
    OTHER = "other"


class PipelineFuel(StrEnum):
    OIL = "oil"
    GAS = "gas"
    GAS_LIQUIDS = "gas_liquids"


class BaseDetails(ApiModel):
    source_url: Link = None
    """The publisher's page about this feature."""


class ConflictZoneDetails(BaseDetails):
    """Totals from the feature's `startedAt` to its `updatedAt`."""

    kind: Literal["conflict_zone"] = "conflict_zone"
    event_count: int
    death_count: int
    civilian_death_count: int
    parties: list[Text]


class EarthquakeDetails(BaseDetails):
    kind: Literal["earthquake"] = "earthquake"
    magnitude: Annotated[float, Field(ge=-3, le=11)] | None
    depth_km: Annotated[float, Field(ge=-100, le=1000)] | None
    felt_report_count: Count | None
    alert_level: AlertLevel | None


class WildfireDetails(BaseDetails):
    kind: Literal["wildfire"] = "wildfire"
    area_hectares: Quantity | None
    contained_percent: Annotated[float, Field(ge=0, le=100)] | None = None
    personnel_count: Count | None = None
    affected_population: Count | None = None


class HotspotDetails(BaseDetails):
    kind: Literal["hotspot"] = "hotspot"
    story_count: int
    """Verified in the last 24 hours."""
    baseline_story_count: float
    """The daily mean of the 7 days before."""
    source_count: int


class StormDetails(BaseDetails):
    kind: Literal["storm"] = "storm"
    wind_speed_kmh: Quantity | None = None
    peak_wind_speed_kmh: Quantity | None = None
    affected_population: Count | None = None
    alert_level: AlertLevel | None = None
    countries: list[Text] = Field(default_factory=list)


class VolcanoDetails(BaseDetails):
    kind: Literal["volcano"] = "volcano"
    alert_level: AlertLevel | None = None
    countries: list[Text]
    description: LongText | None


class FloodDetails(BaseDetails):
    kind: Literal["flood"] = "flood"
    alert_level: AlertLevel
    countries: list[Text]
    description: LongText | None


class WeatherAlertDetails(BaseDetails):
    kind: Literal["weather_alert"] = "weather_alert"
    areas: list[Text]
    issuer: Text | None
    ends_at: Timestamp | None
    description: LongText | None
    instruction: LongText | None


class MilitaryBaseDetails(BaseDetails):
    kind: Literal["military_base"] = "military_base"
    base_type: MilitaryBaseType
    country: Text | None
    operator: Text | None


class NuclearSiteDetails(BaseDetails):
    kind: Literal["nuclear_site"] = "nuclear_site"
    status: FacilityStatus | None
    capacity_mw: Quantity | None
    country: Text | None
    operator: Text | None


class CableDetails(BaseDetails):
    kind: Literal["cable"] = "cable"
    operator: Text | None
    length_km: Quantity
    """The length of the mapped route, which may be a part of the cable."""


class PipelineDetails(BaseDetails):
    kind: Literal["pipeline"] = "pipeline"
    fuel: PipelineFuel
    status: FacilityStatus | None
    operator: Text | None
    length_km: Quantity
    """The length of the mapped route."""
    capacity_barrels_per_day: Quantity | None = None
    """In barrels of oil equivalent, for every fuel."""


class ChokepointDetails(BaseDetails):
    kind: Literal["chokepoint"] = "chokepoint"
    story_count: int
    narrowest_width_km: float
    connected_waters: list[str]


class CyberThreatDetails(BaseDetails):
    """Counts by country of hosting or registration, which does not identify an attacker."""

    kind: Literal["cyber_threat"] = "cyber_threat"
    malicious_network_count: int | None = None
    botnet_server_count: int | None = None
    malware_families: list[Text] = Field(default_factory=list)


FeatureDetails = Annotated[
    ConflictZoneDetails
    | EarthquakeDetails
    | WildfireDetails
    | HotspotDetails
    | StormDetails
    | VolcanoDetails
    | FloodDetails
    | WeatherAlertDetails
    | MilitaryBaseDetails
    | NuclearSiteDetails
    | CableDetails
    | PipelineDetails
    | ChokepointDetails
    | CyberThreatDetails,
    Field(discriminator="kind"),
]
