"""The public web pages that the stores require: terms, privacy and account deletion."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from tripoint.accounts.codes import consume_code, send_code
from tripoint.accounts.rate_limits import ClientAddressDependency
from tripoint.accounts.rendering import render_template
from tripoint.accounts.schemas import CodeRequest, VerificationRequest
from tripoint.accounts.users import delete_user_by_email
from tripoint.context import Context
from tripoint.dependencies import ContextDependency
from tripoint.errors import ApiError, InvalidRequestError

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

FormText = Annotated[str, Form()]

router = APIRouter(include_in_schema=False)


@router.get("/terms")
async def show_terms(context: ContextDependency) -> HTMLResponse:
    return render_page(context, "terms.html")


@router.get("/privacy")
async def show_privacy_policy(context: ContextDependency) -> HTMLResponse:
    return render_page(context, "privacy.html")


@router.get("/delete-account")
async def show_deletion_form(context: ContextDependency) -> HTMLResponse:
    return render_page(context, "deletion_request.html")


@router.post("/delete-account")
async def request_deletion_code(
    context: ContextDependency, client_address: ClientAddressDependency, email: FormText = ""
) -> HTMLResponse:
    try:
        request = CodeRequest(email=email)
        await send_code(context, request, client_address)
    except (ValidationError, ApiError) as error:
        return render_form_error(context, "deletion_request.html", error, email)
    return render_page(context, "deletion_confirmation.html", email=request.email)


@router.post("/delete-account/confirm")
async def confirm_deletion(
    context: ContextDependency, email: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        request = VerificationRequest(email=email, code=code)
        await consume_code(context, request.email, request.code)
    except (ValidationError, ApiError) as error:
        return render_form_error(context, "deletion_confirmation.html", error, email)
    had_account = await delete_user_by_email(context, request.email)
    return render_page(
        context, "deletion_result.html", email=request.email, had_account=had_account
    )


def render_page(
    context: Context, template_name: str, status: HTTPStatus = HTTPStatus.OK, **values: object
) -> HTMLResponse:
    html = render_template(template_name, contact_email=context.settings.contact_email, **values)
    return HTMLResponse(html, status, SECURITY_HEADERS)


def render_form_error(
    context: Context, template_name: str, error: ValidationError | ApiError, email: str
) -> HTMLResponse:
    if isinstance(error, ValidationError):
        error = InvalidRequestError("a form field is malformed")
    response = render_page(context, template_name, error.status, error_code=error.code, email=email)
    response.headers.update(error.headers or {})
    return response
