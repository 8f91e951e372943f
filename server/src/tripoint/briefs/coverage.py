"""Whether the news feeds were working, which tells a quiet period from an outage."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.briefs.editions import Edition
from tripoint.briefs.tables import NewsOutageHour
from tripoint.context import Context
from tripoint.ingestion.catalogue import IMPORTABLE_SOURCES, get_enabled_sources
from tripoint.ingestion.state import get_source_states
from tripoint.ingestion.tables import SourceState

MAX_POLL_AGE = timedelta(minutes=30)
MAX_POLL_DURATION = timedelta(minutes=2)
MAX_OVERDUE_FEED_SHARE = 0.05
MAX_FAILING_FEED_SHARE = 0.5
MAX_OUTAGE_SHARE = 0.2
"""Of a period's hours. After a shorter outage, the feeds still list what was missed."""


def list_news_feed_ids(context: Context) -> list[str]:
    sources = get_enabled_sources(context)
    return [source.id for source in sources if source.id not in IMPORTABLE_SOURCES]


async def load_feed_states(context: Context, session: AsyncSession) -> list[SourceState]:
    states = await get_source_states(session)
    now = context.services.clock.now()
    return [
        states.get(feed_id) or SourceState(source_id=feed_id, next_poll_at=now)
        for feed_id in list_news_feed_ids(context)
    ]


def is_feed_behind(state: SourceState, time: datetime) -> bool:
    return state.last_success_at is None or state.last_success_at < time - MAX_POLL_AGE


def are_polls_overdue(states: Sequence[SourceState], edition: Edition, now: datetime) -> bool:
    """True after a first start or downtime, until the polls that catch up have ended."""
    overdue_count = sum(
        state.failure_count == 0
        and is_feed_behind(state, edition.cutoff_at)
        and state.next_poll_at <= now + MAX_POLL_DURATION
        for state in states
    )
    return overdue_count > len(states) * MAX_OVERDUE_FEED_SHARE


def are_feeds_failing(states: Sequence[SourceState], since: datetime) -> bool:
    """True if most feeds are failing and have not succeeded after `since`."""
    failing_count = sum(
        state.failure_count > 0 and is_feed_behind(state, since) for state in states
    )
    return failing_count > len(states) * MAX_FAILING_FEED_SHARE


async def record_outage(session: AsyncSession, now: datetime) -> None:
    starts_at = now.replace(minute=0, second=0, microsecond=0)
    await session.exec(insert(NewsOutageHour).values(starts_at=starts_at).on_conflict_do_nothing())


async def has_recorded_outage(session: AsyncSession, start: datetime, end: datetime) -> bool:
    statement = select(func.count()).where(
        NewsOutageHour.starts_at >= start, NewsOutageHour.starts_at < end
    )
    hour_count = (await session.exec(statement)).one()
    return timedelta(hours=hour_count) > (end - start) * MAX_OUTAGE_SHARE
