"""Full-text search. The document and the query are folded in the same way."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, func

from tripoint.news.tables import SEARCH_CONFIGURATION, SEARCH_VECTOR
from tripoint.news.text import split_words


def build_search_text(texts: Iterable[str]) -> str:
    return " ".join(dict.fromkeys(word for text in texts for word in split_words(text)))


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match stories that contain every word of `query`. The last word may be incomplete."""
    words = split_words(query)
    expression = f"{' & '.join(words)}:*" if words else ""
    return SEARCH_VECTOR.bool_op("@@")(func.to_tsquery(SEARCH_CONFIGURATION, expression))
