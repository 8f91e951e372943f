"""Text folding that clustering, reprint detection and search share."""

import re
import unicodedata

WORD_PATTERN = re.compile(r"[^\W_]+")
DIACRITIC_PATTERN = re.compile("[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` without case, accents and compatibility forms."""
    return DIACRITIC_PATTERN.sub("", unicodedata.normalize("NFKD", text)).casefold()


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(fold_text(text))
