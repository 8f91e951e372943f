import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlmodel import func, select

from tests.support.follows import build_follow, put_device, put_follows
from tests.support.users import create_user
from tripoint.context import open_context
from tripoint.notifications.deliveries import LEASE_DURATION
from tripoint.notifications.enqueueing import enqueue_due_follows
from tripoint.notifications.jobs import delete_expired_deliveries, deliver_notifications
from tripoint.notifications.sender import PushOutcome, PushResult
from tripoint.notifications.tables import Device, PushDelivery


class FailingSender:
    def __init__(self, error):
        self.error = error

    async def send_push(self, message):
        raise self.error


@pytest.fixture(autouse=True)
def due_follow(follower, clock):
    clock.advance_time(timedelta(minutes=30))


def replace_sender(context, sender):
    return replace(context, services=replace(context.services, push_sender=sender))


async def crash_while_sending(context):
    with pytest.raises(asyncio.CancelledError):
        await deliver_notifications(replace_sender(context, FailingSender(asyncio.CancelledError)))


async def count_attempts_after(context, delay):
    context.services.clock.advance_time(delay)
    await deliver_notifications(context)
    return len(context.services.push_sender.messages)


async def count_rows(context, table):
    async with context.begin_transaction() as session:
        return await session.scalar(select(func.count()).select_from(table))


async def test_leased_delivery_is_not_taken_by_another_worker(context):
    await crash_while_sending(context)

    assert await count_attempts_after(context, LEASE_DURATION - timedelta(seconds=1)) == 0


async def test_delivery_of_a_crashed_worker_is_sent_when_its_lease_ends(context):
    await crash_while_sending(context)

    assert await count_attempts_after(context, LEASE_DURATION) == 1


async def test_crash_while_enqueueing_leaves_the_follow_due(context, clock):
    async with context.begin_transaction() as session:
        await enqueue_due_follows(session, clock.now())
        await session.rollback()

    assert await count_attempts_after(context, timedelta(0)) == 1


async def test_user_claimed_by_one_worker_is_skipped_by_another(context, clock):
    async with context.begin_transaction() as session:
        await enqueue_due_follows(session, clock.now())
        assert await count_attempts_after(context, timedelta(0)) == 0

    assert await count_attempts_after(context, timedelta(0)) == 1


async def test_two_workers_send_each_push_once(context, client, clock, push_sender):
    tokens = [f"phone-{index}" for index in range(20)]
    follows = [build_follow(region_id, "13:31") for region_id in ("europe", "middle_east")]
    for token in tokens:
        user = await create_user(context, premium_duration=timedelta(days=1))
        await put_follows(client, user, *follows)
        await put_device(client, user, token)
    clock.advance_time(timedelta(minutes=1))

    async with open_context(context.settings, context.services) as second_worker:
        await asyncio.gather(deliver_notifications(context), deliver_notifications(second_worker))

    assert sorted(message.token for message in push_sender.messages) == sorted([*tokens, "token-1"])


async def test_retry_waits_for_retry_after(context, push_sender):
    push_sender.result = PushResult(PushOutcome.RETRYABLE, retry_after=timedelta(minutes=10))
    await deliver_notifications(context)

    assert await count_attempts_after(context, timedelta(minutes=9)) == 1
    assert await count_attempts_after(context, timedelta(minutes=4)) == 2


async def test_only_the_failed_push_of_a_batch_is_retried(context, client, follower, push_sender):
    class PartlyFailingSender:
        async def send_push(self, message):
            is_failing = message.token == "tablet"
            return PushResult(PushOutcome.RETRYABLE if is_failing else PushOutcome.SENT)

    await put_device(client, follower, "tablet")
    await deliver_notifications(replace_sender(context, PartlyFailingSender()))

    await count_attempts_after(context, timedelta(minutes=5))

    assert [message.token for message in push_sender.messages] == ["tablet"]


async def test_retry_delay_doubles(context, push_sender):
    push_sender.result = PushResult(PushOutcome.RETRYABLE)
    await deliver_notifications(context)

    attempt_counts = [await count_attempts_after(context, timedelta(seconds=20)) for _ in range(3)]

    assert attempt_counts == [2, 2, 3]


async def test_retry_keeps_its_collapse_id(context, push_sender):
    push_sender.result = PushResult(PushOutcome.RETRYABLE)
    await deliver_notifications(context)
    await count_attempts_after(context, timedelta(minutes=1))

    first_attempt, second_attempt = push_sender.messages

    assert first_attempt.collapse_id == second_attempt.collapse_id


async def test_retries_stop_when_the_delivery_expires(context, push_sender):
    push_sender.result = PushResult(PushOutcome.RETRYABLE)
    await deliver_notifications(context)

    assert await count_attempts_after(context, timedelta(hours=12)) == 1


async def test_rejected_push_is_not_retried(context, push_sender):
    push_sender.result = PushResult(PushOutcome.REJECTED)
    await deliver_notifications(context)

    assert await count_attempts_after(context, timedelta(hours=1)) == 1


async def test_connection_error_is_retried(context):
    await deliver_notifications(replace_sender(context, FailingSender(ConnectionError())))

    assert await count_attempts_after(context, timedelta(seconds=20)) == 1


async def test_failure_is_logged_without_the_token(context, caplog):
    await deliver_notifications(replace_sender(context, FailingSender(ConnectionError("token-1"))))

    assert caplog.messages == ["1 pushes failed: ConnectionError"]


async def test_invalid_token_removes_its_device(context, push_sender):
    push_sender.result = PushResult(PushOutcome.INVALID_TOKEN)

    await deliver_notifications(context)

    assert await count_rows(context, Device) == 0


async def test_token_registered_after_its_invalidation_is_kept(context, clock, push_sender):
    invalidated_at = clock.now() - timedelta(days=1)
    push_sender.result = PushResult(PushOutcome.INVALID_TOKEN, invalidated_at=invalidated_at)

    await deliver_notifications(context)

    assert await count_rows(context, Device) == 1


async def test_old_deliveries_are_deleted(context, clock):
    await deliver_notifications(context)
    clock.advance_time(timedelta(days=3))

    await delete_expired_deliveries(context)

    assert await count_rows(context, PushDelivery) == 0
