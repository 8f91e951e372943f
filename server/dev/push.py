"""Stand-ins for APNs and FCM."""

import httpx

from tripoint.notifications.sender import PushMessage, PushOutcome, PushResult


class RecordingPushSender:
    def __init__(self) -> None:
        self.messages: list[PushMessage] = []
        self.result = PushResult(PushOutcome.SENT)

    async def send_push(self, message: PushMessage) -> PushResult:
        self.messages.append(message)
        return self.result


class FixturePushSender:
    """Posts each push to the fixture server, from which the app's fake collects it."""

    def __init__(self, fixture_url: str) -> None:
        self._fixture_url = fixture_url

    async def send_push(self, message: PushMessage) -> PushResult:
        async with httpx.AsyncClient(base_url=self._fixture_url) as client:
            response = await client.post(
                f"/push/devices/{message.token}/notifications",
                json={"title": message.title, "body": message.body, "data": message.data},
            )
        response.raise_for_status()
        return PushResult(PushOutcome.SENT)
