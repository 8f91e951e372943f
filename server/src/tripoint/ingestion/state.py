"""Queries on the polling state of sources."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.ingestion.tables import SourceState


async def get_source_states(session: AsyncSession) -> dict[str, SourceState]:
    return {state.source_id: state for state in await session.exec(select(SourceState))}


async def create_missing_states(
    session: AsyncSession, source_ids: Collection[str], now: datetime
) -> None:
    known_ids = set(await session.exec(select(SourceState.source_id)))
    rows = [
        {"source_id": source_id, "next_poll_at": now}
        for source_id in source_ids
        if source_id not in known_ids
    ]
    if rows:
        await session.exec(insert(SourceState).values(rows).on_conflict_do_nothing())


async def list_due_source_ids(session: AsyncSession, now: datetime) -> set[str]:
    statement = select(SourceState.source_id).where(SourceState.next_poll_at <= now)
    return set(await session.exec(statement))


async def claim_source(
    session: AsyncSession, source_id: str, now: datetime, lease: timedelta
) -> SourceState | None:
    """Postpone a due source by `lease` and return it, or None if another poller was first."""
    statement = (
        update(SourceState)
        .where(col(SourceState.source_id) == source_id, col(SourceState.next_poll_at) <= now)
        .values(next_poll_at=now + lease)
        .returning(SourceState)
    )
    return (await session.exec(statement)).scalar_one_or_none()
