import asyncio
from datetime import timedelta

from sqlmodel import select

from tests.support.users import create_user, get_entitlement, submit_purchase
from tripoint.billing.jobs import delete_expired_purchases
from tripoint.billing.purchases import MAX_USERS_PER_PURCHASE
from tripoint.billing.tables import Purchase

PREMIUM_PATH = "/features?layers=undersea_cables"


async def test_request_without_a_token_is_on_the_free_tier(client):
    assert await get_entitlement(client, {}) == {
        "tier": "free",
        "source": None,
        "expiresAt": None,
        "hasRenewingSubscription": False,
    }


async def test_purchase_requires_a_session(client):
    assert (await submit_purchase(client, {})).status_code == 401


async def test_purchase_unlocks_a_session_that_is_cached(client, free_user):
    assert (await client.get(PREMIUM_PATH, headers=free_user.headers)).status_code == 403

    await submit_purchase(client, free_user.headers)

    assert (await client.get(PREMIUM_PATH, headers=free_user.headers)).status_code == 200


async def test_weekly_lapses_at_its_expiry(client, free_user, clock):
    await submit_purchase(client, free_user.headers)

    clock.advance_time(timedelta(weeks=1))

    assert (await get_entitlement(client, free_user.headers))["tier"] == "free"


async def test_lifetime_bought_during_weekly_outlasts_later_renewals(client, free_user, clock):
    await submit_purchase(client, free_user.headers, "weekly-proof")
    await submit_purchase(client, free_user.headers, "lifetime-proof", plan="lifetime")
    await submit_purchase(client, free_user.headers, "weekly-proof")

    clock.advance_time(timedelta(weeks=2))

    assert (await get_entitlement(client, free_user.headers))["source"] == "lifetime"


async def test_lifetime_reports_a_weekly_subscription_that_still_renews(client, free_user):
    await submit_purchase(client, free_user.headers, "weekly-proof")

    response = await submit_purchase(client, free_user.headers, "lifetime-proof", plan="lifetime")

    assert response.json()["hasRenewingSubscription"] is True


async def test_restore_on_a_second_device_keeps_premium_on_the_first(client, context):
    users = [await create_user(context) for _ in range(2)]

    for user in users:
        await submit_purchase(client, user.headers)

    for user in users:
        assert (await get_entitlement(client, user.headers))["tier"] == "premium"


async def test_user_past_the_limit_replaces_the_first(client, context, clock):
    users = [await create_user(context) for _ in range(MAX_USERS_PER_PURCHASE + 1)]

    for user in users:
        await submit_purchase(client, user.headers)
        clock.advance_time(timedelta(minutes=1))

    tiers = [(await get_entitlement(client, user.headers))["tier"] for user in users]
    assert tiers == ["free"] + ["premium"] * MAX_USERS_PER_PURCHASE


async def test_concurrent_submissions_of_one_purchase_all_succeed(client, free_user):
    responses = await asyncio.gather(
        *(submit_purchase(client, free_user.headers) for _ in range(5))
    )

    assert [response.status_code for response in responses] == [200] * 5


async def test_cleanup_deletes_old_subscriptions_and_keeps_lifetime(
    client, context, free_user, clock
):
    await submit_purchase(client, free_user.headers, "weekly-proof")
    await submit_purchase(client, free_user.headers, "lifetime-proof", plan="lifetime")
    clock.advance_time(timedelta(days=100))

    await delete_expired_purchases(context)

    async with context.begin_transaction() as session:
        assert (await session.exec(select(Purchase.plan))).all() == ["lifetime"]
