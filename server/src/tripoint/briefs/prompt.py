"""The request with which a model is asked for a brief."""

from textwrap import shorten

from tripoint.briefs.facts import RegionFacts, StoryFacts
from tripoint.briefs.markdown import flatten_text
from tripoint.generation.generator import GenerationRequest
from tripoint.geography.regions import REGION_NAMES

MAX_EXCERPT_LENGTH = 240

FIELD_DESCRIPTIONS = {
    "summary": "One line of at most 15 words, in the style of a headline.",
    "happened": "Three to five sentences on the main events, the most important first.",
    "matters": "One to three sentences on the consequences and scale that the facts state.",
    "watch": "One to three sentences on what the facts say is scheduled or unresolved.",
}


def build_brief_request(facts: RegionFacts) -> GenerationRequest:
    return GenerationRequest(
        name="brief",
        instructions=(
            f"Write the {facts.edition.kind} news brief on {REGION_NAMES[facts.region_id]} for"
            " professional analysts. Each fact is one verified story. Be neutral and specific."
        ),
        field_descriptions=FIELD_DESCRIPTIONS,
        facts=[describe_story(item) for item in facts.top_stories],
    )


def describe_story(item: StoryFacts) -> str:
    return format_fact(
        {
            "Headline": item.story.headline,
            "Location": item.story.location_name,
            "Independent sources": str(len(item.sources)),
            "Summary": max((source.summary for source in item.sources), key=len, default=None),
        }
    )


def format_fact(values: dict[str, str | None]) -> str:
    """Return a line for each value that is present, shortened so that the prompt is bounded."""
    return "\n".join(
        f"{label}: {shorten(flatten_text(value), MAX_EXCERPT_LENGTH, placeholder='…')}"
        for label, value in values.items()
        if value
    )
