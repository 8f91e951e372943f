import asyncio
from datetime import timedelta

import pytest

from tests.support.service_account import create_service_account_file
from tripoint.google_oauth import AccessTokenProvider, GoogleOAuthError, load_service_account


@pytest.fixture
def provider(upstream, tmp_path):
    account = load_service_account(create_service_account_file(upstream, tmp_path))
    return AccessTokenProvider(account, "test-scope")


async def test_signed_assertion_is_exchanged_for_a_token(provider, clock):
    assert await provider.get_access_token(clock.now()) == "token-for:test-scope"


async def test_concurrent_callers_share_one_request(provider, upstream, clock):
    await asyncio.gather(*(provider.get_access_token(clock.now()) for _ in range(5)))

    assert len(upstream.requests) == 1


async def test_token_is_replaced_before_it_expires(provider, upstream, clock):
    await provider.get_access_token(clock.now())
    await provider.get_access_token(clock.now() + timedelta(minutes=59, seconds=30))

    assert len(upstream.requests) == 2


@pytest.mark.parametrize(("status", "body"), [(400, "{}"), (200, "<html>")])
async def test_refusal_or_malformed_reply_raises(provider, upstream, clock, status, body):
    upstream.set_response("/token", body, status=status)

    with pytest.raises(GoogleOAuthError):
        await provider.get_access_token(clock.now())
