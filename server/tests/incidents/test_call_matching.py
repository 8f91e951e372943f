from datetime import UTC, datetime, timedelta

import pytest

from tripoint.incidents.radio.matching import RadioCall, find_matching_incident
from tripoint.incidents.tables import Incident

START = datetime(2027, 1, 8, 12, 0, tzinfo=UTC)


def build_incident(address):
    confirmed_at = START + timedelta(minutes=30)
    return Incident(
        address=address, units=["Engine 25"], started_at=START, confirmed_at=confirmed_at
    )


@pytest.mark.parametrize(
    ("address", "transcript"),
    [
        ("1200 block of Harbor Ave SW", "Engine 25 on scene at Harbor."),
        ("1200 block of Harbor Ave SW", "ENGINE TWENTY-FIVE, HARBOR AVENUE SOUTHWEST"),
        ("1200 block of S Harbor Ave", "Box alarm, 1246 South Harbor Avenue."),
        ("1200 block of Harbor Ave", "Box alarm, 1200 block of Harbor Avenue."),
        ("500 block of 3rd Ave NW", "Engine 25, Third Avenue Northwest."),
        ("S Lamar Blvd & Barton Springs Rd", "On scene, Lamar at Barton Springs."),
        ("Northbound I-5 at Mercer", "Interstate 5 at Mercer, two cars."),
        ("600 block of Main St", "Engine 25 to Main Street."),
    ],
)
def test_a_street_and_a_second_detail_attach_a_call(address, transcript):
    incident = build_incident(address)

    assert find_matching_incident(RadioCall(START, transcript), [incident]) is incident


@pytest.mark.parametrize(
    ("address", "transcript"),
    [
        ("1200 block of Harbor Ave SW", "Engine 25 on scene."),
        ("1200 block of Harbor Ave SW", "Traffic is heavy on Harbor Avenue."),
        ("1200 block of Harbor Ave SW", "Engine 2 on scene, Harbor Avenue."),
        ("1200 block of Harbor Ave SW", "Engine 25, respond to 8840 Harbor Avenue."),
        ("500 block of 3rd Ave NW", "Engine 25, smoke on the third floor."),
        ("500 block of 3rd Ave NW", "Engine 25, Twenty-Third Avenue."),
        ("600 block of Main St", "Engine 25, a broken water main."),
        ("600 block of North St", "Engine 25 to Oak Street."),
    ],
)
def test_an_uncertain_call_is_not_attached(address, transcript):
    assert find_matching_incident(RadioCall(START, transcript), [build_incident(address)]) is None


@pytest.mark.parametrize("minutes", [-3, 36])
def test_a_call_outside_the_incidents_time_is_not_attached(minutes):
    call = RadioCall(START + timedelta(minutes=minutes), "Engine 25, Harbor Avenue.")

    assert find_matching_incident(call, [build_incident("Harbor Ave")]) is None


def test_a_call_that_fits_two_incidents_is_not_attached():
    incidents = [build_incident("100 block of Harbor Ave"), build_incident("Harbor Ave & Oak St")]

    assert find_matching_incident(RadioCall(START, "Engine 25, Harbor Avenue."), incidents) is None
