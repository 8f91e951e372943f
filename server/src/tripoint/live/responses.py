"""Shared responses, cached as gzip bytes with an ETag."""

import asyncio
import gzip
import hashlib
import io
from collections.abc import Awaitable, Callable, Collection, Hashable, Iterable
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from cachetools import LRUCache
from fastapi import Request, Response
from pydantic import BaseModel

from tripoint.accounts.viewer import Viewer, find_cached_viewer
from tripoint.context import Context
from tripoint.dependencies import get_context

DEFAULT_TTL = timedelta(minutes=1)
MAX_INDEXED_URL_COUNT = 10_000

UrlKey = tuple[bytes, bool]
"""The digest of a path and query string, and whether the viewer has Premium."""


@dataclass(frozen=True, slots=True)
class CompressedBody:
    content: bytes
    etag: str

    def __sizeof__(self) -> int:
        return len(self.content)


def serialize_models(prefix: bytes, models: Iterable[BaseModel], suffix: bytes) -> bytes:
    """Join the JSON of `models` with commas. Of a generator, one model is in memory at a time."""
    output = io.BytesIO()
    output.write(prefix)
    for index, model in enumerate(models):
        output.write((b"," if index else b"") + model.model_dump_json().encode())
    output.write(suffix)
    return output.getvalue()


def compress_body(body: BaseModel | bytes) -> CompressedBody:
    content = body if isinstance(body, bytes) else body.model_dump_json().encode()
    digest = hashlib.blake2b(content, digest_size=12).hexdigest()
    return CompressedBody(gzip.compress(content, compresslevel=6), f'W/"{digest}"')


async def serve_cached_response(
    request: Request,
    *,
    key: Hashable,
    topics: Collection[str],
    build: Callable[[], Awaitable[BaseModel | bytes]],
    ttl: timedelta = DEFAULT_TTL,
) -> Response:
    """Respond with the JSON that `build` returns, reusing it until `topics` change or `ttl` ends.

    `key` must contain everything that the body depends on, including the viewer's tier.
    The middleware repeats the response for the same URL and tier without calling the route, so
    neither `key` nor access to the route may depend on anything else.
    """

    async def build_compressed_body() -> CompressedBody:
        return await asyncio.to_thread(compress_body, await build())

    context = await get_context(request)
    body = await context.cache.get_or_build(key, topics, ttl, build_compressed_body)
    viewer: Viewer | None = getattr(request.state, "viewer", None)
    for is_premium in [viewer.is_premium] if viewer else [False, True]:
        context.get_singleton(create_url_index)[hash_url(request), is_premium] = key
    return build_response(request, body)


async def find_cached_response(request: Request) -> Response | None:
    """Return what `serve_cached_response` served for this URL and tier, if it is still valid."""
    context = await get_context(request)
    viewer = await find_cached_viewer(context, request)
    if viewer is None:
        return None
    key = context.get_singleton(create_url_index).get((hash_url(request), viewer.is_premium))
    body = context.cache.find_value(key)
    return build_response(request, body) if isinstance(body, CompressedBody) else None


def create_url_index(_: Context) -> LRUCache[UrlKey, Hashable]:
    return LRUCache(MAX_INDEXED_URL_COUNT)


def hash_url(request: Request) -> bytes:
    """A digest keeps an index entry small, however long the URL is."""
    return hashlib.sha256(request.scope["raw_path"] + b"?" + request.scope["query_string"]).digest()


def build_response(request: Request, body: CompressedBody) -> Response:
    headers = {"ETag": body.etag, "Cache-Control": "private, no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" not in request.headers.get("accept-encoding", ""):
        return Response(
            gzip.decompress(body.content), headers=headers, media_type="application/json"
        )
    headers["Content-Encoding"] = "gzip"
    return Response(body.content, headers=headers, media_type="application/json")
