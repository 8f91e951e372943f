import pytest

from tripoint.news.categories import classify_story


@pytest.mark.parametrize(
    ("headline", "expected"),
    [
        ("Rebels accept ceasefire proposal", "conflict"),
        ("Russian drones hit Odesa", "conflict"),
        ("Parliament sets election date", "politics"),
        ("Police arrest robbery suspect", "security"),
        ("Central bank holds interest rates", "business"),
        ("Astronomers find a distant planet", "scitech"),
        ("Parliament approves sanctions on banks", "sanctions"),
        ("Army guards nuclear plant", "nuclear"),
        ("Singer announces new album", "entertainment"),
    ],
)
def test_headline_terms_decide_the_category(headline, expected):
    assert classify_story([headline], []) == expected


def test_a_disaster_is_security():
    assert classify_story(["Strong earthquake hits northern Japan"], []) == "security"


def test_sport_is_entertainment():
    assert classify_story(["Striker seals semi-final victory"], []) == "entertainment"


@pytest.mark.parametrize(
    ("headline", "expected"),
    [
        ("Retailer strikes wage deal", "business"),
        ("Trade war deepens", "business"),
        ("Challenger claims landslide victory", "politics"),
        ("Minister under fire", "politics"),
    ],
)
def test_a_figurative_term_does_not_decide_the_category(headline, expected):
    assert classify_story([headline], []) == expected


def test_a_term_matches_whole_words_only():
    assert classify_story(["Software award for warehouse app"], []) == "scitech"


@pytest.mark.parametrize("headline", ["WILDFIRES SPREAD", "Fort seisme au large", "Сильные пожары"])
def test_case_accents_and_plurals_are_ignored(headline):
    assert classify_story([headline], []) == "security"


def test_all_headlines_count():
    headlines = ["Star attraction for sale", "Park takeover agreed", "Investors buy theme park"]

    assert classify_story(headlines, []) == "business"


def test_a_feed_hint_decides_when_the_terms_are_weak():
    assert classify_story(["A new deal"], ["general", "scitech"]) == "scitech"


def test_clear_terms_outweigh_a_feed_hint():
    assert classify_story(["Ferry capsizes"], ["politics"]) == "security"


def test_the_deepest_url_section_is_a_hint():
    urls = ["https://daily.example/business/technology/a-quiet-week"]

    assert classify_story(["A quiet week"], [], urls) == "scitech"


def test_a_section_name_inside_a_url_slug_is_not_a_hint():
    urls = ["https://daily.example/2027/a-good-sport/"]

    assert classify_story(["A quiet week"], ["business"], urls) == "business"


def test_a_story_without_evidence_is_politics():
    assert classify_story(["A quiet week"], ["general"]) == "politics"
