"""When a follow's notification is next due."""

from datetime import UTC, datetime, time, timedelta
from itertools import count
from zoneinfo import ZoneInfo


def compute_next_notification(local_time: str, timezone: str, after: datetime) -> datetime:
    """Return the first daily occurrence of `local_time` in `timezone` that is later than `after`.

    With the default `fold=0`, a time that a clock change repeats resolves to its first occurrence,
    and a time that it skips moves forward by the length of the gap.
    """
    zone = ZoneInfo(timezone)
    time_of_day = time.fromisoformat(local_time)
    # A gap at midnight moves the previous day's occurrence into the current day.
    first_date = after.astimezone(zone).date() - timedelta(days=1)
    occurrences = (
        datetime.combine(first_date + timedelta(days=day_offset), time_of_day, zone).astimezone(UTC)
        for day_offset in count()
    )
    return next(occurrence for occurrence in occurrences if occurrence > after)
