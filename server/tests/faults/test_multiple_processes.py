"""Each context has its own pools, cache and story index, as a separate process does."""

import asyncio
from contextlib import AsyncExitStack
from datetime import timedelta

import httpx
import pytest
from asgi_lifespan import LifespanManager

from dev.clock import FixedClock
from dev.databases import delete_all_rows
from dev.services import create_fake_services
from tests.support.briefs import create_period_stories
from tests.support.follows import build_follow, put_device, put_follows
from tests.support.sign_in import SignInFlow
from tests.support.stories import create_story
from tests.support.tables import count_table_rows
from tests.support.users import create_user, submit_purchase
from tests.support.waiting import wait_until
from tripoint.accounts.rate_limits import CODES_PER_EMAIL
from tripoint.app import create_app
from tripoint.context import open_context
from tripoint.job import run_job
from tripoint.worker import JOBS_BY_NAME

PUSH_TOKENS = [f"token-{number}" for number in range(5)]


@pytest.fixture
async def other_client(settings, services):
    app = create_app(settings, services)
    async with (
        LifespanManager(app, startup_timeout=60, shutdown_timeout=60),
        httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api") as client,
    ):
        yield client


@pytest.fixture
def run_workers(context, client, settings, clock):
    async def run_workers(worker_count):
        """Run each job on all workers at once, from a new state, and return the effects."""
        delete_all_rows(str(settings.database_url))
        await create_period_stories(context)
        for push_token in PUSH_TOKENS:
            user = await create_user(context, premium_duration=timedelta(days=7))
            await put_follows(client, user, build_follow())
            await put_device(client, user, push_token)
        services = create_fake_services(FixedClock(clock.now() + timedelta(minutes=30)))
        await run_all_jobs(settings, services, worker_count)
        return {
            "row_counts": await count_table_rows(context),
            "push_tokens": sorted(message.token for message in services.push_sender.messages),
        }

    return run_workers


async def run_all_jobs(settings, services, worker_count):
    async with AsyncExitStack() as stack:
        workers = [
            await stack.enter_async_context(open_context(settings, services))
            for _ in range(worker_count)
        ]
        for job in JOBS_BY_NAME.values():
            await asyncio.gather(*(run_job(worker, job) for worker in workers))


async def test_two_workers_give_the_same_result_as_one(run_workers):
    expected = await run_workers(1)
    assert expected["push_tokens"] == PUSH_TOKENS

    assert await run_workers(2) == expected


async def test_new_story_reaches_the_other_api_process(context, other_client):
    async def list_stories():
        return (await other_client.get("/stories")).json()["items"]

    assert not await list_stories()

    await create_story(context)

    await wait_until(list_stories)


async def test_purchase_takes_effect_in_the_other_api_process(client, other_client, free_user):
    async def has_access():
        response = await other_client.get("/briefs?region=europe", headers=free_user.headers)
        return response.is_success

    assert not await has_access()

    await submit_purchase(client, free_user.headers)

    await wait_until(has_access)


async def test_sign_out_takes_effect_in_the_other_api_process(client, other_client, free_user):
    async def is_refused():
        return (await other_client.get("/follows", headers=free_user.headers)).status_code == 401

    assert not await is_refused()

    await client.delete("/auth/session", headers=free_user.headers)

    await wait_until(is_refused)


async def test_two_api_processes_share_a_rate_limit(client, other_client, services):
    flows = [SignInFlow(client, services.mailer), SignInFlow(other_client, services.mailer)]

    responses = await asyncio.gather(
        *(flow.request_code() for flow in flows * CODES_PER_EMAIL.max_count)
    )

    assert sum(response.is_success for response in responses) == CODES_PER_EMAIL.max_count
