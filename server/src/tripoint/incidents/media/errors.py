from http import HTTPStatus

from tripoint.errors import ApiError, InvalidRequestError


class UnsupportedMediaError(ApiError):
    def __init__(self, expected_formats: str) -> None:
        message = f"the file is not recognisable as {expected_formats}"
        super().__init__(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, "unsupported_media_type", message)


class InvalidMediaError(InvalidRequestError):
    def __init__(self, message: str) -> None:
        super().__init__(message, "invalid_media")
