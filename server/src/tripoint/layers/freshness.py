"""Decides how current a layer's data is from the state of its sources."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from tripoint.ingestion.source import Source
from tripoint.ingestion.tables import SourceState

MIN_POLL_GRACE = timedelta(minutes=4)
MAX_POLL_GRACE = timedelta(days=1)


@dataclass(frozen=True)
class Freshness:
    updated_at: datetime | None
    data_date: datetime | None
    is_delayed: bool


def assess_source(source: Source[Any], state: SourceState, now: datetime) -> Freshness:
    """A source is delayed if it has missed about two polls, or answers with stale records."""
    data_date = state.newest_record_at
    if state.last_success_at is None:
        return Freshness(None, None, is_delayed=state.failure_count > 0)
    if data_date and source.stale_after and now - data_date > source.stale_after:
        return Freshness(data_date, data_date, is_delayed=True)
    interval = source.get_poll_interval(data_date, now)
    grace = min(max(interval, MIN_POLL_GRACE), MAX_POLL_GRACE)
    is_overdue = source.url is not None and now - state.last_success_at > interval + grace
    return Freshness(state.last_success_at, data_date, is_overdue)


def combine_freshness(sources: Sequence[Freshness], *, are_redundant: bool) -> Freshness:
    """One delayed source delays the layer, unless the sources stand in for each other."""
    data_date = max((item.data_date for item in sources if item.data_date), default=None)
    delayed = [item for item in sources if item.is_delayed]
    latest_update = max((item.updated_at for item in sources if item.updated_at), default=None)
    if are_redundant or not delayed:
        return Freshness(latest_update, data_date, is_delayed=0 < len(delayed) == len(sources))
    delayed_times = (item.updated_at for item in delayed if item.updated_at)
    return Freshness(min(delayed_times, default=latest_update), data_date, is_delayed=True)
