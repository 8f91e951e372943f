from dataclasses import replace

import pytest

from tests.support.articles import (
    FERRY_TITLES,
    NOW,
    build_test_article,
    build_test_articles,
    cluster_articles,
)
from tripoint.news.clustering.representative import choose_headline


def test_prefers_the_latest_figure():
    articles = build_test_articles(FERRY_TITLES, age_hours=2)
    update = replace(articles[0], title="Ferry sinking kills 9 off Lombok", published_at=NOW)

    [story] = cluster_articles([*articles, update])

    assert choose_headline(story) == update.title


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "Lombok ferry sinking: grieving relatives blame operator for overloading"},
        {"title": "Why did the deadly Lombok ferry sink?"},
        {"title": "Deadly ferry sinking off Lombok", "is_state_owned": True},
    ],
    ids=["side angle", "question", "state-owned"],
)
def test_ignores_a_later_headline_that_is_less_representative(fields):
    articles = build_test_articles(FERRY_TITLES, age_hours=2)

    [story] = cluster_articles([*articles, build_test_article(**fields)])

    assert choose_headline(story) in FERRY_TITLES
