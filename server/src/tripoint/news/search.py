"""Full-text search. The document and the query are folded in the same way."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, func

from tripoint.geography.words import split_words
from tripoint.news.tables import SEARCH_CONFIGURATION, SEARCH_VECTOR


def build_search_text(texts: Iterable[str]) -> str:
    return " ".join(dict.fromkeys(word for text in texts for word in list_search_words(text)))


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match stories that contain every word of `query`. The last word may be incomplete."""
    words = list_search_words(query)
    expression = f"{' & '.join(words)}:*" if words else ""
    return SEARCH_VECTOR.bool_op("@@")(func.to_tsquery(SEARCH_CONFIGURATION, expression))


def list_search_words(text: str) -> list[str]:
    """Return only letters and digits, so that no word is a tsquery operator."""
    return [word for word in split_words(text) if word.isalnum()]
