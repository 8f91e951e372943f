from dataclasses import replace
from datetime import timedelta
from itertools import combinations

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.articles import FERRY_TITLES, NOW, build_test_article
from tripoint.news.clustering.index import StoryIndex
from tripoint.news.clustering.pipeline import ingest_articles
from tripoint.news.story_rows import build_story_rows
from tripoint.news.tables import StoryStatus

TITLES = st.sampled_from(
    [
        *FERRY_TITLES,
        "Ferry sinks off Lombok in a storm and kills 4 on board",
        "Operator denies ferry sank off Lombok",
        "Rebels accept ceasefire proposal",
    ]
)
ARTICLES = st.lists(
    st.builds(
        build_test_article,
        TITLES,
        age_hours=st.integers(0, 47),
        owner_group=st.sampled_from("abcde"),
        wire_agency=st.sampled_from([None, None, None, "AFP"]),
        summary=st.sampled_from(["", "", "The crew raised the alarm."]),
    ),
    min_size=3,
    max_size=14,
)
seeded = settings(derandomize=True, database=None, deadline=None, max_examples=100)


def are_independent_within_a_day(left, right):
    has_same_summary = left.summary and left.summary == right.summary
    is_reprint = left.title == right.title and (len(left.title.split()) >= 10 or has_same_summary)
    return (
        left.owner_group != right.owner_group
        and not (left.wire_agency and left.wire_agency == right.wire_agency)
        and not is_reprint
        and abs(left.published_at - right.published_at) <= timedelta(hours=24)
    )


@seeded
@given(ARTICLES, st.lists(TITLES, max_size=4))
def test_no_story_verifies_without_three_independent_sources(articles, new_titles):
    retitled = [
        replace(item, title=title) for item, title in zip(articles, new_titles, strict=False)
    ]
    index = StoryIndex("en")

    ingest_articles(index, articles + retitled, NOW)

    for cluster in index.clusters.values():
        if build_story_rows(cluster, "en").story["status"] is StoryStatus.VERIFIED:
            assert any(
                all(are_independent_within_a_day(*pair) for pair in combinations(triple, 2))
                for triple in combinations(cluster.articles, 3)
            )


@seeded
@given(ARTICLES)
def test_ingesting_the_same_articles_again_changes_nothing(articles):
    index = StoryIndex("en")
    ingest_articles(index, articles, NOW)
    clusters = dict(index.clusters)

    assert ingest_articles(index, articles, NOW) == set()
    assert index.clusters == clusters


@seeded
@given(ARTICLES)
def test_every_article_is_in_exactly_one_story(articles):
    index = StoryIndex("en")

    ingest_articles(index, articles, NOW)

    indexed_ids = [item.id for cluster in index.clusters.values() for item in cluster.articles]
    assert sorted(indexed_ids) == sorted(article.id for article in articles)
