"""Reduces a headline to the terms by which it is compared."""

import re
from collections import Counter
from collections.abc import Iterator
from functools import cached_property
from itertools import groupby, pairwise, permutations, product, takewhile

from tripoint.geography.gazetteer import Location, LocationKind
from tripoint.geography.mentions import find_mentions
from tripoint.news.clustering.vocabulary import Claim, Word, load_vocabulary

WORD_PATTERN = re.compile(r"(?:[A-Z]\.){2,}|[^\W\d_]+|\d+(?:[.,]\d+)*")
INTEGER_PATTERN = re.compile(r"\d+(?:,\d{3})*")
QUESTION_PATTERN = re.compile(r"\?(?!['\"’”])")

LocationKey = tuple[LocationKind, str]


def is_figure(token: str) -> bool:
    return token[0].isdigit()


class Terms:
    """Most headlines match no other, so whatever only a comparison needs is computed lazily."""

    def __init__(self, headline: str, language: str) -> None:
        self._vocabulary = load_vocabulary(language)
        self._full_text = headline.lower()
        # A routine item has no tokens, so it matches nothing.
        is_routine = self._vocabulary.routine_pattern.search(self._full_text)
        self._headline = "" if is_routine else self._vocabulary.framing_pattern.sub("", headline)
        self._mentions = find_mentions(self._headline)
        self._words = self._split_words()
        self.ordered_tokens = tuple({word.token: None for word in self._words if word.token})
        self.tokens = frozenset(self.ordered_tokens)

    @cached_property
    def is_preview(self) -> bool:
        return self._vocabulary.preview_pattern.search(self._headline.lower()) is not None

    @cached_property
    def is_tentative(self) -> bool:
        return self.is_preview or not self.tokens.isdisjoint(self._vocabulary.tentative_tokens)

    @cached_property
    def main_actions(self) -> frozenset[str]:
        """The actions before "after", "as" and the like. The rest of a headline is background."""
        other_words = takewhile(lambda word: not word.starts_clause, self._words[1:])
        clause = [*self._words[:1], *other_words]
        return self.action_tokens.intersection(word.token for word in clause) or self.action_tokens

    @cached_property
    def reaction_tokens(self) -> frozenset[str]:
        return self.main_actions & self._vocabulary.reaction_tokens

    @cached_property
    def is_denial(self) -> bool:
        return self._vocabulary.denial_pattern.search(self._headline.lower()) is not None

    @cached_property
    def is_explainer(self) -> bool:
        """True for a guide, a profile, and a question that does not end a quotation."""
        match = self._vocabulary.explainer_pattern.search(self._full_text)
        return match is not None or QUESTION_PATTERN.search(self._full_text) is not None

    @cached_property
    def is_plain_report(self) -> bool:
        is_feature = self._vocabulary.commentary_pattern.search(self._full_text)
        return not (is_feature or self.is_explainer)

    @cached_property
    def intended_actions(self) -> frozenset[str]:
        return self.main_actions & self._find_tokens_after(self._vocabulary.intention_pattern)

    @cached_property
    def completed_actions(self) -> frozenset[str]:
        """Only inflected words count, because "ban" is as often a noun as a verb."""
        inflected_tokens = {word.token for word in self._words if word.is_inflected}
        return (self.main_actions & inflected_tokens) - self.intended_actions

    @cached_property
    def locations(self) -> set[LocationKey]:
        """Each location below the level of a country, and each country named or implied."""
        locations: set[LocationKey] = set()
        for mention in self._mentions:
            if not mention.location.is_national:
                locations.add((mention.kind, mention.name))
            if mention.country_code:
                locations.add((LocationKind.COUNTRY, mention.country_code))
        return locations

    @cached_property
    def country_codes(self) -> dict[str, str]:
        """The country of each location token that has one."""
        return {item.name: item.country_code for item in self._mentions if item.country_code}

    @cached_property
    def figure_tokens(self) -> frozenset[str]:
        return frozenset(filter(is_figure, self.tokens))

    @cached_property
    def claims(self) -> dict[str, str]:
        """What is negated or speculative, which of two opposites holds, and who acted on whom."""
        negated_tokens = self._find_tokens_after(self._vocabulary.negation_pattern)
        speculative_tokens = self._find_tokens_after(self._vocabulary.speculation_pattern)
        claims = {
            *((token, "negated") for token in negated_tokens),
            *((token, "speculative") for token in speculative_tokens - negated_tokens),
            *self._list_word_claims(negated_tokens),
            *self._list_actor_claims(),
        }
        value_counts = Counter(subject for subject, _ in claims)
        return {subject: value for subject, value in claims if value_counts[subject] == 1}

    @cached_property
    def claim_subjects(self) -> frozenset[str]:
        """What the headline takes a position on. A token without a claim is affirmed."""
        return self.tokens.union(self.claims)

    @cached_property
    def outcome_tokens(self) -> frozenset[str]:
        return self.main_actions & self._vocabulary.outcome_tokens

    @cached_property
    def tolls(self) -> dict[str, int]:
        """The count next to each toll word: "kills 1,200" and "1,200 dead" give the same entry."""
        return {
            token: int(figure.replace(",", ""))
            for pair in pairwise(self.ordered_tokens)
            for token, figure in permutations(pair)
            if token in self._vocabulary.toll_tokens and INTEGER_PATTERN.fullmatch(figure)
        }

    @cached_property
    def negative_tokens(self) -> frozenset[str]:
        return self.tokens & self._vocabulary.negative_tokens

    @cached_property
    def capitalized_tokens(self) -> set[str]:
        """The tokens that can be part of a name or a location."""
        return {word.token for word in self._words if word.is_capitalized} | self.entity_tokens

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

    @cached_property
    def action_tokens(self) -> frozenset[str]:
        """The tokens that say what happened. A first word just before a name is part of it."""
        name_prefixes = {
            word.token
            for word, next_word in pairwise(self._words[:2])
            if next_word.is_capitalized and next_word.token in self.entity_tokens
        }
        return self.tokens - self.entity_tokens - name_prefixes

    def find_context(self, name: list[str]) -> tuple[str, str]:
        """Return the tokens around `name`: empty at an end of the headline, "0" for any figure."""
        tokens = self._padded_tokens
        neighbors = tokens[tokens.index(name[0]) - 1], tokens[tokens.index(name[-1]) + 1]
        before, after = ("0" if token in self.figure_tokens else token for token in neighbors)
        return before, after

    def find_location(self, token: str) -> Location | None:
        return next((item.location for item in self._mentions if item.name == token), None)

    def agrees_with(self, subject: str, value: str) -> bool:
        """An intended action agrees with a speculative one, because neither has happened."""
        is_intended = subject in self.intended_actions
        return value == self.claims.get(subject, "speculative" if is_intended else "affirmed")

    @cached_property
    def _padded_tokens(self) -> list[str]:
        return ["", *(word.token for word in self._words if word.token), ""]

    def _list_word_claims(self, negated_tokens: set[str]) -> Iterator[Claim]:
        """Apply a word to each token of its clause: in "rates cut as prices rise", prices rise."""
        for _, words in groupby(self._words, key=lambda word: word.starts_clause):
            clause = [word for word in words if word.token]
            for word in clause:
                claims = word.negated_claims if word.token in negated_tokens else word.claims
                for (subject, value), other in product(claims, clause):
                    yield f"{subject}:{other.token}", value

    def _list_actor_claims(self) -> Iterator[Claim]:
        """An ignored word ends the search for a target, because "by" would make it the actor."""
        for index, (actor, verb) in enumerate(pairwise(self._words)):
            if verb.is_directed_verb and actor.token in self.entity_tokens:
                for target in takewhile(bool, (word.token for word in self._words[index + 2 :])):
                    if target in self.entity_tokens:
                        yield ":".join([verb.token, *sorted([actor.token, target])]), actor.token

    def _find_tokens_after(self, pattern: re.Pattern[str]) -> set[str]:
        text = self._headline.lower()
        tokens: set[str] = set()
        for match in pattern.finditer(text):
            words = self._analyze_words(text[match.end() :])
            tokens.update([word.token for word in words if word.token][:1])
        return tokens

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
        words = WORD_PATTERN.findall(self._vocabulary.replace_phrases(text))
        return list(map(self._vocabulary.analyze_word, words))
