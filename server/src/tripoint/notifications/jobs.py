import asyncio
import logging
from collections import Counter
from collections.abc import Iterable
from datetime import timedelta

from sqlmodel import col, delete

from tripoint.context import Context
from tripoint.job import Job
from tripoint.notifications.deliveries import (
    LEASE_DURATION,
    delete_invalid_devices,
    lease_due_deliveries,
    record_results,
)
from tripoint.notifications.enqueueing import enqueue_due_follows
from tripoint.notifications.sender import PushMessage, PushOutcome, PushResult, PushSender
from tripoint.notifications.tables import PushDelivery

SEND_TIMEOUT = LEASE_DURATION / 2
"""Ends a send before its lease does, so that no other worker repeats it meanwhile."""

DELIVERY_RETENTION = timedelta(days=2)
"""Outlasts the edition, which the row keeps from being pushed again."""

logger = logging.getLogger(__name__)


def create_delivery_lock(_: Context) -> asyncio.Lock:
    return asyncio.Lock()


async def deliver_notifications(context: Context) -> None:
    """Work until nothing is due. Workers share the rows; within a worker, runs do not overlap."""
    lock = context.get_singleton(create_delivery_lock)
    if lock.locked():
        return
    async with lock:
        while await send_delivery_batch(context) or await enqueue_follow_batch(context):
            pass


async def enqueue_follow_batch(context: Context) -> int:
    async with context.begin_transaction() as session:
        return await enqueue_due_follows(session, context.services.clock.now())


async def send_delivery_batch(context: Context) -> int:
    """Send one batch of due deliveries, and return its size."""
    clock = context.services.clock
    async with context.begin_transaction() as session:
        deliveries = await lease_due_deliveries(session, clock.now())
    if not deliveries:
        return 0
    results = await asyncio.gather(
        *(attempt_push(context.services.push_sender, delivery.message) for delivery in deliveries)
    )
    log_failures(results)
    attempts = list(zip(deliveries, results, strict=True))
    async with context.begin_transaction() as session:
        await record_results(session, attempts, clock.now())
    # Separately, since a failure that rolled back the results would repeat the whole batch.
    async with context.begin_transaction() as session:
        await delete_invalid_devices(session, attempts, clock.now())
    return len(deliveries)


async def attempt_push(sender: PushSender, message: PushMessage) -> PushResult:
    try:
        async with asyncio.timeout(SEND_TIMEOUT.total_seconds()):
            return await sender.send_push(message)
    except Exception as error:
        # The exception's message can contain the request URL, and with it the device token.
        return PushResult(PushOutcome.RETRYABLE, type(error).__name__)


def log_failures(results: Iterable[PushResult]) -> None:
    reasons = Counter(result.reason for result in results if result.outcome is not PushOutcome.SENT)
    for reason, push_count in reasons.items():
        logger.warning("%d pushes failed: %s", push_count, reason)


async def delete_expired_deliveries(context: Context) -> None:
    threshold = context.services.clock.now() - DELIVERY_RETENTION
    async with context.begin_transaction() as session:
        await session.exec(delete(PushDelivery).where(col(PushDelivery.expires_at) < threshold))


JOBS = [
    Job("deliver-notifications", deliver_notifications, timedelta(seconds=5), is_exclusive=False),
    Job("delete-expired-deliveries", delete_expired_deliveries, timedelta(days=1)),
]
