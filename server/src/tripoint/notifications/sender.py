"""The interface to the platforms' push services."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto
from typing import Protocol
from uuid import UUID

from tripoint.notifications.tables import DevicePlatform


@dataclass(frozen=True, slots=True, kw_only=True)
class PushMessage:
    platform: DevicePlatform
    token: str
    title: str
    body: str
    brief_id: UUID | None
    """The brief that a tap opens. None opens the Briefs tab."""
    collapse_id: str
    """A device replaces a notification with a later one that has the same id."""
    expires_at: datetime

    @property
    def data(self) -> dict[str, str]:
        """The payload that the app receives with a tap."""
        return {"briefId": str(self.brief_id)} if self.brief_id else {}


class PushOutcome(Enum):
    SENT = auto()
    RETRYABLE = auto()
    INVALID_TOKEN = auto()
    REJECTED = auto()


@dataclass(frozen=True, slots=True)
class PushResult:
    outcome: PushOutcome
    reason: str = ""
    """For the log, so it never contains a token."""
    retry_after: timedelta = timedelta(0)
    invalidated_at: datetime | None = None
    """When the token became invalid, if the service says."""


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> PushResult:
        """Send `message` once. The caller treats an exception as a retryable failure."""
