"""Compiles "What to watch" from what is still open. It predicts nothing."""

import re
from collections.abc import Iterator
from datetime import timedelta
from itertools import chain, islice

from tripoint.briefs.editions import BriefKind, Edition
from tripoint.briefs.facts import RegionFacts, StoryFacts
from tripoint.briefs.markdown import escape_text, format_bullets
from tripoint.briefs.surroundings import HAZARD_NAMES
from tripoint.news.categories import Category

MAX_OPEN_STORIES = 3
MAX_HAZARDS = 2
LATEST_FIGURE_COUNT = 5
MIN_RECENT_SOURCE_COUNT = 2
RECENT_HOUR_COUNTS = {BriefKind.DAILY: 6, BriefKind.WEEKLY: 24}

UPCOMING_EVENT = re.compile(
    r"\b(?:ahead of|deadline|next (?:week|month)|tomorrow|sets? date"
    r"|braces? for|prepares? (?:for|to)"
    r"|(?:set|due|expected|poised|scheduled|plans|threatens?|vows?) to"
    r"|(?:to|will) (?:vote|meet|visit|resume|decide|rule))\b",
    re.IGNORECASE,
)
CANCELLATION = re.compile(
    r"\b(?:not|no|refus|declin|fail|cancel|scrap|drop|den[iy]|miss|reject|urg)(?:\b|[a-z]{0,4}\b)",
    re.IGNORECASE,
)


def compile_outlook(facts: RegionFacts) -> str:
    open_stories = (
        describe_open_story(item, facts.edition)
        for item in facts.top_stories
        if item.story.category is not Category.ENTERTAINMENT
    )
    lines = list(
        chain(
            islice(filter(None, open_stories), MAX_OPEN_STORIES),
            islice(describe_hazards(facts), MAX_HAZARDS),
        )
    )
    return format_bullets(lines or [describe_latest_story(facts)])


def describe_open_story(item: StoryFacts, edition: Edition) -> str | None:
    return (
        describe_conflicting_figures(item)
        or describe_upcoming_event(item)
        or describe_growth(item, edition)
    )


def describe_conflicting_figures(item: StoryFacts) -> str | None:
    for measure, figures in item.figures.items():
        values = {figure.value for figure in figures[-LATEST_FIGURE_COUNT:]}
        if len(values) > 1:
            return (
                f"**Figures differ:** the latest reports of {item.quoted_headline} put the"
                f" {measure} between {min(values):,.10g} and {max(values):,.10g} [{item.number}]."
            )
    return None


def describe_upcoming_event(item: StoryFacts) -> str | None:
    if UPCOMING_EVENT.search(item.story.headline) and not CANCELLATION.search(item.story.headline):
        return f"**Still ahead:** {item.quoted_headline} [{item.number}]."
    return None


def describe_growth(item: StoryFacts, edition: Edition) -> str | None:
    hour_count = RECENT_HOUR_COUNTS[edition.kind]
    threshold = edition.cutoff_at - timedelta(hours=hour_count)
    recent_count = sum(source.published_at > threshold for source in item.sources)
    if recent_count < MIN_RECENT_SOURCE_COUNT:
        return None
    share = "all" if recent_count == len(item.sources) else f"{recent_count} of"
    return (
        f"**Still developing:** {item.quoted_headline} gained {share} its {len(item.sources)}"
        f" sources in this edition’s last {hour_count} hours [{item.number}]."
    )


def describe_hazards(facts: RegionFacts) -> Iterator[str]:
    for hazard in facts.hazards:
        yield (
            f"**{HAZARD_NAMES[hazard.layer_id]} on the map:** {escape_text(hazard.title)},"
            f" rated {hazard.severity} severity."
        )


def describe_latest_story(facts: RegionFacts) -> str:
    latest = max(facts.top_stories, key=lambda item: item.story.first_seen)
    return f"**Latest to break:** {latest.quoted_headline} [{latest.number}]."
