import pytest

from tests.support.articles import build_test_article, build_test_articles
from tripoint.news.independence import Duplicate, count_sources
from tripoint.news.tables import DuplicateReason

LONG_TITLE = "Rescuers search through the night after crowded ferry sinks off Lombok in storm"


@pytest.mark.parametrize(
    ("shared_fields", "reason"),
    [
        ({"outlet": "Meridian Post", "owner_group": "meridian"}, DuplicateReason.SAME_OUTLET),
        ({"owner_group": "meridian"}, DuplicateReason.SAME_OWNER),
        ({"wire_agency": "AFP"}, DuplicateReason.SAME_WIRE),
        ({"summary": "The ferry sank at dawn."}, DuplicateReason.SAME_TEXT),
        ({"title": LONG_TITLE}, DuplicateReason.SAME_TEXT),
    ],
)
def test_counts_a_duplicate_with_the_earliest_article(shared_fields, reason):
    later = build_test_article(**shared_fields)
    earlier = build_test_article(age_hours=1, **shared_fields)

    source_count = count_sources([later, earlier])

    assert source_count.independent_articles == [earlier]
    assert source_count.duplicates == {later.id: Duplicate(earlier.id, reason)}


def test_case_and_punctuation_do_not_hide_a_reprint():
    articles = build_test_articles([LONG_TITLE, f"‘{LONG_TITLE.title()}’"])

    assert len(count_sources(articles).independent_articles) == 1


def test_uncredited_copy_of_a_credited_reprint_belongs_to_the_agency():
    articles = [
        build_test_article(LONG_TITLE),
        build_test_article(wire_agency="AFP"),
        build_test_article(LONG_TITLE, wire_agency="AFP"),
    ]

    assert len(count_sources(articles).independent_articles) == 1


def test_joint_credit_counts_once_with_either_agency():
    articles = [build_test_article(wire_agency=agency) for agency in ("AFP / Reuters", "Reuters")]

    assert len(count_sources(articles).independent_articles) == 1


def test_joint_credit_keeps_the_two_agencies_independent():
    agencies = ("AFP", "Reuters", "AFP / Reuters")
    articles = [build_test_article(wire_agency=agency) for agency in agencies]

    assert len(count_sources(articles).independent_articles) == 2
