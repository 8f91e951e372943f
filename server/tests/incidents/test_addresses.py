import pytest

from tripoint.incidents.addresses import format_address, round_coordinate


@pytest.mark.parametrize(
    ("raw_address", "expected"),
    [
        ("1246 HARBOR AVE SW", "1200 block of Harbor Ave SW"),
        ("  1246   Harbor Ave ", "1200 block of Harbor Ave"),
        ("1246B Harbor Ave", "1200 block of Harbor Ave"),
        ("1246-B Harbor Ave", "1200 block of Harbor Ave"),
        ("1246 1/2 Harbor Ave", "1200 block of Harbor Ave"),
        ("1246 Harbor Ave Apt 12", "1200 block of Harbor Ave"),
        ("1246 Harbor Ave #12", "1200 block of Harbor Ave"),
        ("8910-9100 Oak Rd", "8900 block of Oak Rd"),
        ("42 Oak St", "Oak St"),
        ("1246 Oak St / 3RD AVE", "1200 block of Oak St & 3rd Ave"),
    ],
)
def test_an_address_is_reduced_to_its_block(raw_address, expected):
    assert format_address(raw_address) == expected


@pytest.mark.parametrize(
    ("raw_address", "expected"),
    [
        ("I880 N / Oak St Ofr", "I-880 N & Oak St off-ramp"),
        ("NB I5 AT MERCER", "Northbound I-5 at Mercer"),
        ("E 38 1/2 St/Oak St", "E 38 1/2 St & Oak St"),
        ("1200 MM20 E NEV 12.00", "Route 20 at mile 12"),
    ],
)
def test_road_shorthand_is_spelled_out(raw_address, expected):
    assert format_address(raw_address) == expected


def test_the_coordinate_of_a_building_is_rounded():
    assert round_coordinate(47.591234, "1246 Harbor Ave") == 47.591


def test_the_coordinate_of_an_intersection_is_exact():
    assert round_coordinate(47.591234, "3rd Ave / Oak St") == 47.591234
