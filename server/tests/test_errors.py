import socket

import httpx
import pytest
from fastapi import Request

from dev.settings import create_settings
from tripoint.body_limit import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES


@pytest.fixture(autouse=True)
def add_body_routes(app):
    @app.post("/size")
    @app.post("/operator/size")
    async def get_body_size(request: Request):
        return len(await request.body())


async def test_unknown_path_has_the_error_shape(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_unexpected_error_has_the_error_shape(app):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://api/failure")

    assert response.json() == {"code": "internal_error", "message": "Internal Server Error"}


@pytest.mark.parametrize(
    ("path", "max_bytes"), [("/size", MAX_JSON_BODY_BYTES), ("/operator/size", MAX_UPLOAD_BYTES)]
)
class TestBodyLimit:
    async def test_body_at_the_limit_is_accepted(self, client, path, max_bytes):
        response = await client.post(path, content=bytes(max_bytes))

        assert response.json() == max_bytes

    async def test_larger_body_gives_413(self, client, path, max_bytes):
        response = await client.post(path, content=bytes(max_bytes + 1))

        assert (response.status_code, response.json()["code"]) == (413, "body_too_large")

    async def test_larger_chunked_body_gives_413(self, client, path, max_bytes):
        async def generate_chunks():
            yield bytes(max_bytes)
            yield b"x"

        response = await client.post(path, content=generate_chunks())

        assert response.status_code == 413


class TestUnreachableDatabase:
    @pytest.fixture
    def settings(self, tmp_path):
        # A bound socket that does not listen refuses connections.
        with socket.socket() as closed_socket:
            closed_socket.bind(("127.0.0.1", 0))
            port = closed_socket.getsockname()[1]
            yield create_settings(f"postgresql://127.0.0.1:{port}/tripoint", tmp_path)

    async def test_request_gives_503(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
