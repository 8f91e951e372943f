"""A gazetteer name in a headline, with access to the tokens around it."""

from typing import NamedTuple

from tripoint.geography.gazetteer import Location

# Title case leaves short function words in lower case.
MAX_FUNCTION_WORD_LENGTH = 4


class NameMatch(NamedTuple):
    """A gazetteer name that spans tokens[start_index:end_index] of `headline`."""

    key: str
    locations: list[Location]
    headline: str
    tokens: list[str]
    start_index: int
    end_index: int

    def get_previous_token(self, distance: int = 1) -> str:
        index = self.start_index - distance
        return self.tokens[index] if index >= 0 else ""

    def get_next_token(self, distance: int = 1) -> str:
        index = self.end_index + distance - 1
        return self.tokens[index] if index < len(self.tokens) else ""

    def has_space_before(self) -> bool:
        """Return whether a single space, not a hyphen or a quote, follows the previous token."""
        return f"{self.get_previous_token()} {self.tokens[self.start_index]}" in self.headline

    def has_space_after(self) -> bool:
        """Return whether a single space, not a hyphen or a quote, precedes the next token."""
        return f"{self.tokens[self.end_index - 1]} {self.get_next_token()}" in self.headline

    def is_in_title_case(self) -> bool:
        """Return whether capitals carry no information, because every long word has one."""
        long_words = [token for token in self.tokens[1:] if len(token) > MAX_FUNCTION_WORD_LENGTH]
        return len(long_words) > 1 and not any(word.islower() for word in long_words)
