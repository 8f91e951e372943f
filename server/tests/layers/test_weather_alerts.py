from datetime import timedelta

import pytest
from shapely.geometry import shape

from tests.layers.documents import SQUARE, build_alert, encode_collection, encode_json
from tripoint.layers.jobs import delete_expired_map_data

ZONE_PATH = "/zones/fire/CAZ211"


def encode_zone(url, geometry=SQUARE):
    return encode_json({"type": "Feature", "id": url, "geometry": geometry})


def encode_zone_alert(*zone_urls):
    return encode_collection(build_alert(geometry=None, affectedZones=zone_urls))


def count_zone_requests(upstream):
    return sum(request.path == ZONE_PATH for request in upstream.requests)


@pytest.fixture
def serve_zone(upstream):
    def serve_zone(path=ZONE_PATH, geometry=SQUARE):
        return upstream.set_response(path, encode_zone(upstream.get_url(path), geometry))

    return serve_zone


@pytest.mark.parametrize(
    "geometry", [SQUARE, {"type": "GeometryCollection", "geometries": [SQUARE]}]
)
async def test_alert_without_geometry_is_drawn_as_its_fire_zone(
    reader, poll_source, serve_zone, geometry
):
    await poll_source("nws-alerts", encode_zone_alert(serve_zone(geometry=geometry)))

    [feature] = await reader.list_features("us_weather_alerts")

    assert shape(feature["geometry"]).equals(shape(SQUARE))


async def test_zone_without_a_polygon_does_not_hide_the_others(reader, poll_source, serve_zone):
    empty_zone_url = serve_zone("/zones/forecast/CAZ211", geometry=None)

    await poll_source("nws-alerts", encode_zone_alert(serve_zone(), empty_zone_url))

    assert await reader.list_titles("us_weather_alerts") == ["Red Flag Warning · Ventura Mountains"]


async def test_zone_is_fetched_once(poll_source, serve_zone, upstream):
    await poll_source("nws-alerts", encode_zone_alert(serve_zone()))
    await poll_source("nws-alerts")

    assert count_zone_requests(upstream) == 1


async def test_zone_is_fetched_again_after_30_days(
    poll_source, serve_zone, upstream, context, clock
):
    clock.advance_time(timedelta(days=-31))
    await poll_source("nws-alerts", encode_zone_alert(serve_zone()))
    clock.advance_time(timedelta(days=31))

    await delete_expired_map_data(context)
    await poll_source("nws-alerts")

    assert count_zone_requests(upstream) == 2


async def test_zone_that_failed_is_drawn_after_the_next_poll(
    reader, poll_source, serve_zone, upstream
):
    await poll_source("nws-alerts", encode_zone_alert(upstream.set_response(ZONE_PATH, status=503)))

    serve_zone()
    await poll_source("nws-alerts")

    assert len(await reader.list_features("us_weather_alerts")) == 1


async def test_zone_under_another_host_name_is_not_fetched(poll_source, serve_zone, upstream):
    zone_url = serve_zone().replace("127.0.0.1", "localhost")

    await poll_source("nws-alerts", encode_zone_alert(zone_url))

    assert count_zone_requests(upstream) == 0


async def test_imported_zone_draws_an_imported_alert(reader, import_file, upstream):
    zone_url = upstream.get_url(ZONE_PATH)

    await import_file("nws-alerts", encode_zone(zone_url))
    await import_file("nws-alerts", encode_zone_alert(zone_url))

    assert len(await reader.list_features("us_weather_alerts")) == 1


async def test_importing_a_zone_keeps_the_alerts(reader, import_file, upstream):
    await import_file("nws-alerts", encode_collection(build_alert()))

    await import_file("nws-alerts", encode_zone(upstream.get_url(ZONE_PATH)))

    assert len(await reader.list_features("us_weather_alerts")) == 1


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(5, 1), (6, 0)])
async def test_alert_lasts_until_the_hazard_ends(
    reader, poll_source, clock, elapsed_hours, expected_count
):
    await poll_source("nws-alerts", encode_collection(build_alert()))

    clock.advance_time(timedelta(hours=elapsed_hours))

    assert len(await reader.list_features("us_weather_alerts")) == expected_count


async def test_cancelled_alert_is_removed(reader, poll_source):
    await poll_source("nws-alerts", encode_collection(build_alert()))

    await poll_source("nws-alerts", encode_collection(build_alert(messageType="Cancel")))

    assert await reader.list_features("us_weather_alerts") == []


async def test_description_loses_line_wraps_and_keeps_paragraphs(reader, poll_source):
    alert = build_alert(description="Strong\nwinds.\n\nLow humidity.")
    await poll_source("nws-alerts", encode_collection(alert))

    details = (await reader.get_only_feature("us_weather_alerts"))["details"]

    assert details["description"] == "Strong winds.\n\nLow humidity."
