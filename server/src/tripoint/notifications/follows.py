"""Queries on region follows."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select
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
    previous_rows = {row.region_id: row for row in await list_user_follows(session, user_id)}
    rows = [
        RegionFollow(
            user_id=user_id,
            region_id=follow.region_id,
            sort_index=sort_index,
            notify_local_time=follow.notify_local_time,
            timezone=follow.timezone,
            next_notify_at=schedule_follow(follow, previous_rows.get(follow.region_id), now),
        )
        for sort_index, follow in enumerate(follows)
    ]
    await session.exec(delete(RegionFollow).where(col(RegionFollow.user_id) == user_id))
    session.add_all(rows)


def schedule_follow(
    follow: Follow, previous_row: RegionFollow | None, now: datetime
) -> datetime | None:
    if not follow.notifications_enabled:
        return None
    # An unchanged follow keeps its time, so that a notification that is already due is not lost.
    if previous_row and Follow.model_validate(previous_row) == follow:
        return previous_row.next_notify_at
    return compute_next_notification(follow.notify_local_time, follow.timezone, now)
