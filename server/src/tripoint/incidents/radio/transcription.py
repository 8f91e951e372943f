"""The client of a speech server that implements `POST /v1/audio/transcriptions`."""

import asyncio

import httpx
from pydantic import BaseModel, FiniteFloat, ValidationError

from tripoint.generation.chat_completions import build_authorization_headers
from tripoint.incidents.media.audio import FILE_EXTENSIONS
from tripoint.incidents.settings import IncidentSettings
from tripoint.incidents.tables import TranscriptSegment
from tripoint.ingestion.parsing import describe_error
from tripoint.layers.values import LongText

TIMEOUT_SECONDS = 60
MIN_AVERAGE_LOG_PROBABILITY = -1.0
MAX_COMPRESSION_RATIO = 2.4


class TranscriptionError(Exception):
    pass


class RecognizedSegment(BaseModel):
    start: FiniteFloat
    text: LongText
    avg_logprob: float | None = None
    compression_ratio: float | None = None

    def is_reliable(self) -> bool:
        is_probable = (self.avg_logprob or 0) >= MIN_AVERAGE_LOG_PROBABILITY
        is_repetitive = (self.compression_ratio or 0) > MAX_COMPRESSION_RATIO
        return bool(self.text) and is_probable and not is_repetitive


class Transcription(BaseModel):
    text: LongText = ""
    segments: list[RecognizedSegment] | None = None


async def transcribe_audio(
    client: httpx.AsyncClient, settings: IncidentSettings, audio: bytes, content_type: str
) -> list[RecognizedSegment]:
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            response = await client.post(
                str(settings.transcription_url),
                headers=build_authorization_headers(settings.transcription_api_key),
                files={"file": (f"call.{FILE_EXTENSIONS[content_type]}", audio, content_type)},
                data={
                    "model": settings.transcription_model,
                    "language": "en",
                    "response_format": "verbose_json",
                    "timestamp_granularities[]": "segment",
                },
                timeout=None,
            )
        transcription = Transcription.model_validate_json(response.raise_for_status().content)
    except (httpx.HTTPError, TimeoutError, ValidationError) as error:
        raise TranscriptionError(describe_error(error)) from error
    return transcription.segments or [RecognizedSegment(start=0, text=transcription.text)]


def select_reliable_segments(segments: list[RecognizedSegment]) -> list[TranscriptSegment]:
    return [
        TranscriptSegment(start_s=max(segment.start, 0), text=segment.text)
        for segment in sorted(segments, key=lambda segment: segment.start)
        if segment.is_reliable()
    ]
