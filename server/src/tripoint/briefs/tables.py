from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Column, UniqueConstraint, Uuid
from sqlmodel import Field, SQLModel

from tripoint.briefs.editions import BriefKind
from tripoint.database import create_enum_column
from tripoint.generation.origin import TextOrigin
from tripoint.geography.regions import RegionId


class BriefStatus(StrEnum):
    WRITTEN = "written"
    QUIET = "quiet"
    OUTAGE = "outage"
    """Too few stories to write about, in a period in which the news feeds were failing."""


class Brief(SQLModel, table=True):
    __table_args__ = (UniqueConstraint("region_id", "cutoff_at", "kind"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    region_id: RegionId = Field(sa_column=create_enum_column(RegionId))
    kind: BriefKind = Field(sa_column=create_enum_column(BriefKind))
    period_start: date
    cutoff_at: datetime = Field(index=True)
    status: BriefStatus = Field(sa_column=create_enum_column(BriefStatus))
    has_outage: bool = False
    origin: TextOrigin = Field(
        default=TextOrigin.COMPILED, sa_column=create_enum_column(TextOrigin)
    )
    summary: str
    happened: str = ""
    matters: str = ""
    watch: str = ""
    story_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    """The cited stories, or every story of a period with too few to write about."""
    period_story_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    """Every story that the edition counted, cited or not."""
    generated_at: datetime

    @property
    def story_count(self) -> int:
        return len(self.period_story_ids)


class NewsOutageHour(SQLModel, table=True):
    """An hour in which most news feeds were seen failing."""

    __tablename__ = "news_outage_hour"

    starts_at: datetime = Field(primary_key=True)
