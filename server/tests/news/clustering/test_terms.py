import pytest

from tripoint.news.clustering.terms import Terms


@pytest.mark.parametrize(
    "headline",
    [
        "Where to see the comet from your garden",
        "Coast braces for cyclone landfall",
        "Cyclone closes northern port: what to know",
        "Union responds to port closure",
    ],
)
def test_guide_preview_or_reaction_is_not_a_plain_report(headline):
    assert not Terms(headline, "en").is_plain_report


def test_statement_of_an_event_is_a_plain_report():
    assert Terms("Cyclone closes northern port", "en").is_plain_report


def test_language_without_commentary_patterns_has_plain_reports():
    assert Terms("Un cyclone ferme le port", "fr").is_plain_report


@pytest.mark.parametrize(
    "headline", ["WHO declares cholera emergency", "Arden asks ‘who pays?’ and vetoes budget"]
)
def test_acronym_or_quoted_question_is_not_an_explainer(headline):
    assert not Terms(headline, "en").is_explainer
