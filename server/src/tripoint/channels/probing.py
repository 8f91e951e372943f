"""Fetches a stream's playlists. Segments are never downloaded."""

import asyncio
from collections.abc import Collection
from urllib.parse import urljoin, urlsplit

from tripoint.channels.playlists import MasterPlaylist, MediaPlaylist, parse_playlist
from tripoint.ingestion.fetcher import (
    Fetcher,
    FetchError,
    FetchRequest,
    ForbiddenHostError,
    NotModifiedError,
)
from tripoint.ingestion.parsing import ParseError

TIMEOUT_SECONDS = 10.0
MAX_PLAYLIST_BYTES = 4 * 1024 * 1024
MAX_PROBED_VARIANTS = 3

PROBE_ERRORS = (FetchError, NotModifiedError, ValueError)


async def probe_stream(fetcher: Fetcher, stream_url: str) -> MediaPlaylist | None:
    """Return the stream's media playlist, or None if that is on a host that may not be fetched.

    Raises one of PROBE_ERRORS if the stream is down.
    """
    final_url, playlist = await fetch_playlist(fetcher, stream_url)
    if isinstance(playlist, MediaPlaylist):
        return playlist

    allowed_hosts = {urlsplit(url).hostname or "" for url in (stream_url, final_url)}
    errors: list[Exception] = []
    for uri in playlist.variant_uris[:MAX_PROBED_VARIANTS]:
        try:
            return await fetch_variant(fetcher, urljoin(final_url, uri), allowed_hosts)
        except PROBE_ERRORS as error:
            errors.append(error)
    if any(isinstance(error, ForbiddenHostError) for error in errors):
        return None
    raise errors[0]


async def fetch_variant(
    fetcher: Fetcher, url: str, allowed_hosts: Collection[str]
) -> MediaPlaylist:
    _, playlist = await fetch_playlist(fetcher, url, allowed_hosts)
    if isinstance(playlist, MasterPlaylist):
        raise ParseError("the variant is another master playlist")
    return playlist


async def fetch_playlist(
    fetcher: Fetcher, url: str, allowed_hosts: Collection[str] | None = None
) -> tuple[str, MasterPlaylist | MediaPlaylist]:
    """Return the URL after redirects, and its playlist."""
    response = await fetcher.fetch(
        FetchRequest(
            url,
            timeout_seconds=TIMEOUT_SECONDS,
            max_body_bytes=MAX_PLAYLIST_BYTES,
            allowed_hosts=allowed_hosts,
        )
    )
    return response.url, await asyncio.to_thread(parse_playlist, response.body)
