"""Sign-in through the production mailer and a loopback SMTP server."""

import asyncio
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import SecretStr

from dev.mail import extract_code
from tests.support.sign_in import EMAIL
from tripoint.accounts.mailer import create_mailer


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def settings_overrides(handler):
    def create_protocol():
        return SMTP(
            handler,
            hostname="localhost",
            auth_require_tls=False,
            authenticator=lambda *_: AuthResult(success=True),
        )

    server = await asyncio.get_running_loop().create_server(create_protocol, "127.0.0.1", 0)
    async with server:
        yield {"smtp_host": "127.0.0.1", "smtp_port": server.sockets[0].getsockname()[1]}


@pytest.fixture
def services(services, settings):
    return replace(services, mailer=create_mailer(settings))


async def test_code_delivered_over_smtp_signs_in(flow, handler):
    await flow.request_code(language="uk")
    [envelope] = handler.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)

    response = await flow.verify_code(extract_code(message))

    assert envelope.rcpt_tos == [EMAIL]
    assert response.json()["account"]["email"] == EMAIL


async def test_refused_message_is_reported_as_a_mail_failure(flow, handler):
    handler.reply = "451 Try again later"

    response = await flow.request_code()

    assert (response.status_code, response.json()["code"]) == (503, "mail_failed")


async def test_log_of_a_mail_failure_omits_the_address(flow, handler, caplog):
    handler.reply = f"550 {EMAIL} does not exist"

    await flow.request_code()

    assert "mail delivery failed" in caplog.text
    assert EMAIL not in caplog.text


async def test_password_is_not_used_on_a_server_without_tls(flow, settings):
    settings.smtp_username = "tripoint"
    settings.smtp_password = SecretStr("password")

    response = await flow.request_code()

    assert response.status_code == 503
