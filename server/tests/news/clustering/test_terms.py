import pytest

from tripoint.news.clustering.terms import Terms


@pytest.mark.parametrize(
    "headline",
    [
        "Where to see the comet from your garden",
        "Coast braces for cyclone landfall",
        "Union responds to port closure",
    ],
)
def test_guide_preview_or_reaction_is_not_a_plain_report(headline):
    assert not Terms(headline, "en").is_plain_report


def test_statement_of_an_event_is_a_plain_report():
    assert Terms("Cyclone closes northern port", "en").is_plain_report
