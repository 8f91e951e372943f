"""The definition of a scheduled job, and the wrapper that runs one."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from tripoint.context import Context


@dataclass(frozen=True)
class Job:
    """Idempotent work that finds what is due from the database and the clock."""

    name: str
    run: Callable[[Context], Awaitable[None]]
    interval: timedelta
    is_exclusive: bool = True
    """False if the job claims its rows itself, so that runs may overlap across workers."""


async def run_job(context: Context, job: Job) -> bool:
    """Run `job`. Return False instead if it is exclusive and another process is running it."""
    if not job.is_exclusive:
        await job.run(context)
        return True
    async with context.database.try_lock(f"job:{job.name}") as is_acquired:
        if is_acquired:
            await job.run(context)
    return is_acquired
