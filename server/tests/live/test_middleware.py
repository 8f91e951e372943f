from datetime import timedelta

import pytest
from fastapi import Request

from tests.support.users import create_user
from tripoint.accounts.viewer import ViewerDependency
from tripoint.live.responses import DEFAULT_TTL, serve_cached_response


@pytest.fixture(autouse=True)
def route_calls(app):
    """Adds a route whose body is the page number and the tier, and returns its calls."""
    calls = []

    @app.get("/cached")
    async def get_cached(request: Request, viewer: ViewerDependency, page: int = 1):
        calls.append(page)
        body = f"{page} {'premium' if viewer.is_premium else 'free'}"

        async def build_body():
            return body.encode()

        return await serve_cached_response(request, key=body, topics=["stories"], build=build_body)

    return calls


async def test_repeated_request_does_not_reach_the_route(client, premium_user, route_calls):
    await client.get("/cached", headers=premium_user.headers)

    response = await client.get("/cached", headers=premium_user.headers)

    assert (response.text, len(route_calls)) == ("1 premium", 1)


async def test_other_query_string_has_its_own_response(client):
    await client.get("/cached?page=1")

    assert (await client.get("/cached?page=2")).text == "2 free"


async def test_premium_response_is_not_repeated_for_a_free_user(client, premium_user, free_user):
    await client.get("/account", headers=free_user.headers)
    await client.get("/cached", headers=premium_user.headers)

    assert (await client.get("/cached", headers=free_user.headers)).text == "1 free"


async def test_premium_response_is_not_repeated_after_premium_ends(client, context, clock):
    user = await create_user(context, premium_duration=timedelta(seconds=1))
    await client.get("/cached", headers=user.headers)

    clock.advance_time(timedelta(seconds=1))

    assert (await client.get("/cached", headers=user.headers)).text == "1 free"


async def test_invalid_token_is_refused_for_a_cached_url(client):
    await client.get("/cached")

    response = await client.get("/cached", headers={"Authorization": "Bearer invalid"})

    assert response.status_code == 401


async def test_revoked_token_is_refused_for_a_cached_url(client, free_user):
    await client.get("/cached", headers=free_user.headers)

    await client.delete("/auth/session", headers=free_user.headers)

    assert (await client.get("/cached", headers=free_user.headers)).status_code == 401


async def test_request_reaches_the_route_after_an_invalidation(client, context, route_calls):
    await client.get("/cached")

    context.cache.invalidate_topics(["stories"])
    await client.get("/cached")

    assert len(route_calls) == 2


async def test_request_reaches_the_route_after_the_ttl(client, clock, route_calls):
    await client.get("/cached")

    clock.advance_time(DEFAULT_TTL)
    await client.get("/cached")

    assert len(route_calls) == 2
