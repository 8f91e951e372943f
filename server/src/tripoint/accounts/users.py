"""Creates, merges and deletes users."""

from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.rate_limits import ANONYMOUS_USERS_PER_CLIENT, consume_rate_limit
from tripoint.accounts.schemas import Account, CreatedSession
from tripoint.accounts.sessions import create_session_token
from tripoint.accounts.tables import User
from tripoint.context import Context


async def create_anonymous_user(
    context: Context, client_address: str, language: str
) -> CreatedSession:
    async with context.begin_transaction() as session:
        await consume_rate_limit(context, session, ANONYMOUS_USERS_PER_CLIENT, client_address)
        user = User(language=language, created_at=context.services.clock.now())
        session.add(user)
        await session.flush()
        return await start_session(context, session, user)


async def start_session(context: Context, session: AsyncSession, user: User) -> CreatedSession:
    token = await create_session_token(context, session, user.id)
    return CreatedSession(token=token, account=Account.model_validate(user))
