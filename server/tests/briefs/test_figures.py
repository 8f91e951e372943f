import pytest

from tripoint.briefs.figures import extract_figures


def extract_values(title):
    return {measure: figures[0].value for measure, figures in extract_figures([title]).items()}


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Ferry sinking kills at least 30 off Lombok", {"death toll": 30}),
        ("Death toll rises to 1,200 after floods", {"death toll": 1200}),
        ("Nine people killed, 14 injured in blast", {"death toll": 9, "number injured": 14}),
        ("Strike kills one and wounds two", {"death toll": 1, "number injured": 2}),
        ("Magnitude 6.1 quake leaves 12 missing", {"magnitude": 6.1, "number missing": 12}),
        ("Port closure leaves 14 ships waiting", {"number of ships": 14}),
    ],
)
def test_stated_figures_are_extracted(title, expected):
    assert extract_values(title) == expected


@pytest.mark.parametrize(
    "title",
    [
        "Crash kills 17-year-old driver",
        "Novelist dies at 84",
        "Singer, 71, dead after illness",
        "Inquiry into 2019 deaths opens",
        "Suspect was killed 20 years ago",
        "Twenty-five dead in landslide",
        "Famine killed 2 million",
    ],
)
def test_ages_years_and_parts_of_numbers_are_not_figures(title):
    assert extract_values(title) == {}
