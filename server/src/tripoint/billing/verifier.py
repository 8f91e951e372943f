"""The interface through which the server asks the stores about purchases."""

from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Protocol

from tripoint.billing.tables import EntitlementSource, Store
from tripoint.errors import ApiError, InvalidRequestError

PRODUCT_IDS = {
    EntitlementSource.WEEKLY: "tripoint_premium_weekly",
    EntitlementSource.LIFETIME: "tripoint_premium_lifetime",
}


class InvalidPurchaseError(InvalidRequestError):
    def __init__(self, reason: str) -> None:
        super().__init__(f"the purchase is not valid for this app: {reason}", "invalid_purchase")


class PendingPurchaseError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.CONFLICT, "purchase_pending", "the payment is not complete")


class StoreUnavailableError(ApiError):
    def __init__(self, store: Store, reason: str) -> None:
        message = f"store {store.value!r} is unavailable: {reason}"
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "store_unavailable", message)


@dataclass(frozen=True)
class RenewalState:
    will_renew: bool
    observed_at: datetime
    grace_ends_at: datetime | None = None


@dataclass(frozen=True)
class VerifiedPurchase:
    """A store's statement about a purchase. The fields are those of the Purchase table."""

    store: Store
    reference: str
    plan: EntitlementSource
    order_id: str
    purchased_at: datetime
    observed_at: datetime
    expires_at: datetime | None
    is_revoked: bool = False
    renewal: RenewalState | None = None
    """None if the statement does not include it."""
    next_check_at: datetime | None = None
    """When to ask the store again. None if the store reports changes itself."""


@dataclass(frozen=True)
class VoidedOrder:
    reference: str
    order_id: str


class PurchaseVerifier(Protocol):
    """Each method raises InvalidPurchaseError, PendingPurchaseError or StoreUnavailableError."""

    async def verify_purchase(
        self, store: Store, plan: EntitlementSource, proof: str, now: datetime
    ) -> VerifiedPurchase:
        """Return the store's statement about `proof`. `plan` only selects where to look it up."""

    async def verify_apple_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """Return the purchase in a server notification, or None if it concerns no purchase."""

    async def list_voided_orders(self, now: datetime) -> list[VoidedOrder]:
        """Return the Google Play orders that were refunded in the last 30 days."""
