"""Reads and writes the stored readings."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import ARRAY, Date, Integer, col, delete, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.live.changes import publish_change
from tripoint.signals.schemas import Reading
from tripoint.signals.tables import SignalReading

SIGNALS_TOPIC = "signals"


async def load_readings(session: AsyncSession, start_date: date) -> list[Reading]:
    rows = await session.exec(
        select(SignalReading)
        .where(SignalReading.date >= start_date)
        .order_by(col(SignalReading.date), col(SignalReading.hour_utc))
    )
    return [Reading.model_validate(row) for row in rows]


async def store_readings(session: AsyncSession, readings: Sequence[Reading]) -> None:
    """Insert `readings`. The last one for an hour replaces any other, stored or in `readings`."""
    unique_readings = {reading.recorded_at: reading for reading in readings}.values()
    # Arrays keep this one statement with three parameters, whatever the row count.
    rows = select(
        func.unnest(literal([reading.date for reading in unique_readings], ARRAY(Date))),
        func.unnest(literal([reading.hour_utc for reading in unique_readings], ARRAY(Integer))),
        func.unnest(literal([reading.level for reading in unique_readings], ARRAY(Integer))),
    )
    statement = insert(SignalReading).from_select(["date", "hour_utc", "level"], rows)
    changed_rows = await session.exec(
        statement.on_conflict_do_update(
            index_elements=["date", "hour_utc"],
            set_={"level": statement.excluded.level},
            where=col(SignalReading.level) != statement.excluded.level,
        ).returning(col(SignalReading.date))
    )
    if changed_rows.first():
        await publish_change(session, SIGNALS_TOPIC)


async def delete_readings_before(session: AsyncSession, end_date: date) -> None:
    await session.exec(delete(SignalReading).where(col(SignalReading.date) < end_date))
