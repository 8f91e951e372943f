import asyncio
import io
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.media import build_audio, build_image
from tripoint.body_limit import MAX_UPLOAD_BYTES
from tripoint.incidents.tables import DispatchClip, ScenePhoto

INVALID_AUDIO = {
    "empty": (lambda: b"", 415),
    "image": (build_image, 415),
    "unsupported codec": (lambda: build_audio(1, "flac", "flac"), 415),
    "header only": (lambda: build_audio()[:78], 422),
    "too long": (lambda: build_audio(601), 422),
    "oversized": (lambda: bytes(MAX_UPLOAD_BYTES), 413),
}
INVALID_PHOTOS = {
    "SVG": (lambda: b"<svg></svg>", 415),
    "GIF": (lambda: build_image(image_format="GIF"), 415),
    "truncated": (lambda: build_image()[:2000], 422),
    "too many pixels": (lambda: build_image((8000, 7000), "PNG", mode="1", color=0), 422),
    "oversized": (lambda: bytes(MAX_UPLOAD_BYTES), 413),
}


async def download_image(client, url):
    return Image.open(io.BytesIO((await client.get(url)).content))


@pytest.mark.parametrize(
    ("encoding", "expected_type"),
    [
        (("wav", "pcm_s16le"), "audio/wav"),
        (("mp3", "mp3"), "audio/mpeg"),
        (("mp4", "aac"), "audio/mp4"),
    ],
)
async def test_a_clips_type_and_duration_come_from_its_content(
    driver, client, incident_id, encoding, expected_type
):
    clip = (await driver.upload_clip(incident_id, build_audio(3, *encoding))).json()

    content_type = (await client.get(clip["audioUrl"])).headers["content-type"]
    assert (content_type, clip["durationS"]) == (expected_type, 3)


async def test_a_clip_keeps_its_time_and_transcript(driver, incident_id, premium_user):
    await driver.upload_clip(
        incident_id, transcript="0:01 On scene", recordedAt="2027-01-08T11:55Z"
    )

    [clip] = (await driver.get_incident(premium_user))["clips"]
    assert clip["recordedAt"] == "2027-01-08T11:55:00Z"
    assert clip["lines"] == [{"startS": 1, "text": "On scene"}]


@pytest.mark.parametrize(("build_file", "status"), INVALID_AUDIO.values(), ids=INVALID_AUDIO)
async def test_invalid_audio_leaves_no_row_or_file(driver, incident_id, build_file, status):
    response = await driver.upload_clip(incident_id, build_file())

    assert response.status_code == status
    assert (await driver.list_rows(DispatchClip), driver.list_files()) == ([], [])


@pytest.mark.parametrize(("build_file", "status"), INVALID_PHOTOS.values(), ids=INVALID_PHOTOS)
async def test_an_invalid_photo_leaves_no_row_or_file(driver, incident_id, build_file, status):
    response = await driver.upload_photo(incident_id, build_file())

    assert response.status_code == status
    assert (await driver.list_rows(ScenePhoto), driver.list_files()) == ([], [])


async def test_the_urls_in_an_uploaded_playlist_are_not_fetched(driver, upstream, incident_id):
    segment_url = upstream.set_response("/segment.mp3", build_audio(2, "mp3", "mp3"))
    playlist = f"#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n{segment_url}\n#EXT-X-ENDLIST\n"
    upstream.requests.clear()

    response = await driver.upload_clip(incident_id, playlist.encode())

    assert (response.status_code, upstream.requests) == (415, [])


@pytest.mark.parametrize(
    "fields",
    [{"label": "a\x00"}, {"recordedAt": "2027-01-08T11:55"}, {"transcript": "9:00 After the end"}],
)
async def test_an_invalid_field_is_named_in_the_error(driver, incident_id, fields):
    response = await driver.upload_clip(incident_id, **fields)

    assert response.status_code == 422
    assert next(iter(fields)) in response.json()["message"]


async def test_a_clip_with_patient_details_is_refused(driver, incident_id):
    response = await driver.upload_clip(incident_id, transcript="One patient, conscious.")

    assert (response.status_code, response.json()["code"]) == (422, "personal_details")


async def test_an_upload_to_an_unknown_incident_leaves_no_file(driver):
    response = await driver.upload_photo(uuid4())

    assert (response.status_code, driver.list_files()) == (404, [])


async def test_an_upload_needs_the_operator_key(client, incident_id, premium_user):
    response = await client.post(
        f"/operator/incidents/{incident_id}/photos",
        files={"photo": build_image()},
        headers=premium_user.headers,
    )

    assert response.status_code == 401


async def test_concurrent_retries_of_an_upload_are_stored_once(driver, incident_id):
    responses = await asyncio.gather(*(driver.upload_clip(incident_id) for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == len(driver.list_files()) == 1


async def test_a_photo_loses_its_metadata(driver, client, incident_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "SECRET"
    original = build_image(exif=exif, comment="SECRET", xmp=b"SECRET")

    photo = (await driver.upload_photo(incident_id, original)).json()

    for url in (photo["url"], photo["thumbnailUrl"]):
        assert b"SECRET" not in (await client.get(url)).raise_for_status().content


async def test_a_photo_is_turned_upright(driver, client, incident_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = (await driver.upload_photo(incident_id, build_image((900, 600), exif=exif))).json()

    assert (await download_image(client, photo["url"])).size == (600, 900)


async def test_a_photo_is_scaled_to_two_sizes(driver, client, incident_id):
    photo = (await driver.upload_photo(incident_id, build_image((3000, 1500), "PNG"))).json()

    assert (await download_image(client, photo["url"])).size == (2048, 1024)
    assert (await download_image(client, photo["thumbnailUrl"])).size == (480, 240)


async def test_removing_a_photo_deletes_its_files(driver, client, incident_id, operator_headers):
    photo = (await driver.upload_photo(incident_id)).json()

    await client.delete(f"/operator/photos/{photo['id']}", headers=operator_headers)

    assert ((await driver.get_incident())["photoCount"], driver.list_files()) == (0, [])


async def test_a_removed_clips_url_stops_working(driver, client, incident_id, operator_headers):
    clip = (await driver.upload_clip(incident_id)).json()

    await client.delete(f"/operator/clips/{clip['id']}", headers=operator_headers)

    assert (await client.get(clip["audioUrl"])).status_code == 404


async def test_the_operator_finds_the_ids_of_an_incidents_media(
    driver, client, incident_id, operator_headers
):
    clip = (await driver.upload_clip(incident_id)).json()

    [item] = (await client.get("/operator/incidents", headers=operator_headers)).json()["items"]
    response = await client.get(f"/operator/incidents/{item['id']}", headers=operator_headers)

    assert response.json()["clips"] == [clip]
