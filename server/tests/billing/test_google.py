from datetime import UTC, datetime, timedelta

import pytest

from tests.support.google_play import ACKNOWLEDGEMENT_PATHS, SUBSCRIPTION_PATH, GooglePlayApi
from tests.support.service_account import create_service_account_file
from tests.support.users import get_entitlement, submit_purchase
from tripoint.billing.jobs import check_due_purchases, revoke_voided_purchases

FIRST_EXPIRY = datetime(2027, 1, 15, 12, tzinfo=UTC)
SECOND_EXPIRY = FIRST_EXPIRY + timedelta(weeks=1)


@pytest.fixture
def services(services_with_real_verifier):
    return services_with_real_verifier


@pytest.fixture
def settings_overrides(upstream, tmp_path):
    return {
        "google_play_key_file": create_service_account_file(upstream, tmp_path),
        "google_play_api_url": upstream.get_url("/"),
    }


@pytest.fixture(autouse=True)
def play_api(upstream, clock):
    play_api = GooglePlayApi(upstream, clock.now())
    play_api.set_subscription(FIRST_EXPIRY)
    play_api.set_product()
    play_api.set_acknowledgement_status(204)
    return play_api


@pytest.fixture
def submit_plan(client, free_user):
    async def submit_plan(plan, token=None):
        proof = token or f"{plan}-token"
        response = await submit_purchase(
            client, free_user.headers, proof, store="google", plan=plan
        )
        return response.json()

    return submit_plan


@pytest.fixture
def get_tier(client, free_user):
    async def get_tier():
        return (await get_entitlement(client, free_user.headers))["tier"]

    return get_tier


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
async def test_paid_subscription_gives_premium_until_its_expiry(play_api, submit_plan, state):
    play_api.set_subscription(FIRST_EXPIRY, state)

    assert (await submit_plan("weekly"))["expiresAt"] == "2027-01-15T12:00:00Z"


async def test_lifetime_gives_premium_without_an_expiry(submit_plan):
    entitlement = await submit_plan("lifetime")

    assert (entitlement["source"], entitlement["expiresAt"]) == ("lifetime", None)


@pytest.mark.parametrize("plan", ["weekly", "lifetime"])
async def test_new_purchase_is_acknowledged(play_api, submit_plan, plan):
    await submit_plan(plan)

    assert play_api.count_requests(ACKNOWLEDGEMENT_PATHS[plan]) == 1


async def test_acknowledged_purchase_is_not_acknowledged_again(play_api, submit_plan):
    play_api.set_subscription(FIRST_EXPIRY, acknowledgement_state="ACKNOWLEDGED")

    await submit_plan("weekly")

    assert play_api.count_requests(ACKNOWLEDGEMENT_PATHS["weekly"]) == 0


async def test_failed_acknowledgement_is_retried_until_it_succeeds(
    play_api, submit_plan, context, clock
):
    play_api.set_acknowledgement_status(503)
    await submit_plan("lifetime")
    play_api.set_acknowledgement_status(204)

    for _ in range(2):
        clock.advance_time(timedelta(minutes=5))
        await check_due_purchases(context)

    assert play_api.count_requests(ACKNOWLEDGEMENT_PATHS["lifetime"]) == 2


@pytest.mark.parametrize("plan", ["weekly", "lifetime"])
async def test_pending_payment_is_neither_granted_nor_acknowledged(play_api, submit_plan, plan):
    play_api.set_subscription(FIRST_EXPIRY, "PENDING")
    play_api.set_product(purchaseState=2)

    assert (await submit_plan(plan))["code"] == "purchase_pending"
    assert play_api.count_requests(ACKNOWLEDGEMENT_PATHS[plan]) == 0


@pytest.mark.parametrize("plan", ["weekly", "lifetime"])
async def test_forged_token_is_refused(submit_plan, plan):
    assert (await submit_plan(plan, "forged-token"))["code"] == "invalid_purchase"


async def test_token_of_another_app_is_refused(upstream, submit_plan):
    body = '{"error": {"errors": [{"reason": "purchaseTokenDoesNotMatchPackageName"}]}}'
    upstream.set_response(SUBSCRIPTION_PATH, body, status=400)

    assert (await submit_plan("weekly"))["code"] == "invalid_purchase"


@pytest.mark.parametrize("plan", ["weekly", "lifetime"])
async def test_token_of_another_product_is_refused(play_api, submit_plan, plan):
    play_api.set_subscription(FIRST_EXPIRY, product_id="other")
    play_api.set_product(productId="other")

    assert (await submit_plan(plan))["code"] == "invalid_purchase"


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a#b", "a\x00"])
async def test_token_with_url_syntax_is_not_sent_to_google(upstream, submit_plan, token):
    assert (await submit_plan("weekly", token))["code"] == "invalid_request"
    assert upstream.requests == []


@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED"])
async def test_unpaid_subscription_is_refused(play_api, submit_plan, state):
    play_api.set_subscription(FIRST_EXPIRY, state)

    assert (await submit_plan("weekly"))["code"] == "purchase_expired"


async def test_refunded_lifetime_is_refused(play_api, submit_plan):
    play_api.set_product(purchaseState=1)

    assert (await submit_plan("lifetime"))["code"] == "purchase_refunded"


@pytest.mark.parametrize(("status", "body"), [(503, ""), (403, ""), (200, "<html>")])
async def test_api_failure_is_reported_as_an_outage(upstream, submit_plan, status, body):
    upstream.set_response(SUBSCRIPTION_PATH, body, status=status)

    assert (await submit_plan("weekly"))["code"] == "store_unavailable"


async def test_renewal_is_found_at_the_expiry_time(play_api, submit_plan, get_tier, context, clock):
    await submit_plan("weekly")
    clock.set_time(FIRST_EXPIRY - timedelta(hours=1))
    await check_due_purchases(context)
    play_api.set_subscription(SECOND_EXPIRY, order_id="GPA.1..0")
    clock.set_time(FIRST_EXPIRY)

    await check_due_purchases(context)

    assert await get_tier() == "premium"


async def test_check_is_repeated_after_an_outage(
    play_api, upstream, submit_plan, get_tier, context, clock
):
    await submit_plan("weekly")
    upstream.set_response(SUBSCRIPTION_PATH, status=503)
    clock.set_time(FIRST_EXPIRY)
    await check_due_purchases(context)
    play_api.set_subscription(SECOND_EXPIRY, order_id="GPA.1..0")
    clock.advance_time(timedelta(minutes=5))

    await check_due_purchases(context)

    assert await get_tier() == "premium"


async def test_expired_subscription_is_not_checked_again(play_api, submit_plan, context, clock):
    play_api.set_subscription(clock.now(), "EXPIRED")
    await submit_plan("weekly")
    clock.set_time(SECOND_EXPIRY)

    await check_due_purchases(context)

    assert play_api.count_requests(SUBSCRIPTION_PATH) == 1


@pytest.mark.parametrize(("plan", "order_id"), [("weekly", "GPA.1"), ("lifetime", "GPA.2")])
async def test_voided_order_ends_premium(play_api, submit_plan, get_tier, context, plan, order_id):
    await submit_plan(plan)
    play_api.set_voided_order(f"{plan}-token", order_id)

    await revoke_voided_purchases(context)

    assert await get_tier() == "free"


async def test_voided_order_cannot_be_restored(play_api, submit_plan, context):
    await submit_plan("lifetime")
    play_api.set_voided_order("lifetime-token", "GPA.2")
    await revoke_voided_purchases(context)

    assert (await submit_plan("lifetime"))["code"] == "purchase_refunded"


async def test_voided_earlier_week_keeps_the_current_one(play_api, submit_plan, get_tier, context):
    play_api.set_subscription(FIRST_EXPIRY, order_id="GPA.1..0")
    await submit_plan("weekly")
    play_api.set_voided_order("weekly-token", "GPA.1")

    await revoke_voided_purchases(context)

    assert await get_tier() == "premium"
