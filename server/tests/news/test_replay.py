import json

import pytest

from tests.support.articles import FERRY_TITLES
from tripoint.ingestion.parsing import ParseError
from tripoint.news.replay import replay_file


@pytest.fixture
def replay_lines(tmp_path):
    def run_replay(lines, encoding="utf-8"):
        (tmp_path / "input").write_text("\n".join(lines), encoding=encoding)
        replay_file(tmp_path / "input", tmp_path / "output")
        return [json.loads(line) for line in (tmp_path / "output").read_bytes().splitlines()]

    return run_replay


def format_row(outlet, title=FERRY_TITLES[0], day=8):
    row = {"title": title, "url": f"https://{outlet}/article", "outlet": outlet}
    return json.dumps(row | {"published_at": f"2027-01-{day:02}T12:00:00Z"})


def test_writes_the_final_state_in_the_order_of_unsorted_input(replay_lines):
    days = {"a.example": 8, "b.example": 20, "c.example": 8, "d.example": 1, "e.example": 8}

    rows = replay_lines([format_row(outlet, day=day) for outlet, day in days.items()])

    assert [row["verified"] for row in rows] == [True, False, True, False, True]


def test_describes_a_pending_story(replay_lines):
    [row] = replay_lines([format_row("a.example", "Russian drones hit Odesa")])

    assert (row["category"], row["country_code"]) == ("conflict", "UA")


def test_applies_the_ownership_of_the_catalogue(replay_lines):
    rows = replay_lines(map(format_row, ["www.bbc.co.uk", "BBC.com", "a.example"]))

    assert not any(row["verified"] for row in rows)


@pytest.mark.parametrize(
    ("hosts", "is_verified"),
    [
        (["m.daily.co.uk", "sport.daily.co.uk"], False),
        (["daily.co.uk", "weekly.co.uk"], True),
        (["daily.example.com", "weekly.example.com"], True),
    ],
)
def test_identifies_an_unlisted_outlet_by_its_registrable_domain(replay_lines, hosts, is_verified):
    rows = replay_lines(map(format_row, [*hosts, "a.example"]))

    assert rows[0]["verified"] is is_verified


def test_repeated_url_keeps_its_story(replay_lines):
    first, second = replay_lines([format_row("a.example", day=1), format_row("a.example", day=20)])

    assert first == second


def test_accepts_a_byte_order_mark_and_blank_lines(replay_lines):
    assert len(replay_lines([format_row("a.example"), "\r", ""], encoding="utf-8-sig")) == 1


@pytest.mark.parametrize("line", ["{", "[]", '{"title": "A"}', format_row("a.example", day=99)])
def test_names_the_line_of_a_bad_row(replay_lines, line):
    with pytest.raises(ParseError, match="line 2: "):
        replay_lines([format_row("a.example"), line])
