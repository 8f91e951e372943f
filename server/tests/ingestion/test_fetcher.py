import asyncio
import gzip
import zlib

import pytest
from aiohttp import web

from tripoint.ingestion.fetcher import (
    FetchError,
    FetchRequest,
    NotModifiedError,
    Validators,
    open_fetcher,
)


@pytest.fixture
async def fetcher():
    async with open_fetcher("operator@example.com") as fetcher:
        yield fetcher


async def test_gzip_body_is_decompressed(fetcher, upstream):
    url = upstream.set_response("/", gzip.compress(b"text"), headers={"Content-Encoding": "gzip"})

    response = await fetcher.fetch(FetchRequest(url))

    assert response.body == b"text"


async def test_user_agent_names_the_contact_address(fetcher, upstream):
    await fetcher.fetch(FetchRequest(upstream.set_response("/")))

    assert "operator@example.com" in upstream.requests[0].headers["User-Agent"]


async def test_query_is_added_to_the_query_of_the_url(fetcher, upstream):
    url = upstream.set_response("/") + "?format=json"

    await fetcher.fetch(FetchRequest(url, query={"offset": "2"}))

    assert dict(upstream.requests[0].query) == {"format": "json", "offset": "2"}


async def test_status_304_raises_not_modified(fetcher, upstream):
    url = upstream.set_response("/", status=304)

    with pytest.raises(NotModifiedError):
        await fetcher.fetch(FetchRequest(url, validators=Validators(etag='"1"')))


async def test_validator_that_is_not_ascii_is_ignored(fetcher, upstream):
    url = upstream.set_response("/feed", headers={"Last-Modified": "lun., 08 févr. 2027"})

    response = await fetcher.fetch(FetchRequest(url))

    assert response.validators.last_modified is None


async def test_error_status_is_named(fetcher, upstream):
    with pytest.raises(FetchError, match="HTTP status 503"):
        await fetcher.fetch(FetchRequest(upstream.set_response("/", status=503)))


async def test_hanging_upstream_times_out(fetcher, upstream):
    url = upstream.set_handler("/", lambda _: asyncio.Event().wait())

    with pytest.raises(FetchError, match="timeout"):
        await fetcher.fetch(FetchRequest(url, timeout_seconds=0.2))


async def test_dripping_upstream_times_out(fetcher, upstream):
    async def send_slowly(request):
        response = web.StreamResponse()
        await response.prepare(request)
        while True:
            await response.write(b"x")
            await asyncio.sleep(0.02)

    with pytest.raises(FetchError, match="timeout"):
        await fetcher.fetch(
            FetchRequest(upstream.set_handler("/", send_slowly), timeout_seconds=0.2)
        )


async def test_endless_gzip_stream_stops_at_the_size_limit(fetcher, upstream):
    async def send_endless_gzip(request):
        response = web.StreamResponse(headers={"Content-Encoding": "gzip"})
        await response.prepare(request)
        compressor = zlib.compressobj(wbits=31)
        while True:
            chunk = compressor.compress(bytes(1 << 22)) + compressor.flush(zlib.Z_SYNC_FLUSH)
            await response.write(chunk)
            await asyncio.sleep(0)

    with pytest.raises(FetchError, match="body exceeds"):
        await fetcher.fetch(FetchRequest(upstream.set_handler("/", send_endless_gzip)))


async def test_redirect_loop_fails(fetcher, upstream):
    url = upstream.set_response("/loop", status=302, headers={"Location": "/loop"})

    with pytest.raises(FetchError, match="redirects"):
        await fetcher.fetch(FetchRequest(url))


async def test_host_outside_allowed_hosts_is_not_contacted(fetcher, upstream):
    request = FetchRequest(upstream.set_response("/"), allowed_hosts={"cameras.example"})

    with pytest.raises(FetchError, match="is not one of"):
        await fetcher.fetch(request)

    assert upstream.requests == []


async def test_redirect_outside_allowed_hosts_is_not_followed(fetcher, upstream):
    other_host_url = upstream.set_response("/target").replace("127.0.0.1", "localhost")
    url = upstream.set_response("/start", status=302, headers={"Location": other_host_url})

    with pytest.raises(FetchError, match="is not one of"):
        await fetcher.fetch(FetchRequest(url, allowed_hosts={"127.0.0.1"}))

    assert [request.path for request in upstream.requests] == ["/start"]
