from contextlib import suppress

import pytest
from hypothesis import given, settings, strategies
from m3u8 import protocol

from tests.support.channels import build_master_playlist, build_media_playlist
from tripoint.channels.playlists import MasterPlaylist, MediaPlaylist, parse_playlist
from tripoint.ingestion.parsing import ParseError

TAGS = sorted(value for name, value in vars(protocol).items() if name.startswith("ext"))
ATTRIBUTES = [
    "",
    ":",
    ":4.0,",
    ":1e999",
    ":nan",
    ":BANDWIDTH=inf",
    ':URI="a"',
    ":9999-12-31T23:59:59Z",
]

tag_lines = strategies.builds(
    str.__add__, strategies.sampled_from(TAGS), strategies.sampled_from(ATTRIBUTES)
)


def test_playlist_without_an_end_is_live():
    assert parse_playlist(build_media_playlist()).is_live


@pytest.mark.parametrize("tag", ["#EXT-X-ENDLIST", "#EXT-X-PLAYLIST-TYPE:VOD"])
def test_recording_is_not_live(tag):
    assert not parse_playlist(build_media_playlist(tag=tag)).is_live


def test_master_playlist_lists_its_variants():
    assert parse_playlist(build_master_playlist("a.m3u8", "b.m3u8")) == MasterPlaylist(
        ["a.m3u8", "b.m3u8"]
    )


def test_digest_ignores_the_token_of_a_segment():
    first, second = (
        parse_playlist(build_media_playlist(query=query)) for query in ("?t=1", "?t=2")
    )

    assert first.digest == second.digest


def test_malformed_tag_that_the_check_does_not_need_is_ignored():
    assert parse_playlist(build_media_playlist(tag="#EXT-X-PROGRAM-DATE-TIME:today")).is_live


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [(b"<html>Not available</html>", "#EXTM3U"), (b"#EXTM3U\n", "no segments")],
)
def test_unplayable_response_is_refused(body, expected_message):
    with pytest.raises(ParseError, match=expected_message):
        parse_playlist(body)


@settings(derandomize=True, deadline=None, max_examples=500)
@given(strategies.lists(tag_lines | strategies.just("#EXTINF:4,\n1.ts") | strategies.text()))
def test_any_playlist_is_parsed_or_raises_a_value_error(lines):
    with suppress(ValueError):
        playlist = parse_playlist("\n".join(["#EXTM3U", *lines]).encode())

        assert isinstance(playlist, MediaPlaylist) or playlist.variant_uris
