from datetime import timedelta

from sqlmodel import col, delete

from tripoint.briefs.analysis.writing import write_due_analyses
from tripoint.briefs.publishing import publish_current_editions
from tripoint.briefs.tables import Brief, NewsOutageHour
from tripoint.context import Context
from tripoint.job import Job

BRIEF_RETENTION = timedelta(weeks=12)


async def delete_expired_briefs(context: Context) -> None:
    threshold = context.services.clock.now() - BRIEF_RETENTION
    async with context.begin_transaction() as session:
        await session.exec(delete(Brief).where(col(Brief.period_start) < threshold.date()))
        await session.exec(delete(NewsOutageHour).where(col(NewsOutageHour.starts_at) < threshold))


JOBS = [
    Job("generate-briefs", publish_current_editions, timedelta(seconds=10)),
    Job("generate-analyses", write_due_analyses, timedelta(seconds=10)),
    Job("delete-expired-briefs", delete_expired_briefs, timedelta(days=1)),
]
