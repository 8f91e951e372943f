from datetime import timedelta

from tripoint.context import Context
from tripoint.job import Job
from tripoint.signals.store import delete_readings_before

RETENTION = timedelta(days=365)


async def delete_expired_readings(context: Context) -> None:
    async with context.begin_transaction() as session:
        await delete_readings_before(session, (context.services.clock.now() - RETENTION).date())


JOBS = [Job("delete-expired-readings", delete_expired_readings, timedelta(days=1))]
