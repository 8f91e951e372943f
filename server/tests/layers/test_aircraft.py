from datetime import timedelta

import pytest

from tests.layers.documents import build_aircraft, encode_aircraft
from tripoint.layers.aircraft.source import MAX_TRACK_LENGTH, extend_track
from tripoint.layers.parsers.adsb import parse_aircraft


@pytest.fixture
def poll_aircraft(poll_source, clock):
    return lambda *records: poll_source("adsb-lol", encode_aircraft(*records, now=clock.now()))


def parse_position(**overrides):
    [position] = parse_aircraft(encode_aircraft(build_aircraft(**overrides))).records
    return position


def test_ground_altitude_means_on_ground():
    position = parse_position(alt_baro="ground", alt_geom=75)

    assert (position.is_on_ground, position.altitude_ft) == (True, None)


def test_absent_altitude_is_unknown_and_not_zero():
    position = parse_position(without=["alt_baro"])

    assert (position.is_on_ground, position.altitude_ft) == (False, None)


@pytest.mark.parametrize("flight", ["        ", "@@@@@@@@", None])
def test_blank_callsign_is_none(flight):
    assert parse_position(flight=flight).callsign is None


def test_true_heading_replaces_an_absent_track():
    assert parse_position(without=["track"], true_heading=359.7).heading_deg == 0


def test_last_position_is_used_with_its_own_age(clock):
    position = parse_position(
        without=["lat", "lon"], lastPosition={"lat": 1, "lon": 2, "seen_pos": 90}
    )

    assert (position.lat, position.seen_at) == (1, clock.now() - timedelta(seconds=90))


def test_receiver_location_is_never_plotted():
    record = build_aircraft(without=["lat", "lon"], rr_lat=40, rr_lon=20)

    assert parse_aircraft(encode_aircraft(record)).records == []


async def test_free_response_has_no_premium_field(client, reader, poll_aircraft):
    await poll_aircraft(build_aircraft())
    await reader.list_aircraft("30,40,40,50")

    response = await client.get("/aircraft?bbox=30,40,40,50")

    assert response.json()["items"] == [
        {
            "id": "ae1000",
            "callsign": "RCH350",
            "lat": 43.4,
            "lon": 32.5,
            "altitudeFt": 35_000,
            "isOnGround": False,
            "headingDeg": 100,
            "seenAt": "2027-01-08T12:00:00Z",
        }
    ]


async def test_premium_sees_type_registration_speed_and_track(reader, poll_aircraft, clock):
    await poll_aircraft(build_aircraft())
    clock.advance_time(timedelta(seconds=30))
    await poll_aircraft(build_aircraft(lon=32.6))

    [aircraft] = await reader.list_aircraft()

    assert aircraft["details"] == {
        "type": "C17",
        "typeName": "C-17 Globemaster III",
        "registration": "10-4100",
        "speedKt": 450,
        "track": [[32.5, 43.4], [32.6, 43.4]],
    }


@pytest.mark.parametrize(
    ("bbox", "expected_ids"),
    [("170,40,-170,50", ["b", "c"]), ("-170,40,170,50", ["a"]), ("-180,-90,180,40", [])],
)
async def test_bbox_selects_aircraft(reader, poll_aircraft, bbox, expected_ids):
    await poll_aircraft(
        build_aircraft(hex="a", lon=0),
        build_aircraft(hex="b", lon=175),
        build_aircraft(hex="c", lon=-175),
    )

    assert [item["id"] for item in await reader.list_aircraft(bbox)] == expected_ids


@pytest.mark.parametrize("bbox", ["", "1,2,3", "a,b,c,d", "0,50,10,40", "0,0,190,10", "nan,0,1,1"])
async def test_malformed_bbox_is_a_422_that_names_it(client, bbox):
    response = await client.get("/aircraft", params={"bbox": bbox})

    assert response.status_code == 422
    assert f"bbox {bbox!r}" in response.json()["message"]


async def test_aircraft_that_one_poll_omits_stays(reader, poll_aircraft, clock):
    await poll_aircraft(build_aircraft())
    clock.advance_time(timedelta(minutes=4))
    await poll_aircraft()

    assert len(await reader.list_aircraft()) == 1


async def test_aircraft_is_dropped_after_five_minutes_without_a_poll(reader, poll_aircraft, clock):
    await poll_aircraft(build_aircraft())
    await reader.list_aircraft()

    clock.advance_time(timedelta(minutes=5))

    assert await reader.list_aircraft() == []


async def test_six_minute_old_positions_give_an_empty_delayed_layer(reader, poll_aircraft):
    await poll_aircraft(build_aircraft(seen_pos=360))

    assert await reader.list_aircraft() == []
    assert (await reader.get_layer("military_aircraft"))["isDelayed"]


async def test_aircraft_are_also_served_as_features(reader, poll_aircraft):
    await poll_aircraft(build_aircraft())

    assert await reader.list_titles("military_aircraft") == ["RCH350"]


def test_full_track_loses_its_oldest_position():
    track = [[index, 0] for index in range(MAX_TRACK_LENGTH)]

    assert extend_track(track, [50, 0]) == [*track[1:], [50, 0]]


def test_track_restarts_at_the_antimeridian():
    assert extend_track([[179.9, 24]], [-179.9, 24]) == [[-179.9, 24]]
