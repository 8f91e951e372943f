"""Sends pushes through the Apple Push Notification service."""

from datetime import datetime, timedelta
from http import HTTPStatus

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel

from tripoint.clock import Clock
from tripoint.ingestion.backoff import parse_retry_after
from tripoint.notifications.sender import PushMessage, PushOutcome, PushResult
from tripoint.notifications.settings import NotificationSettings

PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
"""APNs refuses a token that is over 60 minutes old, and a renewal within 20 minutes."""


class ApnsError(BaseModel):
    reason: str
    timestamp: AwareDatetime | None = None


class ApnsSender:
    def __init__(
        self, settings: NotificationSettings, key: str, client: httpx.AsyncClient, clock: Clock
    ) -> None:
        self._settings = settings
        self._key = jwt.Key.load(key, "ES256")
        self._client = client
        self._clock = clock
        # Signing now makes a malformed key fail at start.
        self._renew_provider_token()

    async def send_push(self, message: PushMessage) -> PushResult:
        if self._clock.now() >= self._signed_at + PROVIDER_TOKEN_LIFETIME:
            self._renew_provider_token()
        provider_token = self._provider_token
        response = await self._client.post(
            httpx.URL(str(self._settings.apns_url), path=f"/3/device/{message.token}"),
            headers={
                "authorization": f"bearer {provider_token}",
                "apns-topic": self._settings.application_id,
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-expiration": str(int(message.expires_at.timestamp())),
                "apns-collapse-id": message.collapse_id,
            },
            json=build_payload(message),
        )
        result = interpret_response(response, self._clock.now())
        # Of the concurrent requests that used the expired token, only the first renews it.
        if result.reason == "ExpiredProviderToken" and provider_token == self._provider_token:
            self._renew_provider_token()
        return result

    def _renew_provider_token(self) -> None:
        self._signed_at = self._clock.now()
        self._provider_token = jwt.encode(
            {"iss": self._settings.apns_team_id, "iat": self._signed_at},
            self._key,
            "ES256",
            headers={"kid": self._settings.apns_key_id},
        )


def build_payload(message: PushMessage) -> dict[str, object]:
    alert = {"title": message.title, "body": message.body}
    # expo-notifications passes on only the custom data under "body".
    return {"aps": {"alert": alert, "sound": "default"}, "body": message.data}


def interpret_response(response: httpx.Response, now: datetime) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.SENT)
    if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        retry_after = parse_retry_after(response.headers.get("retry-after"), now)
        return PushResult(PushOutcome.RETRYABLE, f"APNs status {response.status_code}", retry_after)
    error = ApnsError.model_validate_json(response.content)
    if response.status_code == HTTPStatus.GONE:
        return PushResult(PushOutcome.INVALID_TOKEN, error.reason, invalidated_at=error.timestamp)
    if error.reason == "ExpiredProviderToken":
        return PushResult(PushOutcome.RETRYABLE, error.reason)
    # BadDeviceToken is also the reply to a wrong APNS_URL, which must not delete every device.
    return PushResult(PushOutcome.REJECTED, error.reason)
