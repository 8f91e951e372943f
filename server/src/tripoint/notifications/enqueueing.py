"""Turns due follows into one delivery per device, in the transaction that reschedules them."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.tables import User
from tripoint.briefs.editions import BriefKind, get_current_edition
from tripoint.briefs.tables import Brief, BriefStatus
from tripoint.geography.regions import RegionId
from tripoint.notifications.schedule import compute_next_notification
from tripoint.notifications.tables import RegionFollow

FOLLOW_BATCH_SIZE = 1000
MAX_DELIVERY_DELAY = timedelta(hours=12)
"""A push that would be later than this is dropped, since the next one is nearer."""

# A batch is passed as arrays, since a statement or a parameter per row is several times slower.
SELECT_DUE_FOLLOWS = text("""
    SELECT user_id, region_id, notify_local_time, timezone, next_notify_at
    FROM region_follow
    WHERE user_id = ANY(:user_ids) AND next_notify_at <= :due_limit
    ORDER BY sort_index
""")
RESCHEDULE_FOLLOWS = text("""
    UPDATE region_follow SET next_notify_at = due.next_notify_at
    FROM unnest(
        CAST(:user_ids AS uuid[]), CAST(:region_ids AS text[]), CAST(:times AS timestamptz[])
    ) AS due (user_id, region_id, next_notify_at)
    WHERE region_follow.user_id = due.user_id AND region_follow.region_id = due.region_id
""")
INSERT_DELIVERIES = text("""
    INSERT INTO push_delivery (device_id, brief_ids, next_attempt_at, expires_at, attempt_count)
    SELECT device.id, array_agg(due.brief_id ORDER BY due.ordinal), :now, :expires_at, 0
    FROM unnest(CAST(:user_ids AS uuid[]), CAST(:brief_ids AS uuid[]))
        WITH ORDINALITY AS due (user_id, brief_id, ordinal)
    JOIN device USING (user_id)
    JOIN entitlement USING (user_id)
    WHERE (entitlement.expires_at IS NULL OR entitlement.expires_at > :now)
        AND due.brief_id NOT IN (
            SELECT unnest(brief_ids) FROM push_delivery WHERE device_id = device.id
        )
    GROUP BY device.id
""")


class DueFollow(NamedTuple):
    user_id: UUID
    region_id: str
    notify_local_time: str
    timezone: str
    due_at: datetime


@dataclass(frozen=True)
class DailyBriefIndex:
    briefs: Mapping[tuple[str, datetime], Brief]

    def find_brief(self, region_id: str, time: datetime) -> Brief | None:
        return self.briefs.get((region_id, get_current_edition(BriefKind.DAILY, time).cutoff_at))

    def get_due_limit(self, now: datetime) -> datetime:
        """Return the latest due time to deliver. Follows wait until their edition is complete."""
        if all(self.find_brief(region_id, now) for region_id in RegionId):
            return now
        return get_current_edition(BriefKind.DAILY, now).cutoff_at - timedelta.resolution


async def enqueue_due_follows(session: AsyncSession, now: datetime) -> int:
    """Process one batch of due follows, and return the number of users that it covered."""
    brief_index = await load_daily_brief_index(session, now)
    due_limit = brief_index.get_due_limit(now)
    user_ids = await claim_due_users(session, due_limit)
    if not user_ids:
        return 0
    connection = await session.connection()
    parameters = {"user_ids": list(user_ids), "due_limit": due_limit}
    follows = [DueFollow(*row) for row in await connection.execute(SELECT_DUE_FOLLOWS, parameters)]
    await insert_deliveries(connection, follows, brief_index, now)
    await reschedule_follows(connection, follows, now)
    return len(user_ids)


async def load_daily_brief_index(session: AsyncSession, now: datetime) -> DailyBriefIndex:
    oldest_edition = get_current_edition(BriefKind.DAILY, now - MAX_DELIVERY_DELAY)
    briefs = await session.exec(
        select(Brief).where(
            Brief.kind == BriefKind.DAILY, Brief.cutoff_at >= oldest_edition.cutoff_at
        )
    )
    return DailyBriefIndex({(brief.region_id, brief.cutoff_at): brief for brief in briefs})


async def claim_due_users(session: AsyncSession, due_limit: datetime) -> set[UUID]:
    """Lock users instead of follows, so that one worker sees all that a user has due."""
    statement = (
        select(User.id)
        .join(RegionFollow)
        .where(col(RegionFollow.next_notify_at) <= due_limit)
        .order_by(col(RegionFollow.next_notify_at))
        .limit(FOLLOW_BATCH_SIZE)
        .with_for_update(of=User, key_share=True, skip_locked=True)
    )
    return set(await session.exec(statement))


async def insert_deliveries(
    connection: AsyncConnection,
    follows: Sequence[DueFollow],
    brief_index: DailyBriefIndex,
    now: datetime,
) -> None:
    """Enqueue, for each device of a Premium user, the written briefs that it was not sent yet."""
    user_ids = []
    brief_ids = []
    for follow in follows:
        brief = brief_index.find_brief(follow.region_id, follow.due_at)
        is_timely = follow.due_at > now - MAX_DELIVERY_DELAY
        if is_timely and brief and brief.status is BriefStatus.WRITTEN:
            user_ids.append(follow.user_id)
            brief_ids.append(brief.id)
    expires_at = now + MAX_DELIVERY_DELAY
    await connection.execute(
        INSERT_DELIVERIES,
        {"user_ids": user_ids, "brief_ids": brief_ids, "now": now, "expires_at": expires_at},
    )


async def reschedule_follows(
    connection: AsyncConnection, follows: Sequence[DueFollow], now: datetime
) -> None:
    """After downtime, a follow becomes due again at once if a recent occurrence was missed too."""
    times = [
        compute_next_notification(
            follow.notify_local_time, follow.timezone, max(follow.due_at, now - MAX_DELIVERY_DELAY)
        )
        for follow in follows
    ]
    user_ids = [follow.user_id for follow in follows]
    region_ids = [follow.region_id for follow in follows]
    await connection.execute(
        RESCHEDULE_FOLLOWS, {"user_ids": user_ids, "region_ids": region_ids, "times": times}
    )
