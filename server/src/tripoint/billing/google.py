"""Reads and acknowledges purchases through the Google Play Developer API."""

import logging
from dataclasses import replace
from datetime import datetime
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import ValidationError

from tripoint.billing.google_responses import (
    MIN_CHECK_INTERVAL,
    ProductPurchase,
    SubscriptionPurchase,
    VoidedPurchasePage,
    interpret_product,
    interpret_subscription,
)
from tripoint.billing.tables import EntitlementSource, Store
from tripoint.billing.verifier import (
    PRODUCT_IDS,
    InvalidPurchaseError,
    StoreUnavailableError,
    VerifiedPurchase,
    VoidedOrder,
)
from tripoint.errors import ApiError
from tripoint.google_oauth import AccessTokenProvider, GoogleOAuthError, ServiceAccount
from tripoint.schemas import ApiModel

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 8
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
VOIDED_TYPE_WITH_SUBSCRIPTIONS = "1"

ResponseT = TypeVar("ResponseT", bound=ApiModel)

logger = logging.getLogger(__name__)


class GooglePlayVerifier:
    def __init__(self, account: ServiceAccount, api_url: str, package_name: str) -> None:
        self._token_provider = AccessTokenProvider(account, OAUTH_SCOPE)
        # Loading the CA certificates for each request would block the event loop.
        self._ssl_context = httpx.create_ssl_context()
        self._base_url = (
            f"{api_url.rstrip('/')}/androidpublisher/v3/applications/{package_name}/purchases"
        )

    async def verify_subscription(self, token: str, now: datetime) -> VerifiedPurchase:
        path = f"subscriptionsv2/tokens/{token}"
        subscription = await self._fetch_resource(SubscriptionPurchase, path, now)
        verified = interpret_subscription(subscription, token, now)
        is_paid = verified.expires_at is not None and now < verified.expires_at
        if is_paid and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            return await self._acknowledge_purchase("subscriptions", verified, now)
        return verified

    async def verify_product(self, token: str, now: datetime) -> VerifiedPurchase:
        path = f"products/{PRODUCT_IDS[EntitlementSource.LIFETIME]}/tokens/{token}"
        product = await self._fetch_resource(ProductPurchase, path, now)
        verified = interpret_product(product, token, now)
        if not verified.is_revoked and not product.acknowledgement_state:
            return await self._acknowledge_purchase("products", verified, now)
        return verified

    async def list_voided_orders(self, now: datetime) -> list[VoidedOrder]:
        orders: list[VoidedOrder] = []
        query = {"type": VOIDED_TYPE_WITH_SUBSCRIPTIONS}
        while True:
            path = f"voidedpurchases?{httpx.QueryParams(query)}"
            page = await self._fetch_resource(VoidedPurchasePage, path, now)
            orders += [
                VoidedOrder(row.purchase_token, row.order_id) for row in page.voided_purchases
            ]
            if not page.token_pagination.next_page_token:
                return orders
            query["token"] = page.token_pagination.next_page_token

    async def _acknowledge_purchase(
        self, collection: str, verified: VerifiedPurchase, now: datetime
    ) -> VerifiedPurchase:
        """A failure schedules a retry: Google refunds a purchase unacknowledged for three days."""
        path = f"{collection}/{PRODUCT_IDS[verified.plan]}/tokens/{verified.reference}:acknowledge"
        try:
            await self._send_request("POST", path, now)
        except ApiError as error:
            logger.warning("purchase acknowledgement failed: %s", error)
            return replace(verified, next_check_at=now + MIN_CHECK_INTERVAL)
        return verified

    async def _fetch_resource(self, model: type[ResponseT], path: str, now: datetime) -> ResponseT:
        response = await self._send_request("GET", path, now)
        try:
            return model.model_validate_json(response.content)
        except ValidationError:
            raise StoreUnavailableError(Store.GOOGLE, f"malformed {model.__name__}") from None

    async def _send_request(self, method: str, path: str, now: datetime) -> httpx.Response:
        try:
            access_token = await self._token_provider.get_access_token(now)
            async with httpx.AsyncClient(verify=self._ssl_context) as client:
                response = await client.request(
                    method,
                    f"{self._base_url}/{path}",
                    headers={"Authorization": f"Bearer {access_token}"},
                    timeout=REQUEST_TIMEOUT_SECONDS,
                )
        except (GoogleOAuthError, httpx.HTTPError) as error:
            # The text of an httpx error can contain the URL, and so the purchase token.
            raise StoreUnavailableError(Store.GOOGLE, type(error).__name__) from None
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidPurchaseError(f"Google Play returned status {response.status_code}")
        if not response.is_success:
            raise StoreUnavailableError(Store.GOOGLE, f"status {response.status_code}")
        return response
