"""Reduces a headline to the terms by which it is compared."""

import re
from functools import cached_property
from itertools import groupby

from tripoint.geography.gazetteer import LocationKind
from tripoint.geography.mentions import find_mentions
from tripoint.news.clustering.vocabulary import Claim, Word, load_vocabulary

WORD_PATTERN = re.compile(r"(?:[A-Z]\.){2,}|[^\W\d_]+|\d+(?:[.,]\d+)*")

LEAD_TOKEN_COUNT = 5
"""A headline's first tokens state the event. The rest is often the outlet's own angle."""

LocationKey = tuple[LocationKind, str]


class Terms:
    """Most headlines match no other, so whatever only a comparison needs is computed lazily."""

    def __init__(self, headline: str, language: str) -> None:
        self._vocabulary = load_vocabulary(language)
        # A routine item has no tokens, so it matches nothing.
        is_routine = self._vocabulary.routine_pattern.search(headline.lower())
        self._headline = "" if is_routine else headline
        self._mentions = find_mentions(self._headline)
        self._words = self._split_words()
        ordered_tokens = list({word.token: None for word in self._words if word.token})
        self.tokens = frozenset(ordered_tokens)
        self.lead_tokens = frozenset(ordered_tokens[:LEAD_TOKEN_COUNT])

    @cached_property
    def is_denial(self) -> bool:
        return self._vocabulary.denial_pattern.search(self._headline.lower()) is not None

    @cached_property
    def is_plain_report(self) -> bool:
        """False for a question, an explainer, and a list of several events."""
        is_explainer = self._vocabulary.commentary_pattern.search(self._headline.lower())
        return not (is_explainer or "?" in self._headline or ";" in self._headline)

    @cached_property
    def locations(self) -> set[LocationKey]:
        """Each location below the level of a country, and each country named or implied."""
        locations: set[LocationKey] = set()
        for mention in self._mentions:
            if mention.kind not in (LocationKind.COUNTRY, LocationKind.DEMONYM):
                locations.add((mention.kind, mention.name))
            if mention.country_code:
                locations.add((LocationKind.COUNTRY, mention.country_code))
        return locations

    @cached_property
    def claims(self) -> set[Claim]:
        """The sides taken: a negation, one of two opposites, or who acted on whom."""
        negated_tokens = self._find_negated_tokens()
        claims = {(token, False) for token in negated_tokens} | {
            (subject, side != (word.token in negated_tokens))
            for word in self._words
            for subject, side in word.claims
        }
        for actor, verb, target in zip(self._words, self._words[1:], self._words[2:], strict=False):
            if verb.is_directed_verb and {actor.token, target.token} <= self.entity_tokens:
                first, second = sorted([actor.token, target.token])
                claims.add((f"{verb.token}:{first}:{second}", actor.token == first))
        return {(subject, side) for subject, side in claims if (subject, not side) not in claims}

    @cached_property
    def names(self) -> list[list[str]]:
        """The tokens of each person or organisation that the headline names."""
        # Capitals identify a name only after the first word of a headline in sentence case.
        is_sentence_case = any(word.is_lowercase for word in self._words)
        tokens = [
            word.token
            if word.is_name or (word.is_capitalized and is_sentence_case and index > 0)
            else ""
            for index, word in enumerate(self._words)
        ]
        return [list(name) for is_name, name in groupby(tokens, key=bool) if is_name]

    @cached_property
    def entity_tokens(self) -> set[str]:
        """The tokens of names and locations."""
        return {mention.name for mention in self._mentions}.union(*self.names)

    def find_context(self, name: list[str]) -> tuple[str, str]:
        """Return the tokens before and after `name`. Each is empty at an end of the headline."""
        tokens = ["", *(word.token for word in self._words if word.token), ""]
        return tokens[tokens.index(name[0]) - 1], tokens[tokens.index(name[-1]) + 1]

    def get_side(self, subject: str) -> bool | None:
        """Return the side taken on `subject`. A token that is not negated is affirmed."""
        if (subject, False) in self.claims:
            return False
        return True if (subject, True) in self.claims or subject in self.tokens else None

    def _find_negated_tokens(self) -> set[str]:
        text = self._headline.lower()
        negated_tokens: set[str] = set()
        for match in self._vocabulary.negation_pattern.finditer(text):
            words = self._analyze_words(text[match.end() :])
            negated_tokens.update([word.token for word in words if word.token][:1])
        return negated_tokens

    def _split_words(self) -> list[Word]:
        """A location is one word, and the same word for each of its aliases and demonyms."""
        words: list[Word] = []
        position = 0
        for mention in self._mentions:
            words += self._analyze_words(self._headline[position : mention.start])
            words.append(Word(mention.name))
            position = mention.end
        return words + self._analyze_words(self._headline[position:])

    def _analyze_words(self, text: str) -> list[Word]:
        return list(map(self._vocabulary.analyze_word, WORD_PATTERN.findall(text)))
