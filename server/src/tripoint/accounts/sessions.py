"""Session tokens. A token names a session row, so that deleting the row revokes it."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.tables import UserSession
from tripoint.context import Context
from tripoint.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
"""Counted from the last use."""
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "session"


async def create_session_token(context: Context, session: AsyncSession, user_id: UUID) -> str:
    expires_at = context.services.clock.now() + SESSION_LIFETIME
    user_session = UserSession(user_id=user_id, expires_at=expires_at)
    session.add(user_session)
    claims = {"aud": TOKEN_AUDIENCE, "sid": str(user_session.id)}
    return jwt.encode(claims, load_signing_key(context.settings), TOKEN_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID | None:
    """Return the session id in `token`, or None if this server did not sign it."""
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
