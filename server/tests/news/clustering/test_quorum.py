import pytest

from tests.support.articles import (
    FERRY_TITLES,
    build_test_article,
    build_test_articles,
    cluster_articles,
    list_busy_stories,
)
from tripoint.news.clustering.pipeline import merge_clusters

FOLLOW_UP_TITLES = [
    "Harbour inspectors suspended after Lombok ferry sinking",
    "Harbour inspectors suspended following ferry sinking off Lombok",
    "Harbour inspectors face suspension after ferry sinks off Lombok",
]


@pytest.mark.parametrize(
    ("earlier_title", "report_title"),
    [
        ("Chile senate to vote on pension bill", "Chile senate passes pension bill"),
        ("Norway expected to raise interest rates", "Norway raises interest rates"),
        ("Novex considers buying Zentra battery unit", "Novex buys Zentra battery unit"),
        ("Norway plans ban on petrol cars", "Norway bans petrol cars"),
        ("Iran threatens to close shipping lane", "Iran closes shipping lane"),
        ("Arden to meet Bell to discuss trade", "Arden meets Bell to discuss trade"),
        ("Arden asks court to block deportation", "Court blocks Arden deportation"),
        ("Singer Ola Brenk in hospital after car crash", "Singer Ola Brenk dies after car crash"),
    ],
)
def test_headline_from_before_the_event_does_not_confirm_it(earlier_title, report_title):
    earlier_article = build_test_article(earlier_title, age_hours=1)

    assert list_busy_stories([earlier_article, *build_test_articles([report_title] * 2)]) == []


def test_three_announcements_of_one_future_event_verify():
    titles = [
        "Arden to meet Bell in Oslo",
        "Arden and Bell will meet in Oslo",
        "Bell to meet Arden in Oslo",
    ]

    assert len(list_busy_stories(build_test_articles(titles))) == 1


@pytest.mark.parametrize(
    "title",
    [
        "Will Norway ban petrol cars?",
        "Why Norway is banning petrol cars",
        "Norway’s petrol car ban, explained",
    ],
)
def test_question_or_explainer_does_not_confirm_the_event(title):
    articles = build_test_articles(["Norway bans petrol cars", "Norway bans petrol cars", title])

    assert not any(cluster.is_verified for cluster in cluster_articles(articles))


def test_reaction_does_not_confirm_the_event():
    reports = build_test_articles(["Bomb kills 12 at Quetta market"] * 2, age_hours=3)
    reaction = build_test_article("Pope condemns violence after Quetta market bomb")

    assert list_busy_stories([*reports, reaction]) == []


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("Heat sign veteran guard", "Jazz sign veteran guard"),
        ("Target cuts 900 office jobs", "Boots cuts 900 office jobs"),
        ("Strong earthquake hits northern Japan", "Strong earthquake hits southern Japan"),
    ],
)
def test_template_with_another_ordinary_word_does_not_corroborate(title, other_title):
    assert list_busy_stories(build_test_articles([title, title, other_title])) == []


def test_closer_report_replaces_a_weak_verifying_source():
    weak_article = build_test_article("Lombok ferry sinks in storm, killing tourists", age_hours=12)
    reports = build_test_articles(FERRY_TITLES)

    [before] = list_busy_stories([weak_article, *reports[:2]])
    [after] = list_busy_stories([weak_article, *reports])

    assert weak_article in before.articles
    assert after.articles == reports


def test_closer_report_does_not_replace_a_firm_quorum():
    reports = build_test_articles(FERRY_TITLES, age_hours=1)

    [story] = list_busy_stories([*reports, *build_test_articles([FERRY_TITLES[0]] * 3)])

    assert story.quorum_ids == {article.id for article in reports}


def test_earlier_report_that_is_fetched_late_joins_the_quorum():
    first_report = build_test_article(age_hours=1)

    [story] = list_busy_stories([*build_test_articles(FERRY_TITLES), first_report])

    assert first_report.id in story.quorum_ids


def test_merged_story_keeps_the_earlier_quorum():
    [earlier] = cluster_articles(build_test_articles(FERRY_TITLES, age_hours=2))
    [larger] = cluster_articles(build_test_articles(FERRY_TITLES * 2))

    assert merge_clusters(larger, earlier).quorum_ids == earlier.quorum_ids


def test_many_reprints_do_not_hide_the_first_source():
    first_report = build_test_article(FERRY_TITLES[0])
    reprints = build_test_articles([FERRY_TITLES[1]] * 30, wire_agency="AFP")

    stories = list_busy_stories([first_report, *reprints, build_test_article(FERRY_TITLES[2])])

    assert len(stories) == 1


def test_story_starts_with_the_earliest_of_many_reprints():
    reprints = [
        build_test_article(wire_agency="AFP", age_hours=minutes / 60)
        for minutes in range(30, 0, -1)
    ]

    [story] = list_busy_stories([*reprints, *build_test_articles(FERRY_TITLES[1:])])

    assert story.articles[0] == reprints[0]


def test_later_development_becomes_its_own_story():
    reports = build_test_articles(FERRY_TITLES, age_hours=22)
    follow_ups = build_test_articles(FOLLOW_UP_TITLES)

    stories = list_busy_stories([*reports, *follow_ups])

    assert [story.articles for story in stories] == [reports, follow_ups]
