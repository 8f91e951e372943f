"""The one error shape of the API, and the handlers that produce it."""

import logging
import math
from collections.abc import Mapping
from datetime import timedelta
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from tripoint.database import OUTAGE_ERRORS, describe_outage
from tripoint.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    """Stable identifier of the error, for programs."""
    message: str


class ApiError(Exception):
    def __init__(
        self, status: HTTPStatus, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.headers = headers


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, resource_id: object) -> None:
        message = f"{resource_name} {str(resource_id)!r} does not exist"
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", message)


class InvalidRequestError(ApiError):
    def __init__(self, message: str, code: str = "invalid_request") -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message)


class PremiumRequiredError(ApiError):
    def __init__(self, resource_name: str) -> None:
        message = f"{resource_name} requires Premium"
        super().__init__(HTTPStatus.FORBIDDEN, "premium_required", message)


class RateLimitError(ApiError):
    def __init__(self, retry_after: timedelta) -> None:
        seconds = max(1, math.ceil(retry_after.total_seconds()))
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            "rate_limited",
            f"rate limit exceeded; retry in {seconds} s",
            {"Retry-After": str(seconds)},
        )


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error))
    return JSONResponse(body.model_dump(), error.status, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        # The member name of status 413 differs between Python versions.
        code = "body_too_large" if status == 413 else status.name.lower()
        return build_error_response(ApiError(status, code, error.detail, error.headers))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}"
            f" (received {issue.get('input')!a:.80})"
            for issue in error.errors()[:10]
        )
        return build_error_response(InvalidRequestError(message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        """Starlette raises the error again after the response, and Uvicorn logs it."""
        status = HTTPStatus.INTERNAL_SERVER_ERROR
        return build_error_response(ApiError(status, "internal_error", status.phrase))

    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("database unavailable: %s", describe_outage(error))
        return build_error_response(
            ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE,
                "database_unavailable",
                "the database is unavailable",
                {"Retry-After": "2"},
            )
        )

    for error_type in OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)
