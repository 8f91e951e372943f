"""Longest-match lookup of phrases in a list of tokens."""

from collections.abc import Iterable, Iterator, Mapping
from typing import Generic, TypeVar

from tripoint.geography.words import normalize_word

Value = TypeVar("Value")


class PhraseIndex(Generic[Value]):
    def __init__(self, values_by_key: Mapping[str, Value]) -> None:
        """Index phrases whose keys come from `words.build_key`."""
        self.values_by_key = values_by_key
        self._max_word_counts: dict[str, int] = {}
        for key in values_by_key:
            words = key.split(" ")
            previous_count = self._max_word_counts.get(words[0], 0)
            self._max_word_counts[words[0]] = max(len(words), previous_count)

    def find_phrases(
        self, tokens: list[str], start_indexes: Iterable[int]
    ) -> Iterator[tuple[str, int, int]]:
        """Yield (key, start index, end index) of each longest phrase, without overlaps."""
        next_index = 0
        for start_index in start_indexes:
            max_word_count = self._max_word_counts.get(normalize_word(tokens[start_index]))
            if max_word_count is None or start_index < next_index:
                continue
            for end_index in range(min(start_index + max_word_count, len(tokens)), start_index, -1):
                key = " ".join(map(normalize_word, tokens[start_index:end_index]))
                if key in self.values_by_key:
                    yield key, start_index, end_index
                    next_index = end_index
                    break
