"""The status that every route gives each kind of caller."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import NamedTuple

import pytest
from fastapi.routing import iter_route_contexts

from dev.settings import OPERATOR_KEY
from tests.support.follows import build_follow
from tests.support.media import build_audio, build_image
from tests.support.seeding import seed_database
from tests.support.sign_in import EMAIL
from tests.support.sources import VALID_BODIES, serve_all_sources
from tests.support.users import create_user
from tripoint.accounts.codes import store_code
from tripoint.accounts.users import delete_user_by_id

SIGN_IN_CODE = {"email": "new@example.com", "code": "123456"}
DELETION_CODE = {"email": "former@example.com", "code": "654321"}
PREMIUM_DURATIONS = {
    "free": None,
    "premium": timedelta(days=7),
    "lapsed": timedelta(days=-1),
    "deleted": timedelta(days=7),
}


class Statuses(NamedTuple):
    no_token: int
    free: int
    premium: int
    lapsed: int
    deleted: int
    operator: int


OK = 200
"""Stands for any 2xx status."""

UNAUTHENTICATED = Statuses(OK, OK, OK, OK, OK, OK)
OPTIONAL_SESSION = Statuses(OK, OK, OK, OK, 401, OK)
SESSION = Statuses(401, OK, OK, OK, 401, 401)
PREMIUM = Statuses(403, 403, OK, 403, 401, 403)
OPERATOR = Statuses(401, 401, 401, 401, 401, OK)
INVALID_SIGNATURE = Statuses(404, 404, 404, 404, 404, 404)
INVALID_FORM_KEY = Statuses(401, 401, 401, 401, 401, 401)


@dataclass(frozen=True)
class Row:
    route_name: str
    request_line: str
    """Its placeholders are the fields of SeededData."""
    expected: Statuses
    body: dict = field(default_factory=dict)


CALL_FORM = {"system": "1", "talkgroup": "7", "dateTime": "1799409300"}
AUDIO_FILES = {"audio": build_audio()}
DEVICE_PATH = "/devices/00000000-0000-0000-0000-000000000001"

ACCESS_TABLE = [
    Row("openapi", "GET /openapi.json", UNAUTHENTICATED),
    Row("get_health", "GET /health", UNAUTHENTICATED),
    Row("list_layers", "GET /layers", UNAUTHENTICATED),
    Row("list_channels", "GET /channels", UNAUTHENTICATED),
    Row("get_signals", "GET /signals", UNAUTHENTICATED),
    Row("show_terms", "GET /terms", UNAUTHENTICATED),
    Row("show_privacy_policy", "GET /privacy", UNAUTHENTICATED),
    Row("show_deletion_form", "GET /delete-account", UNAUTHENTICATED),
    Row(
        "request_deletion_code", "POST /delete-account", UNAUTHENTICATED, {"data": {"email": EMAIL}}
    ),
    Row(
        "confirm_deletion", "POST /delete-account/confirm", UNAUTHENTICATED, {"data": DELETION_CODE}
    ),
    Row("create_anonymous_session", "POST /auth/anonymous", UNAUTHENTICATED),
    Row("request_code", "POST /auth/code", UNAUTHENTICATED, {"json": {"email": EMAIL}}),
    Row(
        "receive_apple_notification",
        "POST /store-notifications/apple",
        UNAUTHENTICATED,
        {"json": {"signedPayload": "payload"}},
    ),
    Row("verify_code", "POST /auth/verify", OPTIONAL_SESSION, {"json": SIGN_IN_CODE}),
    Row("list_stories", "GET /stories", OPTIONAL_SESSION),
    Row("get_story", "GET /stories/{story_id}", OPTIONAL_SESSION),
    Row("list_features", "GET /features?layers=earthquakes", OPTIONAL_SESSION),
    Row("get_feature", "GET /features/earthquakes:us1", OPTIONAL_SESSION),
    Row("list_aircraft", "GET /aircraft", OPTIONAL_SESSION),
    Row("get_incident", "GET /incidents/{incident_id}", OPTIONAL_SESSION),
    Row("list_regions", "GET /regions", OPTIONAL_SESSION),
    Row("get_entitlement", "GET /entitlement", OPTIONAL_SESSION),
    Row("get_account", "GET /account", SESSION),
    Row("delete_account", "DELETE /account", SESSION),
    Row("revoke_session", "DELETE /auth/session", SESSION),
    Row("list_follows", "GET /follows", SESSION),
    Row("replace_follows", "PUT /follows", SESSION, {"json": {"items": [build_follow()]}}),
    Row(
        "register_device",
        f"PUT {DEVICE_PATH}",
        SESSION,
        {"json": {"platform": "ios", "pushToken": "token"}},
    ),
    Row(
        "submit_purchase",
        "POST /purchases",
        SESSION,
        {"json": {"store": "apple", "plan": "weekly", "proof": "proof"}},
    ),
    Row("list_features", "GET /features?layers=earthquakes,storms", PREMIUM),
    Row("get_feature", "GET /features/nuclear_sites:Q1", PREMIUM),
    Row("list_briefs", "GET /briefs?region=europe", PREMIUM),
    Row("get_brief", "GET /briefs/{brief_id}", PREMIUM),
    Row("get_media", "GET {media_url}", UNAUTHENTICATED),
    Row("get_media", "GET {media_url}0", INVALID_SIGNATURE),
    Row(
        "upload_call",
        "POST /api/call-upload",
        UNAUTHENTICATED,
        {"data": CALL_FORM | {"key": OPERATOR_KEY}, "files": AUDIO_FILES},
    ),
    Row(
        "upload_call",
        "POST /api/call-upload",
        INVALID_FORM_KEY,
        {"data": CALL_FORM, "files": AUDIO_FILES},
    ),
    Row("list_operator_incidents", "GET /operator/incidents", OPERATOR),
    Row("get_operator_incident", "GET /operator/incidents/{incident_id}", OPERATOR),
    Row(
        "upload_clip",
        "POST /operator/incidents/{incident_id}/clips",
        OPERATOR,
        {"files": AUDIO_FILES},
    ),
    Row(
        "upload_photo",
        "POST /operator/incidents/{incident_id}/photos",
        OPERATOR,
        {"files": {"photo": build_image((16, 16))}},
    ),
    Row("delete_clip", "DELETE /operator/clips/{clip_id}", OPERATOR),
    Row("delete_photo", "DELETE /operator/photos/{photo_id}", OPERATOR),
    Row(
        "upload_readings",
        "POST /operator/signal-readings",
        OPERATOR,
        {"content": VALID_BODIES["signal-readings"]},
    ),
]


@pytest.fixture
def settings_overrides(upstream, tmp_path):
    return serve_all_sources(upstream, tmp_path)


@pytest.fixture
async def seeded_data(context, client, upstream):
    return await seed_database(context, client, upstream)


@pytest.fixture
def create_headers(context, operator_headers):
    """Each request gets a new user, since some routes end the session or change the tier."""

    async def create_headers(caller):
        if caller not in PREMIUM_DURATIONS:
            return operator_headers if caller == "operator" else {}
        user = await create_user(context, premium_duration=PREMIUM_DURATIONS[caller])
        if caller == "deleted":
            await delete_user_by_id(context, user.id)
        return user.headers

    return create_headers


def test_access_table_has_every_http_route(app):
    route_names = {route.name for route in iter_route_contexts(app.routes) if route.methods}

    assert {row.route_name for row in ACCESS_TABLE} == route_names


@pytest.mark.parametrize("caller", Statuses._fields)
async def test_every_route_gives_the_expected_status(
    context, client, seeded_data, create_headers, caller
):
    await store_code(context, **SIGN_IN_CODE)
    await store_code(context, **DELETION_CODE)

    statuses = []
    for row in ACCESS_TABLE:
        method, url = row.request_line.format(**vars(seeded_data)).split()
        headers = await create_headers(caller)
        response = await client.request(method, url, headers=headers, **row.body)
        statuses.append((row.request_line, OK if response.is_success else response.status_code))

    assert statuses == [(row.request_line, getattr(row.expected, caller)) for row in ACCESS_TABLE]


async def test_shared_routes_give_their_premium_fields_only_to_premium(
    client, seeded_data, create_headers
):
    async def list_premium_fields(caller):
        client.headers = await create_headers(caller)
        story = (await client.get(f"/stories/{seeded_data.story_id}")).json()
        incident = (await client.get(f"/incidents/{seeded_data.incident_id}")).json()
        feature = (await client.get("/features/earthquakes:us1")).json()
        [aircraft] = (await client.get("/aircraft")).json()["items"]
        region, *_ = (await client.get("/regions")).json()["items"]
        return [
            story["analysis"],
            incident["clips"],
            incident["photos"],
            feature.get("details"),
            aircraft.get("details"),
            region["latestDaily"]["summary"],
        ]

    # Premium is first, so that its responses are in the cache when the others ask.
    assert all(await list_premium_fields("premium"))
    for caller in ("no_token", "free", "lapsed", "operator"):
        assert not any(await list_premium_fields(caller)), caller
