from http import HTTPStatus

from fastapi import APIRouter

from tripoint.accounts import codes, pages, users
from tripoint.accounts.rate_limits import ClientAddressDependency
from tripoint.accounts.schemas import (
    Account,
    AnonymousUserRequest,
    CodeRequest,
    CreatedSession,
    VerificationRequest,
)
from tripoint.accounts.viewer import UserDependency, ViewerDependency
from tripoint.dependencies import ContextDependency

router = APIRouter(tags=["accounts"])
router.include_router(pages.router)


@router.post("/auth/anonymous")
async def create_anonymous_session(
    context: ContextDependency,
    client_address: ClientAddressDependency,
    body: AnonymousUserRequest | None = None,
) -> CreatedSession:
    language = (body or AnonymousUserRequest()).language
    return await users.create_anonymous_user(context, client_address, language)


@router.post("/auth/code", status_code=HTTPStatus.NO_CONTENT)
async def request_code(
    body: CodeRequest, context: ContextDependency, client_address: ClientAddressDependency
) -> None:
    await codes.send_code(context, body, client_address)


@router.post("/auth/verify")
async def verify_code(
    body: VerificationRequest, context: ContextDependency, viewer: ViewerDependency
) -> CreatedSession:
    """Sign in. With an anonymous user's token, that user is merged into the account."""
    await codes.consume_code(context, body.email, body.code)
    return await users.sign_in_user(context, body.email, body.language, viewer.user)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
async def revoke_session(context: ContextDependency, user: UserDependency) -> None:
    await users.revoke_session(context, user)


@router.get("/account")
async def get_account(context: ContextDependency, user: UserDependency) -> Account:
    return await users.load_account(context, user.user_id)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(context: ContextDependency, user: UserDependency) -> None:
    await users.delete_user_by_id(context, user.user_id)
