"""Clocks that tests and the development controls can set."""

from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at the real rate from whatever time it was last set to."""

    def __init__(self) -> None:
        self._offset = timedelta(0)

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, time: datetime) -> None:
        self._offset = time - datetime.now(UTC)


class FixedClock:
    def __init__(self, time: datetime) -> None:
        self._time = time

    def now(self) -> datetime:
        return self._time

    def set_time(self, time: datetime) -> None:
        self._time = time.astimezone(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._time += duration
