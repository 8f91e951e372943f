from datetime import timedelta

from sqlmodel import col, delete, exists

from tripoint.accounts.tables import RateLimitEntry, SignInCode, User, UserSession
from tripoint.billing.entitlements import lock_billing
from tripoint.context import Context
from tripoint.job import Job


async def delete_expired_account_data(context: Context) -> None:
    """Also deletes anonymous users without a session, since nobody can sign in as them."""
    now = context.services.clock.now()
    has_session = exists().where(col(UserSession.user_id) == User.id)
    async with context.begin_transaction() as session:
        for table in (SignInCode, RateLimitEntry, UserSession):
            await session.exec(delete(table).where(col(table.expires_at) <= now))
    async with context.begin_transaction() as session:
        await lock_billing(session)
        await session.exec(delete(User).where(col(User.email).is_(None), ~has_session))


JOBS = [Job("delete-expired-account-data", delete_expired_account_data, timedelta(days=1))]
