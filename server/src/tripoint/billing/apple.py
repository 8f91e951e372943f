"""Verifies the App Store's signed transactions and server notifications."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import TypeVar

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
)

from tripoint.billing.tables import Store
from tripoint.billing.verifier import (
    PRODUCT_IDS,
    InvalidPurchaseError,
    RenewalState,
    VerifiedPurchase,
)

ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
"""App Review buys in the sandbox with the production build."""
PLANS_BY_PRODUCT_ID = {product_id: plan for plan, product_id in PRODUCT_IDS.items()}

PayloadT = TypeVar("PayloadT")


class AppStoreVerifier:
    def __init__(self, root_certificate: bytes, bundle_id: str, app_id: int) -> None:
        self._verifiers = [
            SignedDataVerifier(
                root_certificates=[root_certificate],
                # Online checks validate the chain at the current time instead of at signedDate,
                # which refuses a lifetime transaction that has outlived its certificate.
                enable_online_checks=False,
                environment=environment,
                bundle_id=bundle_id,
                app_apple_id=app_id,
            )
            for environment in ENVIRONMENTS
        ]

    def verify_transaction(
        self, signed_transaction: str, renewal: RenewalState | None = None
    ) -> VerifiedPurchase:
        transaction = self._decode_payload(
            SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction
        )
        if transaction.productId not in PLANS_BY_PRODUCT_ID:
            raise InvalidPurchaseError(f"unknown productId {transaction.productId!r}")
        if not transaction.originalTransactionId or not transaction.transactionId:
            raise InvalidPurchaseError("the transaction has no id")
        return VerifiedPurchase(
            store=Store.APPLE,
            reference=transaction.originalTransactionId,
            plan=PLANS_BY_PRODUCT_ID[transaction.productId],
            order_id=transaction.transactionId,
            purchased_at=parse_timestamp(transaction.purchaseDate),
            observed_at=parse_timestamp(transaction.signedDate),
            expires_at=parse_optional_timestamp(transaction.expiresDate),
            is_revoked=transaction.revocationDate is not None,
            renewal=renewal,
        )

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """Ignores notificationType: the enclosed transaction and renewal info hold the outcome."""
        data = self._decode_payload(
            SignedDataVerifier.verify_and_decode_notification, signed_payload
        ).data
        if data is None or data.signedTransactionInfo is None:
            return None
        renewal = self._verify_renewal(data.signedRenewalInfo) if data.signedRenewalInfo else None
        return self.verify_transaction(data.signedTransactionInfo, renewal)

    def _verify_renewal(self, signed_renewal_info: str) -> RenewalState:
        renewal_info = self._decode_payload(
            SignedDataVerifier.verify_and_decode_renewal_info, signed_renewal_info
        )
        return RenewalState(
            will_renew=renewal_info.autoRenewStatus is AutoRenewStatus.ON,
            observed_at=parse_timestamp(renewal_info.signedDate),
            grace_ends_at=parse_optional_timestamp(renewal_info.gracePeriodExpiresDate),
        )

    def _decode_payload(
        self, decode: Callable[[SignedDataVerifier, str], PayloadT], signed_payload: str
    ) -> PayloadT:
        failure_names = set()
        for verifier in self._verifiers:
            try:
                return decode(verifier, signed_payload)
            except VerificationException as error:
                failure_names.add(error.status.name)
        raise InvalidPurchaseError(", ".join(sorted(failure_names)))


def parse_timestamp(epoch_milliseconds: int | None) -> datetime:
    if epoch_milliseconds is None:
        raise InvalidPurchaseError("a required date is missing")
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)


def parse_optional_timestamp(epoch_milliseconds: int | None) -> datetime | None:
    return None if epoch_milliseconds is None else parse_timestamp(epoch_milliseconds)
