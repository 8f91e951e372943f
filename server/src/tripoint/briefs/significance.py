"""Compiles "Why it matters". Each rule writes only when the facts support it."""

import re
from collections import Counter
from collections.abc import Iterator
from itertools import chain, islice

from tripoint.briefs.editions import BriefKind
from tripoint.briefs.facts import BASELINE_DURATION, RegionFacts
from tripoint.briefs.markdown import escape_text, format_bullets, format_citations
from tripoint.geography.countries import get_country
from tripoint.geography.regions import get_region_id
from tripoint.layers.chokepoints import CHOKEPOINTS
from tripoint.news.categories import Category

MIN_PATTERN_STORY_COUNT = 3
MIN_TREND_RATIO = 1.5
MIN_COUNTRY_SHARE = 0.3

CATEGORY_NAMES = {category: category.value for category in Category} | {
    Category.SCITECH: "science and technology"
}


def compile_significance(facts: RegionFacts) -> str:
    return format_bullets(
        chain(
            describe_lead_coverage(facts),
            islice(describe_trends(facts), 2),
            describe_leading_country(facts),
            islice(describe_chokepoints(facts), 1),
            islice(describe_nearby_sites(facts), 1),
        )
    )


def describe_lead_coverage(facts: RegionFacts) -> Iterator[str]:
    lead = facts.top_stories[0]
    country_count = len({source.country_code for source in lead.sources})
    if country_count > 1:
        yield (
            f"**International attention:** the lead story was reported by {len(lead.sources)}"
            f" independent sources based in {country_count} countries [{lead.number}]."
        )
    else:
        yield (
            f"**Reported from one country:** all {len(lead.sources)} independent sources of the"
            f" lead story are based in the same country [{lead.number}]."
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
        if higher - lower < MIN_PATTERN_STORY_COUNT or higher < lower * MIN_TREND_RATIO:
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
