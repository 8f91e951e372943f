"""The HTTP client for upstream data, with its time, size and redirect limits."""

from collections.abc import AsyncIterator, Collection, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from http import HTTPStatus
from importlib.metadata import version

import aiohttp

DEFAULT_TIMEOUT_SECONDS = 20.0
DEFAULT_MAX_BODY_BYTES = 15 * 1024 * 1024
MAX_REDIRECT_COUNT = 5


class FetchError(Exception):
    def __init__(
        self, message: str, *, status: int | None = None, retry_after: str | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.retry_after = retry_after


class ForbiddenHostError(FetchError):
    """The URL, or one of its redirects, is outside `allowed_hosts`."""


class NotModifiedError(Exception):
    """The upstream answered a conditional request with 304."""


@dataclass(frozen=True)
class Validators:
    etag: str | None = None
    last_modified: str | None = None

    def build_headers(self) -> dict[str, str]:
        headers = {"If-None-Match": self.etag, "If-Modified-Since": self.last_modified}
        return {name: value for name, value in headers.items() if value}


@dataclass(frozen=True)
class FetchRequest:
    url: str
    query: Mapping[str, str] | None = None
    """Added to the query string of `url`."""
    form: Mapping[str, str] | None = None
    """Makes the request a POST of these fields."""
    validators: Validators = field(default_factory=Validators)
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    max_body_bytes: int = DEFAULT_MAX_BODY_BYTES
    allowed_hosts: Collection[str] | None = None
    """Required for a URL found inside upstream data. It applies to every redirect too."""


@dataclass(frozen=True)
class FetchResponse:
    url: str
    """The URL after redirects."""
    body: bytes
    validators: Validators


class Fetcher:
    def __init__(self, session: aiohttp.ClientSession) -> None:
        self._session = session

    async def fetch(self, request: FetchRequest) -> FetchResponse:
        """Return the 2xx response. Raises NotModifiedError for 304, and FetchError otherwise."""
        try:
            async with self._session.request(
                "GET" if request.form is None else "POST",
                request.url,
                params=request.query,
                data=request.form,
                headers=request.validators.build_headers(),
                timeout=aiohttp.ClientTimeout(total=request.timeout_seconds),
                max_redirects=MAX_REDIRECT_COUNT,
                middlewares=[create_host_guard(request.allowed_hosts)],
            ) as response:
                check_status(response)
                return FetchResponse(
                    str(response.url),
                    await read_body(response, request.max_body_bytes),
                    read_validators(response),
                )
        except TimeoutError as error:
            raise FetchError(f"timeout after {request.timeout_seconds:g} s") from error
        except aiohttp.TooManyRedirects as error:
            raise FetchError(f"more than {MAX_REDIRECT_COUNT} redirects") from error
        except aiohttp.ClientError as error:
            raise FetchError(f"{type(error).__name__}: {error}") from error


@asynccontextmanager
async def open_fetcher(contact_email: str) -> AsyncIterator[Fetcher]:
    async with aiohttp.ClientSession(
        headers={"User-Agent": f"Tripoint/{version('tripoint')} ({contact_email})"},
        cookie_jar=aiohttp.DummyCookieJar(),
    ) as session:
        yield Fetcher(session)


def create_host_guard(allowed_hosts: Collection[str] | None) -> aiohttp.ClientMiddlewareType:
    async def check_host(
        request: aiohttp.ClientRequest, handler: aiohttp.ClientHandlerType
    ) -> aiohttp.ClientResponse:
        if allowed_hosts is not None and request.url.host not in allowed_hosts:
            raise ForbiddenHostError(
                f"host {request.url.host!r} is not one of {sorted(allowed_hosts)}"
            )
        return await handler(request)

    return check_host


def check_status(response: aiohttp.ClientResponse) -> None:
    if response.status == HTTPStatus.NOT_MODIFIED:
        raise NotModifiedError
    if response.status >= HTTPStatus.MULTIPLE_CHOICES:
        raise FetchError(
            f"HTTP status {response.status}",
            status=response.status,
            retry_after=response.headers.get("Retry-After"),
        )


def read_validators(response: aiohttp.ClientResponse) -> Validators:
    """Ignore a value that is not ASCII: its undecodable bytes could not be stored."""
    values = (response.headers.get(name) for name in ("ETag", "Last-Modified"))
    return Validators(*(value if value and value.isascii() else None for value in values))


async def read_body(response: aiohttp.ClientResponse, max_body_bytes: int) -> bytes:
    """Read the decompressed body. aiohttp inflates it in bounded chunks."""
    body = bytearray()
    async for chunk in response.content.iter_any():
        body += chunk
        if len(body) > max_body_bytes:
            raise FetchError(f"body exceeds {max_body_bytes} bytes")
    return bytes(body)
