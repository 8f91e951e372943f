from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.database import acquire_transaction_lock


async def lock_incidents(session: AsyncSession) -> None:
    """Serialise polls and uploads, so that neither rewrites a report from outdated facts."""
    await acquire_transaction_lock(session, "incidents")
