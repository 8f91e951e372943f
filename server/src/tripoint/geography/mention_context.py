"""The words around each mention of a headline."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from tripoint.geography.mentions import Mention
from tripoint.geography.words import load_word_list, split_words

_MODIFIERS = load_word_list("modifiers", "directions", "site_nouns")


class MentionContext(NamedTuple):
    # The preposition or verb whose object the mention is, ignoring modifiers.
    governor: str
    # The governor with the word before it: "win over".
    governor_phrase: str
    previous_word: str
    next_word: str
    second_next_word: str
    headline_words: frozenset[str]


def list_contexts(headline: str, mentions: Sequence[Mention]) -> Iterator[MentionContext]:
    """Skip earlier mentions, so that "in" governs both names of "in Ukraine's Odesa"."""
    previous_words = ["", ""]
    start = 0
    for mention in mentions:
        previous_words += split_words(headline[start : mention.start])
        start = mention.end
        governing_words = [word for word in previous_words if word not in _MODIFIERS]
        next_words = [*split_words(headline[mention.end :]), "", ""]
        yield MentionContext(
            governor=governing_words[-1],
            governor_phrase=" ".join(governing_words[-2:]),
            previous_word=previous_words[-1],
            next_word=next_words[0],
            second_next_word=next_words[1],
            headline_words=frozenset(previous_words + next_words),
        )
