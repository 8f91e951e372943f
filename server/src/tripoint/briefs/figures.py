"""Finds the figures that headlines state, so that sources can be compared."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from tripoint.generation.vocabulary import NUMBER_WORDS

WORD_VALUES = {"one": "1"} | {
    word: value for word, value in NUMBER_WORDS.items() if value.isdigit()
}
NUMERAL = r"(?!(?:19|20)\d\d\b)\d{1,9}(?:,\d{3}){0,3}(?:\.\d{1,3})?"
"""Excludes years."""
UNITS = "minutes?|hours?|days?|weeks?|months?|years?|million|billion|per|percent|magnitude"
NUMBER = (
    r"(?:(?:at least|more than|over|nearly|almost|about|up to) )?"
    rf"(?<![\w$€£.,/-])(?P<number>{NUMERAL}|{'|'.join(WORD_VALUES)})"
    rf"(?![\w%/-]|[.,]\d| (?:{UNITS}|of)\b)"
)
VICTIMS = r"(?: (?:more|others?|people|children|men|women|[a-z]+(?:ers|ians|ants|ists|ents)))?"

DEATH_TOLL = "death toll"
MEASURE_PATTERNS = {
    DEATH_TOLL: [
        rf"\b(?:kills?|killing|killed|death toll (?:\w+ ){{0,3}}?(?:to|at|hits|reaches)) {NUMBER}",
        rf"{NUMBER}{VICTIMS}(?: feared| confirmed| found| shot)? (?:dead|killed|died?|deaths)\b",
    ],
    "number injured": [
        rf"\b(?:injures?|injuring|wounds?|wounding) {NUMBER}",
        rf"{NUMBER}{VICTIMS} (?:injured|wounded|hurt)\b",
    ],
    "number missing": [rf"{NUMBER}{VICTIMS}(?: still)? missing\b"],
    "number arrested": [
        rf"\b(?:arrests?|detains?) {NUMBER}",
        rf"{NUMBER}{VICTIMS} (?:arrested|detained)\b",
    ],
    "magnitude": [r"\bmagnitude[ -](?P<number>\d\.\d)", r"\b(?P<number>\d\.\d)[ -]magnitude"],
    **{
        f"number of {noun}": [rf"{NUMBER} {noun}\b"]
        for noun in ("cases", "drones", "flights", "homes", "jobs", "missiles", "ships", "troops")
    },
}


@dataclass(frozen=True)
class Figure:
    title_index: int
    value: float
    phrase: str
    """As the headline words it."""


def extract_figures(titles: Sequence[str]) -> dict[str, list[Figure]]:
    """Return, for each measure, the first figure that each of `titles` gives for it."""
    figures: dict[str, list[Figure]] = defaultdict(list)
    for measure, patterns in MEASURE_PATTERNS.items():
        for title_index, title in enumerate(titles):
            matches = filter(None, (re.search(item, title, re.I | re.ASCII) for item in patterns))
            if match := min(matches, key=lambda match: match.start(), default=None):
                figures[measure].append(
                    Figure(title_index, parse_number(match["number"]), match[0])
                )
    return dict(figures)


def parse_number(text: str) -> float:
    return float(WORD_VALUES.get(text.lower(), text).replace(",", ""))


def are_figures_in_conflict(figures: Sequence[Figure]) -> bool:
    return len({figure.value for figure in figures}) > 1
