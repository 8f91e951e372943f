import json
from dataclasses import replace
from datetime import timedelta

import pytest
from aiohttp import web
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tripoint.google_oauth import load_service_account
from tripoint.notifications.fcm import FcmSender
from tripoint.notifications.platforms import create_push_sender
from tripoint.notifications.sender import PushOutcome
from tripoint.notifications.settings import NotificationSettings

PATH = "/v1/projects/tripoint/messages:send"
PRIVATE_KEY = rsa.generate_private_key(65537, 2048).private_bytes(
    Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
)


@pytest.fixture
def key_file(upstream, tmp_path):
    token_uri = upstream.set_response("/token", '{"access_token": "access", "expires_in": 3600}')
    account = {
        "project_id": "tripoint",
        "client_email": "push@tripoint.example",
        "private_key": PRIVATE_KEY.decode(),
        "token_uri": token_uri,
    }
    path = tmp_path / "account.json"
    path.write_text(json.dumps(account))
    return path


@pytest.fixture
def sender(upstream, key_file, http_client, clock):
    return FcmSender(upstream.get_url("/"), load_service_account(key_file), http_client, clock)


def build_error(status, error_code):
    detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    return json.dumps({"error": {"status": status, "details": [detail] if error_code else []}})


async def test_message_has_the_text_channel_and_encoded_brief_id(sender, upstream, message):
    messages = []

    async def record_message(request):
        messages.append((await request.json())["message"])
        return web.json_response({"name": "projects/tripoint/messages/1"})

    upstream.set_handler(PATH, record_message)

    await sender.send_push(message)

    assert messages == [
        {
            "token": "device-token",
            "notification": {"title": "Europe", "body": "Port reopens"},
            "data": {
                "title": "Europe",
                "message": "Port reopens",
                "body": f'{{"briefId": "{message.brief_id}"}}',
                "channelId": "briefs",
            },
            "android": {
                "priority": "HIGH",
                "ttl": "43200s",
                "collapseKey": "delivery-1",
                "notification": {"channelId": "briefs", "tag": "delivery-1"},
            },
        }
    ]


@pytest.mark.parametrize(
    ("status", "body", "expected"),
    [
        (404, build_error("NOT_FOUND", "UNREGISTERED"), PushOutcome.INVALID_TOKEN),
        (404, build_error("NOT_FOUND", None), PushOutcome.REJECTED),
        (400, build_error("INVALID_ARGUMENT", "INVALID_ARGUMENT"), PushOutcome.REJECTED),
        (403, build_error("PERMISSION_DENIED", "SENDER_ID_MISMATCH"), PushOutcome.REJECTED),
        (429, build_error("RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED"), PushOutcome.RETRYABLE),
        (502, "<html>Bad Gateway</html>", PushOutcome.RETRYABLE),
    ],
)
async def test_error_reply_gives_its_outcome(sender, upstream, message, status, body, expected):
    upstream.set_response(PATH, body, status=status)

    assert (await sender.send_push(message)).outcome is expected


@pytest.mark.parametrize(("headers", "second_count"), [({"Retry-After": "120"}, 120), ({}, 60)])
async def test_quota_reply_sets_the_retry_delay(sender, upstream, message, headers, second_count):
    upstream.set_response(PATH, status=429, headers=headers)

    assert (await sender.send_push(message)).retry_after == timedelta(seconds=second_count)


async def test_android_push_reaches_fcm_with_an_access_token(upstream, key_file, message):
    upstream.set_response(PATH, "{}")
    settings = NotificationSettings(
        fcm_service_account_file=key_file, fcm_url=upstream.get_url("/")
    )

    await create_push_sender(settings).send_push(replace(message, platform="android"))

    assert upstream.requests[-1].headers["Authorization"] == "Bearer access"
