"""Queries on region follows."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.tables import User
from tripoint.accounts.viewer import InvalidSessionError
from tripoint.notifications.schedule import compute_next_notification
from tripoint.notifications.schemas import Follow
from tripoint.notifications.tables import RegionFollow


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Lock the user's row, which serialises changes to their follows with the delivery job."""
    statement = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if await session.scalar(statement) is None:
        raise InvalidSessionError


async def list_user_follows(session: AsyncSession, user_id: UUID) -> Sequence[RegionFollow]:
    statement = (
        select(RegionFollow)
        .where(RegionFollow.user_id == user_id)
        .order_by(col(RegionFollow.sort_index))
    )
    return (await session.exec(statement)).all()


async def replace_user_follows(
    session: AsyncSession, user_id: UUID, follows: Sequence[Follow], now: datetime
) -> None:
    await lock_user(session, user_id)
    rows_by_region = {row.region_id: row for row in await list_user_follows(session, user_id)}
    for sort_index, follow in enumerate(follows):
        row = rows_by_region.pop(follow.region_id, None)
        # An unchanged follow keeps `next_notify_at`, so a notification that is due is not lost.
        if row is None or Follow.model_validate(row) != follow:
            row = row or RegionFollow(user_id=user_id, region_id=follow.region_id)
            apply_schedule(row, follow, now)
        row.sort_index = sort_index
        session.add(row)
    for unfollowed_row in rows_by_region.values():
        await session.delete(unfollowed_row)


def apply_schedule(row: RegionFollow, follow: Follow, now: datetime) -> None:
    row.notify_local_time = follow.notify_local_time
    row.timezone = follow.timezone
    row.next_notify_at = (
        compute_next_notification(follow.notify_local_time, follow.timezone, now)
        if follow.notifications_enabled
        else None
    )
