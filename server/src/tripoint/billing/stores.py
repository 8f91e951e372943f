from tripoint.billing.settings import BillingSettings
from tripoint.billing.verifier import PurchaseVerifier


def create_purchase_verifier(settings: BillingSettings) -> PurchaseVerifier:
    return object()
