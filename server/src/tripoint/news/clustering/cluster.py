"""The in-memory form of a story."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain
from uuid import UUID

from tripoint.news.articles import Article
from tripoint.news.clustering.terms import Terms


@dataclass(frozen=True, slots=True)
class Member:
    article: Article
    terms: Terms


class Cluster:
    """Immutable. A story that changes is replaced in the index under the same id."""

    def __init__(
        self, story_id: UUID, members: Sequence[Member], merged_ids: Sequence[UUID] = ()
    ) -> None:
        self.id = story_id
        self.members = members
        self.merged_ids = merged_ids
        self.articles = [member.article for member in members]
        self.first_seen = min(article.published_at for article in self.articles)
        self.last_seen = max(article.published_at for article in self.articles)
        self.token_counts = Counter(chain.from_iterable(member.terms.tokens for member in members))
