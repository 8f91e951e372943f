from fastapi import APIRouter

from tripoint.accounts import users
from tripoint.accounts.rate_limits import ClientAddressDependency
from tripoint.accounts.schemas import AnonymousUserRequest, CreatedSession
from tripoint.dependencies import ContextDependency

router = APIRouter(tags=["accounts"])


@router.post("/auth/anonymous")
async def create_anonymous_session(
    body: AnonymousUserRequest, context: ContextDependency, client_address: ClientAddressDependency
) -> CreatedSession:
    return await users.create_anonymous_user(context, client_address, body.language)
