from fastapi import APIRouter

from tripoint.clock import Clock

router = APIRouter()


class FakePurchaseVerifier:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
