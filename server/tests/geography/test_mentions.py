import unicodedata

import pytest

from tripoint.geography.mentions import find_mentions


def find_names(headline):
    return [mention.name for mention in find_mentions(headline)]


def test_a_mention_has_its_span_kind_and_country():
    headline = "Russian drones hit Odesa and the Black Sea"

    mentions = find_mentions(headline)

    assert [
        (headline[item.start : item.end], item.kind, item.country_code) for item in mentions
    ] == [
        ("Russian", "demonym", "RU"),
        ("Odesa", "city", "UA"),
        ("Black Sea", "sea", None),
    ]


@pytest.mark.parametrize(
    "alias",
    ["Turkey", "Türkiye", "Turkiye", "TURKEY", "Turkish", unicodedata.normalize("NFD", "Türkiye")],
)
def test_aliases_and_demonyms_share_one_name(alias):
    assert find_names(f"{alias} exports rise") == ["Türkiye"]


@pytest.mark.parametrize(
    ("headline", "expected"),
    [
        ("U.S. exports rise", "United States"),
        ("Kiev reopens its metro", "Kyiv"),
        ("Côte d'Ivoire’s harvest grows", "Côte d’Ivoire"),
        ("Inondations en Allemagne", "Germany"),
        ("Наводнение в Германии", "Germany"),
    ],
)
def test_other_spellings_and_languages_are_recognised(headline, expected):
    assert find_names(headline) == [expected]


@pytest.mark.parametrize("name", ["South Sudan", "Papua New Guinea", "New Mexico", "Taiwan Strait"])
def test_the_longest_name_wins(name):
    assert find_names(f"Storm warning for {name}") == [name]


@pytest.mark.parametrize(
    "headline",
    [
        "Nice weather lifts retail sales",
        "Reading scores fall again",
        "Pupils Fall Behind in Reading Again",
        "Mobile hospital opens its doors",
        "How to roast a turkey",
        "What Dreams Tell Us About Memory",
        "Startup raises US$5 million",
        "Police arrest suspect",
    ],
)
def test_an_ordinary_word_is_not_a_location(headline):
    assert find_names(headline) == []


@pytest.mark.parametrize(
    "headline",
    [
        "Jordan scores twice in cup final",
        "Coach praises Mr Houston after victory",
        "Singer Emily Boston cancels tour",
        "Actor Sydney Placeholder joins sequel",
        "Jury retires in Jackson trial",
        "Israel Okonkwo defends his boxing title",
        "Kenya Kowalczyk Joins Spy Thriller",
        "Yumiko Osaka reaches the final",
        "Chef opens bakery with daughter Sofia",
    ],
)
def test_a_personal_name_is_not_a_location(headline):
    assert find_names(headline) == []


@pytest.mark.parametrize(
    ("headline", "expected"),
    [
        ("India-Asean talks resume", "India"),
        ("Israel Hamas talks resume", "Israel"),
        ("India Pakistan match postponed", "India"),
        ("Flooded Osaka counts the cost", "Osaka"),
        ("Georgia Senate passes budget", "Georgia"),
        ("Judge frees the father US agents held", "United States"),
        ("Spoleto Council bans scooters", "Spoleto"),
    ],
)
def test_an_adjacent_word_alone_does_not_make_a_personal_name(headline, expected):
    assert expected in find_names(headline)


def test_an_acronym_is_not_a_minor_city():
    assert find_names("Startup funding doubles in MENA") == []


@pytest.mark.parametrize(
    "headline",
    [
        "New York Times raises its price",
        "Winger joins Athletic Dortmund on loan",
        "Dalton Bridge reports a profit",
    ],
)
def test_part_of_an_organisation_name_is_not_a_location(headline):
    assert find_names(headline) == []


@pytest.mark.parametrize(
    ("headline", "expected"),
    [
        ("Tram derails in Nice", "Nice"),
        ("Fire closes Reading station", "Reading"),
        ("Floods kill six in Jordan", "Jordan"),
        ("Jordan and Syria reopen crossing", "Jordan"),
        ("Chad's army repels raid", "Chad"),
        ("Strong earthquake hits Spoleto", "Spoleto"),
    ],
)
def test_context_makes_an_ambiguous_name_a_location(headline, expected):
    assert expected in find_names(headline)


@pytest.mark.parametrize(
    ("headline", "expected"),
    [
        ("Tripoli port closes", "LY"),
        ("Tripoli port closes, Lebanon says", "LB"),
        ("Paris talks stall, US says", "FR"),
        ("Tornado damages Paris, Texas", "US"),
        ("Snow closes schools in London, Ontario", "CA"),
        ("Valencia braces for storms", "ES"),
        ("Gloucester braces for storms", "GB"),
        ("Protest in Westminster", "GB"),
        ("Georgia governor signs budget", "US"),
        ("Georgia suspends EU talks", "GE"),
    ],
)
def test_a_namesake_is_chosen_by_prominence_and_context(headline, expected):
    assert find_mentions(headline)[0].country_code == expected


@pytest.mark.parametrize(
    "headline",
    [
        "Sydney Kowalczyk Joins Spy Thriller",
        "Turkey prices soar before Thanksgiving",
        "TELL US WHAT YOU THINK",
    ],
)
def test_capital_letter_alone_does_not_make_a_homonym_a_location(headline):
    assert find_mentions(headline) == []
