"""Turns due follows into one delivery per device, in the transaction that reschedules them."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.tables import User
from tripoint.billing.tables import Entitlement
from tripoint.briefs.editions import BriefKind, get_current_edition
from tripoint.briefs.tables import Brief, BriefStatus
from tripoint.geography.regions import RegionId
from tripoint.notifications.schedule import compute_next_notification
from tripoint.notifications.tables import Device, PushDelivery, RegionFollow

FOLLOW_BATCH_SIZE = 1000
MAX_DELIVERY_DELAY = timedelta(hours=12)
"""A push that would be later than this is dropped, since the next one is nearer."""


@dataclass(frozen=True)
class DailyBriefIndex:
    briefs: Mapping[tuple[RegionId, datetime], Brief]

    def find_brief(self, region_id: RegionId, time: datetime) -> Brief | None:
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
    oldest_due_at = now - MAX_DELIVERY_DELAY
    brief_ids_by_user: dict[UUID, list[UUID]] = defaultdict(list)
    for follow in await list_due_follows(session, user_ids, due_limit):
        due_at = max(follow.next_notify_at or now, oldest_due_at)
        brief = brief_index.find_brief(follow.region_id, due_at)
        if brief and brief.status is BriefStatus.WRITTEN and due_at > oldest_due_at:
            brief_ids_by_user[follow.user_id].append(brief.id)
        follow.next_notify_at = compute_next_notification(
            follow.notify_local_time, follow.timezone, due_at
        )
    await insert_deliveries(session, brief_ids_by_user, now)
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


async def list_due_follows(
    session: AsyncSession, user_ids: Collection[UUID], due_limit: datetime
) -> Sequence[RegionFollow]:
    statement = (
        select(RegionFollow)
        .where(
            col(RegionFollow.user_id).in_(user_ids), col(RegionFollow.next_notify_at) <= due_limit
        )
        .order_by(col(RegionFollow.sort_index))
    )
    return (await session.exec(statement)).all()


async def insert_deliveries(
    session: AsyncSession, brief_ids_by_user: Mapping[UUID, Sequence[UUID]], now: datetime
) -> None:
    user_ids_by_device = await list_premium_devices(session, brief_ids_by_user.keys(), now)
    enqueued_pairs = await list_enqueued_briefs(session, user_ids_by_device.keys())
    rows = []
    for device_id, user_id in user_ids_by_device.items():
        brief_ids = [
            brief_id
            for brief_id in brief_ids_by_user[user_id]
            if (device_id, brief_id) not in enqueued_pairs
        ]
        if brief_ids:
            rows.append({"device_id": device_id, "brief_ids": brief_ids})
    if rows:
        statement = insert(PushDelivery).values(
            next_attempt_at=now, expires_at=now + MAX_DELIVERY_DELAY
        )
        await session.exec(statement, params=rows)


async def list_premium_devices(
    session: AsyncSession, user_ids: Collection[UUID], now: datetime
) -> dict[UUID, UUID]:
    """Return the user id of each device, for those of `user_ids` who have Premium at `now`."""
    rows = await session.exec(
        select(Device.id, Device.user_id)
        .join(Entitlement, col(Entitlement.user_id) == Device.user_id)
        .where(
            col(Device.user_id).in_(user_ids),
            col(Entitlement.expires_at).is_(None) | (col(Entitlement.expires_at) > now),
        )
    )
    return dict(rows.all())


async def list_enqueued_briefs(
    session: AsyncSession, device_ids: Collection[UUID]
) -> set[tuple[UUID, UUID]]:
    """Return each (device id, brief id) that already has a delivery."""
    rows = await session.exec(
        select(PushDelivery.device_id, PushDelivery.brief_ids).where(
            col(PushDelivery.device_id).in_(device_ids)
        )
    )
    return {(device_id, brief_id) for device_id, brief_ids in rows for brief_id in brief_ids}
