from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tripoint.accounts.viewer import UserDependency
from tripoint.dependencies import ContextDependency
from tripoint.notifications.devices import upsert_device
from tripoint.notifications.follows import list_user_follows, replace_user_follows
from tripoint.notifications.schemas import DeviceRegistration, Follow, FollowList
from tripoint.notifications.tables import Device

router = APIRouter(tags=["notifications"])


@router.get("/follows")
async def list_follows(context: ContextDependency, user: UserDependency) -> FollowList:
    async with context.begin_transaction() as session:
        rows = await list_user_follows(session, user.user_id)
    return FollowList(items=[Follow.model_validate(row) for row in rows])


@router.put("/follows")
async def replace_follows(
    body: FollowList, context: ContextDependency, user: UserDependency
) -> FollowList:
    """Replace all of the user's follows. Any tier can follow; only Premium is notified."""
    async with context.begin_transaction() as session:
        await replace_user_follows(session, user.user_id, body.items, context.services.clock.now())
    return body


@router.put("/devices/{id}", status_code=HTTPStatus.NO_CONTENT)
async def register_device(
    id: UUID, body: DeviceRegistration, context: ContextDependency, user: UserDependency
) -> None:
    """Send the user's notifications to this device until the session ends."""
    device = Device(
        id=id,
        user_id=user.user_id,
        session_id=user.session_id,
        platform=body.platform,
        push_token=body.push_token,
        language=body.language,
        registered_at=context.services.clock.now(),
    )
    async with context.begin_transaction() as session:
        await upsert_device(session, device)
