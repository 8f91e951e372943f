"""Random email codes, which prove that a reader controls an address."""

import asyncio
import logging
import secrets
from datetime import datetime, timedelta
from http import HTTPStatus

from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert

from tripoint.accounts.code_email import build_code_email
from tripoint.accounts.mailer import MailError
from tripoint.accounts.rate_limits import CODES_PER_CLIENT, CODES_PER_EMAIL, consume_rate_limit
from tripoint.accounts.schemas import CodeRequest
from tripoint.accounts.tables import SignInCode
from tripoint.context import Context
from tripoint.errors import ApiError, InvalidRequestError

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

logger = logging.getLogger(__name__)


async def send_code(context: Context, request: CodeRequest, client_address: str) -> None:
    """Email a new code. It reads no user, so it cannot reveal whether the address has one."""
    async with context.begin_transaction() as session:
        await consume_rate_limit(context, session, CODES_PER_CLIENT, client_address)
        email_entry = await consume_rate_limit(context, session, CODES_PER_EMAIL, request.email)
    code = f"{secrets.randbelow(1_000_000):06}"
    now = context.services.clock.now()
    try:
        await context.services.mailer.send_message(
            build_code_email(
                context.settings.mail_sender, request.email, code, request.language, now
            )
        )
    except MailError as error:
        logger.warning("mail delivery failed: %s", error)
        # A mail outage must not use up the address's codes for the hour.
        async with context.begin_transaction() as session:
            await session.delete(email_entry)
        message = "the email could not be sent; try again"
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "mail_failed", message) from None
    await store_code(context, request.email, code)


async def store_code(context: Context, email: str, code: str) -> None:
    values = {
        "code_hash": await asyncio.to_thread(pbkdf2_sha256.hash, code),
        "attempt_count": 0,
        "expires_at": context.services.clock.now() + CODE_LIFETIME,
    }
    statement = insert(SignInCode).values(email=email, **values)
    async with context.begin_transaction() as session:
        await session.exec(statement.on_conflict_do_update(index_elements=["email"], set_=values))


async def consume_code(context: Context, email: str, code: str) -> None:
    """Delete the stored code of `email` if it equals `code`, or raise InvalidRequestError."""
    async with context.begin_transaction() as session:
        # The row lock makes concurrent attempts count one by one.
        row = await session.get(SignInCode, email, with_for_update=True)
        stored_code = require_usable_code(row, context.services.clock.now())
        if await asyncio.to_thread(pbkdf2_sha256.verify, code, stored_code.code_hash):
            await session.delete(stored_code)
            return
        stored_code.attempt_count += 1
    # Raised after the commit, so that the failed attempt stays counted.
    require_usable_code(stored_code, context.services.clock.now())
    raise InvalidRequestError("the code does not match", "wrong_code")


def require_usable_code(stored_code: SignInCode | None, now: datetime) -> SignInCode:
    if stored_code is None or stored_code.expires_at <= now:
        raise InvalidRequestError("the code has expired or was used", "code_expired")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        message = f"the code is locked after {MAX_ATTEMPT_COUNT} failed attempts"
        raise InvalidRequestError(message, "too_many_attempts")
    return stored_code
