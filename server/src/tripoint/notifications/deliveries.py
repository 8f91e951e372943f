"""Queries that lease deliveries and record their results."""

import random
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import case, col, delete, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.briefs.tables import Brief
from tripoint.ingestion.backoff import compute_backoff
from tripoint.notifications.messages import build_push_text
from tripoint.notifications.sender import PushMessage, PushOutcome, PushResult
from tripoint.notifications.tables import Device, PushDelivery

DELIVERY_BATCH_SIZE = 500
LEASE_DURATION = timedelta(minutes=1)
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_JITTER = 0.25


@dataclass(frozen=True, slots=True)
class LeasedDelivery:
    id: int
    attempt_count: int
    message: PushMessage


async def lease_due_deliveries(session: AsyncSession, now: datetime) -> list[LeasedDelivery]:
    """Postpone a batch by LEASE_DURATION, after which it is due again unless it has a result."""
    statement = (
        select(PushDelivery, Device)
        .join(Device)
        .where(col(PushDelivery.next_attempt_at) <= now, PushDelivery.expires_at > now)
        .order_by(col(PushDelivery.next_attempt_at))
        .limit(DELIVERY_BATCH_SIZE)
        .with_for_update(of=PushDelivery, skip_locked=True)
    )
    rows = (await session.exec(statement)).all()
    if not rows:
        return []
    await session.exec(
        update(PushDelivery)
        .where(col(PushDelivery.id).in_([delivery.id for delivery, _ in rows]))
        .values(next_attempt_at=now + LEASE_DURATION, attempt_count=PushDelivery.attempt_count + 1)
        .execution_options(synchronize_session=False)
    )
    brief_ids = {brief_id for delivery, _ in rows for brief_id in delivery.brief_ids}
    briefs = await session.exec(select(Brief).where(col(Brief.id).in_(brief_ids)))
    briefs_by_id = {brief.id: brief for brief in briefs}
    return [
        LeasedDelivery(
            delivery.id,
            delivery.attempt_count + 1,
            build_message(delivery, device, [briefs_by_id[id] for id in delivery.brief_ids]),
        )
        for delivery, device in rows
    ]


def build_message(delivery: PushDelivery, device: Device, briefs: Sequence[Brief]) -> PushMessage:
    title, body = build_push_text(briefs, device.language)
    return PushMessage(
        platform=device.platform,
        token=device.push_token,
        title=title,
        body=body,
        brief_id=briefs[0].id if len(briefs) == 1 else None,
        collapse_id=f"delivery-{delivery.id}",
        expires_at=delivery.expires_at,
    )


async def record_results(
    session: AsyncSession, attempts: Sequence[tuple[LeasedDelivery, PushResult]], now: datetime
) -> None:
    """Schedule a retry of each retryable delivery, and finish the others."""
    retry_times = {
        delivery.id: now + compute_retry_delay(delivery.attempt_count, result.retry_after)
        for delivery, result in attempts
        if result.outcome is PushOutcome.RETRYABLE
    }
    await session.exec(
        update(PushDelivery)
        .where(col(PushDelivery.id).in_([delivery.id for delivery, _ in attempts]))
        .values(next_attempt_at=case(retry_times, value=PushDelivery.id) if retry_times else None)
    )


def compute_retry_delay(attempt_count: int, retry_after: timedelta) -> timedelta:
    delay = max(compute_backoff(FIRST_RETRY_DELAY, attempt_count), retry_after)
    return delay * random.uniform(1, 1 + MAX_RETRY_JITTER)


async def delete_invalid_devices(
    session: AsyncSession, attempts: Sequence[tuple[LeasedDelivery, PushResult]], now: datetime
) -> None:
    """Keep a device that registered its token again after the service invalidated it."""
    conditions = [
        (col(Device.push_token) == delivery.message.token)
        & (col(Device.registered_at) <= (result.invalidated_at or now))
        for delivery, result in attempts
        if result.outcome is PushOutcome.INVALID_TOKEN
    ]
    if conditions:
        await session.exec(delete(Device).where(or_(*conditions)))
