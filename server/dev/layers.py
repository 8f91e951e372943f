"""Points the layers subject at the fixture server."""

from pathlib import Path
from typing import Any

from tripoint.layers.sources import SOURCES


def build_fixture_overrides(fixture_url: str, data_directory: Path) -> dict[str, Any]:
    return {"source_urls": {source.id: f"{fixture_url}/layers/{source.id}" for source in SOURCES}}
