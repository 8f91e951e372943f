from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from tripoint.channels.tables import Channel, ChannelKind
from tripoint.geography.regions import RegionId
from tripoint.schemas import ApiModel


class ChannelSummary(ApiModel):
    id: str
    region_id: RegionId
    name: str
    kind: ChannelKind
    stream_url: str
    country_code: str
    language: str | None
    active: bool
    """False after repeated failed checks, until one succeeds."""
    is_live: bool | None
    """False for a recording. Null while the server cannot read the media playlist."""
    utc_offset_minutes: int | None = None
    """The current offset at the channel's location, if the catalogue gives its time zone."""


class ChannelList(ApiModel):
    items: list[ChannelSummary]


def build_channel_summary(channel: Channel, now: datetime) -> ChannelSummary:
    summary = ChannelSummary.model_validate(channel)
    if channel.timezone:
        offset = now.astimezone(ZoneInfo(channel.timezone)).utcoffset() or timedelta(0)
        summary.utc_offset_minutes = offset // timedelta(minutes=1)
    return summary
