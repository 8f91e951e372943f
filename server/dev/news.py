"""Points the news subject at the fixture server."""

import csv
import json
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any

from tripoint.news.outlets import Feed

OUTLETS_FILE = Path(__file__).parents[2] / "dev" / "fixture-server" / "news" / "outlets.json"


def build_fixture_overrides(fixture_url: str, data_directory: Path) -> dict[str, Any]:
    data_directory.mkdir(parents=True, exist_ok=True)
    epoch = get_profile_epoch(data_directory)
    feeds = [
        Feed(
            outlet=outlet["name"],
            domain=f"{outlet['id']}.example",
            feed_url=f"{fixture_url}/news/{outlet['id']}/feed.xml?epoch={epoch}",
            language="en",
            country=outlet["country"],
            category_hint="general",
            owner_group=outlet["owner"],
            kind=outlet["kind"],
        )
        for outlet in json.loads(OUTLETS_FILE.read_bytes())
    ]
    catalogue_file = data_directory / "news-outlets.tsv"
    write_catalogue(catalogue_file, feeds)
    return {"news_catalogue": catalogue_file}


def get_profile_epoch(data_directory: Path) -> int:
    """Return when the profile first ran, in epoch milliseconds. It anchors the fixture stories."""
    marker_file = data_directory / "news-epoch"
    if not marker_file.exists():
        marker_file.touch()
    return int(marker_file.stat().st_mtime) * 1000


def write_catalogue(path: Path, feeds: list[Feed]) -> None:
    """Replace `path` atomically, because the API and the worker start at the same time."""
    with NamedTemporaryFile("w", encoding="utf-8", dir=path.parent, delete=False) as file:
        writer = csv.DictWriter(file, list(Feed.model_fields), delimiter="\t")
        writer.writeheader()
        writer.writerows(feed.model_dump() for feed in feeds)
    Path(file.name).replace(path)
