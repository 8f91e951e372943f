"""Opaque cursors for keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, FiniteFloat

from tripoint.errors import InvalidRequestError
from tripoint.news.tables import Story


class StoryCursor(BaseModel, from_attributes=True):
    """The sort keys of the last story of a page."""

    id: UUID
    rank_score: FiniteFloat
    verified_at: AwareDatetime


def encode_cursor(story: Story) -> str:
    return urlsafe_b64encode(StoryCursor.model_validate(story).model_dump_json().encode()).decode()


def decode_cursor(cursor: str) -> StoryCursor:
    try:
        return StoryCursor.model_validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        message = f"cursor {cursor!a} is not a nextCursor value"
        raise InvalidRequestError(message, "invalid_cursor") from error
