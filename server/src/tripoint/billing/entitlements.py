"""Derives each user's entitlement from the purchases that are linked to the user."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.viewer import evict_user_sessions
from tripoint.billing.rules import get_access_end, is_active, select_longest_purchase
from tripoint.billing.schemas import EntitlementStatus
from tripoint.billing.tables import (
    NO_EXPIRY,
    Entitlement,
    EntitlementSource,
    Purchase,
    PurchaseLink,
)
from tripoint.context import Context
from tripoint.database import acquire_transaction_lock


async def lock_billing(session: AsyncSession) -> None:
    """Serialise changes to purchases, links and their users.

    Links are many-to-many, so row locks would have no fixed order. These writes are rare and short.
    """
    await acquire_transaction_lock(session, "billing")


async def load_entitlement_status(context: Context, user_id: UUID) -> EntitlementStatus:
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        entitlement = await session.get(Entitlement, user_id)
        if entitlement is None or (entitlement.expires_at or NO_EXPIRY) <= now:
            return EntitlementStatus(tier="free")
        purchases = await list_linked_purchases(session, user_id)
    return EntitlementStatus(
        tier="premium",
        source=entitlement.source,
        expires_at=entitlement.expires_at,
        has_renewing_subscription=any(
            purchase.will_renew and is_active(purchase, now) for purchase in purchases
        ),
    )


async def list_linked_purchases(session: AsyncSession, user_id: UUID) -> Sequence[Purchase]:
    statement = select(Purchase).join(PurchaseLink).where(PurchaseLink.user_id == user_id)
    return (await session.exec(statement)).all()


async def recompute_entitlements(
    session: AsyncSession, user_ids: Iterable[UUID], now: datetime
) -> None:
    for user_id in user_ids:
        purchase = select_longest_purchase(await list_linked_purchases(session, user_id), now)
        if purchase is None:
            await session.exec(delete(Entitlement).where(col(Entitlement.user_id) == user_id))
        else:
            await session.merge(build_entitlement(user_id, purchase, now))
        await evict_user_sessions(session, user_id)


def build_entitlement(user_id: UUID, purchase: Purchase, now: datetime) -> Entitlement:
    expires_at = None if purchase.plan is EntitlementSource.LIFETIME else get_access_end(purchase)
    return Entitlement(user_id=user_id, source=purchase.plan, expires_at=expires_at, updated_at=now)


async def copy_purchase_links(
    session: AsyncSession, source_user_id: UUID, target_user_id: UUID, now: datetime
) -> None:
    """Give the target the source's purchases. The caller holds `lock_billing`."""
    links = select(PurchaseLink.purchase_id, literal(target_user_id), PurchaseLink.linked_at).where(
        PurchaseLink.user_id == source_user_id
    )
    statement = insert(PurchaseLink).from_select(["purchase_id", "user_id", "linked_at"], links)
    await session.exec(statement.on_conflict_do_nothing())
    await recompute_entitlements(session, [target_user_id], now)
