"""The periods that daily briefs and weekly digests cover."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from enum import StrEnum

CUTOFF_HOUR_UTC = 5


class BriefKind(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"


@dataclass(frozen=True)
class Edition:
    kind: BriefKind
    cutoff_at: datetime

    @property
    def duration(self) -> timedelta:
        return timedelta(days=1 if self.kind is BriefKind.DAILY else 7)

    @property
    def starts_at(self) -> datetime:
        return self.cutoff_at - self.duration


def get_current_edition(kind: BriefKind, now: datetime) -> Edition:
    """Return the edition with the latest cut-off at or before `now`. A week ends on Monday."""
    cutoff_date = (now.astimezone(UTC) - timedelta(hours=CUTOFF_HOUR_UTC)).date()
    if kind is BriefKind.WEEKLY:
        cutoff_date -= timedelta(days=cutoff_date.weekday())
    return Edition(kind, datetime.combine(cutoff_date, time(CUTOFF_HOUR_UTC), UTC))
