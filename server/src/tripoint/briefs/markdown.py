"""Builds the cited Markdown of briefs and analyses."""

import re
from collections.abc import Iterable, Mapping, Sequence

from babel.lists import format_list

CITATION = re.compile(r"\[(\d{1,4})\]")
MAX_CITATIONS_PER_CLAIM = 3
MARKDOWN_CHARACTER = re.compile(r"[\\`*_<>~|#]")
BRACKETS_TO_PARENTHESES = str.maketrans("[]", "()")


def flatten_text(text: str) -> str:
    """Return outside text on one line, without the brackets that form a citation or a link."""
    return " ".join(text.split()).translate(BRACKETS_TO_PARENTHESES)


def escape_text(text: str) -> str:
    return MARKDOWN_CHARACTER.sub(r"\\\g<0>", flatten_text(text))


def quote_text(text: str) -> str:
    return f"“{escape_text(text)}”"


def format_citations(numbers: Iterable[int]) -> str:
    return "".join(f"[{number}]" for number in list(numbers)[:MAX_CITATIONS_PER_CLAIM])


def format_bullets(lines: Iterable[str]) -> str:
    return "\n".join(f"- {line}" for line in lines)


def join_phrases(phrases: Sequence[str]) -> str:
    return format_list(phrases, locale="en_GB")


def renumber_citations(fields: Mapping[str, str]) -> tuple[dict[str, str], list[int]]:
    """Number citations in reading order. Also return the zero-based fact index of each number."""
    new_numbers: dict[int, int] = {}

    def replace_citation(match: re.Match[str]) -> str:
        return f"[{new_numbers.setdefault(int(match[1]), len(new_numbers) + 1)}]"

    renumbered = {name: CITATION.sub(replace_citation, text) for name, text in fields.items()}
    return renumbered, [number - 1 for number in new_numbers]
