from datetime import datetime
from typing import Annotated, Literal

from pydantic import StringConstraints

from tripoint.billing.tables import EntitlementSource, Store
from tripoint.schemas import ApiModel

StoreToken = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$")]


class PurchaseRequest(ApiModel):
    store: Store
    plan: EntitlementSource
    proof: Annotated[StoreToken, StringConstraints(max_length=16_384)]
    """Apple's signed transaction or Google's purchase token."""


class AppleNotification(ApiModel):
    signed_payload: StoreToken


class EntitlementStatus(ApiModel):
    tier: Literal["free", "premium"]
    source: EntitlementSource | None = None
    expires_at: datetime | None = None
    """Null for lifetime and on the free tier."""
    has_renewing_subscription: bool = False
    """Can be true beside lifetime, because buying lifetime does not cancel weekly."""
