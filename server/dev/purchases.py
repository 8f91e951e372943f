"""The stand-in purchase verifier, and the control that ends one of its purchases."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from hashlib import sha256
from http import HTTPStatus

from fastapi import APIRouter

from tripoint.billing.purchases import record_purchase
from tripoint.billing.schemas import PurchaseRequest
from tripoint.billing.tables import EntitlementSource, Store
from tripoint.billing.verifier import VerifiedPurchase, VoidedOrder
from tripoint.clock import Clock
from tripoint.dependencies import ContextDependency

STATEMENT_TIME = datetime(2027, 1, 1, tzinfo=UTC)
"""Constant, so that the last statement holds even after a test sets the clock back."""

router = APIRouter()


class FakePurchaseVerifier:
    """Accepts every proof. A weekly subscription renews each time that it is verified."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    async def verify_purchase(
        self, store: Store, plan: EntitlementSource, proof: str, now: datetime
    ) -> VerifiedPurchase:
        is_weekly = plan is EntitlementSource.WEEKLY
        # A proof can exceed the size limit of an index entry.
        reference = sha256(proof.encode()).hexdigest()
        return VerifiedPurchase(
            store=store,
            reference=reference,
            plan=plan,
            order_id=reference,
            purchased_at=STATEMENT_TIME,
            observed_at=STATEMENT_TIME,
            expires_at=self._clock.now() + timedelta(weeks=1) if is_weekly else None,
        )

    async def verify_apple_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        return None

    async def list_voided_orders(self, now: datetime) -> list[VoidedOrder]:
        return []


@router.post("/purchases/lapse", status_code=HTTPStatus.NO_CONTENT)
async def lapse_purchase(body: PurchaseRequest, context: ContextDependency) -> None:
    verified = await context.services.purchase_verifier.verify_purchase(
        body.store, body.plan, body.proof, context.services.clock.now()
    )
    await record_purchase(context, replace(verified, is_revoked=True))
