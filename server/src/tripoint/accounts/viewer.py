"""Who is asking, and on which tier: the dependencies that routes use for access."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.sessions import SESSION_LIFETIME, decode_session_id
from tripoint.accounts.tables import UserSession
from tripoint.billing.tables import Entitlement, get_premium_end
from tripoint.context import Context
from tripoint.dependencies import get_context
from tripoint.errors import ApiError
from tripoint.live.changes import PRIVATE_TOPIC_PREFIX, publish_changes

SESSION_CACHE_TTL = timedelta(minutes=5)
RENEWAL_INTERVAL = timedelta(days=1)
MAX_CACHED_TOKEN_COUNT = 20_000

bearer_scheme = HTTPBearer(auto_error=False)


class InvalidSessionError(ApiError):
    def __init__(self) -> None:
        message = "the bearer token is missing, invalid or revoked"
        super().__init__(
            HTTPStatus.UNAUTHORIZED, "invalid_session", message, {"WWW-Authenticate": "Bearer"}
        )


@dataclass(frozen=True, slots=True)
class AuthenticatedUser:
    user_id: UUID
    session_id: UUID
    premium_ends_at: datetime | None


@dataclass(frozen=True, slots=True)
class Viewer:
    user: AuthenticatedUser | None
    is_premium: bool


async def get_viewer(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Viewer:
    context = await get_context(request)
    user = await authenticate_token(context, credentials.credentials) if credentials else None
    viewer = build_viewer(context, user)
    # serve_cached_response reads the tier that the route was given.
    request.state.viewer = viewer
    return viewer


async def find_cached_viewer(context: Context, request: Request) -> Viewer | None:
    """Return the viewer without a query, or None if the token's session is not in the cache."""
    credentials = await bearer_scheme(request)
    if credentials is None:
        return build_viewer(context, None)
    try:
        session_id = context.get_singleton(create_token_decoder)(credentials.credentials)
    except InvalidSessionError:
        return None
    user = context.cache.find_value(session_id)
    return build_viewer(context, user) if isinstance(user, AuthenticatedUser) else None


def build_viewer(context: Context, user: AuthenticatedUser | None) -> Viewer:
    ends_at = user.premium_ends_at if user else None
    return Viewer(user, is_premium=ends_at is not None and context.services.clock.now() < ends_at)


ViewerDependency = Annotated[Viewer, Depends(get_viewer)]
"""Accepts a request without a token. An invalid token is a 401."""


async def require_user(viewer: ViewerDependency) -> AuthenticatedUser:
    if viewer.user is None:
        raise InvalidSessionError
    return viewer.user


UserDependency = Annotated[AuthenticatedUser, Depends(require_user)]


async def evict_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    """Drop the user's cached sessions in every process. Call it before deleting their rows."""
    session_ids = await session.exec(select(UserSession.id).where(UserSession.user_id == user_id))
    await publish_changes(session, [get_session_topic(session_id) for session_id in session_ids])


def get_session_topic(session_id: UUID) -> str:
    return f"{PRIVATE_TOPIC_PREFIX}session:{session_id}"


def create_token_decoder(context: Context) -> Callable[[str], UUID]:
    """A token has no expiry claim, so its result is constant. An invalid one is not cached."""

    @lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
    def decode_token(token: str) -> UUID:
        session_id = decode_session_id(context.settings, token)
        if session_id is None:
            raise InvalidSessionError
        return session_id

    return decode_token


async def authenticate_token(context: Context, token: str) -> AuthenticatedUser:
    session_id = context.get_singleton(create_token_decoder)(token)
    return await context.cache.get_or_build(
        session_id,
        [get_session_topic(session_id)],
        SESSION_CACHE_TTL,
        lambda: load_and_renew_session(context, session_id),
    )


async def load_and_renew_session(context: Context, session_id: UUID) -> AuthenticatedUser:
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        user_session = await session.get(UserSession, session_id)
        if user_session is None or user_session.expires_at <= now:
            raise InvalidSessionError
        if user_session.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
            # Unlike an assignment, a statement does not fail after a concurrent sign-out.
            await session.exec(
                update(UserSession)
                .where(col(UserSession.id) == session_id)
                .values(expires_at=now + SESSION_LIFETIME)
            )
        entitlement = await session.get(Entitlement, user_session.user_id)
    return AuthenticatedUser(user_session.user_id, session_id, get_premium_end(entitlement))
