"""Fixtures for every test. A module replaces `settings` or `services` by defining its own."""

from datetime import UTC, datetime, timedelta

import httpx
import pytest
from asgi_lifespan import LifespanManager

from dev.clock import FixedClock
from dev.databases import delete_all_rows, open_temporary_database
from dev.services import create_fake_services
from dev.settings import OPERATOR_KEY, create_settings
from tests.support.upstream import start_upstream
from tests.support.users import create_user
from tripoint.app import create_app


@pytest.fixture(scope="session")
def migrated_database_url():
    with open_temporary_database("test") as database_url:
        yield database_url


@pytest.fixture
def database_url(migrated_database_url):
    delete_all_rows(migrated_database_url)
    return migrated_database_url


@pytest.fixture
def clock():
    """A Friday at noon."""
    return FixedClock(datetime(2027, 1, 8, 12, 0, tzinfo=UTC))


@pytest.fixture
def settings_overrides():
    return {}


@pytest.fixture
def settings(database_url, tmp_path, settings_overrides):
    return create_settings(database_url, tmp_path, **settings_overrides)


@pytest.fixture
def services(clock):
    return create_fake_services(clock)


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    async with LifespanManager(app, startup_timeout=60, shutdown_timeout=60):
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def client(app):
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://api"
    ) as client:
        yield client


@pytest.fixture
async def upstream():
    async with start_upstream() as upstream:
        yield upstream


@pytest.fixture
async def free_user(context):
    return await create_user(context)


@pytest.fixture
async def premium_user(context):
    return await create_user(context, premium_duration=timedelta(days=7))


@pytest.fixture
async def lapsed_user(context):
    return await create_user(context, premium_duration=timedelta(days=-1))


@pytest.fixture
def operator_headers():
    return {"X-Operator-Key": OPERATOR_KEY}
