from datetime import datetime
from enum import StrEnum
from uuid import UUID

from tripoint.generation.origin import TextOrigin
from tripoint.geography.regions import RegionId
from tripoint.news.categories import Category
from tripoint.news.tables import DuplicateReason, StoryStatus
from tripoint.schemas import ApiModel


class StoryLocation(ApiModel):
    name: str
    latitude: float
    longitude: float
    country_code: str | None
    is_approximate: bool
    """True if the pin stands for a whole country or another large area."""


class StorySummary(ApiModel):
    id: UUID
    merged_ids: list[UUID]
    """Earlier ids that resolve to this story."""
    status: StoryStatus
    category: Category
    headline: str
    language: str
    source_count: int
    """Independent sources."""
    recent_source_count: int
    """Independent sources gained in the last hour."""
    first_seen: datetime
    last_seen: datetime
    verified_at: datetime
    location: StoryLocation | None
    region_ids: list[RegionId]


class StoryList(ApiModel):
    items: list[StorySummary]
    next_cursor: str | None
    verified_last_day_count: int
    """Stories verified in the last 24 hours, whatever the filters."""


class StoryArticle(ApiModel):
    id: UUID
    outlet: str
    url: str
    title: str
    published_at: datetime
    country_code: str
    """Where the outlet is based."""
    is_first: bool
    is_verifying: bool
    """True for the article with which the story reached three independent sources."""
    is_state_owned: bool
    wire_agency: str | None
    duplicate_of_id: UUID | None
    """The independent article that is counted in place of this one."""
    duplicate_reason: DuplicateReason | None


class AnalysisStatus(StrEnum):
    LOCKED = "locked"
    PENDING = "pending"
    READY = "ready"


class StoryDetail(StorySummary):
    article_count: int
    country_count: int
    """Countries in which the independent sources are based."""
    seconds_to_verify: int
    sources: list[StoryArticle]
    """Every article, in publication order."""
    analysis_status: AnalysisStatus
    analysis: str | None = None
    """Markdown in which `[n]` cites the nth of `analysisSourceIds`, counting from 1."""
    analysis_origin: TextOrigin | None = None
    analysis_source_ids: list[UUID] = []  # noqa: RUF012
    analysis_source_count: int | None = None
    """`sourceCount` when the analysis was written."""
    analysis_generated_at: datetime | None = None
