import pytest

from tripoint.news.clustering.overlap import has_full_overlap, has_loose_overlap
from tripoint.news.clustering.terms import Terms

REPORT = Terms("Judge jails Brenk in France over fraud at state lottery", "en")


@pytest.mark.parametrize(
    "headline",
    [
        pytest.param("Judge jails disgraced banker Brenk for 14 years", id="figure"),
        pytest.param("Judge jails disgraced banker Ola Brenk", id="rest of a name"),
        pytest.param("Judge jails disgraced banker Brenk in Marseille", id="city in the country"),
    ],
)
def test_added_detail_does_not_lower_the_overlap(headline):
    assert has_full_overlap(Terms(headline, "en"), REPORT)


@pytest.mark.parametrize(
    "headline",
    [
        pytest.param("Judge jails disgraced banker Brenk for arson", id="action"),
        pytest.param("Judge jails disgraced bankers Brenk and Zoller", id="other name"),
        pytest.param("Judge jails disgraced banker Brenk in Madrid", id="city abroad"),
    ],
)
def test_added_fact_lowers_the_overlap(headline):
    assert not has_full_overlap(Terms(headline, "en"), REPORT)


def test_loose_overlap_ignores_the_end_of_a_headline():
    terms = Terms("Judge jails disgraced banker Brenk as victims cheer outside courtroom", "en")

    assert has_loose_overlap(terms, REPORT)
