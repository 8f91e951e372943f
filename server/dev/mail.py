"""The stand-in mailer, which prints each message, and the control that reads its last code."""

import re
from email.message import EmailMessage
from typing import cast

from fastapi import APIRouter

from tripoint.accounts.mailer import MailError
from tripoint.dependencies import ContextDependency

router = APIRouter()


class FakeMailer:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_available = True

    async def send_message(self, message: EmailMessage) -> None:
        if not self.is_available:
            raise MailError("is_available is False")
        self.messages.append(message)
        print(f"Mail: {message['Subject']}", flush=True)

    def get_last_code(self) -> str:
        return extract_code(self.messages[-1])


def extract_code(message: EmailMessage) -> str:
    return re.sub(r"\D", "", message["Subject"])


@router.get("/mail/last-code")
async def get_last_code(context: ContextDependency) -> str:
    return cast(FakeMailer, context.services.mailer).get_last_code()
