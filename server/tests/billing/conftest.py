from dataclasses import replace

import pytest

from dev.services import create_fake_services
from tripoint.billing.stores import create_purchase_verifier


@pytest.fixture
def services_with_real_verifier(clock, settings):
    return replace(
        create_fake_services(clock), purchase_verifier=create_purchase_verifier(settings)
    )
