import pytest

from tests.support.sign_in import EMAIL
from tests.support.users import create_user


async def confirm_deletion(client, code):
    return await client.post("/delete-account/confirm", data={"email": EMAIL, "code": code})


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/delete-account"])
async def test_page_is_public_and_gives_the_contact_address(client, path):
    response = await client.get(path)

    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
    assert "mailto:operator@example.com" in response.text


async def test_emailed_code_deletes_the_account(client, context, flow):
    user = await create_user(context, email=EMAIL)
    await client.post("/delete-account", data={"email": EMAIL.upper()})

    response = await confirm_deletion(client, flow.mailer.get_last_code())

    assert "Your account is deleted" in response.text
    assert (await client.get("/account", headers=user.headers)).status_code == 401


async def test_wrong_code_keeps_the_account(client, context, flow):
    user = await create_user(context, email=EMAIL)
    await client.post("/delete-account", data={"email": EMAIL})

    response = await confirm_deletion(client, flow.get_wrong_code())

    assert "That code isn’t right" in response.text
    assert (await client.get("/account", headers=user.headers)).status_code == 200


async def test_address_without_an_account_is_reported_only_after_the_code(client, flow):
    first_response = await client.post("/delete-account", data={"email": EMAIL})

    second_response = await confirm_deletion(client, flow.mailer.get_last_code())

    assert "Check your email" in first_response.text
    assert "No account found" in second_response.text


async def test_malformed_address_is_shown_again_as_text(client):
    response = await client.post("/delete-account", data={"email": '"><b>reader'})

    assert "Enter an email address" in response.text
    assert 'value="&#34;&gt;&lt;b&gt;reader"' in response.text


async def test_page_shares_the_code_limit_with_the_app(client, flow):
    for _ in range(5):
        await flow.request_code()

    response = await client.post("/delete-account", data={"email": EMAIL})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")
    assert "Too many codes requested" in response.text
