from contextlib import suppress

import pytest
from hypothesis import given, settings, strategies

from tests.support.channels import DEFAULT_ROW, build_catalogue
from tripoint.channels.catalogue import load_catalogue, parse_catalogue
from tripoint.channels.settings import DEFAULT_CATALOGUE
from tripoint.geography.regions import RegionId
from tripoint.ingestion.parsing import ParseError


def parse_row(**overrides):
    [entry] = parse_catalogue(build_catalogue(overrides)).records
    return entry


def test_shipped_catalogue_covers_every_region():
    assert {entry.region_id for entry in load_catalogue(DEFAULT_CATALOGUE)} == set(RegionId)


def test_codes_are_read_in_any_case():
    assert parse_row(region_id="Europe", country="de", language="EN", kind="News") == parse_row()


@pytest.mark.parametrize("language", ["", "zxx"])
def test_camera_needs_no_language(language):
    assert parse_row(kind="cam", language=language).language is None


def test_id_does_not_depend_on_the_stream_url():
    assert parse_row(stream_url="https://other.example/a.m3u8").id == parse_row().id


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("name", ""),
        ("name", "A\x00B"),
        ("name", "A" * 81),
        ("region_id", "atlantis"),
        ("country", "UK"),
        ("language", "English"),
        ("kind", "radio"),
        ("stream_url", "rtmp://northline.example/live"),
        ("timezone", "Europe/Rotterdam"),
    ],
)
def test_invalid_cell_is_refused_with_its_line_and_column(column, value):
    catalogue = build_catalogue({"name": "Meridian Info"}, {column: value})

    with pytest.raises(ParseError, match=f"line 3: {column} is "):
        parse_catalogue(catalogue)


def test_repeated_name_in_a_region_is_refused():
    with pytest.raises(ParseError, match=r"line 3: .* unique in europe"):
        parse_catalogue(build_catalogue({}, {"name": "NORTHLINE 24"}))


def test_missing_file_is_refused_with_its_path(tmp_path):
    with pytest.raises(ParseError, match=r"absent\.tsv"):
        load_catalogue(tmp_path / "absent.tsv")


@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    strategies.dictionaries(
        strategies.sampled_from(list(DEFAULT_ROW)), strategies.text(), max_size=2
    ),
    strategies.just(b"") | strategies.binary(),
)
def test_any_catalogue_gives_storable_entries_or_a_value_error(overrides, suffix):
    with suppress(ValueError):
        entries = parse_catalogue(build_catalogue(overrides) + suffix).records

        assert all(entry.name and "\x00" not in entry.name for entry in entries)
