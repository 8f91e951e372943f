"""The form of the Rdio Scanner upload protocol, which trunk-recorder and SDRTrunk send."""

import re
from dataclasses import dataclass
from datetime import datetime

from pydantic import TypeAdapter, ValidationError
from starlette.datastructures import FormData, UploadFile

from tripoint.incidents.units import parse_unit_codes
from tripoint.layers.values import MAX_TEXT_LENGTH, Timestamp, collapse_whitespace

WAV_HEADER_BYTES = 44
IDENTIFIER = re.compile(r"[0-9]{1,18}")
SOURCE_TAG = re.compile(r'"tag":\s*"(\w+)"')
"""trunk-recorder does not escape tags, so its `sources` field is not always valid JSON."""
TIMESTAMP: TypeAdapter[datetime] = TypeAdapter(Timestamp)


class IncompleteCallError(Exception):
    """Its message is the protocol's name for the missing field."""


@dataclass(frozen=True)
class CallUpload:
    system: int
    talkgroup: int
    recorded_at: datetime
    audio: bytes
    label: str | None
    units: list[str]


async def parse_call_upload(form: FormData) -> CallUpload:
    # SDRTrunk's connection test requires a missing talkgroup to be reported first.
    for name in ("talkgroup", "system"):
        if not get_identifier(form, name):
            raise IncompleteCallError(name)
    try:
        recorded_at = TIMESTAMP.validate_python(get_text(form, "dateTime"))
    except ValidationError as error:
        raise IncompleteCallError("datetime") from error
    file = form.get("audio")
    audio = await file.read() if isinstance(file, UploadFile) else b""
    if len(audio) <= WAV_HEADER_BYTES:
        raise IncompleteCallError("audio")
    label = get_text(form, "talkgroupName") or get_text(form, "talkgroupLabel")
    unit_codes = [*SOURCE_TAG.findall(get_text(form, "sources")), get_text(form, "talkerAlias")]
    return CallUpload(
        system=get_identifier(form, "system"),
        talkgroup=get_identifier(form, "talkgroup"),
        recorded_at=recorded_at,
        audio=audio,
        label=label[:MAX_TEXT_LENGTH] or None,
        units=parse_unit_codes(unit_codes),
    )


def get_text(form: FormData, name: str) -> str:
    value = form.get(name)
    return collapse_whitespace(value) if isinstance(value, str) else ""


def get_identifier(form: FormData, name: str) -> int:
    """Return 0 if the field is absent or not a number, as the protocol does."""
    text = get_text(form, name)
    return int(text) if IDENTIFIER.fullmatch(text) else 0
