"""Decides which incident a radio call is about, from its time, units and streets."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from tripoint.incidents.addresses import round_to_block
from tripoint.incidents.radio.speech import STREET_SUFFIXES, tokenize_speech
from tripoint.incidents.tables import Incident

MAX_LEAD_TIME = timedelta(minutes=2)
"""The radio dispatch can precede the time in the feed."""
MAX_TRAILING_TIME = timedelta(minutes=5)

RADIO_WORDS = frozenset({"main", "water", "front", "center", "station", "park", "line", "side"})
"""Street names that count only with their suffix, since any radio call may contain the word."""

BLOCK = re.compile(r"(\d+) block of ")
STREET_SEPARATOR = re.compile(r" (?:&|at|to|from) ")
DIRECTION = re.compile(r"[ns]?[ew]?|(north|south)?(east|west)?(bound)?")


@dataclass(frozen=True)
class RadioCall:
    recorded_at: datetime
    transcript: str
    units: Sequence[str] = ()


def find_matching_incident(call: RadioCall, incidents: Sequence[Incident]) -> Incident | None:
    """Return the one incident that `call` fits, or None if it fits none or several."""
    tokens = tokenize_without_directions(" ".join([call.transcript, *call.units]))
    matches = [
        incident
        for incident in incidents
        if is_open_at(incident, call.recorded_at) and is_mentioned(incident, tokens)
    ]
    return matches[0] if len(matches) == 1 else None


def is_open_at(incident: Incident, time: datetime) -> bool:
    return incident.started_at - MAX_LEAD_TIME <= time <= incident.confirmed_at + MAX_TRAILING_TIME


def is_mentioned(incident: Incident, tokens: list[str]) -> bool:
    """Require the street, and also an assigned unit, the cross street or the block.

    A unit alone is not enough: it may have left for a medical call, or belong to another city.
    """
    block = BLOCK.search(incident.address)
    address = BLOCK.sub("", incident.address)
    streets = {extract_street_name(street) for street in STREET_SEPARATOR.split(address)}
    mentioned_streets = [street for street in sorted(streets) if find_phrase(tokens, street)]
    if not mentioned_streets:
        return False
    if block and (mentioned_blocks := list_mentioned_blocks(tokens, mentioned_streets[0])):
        return int(block[1]) in mentioned_blocks
    has_unit = any(find_phrase(tokens, tokenize_speech(unit)) for unit in incident.units)
    return has_unit or len(mentioned_streets) > 1


def extract_street_name(street: str) -> tuple[str, ...]:
    """Return the tokens that identify `street`: "harbor", "3 ave" or "route 5"."""
    tokens = tokenize_without_directions(street)
    if set(tokens) <= set(STREET_SUFFIXES.values()):
        return ()
    if any(token.isdigit() for token in tokens[:2]):
        return tuple(tokens[:2])
    for index, token in enumerate(tokens[1:], start=1):
        if token in STREET_SUFFIXES.values():
            is_ambiguous = index == 1 and (len(tokens[0]) == 1 or tokens[0] in RADIO_WORDS)
            return tuple(tokens[: 2 if is_ambiguous else index])
    return tuple(tokens)


def list_mentioned_blocks(tokens: list[str], street: Sequence[str]) -> set[int]:
    preceding_tokens = [tokens[index - 1] for index in find_phrase(tokens, street) if index > 0]
    # A number below 100 before the street is usually a unit's.
    return {round_to_block(int(token)) for token in preceding_tokens if token.isdigit()} - {0}


def find_phrase(tokens: list[str], phrase: Sequence[str]) -> list[int]:
    """Return each index of `tokens` at which `phrase` starts."""
    return [
        index
        for index in range(len(tokens))
        if phrase and tokens[index : index + len(phrase)] == list(phrase)
    ]


def tokenize_without_directions(text: str) -> list[str]:
    tokens = tokenize_speech(text.lower().replace(" block of ", " "))
    return [token for token in tokens if not DIRECTION.fullmatch(token)]
