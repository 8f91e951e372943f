from collections import Counter
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import Field, field_validator

from tripoint.geography.regions import RegionId
from tripoint.notifications.tables import DevicePlatform
from tripoint.schemas import ApiModel


@cache
def get_timezone_names() -> set[str]:
    # Some systems add "localtime", an alias of the server's own zone.
    return available_timezones() - {"localtime"}


class Follow(ApiModel):
    region_id: RegionId
    notify_local_time: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    """HH:mm."""
    timezone: Annotated[str, Field(examples=["Europe/Berlin"])]
    """IANA time zone name."""
    notifications_enabled: bool = True

    @field_validator("timezone")
    @classmethod
    def validate_timezone(cls, timezone: str) -> str:
        if timezone not in get_timezone_names():
            raise ValueError("unknown time zone")
        return timezone


class FollowList(ApiModel):
    items: list[Follow]

    @field_validator("items")
    @classmethod
    def reject_duplicate_regions(cls, items: list[Follow]) -> list[Follow]:
        for region_id, follow_count in Counter(item.region_id for item in items).items():
            if follow_count > 1:
                raise ValueError(f"regionId {region_id} occurs {follow_count} times")
        return items


class DeviceRegistration(ApiModel):
    platform: DevicePlatform
    push_token: Annotated[str, Field(pattern=r"^[A-Za-z0-9_:-]+$", max_length=1024)]
    """The native APNs or FCM token."""
    language: Annotated[str, Field(pattern=r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8}){0,4}$")] = "en"
    """BCP 47 tag of the language of push text."""
