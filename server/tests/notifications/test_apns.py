from datetime import UTC, datetime, timedelta

import jwt
import pytest
from aiohttp import web
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import ValidationError

from tripoint.notifications.apns import ApnsSender
from tripoint.notifications.platforms import create_push_sender
from tripoint.notifications.sender import PushOutcome
from tripoint.notifications.settings import NotificationSettings

PATH = "/3/device/device-token"
SIGNING_KEY = ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def apns_settings(upstream, tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_bytes(
        SIGNING_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    upstream.set_response(PATH)
    return NotificationSettings(
        apns_key_file=key_file,
        apns_key_id="KEY1",
        apns_team_id="TEAM1",
        application_id="com.example.tripoint",
        apns_url=upstream.get_url("/"),
    )


@pytest.fixture
def sender(apns_settings, http_client, clock):
    return ApnsSender(apns_settings, apns_settings.apns_key_file.read_text(), http_client, clock)


def list_provider_tokens(upstream):
    return [item.headers["authorization"].removeprefix("bearer ") for item in upstream.requests]


async def test_payload_has_the_alert_and_the_brief_id(sender, upstream, message):
    payloads = []

    async def record_payload(request):
        payloads.append(await request.json())
        return web.Response()

    upstream.set_handler(PATH, record_payload)

    await sender.send_push(message)

    assert payloads == [
        {
            "aps": {"alert": {"title": "Europe", "body": "Port reopens"}, "sound": "default"},
            "body": {"briefId": str(message.brief_id)},
        }
    ]


async def test_headers_have_the_topic_expiry_and_collapse_id(sender, upstream, message):
    await sender.send_push(message)

    headers = upstream.requests[0].headers
    assert {name: value for name, value in headers.items() if name.startswith("apns-")} == {
        "apns-topic": "com.example.tripoint",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-expiration": "1799452800",
        "apns-collapse-id": "delivery-1",
    }


async def test_provider_token_is_signed_by_the_team(sender, upstream, message, clock):
    await sender.send_push(message)

    [token] = list_provider_tokens(upstream)
    public_key = jwt.Key.load(SIGNING_KEY.public_key(), "ES256")
    claims = jwt.decode(token, public_key, ["ES256"], options={"verify_iat": False})
    assert claims == {"iss": "TEAM1", "iat": clock.now().timestamp()}
    assert jwt.get_unverified_header(token)["kid"] == "KEY1"


@pytest.mark.parametrize(("minute_count", "token_count"), [(20, 1), (59, 2)])
async def test_provider_token_lasts_between_20_and_60_minutes(
    sender, upstream, message, clock, minute_count, token_count
):
    await sender.send_push(message)
    clock.advance_time(timedelta(minutes=minute_count))
    await sender.send_push(message)

    assert len(set(list_provider_tokens(upstream))) == token_count


async def test_expired_provider_token_is_signed_again(sender, upstream, message):
    upstream.set_response(PATH, '{"reason": "ExpiredProviderToken"}', status=403)

    await sender.send_push(message)
    await sender.send_push(message)

    assert len(set(list_provider_tokens(upstream))) == 2


@pytest.mark.parametrize(
    ("status", "reason", "expected"),
    [
        (410, "Unregistered", PushOutcome.INVALID_TOKEN),
        (410, "ExpiredToken", PushOutcome.INVALID_TOKEN),
        (400, "BadDeviceToken", PushOutcome.REJECTED),
        (403, "InvalidProviderToken", PushOutcome.REJECTED),
        (413, "PayloadTooLarge", PushOutcome.REJECTED),
        (403, "ExpiredProviderToken", PushOutcome.RETRYABLE),
        (429, "TooManyRequests", PushOutcome.RETRYABLE),
        (503, "ServiceUnavailable", PushOutcome.RETRYABLE),
    ],
)
async def test_error_reply_gives_its_outcome(sender, upstream, message, status, reason, expected):
    upstream.set_response(PATH, f'{{"reason": "{reason}"}}', status=status)

    assert (await sender.send_push(message)).outcome is expected


async def test_unregistered_reply_gives_the_time_of_invalidation(sender, upstream, message):
    upstream.set_response(
        PATH, '{"reason": "Unregistered", "timestamp": 1799452800000}', status=410
    )

    assert (await sender.send_push(message)).invalidated_at == datetime(2027, 1, 9, tzinfo=UTC)


async def test_ios_push_is_routed_to_apns(apns_settings, message):
    assert (await create_push_sender(apns_settings).send_push(message)).outcome is PushOutcome.SENT


async def test_platform_without_credentials_rejects_the_push(message):
    result = await create_push_sender(NotificationSettings()).send_push(message)

    assert result.outcome is PushOutcome.REJECTED


def test_key_without_its_identifiers_is_refused_at_start(apns_settings):
    with pytest.raises(ValidationError, match="APNS_KEY_ID"):
        NotificationSettings(apns_key_file=apns_settings.apns_key_file)
