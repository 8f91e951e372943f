from dataclasses import replace

from tests.support.articles import (
    FERRY_TITLES,
    LOOSE_TITLE,
    PAYMENT_TITLES,
    RELATED_TITLE,
    build_test_article,
    build_test_articles,
    cluster_articles,
)
from tripoint.news.clustering.pipeline import build_member
from tripoint.news.clustering.sources import count_story_sources
from tripoint.news.tables import DuplicateReason


def test_later_rewording_counts_as_a_source():
    titles = [*PAYMENT_TITLES, "Wallet payments arrive in Novex Play Store"]

    [story] = cluster_articles(build_test_articles(titles))

    assert len(count_story_sources(story).independent_articles) == 4


def test_later_article_on_the_same_subject_is_listed_as_related():
    articles = build_test_articles([*PAYMENT_TITLES, RELATED_TITLE])

    [story] = cluster_articles(articles)

    assert count_story_sources(story).duplicates[articles[-1].id].reason is DuplicateReason.RELATED


def test_follow_up_on_the_next_day_is_not_counted():
    articles = build_test_articles(FERRY_TITLES, age_hours=20)

    [story] = cluster_articles([*articles, build_test_article(LOOSE_TITLE)])

    assert count_story_sources(story).independent_articles == articles


def test_stored_article_without_tokens_is_not_counted():
    [story] = cluster_articles(build_test_articles(FERRY_TITLES))
    member = build_member(build_test_article("Shocking footage of the moment"), "en")

    source_count = count_story_sources(replace(story, members=[*story.members, member]))

    assert source_count.independent_articles == story.articles
