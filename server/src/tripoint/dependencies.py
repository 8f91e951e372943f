"""FastAPI dependencies that every subject uses."""

import secrets
from http import HTTPStatus
from typing import Annotated, cast

from fastapi import APIRouter, Depends
from fastapi.requests import HTTPConnection
from fastapi.security import APIKeyHeader

from tripoint.context import Context
from tripoint.errors import ApiError
from tripoint.settings import Settings

operator_key_header = APIKeyHeader(name="X-Operator-Key", auto_error=False)


async def get_context(connection: HTTPConnection) -> Context:
    return cast(Context, connection.app.state.context)


ContextDependency = Annotated[Context, Depends(get_context)]


def is_operator_key(settings: Settings, key: str) -> bool:
    return secrets.compare_digest(key.encode(), settings.operator_key.get_secret_value().encode())


async def require_operator(
    context: ContextDependency, key: Annotated[str | None, Depends(operator_key_header)]
) -> None:
    if not is_operator_key(context.settings, key or ""):
        message = "the X-Operator-Key header is missing or wrong"
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_operator_key", message)


def create_operator_router() -> APIRouter:
    """Return a router under /operator that requires the operator key."""
    return APIRouter(
        prefix="/operator",
        tags=["operator"],
        dependencies=[Depends(require_operator)],
    )
