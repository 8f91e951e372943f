from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class User(SQLModel, table=True):
    __tablename__ = "user_account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None = Field(default=None, unique=True)
    """None for an anonymous user."""
    language: str = "en"
    created_at: datetime


class UserSession(SQLModel, table=True):
    __tablename__ = "user_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class SignInCode(SQLModel, table=True):
    """The one valid code of an email address. A new code replaces it."""

    __tablename__ = "sign_in_code"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class RateLimitEntry(SQLModel, table=True):
    """One counted request."""

    __tablename__ = "rate_limit_entry"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    key_digest: str = Field(index=True)
    """A keyed hash, so that no client address or email address is stored."""
    expires_at: datetime
