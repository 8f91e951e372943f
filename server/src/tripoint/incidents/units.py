"""Readable names for fire service unit codes."""

import re
from collections.abc import Iterable
from typing import NamedTuple


class UnitKind(NamedTuple):
    call_sign: str
    noun: str


UNIT_KINDS_BY_PREFIX = {
    "E": UnitKind("Engine", "engine"),
    "L": UnitKind("Ladder", "ladder truck"),
    "R": UnitKind("Rescue", "rescue unit"),
    "HAZ": UnitKind("Hazmat", "hazmat unit"),
    "FB": UnitKind("Fireboat", "fireboat"),
    "M": UnitKind("Medic", "medic unit"),
    "A": UnitKind("Aid", "aid car"),
    "B": UnitKind("Battalion", "chief"),
    "DEP": UnitKind("Deputy Chief", "chief"),
    "SAFT": UnitKind("Safety", "support unit"),
    "MAR": UnitKind("Marshal", "support unit"),
    "AIR": UnitKind("Air Supply", "support unit"),
    "REHAB": UnitKind("Rehab", "support unit"),
    "STAF": UnitKind("Staff", "support unit"),
}
UNKNOWN_KIND = UnitKind("Unit", "support unit")
UNIT_KINDS = [*UNIT_KINDS_BY_PREFIX.values(), UNKNOWN_KIND]
UNIT_KINDS_BY_CALL_SIGN = {kind.call_sign: kind for kind in UNIT_KINDS}

UNIT_CODE = re.compile(r"([A-Z]{1,8})([0-9]{0,4})")


def parse_unit_codes(codes: Iterable[str]) -> list[str]:
    """Return the distinct names of `codes`, such as "Engine 10" for "E10", ordered by kind."""
    units = set()
    for match in filter(None, (UNIT_CODE.fullmatch(code.upper()) for code in codes)):
        kind = UNIT_KINDS_BY_PREFIX.get(match[1], UNKNOWN_KIND) if match[2] else UNKNOWN_KIND
        name = f"{kind.call_sign} {match[0] if kind is UNKNOWN_KIND else int(match[2])}"
        units.add((UNIT_KINDS.index(kind), int(match[2] or 0), name))
    return [name for _, _, name in sorted(units)]


def get_unit_noun(unit_name: str) -> str:
    return UNIT_KINDS_BY_CALL_SIGN[unit_name.rpartition(" ")[0]].noun
