"""Compiles a brief from its facts by rule, for when no model's text is available."""

from tripoint.briefs.editions import BriefKind
from tripoint.briefs.facts import RegionFacts, StoryFacts
from tripoint.briefs.markdown import escape_text, flatten_text, format_bullets
from tripoint.briefs.outlook import compile_outlook
from tripoint.briefs.significance import CATEGORY_NAMES, compile_significance

EVENT_COUNTS = {BriefKind.DAILY: 5, BriefKind.WEEKLY: 8}


def compile_brief(facts: RegionFacts) -> dict[str, str]:
    return {
        "summary": flatten_text(facts.top_stories[0].story.headline),
        "happened": compile_events(facts),
        "matters": compile_significance(facts),
        "watch": compile_outlook(facts),
    }


def compile_events(facts: RegionFacts) -> str:
    kind = facts.edition.kind
    return format_bullets(
        describe_event(item, kind) for item in facts.top_stories[: EVENT_COUNTS[kind]]
    )


def describe_event(item: StoryFacts, kind: BriefKind) -> str:
    story = item.story
    dateline = escape_text(story.location_name or CATEGORY_NAMES[story.category].capitalize())
    if kind is BriefKind.WEEKLY:
        dateline = f"{story.first_seen:%A}, {dateline}"
    headline = escape_text(story.headline).rstrip(".")
    return f"**{dateline}:** {headline} ({len(item.sources)} sources) [{item.number}]."
