from datetime import date, datetime
from uuid import UUID

from tripoint.briefs.editions import BriefKind
from tripoint.briefs.tables import BriefStatus
from tripoint.generation.origin import TextOrigin
from tripoint.geography.regions import RegionId
from tripoint.news.schemas import StorySummary
from tripoint.schemas import ApiModel


class BriefPreview(ApiModel):
    id: UUID
    region_id: RegionId
    kind: BriefKind
    status: BriefStatus
    period_start: date
    cutoff_at: datetime
    story_count: int
    """The region's verified stories in the period, cited or not."""
    summary: str | None
    """One line of plain text. Null without Premium."""


class BriefEdition(BriefPreview):
    summary: str
    happened: str
    """Markdown, like `matters` and `watch`. `[n]` cites the nth of `storyIds`, counting from 1."""
    matters: str
    watch: str
    story_ids: list[UUID]
    origin: TextOrigin
    has_outage: bool
    """True if the news feeds were failing for part of the period."""
    generated_at: datetime


class BriefList(ApiModel):
    items: list[BriefEdition]
    next_cursor: UUID | None


class CitedStory(ApiModel):
    citation_number: int
    story: StorySummary


class BriefDetail(BriefEdition):
    cited_stories: list[CitedStory]
    stories_since: list[StorySummary]
    """The top stories verified after the cut-off. Empty once a later edition is due."""
    weekly_digest: BriefPreview | None
    """The digest that was published with a Monday's daily brief."""


class Region(ApiModel):
    id: RegionId
    name: str
    latest_daily: BriefPreview | None
    latest_weekly: BriefPreview | None


class RegionList(ApiModel):
    items: list[Region]
