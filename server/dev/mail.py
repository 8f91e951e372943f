"""The stand-in mailer, which prints each message."""

from email.message import EmailMessage

from fastapi import APIRouter

router = APIRouter()


class FakeMailer:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send_message(self, message: EmailMessage) -> None:
        self.messages.append(message)
        print(f"Mail: {message['Subject']}", flush=True)
