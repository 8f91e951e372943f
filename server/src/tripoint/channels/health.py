"""Decides a channel's on-air state from the outcome of a check."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from tripoint.channels.playlists import MediaPlaylist

MAX_FAILURE_COUNT = 3
MAX_UNCHANGED_DURATION = timedelta(minutes=10)


@dataclass(frozen=True)
class StreamHealth:
    active: bool = True
    is_live: bool | None = None
    failure_count: int = 0
    playlist_digest: str | None = None
    playlist_changed_at: datetime | None = None


def apply_failure(health: StreamHealth) -> StreamHealth:
    failure_count = health.failure_count + 1
    if failure_count < MAX_FAILURE_COUNT:
        return replace(health, failure_count=failure_count)
    return replace(health, failure_count=failure_count, active=False, is_live=None)


def apply_playlist(
    health: StreamHealth, playlist: MediaPlaylist | None, now: datetime
) -> StreamHealth:
    """Raise ValueError for a frozen playlist, which a CDN keeps serving after its encoder stops."""
    if playlist is None:
        return StreamHealth()
    is_unchanged = playlist.digest == health.playlist_digest
    changed_at = (is_unchanged and health.playlist_changed_at) or now
    if playlist.is_live and now - changed_at >= MAX_UNCHANGED_DURATION:
        raise ValueError(f"no new segment since {changed_at.isoformat(timespec='seconds')}")
    return StreamHealth(
        is_live=playlist.is_live, playlist_digest=playlist.digest, playlist_changed_at=changed_at
    )
