"""Moves an anonymous user's follows and devices to the account that they sign in to."""

from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.notifications.follows import list_user_follows, lock_user
from tripoint.notifications.tables import Device, RegionFollow


async def merge_follows_and_devices(
    session: AsyncSession, source_user_id: UUID, target_user_id: UUID
) -> None:
    """Where both users follow a region, the schedule of `target_user_id` is kept."""
    await lock_user(session, source_user_id)
    await lock_user(session, target_user_id)
    target_follows = await list_user_follows(session, target_user_id)
    next_sort_index = max((follow.sort_index + 1 for follow in target_follows), default=0)
    await session.exec(
        update(RegionFollow)
        .where(
            col(RegionFollow.user_id) == source_user_id,
            col(RegionFollow.region_id).not_in([follow.region_id for follow in target_follows]),
        )
        .values(user_id=target_user_id, sort_index=RegionFollow.sort_index + next_sort_index)
    )
    # The source user's session is about to be deleted. The app registers again with its new one.
    await session.exec(
        update(Device)
        .where(col(Device.user_id) == source_user_id)
        .values(user_id=target_user_id, session_id=None)
    )
