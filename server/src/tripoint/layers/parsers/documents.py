"""Reads the list of records in a JSON document."""

from collections.abc import Callable
from typing import Any

from tripoint.ingestion.parsing import ParseError, ParseResult, RecordT, parse_records

JsonObject = dict[str, Any]


def parse_array(
    value: object, parse_record: Callable[[JsonObject], RecordT | None]
) -> ParseResult[RecordT]:
    """Refuse anything but an array, which would otherwise pass as an empty snapshot."""
    if not isinstance(value, list):
        raise ParseError(f"expected an array of records, received {type(value).__name__}")
    return parse_records(value, parse_record)
