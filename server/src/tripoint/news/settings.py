from pathlib import Path

from pydantic import BaseModel, FilePath, field_validator

from tripoint.ingestion.settings import CommaSeparatedSet
from tripoint.news.clustering.vocabulary import list_supported_languages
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
    def validate_languages(cls, values: frozenset[str]) -> frozenset[str]:
        languages = frozenset(value.lower() for value in values)
        supported = list_supported_languages()
        if unsupported := languages.difference(supported):
            raise ValueError(
                f"no vocabulary for {sorted(unsupported)}; expected any of {supported}"
            )
        return languages
