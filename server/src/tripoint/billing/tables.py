from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint

from tripoint.database import create_enum_column

NO_EXPIRY = datetime.max.replace(tzinfo=UTC)


class EntitlementSource(StrEnum):
    WEEKLY = "weekly"
    LIFETIME = "lifetime"


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Entitlement(SQLModel, table=True):
    """A user without a row, or past `expires_at`, is on the free tier."""

    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    source: EntitlementSource = Field(sa_column=create_enum_column(EntitlementSource))
    expires_at: datetime | None
    """None for lifetime."""
    updated_at: datetime


class Purchase(SQLModel, table=True):
    """The last known state of a lifetime purchase, or of a subscription with all its renewals."""

    __table_args__ = (UniqueConstraint("store", "reference"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    store: Store = Field(sa_column=create_enum_column(Store))
    reference: str
    """Apple's originalTransactionId or Google's purchase token."""
    plan: EntitlementSource = Field(sa_column=create_enum_column(EntitlementSource))
    order_id: str
    """Identifies the latest payment: Apple's transactionId or Google's orderId."""
    purchased_at: datetime
    observed_at: datetime
    """When the store stated these values."""
    expires_at: datetime | None
    is_revoked: bool
    voided_order_id: str | None = None
    """From Google's list of refunds, which its purchase API can lag behind."""
    will_renew: bool
    grace_ends_at: datetime | None = None
    renewal_observed_at: datetime | None = None
    """When the store stated `will_renew` and `grace_ends_at`."""
    next_check_at: datetime | None = Field(default=None, index=True)


class PurchaseLink(SQLModel, table=True):
    """A purchase has several users when it is restored on devices that are not signed in."""

    __tablename__ = "purchase_link"

    purchase_id: UUID = Field(primary_key=True, foreign_key="purchase.id", ondelete="CASCADE")
    user_id: UUID = Field(
        primary_key=True, foreign_key="user_account.id", ondelete="CASCADE", index=True
    )
    linked_at: datetime


def get_premium_end(entitlement: Entitlement | None) -> datetime | None:
    if entitlement is None:
        return None
    return entitlement.expires_at or NO_EXPIRY
