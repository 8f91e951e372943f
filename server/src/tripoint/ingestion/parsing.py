"""The result that every parser returns."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from pydantic import ValidationError

RawT = TypeVar("RawT")
RecordT = TypeVar("RecordT")

MALFORMED_RECORD_ERRORS = (ValueError, LookupError, TypeError, AttributeError, ArithmeticError)


class ParseError(ValueError):
    """The document as a whole is not in the source's format."""


@dataclass(frozen=True)
class ParseResult(Generic[RecordT]):
    records: list[RecordT]
    errors: list[str] = field(default_factory=list)
    """One message for each malformed record that was skipped."""
    is_complete: bool = True
    """False if the document was truncated, so that the absence of a record means nothing."""


def parse_records(
    raw_records: Iterable[RawT], parse_record: Callable[[RawT], RecordT | None]
) -> ParseResult[RecordT]:
    """Parse each record alone. `parse_record` returns None to filter one out, or raises.

    Raises ParseError if every record is malformed, which indicates a changed format.
    """
    result = ParseResult[RecordT](records=[])
    record_count = 0
    for record_count, raw_record in enumerate(raw_records, start=1):
        try:
            record = parse_record(raw_record)
        except MALFORMED_RECORD_ERRORS as error:
            result.errors.append(f"record {record_count}: {describe_error(error)}")
            continue
        if record is not None:
            result.records.append(record)
    if result.errors and len(result.errors) == record_count:
        raise ParseError(f"all {record_count} records are malformed; {result.errors[0]}")
    return result


def describe_error(error: Exception) -> str:
    """Return one line that omits the rejected input, which may hold personal data."""
    if isinstance(error, ValidationError):
        issue = error.errors()[0]
        return f"{'.'.join(map(str, issue['loc'])) or 'document'}: {issue['msg']}"
    return f"{type(error).__name__}: {error}".splitlines()[0].replace("\x00", "")[:300]
