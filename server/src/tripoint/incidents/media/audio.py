"""Identifies and measures uploaded audio by decoding it. Senders state no type or duration."""

import io
from dataclasses import dataclass

import av
from av.container import InputContainer

from tripoint.incidents.media.errors import InvalidMediaError, UnsupportedMediaError

MAX_DURATION_SECONDS = 600
SUPPORTED_FORMATS = "16-bit PCM WAV, MP3 or AAC in M4A"

CONTENT_TYPES = {
    ("wav", "pcm_s16le"): "audio/wav",
    ("mp3", "mp3"): "audio/mpeg",
    ("mov", "aac"): "audio/mp4",
}
"""By FFmpeg demuxer and codec. Both phone platforms play these."""
FILE_EXTENSIONS = {"audio/wav": "wav", "audio/mpeg": "mp3", "audio/mp4": "m4a"}

# Without the allowlist, FFmpeg would follow the URLs in an uploaded playlist.
DEMUXER_OPTIONS = {"format_whitelist": ",".join(demuxer for demuxer, _ in CONTENT_TYPES)}


@dataclass(frozen=True)
class AudioProperties:
    content_type: str
    duration_ms: int


def inspect_audio(content: bytes) -> AudioProperties:
    try:
        container = av.open(io.BytesIO(content), "r", container_options=DEMUXER_OPTIONS)
    except (av.FFmpegError, ValueError) as error:
        raise UnsupportedMediaError(SUPPORTED_FORMATS) from error
    with container:
        return AudioProperties(get_content_type(container), measure_duration_ms(container))


def get_content_type(container: InputContainer) -> str:
    streams = container.streams.audio
    codec_context = streams[0].codec_context if streams else None
    codec_name = codec_context.codec.canonical_name if codec_context else ""
    content_type = CONTENT_TYPES.get((container.format.name.partition(",")[0], codec_name))
    if content_type is None:
        raise UnsupportedMediaError(SUPPORTED_FORMATS)
    return content_type


def measure_duration_ms(container: InputContainer) -> int:
    seconds = 0.0
    try:
        for frame in container.decode(audio=0):
            seconds += frame.samples / frame.sample_rate
            if seconds > MAX_DURATION_SECONDS:
                raise InvalidMediaError(f"the audio is longer than {MAX_DURATION_SECONDS} s")
    except av.FFmpegError as error:
        raise InvalidMediaError(f"the audio is corrupt after {seconds:.1f} s") from error
    if seconds == 0:
        raise InvalidMediaError("the audio has no samples")
    return round(seconds * 1000)
