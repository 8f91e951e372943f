"""The Google Play Developer API on the loopback upstream, with one token for each product."""

from aiohttp import web

BASE_PATH = "/androidpublisher/v3/applications/app.tripoint.mobile/purchases"
AUTHORIZATION = "Bearer token-for:https://www.googleapis.com/auth/androidpublisher"
SUBSCRIPTION_PATH = f"{BASE_PATH}/subscriptionsv2/tokens/weekly-token"
PRODUCT_PATH = f"{BASE_PATH}/products/tripoint_premium_lifetime/tokens/lifetime-token"
ACKNOWLEDGEMENT_PATHS = {
    "weekly": f"{BASE_PATH}/subscriptions/tripoint_premium_weekly/tokens/weekly-token:acknowledge",
    "lifetime": f"{PRODUCT_PATH}:acknowledge",
}


class GooglePlayApi:
    def __init__(self, upstream, purchased_at):
        self._upstream = upstream
        self._purchased_at = purchased_at

    def set_subscription(
        self,
        expires_at,
        state="ACTIVE",
        *,
        order_id="GPA.1",
        product_id="tripoint_premium_weekly",
        acknowledgement_state="PENDING",
    ):
        line_item = {
            "productId": product_id,
            "expiryTime": f"{expires_at:%Y-%m-%dT%H:%M:%S}.000Z",
            "latestSuccessfulOrderId": order_id,
        }
        body = {
            "startTime": self._purchased_at.isoformat(),
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement_state}",
            "lineItems": [line_item],
        }
        self._serve_json(SUBSCRIPTION_PATH, lambda _: body)

    def set_product(self, **overrides):
        body = {
            "purchaseTimeMillis": str(int(self._purchased_at.timestamp() * 1000)),
            "purchaseState": 0,
            "acknowledgementState": 0,
            "orderId": "GPA.2",
        }
        self._serve_json(PRODUCT_PATH, lambda _: body | overrides)

    def set_voided_order(self, token, order_id):
        """List the order on the second page, and only if the request includes subscriptions."""

        def build_page(request):
            if "token" not in request.query:
                return {"tokenPagination": {"nextPageToken": "page-2"}}
            rows = [{"purchaseToken": token, "orderId": order_id}]
            return {"voidedPurchases": rows} if request.query["type"] == "1" else {}

        self._serve_json(f"{BASE_PATH}/voidedpurchases", build_page)

    def set_acknowledgement_status(self, status):
        for path in ACKNOWLEDGEMENT_PATHS.values():
            self._upstream.set_response(path, status=status)

    def count_requests(self, path):
        return sum(request.path == path for request in self._upstream.requests)

    def _serve_json(self, path, build_body):
        async def handle_request(request):
            if request.headers["Authorization"] != AUTHORIZATION:
                return web.Response(status=401)
            return web.json_response(build_body(request))

        self._upstream.set_handler(path, handle_request)
