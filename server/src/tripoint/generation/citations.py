"""The [n] markers with which generated text refers to its facts."""

import re
from dataclasses import dataclass

CITATION_GROUP = re.compile(r"((?: ?\[\d{1,4}\])+)")
CITATION_LIST = re.compile(r"\[(\d{1,4}(?:, ?\d{1,4})+)\]")


@dataclass(frozen=True)
class Claim:
    text: str
    fact_numbers: list[int]


def normalize_citations(text: str) -> str:
    """Rewrite each "[1, 2]" as "[1][2]"."""
    return CITATION_LIST.sub(lambda match: f"[{re.sub(', ?', '][', match[1])}]", text)


def remove_citations(text: str) -> str:
    return CITATION_GROUP.sub("", text)


def split_claims(line: str) -> list[Claim]:
    """Split `line` after each citation group. Words after the last group are an uncited claim."""
    *parts, remainder = CITATION_GROUP.split(line)
    claims = [
        Claim(text, [int(number) for number in re.findall(r"\d+", group)])
        for text, group in zip(parts[::2], parts[1::2], strict=True)
    ]
    if re.search(r"[^\W_]", remainder):
        claims.append(Claim(remainder, []))
    return claims
