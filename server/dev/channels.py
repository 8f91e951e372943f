"""Points the channels subject at the fixture server."""

import os
from pathlib import Path
from typing import Any

TEMPLATE_FILE = Path(__file__).parents[2] / "dev" / "fixture-server" / "channels" / "catalogue.tsv"


def build_fixture_overrides(fixture_url: str, data_directory: Path) -> dict[str, Any]:
    catalogue = TEMPLATE_FILE.read_text(encoding="utf-8").format(fixture_url=fixture_url)
    data_directory.mkdir(parents=True, exist_ok=True)
    # The API and the worker start together, and neither may read a partly written file.
    temporary_file = data_directory / f"channels-{os.getpid()}.tmp"
    temporary_file.write_text(catalogue, encoding="utf-8")
    return {"channel_catalogue": temporary_file.replace(data_directory / "channels.tsv")}
