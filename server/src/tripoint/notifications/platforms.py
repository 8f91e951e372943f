"""Routes each push to the service of its platform."""

from collections.abc import Mapping
from dataclasses import dataclass

import httpx

from tripoint.clock import SystemClock
from tripoint.google_oauth import load_service_account
from tripoint.notifications.apns import ApnsSender
from tripoint.notifications.fcm import FcmSender
from tripoint.notifications.sender import PushMessage, PushOutcome, PushResult, PushSender
from tripoint.notifications.settings import NotificationSettings
from tripoint.notifications.tables import DevicePlatform

REQUEST_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class PlatformPushSender:
    senders: Mapping[DevicePlatform, PushSender]

    async def send_push(self, message: PushMessage) -> PushResult:
        if message.platform not in self.senders:
            return PushResult(PushOutcome.REJECTED, f"no credentials for {message.platform}")
        return await self.senders[message.platform].send_push(message)


def create_push_sender(settings: NotificationSettings) -> PushSender:
    # APNs accepts only HTTP/2, and expects a connection to be reused.
    client = httpx.AsyncClient(
        http2=True, timeout=REQUEST_TIMEOUT_SECONDS, limits=httpx.Limits(keepalive_expiry=600)
    )
    senders: dict[DevicePlatform, PushSender] = {}
    if settings.apns_key_file:
        key = settings.apns_key_file.read_text()
        senders[DevicePlatform.IOS] = ApnsSender(settings, key, client, SystemClock())
    if settings.fcm_service_account_file:
        account = load_service_account(settings.fcm_service_account_file)
        senders[DevicePlatform.ANDROID] = FcmSender(
            str(settings.fcm_url), account, client, SystemClock()
        )
    return PlatformPushSender(senders)
