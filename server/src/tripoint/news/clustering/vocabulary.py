"""Maps the words of one language to tokens, with the word lists in data/vocabulary."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache, lru_cache
from importlib.resources import files

import simplemma
from pydantic import BaseModel
from Stemmer import Stemmer

from tripoint.geography.words import normalize_word

VOCABULARY_DIRECTORY = files("tripoint.news") / "data" / "vocabulary"
MAX_CACHED_WORD_COUNT = 100_000

Claim = tuple[str, bool]
"""A subject and the side that a headline takes on it."""


class WordLists(BaseModel, extra="forbid"):
    ignored_words: str
    synonyms: list[str] = []
    opposites: list[tuple[str, str]]
    directed_verbs: str = ""
    ambiguous_names: str = ""
    capitalized_words: str = ""
    negation_patterns: list[str]
    denial_patterns: list[str]
    commentary_patterns: list[str]
    routine_patterns: list[str]


@dataclass(frozen=True, slots=True)
class Word:
    token: str
    """Empty for a word that says nothing about the event."""
    claims: tuple[Claim, ...] = ()
    is_directed_verb: bool = False
    is_lowercase: bool = False
    is_capitalized: bool = False
    is_name: bool = False
    """True if the word is a name wherever it stands in a headline."""


class Vocabulary:
    def __init__(self, language: str, lists: WordLists) -> None:
        self._language = language
        self._ignored_lemmas = set(map(self._find_lemma, lists.ignored_words.split()))
        self._directed_stems = set(self._list_stems(lists.directed_verbs))
        self._ambiguous_names = set(lists.ambiguous_names.split())
        self._capitalized_words = set(lists.capitalized_words.split())
        self._synonyms = {
            stem: stems[0] for stems in map(self._list_stems, lists.synonyms) for stem in stems
        }
        self._claims: dict[str, set[Claim]] = {}
        for index, sides in enumerate(lists.opposites):
            for side, words in zip((True, False), sides, strict=True):
                for stem in self._list_stems(words):
                    self._claims.setdefault(stem, set()).add((f"opposites:{index}", side))
        self.negation_pattern = compile_alternatives(lists.negation_patterns)
        self.denial_pattern = compile_alternatives(lists.denial_patterns)
        self.commentary_pattern = compile_alternatives(lists.commentary_patterns)
        self.routine_pattern = compile_alternatives(lists.routine_patterns)
        self.analyze_word = lru_cache(maxsize=MAX_CACHED_WORD_COUNT)(self._analyze_word)

    def _analyze_word(self, text: str) -> Word:
        # The points of an initialism are optional, unlike a decimal point.
        word = text if text[0].isdigit() else text.replace(".", "").lower()
        if self._find_lemma(word) in self._ignored_lemmas:
            return Word("")
        stem = self._find_stem(word)
        is_capitalized = text[0].isupper() and word not in self._capitalized_words
        return Word(
            token=self._synonyms.get(stem, stem),
            claims=tuple(self._claims.get(stem, ())),
            is_directed_verb=stem in self._directed_stems,
            is_lowercase=text.islower(),
            is_capitalized=is_capitalized,
            is_name=is_capitalized and not self._is_common_word(word),
        )

    def _is_common_word(self, word: str) -> bool:
        return (
            word not in self._ambiguous_names
            and simplemma.is_known(word, self._language)
            and simplemma.lemmatize(word, self._language).islower()
        )

    def _find_lemma(self, word: str) -> str:
        return simplemma.lemmatize(word, self._language).lower()

    def _find_stem(self, word: str) -> str:
        """The lemma joins "struck" to "strike", and its stem "evacuation" to "evacuate"."""
        # A Stemmer is not thread-safe, so none is shared.
        return normalize_word(Stemmer(self._language, 0).stemWord(self._find_lemma(word)))

    def _list_stems(self, words: str) -> list[str]:
        return [self._find_stem(word) for word in words.split()]


def compile_alternatives(patterns: list[str]) -> re.Pattern[str]:
    """Return a pattern that matches any of `patterns` as whole words of lower-case text."""
    return re.compile(rf"\b(?:{'|'.join(patterns)})\b")


def list_supported_languages() -> list[str]:
    return sorted(file.name.removesuffix(".toml") for file in VOCABULARY_DIRECTORY.iterdir())


@cache
def load_vocabulary(language: str) -> Vocabulary:
    text = (VOCABULARY_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8")
    return Vocabulary(language, WordLists.model_validate(tomllib.loads(text)))
