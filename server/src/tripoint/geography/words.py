"""Word splitting, and the word lists that the location rules use."""

import re
import tomllib
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

from tripoint.geography.data_files import read_data_file, split_list

# Clause punctuation is a token, so that neither a name nor its context crosses it.
TOKEN_PATTERN = re.compile(r"[\w$\u0300-\u036f]+|[,:;|?!–—]|(?<= )-")
_CYRILLIC_CASE_ENDING_PATTERN = re.compile(r"(?<=\w{3})(?:ом|ем|[аеєиіоуыьюя]+)$")

_WORD_LISTS = tomllib.loads(read_data_file("words.toml"))


@lru_cache(maxsize=50_000)
def normalize_word(word: str) -> str:
    """Remove case, accents and Cyrillic case endings."""
    characters = unicodedata.normalize("NFKD", word.casefold())
    unaccented_word = "".join(item for item in characters if not unicodedata.combining(item))
    return _CYRILLIC_CASE_ENDING_PATTERN.sub("", unaccented_word)


def split_words(text: str) -> list[str]:
    return [normalize_word(token) for token in TOKEN_PATTERN.findall(text)]


def build_key(name: str) -> str:
    """Return the form in which names are compared: "Côte d'Ivoire" gives "cote d ivoire"."""
    return " ".join(split_words(name))


def count_max_words(keys: Iterable[str]) -> dict[str, int]:
    """Map each first word to the word count of the longest key that starts with it."""
    max_word_counts: dict[str, int] = {}
    for key in keys:
        words = key.split(" ")
        max_word_counts[words[0]] = max(len(words), max_word_counts.get(words[0], 0))
    return max_word_counts


def load_word_list(list_name: str) -> frozenset[str]:
    return frozenset(build_key(item) for item in split_list(_WORD_LISTS[list_name]))
