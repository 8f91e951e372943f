"""Parses the channel catalogue that the operator edits."""

import hashlib
import unicodedata
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from zoneinfo import available_timezones

from babel import Locale
from pydantic import HttpUrl, ValidationError

from tripoint.channels.tables import ChannelKind
from tripoint.geography.regions import RegionId, get_region_id
from tripoint.ingestion.parsing import ParseError, ParseResult
from tripoint.ingestion.spreadsheets import CellError, Row, parse_spreadsheet

REQUIRED_COLUMNS = ("name", "region_id", "country", "language", "kind", "stream_url")
MAX_NAME_LENGTH = 80
MAX_REPORTED_ERRORS = 10
NO_LANGUAGE_CODE = "zxx"


@dataclass(frozen=True)
class CatalogueEntry:
    id: str
    region_id: RegionId
    name: str
    kind: ChannelKind
    stream_url: str
    country_code: str
    language: str | None
    timezone: str | None


def load_catalogue(path: Path) -> list[CatalogueEntry]:
    try:
        return parse_catalogue(path.read_bytes()).records
    except (ParseError, OSError) as error:
        raise ParseError(f"{path}: {error}") from error


def parse_catalogue(body: bytes) -> ParseResult[CatalogueEntry]:
    """Raise ParseError if any row is invalid, because skipping it would delete its channel."""
    seen_ids: set[str] = set()

    def parse_unique_entry(row: Row) -> CatalogueEntry:
        entry = parse_entry(row)
        if entry.id in seen_ids:
            raise CellError(row, "name", f"a name that is unique in {entry.region_id}")
        seen_ids.add(entry.id)
        return entry

    result = parse_spreadsheet(body, REQUIRED_COLUMNS, parse_unique_entry)
    if result.errors:
        raise ParseError("\n".join(result.errors[:MAX_REPORTED_ERRORS]))
    return result


def parse_entry(row: Row) -> CatalogueEntry:
    name = parse_name(row)
    region_id = RegionId(parse_choice(row, "region_id", list(RegionId)))
    return CatalogueEntry(
        id=hashlib.blake2b(f"{region_id} {name.casefold()}".encode(), digest_size=8).hexdigest(),
        region_id=region_id,
        name=name,
        kind=ChannelKind(parse_choice(row, "kind", list(ChannelKind))),
        stream_url=parse_stream_url(row),
        country_code=parse_country_code(row),
        language=parse_language(row),
        timezone=parse_timezone(row),
    )


def parse_name(row: Row) -> str:
    name = unicodedata.normalize("NFC", row["name"])
    if not 0 < len(name) <= MAX_NAME_LENGTH or "\x00" in name:
        raise CellError(row, "name", f"1 to {MAX_NAME_LENGTH} printable characters")
    return name


def parse_choice(row: Row, column: str, choices: list[str]) -> str:
    value = row[column].lower()
    if value not in choices:
        raise CellError(row, column, f"one of {', '.join(choices)}")
    return value


def parse_stream_url(row: Row) -> str:
    try:
        return str(HttpUrl(row["stream_url"]))
    except ValidationError as error:
        raise CellError(row, "stream_url", "an http or https URL") from error


def parse_country_code(row: Row) -> str:
    if get_region_id(row["country"]) is None:
        raise CellError(row, "country", "an ISO 3166 alpha-2 code such as GB")
    return row["country"].upper()


def parse_language(row: Row) -> str | None:
    code = row["language"].lower()
    if code in ("", NO_LANGUAGE_CODE):
        return None
    if not code.isalpha() or code not in Locale("en").languages:
        raise CellError(row, "language", "an ISO 639 code such as en, or an empty cell")
    return code


def parse_timezone(row: Row) -> str | None:
    name = row.get("timezone")
    if name and name not in load_timezone_names():
        raise CellError(row, "timezone", "an IANA name such as Europe/Belgrade, or an empty cell")
    return name or None


@cache
def load_timezone_names() -> set[str]:
    return available_timezones()


FILE_PARSERS = {"channel-catalogue": parse_catalogue}
