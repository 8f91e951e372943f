"""Derives the current level, the chart series and the usual ranges from readings."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from statistics import quantiles
from zoneinfo import ZoneInfo

from tripoint.signals.schemas import HourSeries, Reading, SeriesPoint, SignalReport, UsualRange

LOCAL_TIMEZONE = ZoneInfo("America/New_York")
"""Meals follow the local clock, so hours are compared in it across daylight saving changes."""

CURRENT_DURATION = timedelta(hours=3)
CHART_DURATION = timedelta(days=14)
BASELINE_DURATION = timedelta(weeks=8)
MIN_BASELINE_SAMPLES = 7


def build_report(readings: Sequence[Reading], now: datetime) -> SignalReport:
    """`readings` must be in ascending order of time."""
    history = [item for item in readings if now - BASELINE_DURATION < item.recorded_at <= now]
    recent_readings = [item for item in history if item.recorded_at > now - CHART_DURATION]
    if not recent_readings:
        return SignalReport(readings=[], series=[])

    readings_by_hour: dict[int, list[Reading]] = defaultdict(list)
    for reading in history:
        readings_by_hour[get_local_time(reading).hour].append(reading)
    recent_hours = {get_local_time(reading).hour for reading in recent_readings}

    newest_reading = recent_readings[-1]
    local_hour = get_local_time(newest_reading).hour
    current_until = newest_reading.recorded_at + CURRENT_DURATION
    return SignalReport(
        current=newest_reading if now < current_until else None,
        current_until=current_until,
        local_hour=local_hour,
        usual_range=compute_usual_range(readings_by_hour[local_hour]),
        readings=recent_readings,
        series=[
            build_series(hour, readings_by_hour[hour], now)
            # Starting at noon keeps the hours of one night together.
            for hour in sorted(recent_hours, key=lambda hour: (hour - 12) % 24)
        ],
    )


def build_series(local_hour: int, readings: Sequence[Reading], now: datetime) -> HourSeries:
    levels_by_date = {get_local_time(reading).date(): reading.level for reading in readings}
    last_date = (now.astimezone(LOCAL_TIMEZONE) - timedelta(hours=local_hour)).date()
    dates = [last_date - timedelta(days=age) for age in reversed(range(CHART_DURATION.days))]
    return HourSeries(
        local_hour=local_hour,
        points=[SeriesPoint(local_date=date, level=levels_by_date.get(date)) for date in dates],
        usual_range=compute_usual_range(readings),
    )


def compute_usual_range(readings: Sequence[Reading]) -> UsualRange | None:
    """Exclude the newest of `readings`, so that a spike is not compared with itself."""
    levels = [reading.level for reading in readings[:-1]]
    if len(levels) < MIN_BASELINE_SAMPLES:
        return None
    low, *_, high = quantiles(levels, n=10, method="inclusive")
    return UsualRange(low=round(low), high=round(high), sample_count=len(levels))


def get_local_time(reading: Reading) -> datetime:
    return reading.recorded_at.astimezone(LOCAL_TIMEZONE)
