from datetime import UTC, datetime, timedelta

import pytest

from tests.support.briefs import CUTOFF, create_period_stories, generate_briefs
from tests.support.follows import build_follow, put_device, put_follows
from tests.support.users import create_user
from tripoint.notifications.jobs import deliver_notifications

DUE_AT = datetime(2027, 1, 8, 12, 30, tzinfo=UTC)
NEXT_CUTOFF = CUTOFF + timedelta(days=1)

pytestmark = pytest.mark.usefixtures("follower")


async def deliver_at(context, time):
    """Run the job at `time`, and return the messages of this run."""
    context.services.clock.set_time(time)
    context.services.push_sender.messages = []
    await deliver_notifications(context)
    return context.services.push_sender.messages


async def publish_next_edition(context, time=NEXT_CUTOFF):
    context.services.clock.set_time(time)
    await create_period_stories(context, cutoff=NEXT_CUTOFF)
    return (await generate_briefs(context))["europe"]


async def test_nothing_is_sent_before_the_local_time(context):
    assert await deliver_at(context, DUE_AT - timedelta(seconds=1)) == []


async def test_single_follow_opens_its_brief(context, briefs):
    [message] = await deliver_at(context, DUE_AT)

    assert message.brief_id == briefs["europe"].id
    assert (message.title, message.body) == ("Europe · Daily brief", briefs["europe"].summary)


async def test_follows_due_together_become_one_push(context, client, follower):
    await put_follows(client, follower, build_follow("middle_east"), build_follow("europe"))

    [message] = await deliver_at(context, DUE_AT)

    assert (message.brief_id, message.body) == (None, "Middle East, Europe")


async def test_each_device_gets_the_push_in_its_language(context, client, follower):
    await put_device(client, follower, "tablet", language="de-AT")

    messages = await deliver_at(context, DUE_AT)

    assert {message.token: message.title for message in messages} == {
        "token-1": "Europe · Daily brief",
        "tablet": "Europa · Tagesbriefing",
    }


async def test_second_run_sends_nothing(context):
    await deliver_at(context, DUE_AT)

    assert await deliver_at(context, DUE_AT + timedelta(minutes=5)) == []


async def test_following_again_with_a_later_time_repeats_no_edition(context, client, follower):
    await deliver_at(context, DUE_AT)
    await put_follows(client, follower)
    await put_follows(client, follower, build_follow(time="14:30"))

    assert await deliver_at(context, DUE_AT + timedelta(hours=1)) == []


async def test_next_edition_is_sent_the_next_day(context):
    await deliver_at(context, DUE_AT)
    next_brief = await publish_next_edition(context)

    [message] = await deliver_at(context, DUE_AT + timedelta(days=1))

    assert message.brief_id == next_brief.id


async def test_saving_follows_keeps_a_notification_that_is_due(context, client, clock, follower):
    clock.set_time(DUE_AT + timedelta(seconds=1))
    await put_follows(client, follower, build_follow(), build_follow("oceania"))

    assert len(await deliver_at(context, clock.now())) == 1


async def test_quiet_period_sends_nothing(context, client, follower):
    await put_follows(client, follower, build_follow("oceania"))

    assert await deliver_at(context, DUE_AT) == []


async def test_follow_with_notifications_off_sends_nothing(context, client, follower):
    await put_follows(client, follower, build_follow(notificationsEnabled=False))

    assert await deliver_at(context, DUE_AT) == []


@pytest.mark.parametrize("premium_duration", [None, timedelta(minutes=29)], ids=["free", "lapsed"])
async def test_user_without_premium_gets_nothing(context, client, premium_duration):
    user = await create_user(context, premium_duration=premium_duration)
    await put_follows(client, user, build_follow())
    await put_device(client, user, "unpaid")

    assert [message.token for message in await deliver_at(context, DUE_AT)] == ["token-1"]


async def test_delivery_waits_for_its_edition(context, client, follower):
    await put_follows(client, follower, build_follow(time="06:00"))
    assert await deliver_at(context, NEXT_CUTOFF) == []
    published_at = NEXT_CUTOFF + timedelta(minutes=4)
    next_brief = await publish_next_edition(context, published_at)

    [message] = await deliver_at(context, published_at)

    assert message.brief_id == next_brief.id


async def test_worker_that_was_down_for_an_hour_catches_up(context):
    assert len(await deliver_at(context, DUE_AT + timedelta(hours=1))) == 1


async def test_worker_that_was_down_for_a_day_sends_only_the_latest_edition(context):
    next_brief = await publish_next_edition(context)

    [message] = await deliver_at(context, DUE_AT + timedelta(hours=25))

    assert message.brief_id == next_brief.id
