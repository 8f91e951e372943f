"""The worker process: runs every job at its interval."""

import asyncio
import logging
import signal
from contextlib import suppress
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from tripoint.accounts import jobs as account_jobs
from tripoint.billing import jobs as billing_jobs
from tripoint.briefs import jobs as brief_jobs
from tripoint.channels import jobs as channel_jobs
from tripoint.context import Context, open_context
from tripoint.database import OUTAGE_ERRORS, describe_outage
from tripoint.incidents import jobs as incident_jobs
from tripoint.ingestion import jobs as ingestion_jobs
from tripoint.job import Job, run_job
from tripoint.layers import jobs as layer_jobs
from tripoint.news import jobs as news_jobs
from tripoint.notifications import jobs as notification_jobs
from tripoint.services import Services
from tripoint.settings import Settings
from tripoint.signals import jobs as signal_jobs

MAX_OVERLAPPING_RUNS = 32
RETRY_DELAY = timedelta(seconds=30)

JOBS_BY_NAME = {
    job.name: job
    for job in [
        *ingestion_jobs.JOBS,
        *news_jobs.JOBS,
        *layer_jobs.JOBS,
        *incident_jobs.JOBS,
        *brief_jobs.JOBS,
        *notification_jobs.JOBS,
        *channel_jobs.JOBS,
        *signal_jobs.JOBS,
        *account_jobs.JOBS,
        *billing_jobs.JOBS,
    ]
}

logger = logging.getLogger(__name__)


async def run_scheduled_job(context: Context, job: Job) -> None:
    """Run `job`. After a database outage, retry it unless its next scheduled run is sooner."""
    # The scheduler would log the cancellation at shutdown as a failure.
    with suppress(asyncio.CancelledError):
        while not await attempt_job(context, job):
            if job.interval <= RETRY_DELAY:
                return
            await asyncio.sleep(RETRY_DELAY.total_seconds())


async def attempt_job(context: Context, job: Job) -> bool:
    """Return False if the database was unavailable."""
    try:
        await run_job(context, job)
    except OUTAGE_ERRORS as error:
        logger.warning("job %s failed: %s", job.name, describe_outage(error))
        return False
    return True


async def run_scheduler(settings: Settings, services: Services) -> None:
    """Run the jobs until SIGINT or SIGTERM. Each runs once at start, to catch up after downtime."""
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)

    async with open_context(settings, services) as context:
        scheduler = AsyncIOScheduler(timezone=UTC)
        for job in JOBS_BY_NAME.values():
            scheduler.add_job(
                run_scheduled_job,
                "interval",
                args=(context, job),
                name=job.name,
                seconds=job.interval.total_seconds(),
                next_run_time=datetime.now(UTC),
                misfire_grace_time=None,
                max_instances=1 if job.is_exclusive else MAX_OVERLAPPING_RUNS,
            )
        scheduler.start()
        await stop_requested.wait()
        scheduler.shutdown()
