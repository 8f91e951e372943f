"""Access tokens of a Google service account."""

import asyncio
from datetime import datetime, timedelta
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_ALGORITHM = "RS256"
ASSERTION_LIFETIME = timedelta(hours=1)
EXPIRY_MARGIN = timedelta(minutes=1)
REQUEST_TIMEOUT_SECONDS = 8


class GoogleOAuthError(Exception):
    pass


class ServiceAccount(BaseModel):
    """The fields of a service account's JSON key file."""

    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


def load_service_account(key_file: Path) -> ServiceAccount:
    return ServiceAccount.model_validate_json(key_file.read_bytes())


class AccessTokenProvider:
    def __init__(self, account: ServiceAccount, scope: str) -> None:
        self._account = account
        self._scope = scope
        self._signing_key = jwt.Key.load(
            account.private_key.get_secret_value(), ASSERTION_ALGORITHM
        )
        self._lock = asyncio.Lock()
        self._access_token = ""
        self._expires_at: datetime | None = None

    async def get_access_token(self, now: datetime) -> str:
        """Return a cached or new token that is valid at `now`, or raise GoogleOAuthError."""
        async with self._lock:
            if self._expires_at is None or self._expires_at <= now:
                token = await self._request_token(now)
                self._access_token = token.access_token
                self._expires_at = now + timedelta(seconds=token.expires_in) - EXPIRY_MARGIN
            return self._access_token

    async def _request_token(self, now: datetime) -> TokenResponse:
        form = {"grant_type": GRANT_TYPE, "assertion": self._sign_assertion(now)}
        try:
            async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
                response = await client.post(self._account.token_uri, data=form)
            if not response.is_success:
                raise GoogleOAuthError(f"token request returned status {response.status_code}")
            return TokenResponse.model_validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            raise GoogleOAuthError(f"token request failed: {type(error).__name__}") from None

    def _sign_assertion(self, now: datetime) -> str:
        claims = {
            "iss": self._account.client_email,
            "scope": self._scope,
            "aud": self._account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        return jwt.encode(claims, self._signing_key, ASSERTION_ALGORITHM)
