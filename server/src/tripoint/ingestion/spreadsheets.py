"""Reads the CSV and TSV files that an operator edits, as spreadsheets save them."""

import csv
import io
import re
from collections.abc import Callable, Collection, Iterator, Mapping
from itertools import zip_longest

from tripoint.ingestion.parsing import ParseError, ParseResult, RecordT

DELIMITERS = ",;\t"
MAX_HEADER_LINE_NUMBER = 10
MAX_ROW_COUNT = 50_000

Row = Mapping[str, str]
"""Trimmed cells by snake_case column name."""


class CellError(ValueError):
    def __init__(self, row: Row, column: str, expected: str) -> None:
        super().__init__(f"{column} is {row[column][:80]!r}; expected {expected}")


def parse_spreadsheet(
    body: bytes, required_columns: Collection[str], parse_row: Callable[[Row], RecordT]
) -> ParseResult[RecordT]:
    """Parse each row alone. A ValueError of `parse_row` is reported with its line number."""
    lines = decode_lines(body)
    header_index, delimiter, columns = find_header(lines, required_columns)
    result = ParseResult[RecordT](records=[])
    for line_number, cells in read_rows(lines, header_index + 1, delimiter):
        if len(result.records) + len(result.errors) == MAX_ROW_COUNT:
            raise ParseError(f"the file has more than {MAX_ROW_COUNT} rows")
        try:
            result.records.append(parse_row(build_row(columns, cells)))
        except ValueError as error:
            result.errors.append(f"line {line_number}: {error}")
    if not result.records and not result.errors:
        raise ParseError("the file has no rows below its header")
    return result


def decode_lines(body: bytes) -> list[str]:
    try:
        return io.StringIO(body.decode("utf-8-sig"), newline=None).readlines()
    except UnicodeDecodeError as error:
        raise ParseError("the file is not UTF-8 text; save it as CSV UTF-8") from error


def find_header(lines: list[str], required_columns: Collection[str]) -> tuple[int, str, list[str]]:
    """Return the index, delimiter and columns of the line that names most `required_columns`."""
    candidates = [
        (index, delimiter, [normalize_column(cell) for cell in line.split(delimiter)])
        for index, line in enumerate(lines[:MAX_HEADER_LINE_NUMBER])
        for delimiter in DELIMITERS
        if line.strip()
    ]
    if not candidates:
        raise ParseError("the file has no header")
    index, delimiter, _ = max(candidates, key=lambda item: len({*item[2]} & {*required_columns}))
    _, cells = next(read_rows(lines, index, delimiter), (0, []))
    columns = [normalize_column(cell) for cell in cells]
    check_columns(columns, required_columns)
    return index, delimiter, columns


def check_columns(columns: list[str], required_columns: Collection[str]) -> None:
    if missing_columns := [name for name in required_columns if name not in columns]:
        raise ParseError(
            f"the header lacks {', '.join(missing_columns)}; expected the columns"
            f" {', '.join(required_columns)}, separated by commas, semicolons or tabs"
        )
    if repeated_columns := [name for name in required_columns if columns.count(name) > 1]:
        raise ParseError(f"the header repeats {', '.join(repeated_columns)}")


def normalize_column(name: str) -> str:
    """Return "hour_utc" for "hourUtc", "Hour (UTC)" and "HOUR_UTC"."""
    separated_name = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", name)
    return "_".join(re.findall(r"[^\W_]+", separated_name.lower()))


def read_rows(
    lines: list[str], start_index: int, delimiter: str
) -> Iterator[tuple[int, list[str]]]:
    """Yield the first line number and the trimmed cells of each row that is not empty."""
    reader = csv.reader(
        lines[start_index:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    line_number = start_index + 1
    try:
        for raw_cells in reader:
            cells = [" ".join(cell.split()) for cell in raw_cells]
            if any(cells):
                yield line_number, cells
            line_number = start_index + reader.line_num + 1
    except csv.Error as error:
        raise ParseError(f"line {line_number}: {error}; check its quotation marks") from error


def build_row(columns: list[str], cells: list[str]) -> Row:
    if any(cells[len(columns) :]):
        raise ValueError(f"the row has {len(cells)} cells, but the header has {len(columns)}")
    return dict(zip_longest(columns, cells, fillvalue=""))
