from datetime import timedelta

import pytest

from tests.support.articles import NOW, build_test_article
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.pipeline import ingest_articles


@pytest.mark.parametrize(("cutoff", "expected_count"), [(NOW - timedelta(hours=1), 0), (NOW, 1)])
def test_story_is_evicted_by_the_time_of_its_latest_article(cutoff, expected_count):
    index = StoryIndex("en")
    ingest_articles(index, [build_test_article(age_hours=2), build_test_article()], NOW)

    assert len(index.evict_clusters(cutoff)) == expected_count
