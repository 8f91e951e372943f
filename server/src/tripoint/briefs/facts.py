"""The stored facts from which a brief is written."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta

from tripoint.briefs.editions import Edition
from tripoint.briefs.figures import Figure, extract_figures
from tripoint.briefs.markdown import quote_text
from tripoint.geography.regions import RegionId
from tripoint.layers.schemas import FeatureProperties
from tripoint.news.categories import Category
from tripoint.news.tables import Story, StorySource

BASELINE_DURATION = timedelta(days=7)


@dataclass(frozen=True)
class StoryFacts:
    number: int
    """The story's rank, counting from 1, by which the text cites it."""
    story: Story
    sources: Sequence[StorySource]
    """The independent sources at the cut-off, in publication order."""

    @property
    def quoted_headline(self) -> str:
        return quote_text(self.story.headline)

    @property
    def figures(self) -> dict[str, list[Figure]]:
        return extract_figures([source.title for source in self.sources])


@dataclass(frozen=True)
class NearbySite:
    story_facts: StoryFacts
    name: str
    description: str
    distance_km: float


@dataclass(frozen=True, kw_only=True)
class RegionFacts:
    region_id: RegionId
    edition: Edition
    stories: Sequence[Story]
    top_stories: Sequence[StoryFacts]
    """The highest ranked of `stories`, which are the ones that can be cited."""
    baseline: Mapping[Category, int] | None
    """Story counts in the 7 days before the edition. None if they are not comparable."""
    nearby_sites: Sequence[NearbySite]
    hazards: Sequence[FeatureProperties]
