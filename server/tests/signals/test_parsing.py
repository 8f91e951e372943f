from contextlib import suppress
from datetime import UTC, date, datetime

import pytest
from hypothesis import given, settings, strategies

from tripoint.ingestion.parsing import ParseError
from tripoint.signals.parsing import parse_readings
from tripoint.signals.schemas import Reading

NOW = datetime(2027, 1, 8, 12, tzinfo=UTC)
VALID_ROW = "2027-01-08,7,72"
CELLS = ["2027-01-08", "0001-01-01", "9999-12-31", "7", "100", "-1", "nan", "1e999", '"', "\x00"]

arbitrary_rows = strategies.lists(
    strategies.sampled_from(CELLS) | strategies.text(), max_size=4
).map(",".join)


def parse_rows(*rows):
    return parse_readings("\n".join(["date,hour_utc,level", *rows]).encode(), NOW)


@pytest.mark.parametrize(
    "row",
    [
        VALID_ROW,
        "2027/01/08,07,72.0",
        '08.01.2027,7:00,"72,00"',
        "2027-01-08 00:00:00,07:00:00,072",
    ],
)
def test_cell_formats_give_the_same_reading(row):
    assert parse_rows(row).records == [Reading(date=date(2027, 1, 8), hour_utc=7, level=72)]


@pytest.mark.parametrize("level", [0, 100])
def test_level_at_the_limit_is_accepted(level):
    assert parse_rows(f"2027-01-08,7,{level}").records[0].level == level


@pytest.mark.parametrize("level", ["101", "-1", "72.5", "1.000", "NaN", ""])
def test_invalid_level_is_refused_by_row(level):
    result = parse_rows(VALID_ROW, f"2027-01-08,8,{level}")

    assert result.errors == [f"line 3: level is {level!r}; expected an integer from 0 to 100"]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("01/02/2026,7,72", "date is '01/02/2026'; expected a date as YYYY-MM-DD"),
        ("2026-02-30,7,72", "date is '2026-02-30'"),
        ("2027-01-07,24,72", "hour_utc is '24'"),
        ("2027-01-07,7:30,72", "hour_utc is '7:30'"),
        ("2027-01-08,13,72", "2027-01-08 13:00 UTC is in the future"),
    ],
)
def test_invalid_time_is_refused_with_its_cause(row, expected_message):
    with pytest.raises(ParseError, match=f"line 2: {expected_message}"):
        parse_rows(row)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(strategies.lists(arbitrary_rows))
def test_any_rows_give_valid_readings_or_a_value_error(rows):
    with suppress(ValueError):
        readings = parse_rows(VALID_ROW, *rows).records

        assert all(0 <= item.level <= 100 and item.recorded_at <= NOW for item in readings)


@settings(derandomize=True, deadline=None)
@given(strategies.binary() | strategies.text().map(str.encode))
def test_arbitrary_bytes_raise_a_parse_error(body):
    with pytest.raises(ParseError):
        parse_readings(body, NOW)
