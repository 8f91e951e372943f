"""Polls Google Play, which sends this server no notifications, and deletes old purchases."""

import asyncio
import logging
from datetime import datetime, timedelta

from sqlmodel import col, delete, select, update

from tripoint.billing.entitlements import lock_billing
from tripoint.billing.purchases import recompute_linked_entitlements, record_purchase
from tripoint.billing.tables import Entitlement, Purchase, Store
from tripoint.billing.verifier import (
    InvalidPurchaseError,
    PendingPurchaseError,
    StoreUnavailableError,
    VoidedOrder,
)
from tripoint.context import Context
from tripoint.job import Job

CHECK_BATCH_SIZE = 5
"""Concurrent checks. Each needs a pooled database connection."""
RETRY_DELAY = timedelta(minutes=5)
EXPIRED_PURCHASE_RETENTION = timedelta(days=90)

logger = logging.getLogger(__name__)


async def check_due_purchases(context: Context) -> None:
    statement = (
        select(Purchase)
        .where(col(Purchase.next_check_at) <= context.services.clock.now())
        .order_by(col(Purchase.next_check_at))
    )
    async with context.begin_transaction() as session:
        purchases = (await session.exec(statement)).all()
    for start_index in range(0, len(purchases), CHECK_BATCH_SIZE):
        batch = purchases[start_index : start_index + CHECK_BATCH_SIZE]
        await asyncio.gather(*(check_purchase(context, purchase) for purchase in batch))


async def check_purchase(context: Context, purchase: Purchase) -> None:
    now = context.services.clock.now()
    try:
        verified = await context.services.purchase_verifier.verify_purchase(
            purchase.store, purchase.plan, purchase.reference, now
        )
    except InvalidPurchaseError as error:
        logger.warning("purchase %s is no longer known to its store: %s", purchase.id, error)
        await schedule_check(context, purchase, None)
    except (PendingPurchaseError, StoreUnavailableError) as error:
        logger.warning("check of purchase %s failed: %s", purchase.id, error)
        await schedule_check(context, purchase, now + RETRY_DELAY)
    else:
        await record_purchase(context, verified)


async def schedule_check(context: Context, purchase: Purchase, check_at: datetime | None) -> None:
    statement = update(Purchase).where(col(Purchase.id) == purchase.id)
    async with context.begin_transaction() as session:
        await session.exec(statement.values(next_check_at=check_at))


async def revoke_voided_purchases(context: Context) -> None:
    """Renewals share one token, so only a refund of the latest order ends access."""
    now = context.services.clock.now()
    voided_orders = set(await context.services.purchase_verifier.list_voided_orders(now))
    statement = select(Purchase).where(
        Purchase.store == Store.GOOGLE,
        col(Purchase.reference).in_({order.reference for order in voided_orders}),
        col(Purchase.voided_order_id).is_distinct_from(Purchase.order_id),
    )
    async with context.begin_transaction() as session:
        await lock_billing(session)
        for purchase in await session.exec(statement):
            if VoidedOrder(purchase.reference, purchase.order_id) in voided_orders:
                purchase.voided_order_id = purchase.order_id
                await recompute_linked_entitlements(session, purchase.id, now)


async def delete_expired_purchases(context: Context) -> None:
    cutoff = context.services.clock.now() - EXPIRED_PURCHASE_RETENTION
    async with context.begin_transaction() as session:
        await lock_billing(session)
        await session.exec(delete(Purchase).where(col(Purchase.expires_at) <= cutoff))
        await session.exec(delete(Entitlement).where(col(Entitlement.expires_at) <= cutoff))


JOBS = [
    Job("check-purchases", check_due_purchases, timedelta(seconds=30)),
    Job("revoke-voided-purchases", revoke_voided_purchases, timedelta(hours=1)),
    Job("delete-expired-purchases", delete_expired_purchases, timedelta(days=1)),
]
