import pytest

from tests.support.users import submit_purchase
from tripoint.billing.settings import BillingSettings
from tripoint.billing.stores import create_purchase_verifier


@pytest.fixture
def services(services_with_real_verifier):
    return services_with_real_verifier


@pytest.mark.parametrize("store", ["apple", "google"])
async def test_unconfigured_store_refuses_purchases(client, free_user, store):
    response = await submit_purchase(client, free_user.headers, store=store)

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


def test_apple_app_id_requires_the_root_certificate():
    with pytest.raises(ValueError, match="must be set together"):
        BillingSettings(apple_app_id=1)


def test_malformed_root_certificate_fails_at_start(tmp_path):
    certificate_file = tmp_path / "root.cer"
    certificate_file.write_text("<html>")
    settings = BillingSettings(apple_root_certificate_file=certificate_file, apple_app_id=1)

    with pytest.raises(ValueError, match="not a DER certificate"):
        create_purchase_verifier(settings)
