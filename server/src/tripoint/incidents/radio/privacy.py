"""Keeps patient details, names, licence plates and house numbers out of transcripts."""

import re
from collections.abc import Sequence

from tripoint.incidents.addresses import format_block
from tripoint.incidents.radio.speech import STREET_SUFFIXES
from tripoint.incidents.tables import TranscriptSegment
from tripoint.incidents.units import UNIT_KINDS_BY_CALL_SIGN

PERSONAL_DETAIL = re.compile(
    r"""\b(
        patients? | (fe)?males? | (years?|months?)[\s-]+old | years\s+of\s+age | \d+\s*y/?o
        | date\s+of\s+birth | dob | (first|last)\s+name | name\s+is | named
        | licen[cs]e | plates? | registered\s+(owner|to) | (call\s*back|phone)\s+number
        | \d{3}[-.]\d{4} | (aid|medic|medical)\s+(response|call|emergency)
        | cpr | cardiac | heart\s+attack | chest\s+pains? | stroke | seizures? | overdoses? | narcan
        | (un)?conscious | unresponsive | breathing(?!\s+(air|apparatus)) | shortness\s+of\s+breath
        | pulse | vitals | blood | bleeding | lacerations? | fracture[ds]?
        | (head|neck|back)\s+(injur\w+|pain) | victims? | burns\s+to | inhalation | deceased
        | diabetic | pregnant | allergic | intoxicated | suicid\w+ | psych\w* | gunshot | doa
    )\b""",
    re.IGNORECASE | re.VERBOSE,
)

NUMBERED_NOUNS = [*UNIT_KINDS_BY_CALL_SIGN, "truck", "highway", "route", "interstate"]
STREET_ADDRESS = re.compile(
    "".join(f"(?<!{noun} )" for noun in NUMBERED_NOUNS)
    + r"(?<![\w-])(?P<number>\d{3,6}),? "
    + r"(?P<street>(?-i:[A-Z][a-z]+)|"
    + r"(?:(?!(?:block|feet|at|on|and|to|of|in|is|the)\b)[\w']+\.? ){1,5}?"
    + rf"(?:{'|'.join([*STREET_SUFFIXES, *STREET_SUFFIXES.values()])}))\b",
    re.IGNORECASE,
)
"""A number, other than a unit's or a route's, before a capitalised word or a street suffix."""


def find_personal_detail(text: str) -> str | None:
    """Return the first term in `text` that indicates details of a patient or another person."""
    match = PERSONAL_DETAIL.search(text)
    return match[0] if match else None


def redact_house_numbers(segments: Sequence[TranscriptSegment]) -> list[TranscriptSegment]:
    def format_match(match: re.Match[str]) -> str:
        return format_block(int(match["number"]), match["street"])

    return [
        {**segment, "text": STREET_ADDRESS.sub(format_match, segment["text"])}
        for segment in segments
    ]
