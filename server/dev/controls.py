"""Routes under /dev with which end-to-end tests set the clock, poll sources and run jobs."""

import asyncio
from datetime import UTC, datetime
from http import HTTPStatus

from fastapi import APIRouter
from pydantic import AwareDatetime
from sqlmodel import col, update

from dev import briefs, mail, purchases
from dev.clock import AdjustableClock
from dev.databases import delete_all_rows
from tripoint.dependencies import ContextDependency
from tripoint.ingestion.catalogue import get_enabled_sources
from tripoint.ingestion.polling import poll_due_sources
from tripoint.ingestion.tables import SourceState
from tripoint.job import run_job
from tripoint.schemas import ApiModel
from tripoint.worker import JOBS_BY_NAME


class ClockUpdate(ApiModel):
    time: AwareDatetime


def create_control_router(clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)
    router.include_router(briefs.router)
    router.include_router(mail.router)
    router.include_router(purchases.router)

    @router.put("/clock", status_code=HTTPStatus.NO_CONTENT)
    async def set_clock(body: ClockUpdate, context: ContextDependency) -> None:
        clock.set_time(body.time)
        context.cache.clear()

    @router.post("/polls", status_code=HTTPStatus.NO_CONTENT)
    async def poll_sources(context: ContextDependency, prefix: str = "") -> None:
        """Poll every source whose id starts with `prefix`, whether or not it is due."""
        sources = [item for item in get_enabled_sources(context) if item.id.startswith(prefix)]
        async with context.begin_transaction() as session:
            await session.exec(
                update(SourceState)
                .where(col(SourceState.source_id).in_([source.id for source in sources]))
                .values(next_poll_at=clock.now())
            )
        await poll_due_sources(context, sources)

    @router.post("/jobs/{name}", status_code=HTTPStatus.NO_CONTENT)
    async def run_named_job(name: str, context: ContextDependency) -> None:
        await run_job(context, JOBS_BY_NAME[name])

    @router.post("/reset", status_code=HTTPStatus.NO_CONTENT)
    async def reset_server(context: ContextDependency) -> None:
        await asyncio.to_thread(delete_all_rows, str(context.settings.database_url))
        clock.set_time(datetime.now(UTC))
        context.cache.clear()
        context.singletons.clear()

    return router
