"""The four severity levels of a map feature."""

from dataclasses import dataclass
from enum import StrEnum


class Severity(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    CRITICAL = "critical"


SEVERITY_RANKS = {severity: rank for rank, severity in enumerate(Severity)}


def get_severity_rank(severity: Severity) -> int:
    return SEVERITY_RANKS[severity]


def get_highest_severity(*severities: Severity) -> Severity:
    return max(severities, key=get_severity_rank)


@dataclass(frozen=True, kw_only=True)
class SeverityScale:
    """The lowest value of each level above `Severity.LOW`."""

    medium: float
    high: float
    critical: float

    def get_severity(self, value: float) -> Severity:
        if value >= self.critical:
            return Severity.CRITICAL
        if value >= self.high:
            return Severity.HIGH
        return Severity.MEDIUM if value >= self.medium else Severity.LOW
