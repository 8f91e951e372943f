from typing import Any

from tripoint.ingestion.source import Source

SOURCES: list[Source[Any]] = []
