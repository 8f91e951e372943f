from dataclasses import replace

import pytest

from tests.support.articles import (
    FERRY_TITLES,
    LOOSE_TITLE,
    build_test_article,
    build_test_articles,
    cluster_articles,
    list_busy_stories,
)


def list_verified(articles):
    return [cluster for cluster in cluster_articles(articles) if cluster.is_verified]


def test_three_independent_rewordings_verify():
    assert len(list_verified(build_test_articles(FERRY_TITLES))) == 1


def test_three_unrelated_outlets_with_one_short_headline_verify():
    assert len(list_verified(build_test_articles([FERRY_TITLES[0]] * 3))) == 1


def test_three_outlets_of_one_owner_stay_pending():
    assert list_verified(build_test_articles(FERRY_TITLES, owner_group="meridian")) == []


def test_two_wire_reprints_and_one_own_report_stay_pending():
    reprints = build_test_articles(FERRY_TITLES[:2], wire_agency="AFP")

    assert list_verified([*reprints, build_test_article(FERRY_TITLES[2])]) == []


def test_five_copies_of_a_long_headline_stay_pending():
    title = "Rescuers search through the night after crowded ferry sinks off Lombok in storm"

    assert list_verified(build_test_articles([title] * 5)) == []


def test_three_sources_spread_over_more_than_24_hours_stay_pending():
    assert list_verified([build_test_article(age_hours=hours) for hours in (30, 15, 0)]) == []


def test_chain_of_headlines_on_two_events_stays_pending():
    titles = [
        "Dockworkers march over pensions",
        "Storm floods harbour warehouses",
        "Dockworkers march over pensions as storm floods harbour warehouses",
    ]

    assert list_verified(build_test_articles(titles)) == []


def test_headlines_that_overlap_only_in_their_leads_stay_pending():
    titles = [
        "Lombok ferry sinks, stranding tourists, traders and crew",
        "Lombok ferry sinks during monsoon squall near coral reef",
        "Lombok ferry sinks as coastguard dispatches navy divers",
    ]

    [cluster] = cluster_articles(build_test_articles(titles))

    assert not cluster.is_verified


def test_investigation_does_not_confirm_a_resignation():
    titles = [
        "Peru police investigate mayor over road contracts",
        "Peru mayor resigns over road contracts",
        "Mayor in Peru quits over road contracts",
    ]

    assert list_verified(build_test_articles(titles)) == []


def test_loosely_worded_article_does_not_verify_in_a_busy_index():
    reports = build_test_articles([*FERRY_TITLES[:2], LOOSE_TITLE])

    assert list_busy_stories(reports) == []


def test_earlier_article_on_the_same_topic_is_not_a_source():
    preview = build_test_article(
        "Is Lombok ferry travel a deadly gamble for commuters?", age_hours=20
    )
    reports = build_test_articles(FERRY_TITLES)

    [story] = list_verified([preview, *reports])

    assert story.articles == reports


@pytest.mark.parametrize(("section", "verified_count"), [("world", 1), ("opinion", 0)])
def test_loosely_worded_article_verifies_only_as_a_report(section, verified_count):
    third_article = build_test_article(LOOSE_TITLE, url=f"https://news.example/{section}/ferry")
    reports = build_test_articles(FERRY_TITLES[:2], age_hours=12)

    assert len(list_verified([*reports, third_article])) == verified_count


def test_retitle_to_the_opposite_withdraws_the_source():
    articles = build_test_articles(["Rebels accept ceasefire proposal"] * 3)
    correction = replace(articles[0], title="Rebels reject ceasefire proposal")

    assert list_verified([*articles, correction]) == []
