"""Interprets the responses of the Google Play Developer API."""

from datetime import datetime, timedelta

from pydantic import AwareDatetime

from tripoint.billing.tables import EntitlementSource, Store
from tripoint.billing.verifier import (
    PRODUCT_IDS,
    InvalidPurchaseError,
    PendingPurchaseError,
    RenewalState,
    VerifiedPurchase,
)
from tripoint.schemas import ApiModel

ENTITLED_STATES = {"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"}
"""CANCELED means that the subscription will not renew. It is valid until its expiry time."""
RESUMABLE_STATES = {"ON_HOLD", "PAUSED"}
PRODUCT_STATE_PURCHASED = 0
PRODUCT_STATE_PENDING = 2

MIN_CHECK_INTERVAL = timedelta(minutes=5)
MAX_CHECK_INTERVAL = timedelta(days=1)


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str = ""


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str = ""
    start_time: AwareDatetime | None = None
    latest_order_id: str = ""
    line_items: tuple[LineItem, ...] = ()


class ProductPurchase(ApiModel):
    purchase_state: int
    acknowledgement_state: int = 0
    purchase_time_millis: AwareDatetime | None = None
    product_id: str | None = None
    order_id: str = ""
    """Absent for a promo code."""


class VoidedPurchase(ApiModel):
    purchase_token: str
    order_id: str = ""


class TokenPagination(ApiModel):
    next_page_token: str | None = None


class VoidedPurchasePage(ApiModel):
    voided_purchases: tuple[VoidedPurchase, ...] = ()
    token_pagination: TokenPagination = TokenPagination()


def interpret_subscription(
    subscription: SubscriptionPurchase, token: str, now: datetime
) -> VerifiedPurchase:
    state = subscription.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
    if state == "PENDING":
        raise PendingPurchaseError
    product_id = PRODUCT_IDS[EntitlementSource.WEEKLY]
    item = next((item for item in subscription.line_items if item.product_id == product_id), None)
    if item is None or item.expiry_time is None:
        raise InvalidPurchaseError(f"no paid line item has productId {product_id!r}")
    return VerifiedPurchase(
        store=Store.GOOGLE,
        reference=token,
        plan=EntitlementSource.WEEKLY,
        order_id=item.latest_successful_order_id or subscription.latest_order_id,
        purchased_at=subscription.start_time or now,
        observed_at=now,
        expires_at=item.expiry_time if state in ENTITLED_STATES else min(item.expiry_time, now),
        renewal=RenewalState(will_renew=state not in {"CANCELED", "EXPIRED"}, observed_at=now),
        next_check_at=get_next_check_time(state, item.expiry_time, now),
    )


def get_next_check_time(state: str, expires_at: datetime, now: datetime) -> datetime | None:
    if state in RESUMABLE_STATES:
        return now + MAX_CHECK_INTERVAL
    if state not in ENTITLED_STATES:
        return None
    if expires_at <= now:
        return now + MIN_CHECK_INTERVAL
    return min(expires_at, now + MAX_CHECK_INTERVAL)


def interpret_product(product: ProductPurchase, token: str, now: datetime) -> VerifiedPurchase:
    if product.purchase_state == PRODUCT_STATE_PENDING:
        raise PendingPurchaseError
    if product.product_id not in {None, PRODUCT_IDS[EntitlementSource.LIFETIME]}:
        raise InvalidPurchaseError(f"unknown productId {product.product_id!r}")
    return VerifiedPurchase(
        store=Store.GOOGLE,
        reference=token,
        plan=EntitlementSource.LIFETIME,
        order_id=product.order_id,
        purchased_at=product.purchase_time_millis or now,
        observed_at=now,
        expires_at=None,
        is_revoked=product.purchase_state != PRODUCT_STATE_PURCHASED,
    )
