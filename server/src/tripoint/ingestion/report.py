"""The table that `tripoint list-sources` prints."""

from datetime import datetime
from typing import Any

from tripoint.context import Context
from tripoint.ingestion.catalogue import get_enabled_sources
from tripoint.ingestion.source import Source
from tripoint.ingestion.state import get_source_states
from tripoint.ingestion.tables import SourceState

HEADER = ["source", "status", "last_success", "newest_record", "next_poll", "skipped", "last_error"]


async def build_source_report(context: Context) -> list[list[str]]:
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        states = await get_source_states(session)
    rows = [HEADER]
    for source in get_enabled_sources(context):
        state = states.get(source.id) or SourceState(source_id=source.id, next_poll_at=now)
        rows.append(
            [
                source.id,
                get_source_status(source, state, now),
                format_time(state.last_success_at),
                format_time(state.newest_record_at),
                format_time(state.next_poll_at if source.url else None),
                str(state.skipped_record_count),
                state.last_error or "-",
            ]
        )
    return rows


def get_source_status(source: Source[Any], state: SourceState, now: datetime) -> str:
    if state.failure_count:
        return "failing"
    if state.last_success_at is None:
        return "pending"
    if source.stale_after is None or state.newest_record_at is None:
        return "ok"
    return "stale" if now - state.newest_record_at > source.stale_after else "ok"


def format_time(value: datetime | None) -> str:
    return value.isoformat(timespec="seconds") if value else "-"
