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

Claim = tuple[str, bool]
"""A subject and the side that a headline takes on it."""


class WordLists(BaseModel, extra="forbid"):
    ignored_words: str
    synonyms: list[str] = []
    opposites: list[tuple[str, str]]
    negations: str
    denials: str
    routine_patterns: list[str]


@dataclass(frozen=True, slots=True)
class Word:
    token: str
    """Empty for a word that says nothing about the event."""
    claims: tuple[Claim, ...] = ()
    is_negation: bool = False
    is_denial: bool = False
    is_capitalized: bool = False
    is_common: bool = True
    """Whether the dictionary has the word in lower case."""


class Vocabulary:
    def __init__(self, language: str, lists: WordLists) -> None:
        self._language = language
        self._ignored_lemmas = set(map(self._find_lemma, lists.ignored_words.split()))
        self._negations = set(map(normalize_word, lists.negations.split()))
        self._denial_stems = set(self._list_stems(lists.denials))
        self._synonyms = {
            stem: stems[0] for stems in map(self._list_stems, lists.synonyms) for stem in stems
        }
        self._claims: dict[str, set[Claim]] = {}
        for index, sides in enumerate(lists.opposites):
            for side, words in zip((True, False), sides, strict=True):
                for stem in self._list_stems(words):
                    self._claims.setdefault(stem, set()).add((f"opposite:{index}", side))
        self.routine_pattern = re.compile(rf"\b(?:{'|'.join(lists.routine_patterns)})\b")
        self.analyze_word = lru_cache(maxsize=100_000)(self._analyze_word)

    def _analyze_word(self, text: str) -> Word:
        if normalize_word(text) in self._negations:
            return Word("", is_negation=True)
        if self._find_lemma(text) in self._ignored_lemmas:
            return Word("")
        stem = self._find_stem(text)
        return Word(
            token=self._synonyms.get(stem, stem),
            claims=tuple(self._claims.get(stem, ())),
            is_denial=stem in self._denial_stems,
            is_capitalized=text[0].isupper(),
            is_common=self._is_common_word(text.lower()),
        )

    def _is_common_word(self, text: str) -> bool:
        is_known = simplemma.is_known(text, self._language)
        return is_known and simplemma.lemmatize(text, self._language).islower()

    def _find_lemma(self, text: str) -> str:
        return simplemma.lemmatize(text.lower(), self._language).lower()

    def _find_stem(self, text: str) -> str:
        """The lemma joins "struck" to "strike", and its stem "evacuation" to "evacuate"."""
        # A Stemmer is not thread-safe, so none is shared.
        return normalize_word(Stemmer(self._language, 0).stemWord(self._find_lemma(text)))

    def _list_stems(self, words: str) -> list[str]:
        return [self._find_stem(word) for word in words.split()]


def list_supported_languages() -> list[str]:
    return sorted(file.name.removesuffix(".toml") for file in VOCABULARY_DIRECTORY.iterdir())


@cache
def load_vocabulary(language: str) -> Vocabulary:
    text = (VOCABULARY_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8")
    return Vocabulary(language, WordLists.model_validate(tomllib.loads(text)))
