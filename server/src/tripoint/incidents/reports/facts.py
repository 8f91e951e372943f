"""The sentences that a situation report is written from."""

import re
from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from textwrap import shorten

from tripoint.incidents.agencies import AGENCIES
from tripoint.incidents.radio.transcripts import join_segments
from tripoint.incidents.tables import (
    DispatchClip,
    Incident,
    IncidentEvent,
    IncidentStatus,
)
from tripoint.incidents.units import get_unit_noun

MAX_RADIO_FACT_COUNT = 8
MAX_TRANSCRIPT_LENGTH = 400
TRAVEL_DIRECTION = re.compile(r"^(North|South|East|West)bound")


def build_dispatch_facts(incident: Incident, dispatch: IncidentEvent) -> list[str]:
    """Return what the public dispatch feed says. `dispatch` is the incident's first event."""
    facts = [describe_call(incident, dispatch.title)]
    if incident.title != dispatch.title:
        facts.append(f"The call was later reclassified as {add_article(incident.title)}.")
    if incident.unit_count:
        facts.append(describe_response(incident, dispatch.unit_count))
    if incident.arrived_at:
        facts.append(f"The first unit arrived at {format_time(incident, incident.arrived_at)}.")
    return [*facts, describe_status(incident)]


def build_radio_facts(incident: Incident, clips: Sequence[DispatchClip]) -> list[str]:
    """Return a quotation of each of the latest transcripts in `clips`, which are oldest first."""
    return [
        f"Radio traffic at {format_time(incident, clip.recorded_at)}:"
        f" “{shorten(join_segments(clip.segments), MAX_TRANSCRIPT_LENGTH, placeholder='…')}”"
        for clip in clips
        if clip.segments
    ][-MAX_RADIO_FACT_COUNT:]


def describe_call(incident: Incident, title: str) -> str:
    verb = "was requested" if "rescue" in title.lower() else "was reported"
    return (
        f"{add_article(title).capitalize()} {verb} {describe_location(incident.address)}"
        f" at {format_time(incident, incident.started_at)} local time."
    )


def describe_location(address: str) -> str:
    if " block of " in address:
        return f"in the {address}"
    address = TRAVEL_DIRECTION.sub(lambda match: match[0].lower(), address)
    return f"near {address.replace(' & ', ' and ')}" if " & " in address else f"on {address}"


def describe_response(incident: Incident, initial_unit_count: int) -> str:
    total = format_count(incident.unit_count, "unit")
    counts = Counter(get_unit_noun(unit) for unit in incident.units)
    breakdown = join_phrases([format_count(count, noun) for noun, count in counts.items()])
    if not 0 < initial_unit_count < incident.unit_count:
        return f"Dispatchers assigned {breakdown or total}."
    growth = f"The response grew from {initial_unit_count} to {total}"
    return f"{growth}: {breakdown}." if breakdown else f"{growth}."


def describe_status(incident: Incident) -> str:
    agency_name = AGENCIES[incident.source_id].credit.name
    if incident.status is IncidentStatus.ACTIVE:
        return f"The {agency_name} has not yet listed it as closed."
    if incident.closed_at is None:
        return f"The {agency_name} has closed the incident."
    return f"The {agency_name} listed it as closed at {format_time(incident, incident.closed_at)}."


def format_time(incident: Incident, time: datetime) -> str:
    return f"{time.astimezone(AGENCIES[incident.source_id].time_zone):%I:%M %p}".lstrip("0")


def add_article(title: str) -> str:
    return f"{'an' if title[0] in 'AEIOU' else 'a'} {title.lower()}"


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def join_phrases(phrases: Sequence[str]) -> str:
    return " and ".join(filter(None, [", ".join(phrases[:-1]), *phrases[-1:]]))
