"""Sliding-window rate limits, counted in the database so that they hold across processes."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.tables import RateLimitEntry
from tripoint.context import Context
from tripoint.database import acquire_transaction_lock
from tripoint.errors import RateLimitError

WINDOW = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int


CODES_PER_EMAIL = RateLimit("codes_per_email", 5)
CODES_PER_CLIENT = RateLimit("codes_per_client", 30)
ANONYMOUS_USERS_PER_CLIENT = RateLimit("anonymous_users_per_client", 60)


async def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 prefix, since a subscriber has a whole /64."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    prefix = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)


ClientAddressDependency = Annotated[str, Depends(get_client_address)]


async def consume_rate_limit(
    context: Context, session: AsyncSession, limit: RateLimit, key: str
) -> RateLimitEntry:
    """Count one request of `key` against `limit`, or raise RateLimitError."""
    now = context.services.clock.now()
    secret = context.settings.secret_key.get_secret_value().encode()
    key_digest = hmac.digest(secret, f"{limit.name}:{key}".encode(), "sha256").hex()
    await acquire_transaction_lock(session, f"rate_limit:{key_digest}")
    statement = select(RateLimitEntry.expires_at).where(
        RateLimitEntry.key_digest == key_digest, RateLimitEntry.expires_at > now
    )
    expiry_times = (await session.exec(statement)).all()
    if len(expiry_times) >= limit.max_count:
        raise RateLimitError(min(expiry_times) - now)
    entry = RateLimitEntry(key_digest=key_digest, expires_at=now + WINDOW)
    session.add(entry)
    return entry
