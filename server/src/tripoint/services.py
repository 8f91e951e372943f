"""The outside services that the API and the worker receive as arguments."""

from dataclasses import dataclass

from tripoint.accounts.mailer import Mailer, create_mailer
from tripoint.billing.stores import create_purchase_verifier
from tripoint.billing.verifier import PurchaseVerifier
from tripoint.clock import Clock, SystemClock
from tripoint.generation.chat_completions import create_text_generator
from tripoint.generation.generator import TextGenerator
from tripoint.notifications.platforms import create_push_sender
from tripoint.notifications.sender import PushSender
from tripoint.settings import Settings


@dataclass(frozen=True)
class Services:
    clock: Clock
    mailer: Mailer
    push_sender: PushSender
    purchase_verifier: PurchaseVerifier
    text_generator: TextGenerator | None


def create_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        mailer=create_mailer(settings),
        push_sender=create_push_sender(settings),
        purchase_verifier=create_purchase_verifier(settings),
        text_generator=create_text_generator(settings),
    )
