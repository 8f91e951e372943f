"""Access to the files in the package's data directory."""

import csv
from importlib.resources import files


def read_data_file(file_name: str) -> str:
    return (files("tripoint.geography") / "data" / file_name).read_text(encoding="utf-8")


def read_data_table(file_name: str) -> list[dict[str, str]]:
    """Read a tab-separated file with a header row. Omitted trailing columns are empty."""
    lines = read_data_file(file_name).splitlines()
    return list(csv.DictReader(lines, delimiter="\t", restval=""))


def split_list(text: str) -> list[str]:
    """Split a comma-separated list, which may span several lines."""
    return [" ".join(item.split()) for item in text.split(",") if item.strip()]
