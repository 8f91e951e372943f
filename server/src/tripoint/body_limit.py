"""Request body limits. FastAPI's `max_body_size` answers in plain text, not in our error shape."""

from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 64 * 1024
MAX_UPLOAD_BYTES = 20 * 1024 * 1024
UPLOAD_PATH_PREFIXES = ("/operator/", "/api/call-upload")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_upload = scope["path"].startswith(UPLOAD_PATH_PREFIXES)
        max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_JSON_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)), max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise HTTPException(413, f"the request body exceeds {max_bytes} bytes")
