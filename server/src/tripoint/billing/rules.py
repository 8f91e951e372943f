"""Which statement about a purchase holds, and how long a purchase gives Premium."""

from collections.abc import Iterable
from datetime import UTC, datetime

from tripoint.billing.tables import NO_EXPIRY, EntitlementSource, Purchase
from tripoint.billing.verifier import RenewalState, VerifiedPurchase

NO_ACCESS = datetime.min.replace(tzinfo=UTC)


def create_purchase(verified: VerifiedPurchase) -> Purchase:
    will_renew = verified.plan is EntitlementSource.WEEKLY
    return Purchase.model_validate(vars(verified), update={"will_renew": will_renew})


def update_purchase(purchase: Purchase, verified: VerifiedPurchase) -> None:
    """Apply `verified`, unless `purchase` holds a later payment or a later statement about it.

    A transaction signed before its refund still verifies, notifications arrive in any order, and
    the refund of an earlier week does not end the current one.
    """
    if (verified.purchased_at, verified.observed_at) >= (
        purchase.purchased_at,
        purchase.observed_at,
    ):
        purchase.order_id = verified.order_id
        purchase.purchased_at = verified.purchased_at
        purchase.observed_at = verified.observed_at
        purchase.expires_at = verified.expires_at
        purchase.is_revoked = verified.is_revoked
        purchase.next_check_at = verified.next_check_at
    if verified.renewal is not None:
        update_renewal(purchase, verified.renewal)


def update_renewal(purchase: Purchase, renewal: RenewalState) -> None:
    if purchase.renewal_observed_at is None or renewal.observed_at >= purchase.renewal_observed_at:
        purchase.will_renew = renewal.will_renew
        purchase.grace_ends_at = renewal.grace_ends_at
        purchase.renewal_observed_at = renewal.observed_at


def is_refunded(purchase: Purchase) -> bool:
    return purchase.is_revoked or purchase.voided_order_id == purchase.order_id


def get_access_end(purchase: Purchase) -> datetime:
    if is_refunded(purchase):
        return NO_ACCESS
    if purchase.plan is EntitlementSource.LIFETIME:
        return NO_EXPIRY
    return max(purchase.expires_at or NO_ACCESS, purchase.grace_ends_at or NO_ACCESS)


def is_active(purchase: Purchase, now: datetime) -> bool:
    return now < get_access_end(purchase)


def select_longest_purchase(purchases: Iterable[Purchase], now: datetime) -> Purchase | None:
    active_purchases = (purchase for purchase in purchases if is_active(purchase, now))
    return max(active_purchases, key=get_access_end, default=None)
