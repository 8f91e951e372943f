from collections.abc import Callable
from typing import Any

from tripoint.ingestion.parsing import ParseResult
from tripoint.ingestion.source import Source
from tripoint.news.settings import NewsSettings

FILE_PARSERS: dict[str, Callable[[bytes], ParseResult[Any]]] = {}


def build_sources(settings: NewsSettings) -> list[Source[Any]]:
    return []
