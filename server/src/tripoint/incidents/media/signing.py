"""Signed, expiring media URLs. Native players cannot send the bearer token reliably."""

import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr

from tripoint.incidents.media.files import MediaKind

URL_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class UrlSigner:
    secret_key: SecretStr
    expires: int
    """In epoch seconds."""

    def build_url(self, kind: MediaKind, media_id: UUID) -> str:
        """Return a URL relative to the API's address, which a proxy may have rewritten."""
        signature = self.compute_signature(kind, media_id)
        return f"/media/{kind}/{media_id}?expires={self.expires}&signature={signature}"

    def compute_signature(self, kind: MediaKind, media_id: UUID) -> str:
        key = self.secret_key.get_secret_value().encode()
        return hmac.digest(key, f"media:{kind}:{media_id}:{self.expires}".encode(), "sha256").hex()

    def is_valid_signature(self, kind: MediaKind, media_id: UUID, signature: str) -> bool:
        expected = self.compute_signature(kind, media_id)
        return hmac.compare_digest(signature.encode(), expected.encode())


def create_url_signer(
    secret_key: SecretStr, now: datetime, premium_ends_at: datetime | None = None
) -> UrlSigner:
    """Return a signer whose URLs do not outlive the viewer's entitlement."""
    expires_at = now + URL_LIFETIME
    return UrlSigner(secret_key, int(min(expires_at, premium_ends_at or expires_at).timestamp()))
