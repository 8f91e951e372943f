from pathlib import Path

from pydantic import BaseModel, FilePath, ValidationInfo, field_validator

from tripoint.ingestion.settings import CommaSeparatedSet
from tripoint.news.outlets import load_feeds

DEFAULT_CATALOGUE = Path(__file__).parent / "data" / "outlets.tsv"


class NewsSettings(BaseModel):
    news_catalogue: FilePath = DEFAULT_CATALOGUE
    """Tab-separated file with one row per feed."""

    news_languages: CommaSeparatedSet = frozenset({"en"})
    """The languages whose feeds are polled. Headlines cluster within one language."""

    @field_validator("news_catalogue")
    @classmethod
    def validate_catalogue(cls, path: Path) -> Path:
        load_feeds(path)
        return path

    @field_validator("news_languages")
    @classmethod
    def validate_languages(cls, values: frozenset[str], info: ValidationInfo) -> frozenset[str]:
        languages = frozenset(value.lower() for value in values)
        if path := info.data.get("news_catalogue"):
            unknown_languages = languages - {feed.language for feed in load_feeds(path)}
            if unknown_languages:
                raise ValueError(f"the catalogue has no feed in {sorted(unknown_languages)}")
        return languages
