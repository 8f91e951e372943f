"""Recognises mentions that name a location but do not locate the event."""

from tripoint.geography.gazetteer import Location, LocationKind
from tripoint.geography.mention_context import MentionContext
from tripoint.geography.words import load_word_list

# Campaigns for these locations mostly take place in other countries.
CAMPAIGN_LOCATION_NAMES = {"Palestine", "Gaza Strip"}

_AFFILIATION_PREFIXES = load_word_list("affiliation_prefixes")
_AFFILIATION_SUFFIXES = load_word_list("affiliation_suffixes")
_COMPARISON_WORDS = load_word_list("comparison_words")
_TOPIC_NOUNS = load_word_list("topic_nouns")
_CAMPAIGN_NOUNS = load_word_list("campaign_nouns", "topic_nouns")
_EXPORTED_NOUNS = load_word_list("expeditionary_nouns", "cultural_nouns", "expatriate_nouns")


def is_excluded(location: Location, context: MentionContext) -> bool:
    return (
        context.governor in _COMPARISON_WORDS
        or _is_affiliation(location, context)
        or _is_topic(location, context)
        or _is_origin(location, context)
    )


def _is_affiliation(location: Location, context: MentionContext) -> bool:
    return context.previous_word in _AFFILIATION_PREFIXES or (
        location.is_national and context.next_word in _AFFILIATION_SUFFIXES
    )


def _is_topic(location: Location, context: MentionContext) -> bool:
    """Recognise "Taiwan remarks" and "Gaza rally", but not "Munich remarks" or "Kenya rally"."""
    if location.name in CAMPAIGN_LOCATION_NAMES and location.kind is not LocationKind.DEMONYM:
        return context.next_word in _CAMPAIGN_NOUNS
    return location.kind is LocationKind.COUNTRY and context.next_word in _TOPIC_NOUNS


def _is_origin(location: Location, context: MentionContext) -> bool:
    """Recognise "Russian drones", "Italian recipe" and "Syrian refugee"."""
    return location.kind is LocationKind.DEMONYM and context.next_word in _EXPORTED_NOUNS
