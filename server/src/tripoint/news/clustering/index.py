"""The inverted index of one language's recent stories."""

import math
from collections.abc import Iterable
from datetime import datetime
from heapq import heappop, heappush
from uuid import UUID

from tripoint.news.articles import Article
from tripoint.news.clustering.cluster import Cluster

MIN_CORPUS_SIZE = 1000
"""Keeps the weights of a nearly empty index in the range that the thresholds assume."""


class StoryIndex:
    def __init__(self, language: str) -> None:
        self.language = language
        self.clusters: dict[UUID, Cluster] = {}
        self._clusters_by_article_id: dict[UUID, Cluster] = {}
        self._clusters_by_url: dict[str, Cluster] = {}
        self._clusters_by_token: dict[str, set[Cluster]] = {}
        self._document_frequencies: dict[str, int] = {}
        self._eviction_queue: list[tuple[datetime, str]] = []

    def add_cluster(self, cluster: Cluster) -> None:
        self.clusters[cluster.id] = cluster
        heappush(self._eviction_queue, (cluster.last_seen, cluster.articles[0].url))
        for article in cluster.articles:
            self._clusters_by_article_id[article.id] = self._clusters_by_url[article.url] = cluster
        for token, count in cluster.token_counts.items():
            self._clusters_by_token.setdefault(token, set()).add(cluster)
            self._document_frequencies[token] = self._document_frequencies.get(token, 0) + count

    def remove_cluster(self, cluster: Cluster) -> None:
        del self.clusters[cluster.id]
        for article in cluster.articles:
            del self._clusters_by_article_id[article.id], self._clusters_by_url[article.url]
        for token, count in cluster.token_counts.items():
            self._clusters_by_token[token].remove(cluster)
            self._document_frequencies[token] -= count
            if not self._document_frequencies[token]:
                del self._clusters_by_token[token], self._document_frequencies[token]

    def evict_clusters(self, cutoff: datetime) -> list[Cluster]:
        """Remove and return the clusters that have no article after `cutoff`."""
        evicted: list[Cluster] = []
        while self._eviction_queue and self._eviction_queue[0][0] <= cutoff:
            _, url = heappop(self._eviction_queue)
            # An entry is outdated if its cluster has since been replaced or removed.
            cluster = self._clusters_by_url.get(url)
            if cluster and cluster.last_seen <= cutoff:
                self.remove_cluster(cluster)
                evicted.append(cluster)
        return evicted

    def find_cluster(self, article: Article) -> Cluster | None:
        """Return the cluster that has an article with the id or the URL of `article`."""
        cluster = self._clusters_by_article_id.get(article.id)
        return cluster or self._clusters_by_url.get(article.url)

    def find_candidates(self, tokens: Iterable[str], min_shared_count: int) -> set[Cluster]:
        """Return the clusters that have at least `min_shared_count` of `tokens`."""
        postings = sorted(filter(None, map(self._clusters_by_token.get, tokens)), key=len)
        # Entry n holds the clusters that are in more than n of the postings so far.
        matches: list[set[Cluster]] = [set() for _ in range(min_shared_count)]
        for position, posting in enumerate(postings):
            for count in reversed(range(1, min_shared_count)):
                matches[count] |= matches[count - 1] & posting
            # The longest postings cannot reach `min_shared_count` alone, so they add no candidate.
            if len(postings) - position >= min_shared_count:
                matches[0] |= posting
        return matches[-1]

    def compute_idf(self, tokens: Iterable[str]) -> dict[str, float]:
        """Return the inverse document frequency of each token among the indexed articles."""
        corpus_size = max(len(self._clusters_by_url), MIN_CORPUS_SIZE)
        get_frequency = self._document_frequencies.get
        return {token: math.log1p(corpus_size / (get_frequency(token, 0) + 1)) for token in tokens}

    def compute_rarities(self, tokens: Iterable[str]) -> dict[str, float]:
        """Like IDF, but counts stories, so that wide coverage does not devalue an event's words."""
        get_clusters = self._clusters_by_token.get
        return {
            token: math.log1p(MIN_CORPUS_SIZE / (len(get_clusters(token, ())) or 1))
            for token in tokens
        }
