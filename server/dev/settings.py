"""Settings of the development server."""

from pathlib import Path
from typing import Any

from dev import channels, incidents, layers, news
from tripoint.settings import Settings

OPERATOR_KEY = "development-operator-key-0123456789"
DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


def create_settings(database_url: str, data_directory: Path, **overrides: Any) -> Settings:  # noqa: ANN401
    """Return settings with placeholder values for everything that production requires."""
    values: dict[str, Any] = {
        "database_url": database_url,
        "secret_key": "development-secret-key-0123456789ab",
        "operator_key": OPERATOR_KEY,
        "contact_email": "operator@example.com",
        "mail_sender": "tripoint@example.com",
        "smtp_host": "127.0.0.1",
        "media_directory": data_directory / "media",
    }
    return Settings(**(values | overrides))


def create_fixture_settings(database_url: str, data_directory: Path, fixture_url: str) -> Settings:
    """Return settings in which every upstream is the fixture server at `fixture_url`."""
    overrides: dict[str, Any] = {}
    source_urls: dict[str, str] = {}
    for subject in (news, layers, incidents, channels):
        subject_overrides = subject.build_fixture_overrides(fixture_url, data_directory)
        source_urls |= subject_overrides.pop("source_urls", {})
        overrides |= subject_overrides
    return create_settings(database_url, data_directory, source_urls=source_urls, **overrides)
