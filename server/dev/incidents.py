"""Points the dispatch feeds, cameras, text generation and transcription at the fixture server."""

from pathlib import Path
from typing import Any

from tripoint.incidents.sources import SOURCES


def build_fixture_overrides(fixture_url: str, data_directory: Path) -> dict[str, Any]:
    return {
        "source_urls": {source.id: f"{fixture_url}/incidents/{source.id}" for source in SOURCES},
        "seattle_units_url": f"{fixture_url}/incidents/seattle-units",
        "transcription_url": f"{fixture_url}/incidents/v1/audio/transcriptions",
        "text_generation_url": f"{fixture_url}/generation/v1/chat/completions",
    }
