from datetime import timedelta
from uuid import UUID

import httpx
import pytest

from tests.support.briefs import create_period_stories, generate_briefs
from tests.support.follows import build_follow, put_device, put_follows
from tripoint.notifications.sender import PushMessage
from tripoint.notifications.tables import DevicePlatform


@pytest.fixture
def push_sender(services):
    return services.push_sender


@pytest.fixture
async def briefs(context):
    """Today's edition, written for Europe and the Middle East and quiet elsewhere."""
    await create_period_stories(context, region_ids=["europe", "middle_east"])
    return await generate_briefs(context)


@pytest.fixture
async def follower(client, premium_user, briefs):
    """A Premium user with one device, whose follow of Europe is due in 30 minutes."""
    await put_follows(client, premium_user, build_follow())
    await put_device(client, premium_user)
    return premium_user


@pytest.fixture
def message(clock):
    return PushMessage(
        platform=DevicePlatform.IOS,
        token="device-token",
        title="Europe",
        body="Port reopens",
        brief_id=UUID(int=1),
        collapse_id="delivery-1",
        expires_at=clock.now() + timedelta(hours=12),
    )


@pytest.fixture
async def http_client():
    async with httpx.AsyncClient() as client:
        yield client
