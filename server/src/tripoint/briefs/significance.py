"""Compiles "Why it matters". Each rule writes only when the facts support it."""

import re
from collections import Counter
from collections.abc import Iterator
from itertools import chain, islice
from statistics import median_low

from tripoint.briefs.editions import BriefKind
from tripoint.briefs.facts import BASELINE_DURATION, RegionFacts
from tripoint.briefs.figures import DEATH_TOLL
from tripoint.briefs.markdown import escape_text, format_bullets, format_citations, join_phrases
from tripoint.briefs.selection import count_sources
from tripoint.geography.countries import get_country
from tripoint.geography.regions import get_region_id
from tripoint.layers.chokepoints import CHOKEPOINTS
from tripoint.news.categories import Category

MIN_PATTERN_STORY_COUNT = 3
MIN_NOTABLE_RATIO = 1.5
MIN_COUNTRY_SHARE = 0.3
MIN_DEATH_TOLL = 5
MAX_DEATH_TOLLS = 3

CATEGORY_NAMES = {category: category.value for category in Category} | {
    Category.SCITECH: "science and technology"
}


def compile_significance(facts: RegionFacts) -> str:
    return format_bullets(
        chain(
            describe_deaths(facts),
            describe_lead_coverage(facts),
            islice(describe_trends(facts), 2),
            describe_leading_country(facts),
            islice(describe_chokepoints(facts), 1),
            islice(describe_nearby_sites(facts), 1),
        )
    )


def describe_deaths(facts: RegionFacts) -> Iterator[str]:
    """Report a toll only if two independent headlines give that number or a higher one."""
    tolls = []
    for item in facts.top_stories:
        values = sorted(figure.value for figure in item.figures.get(DEATH_TOLL, []))
        if len(values) > 1 and values[-2] >= MIN_DEATH_TOLL and item.story.location_name:
            location_name = escape_text(item.story.location_name)
            tolls.append(f"{values[-2]:,.0f} dead ({location_name}) [{item.number}]")
    if tolls:
        yield f"**Human cost:** sources report at least {join_phrases(tolls[:MAX_DEATH_TOLLS])}."


def describe_lead_coverage(facts: RegionFacts) -> Iterator[str]:
    lead = facts.top_stories[0]
    country_count = len({source.country_code for source in lead.sources})
    origin = f"from {country_count} countries" if country_count > 1 else "from a single country"
    typical_count = median_low(
        count_sources(story, facts.edition.cutoff_at) for story in facts.stories
    )
    is_exceptional = len(lead.sources) >= typical_count * MIN_NOTABLE_RATIO
    comparison = f"; the region’s typical story has {typical_count}" if is_exceptional else ""
    yield (
        f"**Reach:** the lead story has {len(lead.sources)} independent sources"
        f" {origin}{comparison} [{lead.number}]."
    )


def describe_trends(facts: RegionFacts) -> Iterator[str]:
    if facts.baseline is None:
        return
    story_counts = Counter(
        story.category
        for story in facts.stories
        if story.verified_at and story.verified_at > facts.edition.starts_at
    )
    for category in dict.fromkeys(item.story.category for item in facts.top_stories):
        story_count = story_counts[category]
        baseline_count = facts.baseline.get(category, 0)
        expected_count = baseline_count * (facts.edition.duration / BASELINE_DURATION)
        lower, higher = sorted((story_count, expected_count))
        if higher - lower < MIN_PATTERN_STORY_COUNT or higher < lower * MIN_NOTABLE_RATIO:
            continue
        comparison = (
            f"{round(expected_count, 1):g} a day over the previous week"
            if facts.edition.kind is BriefKind.DAILY
            else f"{baseline_count} the week before"
        )
        numbers = (item.number for item in facts.top_stories if item.story.category is category)
        yield (
            f"**{'More' if story_count > expected_count else 'Less'}"
            f" {CATEGORY_NAMES[category]} news:** {story_count} newly verified,"
            f" against {comparison} {format_citations(numbers)}."
        )


def describe_leading_country(facts: RegionFacts) -> Iterator[str]:
    story_counts = Counter(
        story.country_code
        for story in facts.stories
        if story.country_code and get_region_id(story.country_code) is facts.region_id
    )
    for country_code, story_count in story_counts.most_common(1):
        country = get_country(country_code)
        numbers = [
            item.number for item in facts.top_stories if item.story.country_code == country_code
        ]
        min_story_count = max(MIN_PATTERN_STORY_COUNT, len(facts.stories) * MIN_COUNTRY_SHARE)
        if country and numbers and story_count >= min_story_count:
            yield (
                f"**{country.name} in focus:** the location of {story_count} of the region’s"
                f" {len(facts.stories)} verified stories {format_citations(numbers)}."
            )


def describe_chokepoints(facts: RegionFacts) -> Iterator[str]:
    for chokepoint in CHOKEPOINTS:
        numbers = [
            item.number
            for item in facts.top_stories
            if re.search(chokepoint.pattern, item.story.headline, re.IGNORECASE)
        ]
        if numbers:
            first_water, second_water = chokepoint.connected_waters
            yield (
                f"**Shipping route involved:** the {chokepoint.name} links the {first_water}"
                f" with the {second_water}, and narrows to {chokepoint.narrowest_width_km:g} km"
                f" {format_citations(numbers)}."
            )


def describe_nearby_sites(facts: RegionFacts) -> Iterator[str]:
    for site in facts.nearby_sites:
        location_name = escape_text(site.story_facts.story.location_name or "")
        yield (
            f"**Infrastructure nearby:** {escape_text(site.name)}, {site.description}, is"
            f" {max(1, round(site.distance_km))} km from {location_name}"
            f" [{site.story_facts.number}]."
        )
