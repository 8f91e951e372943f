from typing import Annotated

from pydantic import BaseModel, BeforeValidator, EmailStr, HttpUrl
from pydantic_settings import NoDecode


def split_commas(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedSet = Annotated[frozenset[str], NoDecode, BeforeValidator(split_commas)]


class IngestionSettings(BaseModel):
    contact_email: EmailStr
    """Sent to publishers in the User-Agent header, and shown on the legal pages."""

    disabled_sources: CommaSeparatedSet = frozenset()

    source_urls: dict[str, HttpUrl] = {}
    """JSON object that replaces the URL of a source, by source id."""
