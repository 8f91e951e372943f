import pytest

from tripoint.ingestion.parsing import ParseError
from tripoint.ingestion.spreadsheets import MAX_ROW_COUNT, parse_spreadsheet


def parse_text(text, encoding="utf-8"):
    return parse_spreadsheet(
        text.encode(encoding),
        ["hour_utc", "level"],
        lambda row: (row["hour_utc"], int(row["level"])),
    )


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("hour_utc,level\n7,72\n", id="clean"),
        pytest.param("\ufeffhour_utc,level\n7,72", id="byte-order mark"),
        pytest.param("hour_utc,level\r\n7,72\r\n", id="CRLF"),
        pytest.param("hour_utc,level\r7,72\r", id="CR"),
        pytest.param("\n,\nhour_utc,level\n,\n\n7,72\n , \n", id="empty rows"),
        pytest.param("HOUR_UTC,Level\n7,72", id="header case"),
        pytest.param("hourUtc,level\n7,72", id="camel case"),
        pytest.param("Hour (UTC),level\n7,72", id="header punctuation"),
        pytest.param("hour_utc;level\n7;72", id="semicolons"),
        pytest.param("hour_utc\tlevel\n7\t72", id="tabs"),
        pytest.param('"hour_utc","level"\n"7","72"', id="quotes"),
        pytest.param("hour_utc , level\n 7\u00a0, 72 ", id="spaces"),
        pytest.param("January export\n\nhour_utc,level\n7,72", id="title"),
        pytest.param("level,note,hour_utc,,\n72,busy,7,,,", id="other columns"),
    ],
)
def test_saved_form_gives_the_clean_result(text):
    result = parse_text(text)

    assert (result.records, result.errors) == ([("7", 72)], [])


def test_line_number_counts_title_empty_and_multiline_rows():
    result = parse_text('Export\nhour_utc,level,note\n\n7,72,"two\nlines"\n8,high')

    assert result.errors[0].startswith("line 6: ")


def test_row_with_extra_cell_is_refused():
    result = parse_text("hour_utc,level\n7,72,5")

    assert result.errors == ["line 2: the row has 3 cells, but the header has 2"]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "no header"),
        ("7,72", "the header lacks hour_utc, level"),
        ("hour,level\n7,72", "the header lacks hour_utc;"),
        ("hour_utc|level\n7|72", "separated by commas, semicolons or tabs"),
        ("hour_utc,level,Level\n7,72,9", "the header repeats level"),
        ("hour_utc,level\n", "no rows below its header"),
        ('hour_utc,level\n7,"72\n8,40', "line 2: .* quotation marks"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(text, expected_message):
    with pytest.raises(ParseError, match=expected_message):
        parse_text(text)


def test_other_encoding_is_refused_with_the_fix():
    with pytest.raises(ParseError, match="save it as CSV UTF-8"):
        parse_text("hour_utc,level\n7,72", "utf-16")


def test_file_over_the_row_limit_is_refused():
    with pytest.raises(ParseError, match=f"more than {MAX_ROW_COUNT} rows"):
        parse_text("hour_utc,level\n" + "7,72\n" * (MAX_ROW_COUNT + 1))
