from datetime import timedelta

from tripoint.context import Context
from tripoint.ingestion.catalogue import get_enabled_sources
from tripoint.ingestion.polling import poll_due_sources
from tripoint.job import Job


async def poll_enabled_sources(context: Context) -> None:
    await poll_due_sources(context, get_enabled_sources(context))


JOBS = [Job("poll-sources", poll_enabled_sources, timedelta(seconds=2), is_exclusive=False)]
