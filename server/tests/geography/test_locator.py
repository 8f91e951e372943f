import pytest
from hypothesis import given, settings, strategies

from tripoint.geography.locator import StoryGeography, locate_story


def find_pin(*headlines):
    return locate_story(headlines).pin


def test_a_demonym_matches_whole_words_only():
    geography = locate_story(["Romanian woman wins prize"])

    assert (geography.pin.name, geography.country_codes) == ("Romania", ("RO",))


@pytest.mark.parametrize("headlines", [["Chip prices fall"], [""], []])
def test_a_story_that_names_no_location_has_no_geography(headlines):
    assert locate_story(headlines) == StoryGeography(pin=None, country_codes=(), region_ids=())


@pytest.mark.parametrize(
    ("headline", "expected"),
    [
        ("Russian drones hit Odesa", "Odesa, Ukraine"),
        ("Russia strikes Ukraine overnight", "Ukraine"),
        ("Moscow says two killed in northern Syria", "Syria"),
        ("Ukraine hits Russian oil refinery", "Russia"),
        ("Kyiv under attack from Russia", "Kyiv, Ukraine"),
        ("France sends aid after Morocco earthquake", "Morocco"),
        ("British tourist rescued in Peru", "Peru"),
        ("Israeli strike kills five in the occupied West Bank", "West Bank, Palestine"),
        ("US student leaves Peru after acquittal", "Peru"),
        ("Austria arrests Syrian war veteran", "Austria"),
    ],
)
def test_the_pin_is_where_it_happened_and_not_the_actor(headline, expected):
    assert find_pin(headline).name == expected


@pytest.mark.parametrize(
    "headline",
    ["Russian drones kill three", "Iran-backed group claims raid", "Pro-China candidate concedes"],
)
def test_an_actor_abroad_or_an_affiliation_gives_no_pin(headline):
    assert find_pin(headline) is None


@pytest.mark.parametrize(
    "headline", ["Singer apologises for Taiwan remarks", "College suspends six over Gaza protest"]
)
def test_a_topic_gives_no_pin(headline):
    assert find_pin(headline) is None


def test_a_protest_is_pinned_in_its_own_country():
    assert find_pin("Kenya protests enter a third day").name == "Kenya"


@pytest.mark.parametrize(
    "headline",
    ["Syrian refugee opens bakery", "Judge halts deportation of Cubans", "Ten Italian recipes"],
)
def test_a_country_of_origin_gives_no_pin(headline):
    assert find_pin(headline) is None


def test_a_comparison_gives_no_pin():
    assert find_pin("Weekend to be hotter than Athens") is None


def test_an_unpinned_country_still_gives_its_region():
    assert locate_story(["Singer apologises for Taiwan remarks"]).region_ids == ("east_asia",)


@pytest.mark.parametrize(
    "headline", ["Chile celebrates win over Scotland", "Chile cuts ties with Moscow"]
)
def test_a_country_outranks_its_opponent(headline):
    assert find_pin(headline).name == "Chile"


def test_a_capital_that_speaks_stands_for_its_country():
    assert find_pin("Beijing warns of retaliation").name == "China"


def test_a_named_country_outranks_a_small_namesake_city_elsewhere():
    assert find_pin("New Zealand mourns after crash in Sanford").name == "New Zealand"


def test_a_city_pin_is_exact():
    pin = find_pin("Port fire in Ukraine's Odesa")

    assert (pin.latitude, pin.longitude) == pytest.approx((46.48, 30.73), abs=0.05)
    assert not pin.is_approximate


@pytest.mark.parametrize("headline", ["Floods in Kenya", "Floods in Texas", "Storm in the Red Sea"])
def test_a_country_area_or_sea_pin_is_approximate(headline):
    assert find_pin(headline).is_approximate


def test_a_city_outranks_its_state():
    assert find_pin("Texas floods close Houston schools").name == "Houston, United States"


def test_an_open_sea_has_no_country():
    assert find_pin("Cargo ship sinks in the Black Sea").country_code is None


def test_a_sea_takes_the_coastal_country_that_the_story_names():
    pin = find_pin("Romania clears mine in the Black Sea")

    assert (pin.name, pin.country_code) == ("Black Sea", "RO")


@pytest.mark.parametrize(
    ("alias", "expected"),
    [("Hormuz", "Strait of Hormuz"), ("Bab al-Mandab", "Bab el-Mandeb"), ("Bosporus", "Bosphorus")],
)
def test_a_strait_has_one_name_for_all_aliases(alias, expected):
    assert find_pin(f"Tanker adrift near {alias}").name == expected


def test_any_headline_can_supply_the_city():
    pin = find_pin("Bridge collapses", "Bridge collapses in Italy", "Genoa bridge collapses")

    assert pin.name == "Genoa, Italy"


def test_the_majority_of_headlines_decides_the_country():
    pin = find_pin("Tremors felt in Peru", "Earthquake in Chile", "Strong earthquake hits Chile")

    assert pin.name == "Chile"


def test_another_headline_can_show_that_a_city_is_a_surname():
    assert find_pin("Osaka reaches the final", "Yumiko Osaka wins in straight sets") is None


def test_a_locative_context_keeps_a_city_that_is_also_a_surname():
    assert find_pin("Final opens in Osaka", "Yumiko Osaka wins").name == "Osaka, Japan"


def test_another_headline_can_choose_between_namesakes():
    pin = find_pin("Protests in Georgia", "Arrests in Georgia", "Tbilisi closes its schools")

    assert pin.country_code == "GE"


def test_one_headline_cannot_choose_a_namesake_without_another_location():
    pin = find_pin("Raid in Georgia", "Arrests in Georgia", "Minister criticises Georgia raid")

    assert pin.country_code == "US"


def test_equally_prominent_namesakes_give_no_pin():
    assert find_pin("Schools close in Punjab") is None


def test_a_city_chooses_between_equally_prominent_namesakes():
    assert find_pin("Lahore swelters as schools close in Punjab").country_code == "PK"


def test_an_event_at_a_venue_is_pinned_in_its_city():
    assert find_pin("Kenya signs accord at the White House").name == "Washington, United States"


def test_a_venue_that_speaks_gives_no_pin():
    assert find_pin("White House denies report") is None


def test_one_local_angle_does_not_move_a_national_story():
    headlines = ["Rail strike begins in Germany"] * 5 + ["Hamburg braces for rail strike"]

    assert find_pin(*headlines).name == "Germany"


def test_a_story_belongs_to_the_region_of_every_country_it_names():
    geography = locate_story(["Russian drones hit Odesa", "Japan condemns port attack"])

    assert geography.region_ids == ("europe", "russia_caucasus", "east_asia")


def test_a_story_at_sea_belongs_to_a_coastal_region():
    assert locate_story(["Ship attacked in the Red Sea"]).region_ids == ("middle_east",)


FRAGMENTS = ["in", "of", "Jordan", "Georgia", "Nice", "U.S.", "'s", ",", "-", "\x00", "\ud800"]


@settings(derandomize=True, deadline=None)
@given(strategies.lists(strategies.sampled_from(FRAGMENTS) | strategies.text(max_size=5)))
def test_any_text_gives_no_pin_or_one_in_a_named_country(fragments):
    geography = locate_story([" ".join(fragments)])

    assert geography.pin is None or geography.pin.country_code in geography.country_codes
