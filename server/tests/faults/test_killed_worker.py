"""A worker process receives SIGKILL in the middle of a job, and this process takes over."""

import asyncio
import pickle
import sys
from datetime import timedelta

import pytest
from aiohttp import web
from sqlalchemy import text

from tests.support.briefs import (
    create_period_stories,
    generate_briefs,
    record_feed_polls,
    run_brief_job,
)
from tests.support.follows import build_follow, put_device, put_follows
from tests.support.sources import NEWS_BODIES, poll_sources
from tests.support.tables import are_advisory_locks_released, count_table_rows, is_statement_blocked
from tests.support.waiting import wait_until
from tripoint.geography.regions import RegionId
from tripoint.ingestion.catalogue import IMPORTABLE_SOURCES
from tripoint.job import run_job
from tripoint.notifications.deliveries import LEASE_DURATION
from tripoint.worker import JOBS_BY_NAME


@pytest.fixture
def settings_overrides(settings_overrides, upstream):
    return settings_overrides | {
        "disabled_sources": set(IMPORTABLE_SOURCES),
        "text_generation_url": upstream.get_url("/completions"),
    }


@pytest.fixture
def kill_worker_when(settings, clock, upstream, pytestconfig):
    async def kill_worker_when(condition):
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "tests.faults.worker_process"),
            stdin=asyncio.subprocess.PIPE,
            cwd=pytestconfig.rootpath,
        )
        try:
            process.stdin.write(pickle.dumps((settings, clock, upstream.get_url("/"))))
            await wait_until(condition)
        finally:
            process.kill()
            await process.wait()

    return kill_worker_when


@pytest.fixture
def hold_requests(upstream):
    """Leave the requests to a path unanswered, and return the list of their JSON bodies."""
    test_ended = asyncio.Event()

    def hold_requests(path):
        bodies = []

        async def handle_request(request):
            bodies.append(await request.json())
            await test_ended.wait()
            return web.Response()

        upstream.set_handler(path, handle_request)
        return bodies

    yield hold_requests
    test_ended.set()


async def test_interrupted_ingestion_stores_each_article_once(
    context, client, clock, kill_worker_when
):
    await poll_sources(context, list(NEWS_BODIES)[:2])
    # The lock stops the worker after it has verified the story, and before it adds the article.
    async with context.begin_transaction() as session:
        await session.exec(text("LOCK TABLE story_source IN SHARE MODE"))
        await kill_worker_when(lambda: is_statement_blocked(context))

    clock.advance_time(timedelta(minutes=2))
    await run_job(context, JOBS_BY_NAME["poll-sources"])

    [summary] = (await client.get("/stories")).json()["items"]
    story = (await client.get(f"/stories/{summary['id']}")).json()
    assert sorted(source["outlet"] for source in story["sources"]) == list(NEWS_BODIES)


async def test_interrupted_edition_gets_one_brief_per_region(
    context, kill_worker_when, hold_requests
):
    async def is_worker_writing_a_brief():
        return any("happened" in str(body["response_format"]) for body in completion_requests)

    await create_period_stories(context)
    await record_feed_polls(context)
    completion_requests = hold_requests("/completions")
    await kill_worker_when(is_worker_writing_a_brief)
    assert 0 < (await count_table_rows(context))["brief"] < len(RegionId)

    await wait_until(lambda: are_advisory_locks_released(context))
    briefs = await run_brief_job(context)

    assert briefs["europe"].status == "written"
    assert (await count_table_rows(context))["brief"] == len(RegionId)


async def test_interrupted_push_is_repeated_once(
    context, client, clock, services, premium_user, kill_worker_when, hold_requests
):
    async def is_worker_sending():
        return bool(push_requests)

    await create_period_stories(context)
    briefs = await generate_briefs(context)
    await put_follows(client, premium_user, build_follow())
    await put_device(client, premium_user, "token-1")
    clock.advance_time(timedelta(minutes=30))
    push_requests = hold_requests("/push/devices/token-1/notifications")
    await kill_worker_when(is_worker_sending)

    for _ in range(2):
        clock.advance_time(LEASE_DURATION)
        await run_job(context, JOBS_BY_NAME["deliver-notifications"])

    assert [message.brief_id for message in services.push_sender.messages] == [briefs["europe"].id]
