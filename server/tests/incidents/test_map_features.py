from datetime import timedelta

import pytest

from tests.support.dispatch_feeds import build_page_row
from tripoint.incidents.agencies import CALIFORNIA
from tripoint.incidents.features import list_coverage_areas


async def list_detail_refs(client):
    response = await client.get("/features", params={"layers": "us_incidents"})
    return [feature["properties"]["detailRef"] for feature in response.json()["features"]]


async def list_area_names(context, **setting_overrides):
    settings = context.settings.model_copy(update=setting_overrides)
    async with context.begin_transaction() as session:
        areas = await list_coverage_areas(session, settings, context.services.clock.now())
    return [area.name for area in areas]


async def test_a_new_incident_appears_on_an_already_cached_map(driver, client):
    assert await list_detail_refs(client) == []

    await driver.poll_seattle(build_page_row())

    assert await list_detail_refs(client) == [(await driver.get_incident())["id"]]


@pytest.mark.parametrize(
    ("status", "minutes", "expected_count"),
    [("closed", 50, 1), ("closed", 70, 0), ("active", 350, 1), ("active", 370, 0)],
)
async def test_an_incident_leaves_the_map_some_time_after_it_was_last_confirmed(
    driver, client, clock, incident_id, status, minutes, expected_count
):
    await driver.poll_seattle(build_page_row(status=status))

    clock.advance_time(timedelta(minutes=minutes))

    assert len(await list_detail_refs(client)) == expected_count


async def test_only_a_feed_that_has_answered_covers_its_area(context, incident_id):
    assert await list_area_names(context) == ["Seattle"]


async def test_a_failing_feed_covers_nothing(driver, context, incident_id):
    await driver.poll_source("seattle-fire", status=503)

    assert await list_area_names(context) == []


async def test_a_disabled_feed_covers_nothing(context, incident_id):
    assert await list_area_names(context, disabled_sources=frozenset({"seattle-fire"})) == []


async def test_a_feed_that_is_no_longer_polled_covers_nothing(context, clock, incident_id):
    clock.advance_time(timedelta(minutes=16))

    assert await list_area_names(context) == []


@pytest.mark.parametrize(
    ("lon", "lat", "expected"),
    [
        pytest.param(-117.16, 32.72, True, id="San Diego"),
        pytest.param(-122.42, 37.77, True, id="San Francisco"),
        pytest.param(-124.16, 40.80, True, id="Eureka"),
        pytest.param(-115.14, 36.17, False, id="Las Vegas"),
        pytest.param(-119.81, 39.53, False, id="Reno"),
        pytest.param(-117.03, 32.51, False, id="Tijuana"),
    ],
)
def test_californias_coverage_excludes_neighbouring_cities(lon, lat, expected):
    boxes = [area.bbox for area in CALIFORNIA]

    is_covered = any(
        west < lon < east and south < lat < north for west, south, east, north in boxes
    )

    assert is_covered is expected
