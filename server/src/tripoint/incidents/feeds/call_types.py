"""Each source's allowlist of call types. A type that is not listed here is never stored."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from tripoint.incidents.tables import IncidentType
from tripoint.layers.severity import Severity
from tripoint.layers.values import collapse_whitespace


@dataclass(frozen=True)
class CallType:
    type: IncidentType
    title: str
    severity: Severity


BUILDING_FIRE = CallType(IncidentType.FIRE, "Fire in a building", Severity.HIGH)
HIGH_RISE_FIRE = CallType(IncidentType.FIRE, "Fire in a high-rise", Severity.CRITICAL)
HOUSE_FIRE = CallType(IncidentType.FIRE, "House fire", Severity.HIGH)
VEHICLE_FIRE = CallType(IncidentType.FIRE, "Vehicle fire", Severity.MEDIUM)
BOAT_FIRE = CallType(IncidentType.FIRE, "Boat fire", Severity.HIGH)
BRUSH_FIRE = CallType(IncidentType.FIRE, "Brush fire", Severity.MEDIUM)
GRASS_FIRE = CallType(IncidentType.FIRE, "Grass fire", Severity.LOW)
TRASH_FIRE = CallType(IncidentType.FIRE, "Trash fire", Severity.LOW)
ELECTRICAL_FIRE = CallType(IncidentType.FIRE, "Electrical fire", Severity.LOW)
OUTDOOR_FIRE = CallType(IncidentType.FIRE, "Outdoor fire", Severity.MEDIUM)
ROADSIDE_FIRE = CallType(IncidentType.FIRE, "Roadside fire", Severity.MEDIUM)
EXPLOSION = CallType(IncidentType.FIRE, "Explosion", Severity.HIGH)
MINOR_CRASH = CallType(IncidentType.CRASH, "Traffic crash", Severity.LOW)
CRASH = CallType(IncidentType.CRASH, "Traffic crash", Severity.MEDIUM)
FREEWAY_CRASH = CallType(IncidentType.CRASH, "Freeway crash", Severity.MEDIUM)
INJURY_CRASH = CallType(IncidentType.CRASH, "Crash with injuries", Severity.HIGH)
AMBULANCE_CRASH = CallType(IncidentType.CRASH, "Crash with possible injuries", Severity.HIGH)
PEDESTRIAN_CRASH = CallType(IncidentType.CRASH, "Crash involving a pedestrian", Severity.HIGH)
FATAL_CRASH = CallType(IncidentType.CRASH, "Fatal crash", Severity.CRITICAL)
HIT_AND_RUN = CallType(IncidentType.CRASH, "Hit-and-run crash", Severity.LOW)
INJURY_HIT_AND_RUN = CallType(IncidentType.CRASH, "Hit-and-run with injuries", Severity.HIGH)
HAZMAT_CALL = CallType(IncidentType.HAZMAT, "Possible hazardous release", Severity.MEDIUM)
HAZMAT_RESPONSE = CallType(IncidentType.HAZMAT, "Hazardous materials incident", Severity.HIGH)
GAS_ODOR = CallType(IncidentType.HAZMAT, "Smell of gas", Severity.LOW)
GAS_LEAK = CallType(IncidentType.HAZMAT, "Gas leak", Severity.MEDIUM)
SPILL = CallType(IncidentType.HAZMAT, "Spill", Severity.LOW)
FUEL_SPILL = CallType(IncidentType.HAZMAT, "Fuel spill", Severity.LOW)
ELEVATOR_RESCUE = CallType(IncidentType.RESCUE, "Elevator rescue", Severity.LOW)
EXTRICATION = CallType(IncidentType.RESCUE, "Rescue of a trapped person", Severity.HIGH)
WATER_RESCUE = CallType(IncidentType.RESCUE, "Water rescue", Severity.HIGH)
RESCUE = CallType(IncidentType.RESCUE, "Rescue", Severity.MEDIUM)
AIRCRAFT_EMERGENCY = CallType(IncidentType.AVIATION, "Aircraft emergency", Severity.HIGH)
AIRCRAFT_CRASH = CallType(IncidentType.AVIATION, "Aircraft crash", Severity.CRITICAL)
DOWNED_WIRE = CallType(IncidentType.OTHER, "Downed wire", Severity.LOW)
ARCING_WIRE = CallType(IncidentType.OTHER, "Arcing power line", Severity.LOW)
HAZARDOUS_CONDITION = CallType(IncidentType.OTHER, "Hazardous condition", Severity.LOW)

SEATTLE_CALL_TYPES = {
    r"fire in (a )?high.?rise.*": HIGH_RISE_FIRE,
    r"fire in single family res.*": HOUSE_FIRE,
    r"fire in building.*": BUILDING_FIRE,
    r"car fire.*": VEHICLE_FIRE,
    r"(boat|ship) fire.*": BOAT_FIRE,
    r"brush fire.*": BRUSH_FIRE,
    r"(rubbish|dumpster) fire.*": TRASH_FIRE,
    r"encampment fire": OUTDOOR_FIRE,
    r"trans?former fire": ELECTRICAL_FIRE,
    r"explosion.*": EXPLOSION,
    r"(mvi|motor vehicle)\b.*\bmedic": INJURY_CRASH,
    r"(mvi|motor vehicle)\b.*\bfreeway": FREEWAY_CRASH,
    r"(mvi|motor vehicle)\b.*": CRASH,
    r"hazadv.*": HAZMAT_CALL,
    r"hazmat.*": HAZMAT_RESPONSE,
    r"natur(al)? gas odor.*": GAS_ODOR,
    r"natur(al)? gas.*": GAS_LEAK,
    r"fuel spill": FUEL_SPILL,
    r"rescue elevator": ELEVATOR_RESCUE,
    r"rescue extrication": EXTRICATION,
    r"water rescue.*|rescue.*water.*": WATER_RESCUE,
    r"rescue\b.*": RESCUE,
    r"aircraft crash": AIRCRAFT_CRASH,
    r"wires down": DOWNED_WIRE,
}

AUSTIN_CALL_TYPES = {
    r"box|boxl|boxmid": BUILDING_FIRE,
    r"boxhi": HIGH_RISE_FIRE,
    r"auto|vehicle fire": VEHICLE_FIRE,
    r"grass": GRASS_FIRE,
    r"brush|brshl": BRUSH_FIRE,
    r"elec": ELECTRICAL_FIRE,
    r"dump|trash": TRASH_FIRE,
    r"traffic injury.*|collision with injury": INJURY_CRASH,
    r"crash urgent": CRASH,
    r"collisn ?/ ?lvng scn": HIT_AND_RUN,
    r"crash service|collis.*": MINOR_CRASH,
    r"traffic fatality": FATAL_CRASH,
    r"auto ?/ ?ped": PEDESTRIAN_CRASH,
    r"hmtf": HAZMAT_RESPONSE,
    r"hmi": HAZMAT_CALL,
    r"spill": SPILL,
    r"resq[ct]": RESCUE,
    r"resqv": EXTRICATION,
    r"wresqt": WATER_RESCUE,
    r"alert[12][a-z]?": AIRCRAFT_EMERGENCY,
    r"alert3[a-z]?": AIRCRAFT_CRASH,
    r"wdown": DOWNED_WIRE,
    r"warc": ARCING_WIRE,
    r"hc": HAZARDOUS_CONDITION,
}

CHP_CALL_TYPES = {
    r"1144": FATAL_CRASH,
    r"1179": AMBULANCE_CRASH,
    r"1180|1181": INJURY_CRASH,
    r"1182": MINOR_CRASH,
    r"1183": CRASH,
    r"20001": INJURY_HIT_AND_RUN,
    r"20002": HIT_AND_RUN,
    r"fire": ROADSIDE_FIRE,
    r"cfire": VEHICLE_FIRE,
    r"hazmat": HAZMAT_RESPONSE,
    r"spill": SPILL,
}


def find_call_type(allowlist: Mapping[str, CallType], name: str) -> CallType | None:
    """Return the type of the first pattern in `allowlist` that matches the whole of `name`."""
    normalized_name = collapse_whitespace(name).lower()
    if not normalized_name:
        raise ValueError("call type is empty")
    for pattern, call_type in allowlist.items():
        if re.fullmatch(pattern, normalized_name):
            return call_type
    return None
