"""Reduces spoken and written forms of units and streets to the same tokens."""

import re

from tripoint.generation.vocabulary import NUMBER_WORDS

STREET_SUFFIXES = {
    "avenue": "ave",
    "boulevard": "blvd",
    "court": "ct",
    "drive": "dr",
    "lane": "ln",
    "loop": "loop",
    "parkway": "pkwy",
    "place": "pl",
    "road": "rd",
    "street": "st",
    "trail": "trl",
    "way": "way",
}
ORDINALS_TEXT = """
    first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
    fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth
"""
CANONICAL_TOKENS = {
    "one": "1",
    **NUMBER_WORDS,
    **{word: str(value) for value, word in enumerate(ORDINALS_TEXT.split(), start=1)},
    **STREET_SUFFIXES,
    **dict.fromkeys(("i", "ih", "interstate", "us", "sr", "sh", "fm", "rm", "highway"), "route"),
}
TOKEN = re.compile(r"([0-9]{1,9})(?:(?:st|nd|rd|th)\b)?|([a-z]+)")


def tokenize_speech(text: str) -> list[str]:
    """Return tokens in which "Twenty-Fifth Avenue" equals "25th Ave"."""
    tokens: list[str] = []
    follows_tens_word = False
    for numeral, word in TOKEN.findall(text.lower()):
        token = numeral or CANONICAL_TOKENS.get(word, word)
        if follows_tens_word and word and token.isdigit() and len(token) == 1:
            tokens[-1] = str(int(tokens[-1]) + int(token))
        else:
            tokens.append(token)
        follows_tens_word = word.endswith("ty") and token.isdigit()
    return tokens
