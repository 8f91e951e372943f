import asyncio
from collections import Counter
from datetime import timedelta

import httpx
import pytest
from asgi_lifespan import LifespanManager
from fastapi import Request

from tests.support.sign_in import EMAIL
from tripoint.accounts.rate_limits import get_client_address
from tripoint.app import create_app


async def post_from_address(app, client_address, path, body=None):
    transport = httpx.ASGITransport(app, client=(client_address, 50000))
    async with httpx.AsyncClient(transport=transport, base_url="http://api") as client:
        return await client.post(path, json=body)


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def test_address_gets_five_codes_across_api_instances(app, settings, services):
    second_app = create_app(settings, services)

    async with LifespanManager(second_app, startup_timeout=60, shutdown_timeout=60):
        status_counts = await count_statuses(
            post_from_address(target_app, f"192.0.2.{index}", "/auth/code", {"email": EMAIL})
            for index, target_app in enumerate([app, second_app] * 4)
        )

    assert status_counts == {204: 5, 429: 3}


async def test_client_gets_thirty_codes(flow):
    requests = (flow.request_code(f"reader{index}@example.com") for index in range(31))

    assert await count_statuses(requests) == {204: 30, 429: 1}


async def test_each_client_creates_sixty_anonymous_users(app):
    addresses = ["192.0.2.1"] * 61 + ["192.0.2.2"]

    requests = (post_from_address(app, address, "/auth/anonymous") for address in addresses)

    assert await count_statuses(requests) == {200: 61, 429: 1}


async def test_retry_after_gives_the_time_until_the_oldest_request_expires(flow, clock):
    for _ in range(5):
        await flow.request_code()
        clock.advance_time(timedelta(minutes=4))

    assert (await flow.request_code()).headers["Retry-After"] == str(40 * 60)


async def test_limit_ends_after_an_hour(flow, clock):
    for _ in range(6):
        await flow.request_code()

    clock.advance_time(timedelta(hours=1))

    assert (await flow.request_code()).status_code == 204


async def test_mail_failures_do_not_count_against_the_address(flow):
    flow.mailer.is_available = False
    for _ in range(5):
        await flow.request_code()
    flow.mailer.is_available = True

    assert (await flow.request_code()).status_code == 204


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
async def test_client_address_identifies_one_subscriber(host, expected_address):
    request = Request({"type": "http", "client": (host, 50000)})

    assert await get_client_address(request) == expected_address
