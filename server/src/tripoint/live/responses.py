"""Shared responses, cached as gzip bytes with an ETag."""

import asyncio
import gzip
import hashlib
from collections.abc import Awaitable, Callable, Collection, Hashable
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from fastapi import Request, Response
from pydantic import BaseModel

from tripoint.dependencies import get_context

DEFAULT_TTL = timedelta(minutes=1)


@dataclass(frozen=True, slots=True)
class CompressedBody:
    content: bytes
    etag: str

    def __sizeof__(self) -> int:
        return len(self.content)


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
    """

    async def build_compressed_body() -> CompressedBody:
        return await asyncio.to_thread(compress_body, await build())

    context = await get_context(request)
    body = await context.cache.get_or_build(key, topics, ttl, build_compressed_body)
    headers = {"ETag": body.etag, "Cache-Control": "private, no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" not in request.headers.get("accept-encoding", ""):
        return Response(
            gzip.decompress(body.content), headers=headers, media_type="application/json"
        )
    headers["Content-Encoding"] = "gzip"
    return Response(body.content, headers=headers, media_type="application/json")
