"""Logs hold no code, token or email address, even when the message of an error does."""

import logging
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest

from tests.support.briefs import create_period_stories, generate_briefs
from tests.support.follows import build_follow, put_device, put_follows
from tests.support.google_play import SUBSCRIPTION_PATH, GooglePlayApi
from tests.support.server import serve_on_loopback
from tests.support.service_account import create_service_account_file
from tests.support.sign_in import EMAIL, SignInFlow
from tests.support.users import create_user, submit_purchase
from tripoint.billing.stores import create_purchase_verifier
from tripoint.job import run_job
from tripoint.logs import RedactingFormatter
from tripoint.notifications.platforms import create_push_sender
from tripoint.worker import JOBS_BY_NAME


@pytest.fixture
def settings_overrides(settings_overrides, upstream, tmp_path):
    key_file = create_service_account_file(upstream, tmp_path)
    return settings_overrides | {
        "google_play_key_file": key_file,
        "google_play_api_url": upstream.get_url("/"),
        "fcm_service_account_file": key_file,
        "fcm_url": upstream.get_url("/"),
    }


@pytest.fixture
def services(services, settings):
    return replace(
        services,
        purchase_verifier=create_purchase_verifier(settings),
        push_sender=create_push_sender(settings),
    )


@pytest.fixture
async def client(app):
    """Goes through Uvicorn, which logs the errors that no handler expects."""
    async with (
        serve_on_loopback(app) as address,
        httpx.AsyncClient(base_url=f"http://{address}", timeout=None) as client,
    ):
        yield client


@pytest.fixture(autouse=True)
def configure_log_capture(caplog, monkeypatch):
    caplog.set_level(logging.DEBUG, "tripoint")
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


async def test_sign_in_logs_no_address_code_or_token(client, services, caplog):
    flow = SignInFlow(client, services.mailer)
    headers = await flow.sign_in()
    await flow.verify_code()
    await client.delete("/account", headers=headers)
    await client.get("/account", headers=headers)
    services.mailer.is_available = False
    await flow.request_code()

    secrets = [EMAIL, services.mailer.get_last_code(), headers["Authorization"].split()[1]]
    assert "mail delivery failed" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


async def test_failed_store_requests_log_no_token(
    context, client, clock, upstream, free_user, caplog
):
    store = GooglePlayApi(upstream, clock.now())
    store.set_subscription(clock.now() + timedelta(days=7))
    store.set_acknowledgement_status(500)
    await submit_purchase(client, free_user.headers, "weekly-token", store="google")
    upstream.set_response(SUBSCRIPTION_PATH, "unknown weekly-token")
    clock.advance_time(timedelta(days=1))

    await run_job(context, JOBS_BY_NAME["check-purchases"])

    assert len(caplog.records) == 2
    assert "token" not in caplog.text


async def test_failed_push_logs_no_token(context, client, clock, upstream, premium_user, caplog):
    await create_period_stories(context)
    await generate_briefs(context)
    await put_follows(client, premium_user, build_follow())
    await put_device(client, premium_user, "push-token", platform="android")
    upstream.set_response("/v1/projects/tripoint-test/messages:send", "push-token", status=400)
    clock.advance_time(timedelta(minutes=30))

    await run_job(context, JOBS_BY_NAME["deliver-notifications"])

    assert "1 pushes failed" in caplog.text
    assert "token" not in caplog.text


async def test_unexpected_database_error_logs_no_address(app, context, client, caplog):
    @app.post("/users")
    async def insert_user():
        await create_user(context, email=EMAIL)

    for _ in range(2):
        await client.post("/users")

    assert "UniqueViolation" in caplog.text
    assert EMAIL not in caplog.text
