"""Reduces a headline to the terms by which it is compared."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from tripoint.geography.gazetteer import LocationKind
from tripoint.geography.mentions import Mention, find_mentions
from tripoint.news.clustering.vocabulary import Claim, Vocabulary, Word, load_vocabulary

WORD_PATTERN = re.compile(r"\d+(?:[.,]\d+)*|[^\W\d_]+")
CONTRACTION_PATTERN = re.compile(r"\b[A-Za-z]+n['’]t\b")
MAX_SENTENCE_CASE_CAPITAL_SHARE = 0.7


@dataclass(frozen=True, slots=True)
class Terms:
    tokens: frozenset[str]
    countries: frozenset[str]
    localities: frozenset[str]
    names: frozenset[str]
    possible_names: frozenset[str]
    negated_tokens: frozenset[str]
    claims: frozenset[Claim]
    is_denial: bool


def extract_terms(headline: str, language: str) -> Terms:
    vocabulary = load_vocabulary(language)
    if vocabulary.routine_pattern.search(headline.lower()):
        headline = ""
    headline = CONTRACTION_PATTERN.sub("not", headline)
    mentions = find_mentions(headline)
    words = list(split_headline(headline, mentions, vocabulary))
    content = [word for word in words if word.token]
    capitalized = [word for word in content if word.is_capitalized]
    is_sentence_case = len(capitalized) <= MAX_SENTENCE_CASE_CAPITAL_SHARE * (
        len(content) - len(mentions)
    )
    names = {w.token for w in capitalized if not w.is_common}
    possible = names | {w.token for w in capitalized if is_sentence_case or w is words[0]}
    claims = {claim for word in content for claim in word.claims}
    return Terms(
        tokens=frozenset(word.token for word in content),
        countries=frozenset(m.country_code for m in mentions if m.country_code),
        localities=frozenset(
            m.name for m in mentions if m.kind not in (LocationKind.COUNTRY, LocationKind.DEMONYM)
        ),
        names=frozenset(names),
        possible_names=frozenset(possible),
        negated_tokens=frozenset(find_negated_tokens(words)),
        claims=frozenset(c for c in claims if (c[0], not c[1]) not in claims),
        is_denial=any(word.is_denial for word in content),
    )


def split_headline(
    headline: str, mentions: Sequence[Mention], vocabulary: Vocabulary
) -> Iterator[Word]:
    position = 0
    for mention in mentions:
        yield from map(
            vocabulary.analyze_word, WORD_PATTERN.findall(headline, position, mention.start)
        )
        yield Word(mention.name)
        position = mention.end
    yield from map(vocabulary.analyze_word, WORD_PATTERN.findall(headline, position))


def find_negated_tokens(words: Sequence[Word]) -> Iterator[str]:
    is_negated = False
    for word in words:
        if word.token and is_negated:
            yield word.token
        is_negated = word.is_negation or (is_negated and not word.token)
