from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from tripoint.database import create_enum_column


class EntitlementSource(StrEnum):
    WEEKLY = "weekly"
    LIFETIME = "lifetime"


class Entitlement(SQLModel, table=True):
    """A user without a row, or past `expires_at`, is on the free tier."""

    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    source: EntitlementSource = Field(sa_column=create_enum_column(EntitlementSource))
    expires_at: datetime | None
    """None for lifetime."""
    updated_at: datetime


def get_premium_end(entitlement: Entitlement | None) -> datetime | None:
    if entitlement is None:
        return None
    return entitlement.expires_at or datetime.max.replace(tzinfo=UTC)
