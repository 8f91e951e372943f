"""Scores how likely a mention is to be where the event happened, rather than who acted."""

from typing import NamedTuple

from tripoint.geography.exclusions import is_excluded
from tripoint.geography.gazetteer import Location, LocationKind
from tripoint.geography.mention_context import MentionContext, list_contexts
from tripoint.geography.mentions import find_mentions
from tripoint.geography.venues import find_venue_cities
from tripoint.geography.words import load_word_list

# Countries are often actors, and demonyms usually are; cities, areas and waters seldom act.
BASE_SCORES = {
    LocationKind.DEMONYM: 1,
    LocationKind.COUNTRY: 4,
    LocationKind.SEA: 5,
    LocationKind.STRAIT: 6,
    LocationKind.AREA: 6,
    LocationKind.CITY: 6,
}
LOCATIVE_BONUS = 6  # "in Sudan"
TARGET_VERB_BONUS = 4  # "hits Sudan"
SITE_BONUS = 3  # "Sudanese airport", "Sudan floods", "Sudan jails"
TARGET_PREPOSITION_BONUS = 2  # "on Sudan"
INDIRECT_SCORE = 2  # "Khartoum says", "Sudanese minister", "amid Sudan war"
# A small city may be the namesake of an unlisted one, so a different named country outranks it.
UNCONFIRMED_CITY_SCORE = 3
VENUE_SCORE = 10  # "at the White House"

_LOCATIVE_PREPOSITIONS = load_word_list("locative_prepositions")
_TARGET_PREPOSITIONS = load_word_list("target_prepositions")
_BACKGROUND_PREPOSITIONS = load_word_list("background_prepositions")
_TARGET_VERBS = load_word_list("target_verbs", "impact_verbs")
_MODIFIERS = load_word_list("modifiers", "directions", "site_nouns")
_SITE_NOUNS = load_word_list("site_nouns")
_EVENT_NOUNS = load_word_list("event_nouns")
_STATE_NOUNS = load_word_list("state_nouns")
_ACTOR_VERBS = load_word_list("actor_verbs")
_ACTOR_NOUNS = load_word_list("actor_nouns", "expeditionary_nouns")
_DOMESTIC_VERBS = load_word_list("domestic_verbs")
_OPPONENT_PHRASES = load_word_list("opponent_phrases")
_MIGRATION_WORDS = load_word_list("migration_words")


class ScoredLocation(NamedTuple):
    location: Location
    # Zero for a location that must not be pinned.
    score: int


def score_locations(headline: str) -> list[ScoredLocation]:
    mentions = find_mentions(headline)
    confirmed_codes = {item.country_code for item in mentions if not item.location.is_minor}
    scored_mentions = [
        ScoredLocation(
            mention.location,
            _score_location(mention.location, context)
            if mention.country_code in confirmed_codes
            else UNCONFIRMED_CITY_SCORE,
        )
        for mention, context in zip(mentions, list_contexts(headline, mentions), strict=True)
    ]
    scored_venues = [ScoredLocation(city, VENUE_SCORE) for city in find_venue_cities(headline)]
    return scored_mentions + scored_venues


def _score_location(location: Location, context: MentionContext) -> int:
    if is_excluded(location, context):
        return 0
    if location.kind is LocationKind.DEMONYM:
        return _score_demonym(context)
    if _is_actor(location, context) or _is_background(context):
        return INDIRECT_SCORE
    is_site = context.next_word in _SITE_NOUNS or context.next_word in _EVENT_NOUNS
    is_domestic = location.kind is LocationKind.COUNTRY and context.next_word in _DOMESTIC_VERBS
    site_bonus = SITE_BONUS if is_site or is_domestic else 0
    return BASE_SCORES[location.kind] + site_bonus + _compute_governor_bonus(context)


def _is_background(context: MentionContext) -> bool:
    return (
        context.governor in _BACKGROUND_PREPOSITIONS or context.governor_phrase in _OPPONENT_PHRASES
    )


def _is_actor(location: Location, context: MentionContext) -> bool:
    if context.governor in _LOCATIVE_PREPOSITIONS or context.governor in _TARGET_VERBS:
        return False
    if location.kind is LocationKind.COUNTRY and context.next_word in _ACTOR_NOUNS:
        return True
    can_act = location.kind is LocationKind.COUNTRY or location.is_capital
    is_object = context.governor in _TARGET_PREPOSITIONS
    return can_act and not is_object and context.next_word in _ACTOR_VERBS


def _score_demonym(context: MentionContext) -> int:
    """A demonym locates an event mainly through its noun: "at a German (cargo) airport"."""
    is_site = context.next_word in _SITE_NOUNS or context.second_next_word in _SITE_NOUNS
    if is_site or context.next_word in _EVENT_NOUNS:
        return BASE_SCORES[LocationKind.COUNTRY] + SITE_BONUS + _compute_governor_bonus(context)
    if context.next_word in _STATE_NOUNS:
        return INDIRECT_SCORE
    is_abroad = not _MIGRATION_WORDS.isdisjoint(context.headline_words)
    return 0 if is_abroad else BASE_SCORES[LocationKind.DEMONYM]


def _compute_governor_bonus(context: MentionContext) -> int:
    # "in Sudan's budget" governs the possessed noun.
    is_possessive = context.next_word == "s" and context.second_next_word not in _MODIFIERS
    if context.governor in _LOCATIVE_PREPOSITIONS:
        return TARGET_PREPOSITION_BONUS if is_possessive else LOCATIVE_BONUS
    if context.governor in _TARGET_VERBS:
        return TARGET_VERB_BONUS
    return TARGET_PREPOSITION_BONUS if context.governor in _TARGET_PREPOSITIONS else 0
