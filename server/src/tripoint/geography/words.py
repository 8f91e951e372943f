"""Word splitting, and the word lists that the location rules use."""

import re
import tomllib
import unicodedata
from functools import lru_cache

import simplemma

from tripoint.geography.data_files import read_data_file, split_list

# Clause punctuation is a token, so that neither a name nor its context crosses it.
TOKEN_PATTERN = re.compile(r"[\w$\u0300-\u036f]+|[,:;|?!–—]|(?<= )-")
_CYRILLIC_CASE_ENDING_PATTERN = re.compile(r"(?<=\w{3})(?:ом|ем|[аеєиіоуыьюя]+)$")

_WORD_LISTS = tomllib.loads(read_data_file("words.toml"))


@lru_cache(maxsize=50_000)
def normalize_word(word: str) -> str:
    """Remove case, accents and Cyrillic case endings."""
    if word.isascii():
        return word.lower()
    characters = unicodedata.normalize("NFKD", word.casefold())
    unaccented_word = "".join(item for item in characters if not unicodedata.combining(item))
    return _CYRILLIC_CASE_ENDING_PATTERN.sub("", unaccented_word)


def is_common_word(word: str, language: str) -> bool:
    """Return whether the dictionary lists `word` in lower case, which it does not for a name."""
    return simplemma.is_known(word, language) and simplemma.lemmatize(word, language).islower()


def split_words(text: str) -> list[str]:
    return [normalize_word(token) for token in TOKEN_PATTERN.findall(text)]


def build_key(name: str) -> str:
    """Return the form in which names are compared: "Côte d'Ivoire" gives "cote d ivoire"."""
    return " ".join(split_words(name))


def load_word_list(*list_names: str) -> frozenset[str]:
    """Return the union of the named lists of words.toml."""
    return frozenset(
        build_key(item) for list_name in list_names for item in split_list(_WORD_LISTS[list_name])
    )
