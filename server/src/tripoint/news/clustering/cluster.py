"""The in-memory form of a story."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from itertools import chain
from uuid import UUID

from tripoint.news.articles import Article
from tripoint.news.clustering.terms import Terms

COMMENTARY_SECTION_PATTERN = re.compile(r"/(?:opinions?|comment\w*|editorials?|live|liveblog)/")


@dataclass(frozen=True, eq=False)
class Member:
    article: Article
    terms: Terms

    @cached_property
    def is_commentary(self) -> bool:
        """A column or a live page follows a topic, however plain its headline is."""
        return COMMENTARY_SECTION_PATTERN.search(self.article.url) is not None

    @property
    def is_plain_report(self) -> bool:
        return self.terms.is_plain_report and not self.is_commentary


@dataclass(eq=False, slots=True)
class Cluster:
    """Never modified. A story that changes is replaced in the index under the same id."""

    id: UUID
    members: Sequence[Member]
    merged_ids: Sequence[UUID] = ()
    quorum_ids: frozenset[UUID] = frozenset()
    """The articles that verified the story. Empty while it is pending."""

    articles: list[Article] = field(init=False)
    first_seen: datetime = field(init=False)
    last_seen: datetime = field(init=False)
    token_counts: dict[str, int] = field(init=False)

    def __post_init__(self) -> None:
        self.articles = [member.article for member in self.members]
        times = [article.published_at for article in self.articles]
        self.first_seen, self.last_seen = min(times), max(times)
        token_sets = [member.terms.tokens for member in self.members]
        # Unlike a Counter, a dict of strings is skipped by the garbage collector.
        self.token_counts = dict(Counter(chain.from_iterable(token_sets)))

    @property
    def is_verified(self) -> bool:
        return bool(self.quorum_ids)

    @property
    def quorum(self) -> list[Member]:
        return [member for member in self.members if member.article.id in self.quorum_ids]
