"""The catalogue of news feeds and of who owns them."""

import hashlib
from enum import StrEnum
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field, StringConstraints, ValidationError

from tripoint.ingestion.parsing import ParseError, describe_error
from tripoint.ingestion.spreadsheets import Row, parse_spreadsheet

SOURCE_ID_PREFIX = "news:"

LowercaseText = Annotated[str, StringConstraints(to_lower=True)]


class OutletKind(StrEnum):
    PRIVATE = "private"
    PUBLIC = "public"
    STATE = "state"
    WIRE = "wire"


class Feed(BaseModel, frozen=True, str_strip_whitespace=True, str_min_length=1):
    outlet: str
    domain: LowercaseText
    feed_url: Annotated[str, Field(pattern=r"^https?://")]
    language: LowercaseText
    country: Annotated[str, StringConstraints(to_upper=True)]
    category_hint: LowercaseText
    owner_group: LowercaseText
    kind: OutletKind

    @property
    def is_wire(self) -> bool:
        return self.kind is OutletKind.WIRE

    @property
    def source_id(self) -> str:
        """The digest separates the feeds of one outlet, whatever their order in the file."""
        digest = hashlib.blake2b(self.feed_url.encode(), digest_size=3).hexdigest()
        return f"{SOURCE_ID_PREFIX}{self.domain}:{digest}"


def load_feeds(path: Path) -> list[Feed]:
    result = parse_spreadsheet(path.read_bytes(), Feed.model_fields, parse_feed_row)
    if result.errors:
        raise ParseError(f"{path} {result.errors[0]}")
    return result.records


def parse_feed_row(row: Row) -> Feed:
    try:
        return Feed.model_validate(row)
    except ValidationError as error:
        raise ValueError(describe_error(error)) from error
