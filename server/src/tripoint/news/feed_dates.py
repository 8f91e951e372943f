"""Publication times of feed entries, including the formats that feedparser misreads."""

import re
from datetime import UTC, datetime, timedelta

from feedparser import FeedParserDict

ZONE_OFFSET_HOURS = {
    "BST": 1,
    "CET": 1,
    "CEST": 2,
    "EET": 2,
    "EEST": 3,
    "MSK": 3,
    "HKT": 8,
    "SGT": 8,
    "JST": 9,
    "KST": 9,
    "AEST": 10,
    "AEDT": 11,
    "NZST": 12,
    "NZDT": 13,
}
"""feedparser reads these zone names as UTC."""

YEAR_FIRST_PATTERN = re.compile(r"\d\d-\d\d-\d\d\s+\d\d:\d\d")


def parse_entry_time(entry: FeedParserDict) -> datetime | None:
    """Return when `entry` was published, or None if its date is absent or unreadable."""
    for key in ("published", "updated"):
        text = entry[key].strip() if key in entry else ""
        try:
            if YEAR_FIRST_PATTERN.fullmatch(text):
                return datetime.strptime(text, "%y-%m-%d %H:%M").replace(tzinfo=UTC)
            if text and (fields := entry.get(f"{key}_parsed")):
                year, month, day, hour, minute, second = fields[:6]
                offset = timedelta(hours=ZONE_OFFSET_HOURS.get(text.split()[-1], 0))
                return datetime(year, month, day, hour, minute, second, tzinfo=UTC) - offset
        except (ValueError, OverflowError):
            continue
    return None
