"""Parses HLS playlists (RFC 8216)."""

import hashlib
from dataclasses import dataclass

import m3u8

from tripoint.ingestion.parsing import MALFORMED_RECORD_ERRORS, ParseError, describe_error

RELEVANT_TAGS = (
    "#EXTINF",
    "#EXT-X-STREAM-INF",
    "#EXT-X-MEDIA-SEQUENCE",
    "#EXT-X-PLAYLIST-TYPE",
    "#EXT-X-ENDLIST",
)


@dataclass(frozen=True)
class MasterPlaylist:
    variant_uris: list[str]


@dataclass(frozen=True)
class MediaPlaylist:
    is_live: bool
    digest: str
    """Changes whenever a segment is added."""


def parse_playlist(body: bytes) -> MasterPlaylist | MediaPlaylist:
    text = body.decode("utf-8-sig", errors="replace").lstrip()
    if not text.startswith("#EXTM3U"):
        raise ParseError("the response does not start with #EXTM3U")
    # Players tolerate malformed date and advertising tags, on which m3u8 raises.
    lines = [
        line
        for line in map(str.strip, text.splitlines())
        if line.startswith(RELEVANT_TAGS) or not line.startswith("#")
    ]
    try:
        playlist = m3u8.parse("\n".join(lines))
    except MALFORMED_RECORD_ERRORS as error:
        raise ParseError(f"malformed playlist: {describe_error(error)}") from error

    if playlist["playlists"]:
        return MasterPlaylist([variant["uri"] for variant in playlist["playlists"]])

    segment_uris = [segment["uri"] for segment in playlist["segments"] if "uri" in segment]
    if not segment_uris:
        raise ParseError("the playlist has no segments")
    # The query string can hold a token that differs on every request.
    last_segment_path = segment_uris[-1].partition("?")[0]
    position = f"{playlist.get('media_sequence')} {len(segment_uris)} {last_segment_path}"
    return MediaPlaylist(
        is_live=not playlist["is_endlist"] and playlist["playlist_type"] != "vod",
        digest=hashlib.blake2b(position.encode(), digest_size=8).hexdigest(),
    )
