"""Scores how likely a mention is to be where the event happened, rather than who acted."""

from collections.abc import Iterator, Sequence
from itertools import dropwhile
from typing import NamedTuple

from tripoint.geography.gazetteer import Location, LocationKind
from tripoint.geography.mentions import Mention, find_mentions
from tripoint.geography.words import load_word_list, split_words

# Countries are often actors, and demonyms usually are; cities, areas and waters seldom act.
BASE_SCORES = {
    LocationKind.DEMONYM: 2,
    LocationKind.COUNTRY: 4,
    LocationKind.SEA: 5,
    LocationKind.STRAIT: 6,
    LocationKind.AREA: 6,
    LocationKind.CITY: 6,
}
LOCATIVE_BONUS = 6  # "in Sudan"
TARGET_VERB_BONUS = 4  # "hits Sudan"
SITE_BONUS = 3  # "Sudanese airport", "Sudan floods"
TARGET_PREPOSITION_BONUS = 2  # "on Sudan"
ACTOR_SCORE = 3  # "Sudan says", "Khartoum says"

_LOCATIVE_PREPOSITIONS = load_word_list("locative_prepositions")
_TARGET_PREPOSITIONS = load_word_list("target_prepositions")
_TARGET_VERBS = load_word_list("target_verbs")
_MODIFIERS = (
    load_word_list("modifiers") | load_word_list("directions") | load_word_list("site_nouns")
)
_SITE_NOUNS = load_word_list("site_nouns")
_EVENT_NOUNS = load_word_list("event_nouns")
_ACTOR_VERBS = load_word_list("actor_verbs")
_EXPEDITIONARY_NOUNS = load_word_list("expeditionary_nouns")
_AFFILIATION_PREFIXES = load_word_list("affiliation_prefixes")
_AFFILIATION_SUFFIXES = load_word_list("affiliation_suffixes")


class ScoredLocation(NamedTuple):
    location: Location
    # Zero for a location that must not be pinned.
    score: int
    is_actor: bool = False


def score_locations(headline: str) -> list[ScoredLocation]:
    mentions = find_mentions(headline)
    return [
        _score_location(mention.location, previous_words, split_words(headline[mention.end :]))
        for mention, previous_words in zip(
            mentions, _list_previous_words(headline, mentions), strict=True
        )
    ]


def _list_previous_words(headline: str, mentions: Sequence[Mention]) -> Iterator[list[str]]:
    """Omit earlier mentions, so that "in" governs both names of "in Ukraine's Odesa"."""
    words: list[str] = []
    start = 0
    for mention in mentions:
        words = words + split_words(headline[start : mention.start])
        start = mention.end
        yield words


def _score_location(
    location: Location, previous_words: list[str], next_words: list[str]
) -> ScoredLocation:
    next_word = next_words[0] if next_words else ""
    if _is_affiliation(location, previous_words[-1] if previous_words else "", next_word):
        return ScoredLocation(location, 0)
    if location.kind is LocationKind.DEMONYM:
        return ScoredLocation(location, _score_demonym(previous_words, next_words))
    governor_bonus = _compute_governor_bonus(previous_words)
    can_act = location.kind is LocationKind.COUNTRY or location.is_capital
    if can_act and not governor_bonus and next_word in _ACTOR_VERBS:
        return ScoredLocation(location, ACTOR_SCORE, is_actor=True)
    site_bonus = SITE_BONUS if next_word in _SITE_NOUNS or next_word in _EVENT_NOUNS else 0
    return ScoredLocation(location, BASE_SCORES[location.kind] + governor_bonus + site_bonus)


def _is_affiliation(location: Location, previous_word: str, next_word: str) -> bool:
    is_national = location.kind in (LocationKind.COUNTRY, LocationKind.DEMONYM)
    return previous_word in _AFFILIATION_PREFIXES or (
        is_national and next_word in _AFFILIATION_SUFFIXES
    )


def _score_demonym(previous_words: list[str], next_words: list[str]) -> int:
    """A demonym locates an event only through its noun: "at a German (cargo) airport"."""
    base_score = BASE_SCORES[LocationKind.DEMONYM]
    if _EXPEDITIONARY_NOUNS.intersection(next_words[:1]):
        return 0
    if _SITE_NOUNS.intersection(next_words[:2]) or _EVENT_NOUNS.intersection(next_words[:1]):
        return base_score + SITE_BONUS + _compute_governor_bonus(previous_words)
    return base_score


def _compute_governor_bonus(previous_words: list[str]) -> int:
    """Score the preposition or verb that governs a mention."""
    governor = next(dropwhile(lambda word: word in _MODIFIERS, reversed(previous_words)), "")
    if governor in _LOCATIVE_PREPOSITIONS:
        return LOCATIVE_BONUS
    if governor in _TARGET_VERBS:
        return TARGET_VERB_BONUS
    return TARGET_PREPOSITION_BONUS if governor in _TARGET_PREPOSITIONS else 0
