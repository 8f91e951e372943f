import math

import pytest

from tripoint.geography.countries import find_country_code, get_country
from tripoint.geography.regions import REGION_IDS_BY_COUNTRY_CODE


@pytest.mark.parametrize("code", ["UA", "UKR", "ua"])
def test_a_country_is_found_by_either_iso_code(code):
    assert get_country(code).name == "Ukraine"


def test_an_unknown_code_has_no_country():
    assert get_country("ZZ") is None


def test_every_country_of_a_region_is_known():
    assert [code for code in REGION_IDS_BY_COUNTRY_CODE if get_country(code) is None] == []


@pytest.mark.parametrize("code", ["US", "RU", "CL", "XK", "SS", "PS"])
def test_the_centre_of_a_country_is_inside_it(code):
    country = get_country(code)

    assert find_country_code(country.latitude, country.longitude) == code


@pytest.mark.parametrize(
    ("latitude", "longitude", "expected"),
    [
        pytest.param(1.35, 103.8, "SG", id="city state"),
        pytest.param(70, 105, "RU", id="far from any city"),
        pytest.param(38, 143, "JP", id="offshore"),
        pytest.param(10, -135, None, id="open ocean"),
        pytest.param(math.nan, 0, None, id="not a number"),
        pytest.param(0, 1e300, None, id="out of range"),
    ],
)
def test_coordinates_give_the_nearest_country(latitude, longitude, expected):
    assert find_country_code(latitude, longitude) == expected
