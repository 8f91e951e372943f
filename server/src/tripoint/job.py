"""The definition of a scheduled job, and the wrapper that runs one."""

import logging
import time
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from tripoint.context import Context

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    """Idempotent work that finds what is due from the database and the clock."""

    name: str
    run: Callable[[Context], Awaitable[None]]
    interval: timedelta
    is_exclusive: bool = True
    """False if the job claims its rows itself, so that runs may overlap across workers."""


async def run_job(context: Context, job: Job) -> None:
    """Run `job`, unless it is exclusive and another process is running it."""
    started_at = time.monotonic()
    if job.is_exclusive:
        async with context.database.try_lock(f"job:{job.name}") as is_acquired:
            if is_acquired:
                await job.run(context)
    else:
        await job.run(context)
    logger.debug("job %s took %.3f s", job.name, time.monotonic() - started_at)
