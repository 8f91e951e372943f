import asyncio
from datetime import timedelta

import pytest
from aiohttp import web
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from dev.settings import create_settings
from tests.support.database_proxy import start_database_proxy
from tests.support.follows import build_follow, get_follows, put_follows
from tests.support.sources import VALID_BODIES, poll_sources
from tests.support.stories import create_story
from tests.support.tables import count_table_rows, is_statement_blocked
from tests.support.waiting import wait_until
from tripoint import worker
from tripoint.accounts.users import delete_user_by_id
from tripoint.context import open_context
from tripoint.ingestion import polling
from tripoint.ingestion.tables import SourceState

SOURCE_ID = "usgs-earthquakes"
OUTAGE_SECONDS = 0.2


@pytest.fixture(autouse=True)
def shorten_retry_delays(monkeypatch):
    monkeypatch.setattr(worker, "RETRY_DELAY", timedelta(seconds=OUTAGE_SECONDS / 4))
    monkeypatch.setattr(polling, "STORE_RETRY_DELAY", timedelta(seconds=OUTAGE_SECONDS / 4))


@pytest.fixture
async def proxy(database_url):
    async with start_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture
def settings(proxy, tmp_path, settings_overrides):
    return create_settings(proxy.url, tmp_path, **settings_overrides)


@pytest.fixture
async def direct_context(database_url, tmp_path, services):
    """A process that bypasses the proxy, and so writes while the API misses its notifications."""
    async with open_context(create_settings(database_url, tmp_path), services) as context:
        yield context


@pytest.mark.parametrize("path", ["/health", "/stories", "/layers", "/follows"])
async def test_request_during_an_outage_gives_503(client, proxy, free_user, path):
    proxy.start_outage()

    response = await client.get(path, headers=free_user.headers)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_request_in_progress_at_the_outage_gives_503(
    client, proxy, free_user, direct_context
):
    async with direct_context.begin_transaction() as session:
        await session.exec(text("LOCK TABLE region_follow IN SHARE MODE"))
        request = asyncio.create_task(put_follows(client, free_user, build_follow()))
        await wait_until(lambda: is_statement_blocked(direct_context))

        proxy.start_outage()

        assert (await request).status_code == 503


async def test_first_requests_after_an_outage_succeed(client, proxy, free_user):
    await asyncio.gather(*(put_follows(client, free_user, build_follow()) for _ in range(5)))
    proxy.start_outage()
    proxy.end_outage()

    results = await asyncio.gather(*(get_follows(client, free_user) for _ in range(5)))

    assert results == [[build_follow()]] * 5


async def test_story_written_during_an_outage_replaces_the_cached_feed(
    client, proxy, direct_context
):
    async def list_stories():
        return (await client.get("/stories")).json()["items"]

    assert not await list_stories()

    proxy.start_outage()
    await create_story(direct_context)
    proxy.end_outage()

    await wait_until(list_stories)


async def test_user_deleted_during_an_outage_loses_the_cached_session(
    client, proxy, free_user, direct_context
):
    async def is_refused():
        return (await client.get("/stories", headers=free_user.headers)).status_code == 401

    assert not await is_refused()

    proxy.start_outage()
    await delete_user_by_id(direct_context, free_user.id)
    proxy.end_outage()

    await wait_until(is_refused)


async def test_daily_job_that_is_due_during_an_outage_runs_after_it(context, clock, proxy):
    await create_story(context, source_count=1, published_at=clock.now() - timedelta(days=365))
    proxy.start_outage()
    asyncio.get_running_loop().call_later(OUTAGE_SECONDS, proxy.end_outage)

    await worker.run_scheduled_job(context, worker.JOBS_BY_NAME["delete-old-stories"])

    assert (await count_table_rows(context))["story"] == 0


async def test_download_is_stored_after_a_short_outage(context, upstream, proxy):
    async def handle_request(_):
        proxy.start_outage()
        asyncio.get_running_loop().call_later(OUTAGE_SECONDS, proxy.end_outage)
        return web.Response(body=VALID_BODIES[SOURCE_ID])

    upstream.set_handler(f"/{SOURCE_ID}", handle_request)

    await poll_sources(context, [SOURCE_ID])

    assert (await count_table_rows(context))["map_feature"] == 1


async def test_outage_is_not_counted_as_a_failure_of_the_source(
    context, proxy, direct_context, monkeypatch
):
    monkeypatch.setattr(polling, "MAX_STORE_ATTEMPTS", 1)
    async with direct_context.begin_transaction() as session:
        await session.exec(text("LOCK TABLE map_feature"))
        poll = asyncio.create_task(poll_sources(context, [SOURCE_ID]))
        await wait_until(lambda: is_statement_blocked(direct_context))
        proxy.start_outage()
        proxy.end_outage()

    with pytest.raises(OperationalError):
        await poll

    async with context.begin_transaction() as session:
        assert (await session.get(SourceState, SOURCE_ID)).failure_count == 0
