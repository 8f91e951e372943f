"""Stores what the stores state about purchases, and links purchases to users."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.accounts.tables import User
from tripoint.accounts.viewer import InvalidSessionError
from tripoint.billing.entitlements import lock_billing, recompute_entitlements
from tripoint.billing.rules import create_purchase, is_active, is_refunded, update_purchase
from tripoint.billing.tables import Purchase, PurchaseLink
from tripoint.billing.verifier import VerifiedPurchase
from tripoint.context import Context
from tripoint.errors import InvalidRequestError

MAX_USERS_PER_PURCHASE = 10
"""Bounds the use of a shared proof. A further user replaces the one that was linked first."""


async def record_purchase(context: Context, verified: VerifiedPurchase) -> Purchase:
    """Store `verified` and update the entitlements of the purchase's users."""
    statement = select(Purchase).where(
        Purchase.store == verified.store, Purchase.reference == verified.reference
    )
    async with context.begin_transaction() as session:
        await lock_billing(session)
        purchase = (await session.exec(statement)).first() or create_purchase(verified)
        update_purchase(purchase, verified)
        session.add(purchase)
        await recompute_linked_entitlements(session, purchase.id, context.services.clock.now())
    return purchase


async def link_purchase(context: Context, purchase: Purchase, user_id: UUID) -> None:
    now = context.services.clock.now()
    if is_refunded(purchase):
        raise InvalidRequestError("the purchase was refunded", "purchase_refunded")
    if not is_active(purchase, now):
        raise InvalidRequestError("the subscription has expired", "purchase_expired")
    async with context.begin_transaction() as session:
        await lock_billing(session)
        # The user can be merged or deleted while the store is verifying the purchase.
        if await session.get(User, user_id) is None:
            raise InvalidSessionError
        other_links = [
            link for link in await list_links(session, purchase.id) if link.user_id != user_id
        ]
        excess_links = other_links[MAX_USERS_PER_PURCHASE - 1 :]
        for link in excess_links:
            await session.delete(link)
        await session.merge(PurchaseLink(purchase_id=purchase.id, user_id=user_id, linked_at=now))
        user_ids = [user_id, *(link.user_id for link in excess_links)]
        await recompute_entitlements(session, user_ids, now)


async def recompute_linked_entitlements(
    session: AsyncSession, purchase_id: UUID, now: datetime
) -> None:
    links = await list_links(session, purchase_id)
    await recompute_entitlements(session, [link.user_id for link in links], now)


async def list_links(session: AsyncSession, purchase_id: UUID) -> Sequence[PurchaseLink]:
    """Return the links of `purchase_id`, newest first."""
    statement = (
        select(PurchaseLink)
        .where(PurchaseLink.purchase_id == purchase_id)
        .order_by(col(PurchaseLink.linked_at).desc())
    )
    return (await session.exec(statement)).all()
