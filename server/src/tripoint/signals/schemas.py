import datetime

from pydantic import computed_field

from tripoint.schemas import ApiModel


class Reading(ApiModel):
    date: datetime.date
    """In UTC."""
    hour_utc: int
    level: int
    """From 0 to 100."""

    @computed_field  # type: ignore[prop-decorator]
    @property
    def recorded_at(self) -> datetime.datetime:
        return datetime.datetime.combine(self.date, datetime.time(self.hour_utc), datetime.UTC)


class UsualRange(ApiModel):
    """The 10th to 90th percentile of earlier readings at the same local hour."""

    low: int
    high: int
    sample_count: int


class SeriesPoint(ApiModel):
    local_date: datetime.date
    level: int | None
    """Null where no reading was supplied."""


class HourSeries(ApiModel):
    """The last 14 occurrences of one hour of the day in Washington, oldest first."""

    local_hour: int
    points: list[SeriesPoint]
    usual_range: UsualRange | None


class SignalReport(ApiModel):
    current: Reading | None = None
    """The newest reading, unless it is too old to be current."""
    current_until: datetime.datetime | None = None
    """When the newest reading stops being current."""
    local_hour: int | None = None
    """The hour of the newest reading in Washington."""
    usual_range: UsualRange | None = None
    """For `localHour`. Null until that hour has enough earlier readings."""
    readings: list[Reading]
    """Every reading of the last 14 days, oldest first."""
    series: list[HourSeries]
    """One for each local hour in `readings`, from noon to noon."""


class ReadingUploadResult(ApiModel):
    imported_count: int
    refused_count: int
    errors: list[str]
    """The line number and cause of each of the first 100 refused rows."""
