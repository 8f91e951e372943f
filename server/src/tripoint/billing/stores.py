"""The production PurchaseVerifier, which routes each call to the store that it concerns."""

import asyncio
from dataclasses import dataclass
from datetime import datetime

from cryptography import x509

from tripoint.billing.apple import AppStoreVerifier
from tripoint.billing.google import GooglePlayVerifier
from tripoint.billing.settings import BillingSettings
from tripoint.billing.tables import EntitlementSource, Store
from tripoint.billing.verifier import (
    PurchaseVerifier,
    StoreUnavailableError,
    VerifiedPurchase,
    VoidedOrder,
)
from tripoint.google_oauth import load_service_account


@dataclass(frozen=True)
class StoreVerifiers:
    apple: AppStoreVerifier | None
    google: GooglePlayVerifier | None

    async def verify_purchase(
        self, store: Store, plan: EntitlementSource, proof: str, now: datetime
    ) -> VerifiedPurchase:
        if store is Store.APPLE and self.apple is not None:
            return await asyncio.to_thread(self.apple.verify_transaction, proof)
        if store is Store.GOOGLE and self.google is not None:
            if plan is EntitlementSource.WEEKLY:
                return await self.google.verify_subscription(proof, now)
            return await self.google.verify_product(proof, now)
        raise StoreUnavailableError(store, "it is not configured")

    async def verify_apple_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        if self.apple is None:
            raise StoreUnavailableError(Store.APPLE, "it is not configured")
        return await asyncio.to_thread(self.apple.verify_notification, signed_payload)

    async def list_voided_orders(self, now: datetime) -> list[VoidedOrder]:
        return [] if self.google is None else await self.google.list_voided_orders(now)


def create_purchase_verifier(settings: BillingSettings) -> PurchaseVerifier:
    return StoreVerifiers(create_apple_verifier(settings), create_google_verifier(settings))


def create_apple_verifier(settings: BillingSettings) -> AppStoreVerifier | None:
    if settings.apple_root_certificate_file is None or settings.apple_app_id is None:
        return None
    root_certificate = settings.apple_root_certificate_file.read_bytes()
    try:
        x509.load_der_x509_certificate(root_certificate)
    except ValueError as error:
        raise ValueError("APPLE_ROOT_CERTIFICATE_FILE is not a DER certificate") from error
    return AppStoreVerifier(root_certificate, settings.application_id, settings.apple_app_id)


def create_google_verifier(settings: BillingSettings) -> GooglePlayVerifier | None:
    if settings.google_play_key_file is None:
        return None
    account = load_service_account(settings.google_play_key_file)
    return GooglePlayVerifier(account, str(settings.google_play_api_url), settings.application_id)
