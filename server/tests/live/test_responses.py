import pytest
from fastapi import Request

from tripoint.live.responses import serve_cached_response


@pytest.fixture(autouse=True)
def add_cached_route(app):
    async def build_body():
        return b'{"items":[]}'

    @app.get("/cached")
    async def get_cached(request: Request):
        return await serve_cached_response(request, key="cached", topics=[], build=build_body)


async def test_body_is_sent_as_gzip(client):
    response = await client.get("/cached")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_client_without_gzip_receives_plain_json(client):
    response = await client.get("/cached", headers={"Accept-Encoding": "identity"})

    assert (response.headers.get("Content-Encoding"), response.json()) == (None, {"items": []})


async def test_matching_etag_gives_304(client):
    etag = (await client.get("/cached")).headers["ETag"]

    response = await client.get("/cached", headers={"If-None-Match": etag})

    assert response.status_code == 304
