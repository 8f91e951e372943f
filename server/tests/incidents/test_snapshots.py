from datetime import timedelta

import pytest

from tests.support import dispatch_feeds as feeds
from tests.support.media import build_image
from tripoint.incidents.camera_sources import CALTRANS_DISTRICT_PATHS
from tripoint.incidents.tables import MAX_SNAPSHOT_COUNT, ScenePhoto, TrafficCamera


@pytest.fixture
def image_url(upstream):
    return upstream.set_response("/camera.jpg", build_image())


async def capture_snapshots(driver, *cameras, **call_overrides):
    call = feeds.build_austin_call(**call_overrides)
    if cameras:
        await driver.poll_source("austin-cameras", feeds.encode_rows(*cameras))
    await driver.poll_source("austin-fire", feeds.encode_rows(call))
    await driver.run_jobs("capture-snapshots")
    return await driver.list_rows(ScenePhoto)


async def test_a_major_incident_gets_a_snapshot_from_the_nearest_camera(driver, image_url):
    farther_camera = feeds.build_austin_camera(
        f"{image_url}?id=2", location_name="OAK ST", location={"coordinates": [-97.695, 30.299]}
    )

    [photo] = await capture_snapshots(driver, farther_camera, feeds.build_austin_camera(image_url))

    assert (photo.camera_name, photo.credit) == ("Manor Rd & Rogge Ln", "City of Austin")


@pytest.mark.parametrize(
    "overrides", [{"issue_reported": "TRASH - Trash Fire"}, {"traffic_report_status": "ARCHIVED"}]
)
async def test_a_minor_or_closed_incident_gets_no_snapshot(driver, image_url, overrides):
    assert await capture_snapshots(driver, feeds.build_austin_camera(image_url), **overrides) == []


async def test_a_camera_beyond_500_metres_is_not_used(driver, image_url):
    camera = feeds.build_austin_camera(image_url, location={"coordinates": [-97.695, 30.302]})

    assert await capture_snapshots(driver, camera) == []


async def test_an_image_on_another_host_name_is_not_fetched(driver, upstream, image_url):
    camera = feeds.build_austin_camera(image_url.replace("127.0.0.1", "localhost"))

    await capture_snapshots(driver, camera)

    assert "/camera.jpg" not in [request.path for request in upstream.requests]


async def test_a_camera_that_returns_no_image_stores_nothing(driver, upstream):
    camera = feeds.build_austin_camera(upstream.set_response("/camera.jpg", "<html></html>"))

    assert await capture_snapshots(driver, camera) == []


@pytest.mark.parametrize(("interval_minutes", "expected"), [(1, 1), (10, MAX_SNAPSHOT_COUNT)])
async def test_snapshots_are_limited_in_rate_and_count(
    driver, upstream, clock, image_url, interval_minutes, expected
):
    await capture_snapshots(driver, feeds.build_austin_camera(image_url))

    for color in ("blue", "green", "white", "black", "yellow"):
        upstream.set_response("/camera.jpg", build_image(color=color))
        clock.advance_time(timedelta(minutes=interval_minutes))
        photos = await capture_snapshots(driver)

    assert len(photos) == expected


async def test_a_removed_snapshot_is_not_retaken(
    driver, client, clock, image_url, operator_headers
):
    [photo] = await capture_snapshots(driver, feeds.build_austin_camera(image_url))

    await client.delete(f"/operator/photos/{photo.id}", headers=operator_headers)
    clock.advance_time(timedelta(minutes=10))

    assert await capture_snapshots(driver) == []


async def test_a_failing_caltrans_district_keeps_its_cameras(driver, upstream):
    for path in CALTRANS_DISTRICT_PATHS:
        upstream.set_response(f"/{path}", feeds.build_caltrans_document(image_name=path))
    await driver.poll_source("caltrans-cctv")

    upstream.set_response(f"/{CALTRANS_DISTRICT_PATHS[3]}", status=503)
    await driver.poll_source("caltrans-cctv")

    assert len(await driver.list_rows(TrafficCamera)) == len(CALTRANS_DISTRICT_PATHS)


async def test_caltrans_fails_when_every_district_fails(driver):
    await driver.poll_source("caltrans-cctv")

    assert (await driver.get_source_state("caltrans-cctv")).failure_count == 1
