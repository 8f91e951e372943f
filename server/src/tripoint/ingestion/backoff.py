"""When a failed request is tried again."""

from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime

MAX_FIRST_BACKOFF = timedelta(minutes=2)
MAX_BACKOFF = timedelta(hours=1)
MAX_RETRY_AFTER = timedelta(hours=24)
MAX_DOUBLING_COUNT = 16


def compute_backoff(poll_interval: timedelta, failure_count: int) -> timedelta:
    """Return the delay after `failure_count` consecutive failures, which doubles with each."""
    multiplier: int = 2 ** min(failure_count - 1, MAX_DOUBLING_COUNT)
    return min(min(poll_interval, MAX_FIRST_BACKOFF) * multiplier, MAX_BACKOFF)


def parse_retry_after(header: str | None, now: datetime) -> timedelta:
    """Return the delay in a Retry-After header, or zero if it is absent or malformed."""
    try:
        if header and header.isdigit():
            seconds = float(header)
        else:
            seconds = (parsedate_to_datetime(header or "").astimezone(UTC) - now).total_seconds()
    except (ValueError, OverflowError):
        return timedelta(0)
    return timedelta(seconds=min(max(seconds, 0), MAX_RETRY_AFTER.total_seconds()))
