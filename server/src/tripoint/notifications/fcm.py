"""Sends pushes through Firebase Cloud Messaging."""

import json
from datetime import datetime, timedelta
from http import HTTPStatus

import httpx
from pydantic import AliasPath, BaseModel, Field

from tripoint.clock import Clock
from tripoint.google_oauth import AccessTokenProvider, ServiceAccount
from tripoint.ingestion.backoff import parse_retry_after
from tripoint.notifications.sender import PushMessage, PushOutcome, PushResult

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
DEFAULT_QUOTA_DELAY = timedelta(minutes=1)
CHANNEL_ID = "briefs"
"""The Android notification channel that the app creates."""


class FcmErrorDetail(BaseModel):
    error_code: str | None = Field(default=None, validation_alias="errorCode")


class FcmError(BaseModel):
    status: str = Field(validation_alias=AliasPath("error", "status"))
    details: list[FcmErrorDetail] = Field([], validation_alias=AliasPath("error", "details"))


class FcmSender:
    def __init__(
        self, base_url: str, account: ServiceAccount, client: httpx.AsyncClient, clock: Clock
    ) -> None:
        self._url = httpx.URL(base_url, path=f"/v1/projects/{account.project_id}/messages:send")
        self._token_provider = AccessTokenProvider(account, MESSAGING_SCOPE)
        self._client = client
        self._clock = clock

    async def send_push(self, message: PushMessage) -> PushResult:
        now = self._clock.now()
        access_token = await self._token_provider.get_access_token(now)
        response = await self._client.post(
            self._url,
            headers={"Authorization": f"Bearer {access_token}"},
            json={"message": build_message(message, now)},
        )
        return interpret_response(response, now)


def build_message(message: PushMessage, now: datetime) -> dict[str, object]:
    ttl_seconds = max(0, int((message.expires_at - now).total_seconds()))
    return {
        "token": message.token,
        "notification": {"title": message.title, "body": message.body},
        # After a tap, expo-notifications reads the text and the JSON-encoded payload from here.
        "data": {
            "title": message.title,
            "message": message.body,
            "body": json.dumps(message.data),
            "channelId": CHANNEL_ID,
        },
        "android": {
            "priority": "HIGH",
            "ttl": f"{ttl_seconds}s",
            "collapseKey": message.collapse_id,
            "notification": {"channelId": CHANNEL_ID, "tag": message.collapse_id},
        },
    }


def interpret_response(response: httpx.Response, now: datetime) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.SENT)
    retry_after = parse_retry_after(response.headers.get("retry-after"), now)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return PushResult(
            PushOutcome.RETRYABLE, "QUOTA_EXCEEDED", retry_after or DEFAULT_QUOTA_DELAY
        )
    if response.is_server_error:
        return PushResult(PushOutcome.RETRYABLE, f"FCM status {response.status_code}", retry_after)
    error = FcmError.model_validate_json(response.content)
    reason = next((item.error_code for item in error.details if item.error_code), error.status)
    outcome = PushOutcome.INVALID_TOKEN if reason == "UNREGISTERED" else PushOutcome.REJECTED
    return PushResult(outcome, reason)
