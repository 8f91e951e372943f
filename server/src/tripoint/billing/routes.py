from http import HTTPStatus

from fastapi import APIRouter

from tripoint.accounts.viewer import UserDependency, ViewerDependency
from tripoint.billing.entitlements import load_entitlement_status
from tripoint.billing.purchases import link_purchase, record_purchase
from tripoint.billing.schemas import AppleNotification, EntitlementStatus, PurchaseRequest
from tripoint.dependencies import ContextDependency

router = APIRouter(tags=["billing"])


@router.get("/entitlement")
async def get_entitlement(
    context: ContextDependency, viewer: ViewerDependency
) -> EntitlementStatus:
    if viewer.user is None:
        return EntitlementStatus(tier="free")
    return await load_entitlement_status(context, viewer.user.user_id)


@router.post("/purchases")
async def submit_purchase(
    body: PurchaseRequest, context: ContextDependency, user: UserDependency
) -> EntitlementStatus:
    """Verify a purchase with its store and link it to the user. Repeating the call is harmless."""
    verified = await context.services.purchase_verifier.verify_purchase(
        body.store, body.plan, body.proof, context.services.clock.now()
    )
    purchase = await record_purchase(context, verified)
    await link_purchase(context, purchase, user.user_id)
    return await load_entitlement_status(context, user.user_id)


@router.post("/store-notifications/apple", status_code=HTTPStatus.NO_CONTENT)
async def receive_apple_notification(body: AppleNotification, context: ContextDependency) -> None:
    """The URL of App Store Server Notifications, version 2."""
    verifier = context.services.purchase_verifier
    verified = await verifier.verify_apple_notification(body.signed_payload)
    if verified is not None:
        await record_purchase(context, verified)
