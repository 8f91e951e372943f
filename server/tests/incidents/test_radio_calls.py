import json
from datetime import timedelta

import httpx
import pytest

from dev.settings import OPERATOR_KEY
from tests.support.dispatch_feeds import build_page_row
from tests.support.media import build_audio
from tests.support.server import serve_on_loopback
from tripoint.incidents.media.files import MediaKind
from tripoint.incidents.media.signing import create_url_signer
from tripoint.incidents.tables import DispatchClip

JOBS = ("transcribe-radio-calls", "attach-radio-calls")
FIELDS = {"key": OPERATOR_KEY, "system": "1", "talkgroup": "7", "dateTime": "1799409300"}
MATCHING_SEGMENT = {"start": 0, "end": 1, "text": " Engine 10 on scene, Harbor Avenue."}


async def upload_call(client, **overrides):
    """Post a call as trunk-recorder does. An override of None omits the field."""
    fields = FIELDS | {"audio": build_audio()} | overrides
    parts = {
        name: ("call.wav", value, "audio/wav") if name == "audio" else (None, value)
        for name, value in fields.items()
        if value is not None
    }
    return await client.post("/api/call-upload", files=parts)


def set_transcription(upstream, *segments):
    upstream.set_response("/transcriptions", json.dumps({"segments": segments}))


async def test_a_trunk_recorder_call_is_stored_with_its_duration(driver, client):
    response = await upload_call(client, sources='[{"pos": 0, "src": 1, "tag": "6" hose"}]')

    assert (response.status_code, response.text) == (200, "Call imported successfully.\n")
    assert [call.duration_ms for call in await driver.list_rows(DispatchClip)] == [2000]


async def test_an_sdrtrunk_call_with_an_h2c_upgrade_header_is_stored(app):
    headers = {"Connection": "Upgrade, HTTP2-Settings", "Upgrade": "h2c", "HTTP2-Settings": ""}
    async with (
        serve_on_loopback(app) as address,
        httpx.AsyncClient(base_url=f"http://{address}", headers=headers, timeout=None) as client,
    ):
        response = await upload_call(client)

    assert response.text == "Call imported successfully.\n"


async def test_an_sdrtrunk_call_without_a_part_content_type_is_stored(driver, client):
    boundary = "--sdrtrunk-sdrtrunk-sdrtrunk"
    prefix = f"--{boundary}\r\nContent-Disposition: form-data; "
    head = "".join(f'{prefix}name="{name}"\r\n\r\n{value}\r\n' for name, value in FIELDS.items())
    head += f'{prefix}filename="call.mp3"; name="audio"\r\n\r\n'

    await client.post(
        "/api/call-upload",
        content=head.encode() + build_audio(2, "mp3", "mp3") + f"\r\n--{boundary}--\r\n".encode(),
        headers={"Content-Type": f"multipart/form-data; boundary={boundary}"},
    )

    assert [call.content_type for call in await driver.list_rows(DispatchClip)] == ["audio/mpeg"]


@pytest.mark.parametrize(
    ("overrides", "status", "text"),
    [
        ({"key": "wrong"}, 401, "Invalid API key for system 1 talkgroup 7."),
        (
            {"test": "1", "talkgroup": None, "dateTime": None, "audio": None},
            417,
            "Incomplete call data: no talkgroup",
        ),
        ({"system": "x"}, 417, "Incomplete call data: no system"),
        ({"dateTime": "9" * 30}, 417, "Incomplete call data: no datetime"),
        ({"audio": bytes(44)}, 417, "Incomplete call data: no audio"),
        ({"audio": b"text" * 100}, 415, "the file is not recognisable as"),
    ],
)
async def test_a_refused_call_gets_the_protocols_reply(driver, client, overrides, status, text):
    response = await upload_call(client, **overrides)

    assert (response.status_code, driver.list_files()) == (status, [])
    assert response.text.startswith(text)


async def test_a_body_that_is_not_multipart_is_refused(client):
    response = await client.post("/api/call-upload", json=FIELDS)

    assert (response.status_code, response.text) == (400, "Not a multipart content\n")


async def test_a_retried_call_is_a_duplicate_in_either_time_format(driver, client):
    await upload_call(client)

    response = await upload_call(client, dateTime="2027-01-08T03:55:00-08:00")

    assert (response.status_code, response.text) == (200, "duplicate call rejected\n")
    assert len(driver.list_files()) == 1


async def test_a_matching_call_is_attached_with_its_reliable_lines(
    driver, client, upstream, incident_id, premium_user
):
    improbable_segment = {"start": 1, "end": 2, "text": "Thanks for watching", "avg_logprob": -1.5}
    set_transcription(upstream, MATCHING_SEGMENT, improbable_segment)
    await upload_call(client)

    await driver.run_jobs(*JOBS)

    [clip] = (await driver.get_incident(premium_user))["clips"]
    assert clip["lines"] == [{"startS": 0, "text": "Engine 10 on scene, Harbor Avenue."}]


async def test_the_receivers_unit_tag_counts_as_a_mention(driver, client, upstream, incident_id):
    set_transcription(upstream, {"start": 0, "end": 1, "text": "On scene, Harbor Avenue."})
    await upload_call(client, sources='[{"pos": 0, "src": 1, "tag": "E10"}]')

    await driver.run_jobs(*JOBS)

    assert (await driver.get_incident())["clipCount"] == 1


async def test_a_call_is_attached_once_a_late_feed_lists_its_incident(driver, client, upstream):
    set_transcription(upstream, MATCHING_SEGMENT)
    await upload_call(client)
    await driver.run_jobs(*JOBS)

    await driver.poll_seattle(build_page_row("E10"))
    await driver.run_jobs(*JOBS)

    assert (await driver.get_incident())["clipCount"] == 1


async def test_a_call_with_patient_details_is_deleted(driver, client, upstream, incident_id):
    private_segment = {"start": 1, "end": 2, "text": "60-year-old male", "avg_logprob": -1.5}
    set_transcription(upstream, MATCHING_SEGMENT, private_segment)
    await upload_call(client)

    await driver.run_jobs(*JOBS)

    assert (await driver.list_rows(DispatchClip), driver.list_files()) == ([], [])


async def test_a_failed_transcription_is_retried(driver, client, upstream, clock, incident_id):
    upstream.set_response("/transcriptions", status=503)
    await upload_call(client)
    await driver.run_jobs(*JOBS)

    set_transcription(upstream, MATCHING_SEGMENT)
    clock.advance_time(timedelta(minutes=5))
    await driver.run_jobs(*JOBS)

    assert (await driver.get_incident())["clipCount"] == 1


async def test_an_unattached_call_is_not_served_with_a_valid_signature(
    driver, client, settings, clock
):
    await upload_call(client)
    [call] = await driver.list_rows(DispatchClip)
    url = create_url_signer(settings.secret_key, clock.now()).build_url(MediaKind.AUDIO, call.id)

    assert (await client.get(url)).status_code == 404


async def test_only_unattached_calls_are_deleted_within_an_hour(driver, client, clock, incident_id):
    await upload_call(client)
    clip_id = (await driver.upload_clip(incident_id)).json()["id"]

    clock.advance_time(timedelta(minutes=58))
    await driver.run_jobs("delete-unattached-calls")

    assert [str(clip.id) for clip in await driver.list_rows(DispatchClip)] == [clip_id]
    assert [path.name for path in driver.list_files()] == [clip_id]
