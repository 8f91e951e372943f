from http import HTTPStatus

from fastapi import APIRouter, Request
from fastapi.responses import PlainTextResponse
from starlette.datastructures import FormData

from tripoint.context import Context
from tripoint.dependencies import ContextDependency, is_operator_key
from tripoint.errors import ApiError
from tripoint.incidents.media.clips import store_radio_call
from tripoint.incidents.radio.upload import (
    IncompleteCallError,
    get_identifier,
    get_text,
    parse_call_upload,
)

# The senders compare the plain-text replies, so this route is outside the JSON API's schema.
router = APIRouter(include_in_schema=False)


@router.post("/api/call-upload")
async def upload_call(request: Request, context: ContextDependency) -> PlainTextResponse:
    if request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        async with request.form() as form:
            status, message = await accept_call(context, form)
    else:
        status, message = HTTPStatus.BAD_REQUEST, "Not a multipart content"
    return PlainTextResponse(f"{message}\n", status)


async def accept_call(context: Context, form: FormData) -> tuple[HTTPStatus, str]:
    if not is_operator_key(context.settings, get_text(form, "key")):
        system, talkgroup = get_identifier(form, "system"), get_identifier(form, "talkgroup")
        return (
            HTTPStatus.UNAUTHORIZED,
            f"Invalid API key for system {system} talkgroup {talkgroup}.",
        )
    try:
        is_new = await store_radio_call(context, await parse_call_upload(form))
    except IncompleteCallError as error:
        return HTTPStatus.EXPECTATION_FAILED, f"Incomplete call data: no {error}"
    except ApiError as error:
        return error.status, str(error)
    return HTTPStatus.OK, "Call imported successfully." if is_new else "duplicate call rejected"
