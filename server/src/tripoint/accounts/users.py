"""Creates, merges and deletes users."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.rate_limits import ANONYMOUS_USERS_PER_CLIENT, consume_rate_limit
from tripoint.accounts.schemas import Account, CreatedSession
from tripoint.accounts.sessions import create_session_token
from tripoint.accounts.tables import SignInCode, User, UserSession
from tripoint.accounts.viewer import (
    AuthenticatedUser,
    InvalidSessionError,
    evict_user_sessions,
    get_session_topic,
)
from tripoint.billing.entitlements import copy_purchase_links, lock_billing
from tripoint.context import Context
from tripoint.live.changes import publish_change
from tripoint.notifications.devices import delete_devices_without_session
from tripoint.notifications.merging import merge_follows_and_devices


async def create_anonymous_user(
    context: Context, client_address: str, language: str
) -> CreatedSession:
    async with context.begin_transaction() as session:
        await consume_rate_limit(context, session, ANONYMOUS_USERS_PER_CLIENT, client_address)
        user = User(language=language, created_at=context.services.clock.now())
        session.add(user)
        await session.flush()
        return await start_session(context, session, user)


async def sign_in_user(
    context: Context, email: str, language: str, caller: AuthenticatedUser | None
) -> CreatedSession:
    """Start a session of the account of `email`, which replaces the session of `caller`."""
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        await lock_billing(session)
        user = await find_user_by_email(session, email) or User(email=email, created_at=now)
        user.language = language
        session.add(user)
        await session.flush()
        if caller is not None:
            await merge_anonymous_user(context, session, caller.user_id, user.id)
            await delete_session(session, caller.session_id)
        return await start_session(context, session, user)


async def merge_anonymous_user(
    context: Context, session: AsyncSession, source_user_id: UUID, target_user_id: UUID
) -> None:
    """Move the source's data to the target, unless the source is an account of its own."""
    source = await session.get(User, source_user_id)
    if source is not None and source.email is None:
        await merge_follows_and_devices(session, source.id, target_user_id)
        await copy_purchase_links(session, source.id, target_user_id, context.services.clock.now())
        await delete_user(session, source)


async def start_session(context: Context, session: AsyncSession, user: User) -> CreatedSession:
    token = await create_session_token(context, session, user.id)
    return CreatedSession(token=token, account=Account.model_validate(user))


async def revoke_session(context: Context, user: AuthenticatedUser) -> None:
    async with context.begin_transaction() as session:
        await delete_session(session, user.session_id)
        await delete_devices_without_session(session, user.user_id)


async def delete_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.id) == session_id))
    await publish_change(session, get_session_topic(session_id))


async def load_account(context: Context, user_id: UUID) -> Account:
    async with context.begin_transaction() as session:
        user = await session.get(User, user_id)
    if user is None:
        raise InvalidSessionError
    return Account.model_validate(user)


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email))).first()


async def delete_user_by_id(context: Context, user_id: UUID) -> None:
    async with context.begin_transaction() as session:
        if user := await session.get(User, user_id):
            await delete_user(session, user)


async def delete_user_by_email(context: Context, email: str) -> bool:
    """Return whether `email` had an account."""
    async with context.begin_transaction() as session:
        if user := await find_user_by_email(session, email):
            await delete_user(session, user)
    return user is not None


async def delete_user(session: AsyncSession, user: User) -> None:
    """The deletion cascades to sessions, follows, devices, purchase links and the entitlement."""
    await lock_billing(session)
    await evict_user_sessions(session, user.id)
    await session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await session.exec(delete(User).where(col(User.id) == user.id))
