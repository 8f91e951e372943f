"""The query conditions that keep pending stories out of every response."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, literal
from sqlmodel import col

from tripoint.news.tables import Story, StoryStatus

STORIES_TOPIC = "stories"

STORY_LIFETIME = timedelta(hours=72)
"""A story expires this long after its latest article."""


def is_story_visible(now: datetime) -> ColumnElement[bool]:
    """Match the stories of the feed and the map: verified, and not expired at `now`."""
    # A bound parameter would keep a prepared statement from using the partial indexes.
    status = literal(StoryStatus.VERIFIED.value, literal_execute=True)
    # Nearly every verified story is recent. Given the bare column, the planner would multiply the
    # two selectivities, expect a few rows, and sort every verified story for each page.
    age = now - col(Story.last_seen)
    return (col(Story.status) == status) & (age < literal(STORY_LIFETIME))


def is_story_corroborated() -> ColumnElement[bool]:
    """Match visible and expired stories, for history and for opening a story by id."""
    return col(Story.status) != StoryStatus.PENDING
