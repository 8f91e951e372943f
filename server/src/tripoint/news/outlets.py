"""The catalogue of news feeds and of who owns them."""

import csv
import hashlib
from enum import StrEnum
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field, ValidationError

from tripoint.ingestion.parsing import describe_error

SOURCE_ID_PREFIX = "news:"


class OutletKind(StrEnum):
    PRIVATE = "private"
    PUBLIC = "public"
    STATE = "state"
    WIRE = "wire"


class Feed(BaseModel, frozen=True, str_strip_whitespace=True, str_min_length=1):
    outlet: str
    domain: str
    feed_url: Annotated[str, Field(pattern=r"^https?://")]
    language: str
    country: str
    category_hint: str
    owner_group: str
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
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, delimiter="\t")
        try:
            return [Feed.model_validate(row) for row in reader]
        except ValidationError as error:
            raise ValueError(f"{path} line {reader.line_num}: {describe_error(error)}") from error
