"""Measures how much of their wording headlines share, with a weight for each token."""

import math
from collections.abc import Mapping
from dataclasses import dataclass, field

from tripoint.news.clustering.terms import Terms

ENTITY_WEIGHT = 2
"""A name or a location identifies an event better than another word of the same frequency."""

POSITION_DECAY = 0.85
"""Each token counts this much of the previous one, because a headline starts with its news."""


@dataclass(frozen=True)
class Weighting:
    rarities: Mapping[str, float] = field(default_factory=dict)
    """The weight of each token. The default is 1."""
    _cosines: dict[frozenset[Terms], float] = field(default_factory=dict, init=False)

    def measure_cosine(self, left: Terms, right: Terms) -> float:
        pair = frozenset((left, right))
        if pair not in self._cosines:
            self._cosines[pair] = self._compute_cosine(left, right)
        return self._cosines[pair]

    def measure_support(self, terms: Terms, other_tokens: set[str]) -> float:
        """Return the share of `terms` that is in `other_tokens`."""
        weights = {
            token: self.rarities.get(token, 1) * POSITION_DECAY**index
            for index, token in enumerate(terms.ordered_tokens)
        }
        shared_weight = math.fsum([weights[token] for token in terms.tokens & other_tokens])
        return shared_weight and shared_weight / math.fsum(weights.values())

    def _compute_cosine(self, left: Terms, right: Terms) -> float:
        weights = {token: self.rarities.get(token, 1) for token in left.tokens | right.tokens}
        for token in left.entity_tokens | right.entity_tokens:
            weights[token] *= ENTITY_WEIGHT
        # A name is one fact however many words it has, so only its last word counts.
        weights |= {token: 0 for name in left.names + right.names for token in name[:-1]}
        shared_weight = math.fsum([weights[token] for token in left.tokens & right.tokens])
        left_weight = math.fsum([weights[token] for token in left.tokens])
        right_weight = math.fsum([weights[token] for token in right.tokens])
        return shared_weight and shared_weight / math.sqrt(left_weight * right_weight)
