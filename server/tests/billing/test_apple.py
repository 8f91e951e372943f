import asyncio
from datetime import timedelta

import pytest

from tests.support.app_store import APP_ID, AppStoreSigner, CertifiedKey
from tests.support.users import create_user, get_entitlement, submit_purchase


@pytest.fixture
def services(services_with_real_verifier):
    return services_with_real_verifier


@pytest.fixture
def signer(clock):
    return AppStoreSigner(clock)


@pytest.fixture
def settings_overrides(signer, tmp_path):
    certificate_file = tmp_path / "root.cer"
    certificate_file.write_bytes(signer.root.certificate)
    return {"apple_root_certificate_file": certificate_file, "apple_app_id": APP_ID}


@pytest.fixture
async def subscriber(client, free_user, signer):
    await submit_purchase(client, free_user.headers, signer.sign_weekly())
    return free_user


async def send_notification(client, signed_payload):
    return await client.post("/store-notifications/apple", json={"signedPayload": signed_payload})


async def assert_refused(client, user, proof, expected_code="invalid_purchase"):
    response = await submit_purchase(client, user.headers, proof)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert (await get_entitlement(client, user.headers))["tier"] == "free"


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
async def test_weekly_gives_premium_until_its_expiry(client, free_user, signer, environment):
    proof = signer.sign_weekly(environment=environment)

    response = await submit_purchase(client, free_user.headers, proof)

    assert response.json() == {
        "tier": "premium",
        "source": "weekly",
        "expiresAt": "2027-01-15T12:00:00Z",
        "hasRenewingSubscription": True,
    }


async def test_plan_comes_from_the_transaction_and_not_the_request(client, free_user, signer):
    response = await submit_purchase(
        client, free_user.headers, signer.sign_weekly(), plan="lifetime"
    )

    assert response.json()["source"] == "weekly"


async def test_chain_of_another_root_is_refused(client, free_user, clock):
    await assert_refused(client, free_user, AppStoreSigner(clock).sign_lifetime())


async def test_certificate_that_is_not_for_receipts_is_refused(client, free_user, signer):
    signer.leaf = CertifiedKey("Developer", issuer=signer.intermediate, is_authority=False)

    await assert_refused(client, free_user, signer.sign_lifetime())


async def test_altered_payload_is_refused(client, free_user, signer):
    header, _, signature = signer.sign_weekly().split(".")
    lifetime_payload = signer.sign_lifetime().split(".")[1]

    await assert_refused(client, free_user, f"{header}.{lifetime_payload}.{signature}")


async def test_malformed_proof_is_refused(client, free_user):
    await assert_refused(client, free_user, "not.a.transaction")


@pytest.mark.parametrize(
    "overrides",
    [{"bundleId": "com.example.other"}, {"productId": "other"}, {"environment": "Xcode"}],
)
async def test_wrong_app_product_or_environment_is_refused(client, free_user, signer, overrides):
    await assert_refused(client, free_user, signer.sign_weekly(**overrides))


async def test_expired_subscription_is_refused(client, free_user, signer):
    await assert_refused(client, free_user, signer.sign_weekly(week_index=-1), "purchase_expired")


async def test_refunded_purchase_is_refused(client, free_user, signer, clock):
    proof = signer.sign_lifetime(revocationDate=clock.now())

    await assert_refused(client, free_user, proof, "purchase_refunded")


async def test_transaction_signed_before_its_refund_is_refused(client, free_user, signer, clock):
    old_proof = signer.sign_lifetime()
    clock.advance_time(timedelta(days=1))
    refund = signer.sign_lifetime(revocationDate=clock.now())
    await send_notification(client, signer.sign_notification("REFUND", refund))

    await assert_refused(client, free_user, old_proof, "purchase_refunded")


async def test_renewal_extends_premium(client, subscriber, signer):
    renewal = signer.sign_weekly(week_index=1)

    await send_notification(client, signer.sign_notification("DID_RENEW", renewal))

    assert (await get_entitlement(client, subscriber.headers))[
        "expiresAt"
    ] == "2027-01-22T12:00:00Z"


async def test_latest_renewal_holds_in_any_order_of_arrival(client, subscriber, signer):
    payloads = [
        signer.sign_notification("DID_RENEW", signer.sign_weekly(index)) for index in (3, 1, 2)
    ]

    await asyncio.gather(*(send_notification(client, payload) for payload in payloads))

    assert (await get_entitlement(client, subscriber.headers))[
        "expiresAt"
    ] == "2027-02-05T12:00:00Z"


async def test_refund_ends_premium_on_every_device(client, context, subscriber, signer, clock):
    second_user = await create_user(context)
    await submit_purchase(client, second_user.headers, signer.sign_weekly())
    clock.advance_time(timedelta(days=1))
    refund = signer.sign_weekly(revocationDate=clock.now())

    await send_notification(client, signer.sign_notification("REFUND", refund))

    for user in (subscriber, second_user):
        assert (await get_entitlement(client, user.headers))["tier"] == "free"


async def test_reversed_refund_gives_premium_again(client, subscriber, signer, clock):
    refund = signer.sign_weekly(revocationDate=clock.now())
    await send_notification(client, signer.sign_notification("REFUND", refund))
    clock.advance_time(timedelta(days=1))

    await send_notification(
        client, signer.sign_notification("REFUND_REVERSED", signer.sign_weekly())
    )

    assert (await get_entitlement(client, subscriber.headers))["tier"] == "premium"


async def test_refund_of_an_earlier_week_keeps_the_current_one(client, subscriber, signer, clock):
    await submit_purchase(client, subscriber.headers, signer.sign_weekly(week_index=1))
    clock.advance_time(timedelta(days=8))
    refund = signer.sign_weekly(week_index=0, revocationDate=clock.now())

    await send_notification(client, signer.sign_notification("REFUND", refund))

    assert (await get_entitlement(client, subscriber.headers))["tier"] == "premium"


async def test_refund_of_lifetime_leaves_the_weekly_subscription(client, subscriber, signer, clock):
    await submit_purchase(client, subscriber.headers, signer.sign_lifetime(), plan="lifetime")
    refund = signer.sign_lifetime(revocationDate=clock.now())

    await send_notification(client, signer.sign_notification("REFUND", refund))

    assert (await get_entitlement(client, subscriber.headers))["source"] == "weekly"


async def test_restore_during_the_grace_period_keeps_premium(client, subscriber, signer, clock):
    clock.advance_time(timedelta(weeks=1))
    notification = signer.sign_notification(
        "DID_FAIL_TO_RENEW",
        signer.sign_weekly(),
        autoRenewStatus=1,
        gracePeriodExpiresDate=clock.now() + timedelta(days=6),
    )
    await send_notification(client, notification)
    clock.advance_time(timedelta(days=1))

    response = await submit_purchase(client, subscriber.headers, signer.sign_weekly())

    assert response.json()["expiresAt"] == "2027-01-21T12:00:00Z"


async def test_cancelled_subscription_keeps_premium_without_renewing(client, subscriber, signer):
    notification = signer.sign_notification(
        "DID_CHANGE_RENEWAL_STATUS", signer.sign_weekly(), autoRenewStatus=0
    )

    await send_notification(client, notification)

    entitlement = await get_entitlement(client, subscriber.headers)
    assert (entitlement["tier"], entitlement["hasRenewingSubscription"]) == ("premium", False)


async def test_forged_notification_changes_nothing(client, subscriber, clock):
    other_signer = AppStoreSigner(clock)
    refund = other_signer.sign_weekly(revocationDate=clock.now())

    response = await send_notification(client, other_signer.sign_notification("REFUND", refund))

    assert response.status_code == 422
    assert (await get_entitlement(client, subscriber.headers))["tier"] == "premium"


async def test_notification_without_a_transaction_is_accepted(client, signer):
    response = await send_notification(client, signer.sign_notification("TEST"))

    assert response.status_code == 204
