"""Maps the words of one language to tokens, with the word lists in data/vocabulary."""

import re
import tomllib
from collections import defaultdict
from dataclasses import dataclass
from functools import cache, lru_cache
from importlib.resources import files

import simplemma
from pydantic import BaseModel
from Stemmer import Stemmer

from tripoint.geography.words import is_common_word, normalize_word

VOCABULARY_DIRECTORY = files("tripoint.news") / "data" / "vocabulary"
MAX_CACHED_WORD_COUNT = 100_000
NO_MATCH_PATTERN = "(?!)"

Claim = tuple[str, str]
"""A subject and its value. Two headlines conflict if they give one subject different values."""


class WordLists(BaseModel, extra="forbid"):
    ignored_words: str
    clause_words: str = ""
    phrases: dict[str, str] = {}
    spellings: dict[str, str] = {}
    synonyms: list[str] = []
    opposites: list[list[str]]
    exclusive_words: list[str] = []
    directed_verbs: str = ""
    outcome_words: str = ""
    toll_words: str = ""
    reaction_words: str = ""
    tentative_words: str = ""
    negative_words: str = ""
    ambiguous_names: str = ""
    capitalized_words: str = ""
    framing_patterns: list[str] = []
    negation_patterns: list[str]
    speculation_patterns: list[str]
    denial_patterns: list[str]
    explainer_patterns: list[str]
    commentary_patterns: list[str] = []
    intention_patterns: list[str] = []
    preview_patterns: list[str]
    routine_patterns: list[str]


@dataclass(frozen=True, slots=True)
class Word:
    token: str
    """Empty for a word that says nothing about the event."""
    claims: tuple[Claim, ...] = ()
    negated_claims: tuple[Claim, ...] = ()
    is_directed_verb: bool = False
    starts_clause: bool = False
    is_inflected: bool = False
    is_lowercase: bool = False
    is_capitalized: bool = False
    is_name: bool = False
    """True if the word is a name wherever it stands in a headline."""


class Vocabulary:
    def __init__(self, language: str, lists: WordLists) -> None:
        self._language = language
        self._spellings = lists.spellings
        self._ignored_lemmas = set(map(self._find_lemma, lists.ignored_words.split()))
        self._directed_stems = set(self._list_stems(lists.directed_verbs))
        self._clause_words = set(lists.clause_words.split())
        self._ambiguous_names = set(lists.ambiguous_names.split())
        self._capitalized_words = set(lists.capitalized_words.split())
        self._synonyms = {
            stem: stems[0] for stems in map(self._list_stems, lists.synonyms) for stem in stems
        }
        self.outcome_tokens = set(self._list_tokens(lists.outcome_words))
        self.toll_tokens = set(self._list_tokens(lists.toll_words))
        self.reaction_tokens = set(self._list_tokens(lists.reaction_words))
        self.tentative_tokens = set(self._list_tokens(lists.tentative_words))
        self.negative_tokens = set(self._list_tokens(lists.negative_words))
        self._claims: dict[str, list[Claim]] = defaultdict(list)
        self._negated_claims: dict[str, list[Claim]] = defaultdict(list)
        self._index_claims(lists)
        self._any_phrase_pattern = compile_alternatives(list(lists.phrases.values()))
        self._phrase_pattern = compile_alternatives(
            [f"(?P<{word}>(?i:{pattern}))" for word, pattern in lists.phrases.items()]
        )
        self.framing_pattern = re.compile("|".join(lists.framing_patterns), re.IGNORECASE)
        self.negation_pattern = compile_alternatives(lists.negation_patterns)
        self.speculation_pattern = compile_alternatives(lists.speculation_patterns)
        self.denial_pattern = compile_alternatives(lists.denial_patterns)
        self.explainer_pattern = compile_alternatives(lists.explainer_patterns)
        self.intention_pattern = compile_alternatives(lists.intention_patterns)
        self.commentary_pattern = compile_alternatives(lists.commentary_patterns)
        self.preview_pattern = compile_alternatives(lists.preview_patterns)
        self.routine_pattern = compile_alternatives(lists.routine_patterns)
        self.analyze_word = lru_cache(maxsize=MAX_CACHED_WORD_COUNT)(self._analyze_word)

    def replace_phrases(self, text: str) -> str:
        """Replace each phrase with its one-word equivalent: "turns down" gives "reject"."""
        # Most headlines have no phrase, and a search without groups is several times faster.
        if not self._any_phrase_pattern.search(text.lower()):
            return text
        return self._phrase_pattern.sub(get_phrase_word, text)

    def _index_claims(self, lists: WordLists) -> None:
        for index, sides in enumerate(lists.opposites):
            for side in sides:
                opposite_side = next(other for other in sides if other != side)
                for stem in self._list_stems(side):
                    self._claims[stem].append((f"opposites:{index}", side))
                    self._negated_claims[stem].append((f"opposites:{index}", opposite_side))
        for index, words in enumerate(lists.exclusive_words):
            for token in self._list_tokens(words):
                stems = {stem for stem, synonym in self._synonyms.items() if synonym == token}
                for stem in stems | {token}:
                    self._claims[stem].append((f"exclusive:{index}", token))

    def _analyze_word(self, text: str) -> Word:
        # The points of an initialism are optional, unlike a decimal point.
        word = text if text[0].isdigit() else text.replace(".", "").lower()
        if self._find_lemma(word) in self._ignored_lemmas:
            return Word("", starts_clause=word in self._clause_words)
        stem = self._find_stem(word)
        is_capitalized = text[0].isupper() and word not in self._capitalized_words
        can_be_name = word in self._ambiguous_names or not is_common_word(word, self._language)
        token = self._synonyms.get(stem, stem)
        return Word(
            token=token,
            claims=tuple(self._claims.get(stem, ())),
            negated_claims=tuple(self._negated_claims.get(stem, ())),
            is_directed_verb=stem in self._directed_stems,
            is_inflected=word != self._find_lemma(word),
            is_lowercase=text.islower(),
            is_capitalized=is_capitalized,
            is_name=is_capitalized and can_be_name,
        )

    def _find_lemma(self, word: str) -> str:
        return simplemma.lemmatize(word, self._language).lower()

    def _find_stem(self, word: str) -> str:
        """The lemma joins "struck" to "strike", and its stem "evacuation" to "evacuate"."""
        lemma = normalize_word(self._find_lemma(word))
        for spelling, pattern in self._spellings.items():
            lemma = re.sub(pattern, spelling, lemma)
        # A Stemmer is not thread-safe, so none is shared.
        return str(Stemmer(self._language, 0).stemWord(lemma))

    def _list_stems(self, words: str) -> list[str]:
        return [self._find_stem(word) for word in words.split()]

    def _list_tokens(self, words: str) -> list[str]:
        return [self._synonyms.get(stem, stem) for stem in self._list_stems(words)]


def get_phrase_word(match: re.Match[str]) -> str:
    """Keep an initial capital, because one lower-case word makes a headline sentence case."""
    word = match.lastgroup or ""
    return word.capitalize() if match[0][:1].isupper() else word


def compile_alternatives(patterns: list[str]) -> re.Pattern[str]:
    """Return a pattern that matches any of `patterns` as whole words of lower-case text."""
    return re.compile(rf"\b(?:{'|'.join(patterns) or NO_MATCH_PATTERN})\b")


def list_supported_languages() -> list[str]:
    return sorted(file.name.removesuffix(".toml") for file in VOCABULARY_DIRECTORY.iterdir())


@cache
def load_vocabulary(language: str) -> Vocabulary:
    text = (VOCABULARY_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8")
    return Vocabulary(language, WordLists.model_validate(tomllib.loads(text)))
