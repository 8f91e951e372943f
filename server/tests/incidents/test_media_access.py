from datetime import timedelta

import httpx
import pytest

from tests.support.media import build_audio
from tests.support.users import create_user


@pytest.fixture(autouse=True)
async def upload_media(driver, incident_id):
    await driver.upload_clip(incident_id, transcript="Secret words", label="Secret label")
    await driver.upload_photo(incident_id, caption="Secret caption")


@pytest.fixture
async def audio_url(driver, premium_user, upload_media):
    return (await driver.get_incident(premium_user))["clips"][0]["audioUrl"]


@pytest.mark.parametrize("tier", ["anonymous", "free", "lapsed"])
async def test_without_premium_the_response_has_only_the_counts(
    driver, premium_user, free_user, lapsed_user, tier
):
    await driver.get_incident(premium_user)

    incident = await driver.get_incident({"free": free_user, "lapsed": lapsed_user}.get(tier))

    assert (incident["clipCount"], incident["photoCount"]) == (1, 1)
    assert (incident["clips"], incident["photos"]) == ([], [])
    assert "Secret" not in str(incident)


async def test_a_signed_url_serves_the_audio_without_a_token(client, audio_url):
    response = await client.get(audio_url)

    assert (response.headers["content-type"], response.content) == ("audio/wav", build_audio())


async def test_a_range_request_gets_partial_content(client, audio_url):
    response = await client.get(audio_url, headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"RI")


async def test_a_url_expires_after_15_minutes(client, clock, audio_url):
    clock.advance_time(timedelta(minutes=15))

    response = await client.get(audio_url)

    assert (response.status_code, response.json()["code"]) == (410, "media_url_expired")


async def test_a_url_expires_with_the_entitlement(driver, client, context, clock):
    user = await create_user(context, premium_duration=timedelta(minutes=1))
    photo_url = (await driver.get_incident(user))["photos"][0]["url"]

    clock.advance_time(timedelta(minutes=1))

    assert (await client.get(photo_url)).status_code == 410


@pytest.mark.parametrize(
    ("name", "value"), [("expires", "9999999999"), ("signature", ""), ("signature", "é" * 64)]
)
async def test_an_altered_url_is_refused(client, audio_url, name, value):
    response = await client.get(httpx.URL(audio_url).copy_set_param(name, value))

    assert response.status_code == 404


async def test_a_signature_is_valid_for_one_file(driver, client, premium_user):
    thumbnail_url = (await driver.get_incident(premium_user))["photos"][0]["thumbnailUrl"]

    response = await client.get(thumbnail_url.replace("/thumbnail/", "/photo/"))

    assert response.status_code == 404


async def test_a_missing_file_is_not_found(driver, client, audio_url):
    for path in driver.list_files():
        path.unlink()

    assert (await client.get(audio_url)).status_code == 404
