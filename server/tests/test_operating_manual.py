import re
from pathlib import Path

from tripoint.settings import Settings
from tripoint.worker import JOBS_BY_NAME

SERVER_DIRECTORY = Path(__file__).parents[1]
SETTING_NAMES = {name.upper() for name in Settings.model_fields}


def test_example_environment_lists_every_setting():
    text = (SERVER_DIRECTORY / ".env.example").read_text()

    assert set(re.findall(r"^(\w+)=", text, re.MULTILINE)) == SETTING_NAMES


def test_manual_names_every_setting_and_job():
    text = (SERVER_DIRECTORY.parent / "docs" / "operating.md").read_text()

    assert [name for name in [*SETTING_NAMES, *JOBS_BY_NAME] if f"`{name}`" not in text] == []
