"""Points the news subject at the fixture server."""

from pathlib import Path
from typing import Any


def build_fixture_overrides(fixture_url: str, data_directory: Path) -> dict[str, Any]:
    return {}
