"""Parses a CSV file of readings."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime

from tripoint.ingestion.parsing import ParseError, ParseResult
from tripoint.ingestion.spreadsheets import CellError, Row, parse_spreadsheet
from tripoint.signals.schemas import Reading

REQUIRED_COLUMNS = ("date", "hour_utc", "level")
MAX_LEVEL = 100

# 01/02/2027 is absent on purpose: its day and month depend on the spreadsheet's locale.
DATE_FORMATS = ("%Y-%m-%d", "%Y/%m/%d", "%d.%m.%Y", "%Y-%m-%d 00:00:00")
HOUR_PATTERN = re.compile(r"(\d{1,2})(?::00|:00:00|[.,]0{1,2})?")
LEVEL_PATTERN = re.compile(r"(\d{1,3})(?:[.,]0{1,2})?")


def parse_readings(body: bytes, now: datetime) -> ParseResult[Reading]:
    """Return the valid rows and an error for each other. Raises ParseError if none is valid."""
    result = parse_spreadsheet(body, REQUIRED_COLUMNS, lambda row: parse_reading(row, now))
    if not result.records:
        raise ParseError(f"no row is valid; {result.errors[0]}")
    return result


def parse_reading(row: Row, now: datetime) -> Reading:
    reading = Reading(
        date=parse_date(row),
        hour_utc=parse_integer(row, "hour_utc", HOUR_PATTERN, 23),
        level=parse_integer(row, "level", LEVEL_PATTERN, MAX_LEVEL),
    )
    if reading.recorded_at > now:
        raise ValueError(f"{reading.recorded_at:%Y-%m-%d %H:%M} UTC is in the future")
    return reading


def parse_date(row: Row) -> date:
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(row["date"], date_format).replace(tzinfo=UTC).date()
    raise CellError(row, "date", "a date as YYYY-MM-DD")


def parse_integer(row: Row, column: str, pattern: re.Pattern[str], maximum: int) -> int:
    match = pattern.fullmatch(row[column])
    if match is None or int(match[1]) > maximum:
        raise CellError(row, column, f"an integer from 0 to {maximum}")
    return int(match[1])
