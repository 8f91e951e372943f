"""The stand-in services of development, tests and benchmarks."""

from dev.mail import FakeMailer
from dev.purchases import FakePurchaseVerifier
from dev.push import RecordingPushSender
from tripoint.clock import Clock
from tripoint.services import Services


def create_fake_services(clock: Clock) -> Services:
    return Services(
        clock=clock,
        mailer=FakeMailer(),
        push_sender=RecordingPushSender(),
        purchase_verifier=FakePurchaseVerifier(clock),
        text_generator=None,
    )
