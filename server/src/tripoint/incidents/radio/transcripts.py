"""Timed transcript lines, and the plain-text form in which the operator writes them."""

import re
from collections.abc import Sequence

from tripoint.incidents.tables import TranscriptSegment
from tripoint.layers.values import collapse_whitespace

TIMED_LINE = re.compile(r"\[?(?:0?0:)?(\d{1,2}):([0-5]\d(?:\.\d+)?)(?:\] ?| )(?:[-–] )?(.+)")
BYTE_ORDER_MARK = "\ufeff"


def join_segments(segments: Sequence[TranscriptSegment]) -> str:
    return " ".join(segment["text"] for segment in segments)


def parse_transcript(transcript: str, duration_s: float) -> list[TranscriptSegment]:
    """Parse lines such as "0:07 Smoke showing". Raises ValueError for an impossible time."""
    raw_lines = transcript.removeprefix(BYTE_ORDER_MARK).splitlines()
    lines = list(filter(None, map(collapse_whitespace, raw_lines)))
    if not any(TIMED_LINE.fullmatch(line) for line in lines):
        return estimate_segments(lines, duration_s)
    segments = []
    start_s = 0.0
    for line in lines:
        if match := TIMED_LINE.fullmatch(line):
            previous_start_s, start_s = start_s, int(match[1]) * 60 + float(match[2])
            if not previous_start_s <= start_s <= duration_s:
                raise ValueError(
                    f"transcript time {match[1]}:{match[2]} is outside the range"
                    f" {previous_start_s:g} s to {duration_s:g} s"
                )
        segments.append(TranscriptSegment(start_s=start_s, text=match[3] if match else line))
    return segments


def estimate_segments(lines: Sequence[str], duration_s: float) -> list[TranscriptSegment]:
    """Give each line a share of `duration_s` in proportion to its length."""
    total_length = sum(map(len, lines))
    segments = []
    offset = 0
    for line in lines:
        start_s = round(duration_s * offset / total_length, 1)
        segments.append(TranscriptSegment(start_s=start_s, text=line))
        offset += len(line)
    return segments
