from dataclasses import replace

import pytest

from tests.support.articles import (
    FERRY_TITLES,
    NOW,
    PAYMENT_TITLES,
    RELATED_TITLE,
    build_test_article,
    build_test_articles,
    cluster_articles,
)
from tripoint.news.clustering.representative import choose_headline

ANNOUNCEMENT_TITLE = "Norway set to close northern border crossing"
COMPLETION_TITLE = "Norway closes northern border crossing"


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


@pytest.mark.parametrize(
    ("report_count", "expected_headline"), [(1, ANNOUNCEMENT_TITLE), (2, COMPLETION_TITLE)]
)
def test_announcement_is_replaced_once_two_sources_report_it_done(report_count, expected_headline):
    announcements = build_test_articles([ANNOUNCEMENT_TITLE] * 3, age_hours=20)
    reports = build_test_articles([COMPLETION_TITLE] * report_count)

    [story] = cluster_articles([*announcements, *reports])

    assert choose_headline(story) == expected_headline


def test_related_articles_never_supply_the_headline():
    related_titles = [
        f"{RELATED_TITLE} {ending}" for ending in ("soon", "abroad", "free", "early", "")
    ]

    [story] = cluster_articles(build_test_articles(PAYMENT_TITLES + related_titles))

    assert choose_headline(story) in PAYMENT_TITLES


def test_shows_a_higher_toll_from_the_next_day():
    articles = build_test_articles(FERRY_TITLES, age_hours=23)
    update = build_test_article("1,200 dead in Lombok ferry sinking as divers reach wreck")

    [story] = cluster_articles([*articles, update])

    assert choose_headline(story) == update.title
