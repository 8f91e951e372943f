"""Field types that make upstream values safe to store and to serialise."""

import re
import string
import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, ValidationError

MAX_TEXT_LENGTH = 200
MAX_LONG_TEXT_LENGTH = 4000
MAX_QUANTITY = 2_000_000_000
VALID_YEARS = range(1900, 2200)
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


def collapse_whitespace(text: str) -> str:
    return " ".join(UNSTORABLE_CHARACTERS.sub("", text).split())


def clean_text(value: object) -> object:
    return collapse_whitespace(value)[:MAX_TEXT_LENGTH] if isinstance(value, str) else value


def clean_long_text(value: object) -> object:
    """Remove hard line wraps and keep paragraphs."""
    if not isinstance(value, str):
        return value
    paragraphs = filter(None, map(collapse_whitespace, value.split("\n\n")))
    return "\n\n".join(paragraphs)[:MAX_LONG_TEXT_LENGTH]


def clean_link(value: object) -> str | None:
    """Return `value` if it is an http(s) URL. A bad link is no reason to lose its record."""
    try:
        return str(HttpUrl(value)) if isinstance(value, str) else None
    except ValidationError:
        return None


def normalize_timestamp(value: datetime) -> datetime:
    """Return `value` in UTC, which a missing offset implies, in whole seconds."""
    if value.year not in VALID_YEARS:
        raise ValueError(f"year {value.year} is outside {VALID_YEARS}")
    return value.replace(tzinfo=value.tzinfo or UTC, microsecond=0).astimezone(UTC)


def normalize_capitals(name: str) -> str:
    return string.capwords(name) if name.isupper() else name


def build_slug(text: str) -> str:
    letters = unicodedata.normalize("NFKD", text.casefold())
    unaccented = "".join(letter for letter in letters if not unicodedata.combining(letter))
    return "-".join(re.findall(r"\w+", unaccented))[:MAX_TEXT_LENGTH]


Text = Annotated[str, BeforeValidator(clean_text)]
RequiredText = Annotated[Text, Field(min_length=1)]
LongText = Annotated[str, BeforeValidator(clean_long_text)]
Link = Annotated[str | None, BeforeValidator(clean_link)]
Timestamp = Annotated[datetime, AfterValidator(normalize_timestamp)]
Count = Annotated[int, Field(ge=0, le=MAX_QUANTITY)]
Quantity = Annotated[float, Field(ge=0, le=MAX_QUANTITY)]
