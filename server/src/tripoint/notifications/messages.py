"""The text of a push, in the device's language."""

from collections.abc import Sequence
from importlib.resources import files

from pydantic import BaseModel, TypeAdapter

from tripoint.briefs.tables import Brief
from tripoint.geography.regions import RegionId

DEFAULT_LANGUAGE = "en"


class Translation(BaseModel):
    single_title: str
    single_body: str
    """Only the English one quotes the summary, because the server translates nothing."""
    multiple_title: str
    region_names: dict[RegionId, str]


TRANSLATIONS = TypeAdapter(dict[str, Translation]).validate_json(
    files(__package__).joinpath("translations.json").read_bytes()
)


def build_push_text(briefs: Sequence[Brief], language_tag: str) -> tuple[str, str]:
    """Return the title and body that announce `briefs`."""
    language = language_tag.split("-")[0].lower()
    translation = TRANSLATIONS.get(language, TRANSLATIONS[DEFAULT_LANGUAGE])
    region_names = [translation.region_names[brief.region_id] for brief in briefs]
    if len(briefs) > 1:
        return translation.multiple_title, ", ".join(region_names)
    [brief] = briefs
    body = translation.single_body.format(summary=brief.summary, story_count=brief.story_count)
    return translation.single_title.format(region=region_names[0]), body
