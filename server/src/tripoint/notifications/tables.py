from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Column, Index, PrimaryKeyConstraint, Uuid, text
from sqlmodel import Field, SQLModel

from tripoint.database import create_enum_column
from tripoint.geography.regions import RegionId


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class RegionFollow(SQLModel, table=True):
    __tablename__ = "region_follow"
    __table_args__ = (PrimaryKeyConstraint("user_id", "region_id"),)

    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    region_id: RegionId = Field(sa_column=create_enum_column(RegionId))
    sort_index: int
    notify_local_time: str
    """HH:mm in `timezone`."""
    timezone: str
    next_notify_at: datetime | None = Field(default=None, index=True)
    """None while notifications are off."""

    @property
    def notifications_enabled(self) -> bool:
        return self.next_notify_at is not None


class Device(SQLModel, table=True):
    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    session_id: UUID | None = Field(foreign_key="user_session.id", ondelete="CASCADE", index=True)
    """The session that registered the device. Revoking it stops the device's notifications."""
    platform: DevicePlatform = Field(sa_column=create_enum_column(DevicePlatform))
    push_token: str = Field(unique=True)
    language: str
    registered_at: datetime


class PushDelivery(SQLModel, table=True):
    """One push to one device. A finished row records which editions the device was sent."""

    __tablename__ = "push_delivery"
    __table_args__ = (
        Index(
            "ix_push_delivery_unfinished",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    id: int = Field(default=None, primary_key=True, sa_type=BigInteger)
    device_id: UUID = Field(foreign_key="device.id", ondelete="CASCADE", index=True)
    brief_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    expires_at: datetime
    next_attempt_at: datetime | None
    """The end of the lease while a worker is sending. None once the delivery is finished."""
    attempt_count: int = 0
