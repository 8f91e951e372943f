from datetime import timedelta

import pytest

from tests.support.channels import build_catalogue, build_master_playlist, build_media_playlist
from tripoint.channels.catalogue import load_catalogue
from tripoint.channels.health import MAX_FAILURE_COUNT, MAX_UNCHANGED_DURATION
from tripoint.channels.jobs import check_channels
from tripoint.channels.store import get_health, load_channels, store_catalogue, store_health
from tripoint.ingestion.parsing import ParseError
from tripoint.live.changes import get_published_topics

STREAM_PATH = "/stream.m3u8"


@pytest.fixture
def stream_url(upstream):
    return upstream.set_response(STREAM_PATH, build_media_playlist())


@pytest.fixture
def other_host_url(upstream):
    """A live playlist of the same test server, under another host name."""
    url = upstream.set_response("/other.m3u8", build_media_playlist())
    return url.replace("127.0.0.1", "localhost")


@pytest.fixture
def write_catalogue(tmp_path, stream_url):
    def write_rows(*rows):
        path = tmp_path / "channels.tsv"
        path.write_bytes(build_catalogue(*({"stream_url": stream_url} | row for row in rows)))
        return path

    return write_rows


@pytest.fixture
def settings_overrides(write_catalogue):
    return {"channel_catalogue": write_catalogue({})}


@pytest.fixture
def run_checks(context, client):
    """Runs the job `check_count` times and returns the channels that the API then lists."""

    async def run_and_list(check_count=1):
        for _ in range(check_count):
            await check_channels(context)
        return (await client.get("/channels")).json()["items"]

    return run_and_list


async def test_live_channel_is_listed_without_a_token(run_checks, stream_url):
    [channel] = await run_checks()

    assert channel == {
        "id": channel["id"],
        "regionId": "europe",
        "name": "Northline 24",
        "kind": "news",
        "streamUrl": stream_url,
        "countryCode": "DE",
        "language": "en",
        "active": True,
        "isLive": True,
        "utcOffsetMinutes": None,
    }


@pytest.mark.parametrize(("day_count", "expected_offset"), [(0, 60), (180, 120)])
async def test_camera_has_its_current_utc_offset(
    run_checks, write_catalogue, clock, day_count, expected_offset
):
    write_catalogue({"kind": "cam", "timezone": "Europe/Amsterdam"})
    clock.advance_time(timedelta(days=day_count))

    [channel] = await run_checks()

    assert channel["utcOffsetMinutes"] == expected_offset


async def test_edited_catalogue_replaces_the_channels_in_its_order(run_checks, write_catalogue):
    write_catalogue({"name": "Kept"}, {"name": "Removed"})
    await run_checks()

    write_catalogue({"name": "New"}, {"name": "Kept"})

    assert [channel["name"] for channel in await run_checks()] == ["New", "Kept"]


async def test_invalid_row_keeps_the_stored_channels(run_checks, write_catalogue):
    stored_channels = await run_checks()
    write_catalogue({"name": "New"}, {"region_id": "atlantis"})

    with pytest.raises(ParseError, match="line 3: region_id"):
        await run_checks()

    assert await run_checks(0) == stored_channels


async def test_invalid_row_does_not_stop_the_stream_checks(run_checks, write_catalogue, upstream):
    await run_checks()
    write_catalogue({"region_id": "atlantis"})

    with pytest.raises(ParseError):
        await run_checks()

    assert len(upstream.requests) == 2


async def test_unchanged_channels_publish_nothing(run_checks, context, settings):
    await run_checks()

    async with context.begin_transaction() as session:
        await store_catalogue(session, load_catalogue(settings.channel_catalogue))
        [channel] = await load_channels(session)
        await store_health(session, {channel.id: get_health(channel)})

    assert get_published_topics(session) == set()


@pytest.mark.parametrize(("check_count", "expected_active"), [(2, True), (3, False)])
async def test_third_failure_takes_a_channel_off_air(
    run_checks, upstream, check_count, expected_active
):
    upstream.set_response(STREAM_PATH, status=404)

    [channel] = await run_checks(check_count)

    assert channel["active"] is expected_active


async def test_success_resets_the_failure_count(run_checks, upstream):
    for status in (503, 503, 200, 503, 503):
        upstream.set_response(STREAM_PATH, build_media_playlist(), status=status)
        [channel] = await run_checks()

    assert channel["active"]


async def test_one_success_restores_a_channel(run_checks, upstream):
    upstream.set_response(STREAM_PATH, status=404)
    await run_checks(MAX_FAILURE_COUNT)
    upstream.set_response(STREAM_PATH, build_media_playlist())

    [channel] = await run_checks()

    assert channel["active"]


async def test_dead_stream_does_not_affect_another(run_checks, write_catalogue, upstream):
    write_catalogue({"name": "Dead", "stream_url": upstream.get_url("/missing.m3u8")}, {})

    channels = await run_checks(MAX_FAILURE_COUNT)

    assert [channel["active"] for channel in channels] == [False, True]


async def test_recording_behind_a_master_playlist_is_not_live(run_checks, upstream):
    upstream.set_response(STREAM_PATH, build_master_playlist("low.m3u8"))
    upstream.set_response("/low.m3u8", build_media_playlist(tag="#EXT-X-ENDLIST"))

    [channel] = await run_checks()

    assert (channel["active"], channel["isLive"]) == (True, False)


@pytest.mark.parametrize(("sequence", "expected_active"), [(1, False), (150, True)])
async def test_live_playlist_must_advance(run_checks, upstream, clock, sequence, expected_active):
    await run_checks()
    clock.advance_time(MAX_UNCHANGED_DURATION)
    upstream.set_response(STREAM_PATH, build_media_playlist(sequence))

    [channel] = await run_checks(MAX_FAILURE_COUNT)

    assert channel["active"] is expected_active


async def test_master_playlist_with_only_dead_variants_goes_off_air(run_checks, upstream):
    upstream.set_response(STREAM_PATH, build_master_playlist("low.m3u8", "high.m3u8"))

    [channel] = await run_checks(MAX_FAILURE_COUNT)

    assert not channel["active"]


async def test_one_live_variant_is_enough(run_checks, upstream):
    upstream.set_response(STREAM_PATH, build_master_playlist("low.m3u8", "high.m3u8"))
    upstream.set_response("/high.m3u8", build_media_playlist())

    [channel] = await run_checks()

    assert channel["isLive"]


async def test_variant_is_relative_to_the_redirected_master_playlist(run_checks, upstream):
    upstream.set_response(STREAM_PATH, status=302, headers={"Location": "/edge/master.m3u8"})
    upstream.set_response("/edge/master.m3u8", build_master_playlist("low.m3u8"))
    upstream.set_response("/edge/low.m3u8", build_media_playlist())

    [channel] = await run_checks()

    assert channel["isLive"]


async def test_variant_on_another_host_is_not_fetched(run_checks, upstream, other_host_url):
    upstream.set_response(STREAM_PATH, build_master_playlist(other_host_url))

    await run_checks()

    assert [request.path for request in upstream.requests] == [STREAM_PATH]


async def test_variant_on_another_host_stays_active(run_checks, upstream, other_host_url):
    upstream.set_response(STREAM_PATH, build_master_playlist(other_host_url))

    [channel] = await run_checks(MAX_FAILURE_COUNT)

    assert (channel["active"], channel["isLive"]) == (True, None)


async def test_variant_that_redirects_to_another_host_stays_active(
    run_checks, upstream, other_host_url
):
    upstream.set_response(STREAM_PATH, build_master_playlist("low.m3u8"))
    upstream.set_response("/low.m3u8", status=302, headers={"Location": other_host_url})

    [channel] = await run_checks(MAX_FAILURE_COUNT)

    assert (channel["active"], channel["isLive"]) == (True, None)
