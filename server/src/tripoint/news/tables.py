from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Computed, DateTime, Index, String, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlmodel import Field, SQLModel

from tripoint.database import create_enum_column
from tripoint.generation.origin import TextOrigin
from tripoint.news.categories import Category

SEARCH_CONFIGURATION = "english"
# The unstemmed words let an incomplete word match when it is longer than the stem.
SEARCH_EXPRESSION = (
    f"to_tsvector('{SEARCH_CONFIGURATION}', search_text) || to_tsvector('simple', search_text)"
)
SEARCH_VECTOR = Column("search_vector", TSVECTOR, Computed(SEARCH_EXPRESSION))
IS_VERIFIED = text("status = 'verified'")


class StoryStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    EXPIRED = "expired"


class DuplicateReason(StrEnum):
    """Why an article adds no independent source."""

    SAME_OUTLET = "same_outlet"
    SAME_OWNER = "same_owner"
    SAME_WIRE = "same_wire"
    SAME_TEXT = "same_text"
    RELATED = "related"


class Story(SQLModel, table=True):
    __table_args__ = (
        SEARCH_VECTOR,
        Index("ix_story_top", "rank_score", "id", postgresql_where=IS_VERIFIED),
        Index("ix_story_category", "category", "verified_at", "id", postgresql_where=IS_VERIFIED),
        Index("ix_story_regions", "region_ids", postgresql_using="gin"),
        Index(
            "ix_story_verified_regions",
            "region_ids",
            postgresql_using="gin",
            postgresql_where=IS_VERIFIED,
        ),
        Index(
            "ix_story_search", "search_vector", postgresql_using="gin", postgresql_where=IS_VERIFIED
        ),
        Index("ix_story_merged_ids", "merged_ids", postgresql_using="gin"),
        Index("ix_story_location", "location_name", "verified_at"),
        Index("ix_story_expiry", "status", "last_seen"),
    )
    __mapper_args__ = {"exclude_properties": ["search_vector"]}

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    status: StoryStatus = Field(sa_column=create_enum_column(StoryStatus))
    category: Category = Field(sa_column=create_enum_column(Category))
    headline: str
    language: str
    first_seen: datetime
    last_seen: datetime
    merged_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False, server_default="{}")
    )
    """The ids of verified stories that were merged into this one."""
    revision: int = Field(default=0, sa_type=BigInteger, index=True)
    """The ClusteringState revision that last wrote this story."""

    source_count: int
    """The number of independent sources, which is at most the number of articles."""
    source_times: list[datetime] = Field(
        sa_column=Column(ARRAY(DateTime(timezone=True)), nullable=False)
    )
    """When each independent source first published."""
    verified_at: datetime | None = Field(default=None, index=True)
    """The publication time of the article that verified the story. None while it is pending."""
    verifying_source_id: UUID | None = None
    rank_score: float
    """Orders the Top list, descending. Scores are comparable whenever they were computed."""
    search_text: str = ""

    location_name: str | None = None
    latitude: float | None = None
    longitude: float | None = None
    country_code: str | None = None
    is_location_approximate: bool = False
    region_ids: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))

    analysis: str | None = None
    """Markdown in which `[n]` cites the nth of `analysis_source_ids`, counting from 1."""
    analysis_origin: TextOrigin | None = Field(
        default=None, sa_column=create_enum_column(TextOrigin, nullable=True)
    )
    analysis_source_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False, server_default="{}")
    )
    analysis_source_count: int | None = None
    """`source_count` when the analysis was written."""
    analysis_generated_at: datetime | None = None


class StorySource(SQLModel, table=True):
    """One article of a story."""

    __tablename__ = "story_source"
    __table_args__ = (Index("ix_story_source_url", "url", postgresql_using="hash"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    story_id: UUID = Field(foreign_key="story.id", ondelete="CASCADE", index=True)
    outlet: str
    owner_group: str
    country_code: str
    """Where the outlet is based."""
    is_state_owned: bool = False
    category_hint: str = "general"
    url: str
    title: str
    summary: str = ""
    """Input to reprint detection and generated text. It is never served."""
    wire_agency: str | None = None
    published_at: datetime
    retitled_at: datetime | None = None
    duplicate_of_id: UUID | None = None
    """The article that is counted in place of this one. None for an independent source."""
    duplicate_reason: DuplicateReason | None = Field(
        default=None, sa_column=create_enum_column(DuplicateReason, nullable=True)
    )


class ClusteringState(SQLModel, table=True):
    """Counts the transactions that have changed the stories of a language."""

    __tablename__ = "clustering_state"

    language: str = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
