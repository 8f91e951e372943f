from datetime import timedelta
from uuid import uuid4

from sqlmodel import select

from tests.support.sign_in import EMAIL, build_session_headers
from tests.support.users import get_entitlement, submit_purchase
from tripoint.accounts.jobs import delete_expired_account_data
from tripoint.accounts.tables import RateLimitEntry, SignInCode, User, UserSession
from tripoint.billing.tables import Entitlement, PurchaseLink
from tripoint.notifications.tables import Device, RegionFollow


async def follow_region(client, headers, region_id):
    follow = {"regionId": region_id, "notifyLocalTime": "07:30", "timezone": "Europe/London"}
    response = await client.put("/follows", json={"items": [follow]}, headers=headers)
    response.raise_for_status()


async def register_device(client, headers):
    device = {"platform": "ios", "pushToken": "ab" * 32}
    response = await client.put(f"/devices/{uuid4()}", json=device, headers=headers)
    response.raise_for_status()


async def get_account_status(client, headers):
    return (await client.get("/account", headers=headers)).status_code


async def list_rows(context, table):
    async with context.begin_transaction() as session:
        return (await session.exec(select(table))).all()


async def test_anonymous_user_has_a_language_and_no_email(client):
    headers = build_session_headers(await client.post("/auth/anonymous", json={"language": "fr"}))

    account = (await client.get("/account", headers=headers)).json()

    assert (account["email"], account["language"]) == (None, "fr")


async def test_token_that_this_server_did_not_sign_is_refused(client):
    assert await get_account_status(client, {"Authorization": "Bearer a.b.c"}) == 401


async def test_unused_session_expires(client, free_user, clock):
    clock.advance_time(timedelta(days=180))

    assert await get_account_status(client, free_user.headers) == 401


async def test_session_renews_with_use(client, free_user, clock):
    clock.advance_time(timedelta(days=170))
    await get_account_status(client, free_user.headers)
    clock.advance_time(timedelta(days=170))

    assert await get_account_status(client, free_user.headers) == 200


async def test_sign_in_merges_the_purchase_into_every_session(client, flow, free_user):
    other_device_headers = await flow.sign_in()
    await submit_purchase(client, free_user.headers)

    headers = await flow.sign_in(headers=free_user.headers)

    assert (await get_entitlement(client, headers))["tier"] == "premium"
    assert (await get_entitlement(client, other_device_headers))["tier"] == "premium"


async def test_sign_in_accepts_a_purchase_that_both_users_have(client, flow, free_user):
    await submit_purchase(client, await flow.sign_in())
    await submit_purchase(client, free_user.headers)

    headers = await flow.sign_in(headers=free_user.headers)

    assert (await get_entitlement(client, headers))["tier"] == "premium"


async def test_sign_in_merges_follows_across_devices(client, flow, free_user):
    other_device_headers = await flow.sign_in()
    await follow_region(client, other_device_headers, "europe")
    await follow_region(client, free_user.headers, "oceania")

    await flow.sign_in(headers=free_user.headers)

    follows = (await client.get("/follows", headers=other_device_headers)).json()["items"]
    assert [follow["regionId"] for follow in follows] == ["europe", "oceania"]


async def test_sign_out_removes_a_device_that_sign_in_moved(client, context, flow, free_user):
    await register_device(client, free_user.headers)
    headers = await flow.sign_in(headers=free_user.headers)

    await client.delete("/auth/session", headers=headers)

    assert await list_rows(context, Device) == []


async def test_sign_in_deletes_the_anonymous_user(client, context, flow, free_user):
    await flow.sign_in(headers=free_user.headers)

    assert await list_rows(context, User.email) == [EMAIL]
    assert await get_account_status(client, free_user.headers) == 401


async def test_sign_in_from_another_account_merges_nothing(client, flow):
    other_headers = await flow.sign_in("other@example.com")
    await submit_purchase(client, other_headers)

    headers = await flow.sign_in(headers=other_headers)

    assert (await get_entitlement(client, headers))["tier"] == "free"


async def test_sign_out_revokes_only_that_session(client, flow):
    headers = await flow.sign_in()
    other_device_headers = await flow.sign_in()

    await client.delete("/auth/session", headers=headers)

    assert await get_account_status(client, headers) == 401
    assert await get_account_status(client, other_device_headers) == 200


async def test_deletion_revokes_every_session(client, flow):
    headers = await flow.sign_in()
    other_device_headers = await flow.sign_in()
    assert await get_account_status(client, other_device_headers) == 200

    await client.delete("/account", headers=headers)

    assert await get_account_status(client, other_device_headers) == 401


async def test_deletion_removes_all_data_of_the_user(client, context, flow):
    headers = await flow.sign_in()
    await follow_region(client, headers, "europe")
    await register_device(client, headers)
    await submit_purchase(client, headers)
    await flow.request_code()

    await client.delete("/account", headers=headers)

    for table in (User, UserSession, SignInCode, RegionFollow, Device, Entitlement, PurchaseLink):
        assert await list_rows(context, table) == []


async def test_cleanup_deletes_expired_rows(context, flow, clock):
    await flow.sign_in()
    await flow.request_code()
    clock.advance_time(timedelta(days=180))

    await delete_expired_account_data(context)

    for table in (UserSession, SignInCode, RateLimitEntry):
        assert await list_rows(context, table) == []


async def test_cleanup_deletes_only_anonymous_users_without_a_session(
    client, context, flow, free_user, clock
):
    await flow.sign_in()
    clock.advance_time(timedelta(days=180))
    await client.post("/auth/anonymous")
    user_ids = set(await list_rows(context, User.id))

    await delete_expired_account_data(context)

    assert set(await list_rows(context, User.id)) == user_ids - {free_user.id}
