import asyncio
from uuid import uuid4

import pytest
from sqlmodel import delete, select

from tests.support.follows import build_follow, get_follows, put_device, put_follows
from tripoint.accounts.tables import User, UserSession
from tripoint.geography.regions import RegionId
from tripoint.notifications.devices import MAX_DEVICES_PER_USER
from tripoint.notifications.merging import merge_follows_and_devices
from tripoint.notifications.tables import Device


async def list_devices(context):
    async with context.begin_transaction() as session:
        return (await session.exec(select(Device.user_id, Device.push_token))).all()


async def merge_users(context, source_user, target_user):
    async with context.begin_transaction() as session:
        await merge_follows_and_devices(session, source_user.id, target_user.id)
        await session.exec(delete(User).where(User.id == source_user.id))


async def test_free_user_can_follow_all_regions_in_their_own_order(client, free_user):
    follows = [build_follow(region_id) for region_id in reversed(RegionId)]

    await put_follows(client, free_user, *follows)

    assert await get_follows(client, free_user) == follows


async def test_put_replaces_the_previous_follows(client, free_user):
    await put_follows(client, free_user, build_follow("europe"), build_follow("oceania"))

    await put_follows(client, free_user, build_follow("oceania", notificationsEnabled=False))

    assert await get_follows(client, free_user) == [
        build_follow("oceania", notificationsEnabled=False)
    ]


async def test_follows_of_another_user_are_not_listed(client, free_user, premium_user):
    await put_follows(client, premium_user, build_follow())

    assert await get_follows(client, free_user) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("regionId", "atlantis"),
        ("regionId", "oceania"),
        ("timezone", "Mars/Olympus"),
        ("timezone", "Europe"),
        ("notifyLocalTime", "24:00"),
        ("notifyLocalTime", "07:30:00"),
    ],
)
async def test_invalid_value_is_named_and_changes_nothing(client, free_user, field, value):
    await put_follows(client, free_user, build_follow())

    response = await put_follows(
        client, free_user, build_follow("oceania"), build_follow(**{field: value})
    )

    assert response.status_code == 422
    assert value in response.json()["message"]
    assert await get_follows(client, free_user) == [build_follow()]


async def test_concurrent_puts_all_succeed(client, free_user):
    requests = [put_follows(client, free_user, build_follow()) for _ in range(5)]

    assert {response.status_code for response in await asyncio.gather(*requests)} == {200}


async def test_rotated_token_replaces_the_old_one(client, context, free_user):
    device_id = uuid4()
    await put_device(client, free_user, "old", device_id=device_id)

    await put_device(client, free_user, "new", device_id=device_id)

    assert await list_devices(context) == [(free_user.id, "new")]


async def test_push_token_belongs_to_one_user_at_a_time(client, context, free_user, premium_user):
    await put_device(client, premium_user, "shared")

    await put_device(client, free_user, "shared")

    assert await list_devices(context) == [(free_user.id, "shared")]


@pytest.mark.parametrize("push_token", ["", "a/b", "a\x00", "a" * 1025])
async def test_malformed_push_token_is_refused(client, free_user, push_token):
    assert (await put_device(client, free_user, push_token)).status_code == 422


async def test_devices_of_one_user_are_bounded(client, context, free_user):
    for index in range(MAX_DEVICES_PER_USER + 1):
        await put_device(client, free_user, f"token-{index}")

    assert len(await list_devices(context)) == MAX_DEVICES_PER_USER


async def test_revoking_a_session_removes_its_device(client, context, free_user):
    await put_device(client, free_user)

    async with context.begin_transaction() as session:
        await session.exec(delete(UserSession))

    assert await list_devices(context) == []


async def test_registration_that_races_a_sign_out_gives_401(client, context, free_user):
    await get_follows(client, free_user)
    # Without an eviction, the cached session still authenticates the next request.
    async with context.begin_transaction() as session:
        await session.exec(delete(UserSession))

    assert (await put_device(client, free_user)).status_code == 401


async def test_merge_adds_regions_and_keeps_existing_times(
    client, context, free_user, premium_user
):
    await put_follows(client, free_user, build_follow("oceania"), build_follow(time="06:00"))
    await put_follows(client, premium_user, build_follow())

    await merge_users(context, free_user, premium_user)

    assert await get_follows(client, premium_user) == [build_follow(), build_follow("oceania")]


async def test_merge_moves_devices(client, context, free_user, premium_user):
    await put_device(client, free_user, "phone")

    await merge_users(context, free_user, premium_user)

    assert await list_devices(context) == [(premium_user.id, "phone")]
