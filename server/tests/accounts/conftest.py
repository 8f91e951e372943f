import pytest

from tests.support.sign_in import SignInFlow


@pytest.fixture
def flow(client, services):
    return SignInFlow(client, services.mailer)
