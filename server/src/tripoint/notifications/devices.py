"""Queries on the devices that receive pushes."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.tables import UserSession
from tripoint.accounts.viewer import InvalidSessionError
from tripoint.database import acquire_transaction_lock
from tripoint.notifications.follows import lock_user
from tripoint.notifications.tables import Device

MAX_DEVICES_PER_USER = 20


async def upsert_device(session: AsyncSession, device: Device) -> None:
    """Store `device`, taking its push token from any other device or user that had it."""
    await lock_user(session, device.user_id)
    # A sign-out can end the session after the request was authenticated.
    if await session.get(UserSession, device.session_id, with_for_update=True) is None:
        raise InvalidSessionError
    await acquire_transaction_lock(session, f"push_token:{device.push_token}")
    await session.exec(
        delete(Device).where(
            col(Device.push_token) == device.push_token, col(Device.id) != device.id
        )
    )
    values = device.model_dump()
    await session.exec(
        insert(Device).values(values).on_conflict_do_update(index_elements=["id"], set_=values)
    )
    excess_ids = (
        select(Device.id)
        .where(Device.user_id == device.user_id, Device.id != device.id)
        .order_by(col(Device.registered_at).desc())
        .offset(MAX_DEVICES_PER_USER - 1)
    )
    await session.exec(delete(Device).where(col(Device.id).in_(excess_ids)))


async def delete_devices_without_session(session: AsyncSession, user_id: UUID) -> None:
    """Delete the devices that a sign-in moved to `user_id` and that have not registered since."""
    await session.exec(
        delete(Device).where(col(Device.user_id) == user_id, col(Device.session_id).is_(None))
    )
