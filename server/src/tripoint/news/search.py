"""Full-text search. The document and the query are folded in the same way."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, func

from tripoint.geography.words import split_words
from tripoint.news.tables import SEARCH_CONFIGURATION, SEARCH_VECTOR


def build_search_text(texts: Iterable[str]) -> str:
    return " ".join(dict.fromkeys(word for text in texts for word in list_search_words(text)))


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match stories that contain every word of `query`. The last word may be incomplete."""
    return SEARCH_VECTOR.bool_op("@@")(func.to_tsquery(SEARCH_CONFIGURATION, build_tsquery(query)))


def build_keyword_condition(phrases: Iterable[str]) -> ColumnElement[bool]:
    """Match stories that contain the words of any of `phrases`, unstemmed, the last as a prefix."""
    expression = " | ".join(map(build_tsquery, phrases))
    return SEARCH_VECTOR.bool_op("@@")(func.to_tsquery("simple", expression))


def build_tsquery(text: str) -> str:
    words = list_search_words(text)
    return f"{' & '.join(words)}:*" if words else ""


def list_search_words(text: str) -> list[str]:
    """Return only letters and digits, so that no word is a tsquery operator."""
    return [word for word in split_words(text) if word.isalnum()]
