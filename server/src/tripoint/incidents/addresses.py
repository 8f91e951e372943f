"""Rewrites dispatch addresses so that they are readable and identify no single building."""

import re

from tripoint.layers.values import MAX_TEXT_LENGTH, collapse_whitespace

BLOCK_SIZE = 100
BLOCK_COORDINATE_DECIMALS = 3
"""About 100 m."""

HOUSE_NUMBER = re.compile(
    r"(?P<number>\d+)[a-z]?(?: ?- ?(?:\d+|[a-z])| 1/2)?(?: (?:blk|block)(?: of)?)? (?P<street>.+)",
    re.I,
)
UNIT_SUFFIX = re.compile(r" ?(?:#|,|\b(?:apt|bldg|ste|suite|unit|spc|trlr)\b).*", re.I)
MILE_MARKER = re.compile(r"(?:\d+ )?mm(\d+) .*?(\d+(?:\.\d+)?)", re.I)
NUMBERED_ROAD = re.compile(r"\d+ (?:hwy|toll)(?: [a-z]+)*", re.I)
CROSS_STREET_SEPARATOR = re.compile(r" / |(?<!\d)/|/(?!\d)")
ROUTE = re.compile(r"\b(ih|i|us|sr|sh|fm|rm) ?(\d+)\b(?: (?:hwy|rd)\b)?", re.I)

WORD_SPELLINGS = {
    **{word: word.upper() for word in ("ne", "nw", "se", "sw", "la")},
    **{word: word for word in ("at", "to", "of")},
    "fr": "from",
    "nb": "northbound",
    "sb": "southbound",
    "eb": "eastbound",
    "wb": "westbound",
    "ofr": "off-ramp",
    "onr": "on-ramp",
    "con": "connector",
    "cd": "collector",
    "exp": "express lanes",
    "svrd": "service road",
    "sac": "Sacramento",
}


def format_address(raw_address: str) -> str:
    """Return text such as "1200 block of Harbor Ave SW" or "I-5 N & Main St"."""
    address = UNIT_SUFFIX.sub("", collapse_whitespace(raw_address)[:MAX_TEXT_LENGTH])
    streets = filter(None, map(str.strip, CROSS_STREET_SEPARATOR.split(address)))
    text = " & ".join(format_street_address(street) for street in streets)
    return text[:1].upper() + text[1:]


def format_street_address(address: str) -> str:
    if match := MILE_MARKER.fullmatch(address):
        return f"Route {match[1]} at mile {float(match[2]):g}"
    match = HOUSE_NUMBER.fullmatch(address)
    if match and not NUMBERED_ROAD.fullmatch(address):
        return format_block(int(match["number"]), format_name(match["street"]))
    return format_name(address)


def format_block(house_number: int, street: str) -> str:
    block = round_to_block(house_number)
    return f"{block} block of {street}" if block else street


def round_to_block(house_number: int) -> int:
    return house_number // BLOCK_SIZE * BLOCK_SIZE


def format_name(name: str) -> str:
    words = [WORD_SPELLINGS.get(word.lower(), word.capitalize()) for word in name.split()]
    return ROUTE.sub(
        lambda match: f"{match[1].upper().replace('IH', 'I')}-{match[2]}", " ".join(words)
    )


def round_coordinate(coordinate: float, raw_address: str) -> float:
    """Reduce the precision of `coordinate` if `raw_address` names a building."""
    is_building = HOUSE_NUMBER.fullmatch(collapse_whitespace(raw_address))
    return round(coordinate, BLOCK_COORDINATE_DECIMALS) if is_building else coordinate
