import asyncio
import json
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.sign_in import EMAIL
from tests.support.users import create_user
from tripoint.accounts.tables import SignInCode


async def test_emailed_code_signs_in(flow):
    await flow.request_code()

    response = await flow.verify_code()

    assert response.json()["account"]["email"] == EMAIL


async def test_known_and_unknown_addresses_get_the_same_reply(flow, context):
    await create_user(context, email=EMAIL)

    known = await flow.request_code(EMAIL)
    unknown = await flow.request_code("unknown@example.com")

    assert known.status_code == unknown.status_code == 204
    assert known.headers == unknown.headers


@pytest.mark.parametrize(
    "typed_email",
    ["READER@Example.COM", " reader@example.com\n", "reader @example. com", "ｒeader＠example.com"],
)
async def test_case_width_and_spaces_in_the_address_do_not_matter(flow, context, typed_email):
    user = await create_user(context, email=EMAIL)
    await flow.request_code(typed_email)

    response = await flow.verify_code(email=typed_email)

    assert response.json()["account"]["id"] == str(user.id)


async def test_spaces_in_the_code_do_not_matter(flow):
    await flow.request_code()
    code = flow.mailer.get_last_code()

    assert (await flow.verify_code(f" {code[:3]} {code[3:]} ")).status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "",
        "reader",
        "reader@example",
        "a@example.com,b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "=?utf-8?q?a?=@example.com",
        "a\x00@example.com",
        "\ud800@example.com",
        f"{'a' * 300}@example.com",
    ],
    ids=ascii,
)
async def test_malformed_address_is_refused(client, email):
    response = await client.post(
        "/auth/code",
        content=json.dumps({"email": email}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("language", "expected_text"), [("de", "ist dein"), ("pt-BR", "é o seu"), ("ja", "is your")]
)
async def test_email_is_in_the_language_of_the_reader(flow, language, expected_text):
    await flow.request_code(language=language)

    assert expected_text in flow.mailer.messages[0]["Subject"]


async def test_code_is_stored_as_a_hash(flow, context):
    await flow.request_code()

    async with context.begin_transaction() as session:
        stored_code = await session.get(SignInCode, EMAIL)
    assert stored_code.code_hash.startswith("$pbkdf2-sha256$")


async def test_code_is_valid_only_for_its_address(flow):
    await flow.request_code()

    assert (await flow.verify_code(email="other@example.com")).status_code == 422


async def test_code_expires_after_ten_minutes(flow, clock):
    await flow.request_code()
    clock.advance_time(timedelta(minutes=10))

    assert (await flow.verify_code()).json()["code"] == "code_expired"


async def test_code_is_single_use_under_concurrent_attempts(flow):
    await flow.request_code()

    responses = await asyncio.gather(*(flow.verify_code() for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(flow, wrong_attempt_count, expected_status):
    await flow.request_code()
    for _ in range(wrong_attempt_count):
        await flow.verify_code(flow.get_wrong_code())

    assert (await flow.verify_code()).status_code == expected_status


async def test_concurrent_wrong_attempts_are_all_counted(flow):
    await flow.request_code()

    responses = await asyncio.gather(*(flow.verify_code(flow.get_wrong_code()) for _ in range(12)))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"wrong_code": 4, "too_many_attempts": 8}


async def test_new_code_replaces_a_locked_one(flow):
    await flow.request_code()
    for _ in range(5):
        await flow.verify_code(flow.get_wrong_code())

    await flow.request_code()

    assert (await flow.verify_code()).status_code == 200


async def test_mail_failure_keeps_the_previous_code_valid(flow):
    await flow.request_code()
    flow.mailer.is_available = False

    await flow.request_code()

    assert (await flow.verify_code()).status_code == 200
